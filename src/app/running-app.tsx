import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { isProblem } from '../domain/problem';
import { Arrivals, ArrivalsContext } from '../queries/arrivals';
import { developShots } from '../queries/item-drafts';
import { ServicesContext } from '../queries/services';
import { createQueryClient } from '../queries/stored';
import { StoppedScreen } from '../screens/stopped-screen';
import { launchState } from './addresses';
import { Navigation } from './navigation';
import { tidy, type Started } from './start';

/** Long enough for the first screen to have read what it shows. */
const TIDY_AFTER_MS = 2000;
const CLEAR_EVERY_MS = 60_000;

export function RunningApp({
  services,
  draft,
  onDamaged,
}: Started & { onDamaged(error: unknown): void }): ReactElement {
  const [client] = useState(createQueryClient);
  const [arrivals] = useState(() => new Arrivals());
  const [initialState, setInitialState] = useState(draft ? launchState(draft) : undefined);

  useEffect(() => {
    const timer = setTimeout(() => tidy(services).catch(onDamaged), TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [services, onDamaged]);

  useEffect(() => developShots(services, client), [services, client]);

  useEffect(() => {
    const clear = (): void => void services.device.sharing.clearHandedOver('old').catch(() => {});
    clear();
    const timer = setInterval(clear, CLEAR_EVERY_MS);
    return () => clearInterval(timer);
  }, [services]);

  function backToProjects(): void {
    client.clear();
    setInitialState(launchState(null));
  }

  return (
    <ServicesContext value={services}>
      <ArrivalsContext value={arrivals}>
        <QueryClientProvider client={client}>
          {services.device.hosts.map((Host, index) => (
            <Host key={index} />
          ))}
          <ErrorBoundary
            onError={(error) => isProblem(error, 'database-damaged') && onDamaged(error)}
            onReset={backToProjects}
            fallbackRender={({ error, resetErrorBoundary }) => (
              <StoppedScreen
                error={error}
                retry="Back to projects"
                onRetry={() => resetErrorBoundary()}
              />
            )}
          >
            <Navigation initialState={initialState} />
          </ErrorBoundary>
        </QueryClientProvider>
      </ArrivalsContext>
    </ServicesContext>
  );
}

import { messageSW } from 'workbox-window';
import type { ServiceWorkerRequest } from './service-worker-messages';
import type { Installation } from './types';

/** Private windows and plain HTTP have none, and one in development would serve stale code. */
const usesServiceWorker = !__DEV__ && 'serviceWorker' in navigator;

function tell(worker: ServiceWorker | null, type: ServiceWorkerRequest): void {
  worker?.postMessage({ type });
}

/** Taking over deletes the old version's files, which another open window may yet load. */
async function isOnlyWindow(worker: ServiceWorker): Promise<boolean> {
  return (await messageSW(worker, { type: 'count-windows' satisfies ServiceWorkerRequest })) === 1;
}

async function reloadInto(worker: ServiceWorker): Promise<void> {
  if (worker.state === 'installed' && (await isOnlyWindow(worker))) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    tell(worker, 'take-over');
  } else {
    location.reload();
  }
}

async function register(): Promise<void> {
  await navigator.serviceWorker.register('service-worker.js');
  tell((await navigator.serviceWorker.ready).active, 'cache-large-fonts');
}

async function watchForUpdate(
  listener: (apply: () => void) => void,
  signal: AbortSignal,
): Promise<void> {
  const registration = await navigator.serviceWorker.ready;

  const offer = async (): Promise<void> => {
    const { waiting } = registration;
    if (waiting && (await isOnlyWindow(waiting)) && !signal.aborted) {
      listener(() => void reloadInto(waiting));
    }
  };
  const followInstall = (): void =>
    registration.installing?.addEventListener('statechange', offer, { signal });

  registration.addEventListener('updatefound', followInstall, { signal });
  window.addEventListener('focus', offer, { signal });
  followInstall();
  await offer();
}

export const installation: Installation = {
  start() {
    if (!usesServiceWorker) return;
    register().catch((error) => console.warn('The app will not open offline yet.', error));
  },

  keepStorage: () => navigator.storage.persist(),

  onUpdateReady(listener) {
    const subscription = new AbortController();
    if (usesServiceWorker) void watchForUpdate(listener, subscription.signal);
    return () => subscription.abort();
  },

  warnBeforeLeaving() {
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  },
};

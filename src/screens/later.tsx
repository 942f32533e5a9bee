import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import type { ScreenProps, StackedName } from './routes';

/** Long enough for the first screen to be painted, and too short to have read it. */
const SOON_MS = 300;

/** All that an empty app does not show, gestures included, is left out of the first load. */
const laterParts = queryOptions({
  queryKey: ['later parts'],
  queryFn: () => import('./later-parts'),
  staleTime: 'static',
  gcTime: Infinity,
});

type Parts = typeof import('./later-parts');

/** Not React's `lazy`, which holds each screen back for 300 ms the first time that it opens. */
export function Later({ children }: { children(parts: Parts): ReactNode }): ReactElement | null {
  const parts = useQuery(laterParts).data;
  if (!parts) return null;
  return <parts.GestureHandlerRootView>{children(parts)}</parts.GestureHandlerRootView>;
}

export function LaterScreen(props: ScreenProps<StackedName>): ReactElement {
  return (
    <Later>
      {({ SCREENS }) => {
        const Screen = SCREENS[props.route.name] as ComponentType<typeof props>;
        return <Screen {...props} />;
      }}
    </Later>
  );
}

export function useLaterPartsSoon(isFirstScreenShown: boolean): void {
  const client = useQueryClient();
  useEffect(() => {
    if (!isFirstScreenShown) return;
    const timer = setTimeout(() => client.prefetchQuery(laterParts), SOON_MS);
    return () => clearTimeout(timer);
  }, [client, isFirstScreenShown]);
}

import { useIsFocused } from '@react-navigation/native';
import { QueryClient, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Store } from '../storage/store';
import { useServices } from './services';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Otherwise reads would wait for a network that they never use.
        networkMode: 'always',
        staleTime: Infinity,
        // A screen must never open on what was true when it was last closed.
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
    },
  });
}

/** Screens under the top one catch up when they are next seen, so a change costs one screen's reads. */
export function useWhileSeen(): (query: { state: { data: unknown } }) => boolean {
  const focused = useIsFocused();
  return (query) => focused || query.state.data === undefined;
}

/** Undefined until it has first been read. It is read again after every change. */
export function useStored<Data>(
  queryKey: QueryKey,
  read: (store: Store) => Promise<Data>,
): Data | undefined {
  const { store } = useServices();
  return useQuery({ queryKey, queryFn: () => read(store), enabled: useWhileSeen() }).data;
}

export type Change = <Result>(action: (store: Store) => Promise<Result>) => Promise<Result>;

/** A change resolves once the screen in view shows it. */
export function useChange(): Change {
  const { store } = useServices();
  const client = useQueryClient();
  return useCallback(
    async (action) => {
      const result = await action(store);
      await client.invalidateQueries();
      return result;
    },
    [store, client],
  );
}

/** A change that deletes, and so also removes the copies that were made for other apps. */
export function useDeletion(): (action: (store: Store) => Promise<unknown>) => Promise<void> {
  const { reserve, sharing } = useServices().device;
  const change = useChange();
  return useCallback(
    async (action) => {
      await reserve.lendTo(() => change(action));
      await sharing.forget();
    },
    [change, reserve, sharing],
  );
}

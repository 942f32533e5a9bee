import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ItemFilter, ItemRow, Placement, Status } from '../domain/item';
import { useServices } from './services';
import { useChange, useStored, useWhileSeen } from './stored';

const FIRST_PAGE_ROWS = 50;
const MAX_PAGE_ROWS = 1600;

interface ItemRows {
  rows: ItemRow[] | undefined;
  loadMore(): void;
}

/** Pages double in length, so that reading a long scroll again after a change takes few queries. */
export function useItemRows(projectId: string, filter: ItemFilter): ItemRows {
  const { store } = useServices();
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['item rows', projectId, filter],
    queryFn: ({ pageParam }) => store.listItems(projectId, filter, pageParam),
    initialPageParam: { afterNumber: 0, limit: FIRST_PAGE_ROWS },
    getNextPageParam: (rows, _pages, { limit }) => {
      const last = rows[limit - 1];
      return last && { afterNumber: last.number, limit: Math.min(limit * 2, MAX_PAGE_ROWS) };
    },
    placeholderData: keepPreviousData,
    enabled: useWhileSeen(),
  });

  return {
    rows: useMemo(() => data?.pages.flat(), [data]),
    loadMore() {
      // Cancelling would drop a re-read that is under way, and leave a ticked row unticked.
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function useTrades(projectId: string): string[] {
  return useStored(['trades', projectId], (store) => store.listTrades(projectId)) ?? [];
}

interface ItemActions {
  newId(): string;
  /** Resolves with a function that undoes it. */
  setStatus(id: string, status: Status): Promise<() => Promise<void>>;
  place(id: string, placement: Placement): Promise<void>;
}

export function useItemActions(): ItemActions {
  const { newId } = useServices().store;
  const change = useChange();
  return useMemo(
    () => ({
      newId,
      async setStatus(id, status) {
        const before = await change((store) => store.setItemStatus(id, status));
        return () => change((store) => store.restoreItemStatus(id, before));
      },
      place: (id, placement) => change((store) => store.placeItem(id, placement)),
    }),
    [newId, change],
  );
}

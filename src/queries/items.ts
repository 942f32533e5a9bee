import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CalendarDay } from '../domain/dates';
import type { ItemEdit, ItemRow, Placement, Status } from '../domain/item';
import type { ItemFilter, ItemOrder } from '../domain/item-search';
import { useServices } from './services';
import { useChange, useStored, useWhileSeen } from './stored';

const FIRST_PAGE_ROWS = 50;
const MAX_PAGE_ROWS = 1600;

interface ItemRows {
  rows: ItemRow[] | undefined;
  loadMore(): void;
}

/** Pages double in length, so that reading a long scroll again after a change takes few queries. */
export function useItemRows(projectId: string, filter: ItemFilter, order: ItemOrder): ItemRows {
  const { store } = useServices();
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['item rows', projectId, filter, order],
    queryFn: ({ pageParam }) => store.listItems(projectId, filter, { ...pageParam, order }),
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

interface Facets {
  trades: string[];
  firstDueDate: CalendarDay | null;
}

/** What there is to filter by. */
export function useFacets(projectId: string): Facets | undefined {
  return useStored(['facets', projectId], async (store) => {
    const [trades, firstDueDate] = await Promise.all([
      store.listTrades(projectId),
      store.getFirstDueDate(projectId),
    ]);
    return { trades, firstDueDate };
  });
}

/** Of every item that the filter lists, whether its row has been loaded or not. */
export function useItemIds(projectId: string, filter: ItemFilter): string[] {
  return (
    useStored(['item ids', projectId, filter], (store) => store.listItemIds(projectId, filter)) ??
    []
  );
}

export function useHiddenPins(
  projectId: string,
  planId: string,
  filter: ItemFilter | undefined,
): string[] | undefined {
  const { store } = useServices();
  return useQuery({
    queryKey: ['hidden pins', projectId, planId, filter],
    queryFn: filter ? () => store.listHiddenPins(projectId, planId, filter) : skipToken,
    placeholderData: (before, query) => (query?.queryKey[2] === planId ? before : undefined),
    enabled: useWhileSeen(),
  }).data;
}

export type Undo = () => Promise<void>;

interface ItemActions {
  newId(): string;
  setStatus(id: string, status: Status): Promise<Undo>;
  edit(projectId: string, ids: readonly string[], edit: ItemEdit): Promise<Undo>;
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
      async edit(projectId, ids, edit) {
        const edited = await change((store) => store.editItems(projectId, ids, edit));
        return () => change((store) => store.restoreItems(projectId, edited));
      },
      place: (id, placement) => change((store) => store.placeItem(id, placement)),
    }),
    [newId, change],
  );
}

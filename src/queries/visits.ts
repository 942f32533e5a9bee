import { useQueryClient } from '@tanstack/react-query';
import type { Item } from '../domain/item';
import type { HistoryEntry, Outcome, Stop, Visit, VisitFields } from '../domain/visit';
import { withTiles } from './plan-tiles';
import { useServices } from './services';
import { useChange, useStored } from './stored';

export function useVisits(projectId: string): Visit[] | undefined {
  return useStored(['visits', projectId], (store) => store.listVisits(projectId));
}

export function useStops(projectId: string): Stop[] | undefined {
  return useStored(['stops', projectId], (store) => store.listStops(projectId));
}

export function useItem(id: string): Item | null | undefined {
  return useStored(['item', id], (store) => store.getItem(id));
}

export function useHistory(itemId: string): HistoryEntry[] | undefined {
  return useStored(['history', itemId], (store) => store.getHistory(itemId));
}

interface VisitActions {
  start(fields: VisitFields): Promise<void>;
  /** Null leaves the item unchecked. */
  setOutcome(itemId: string, outcome: Outcome | null): Promise<void>;
}

export function useVisitActions(projectId: string): VisitActions {
  const services = useServices();
  const client = useQueryClient();
  const change = useChange();
  return {
    start: (fields) =>
      change(async (store) => {
        // Whatever its report needs is made now, since a closed visit's plans are never worked on.
        await withTiles(services, client, await store.snapshot(projectId));
        await store.startVisit(projectId, fields);
      }),
    setOutcome: (itemId, outcome) => change((store) => store.setOutcome(itemId, outcome)),
  };
}

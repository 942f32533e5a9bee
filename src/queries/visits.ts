import { useQueryClient } from '@tanstack/react-query';
import type { Item } from '../domain/item';
import type { HistoryEntry, Outcome, Stop, Visit, VisitFields } from '../domain/visit';
import type { Watcher } from '../exchange/write-backup';
import { useServices } from './services';
import { startVisit } from './start-visit';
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
  start(fields: VisitFields, watcher: Watcher): Promise<void>;
  /** Null leaves the item unchecked. */
  setOutcome(itemId: string, outcome: Outcome | null): Promise<void>;
}

export function useVisitActions(projectId: string): VisitActions {
  const services = useServices();
  const client = useQueryClient();
  const change = useChange();
  return {
    start: (fields, watcher) =>
      change(() => startVisit(services, client, projectId, fields, watcher)),
    setOutcome: (itemId, outcome) => change((store) => store.setOutcome(itemId, outcome)),
  };
}

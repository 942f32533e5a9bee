import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Item } from '../domain/item';
import { stopIfCancelled } from '../domain/problem';
import type { HistoryEntry, Outcome, Stop, Visit, VisitFields } from '../domain/visit';
import type { Watcher } from '../exchange/write-backup';
import { withTiles } from './plan-tiles';
import { useServices, type Services } from './services';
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

/** Whatever its report needs is made first, since a closed visit's plans are never worked on. */
export async function startVisit(
  services: Services,
  client: QueryClient,
  projectId: string,
  fields: VisitFields,
  watcher: Watcher,
): Promise<void> {
  await withTiles(services, client, await services.store.snapshot(projectId), watcher);
  stopIfCancelled(watcher.signal);
  await services.store.startVisit(projectId, fields);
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

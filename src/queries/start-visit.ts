import type { QueryClient } from '@tanstack/react-query';
import { stopIfCancelled } from '../domain/problem';
import type { VisitFields } from '../domain/visit';
import type { Watcher } from '../exchange/write-backup';
import { withTiles } from './plan-tiles';
import type { Services } from './services';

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

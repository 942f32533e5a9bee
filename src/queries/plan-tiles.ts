import type { QueryClient } from '@tanstack/react-query';
import { undrawnPageOf, type Plan } from '../domain/plan';
import { isProblem, Problem, stopIfCancelled } from '../domain/problem';
import type { ProjectSnapshot } from '../domain/report';
import type { Watcher } from '../exchange/write-backup';
import { cutTiles } from '../media/plan-tiles';
import type { Services } from './services';

async function withPictures({ preparer }: Services, plan: Plan): Promise<Plan> {
  const page = undrawnPageOf(plan);
  if (!page) return plan;
  const pictures = await preparer.picturesOf(page).catch((error: unknown) => {
    if (!isProblem(error, 'bad-input')) throw error;
    throw new Problem(
      'bad-input',
      `The plan “${plan.name}” can’t be drawn`,
      'Its page of the PDF is damaged. Replace the plan or delete it, then try again.',
    );
  });
  return { ...plan, ...pictures };
}

/** Cuts the plan's tiles unless it has them. Callers that ask at once share the work. */
export async function tilesOf(
  services: Services,
  client: QueryClient,
  planId: string,
): Promise<Plan['tilesKey']> {
  const { store, media } = services;
  const plan = await store.getPlan(planId);
  if (!plan || plan.tilesKey) return plan?.tilesKey ?? null;
  const { pictureKey } = await withPictures(services, plan);
  if (!pictureKey) return null;

  return client.fetchQuery({
    // By the picture, so that a new revision never gets the tiles of the one before.
    queryKey: ['tiles', planId, pictureKey],
    staleTime: 'static',
    async queryFn() {
      await store.setTiles(pictureKey, await cutTiles(pictureKey, media));
      const now = await store.getPlan(planId);
      return now?.pictureKey === pictureKey ? now.tilesKey : null;
    },
  });
}

/**
 * A set's pictures are made after its import, and tiles are cut when a plan gets its first item.
 * Any that are still missing are made here.
 */
export async function withTiles(
  services: Services,
  client: QueryClient,
  snapshot: ProjectSnapshot,
  { signal, onProgress }: Watcher = {},
): Promise<ProjectSnapshot> {
  const pinnedOn = new Set(snapshot.items.map(({ placement }) => placement?.planId));
  const plans: Plan[] = [];
  for (const stored of snapshot.plans) {
    onProgress?.(plans.length / snapshot.plans.length);
    stopIfCancelled(signal);
    const plan = await withPictures(services, stored);
    const isDue = pinnedOn.has(plan.id) && plan.pictureKey !== null && plan.tilesKey === null;
    plans.push(isDue ? { ...plan, tilesKey: await tilesOf(services, client, plan.id) } : plan);
  }
  return { ...snapshot, plans };
}

import type { QueryClient } from '@tanstack/react-query';
import type { Plan } from '../domain/plan';
import { stopIfCancelled } from '../domain/problem';
import type { ProjectSnapshot } from '../domain/report';
import { cutTiles } from '../media/plan-tiles';
import type { Services } from './services';

/** Cuts the plan's tiles unless it has them. Callers that ask at once share the work. */
export function tilesOf(
  { store, media }: Services,
  client: QueryClient,
  planId: string,
): Promise<Plan['tilesKey']> {
  return client.fetchQuery({
    queryKey: ['tiles', planId],
    staleTime: 'static',
    async queryFn() {
      const plan = await store.getPlan(planId);
      if (!plan?.pictureKey || plan.tilesKey) return plan?.tilesKey ?? null;
      await store.setTiles(plan.pictureKey, await cutTiles(plan.pictureKey, media));
      return (await store.getPlan(planId))?.tilesKey ?? null;
    },
  });
}

/** Tiles are cut when a plan gets its first item. Any that a kill prevented are cut here. */
export async function withTiles(
  services: Services,
  client: QueryClient,
  snapshot: ProjectSnapshot,
  signal?: AbortSignal,
): Promise<ProjectSnapshot> {
  const pinnedOn = new Set(snapshot.items.map(({ placement }) => placement?.planId));
  const plans: Plan[] = [];
  for (const plan of snapshot.plans) {
    stopIfCancelled(signal);
    const isDue = pinnedOn.has(plan.id) && plan.pictureKey !== null && plan.tilesKey === null;
    plans.push(isDue ? { ...plan, tilesKey: await tilesOf(services, client, plan.id) } : plan);
  }
  return { ...snapshot, plans };
}

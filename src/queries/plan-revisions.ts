import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Pin } from '../domain/item';
import type { NewPlan, Plan } from '../domain/plan';
import type { Revision } from '../domain/revision';
import type { Shape } from '../domain/shape';
import { filesOfPlan } from '../storage/plans';
import { tilesOf } from './plan-tiles';
import { useServices } from './services';
import { useDeletion, useStored } from './stored';

/** A plan with all that a new revision takes over. */
export interface MarkedPlan {
  plan: Plan;
  pins: Pin[];
  draftPins: Pick<Pin, 'itemId' | 'at'>[];
  shapes: Shape[];
}

export function useMarkedPlan(planId: string): MarkedPlan | null | undefined {
  return useStored(['marked plan', planId], async (store) => {
    const [plan, pins, draftPins, shapes] = await Promise.all([
      store.getPlan(planId),
      store.listPins(planId),
      store.listDraftPins(planId),
      store.listShapes(planId),
    ]);
    return plan && { plan, pins, draftPins, shapes };
  });
}

interface RevisionActions {
  replace(planId: string, revision: Revision): Promise<void>;
  /** Removes its files, unless a plan has taken them. */
  drop(plan: NewPlan): void;
}

export function useRevisionActions(): RevisionActions {
  const services = useServices();
  const deletion = useDeletion();
  const client = useQueryClient();
  return useMemo(() => {
    const { store } = services;
    return {
      async replace(planId, revision) {
        await deletion(() => store.replacePlan(planId, revision));
        // In the background. If it fails, the first report that needs the tiles says why.
        store
          .listPins(planId)
          .then((pins) => (pins.length > 0 ? tilesOf(services, client, planId) : null))
          .catch(() => {});
      },
      // If this fails, the next start sweeps them.
      drop: (plan) => void store.discardFiles(filesOfPlan(plan)).catch(() => {}),
    };
  }, [services, client, deletion]);
}

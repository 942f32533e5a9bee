import { useCallback } from 'react';
import type { Pin } from '../domain/item';
import type { Plan } from '../domain/plan';
import type { Shape } from '../domain/shape';
import type { SketchChange } from '../domain/sketch';
import { useServices } from './services';
import { useChange, useStored } from './stored';

/** A plan with its pins, read together, because a pin's fractions change when its sheet grows. */
export function usePinnedPlan(planId: string): { plan: Plan | null; pins: Pin[] } | undefined {
  return useStored(['pinned plan', planId], async (store) => {
    const [plan, pins] = await Promise.all([store.getPlan(planId), store.listPins(planId)]);
    return { plan, pins };
  });
}

export function useShapes(planId: string): Shape[] | undefined {
  return useStored(['shapes', planId], (store) => store.listShapes(planId));
}

interface SketchStore {
  /** For an editor, which then holds the shapes itself: a stroke must not cost reading them all. */
  read(): Promise<{ plan: Plan | null; shapes: Shape[] }>;
  write(change: SketchChange): Promise<void>;
}

export function useSketchStore(planId: string): SketchStore {
  const { store } = useServices();
  const change = useChange();
  return {
    read: useCallback(async () => {
      const [plan, shapes] = await Promise.all([store.getPlan(planId), store.listShapes(planId)]);
      return { plan, shapes };
    }, [store, planId]),
    write: useCallback(
      (sketch) => change(() => store.changeSketch(planId, sketch)),
      [change, store, planId],
    ),
  };
}

import { useCallback, useEffect } from 'react';
import { point, pointIn, type PlanPoint } from '../domain/coordinates';
import { distance } from '../domain/geometry';
import type { Placement } from '../domain/item';
import { sketchRoomAt } from '../domain/sketch-rooms';
import { useServices } from './services';

/** Gives the name of the room at a spot, or null if the plan does not say. It never rejects. */
export function useRoomFinder(): (placement: Placement) => Promise<string | null> {
  const { store } = useServices();
  return useCallback(
    async ({ planId, at }) => {
      try {
        const [plan, shapes] = await Promise.all([store.getPlan(planId), store.listShapes(planId)]);
        if (!plan) return null;
        const spot = pointIn<PlanPoint>(plan.sheet, at);
        return sketchRoomAt(shapes, spot, (label) => distance(label, spot) < plan.sheet.width / 4);
      } catch {
        return null;
      }
    },
    [store],
  );
}

/** Reads a plan's rooms in the background, so that the first pin does not wait for them. */
export function usePrepareRoomNames(planId: string): void {
  const findRoom = useRoomFinder();
  useEffect(() => void findRoom({ planId, at: point(0, 0) }), [findRoom, planId]);
}

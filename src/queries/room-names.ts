import { useCallback, useEffect } from 'react';
import { pointIn, type PlanPoint } from '../domain/coordinates';
import { distance } from '../domain/geometry';
import type { Placement } from '../domain/item';
import { NO_ROOMS, roomAt, type RoomMap } from '../domain/rooms/room-map';
import { sketchRoomAt } from '../domain/sketch-rooms';
import { useServices } from './services';

/** Save waits for the name, and must not wait for ever on a drawing that takes minutes to read. */
const PATIENCE_MS = 15_000;

/** Gives the name of the room at a spot, or null if the plan does not say. It never rejects. */
export function useRoomFinder(): (placement: Placement) => Promise<string | null> {
  const { store, sheets } = useServices();
  return useCallback(
    async ({ planId, at }) => {
      const tooLate = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const givingUp = new Promise<RoomMap>((resolve) => {
        timer = setTimeout(() => resolve(NO_ROOMS), PATIENCE_MS);
      });
      try {
        const [plan, shapes] = await Promise.all([store.getPlan(planId), store.listShapes(planId)]);
        if (!plan) return null;
        const spot = pointIn<PlanPoint>(plan.sheet, at);
        const rooms = await Promise.race([sheets.roomsOf(plan, tooLate.signal), givingUp]).catch(
          () => NO_ROOMS,
        );
        const printed = roomAt(rooms, spot);
        // A label that the user has added renames only the printed room that it is in.
        const reaches = (label: PlanPoint): boolean =>
          distance(label, spot) < plan.sheet.width / 4 && roomAt(rooms, label) === printed;
        return sketchRoomAt(shapes, spot, reaches) ?? printed;
      } catch {
        return null;
      } finally {
        clearTimeout(timer);
        tooLate.abort();
      }
    },
    [store, sheets],
  );
}

/** Reads a plan's rooms in the background, so that the first pin does not wait for them. */
export function usePrepareRoomNames(planId: string): void {
  const { store, sheets } = useServices();
  useEffect(() => {
    const unwanted = new AbortController();
    store
      .getPlan(planId)
      .then((plan) => plan && sheets.roomsOf(plan, unwanted.signal))
      .catch(() => {});
    return () => unwanted.abort();
  }, [store, sheets, planId]);
}

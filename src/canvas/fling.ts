import { point, type ScreenPoint } from '../domain/coordinates';

export const GLIDE_MS = 450;

const TRAIL_MS = 100;
/** A finger that has been still for this long put the sheet down, and did not throw it. */
const REST_MS = 40;
/** A brisk pan to a spot must leave it still, ready for the tap that pins it. */
const MIN_POINTS_PER_MS = 1.5;

/** Where a finger has just been, from the oldest. */
export type Trail = readonly { at: ScreenPoint; timeMs: number }[];

export function extended(trail: Trail, at: ScreenPoint, timeMs: number): Trail {
  'worklet';
  return [...trail.filter((step) => timeMs - step.timeMs <= TRAIL_MS), { at, timeMs }];
}

/** How far a finger that lifts now throws the sheet, if at all. */
export function throwOf(trail: Trail, timeMs: number): ScreenPoint | null {
  'worklet';
  const first = trail[0];
  const last = trail[trail.length - 1];
  if (!first || !last || first.timeMs === last.timeMs || timeMs - last.timeMs > REST_MS)
    return null;
  const x = (last.at.x - first.at.x) / (timeMs - first.timeMs);
  const y = (last.at.y - first.at.y) / (timeMs - first.timeMs);
  if (Math.hypot(x, y) < MIN_POINTS_PER_MS) return null;
  // A cubic easing starts at three times its mean speed, which must be the finger's.
  return point((x * GLIDE_MS) / 3, (y * GLIDE_MS) / 3);
}

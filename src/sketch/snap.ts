import { point, type PlanPoint } from '../domain/coordinates';
import {
  clamp,
  distance,
  least,
  measureFrom,
  nearestOn,
  pointAlong,
  type Segment,
} from '../domain/geometry';
import type { Context, Wall } from './context';

/** In screen points. */
const REACH = { end: 16, wall: 12, alignment: 6 };
/** A wall within this many radians of a right angle takes it. */
const SQUARE_WITHIN = 0.12;

export interface Snapped {
  at: PlanPoint;
  guides: Segment[];
}

interface Options {
  /** The fixed end or corner, from which lengths are rounded. */
  anchor?: PlanPoint;
  /** Keeps the line from the anchor at a right angle. */
  square?: boolean;
  ignoredId?: string;
}

const isSlanted = ([a, b]: Segment): boolean => a.x !== b.x && a.y !== b.y;

/** Level, upright, or square to a slanted wall that the anchor is on. */
function squareLine(
  walls: readonly Wall[],
  anchor: PlanPoint,
  at: PlanPoint,
  slack: number,
): Segment | undefined {
  const lines: Segment[] = [
    [anchor, point(anchor.x + 1, anchor.y)],
    [anchor, point(anchor.x, anchor.y + 1)],
  ];
  for (const { segment } of walls) {
    if (!isSlanted(segment) || distance(nearestOn(segment, anchor), anchor) > 1e-6) continue;
    const { along } = measureFrom(segment, anchor);
    lines.push([anchor, pointAlong(segment, along, 1)], [anchor, pointAlong(segment, along + 1)]);
  }
  const limit = Math.max(slack, distance(anchor, at) * SQUARE_WITHIN);
  return least(lines, (line) => Math.abs(measureFrom(line, at).aside), limit);
}

function snapAxis(
  context: Context,
  walls: readonly Wall[],
  at: PlanPoint,
  axis: 'x' | 'y',
  anchor?: PlanPoint,
): { value: number; source?: PlanPoint } {
  const { unitsPerPoint, gridStep, fineStep } = context;
  const other = axis === 'x' ? 'y' : 'x';
  let best: PlanPoint | undefined;
  let bestScore = 1;
  for (const { segment } of walls) {
    const [a, b] = segment;
    const isBeside = a[axis] === b[axis] && (at[other] - a[other]) * (at[other] - b[other]) <= 0;
    const reach = (isBeside ? REACH.wall : REACH.alignment) * unitsPerPoint;
    for (const end of segment) {
      const score = Math.abs(end[axis] - at[axis]) / reach;
      if (score < bestScore) [best, bestScore] = [end, score];
    }
  }
  if (best) return { value: best[axis], source: best };

  const step = gridStep ?? fineStep;
  // From the anchor, so that a room drawn off a wall of a typed length has round sides too.
  const origin = anchor?.[axis] ?? 0;
  return { value: step ? origin + Math.round((at[axis] - origin) / step) * step : at[axis] };
}

function snapFreely(
  context: Context,
  at: PlanPoint,
  { anchor, square, ignoredId }: Options,
): Snapped {
  const { unitsPerPoint } = context;
  const walls = context.walls.filter(({ shape }) => shape.id !== ignoredId);
  const nearestEnd = ([a, b]: Segment): PlanPoint => (distance(a, at) < distance(b, at) ? a : b);
  const ending = least(
    walls,
    ({ segment }) => distance(nearestEnd(segment), at),
    REACH.end * unitsPerPoint,
  );
  const end = ending && nearestEnd(ending.segment);
  if (end) return { at: end, guides: [[end, end]] };

  const line =
    square && anchor ? squareLine(walls, anchor, at, REACH.alignment * unitsPerPoint) : undefined;
  const free = line ? pointAlong(line, measureFrom(line, at).along) : at;
  const slanted = least(
    walls,
    ({ segment }) => (isSlanted(segment) ? distance(nearestOn(segment, free), free) : Infinity),
    REACH.wall * unitsPerPoint,
  );
  if (slanted) return { at: nearestOn(slanted.segment, free), guides: [slanted.segment] };

  const axes = (['x', 'y'] as const).map((axis) =>
    line && (isSlanted(line) || line[0][axis] === line[1][axis])
      ? { value: free[axis], source: anchor }
      : snapAxis(context, walls, free, axis, anchor),
  );
  const snapped = point<PlanPoint>(axes[0]!.value, axes[1]!.value);
  return {
    at: snapped,
    guides: axes.flatMap(({ source }): Segment[] => (source ? [[source, snapped]] : [])),
  };
}

/** In order of strength: an end, a right angle, a wall, a line through another end, the grid. */
export function snap(context: Context, at: PlanPoint, options: Options = {}): Snapped {
  const snapped = snapFreely(context, at, options);
  if (!context.limits) return snapped;
  const { x, y, width, height } = context.limits;
  return {
    ...snapped,
    at: point(clamp(snapped.at.x, x, x + width), clamp(snapped.at.y, y, y + height)),
  };
}

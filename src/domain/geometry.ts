import { point, type Box, type PlanPoint } from './coordinates';

export type Segment = readonly [from: PlanPoint, to: PlanPoint];

export function distance(a: PlanPoint, b: PlanPoint): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function shifted(at: PlanPoint, dx: number, dy: number): PlanPoint {
  return point(at.x + dx, at.y + dy);
}

/** The point this far along a segment's line, and this far to its right as seen on screen. */
export function pointAlong([from, to]: Segment, along: number, aside = 0): PlanPoint {
  const length = distance(from, to) || 1;
  const [x, y] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return shifted(from, x * along - y * aside, y * along + x * aside);
}

/** The opposite of `pointAlong`. */
export function measureFrom([from, to]: Segment, at: PlanPoint): { along: number; aside: number } {
  const length = distance(from, to) || 1;
  const [x, y] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const [dx, dy] = [at.x - from.x, at.y - from.y];
  return { along: dx * x + dy * y, aside: dy * x - dx * y };
}

export function middleOf([from, to]: Segment): PlanPoint {
  return point((from.x + to.x) / 2, (from.y + to.y) / 2);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function nearestOn(segment: Segment, at: PlanPoint): PlanPoint {
  return pointAlong(segment, clamp(measureFrom(segment, at).along, 0, distance(...segment)));
}

/** The entry with the least score, if that is within the limit. The later one wins a tie. */
export function least<T>(
  entries: Iterable<T>,
  score: (entry: T) => number,
  limit = Infinity,
): T | undefined {
  let best: T | undefined;
  for (const entry of entries) {
    const value = score(entry);
    if (value <= limit) [best, limit] = [entry, value];
  }
  return best;
}

/** There must be at least one point. */
export function boxAround(points: readonly { x: number; y: number }[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, top] = [Math.min(left, x), Math.min(top, y)];
    [right, bottom] = [Math.max(right, x), Math.max(bottom, y)];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function widened({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function overlaps(a: Box, b: Box): boolean {
  return (
    a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height
  );
}

export function holds(box: Box, { x, y }: { x: number; y: number }): boolean {
  return overlaps(box, { x, y, width: 0, height: 0 });
}

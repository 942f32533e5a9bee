import { fitInside, point, type PlanPoint, type Sheet } from './coordinates';
import { distance, type Segment } from './geometry';

/** How a drawing gets from one sheet to another: scaled and turned about 0, 0, and then shifted. */
export interface Alignment {
  scale: number;
  /** Radians, clockwise as seen on screen. */
  angle: number;
  dx: number;
  dy: number;
}

/** As a share of the sheet's longer side. Between closer points, a finger's error is magnified. */
const LEAST_SPAN = 0.05;

export function aligned({ scale, angle, dx, dy }: Alignment, { x, y }: PlanPoint): PlanPoint {
  const [cos, sin] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return point(x * cos - y * sin + dx, x * sin + y * cos + dy);
}

/** The alignment with this scale and angle that takes one point to the other. */
export function alignmentThrough(
  from: PlanPoint,
  to: PlanPoint,
  scale: number,
  angle: number,
): Alignment {
  const turned = aligned({ scale, angle, dx: 0, dy: 0 }, from);
  return { scale, angle, dx: to.x - turned.x, dy: to.y - turned.y };
}

/** Right for a drawing that has kept its place, whatever size of paper it is on. */
export function alignmentOfSheets(from: Sheet, to: Sheet): Alignment {
  const box = fitInside(from, to);
  return alignmentThrough(point(from.x, from.y), point(box.x, box.y), box.width / from.width, 0);
}

/** Takes each end of one segment to the same end of the other. */
export function alignmentOfPoints(from: Segment, to: Segment): Alignment {
  const heading = ([a, b]: Segment): number => Math.atan2(b.y - a.y, b.x - a.x);
  const turn = heading(to) - heading(from);
  const angle = Math.atan2(Math.sin(turn), Math.cos(turn));
  return alignmentThrough(from[0], to[0], distance(...to) / distance(...from), angle);
}

export function areFarEnough(points: Segment, { width, height }: Sheet): boolean {
  return distance(...points) >= LEAST_SPAN * Math.max(width, height);
}

export function haveSameShape(a: Sheet, b: Sheet): boolean {
  return Math.abs((a.width * b.height) / (a.height * b.width) - 1) < 0.005;
}

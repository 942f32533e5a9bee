import type { PlanPoint } from '../domain/coordinates';
import {
  clamp,
  distance,
  least,
  measureFrom,
  middleOf,
  nearestOn,
  pointAlong,
  shifted,
  type Segment,
} from '../domain/geometry';
import { endsOf, wallsOf, withEnds, type Shape } from '../domain/shape';
import type { Context, Wall } from './context';

/** In screen points. Further than this from any wall, a door or window stands by itself. */
const REACH = 60;

export function wallNear({ walls, unitsPerPoint }: Context, at: PlanPoint): Wall | undefined {
  return least(walls, ({ segment }) => distance(nearestOn(segment, at), at), REACH * unitsPerPoint);
}

/** Puts a door or window in a wall, as near to `middle` as leaves all of it inside. */
export function seated(
  opening: Shape,
  { shape, side, segment }: Wall,
  middle: PlanPoint,
  width: number,
): Shape {
  const room = distance(...segment);
  const half = Math.min(width, room) / 2;
  const along = clamp(measureFrom(segment, middle).along, half, room - half);
  const ends: Segment = [pointAlong(segment, along - half), pointAlong(segment, along + half)];
  return { ...withEnds(opening, ends), wallId: shape.id, wallSide: side };
}

/** A changed wall or room, followed by its doors and windows in their new places. */
export function withOpenings(shapes: readonly Shape[], shape: Shape, dx = 0, dy = 0): Shape[] {
  const walls = wallsOf(shape);
  const openings = shapes
    .filter(({ wallId }) => wallId === shape.id)
    .map((opening) => {
      const ends = endsOf(opening);
      const wall = { shape, side: opening.wallSide, segment: walls[opening.wallSide]! };
      return seated(opening, wall, shifted(middleOf(ends), dx, dy), distance(...ends));
    });
  return [shape, ...openings];
}

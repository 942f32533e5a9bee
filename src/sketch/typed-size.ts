import { distance, middleOf, pointAlong } from '../domain/geometry';
import { boxOf, endsOf, wallsOf, withEnds, type Shape } from '../domain/shape';
import { seated, withOpenings } from './openings';

/** In plan units: a room's width and depth, or the one length of a wall, door or window. */
export function sizesOf(shape: Shape): number[] {
  if (shape.kind === 'text') return [];
  const { width, height } = boxOf(shape);
  return shape.kind === 'rect' ? [width, height] : [distance(...endsOf(shape))];
}

/** The shape at these sizes, with whatever moves with it. It grows from where it was started. */
export function withSizes(
  shapes: readonly Shape[],
  shape: Shape,
  [first, second]: number[],
): Shape[] {
  if (first === undefined) return [shape];
  const ends = endsOf(shape);
  const host = shapes.find(({ id }) => id === shape.wallId);
  if (host) {
    const wall = { shape: host, side: shape.wallSide, segment: wallsOf(host)[shape.wallSide]! };
    return [seated(shape, wall, middleOf(ends), first)];
  }
  if (second === undefined)
    return withOpenings(shapes, withEnds(shape, [ends[0], pointAlong(ends, first)]));

  const { x1, y1, x2, y2 } = shape;
  return withOpenings(shapes, {
    ...shape,
    x2: x1 + Math.sign(x2 - x1) * first,
    y2: y1 + Math.sign(y2 - y1) * second,
  });
}

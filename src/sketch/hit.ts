import type { PlanPoint } from '../domain/coordinates';
import { distance, holds, least, middleOf, nearestOn, shifted } from '../domain/geometry';
import { labelWidth } from '../domain/scene';
import { boxOf, cornersOf, endsOf, isOpening, wallsOf, type Shape } from '../domain/shape';
import type { Context } from './context';

/** In screen points. */
const REACH = { handle: 24, shape: 16 };
export const LABEL_SIZE = 14;

export function handlesOf(shape: Shape): readonly PlanPoint[] {
  return shape.kind === 'text' ? [] : cornersOf(shape);
}

/** The middle of a small shape still moves it, although its handles are within reach. */
export function handleAt({ selected, unitsPerPoint }: Context, at: PlanPoint): number | undefined {
  if (!selected) return undefined;
  const handles = handlesOf(selected);
  const reach = Math.min(REACH.handle * unitsPerPoint, distance(middleOf(endsOf(selected)), at));
  return least(handles.keys(), (index) => distance(handles[index]!, at), reach);
}

/** Small things before large: a door, window or label, then a wall, then the room round the spot. */
export function shapeAt({ shapes, unitsPerPoint }: Context, at: PlanPoint): Shape | undefined {
  const reach = REACH.shape * unitsPerPoint;
  const gapTo = (shape: Shape): number => {
    const ends = endsOf(shape);
    const half =
      shape.kind === 'text'
        ? (labelWidth({ text: shape.text ?? '', size: LABEL_SIZE }) / 2) * unitsPerPoint
        : 0;
    const lines =
      shape.kind === 'rect'
        ? wallsOf(shape)
        : [[shifted(ends[0], -half, 0), shifted(ends[1], half, 0)] as const];
    return Math.min(...lines.map((line) => distance(nearestOn(line, at), at)));
  };
  const rooms = shapes.filter(({ kind }) => kind === 'rect');
  const around = rooms.filter((room) => holds(boxOf(room), at));

  return (
    least(
      shapes.filter((shape) => isOpening(shape) || shape.kind === 'text'),
      gapTo,
      reach,
    ) ??
    least(
      shapes.filter(({ kind }) => kind === 'line'),
      gapTo,
      reach,
    ) ??
    least(around, (room) => boxOf(room).width * boxOf(room).height) ??
    least(rooms, gapTo, reach)
  );
}

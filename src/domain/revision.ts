import { aligned, alignmentThrough, type Alignment } from './alignment';
import { point, pointIn, type Fraction, type PlanPoint, type Sheet } from './coordinates';
import { middleOf, type Segment } from './geometry';
import type { NewPlan } from './plan';
import { cornersOf, endsOf, wallsOf, withEnds, type Shape } from './shape';

/** A new sheet for a plan, which keeps its name. */
export interface Revision {
  plan: NewPlan;
  alignment: Alignment;
  /** What becomes of pins that miss the new sheet. With null, there must be none. */
  strays: 'unpin' | 'move-to-edge' | null;
}

const QUARTER_TURN = Math.PI / 2;
/** Two taps are never exact, so a room that is turned by less than this stays a room. */
const MOST_SKEW = (2 * Math.PI) / 180;
const ROUNDING = 1e-9;

/** Never clamped: a pin that misses the new sheet gets a fraction outside 0 to 1. */
export function carriedPin(at: Fraction, from: Sheet, to: Sheet, alignment: Alignment): Fraction {
  const { x, y } = aligned(alignment, pointIn<PlanPoint>(from, at));
  return point((x - to.x) / to.width, (y - to.y) / to.height);
}

export function isStray({ x, y }: Fraction): boolean {
  return Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) > 0.5 + ROUNDING;
}

export function carriedScale(metresPerUnit: number | null, { scale }: Alignment): number | null {
  return metresPerUnit === null ? null : metresPerUnit / scale;
}

/** A room is always square to its sheet. */
export function keepsRooms({ angle }: Alignment): boolean {
  return Math.abs(angle - Math.round(angle / QUARTER_TURN) * QUARTER_TURN) <= MOST_SKEW;
}

function moved(shape: Shape, alignment: Alignment, [from, to]: Segment = endsOf(shape)): Shape {
  return {
    ...withEnds(shape, [aligned(alignment, from), aligned(alignment, to)]),
    strokeWidth: shape.strokeWidth * alignment.scale,
  };
}

/** A room, or a door or window of it, turned by whole quarters about the room's middle. */
function squared(shape: Shape, room: Shape, alignment: Alignment): Shape {
  const quarters = Math.round(alignment.angle / QUARTER_TURN);
  const middle = middleOf(endsOf(room));
  const to = aligned(alignment, middle);
  const square = alignmentThrough(middle, to, alignment.scale, quarters * QUARTER_TURN);
  if (quarters % 2 === 0) return moved(shape, square);

  // A room's first wall runs across, so it now starts a corner later. Its walls keep their
  // direction, which a door's swing depends on.
  const corners = cornersOf(room);
  return shape === room
    ? moved(room, square, [corners[1]!, corners[3]!])
    : { ...moved(shape, square), wallSide: (shape.wallSide + 3) % 4 };
}

/** A slanting room becomes four walls and a label, and its doors and windows join those walls. */
function takenApart(shape: Shape, room: Shape, alignment: Alignment): Shape[] {
  const idOf = (side: number): string => `${room.id}-${side}`;
  if (shape !== room) {
    return [{ ...moved(shape, alignment), wallId: idOf(shape.wallSide), wallSide: 0 }];
  }
  const walls = wallsOf(room).map((wall, side) =>
    moved({ ...room, id: idOf(side), kind: 'line', text: null }, alignment, wall),
  );
  const middle = middleOf(endsOf(room));
  const name = moved({ ...room, kind: 'text' }, alignment, [middle, middle]);
  return room.text ? [...walls, name] : walls;
}

export function carriedShapes(shapes: readonly Shape[], alignment: Alignment): Shape[] {
  const rooms = new Map(
    shapes.filter(({ kind }) => kind === 'rect').map((room) => [room.id, room]),
  );
  return shapes
    .flatMap((shape) => {
      const room = rooms.get(shape.wallId ?? shape.id);
      if (!room) return moved(shape, alignment);
      return (keepsRooms(alignment) ? squared : takenApart)(shape, room, alignment);
    })
    .map((shape, zIndex) => ({ ...shape, zIndex }));
}

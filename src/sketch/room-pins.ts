import type { PlanPoint } from '../domain/coordinates';
import { distance, holds, widened } from '../domain/geometry';
import { boxOf, type Shape } from '../domain/shape';
import type { Carry } from '../domain/sketch';

export type Spots = readonly { itemId: string; at: PlanPoint }[];

export interface RoomCarry extends Carry {
  roomId: string;
  /** For an undo or a redo: where every pin was left by the step that it reverses. */
  left?: Spots;
}

/** In plan units. Storing a pin as a fraction shifts it by far less. */
const SAME_SPOT = 0.01;

/** A pin on the wall itself belongs to the room too, and one in a smaller room to that room. */
export function pinsIn(room: Shape, shapes: readonly Shape[], pins: Spots): string[] {
  const areaOf = (shape: Shape): number => boxOf(shape).width * boxOf(shape).height;
  const floor = widened(boxOf(room), room.strokeWidth / 2);
  const smaller = shapes
    .filter((shape) => shape.kind === 'rect' && areaOf(shape) < areaOf(room))
    .map(boxOf);
  return pins
    .filter(({ at }) => holds(floor, at) && !smaller.some((box) => holds(box, at)))
    .map(({ itemId }) => itemId);
}

/**
 * A pin that is still where it was left goes back if it came with the room, and stays if the room
 * was only put down over it. One that was placed or moved since belongs to the room that it is in.
 */
export function carriedNow(carry: RoomCarry, shapes: readonly Shape[], pins: Spots): RoomCarry {
  const room = shapes.find(({ id }) => id === carry.roomId);
  if (!carry.left || !room) return carry;
  const left = new Map(carry.left.map(({ itemId, at }) => [itemId, at]));
  const [carried, inRoom] = [new Set(carry.itemIds), new Set(pinsIn(room, shapes, pins))];
  const going = pins.filter(({ itemId, at }) => {
    const was = left.get(itemId);
    return (was && distance(was, at) < SAME_SPOT ? carried : inRoom).has(itemId);
  });
  return { ...carry, itemIds: going.map(({ itemId }) => itemId) };
}

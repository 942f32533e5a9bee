import type { PlanPoint } from '../domain/coordinates';
import { distance } from '../domain/geometry';
import { endsOf, type Shape } from '../domain/shape';
import type { Context, Edit, Tool } from './context';
import { sizesOf } from './typed-size';

/** In screen points. Less travel is a tap, and a smaller shape is a slip. */
export const MIN_LENGTH = 5;

/** One finger on the sheet. */
export type Hand =
  | { state: 'idle' }
  | { state: 'pointing'; context: Context; from: PlanPoint }
  | { state: 'dragging'; context: Context; from: PlanPoint; to: PlanPoint; edit: Edit | null };

export const IDLE: Hand = { state: 'idle' };

export function moveHand(hand: Hand, tool: Tool, to: PlanPoint): Hand {
  if (hand.state === 'idle') return hand;
  const { context, from } = hand;
  if (hand.state === 'pointing' && distance(from, to) < MIN_LENGTH * context.unitsPerPoint)
    return hand;
  return { state: 'dragging', context, from, to, edit: tool.drag(context, from, to) };
}

/** A shape that was already small, such as one seen from far out, can still be moved. */
export function isSlip(shape: Shape, { shapes, unitsPerPoint }: Context): boolean {
  const before = shapes.find(({ id }) => id === shape.id);
  const wasThisSize =
    before && Math.abs(distance(...endsOf(before)) - distance(...endsOf(shape))) < 1e-6;
  return !wasThisSize && sizesOf(shape).some((size) => size < MIN_LENGTH * unitsPerPoint);
}

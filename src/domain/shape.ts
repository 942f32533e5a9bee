import { point, type Box, type PlanPoint } from './coordinates';
import type { Segment } from './geometry';
import { limitedText } from './text';

export const shapeTextSchema = limitedText(80);

/** Something drawn on a plan, in plan units. A `line` is a wall, and a `rect` is a room. */
export interface Shape {
  id: string;
  kind: 'line' | 'rect' | 'door' | 'window' | 'text';
  /** Where it was started. A typed length keeps this end, or corner, in place. */
  x1: number;
  y1: number;
  /** A label has its middle in both points. */
  x2: number;
  y2: number;
  /** A label's words, or a room's name. */
  text: string | null;
  /** The thickness of its wall. */
  strokeWidth: number;
  zIndex: number;
  /** The wall or room that a door or window sits in, and which of `wallsOf` it. */
  wallId: string | null;
  wallSide: number;
  /** 0 to 3: a door's hinge at either end, opening to either side. */
  swing: number;
}

export function endsOf({ x1, y1, x2, y2 }: Shape): Segment {
  return [point(x1, y1), point(x2, y2)];
}

export function withEnds(shape: Shape, [from, to]: Segment): Shape {
  return { ...shape, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

export function cornersOf(shape: Shape): readonly PlanPoint[] {
  const { kind, x1, y1, x2, y2 } = shape;
  return kind === 'rect'
    ? [point(x1, y1), point(x2, y1), point(x2, y2), point(x1, y2)]
    : endsOf(shape);
}

export function wallsOf(shape: Shape): Segment[] {
  if (shape.kind === 'line') return [endsOf(shape)];
  if (shape.kind !== 'rect') return [];
  const corners = cornersOf(shape);
  return corners.map((corner, side) => [corner, corners[(side + 1) % 4]!]);
}

export function isOpening({ kind }: Shape): boolean {
  return kind === 'door' || kind === 'window';
}

export function boxOf({ x1, y1, x2, y2 }: Shape): Box {
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
  };
}

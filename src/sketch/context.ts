import type { Box, PlanPoint } from '../domain/coordinates';
import type { Segment } from '../domain/geometry';
import type { Shape } from '../domain/shape';
import type { RoomCarry, Spots } from './room-pins';

export interface Wall {
  shape: Shape;
  side: number;
  segment: Segment;
}

/** All that a tool may know. It is fixed from the moment a finger lands until it lifts. */
export interface Context {
  shapes: readonly Shape[];
  walls: readonly Wall[];
  pins: Spots;
  selected: Shape | undefined;
  /** Plan units in one point of the screen. */
  unitsPerPoint: number;
  metresPerUnit: number | null;
  /** In plan units. The grid is null when it is off, and both are null without a scale. */
  gridStep: number | null;
  fineStep: number | null;
  /** An imported sheet, which cannot grow. */
  limits: Box | null;
  /** A shape with a new id, for a tool to fill in. */
  blank: Shape;
}

/** What a gesture would do if the finger lifted now. */
export interface Edit {
  /** New or changed shapes. The first is the one in hand. */
  put: Shape[];
  carry?: RoomCarry;
  /** Where the finger counts as being, after snapping. */
  at?: PlanPoint;
  /** A guide with no length marks a point. */
  guides?: Segment[];
}

export interface Tool {
  drag(context: Context, from: PlanPoint, to: PlanPoint): Edit | null;
  tap?(context: Context, at: PlanPoint): Edit | null;
}

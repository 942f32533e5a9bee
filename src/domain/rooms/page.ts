import type { Box, PlanPoint, Size } from '../coordinates';

/** Long work that pauses often, so that whoever runs it can let other work through. */
export type Steps<Result> = Generator<void, Result, void>;

/** A character of a page, in points from the top left corner of the page as it is shown. */
export interface Glyph {
  text: string;
  /** Its place in the page's reading order. */
  index: number;
  /** Where its baseline starts. */
  at: PlanPoint;
  advance: number;
  size: number;
  /** Of its baseline, clockwise. */
  degrees: number;
  font: string;
  box: Box;
}

/** A drawing's scale is unknown, but its labels suit its rooms. So their font size, the em, is the unit. */
export const CELLS_PER_EM = 5;

/** One number for each cell, in rows from the top. */
export interface Grid<Cells = Float32Array> extends Size {
  cells: Cells;
}

/** What finding rooms needs from a PDF engine. */
export interface DrawnPage {
  size: Size;
  glyphs: Glyph[];
  /** Those of a few neighbouring glyphs that are not hidden, covered or cropped off. */
  visibleOf(glyphs: readonly Glyph[]): Glyph[];
  /** Red, green, blue and alpha bytes. */
  drawWithoutText(region: Box, sizePx: Size): Uint8ClampedArray;
}

/** Where a room's label lies on a grid. */
export interface Claim {
  cell: number;
  /** The cells round its middle, which must be in its room. */
  core: number[];
  isSure: boolean;
}

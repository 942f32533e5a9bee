declare const space: unique symbol;

/** A point that can be used only in its own space. */
export interface Point<Space extends string> {
  readonly x: number;
  readonly y: number;
  readonly [space]: Space;
}

/** Points from the canvas's top left corner. */
export type ScreenPoint = Point<'screen'>;
/** Plan units: points for a PDF plan, pixels for a picture. y grows downwards. */
export type PlanPoint = Point<'plan'>;
/** 0 to 1 across and down the sheet. */
export type Fraction = Point<'fraction'>;
/** Points from the top left corner of a report page. */
export type PdfPoint = Point<'pdf'>;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Box extends Size {
  readonly x: number;
  readonly y: number;
}

/** The extent of a plan, in plan units. Only a sketch that has grown starts away from 0, 0. */
export type Sheet = Box;

export function point<P extends Point<string>>(x: number, y: number): P {
  'worklet';
  return { x, y } as P;
}

/** Where `at` lies in a box that shows the whole sheet, clamped to the sheet's edge. */
export function fractionIn(box: Box, at: ScreenPoint | PlanPoint): Fraction {
  'worklet';
  return point(
    Math.min(1, Math.max(0, (at.x - box.x) / box.width)),
    Math.min(1, Math.max(0, (at.y - box.y) / box.height)),
  );
}

/** Where a fraction lands in a box that shows the whole sheet. */
export function pointIn<P extends ScreenPoint | PlanPoint | PdfPoint>(box: Box, at: Fraction): P {
  'worklet';
  return point(box.x + at.x * box.width, box.y + at.y * box.height);
}

/** The largest box of this shape that fits in the frame, centred in it. */
export function fitInside(shape: Size, frame: Box): Box {
  'worklet';
  const scale = Math.min(frame.width / shape.width, frame.height / shape.height);
  const width = shape.width * scale;
  const height = shape.height * scale;
  return {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
}

/** Whole pixels, never enlarged. */
export function shrinkTo(size: Size, longestSidePx: number): Size {
  const scale = Math.min(1, longestSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

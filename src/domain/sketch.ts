import { pointIn, type Box, type Fraction, type PlanPoint, type Sheet } from './coordinates';
import { boxAround, widened } from './geometry';
import type { NewPlan, Plan } from './plan';
import { endsOf, type Shape } from './shape';

/** What drawing can change on a plan. */
export interface Sketch {
  sheet: Sheet;
  metresPerUnit: number | null;
  /** From the bottom up. */
  shapes: readonly Shape[];
}

/** Pins that go along with a room. */
export interface Carry {
  itemIds: readonly string[];
  dx: number;
  dy: number;
}

/** One gesture's worth of writing. Other pins stay on their spot of the drawing. */
export interface SketchChange extends Omit<Sketch, 'shapes'> {
  put: readonly Shape[];
  removedIds: readonly string[];
  carry: Carry | null;
}

/** A drawn plan's unit is a centimetre. */
const METRE = 100;
const FREE_MARGIN = 1 * METRE;
const GROWTH_STEP = 4 * METRE;

export const BLANK_PLAN: NewPlan = {
  name: 'Sketch',
  source: 'sketch',
  fileKey: null,
  pdfPage: null,
  pictureKey: null,
  thumbnailKey: null,
  sheet: { x: 0, y: 0, width: 12 * METRE, height: 16 * METRE },
  metresPerUnit: 1 / METRE,
};

export function wallThicknessOn({ source, sheet }: Plan): number {
  return source === 'sketch' ? 0.1 * METRE : Math.max(sheet.width, sheet.height) / 400;
}

/** The same sheet if it leaves room round every shape and holds every pin, or else a larger one. */
export function grownSheet(
  sheet: Sheet,
  shapes: readonly Shape[],
  pins: readonly PlanPoint[],
): Sheet {
  const boxes = [
    ...(shapes.length > 0 ? [widened(boxAround(shapes.flatMap(endsOf)), FREE_MARGIN)] : []),
    ...(pins.length > 0 ? [boxAround(pins)] : []),
  ];
  const growth = (overhang: (box: Box) => number): number =>
    Math.ceil(Math.max(0, ...boxes.map((box) => overhang(box) - 1e-6)) / GROWTH_STEP) * GROWTH_STEP;
  const left = growth((box) => sheet.x - box.x);
  const top = growth((box) => sheet.y - box.y);
  const width = sheet.width + left + growth((box) => box.x + box.width - sheet.x - sheet.width);
  const height = sheet.height + top + growth((box) => box.y + box.height - sheet.y - sheet.height);
  if (width === sheet.width && height === sheet.height) return sheet;
  return { x: sheet.x - left, y: sheet.y - top, width, height };
}

/** What a report or a thumbnail shows: all of an imported sheet, and the used part of a drawn one. */
export function shownPart(
  { source, sheet }: Plan,
  shapes: readonly Shape[],
  pins: readonly Fraction[],
): Box {
  if (source !== 'sketch' || shapes.length === 0) return sheet;
  const used = boxAround([
    ...shapes.flatMap(endsOf),
    ...pins.map((at) => pointIn<PlanPoint>(sheet, at)),
  ]);
  // Room for a door that swings outwards, and for a label at the edge.
  return widened(used, Math.max(METRE, Math.max(used.width, used.height) / 10));
}

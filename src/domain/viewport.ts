import {
  fitInside,
  fractionIn,
  point,
  pointIn,
  type Box,
  type Fraction,
  type PlanPoint,
  type ScreenPoint,
  type Sheet,
  type Size,
} from './coordinates';
import { holds, widened } from './geometry';

const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 8;

/**
 * What the user is looking at. It holds no screen size, so it survives a rotation, and as its
 * centre is always a spot on the sheet, the sheet cannot be lost.
 */
export interface Viewport {
  readonly zoom: number;
  readonly centre: Fraction;
}

export const FIT: Viewport = { zoom: 1, centre: point(0.5, 0.5) };

/** How far floating controls reach in from each edge of the canvas. */
export interface Insets {
  readonly top: number;
  readonly bottom: number;
  readonly left: number;
  readonly right: number;
}

/** A canvas, and where the sheet lies on it at 1x. */
export interface Stage extends Size {
  readonly fit: Box;
}

/** Where a hand holds the sheet: the middle of its fingers, and how far apart they are. */
export interface Grip {
  readonly at: ScreenPoint;
  readonly spread: number;
}

/** The part of the sheet that is on screen. */
interface VisiblePart {
  /** In plan units. */
  readonly region: Box;
  readonly sizePx: Size;
}

export function stageFor(shape: Size, canvas: Size, insets: Insets): Stage {
  // In a very small window the controls may cover everything, and the sheet must keep some size.
  const width = Math.max(canvas.width / 4, canvas.width - insets.left - insets.right);
  const height = Math.max(canvas.height / 4, canvas.height - insets.top - insets.bottom);
  const x = Math.min(insets.left, canvas.width - width);
  const y = Math.min(insets.top, canvas.height - height);
  return { ...canvas, fit: fitInside(shape, { x, y, width, height }) };
}

/** Where the whole sheet lies, in screen points. */
export function sheetBox({ fit }: Stage, { zoom, centre }: Viewport): Box {
  'worklet';
  const width = fit.width * zoom;
  const height = fit.height * zoom;
  return {
    x: fit.x + fit.width / 2 - centre.x * width,
    y: fit.y + fit.height / 2 - centre.y * height,
    width,
    height,
  };
}

/** Whether a spot of the sheet is on the canvas, or within `margin` points of it. */
export function isInView(stage: Stage, viewport: Viewport, at: Fraction, margin = 0): boolean {
  const canvas = { x: 0, y: 0, width: stage.width, height: stage.height };
  return holds(widened(canvas, margin), pointIn(sheetBox(stage, viewport), at));
}

export function zoomed(viewport: Viewport, factor: number): Viewport {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, viewport.zoom * factor));
  return { zoom, centre: viewport.centre };
}

/** The viewport that shows the same part of the drawing, at the same size, on another sheet. */
export function regrown(
  viewport: Viewport,
  before: { stage: Stage; sheet: Sheet },
  after: { stage: Stage; sheet: Sheet },
): Viewport {
  const pointsPerUnit = ({ stage, sheet }: typeof before): number => stage.fit.width / sheet.width;
  const centre = fractionIn(after.sheet, pointIn<PlanPoint>(before.sheet, viewport.centre));
  return zoomed({ ...viewport, centre }, pointsPerUnit(before) / pointsPerUnit(after));
}

export function gripOf(fingers: readonly ScreenPoint[]): Grip {
  'worklet';
  const x = fingers.reduce((sum, finger) => sum + finger.x, 0) / fingers.length;
  const y = fingers.reduce((sum, finger) => sum + finger.y, 0) / fingers.length;
  const spread = fingers.reduce((sum, finger) => sum + Math.hypot(finger.x - x, finger.y - y), 0);
  // Never zero, so that one finger zooms by a factor of exactly one.
  return { at: point(x, y), spread: Math.max(1, spread) };
}

/** Keeps the spot that was under one grip under the other, as far as the limits allow. */
export function dragged(stage: Stage, viewport: Viewport, from: Grip, to: Grip): Viewport {
  'worklet';
  const { zoom } = zoomed(viewport, to.spread / from.spread);
  const scale = zoom / viewport.zoom;
  const before = sheetBox(stage, viewport);
  const after = {
    x: to.at.x - (from.at.x - before.x) * scale,
    y: to.at.y - (from.at.y - before.y) * scale,
    width: before.width * scale,
    height: before.height * scale,
  };
  return { zoom, centre: fractionIn(after, pointIn<ScreenPoint>(stage.fit, FIT.centre)) };
}

export function zoomedAbout(
  stage: Stage,
  viewport: Viewport,
  at: ScreenPoint,
  factor: number,
): Viewport {
  return dragged(stage, viewport, { at, spread: 1 }, { at, spread: factor });
}

/** Its edges lie on the screen's pixel grid, since a picture that straddles pixels is blurred. */
export function visiblePart(
  stage: Stage,
  viewport: Viewport,
  sheet: Sheet,
  pixelRatio: number,
): VisiblePart {
  const box = sheetBox(stage, viewport);
  const leftPx = Math.ceil(Math.max(0, box.x) * pixelRatio);
  const topPx = Math.ceil(Math.max(0, box.y) * pixelRatio);
  const rightPx = Math.floor(Math.min(stage.width, box.x + box.width) * pixelRatio);
  const bottomPx = Math.floor(Math.min(stage.height, box.y + box.height) * pixelRatio);
  const sizePx = { width: Math.max(1, rightPx - leftPx), height: Math.max(1, bottomPx - topPx) };
  const unitsPerPx = sheet.width / (box.width * pixelRatio);

  return {
    region: {
      x: sheet.x + (leftPx - box.x * pixelRatio) * unitsPerPx,
      y: sheet.y + (topPx - box.y * pixelRatio) * unitsPerPx,
      width: sizePx.width * unitsPerPx,
      height: sizePx.height * unitsPerPx,
    },
    sizePx,
  };
}

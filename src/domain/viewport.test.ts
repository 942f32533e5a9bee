import * as fc from 'fast-check';
import { pointIn } from './coordinates';
import {
  dragged,
  FIT,
  gripOf,
  isInView,
  sheetBox,
  stageFor,
  visiblePart,
  zoomedAbout,
} from './viewport';

const SHEET = { x: -200, y: 40, width: 3000, height: 2000 };
const INSETS = { top: 60, bottom: 100, left: 10, right: 20 };
const STAGE = stageFor(SHEET, { width: 390, height: 844 }, INSETS);

const between = (min, max) => fc.double({ min, max, noNaN: true });
const fractions = fc.record({ x: between(0, 1), y: between(0, 1) });
const viewports = fc.record({ zoom: between(0.5, 8), centre: fractions });
const spots = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) });
const hands = fc.array(spots, { minLength: 1, maxLength: 4 });

const always = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) });

test('Fit centres the sheet in the space that the controls leave', () => {
  expect(sheetBox(STAGE, FIT)).toEqual({ x: 10, y: 282, width: 360, height: 240 });
});

test('the sheet stays on a canvas that the controls cover completely', () => {
  const { fit } = stageFor(SHEET, { width: 25, height: 50 }, INSETS);
  expect(fit.height).toBeGreaterThan(0);
  expect(fit.y + fit.height).toBeLessThanOrEqual(50);
});

test('zooming in keeps the spot under the fingers, even past the limit', () => {
  always(viewports, fractions, between(1, 40), (viewport, spot, factor) => {
    const fingers = pointIn(sheetBox(STAGE, viewport), spot);
    const after = zoomedAbout(STAGE, viewport, fingers, factor);
    expect(after.zoom).toBeCloseTo(Math.min(8, viewport.zoom * factor));
    expect(pointIn(sheetBox(STAGE, after), spot)).toEqual(near(fingers));
  });
});

test('one finger moves the sheet with it and does not zoom', () => {
  const after = dragged(STAGE, FIT, gripOf([{ x: 100, y: 400 }]), gripOf([{ x: 130, y: 350 }]));
  expect(after.zoom).toBe(1);
  expect(sheetBox(STAGE, after)).toMatchObject(near({ x: 40, y: 232 }));
});

test('fingers that have not moved leave the sheet where it is', () => {
  always(viewports, hands, (viewport, fingers) => {
    const after = dragged(STAGE, viewport, gripOf(fingers), gripOf(fingers));
    expect(after).toEqual({ zoom: viewport.zoom, centre: near(viewport.centre) });
  });
});

test('no gesture loses the sheet or leaves 0.5x to 8x', () => {
  always(viewports, hands, hands, (viewport, from, to) => {
    const after = dragged(STAGE, viewport, gripOf(from), gripOf(to));
    expect(after.zoom).toBeGreaterThanOrEqual(0.5);
    expect(after.zoom).toBeLessThanOrEqual(8);
    const { sizePx } = visiblePart(STAGE, after, SHEET, 1);
    expect(Math.min(sizePx.width, sizePx.height)).toBeGreaterThanOrEqual(59);
  });
});

test('a spot just off the canvas is in view only with a margin', () => {
  const viewport = { zoom: 2, centre: FIT.centre };
  expect(isInView(STAGE, viewport, { x: 0.9, y: 0.5 })).toBe(false);
  expect(isInView(STAGE, viewport, { x: 0.9, y: 0.5 }, 100)).toBe(true);
});

test('the visible part lies inside the sheet and the canvas, on whole pixels', () => {
  always(viewports, fc.constantFrom(1, 2, 2.625, 3), (viewport, ratio) => {
    const { region, sizePx } = visiblePart(STAGE, viewport, SHEET, ratio);
    const box = sheetBox(STAGE, viewport);
    const pxPerUnit = (box.width * ratio) / SHEET.width;

    for (const [start, length] of [
      ['x', 'width'],
      ['y', 'height'],
    ]) {
      const startPx = box[start] * ratio + (region[start] - SHEET[start]) * pxPerUnit;
      expect(startPx).toBeCloseTo(Math.round(startPx), 4);
      expect(region[length] * pxPerUnit).toBeCloseTo(sizePx[length], 4);
      expect(Math.round(startPx) + sizePx[length]).toBeLessThanOrEqual(STAGE[length] * ratio);
      expect(region[start]).toBeGreaterThanOrEqual(SHEET[start]);
      expect(region[start] + region[length]).toBeLessThan(SHEET[start] + SHEET[length] + 1e-6);
    }
  });
});

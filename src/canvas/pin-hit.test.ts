import * as fc from 'fast-check';
import { PIN_HEIGHT } from '../domain/pin-mark';
import { pinAt } from './pin-hit';

const SHEET = { x: -100, y: 50, width: 1024, height: 512 };

const pin = (itemId, x, y) => ({ itemId, number: 1, status: 'open', at: { x, y } });
const middleOf = ({ at }, across = 0, down = 0) => ({
  x: SHEET.x + at.x * SHEET.width + across,
  y: SHEET.y + at.y * SHEET.height - PIN_HEIGHT / 2 + down,
});

test('a pin answers in a square of 48 points, and no further', () => {
  const only = pin('a', 0.5, 0.5);
  const offset = fc.integer({ min: -40, max: 40 });
  fc.assert(
    fc.property(offset, offset, (across, down) => {
      const isInside = Math.abs(across) <= 24 && Math.abs(down) <= 24;
      expect(pinAt([only], SHEET, middleOf(only, across, down))).toBe(isInside ? only : undefined);
    }),
    { seed: 1 },
  );
});

test('however pins crowd, each can be reached at its own middle', () => {
  const cells = fc.uniqueArray(fc.nat(399), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(cells, (taken) => {
      const pins = taken.map((cell) => pin(cell, (cell % 20) / 500, Math.floor(cell / 20) / 500));
      for (const one of pins) expect(pinAt(pins, SHEET, middleOf(one))).toBe(one);
    }),
    { seed: 1 },
  );
});

test('of two pins on one spot, the one on top wins', () => {
  const pins = [pin('under', 0.2, 0.2), pin('over', 0.2, 0.2)];
  expect(pinAt(pins, SHEET, middleOf(pins[0])).itemId).toBe('over');
});

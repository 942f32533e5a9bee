import * as fc from 'fast-check';
import { aShape } from '../../test/support/shapes';
import { aligned, alignmentOfPoints, alignmentOfSheets, areFarEnough } from './alignment';
import { distance, measureFrom, middleOf } from './geometry';
import { carriedPin, carriedScale, carriedShapes, isStray } from './revision';
import { endsOf, wallsOf } from './shape';

const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const spots = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) });
const sheets = fc.record({
  x: between(-400, 0),
  y: between(-400, 0),
  width: between(50, 6000),
  height: between(50, 6000),
});
const nearlySquare = fc
  .tuple(fc.integer({ min: -2, max: 2 }), between(-0.03, 0.03))
  .map(([quarters, skew]) => (quarters * Math.PI) / 2 + skew);
const alignments = fc.record({
  scale: between(0.2, 5),
  angle: fc.oneof(between(-3.141, 3.141), nearlySquare),
  dx: between(-900, 900),
  dy: between(-900, 900),
});
const check = (property) => fc.assert(property, { seed: 1 });

const ROOM = aShape('room', { kind: 'rect', x1: 500, y1: 100, x2: 100, y2: 400, text: 'Hall' });
const DOORS = wallsOf(ROOM).map((wall, wallSide) => {
  const [{ x: x1, y: y1 }, { x: x2, y: y2 }] = [
    middleOf([wall[0], middleOf(wall)]),
    middleOf(wall),
  ];
  return aShape(`door ${wallSide}`, { kind: 'door', x1, y1, x2, y2, wallId: 'room', wallSide });
});

test('a quarter turn to the right at twice the size takes east to south', () => {
  const at = (x, y) => ({ x, y });
  const alignment = alignmentOfPoints([at(10, 10), at(20, 10)], [at(100, 50), at(100, 70)]);
  expect(distance(aligned(alignment, at(10, 15)), at(90, 50))).toBeCloseTo(0);
});

test('two matching points find any shift, scale and turn', () => {
  check(
    fc.property(alignments, spots, spots, spots, (truth, a, b, other) => {
      fc.pre(areFarEnough([a, b], { width: 1000, height: 700 }));
      const found = alignmentOfPoints([a, b], [aligned(truth, a), aligned(truth, b)]);
      expect(distance(aligned(found, other), aligned(truth, other))).toBeCloseTo(0, 5);
    }),
  );
});

test('without points no pin is lost, and on a sheet of the same shape none moves', () => {
  const edgeOrInside = fc.oneof(fc.constantFrom(0, 1), between(0, 1));
  const pins = fc.record({ x: edgeOrInside, y: edgeOrInside });
  check(
    fc.property(sheets, sheets, pins, (from, to, at) => {
      expect(isStray(carriedPin(at, from, to, alignmentOfSheets(from, to)))).toBe(false);
      const half = { x: 0, y: 0, width: from.width / 2, height: from.height / 2 };
      expect(distance(carriedPin(at, from, half, alignmentOfSheets(from, half)), at)).toBeCloseTo(
        0,
        9,
      );
    }),
  );
});

test('walls keep their real length, and doors their place and direction in their wall', () => {
  check(
    fc.property(alignments, (alignment) => {
      const after = carriedShapes([ROOM, ...DOORS], alignment);
      const metres = carriedScale(0.01, alignment);
      expect(new Set(after.map(({ id }) => id)).size).toBe(after.length);
      expect(after.filter(({ text }) => text === 'Hall')).toHaveLength(1);

      for (const [side, before] of DOORS.entries()) {
        const door = after.find(({ id }) => id === before.id);
        const wall = wallsOf(after.find(({ id }) => id === door.wallId))[door.wallSide];
        const length = distance(...wall);
        expect(length * metres).toBeCloseTo(side % 2 === 0 ? 4 : 3);
        expect(endsOf(door).map((end) => measureFrom(wall, end))).toEqual(
          [4, 2].map((part) => ({
            along: expect.closeTo(length / part),
            aside: expect.closeTo(0),
          })),
        );
        const miss = distance(endsOf(door)[0], aligned(alignment, endsOf(before)[0]));
        expect(miss * metres).toBeLessThan(0.08);
      }
    }),
  );
});

test.each([
  [1, ['rect']],
  [-91, ['rect']],
  [30, ['line', 'line', 'line', 'line', 'text']],
])('a room turned by %i degrees becomes %j', (degrees, kinds) => {
  const alignment = { scale: 1, angle: (degrees * Math.PI) / 180, dx: 0, dy: 0 };
  expect(carriedShapes([ROOM], alignment).map(({ kind }) => kind)).toEqual(kinds);
});

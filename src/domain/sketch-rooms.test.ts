import fc from 'fast-check';
import { point } from './coordinates';
import type { Shape } from './shape';
import { sketchRoomAt } from './sketch-rooms';

function shape(kind: Shape['kind'], text: string | null, ...ends: number[]): Shape {
  const [x1 = 0, y1 = 0, x2 = x1, y2 = y1] = ends;
  const unused = { id: '', strokeWidth: 1, zIndex: 0, wallId: null, wallSide: 0, swing: 0 };
  return { ...unused, kind, text, x1, y1, x2, y2 };
}

const nameAt = (shapes: Shape[], x: number, y: number, reaches = true) =>
  sketchRoomAt(shapes, point(x, y), () => reaches);

test('the smallest room wins, in whatever order the rooms were drawn', () => {
  const rooms = [10, 20, 30, 40].map((side) => shape('rect', `${side}`, side, side, 0, 0));
  const anyOrder = fc.shuffledSubarray(rooms, { minLength: rooms.length });
  fc.assert(
    fc.property(anyOrder, fc.integer({ min: 1, max: 40 }), (shapes, x) => {
      expect(nameAt(shapes, x, 5)).toBe(`${Math.ceil(x / 10) * 10}`);
    }),
    { seed: 1 },
  );
  expect(nameAt(rooms, 41, 5)).toBeNull();
});

test('a room with no name takes the label in it, or else the name of the room round it', () => {
  const shapes = [shape('rect', 'Flat', 0, 0, 100, 100), shape('rect', null, 10, 10, 50, 50)];
  expect(nameAt([...shapes, shape('text', 'Bath', 20, 20)], 45, 45, false)).toBe('Bath');
  expect(nameAt([...shapes, shape('text', 'Hall', 55, 45)], 45, 45)).toBe('Flat');
});

test('a label behind a wall loses to a farther one, and one out of reach names nothing', () => {
  const shapes = [
    shape('line', null, 50, 0, 50, 100),
    shape('text', 'Near', 55, 50),
    shape('text', 'Far', 5, 50),
  ];
  expect(nameAt(shapes, 45, 50)).toBe('Far');
  expect(nameAt(shapes, 45, 50, false)).toBeNull();
});

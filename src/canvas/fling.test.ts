import { extended, throwOf } from './fling';

/** A step every 20 ms. */
const trailOf = (...xs) =>
  xs.reduce((trail, x, step) => extended(trail, { x, y: 0 }, step * 20), []);

test('a flick throws the sheet the way that the finger last went', () => {
  expect(throwOf(trailOf(0, 150, 300, 260, 220, 180, 140, 100), 140)).toEqual({ x: -300, y: 0 });
});

test('a slow drag, a drag that came to rest and a single move throw nothing', () => {
  expect(throwOf(trailOf(0, 10, 20, 30), 60)).toBeNull();
  expect(throwOf(trailOf(0, 100, 200, 300), 110)).toBeNull();
  expect(throwOf(trailOf(300), 0)).toBeNull();
});

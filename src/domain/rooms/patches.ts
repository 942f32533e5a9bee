import { clearances, highestNear } from './filters';
import { Flood } from './flood';
import type { Claim, Grid, Steps } from './page';
import { OPEN_FLOOR } from './walls';

/** Any less could be the hollow of a wall. */
const LEAST_CLEAR_CELLS = 2.5;
const FLOOR_LEVELS = 400;
const WALL_LEVELS = 100;

/**
 * Cuts the floor into numbered patches, which meet on lines and where the floor narrows, as it does
 * at a door. A room may have many.
 */
export function* patchesOf(walls: Grid, claims: readonly Claim[]): Steps<Int32Array> {
  const { cells } = walls;
  const clear = clearances(walls, OPEN_FLOOR);
  const clearest = (yield* highestNear({ ...walls, cells: clear }, 2)).cells;
  yield;
  const levelOf = (cell: number): number =>
    clear[cell]! > 0
      ? Math.max(0, FLOOR_LEVELS - Math.round(2 * clear[cell]!))
      : FLOOR_LEVELS + Math.min(WALL_LEVELS - 1, Math.round(30 * cells[cell]!));

  const patches = new Int32Array(cells.length);
  const flood = new Flood(walls, FLOOR_LEVELS + WALL_LEVELS);
  let count = 0;
  for (let cell = 0; cell < cells.length; cell++) {
    if (clear[cell]! < LEAST_CLEAR_CELLS || clear[cell]! < clearest[cell]!) continue;
    patches[cell] = patches[cell - 1] || patches[cell - walls.width] || ++count;
    flood.add(cell, levelOf(cell));
  }
  // A small room can be so full of fittings that it has no clear floor.
  for (const { core } of claims) {
    count++;
    for (const cell of core) {
      patches[cell] = count;
      flood.add(cell, levelOf(cell));
    }
  }
  yield* flood.run(
    () => true,
    (from, to) => {
      if (patches[to]) return;
      patches[to] = patches[from]!;
      flood.add(to, levelOf(to));
    },
  );
  return patches;
}

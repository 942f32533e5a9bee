import { highestNear } from './filters';
import { Flood } from './flood';
import { CELLS_PER_EM, type Claim, type Grid, type Steps } from './page';
import type { Spaces } from './spaces';
import { OPEN_FLOOR } from './walls';

/** In cells of bare floor. */
const INDOOR_REACH = 300 * CELLS_PER_EM;
const OUTDOOR_REACH = 14 * CELLS_PER_EM;
const WALL_CELL_COST = 60;

/**
 * Gives each cell to the label in its space that is the easiest walk away, counting labels from 1.
 * Outdoors there are no walls to stop a label, so it reaches only a little way.
 */
export function* ownersOf(
  walls: Grid,
  { ids, outdoors, building }: Spaces,
  claims: readonly Claim[],
): Steps<Uint16Array> {
  const { cells } = walls;
  const owners = new Uint16Array(cells.length);
  const walked = new Uint16Array(cells.length).fill(INDOOR_REACH);
  const flood = new Flood(walls, INDOOR_REACH);
  claims.forEach(({ cell, isSure }, index) => {
    const isOutdoors = outdoors.has(ids[cell]!);
    const rivals = claims.filter((other) => ids[other.cell] === ids[cell]);
    if (
      !isSure &&
      (!building.has(ids[cell]!) || rivals.length > 3 || rivals.some((other) => other.isSure))
    )
      return;
    owners[cell] = index + 1;
    walked[cell] = isOutdoors ? INDOOR_REACH - OUTDOOR_REACH : 0;
    flood.add(cell, walked[cell]);
  });
  yield* flood.run(
    (cell, level) => walked[cell] === level,
    (from, to) => {
      const level = walked[from]! + 1 + Math.floor(WALL_CELL_COST * Math.min(1, cells[to]!) ** 2);
      if (level >= walked[to]! || ids[to] !== ids[from]) return;
      walked[to] = level;
      owners[to] = owners[from]!;
      flood.add(to, level);
    },
  );

  // A pin on an outer wall or a window belongs to the room behind it.
  const near = (yield* highestNear({ ...walls, cells: new Float32Array(owners) }, CELLS_PER_EM))
    .cells;
  return owners.map((owner, at) => owner || (cells[at]! > OPEN_FLOOR ? near[at]! : 0));
}

import type { Size } from '../../domain/coordinates';
import { boxAround, holds, widened } from '../../domain/geometry';

/** In points of the page: a little more than a pin. */
const CELL = 24;
/** Three cells by three have room to label this many pins near their spots. */
const MOST_AROUND = 10;
const MOST_IN_DETAIL = 64;

interface Spot {
  x: number;
  y: number;
}

const keyOf = (x: number, y: number): string => `${Math.floor(x / CELL)} ${Math.floor(y / CELL)}`;
const keysAround = ({ x, y }: Spot): string[] =>
  [-CELL, 0, CELL].flatMap((dx) => [-CELL, 0, CELL].map((dy) => keyOf(x + dx, y + dy)));

function split<T extends Spot>(crowd: T[], largest: Size): T[][] {
  const { width, height } = boxAround(crowd);
  const [across, down] = [width / largest.width, height / largest.height];
  if (crowd.length <= MOST_IN_DETAIL && Math.max(across, down) <= 1) return [crowd];

  const axis = across > down ? 'x' : 'y';
  const sorted = [...crowd].sort((a, b) => a[axis] - b[axis]);
  const half = Math.ceil(sorted.length / 2);
  return [...split(sorted.slice(0, half), largest), ...split(sorted.slice(half), largest)];
}

/** Groups of pins that are too close to label, each small enough for one enlarged page. */
export function findCrowds<T extends Spot>(spots: readonly T[], largest: Size): T[][] {
  const cells = new Map<string, T[]>();
  for (const spot of spots) {
    const key = keyOf(spot.x, spot.y);
    if (cells.has(key)) cells.get(key)!.push(spot);
    else cells.set(key, [spot]);
  }
  const countAround = (spot: Spot): number =>
    keysAround(spot).reduce((sum, key) => sum + (cells.get(key)?.length ?? 0), 0);
  // A lone pin beside a crowd stays out of it, or the detail would be enlarged less.
  const crowded = new Map(
    [...cells].filter(([, held]) => held.length > 1 && countAround(held[0]!) > MOST_AROUND),
  );
  const outsiders = new Set([...cells].flatMap(([key, held]) => (crowded.has(key) ? [] : held)));

  const crowds: T[][] = [];
  for (const [start, first] of crowded) {
    crowded.delete(start);
    const joined = [first];
    for (const held of joined) {
      for (const key of keysAround(held[0]!)) {
        if (crowded.has(key)) joined.push(crowded.get(key)!);
        crowded.delete(key);
      }
    }
    const crowd = joined.flat();
    const area = widened(boxAround(crowd), CELL / 4);
    for (const spot of outsiders) {
      if (holds(area, spot) && outsiders.delete(spot)) crowd.push(spot);
    }
    if (crowd.length > MOST_AROUND / 2) crowds.push(...split(crowd, largest));
  }
  return crowds;
}

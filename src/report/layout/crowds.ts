import type { Box } from '../../domain/coordinates';

/** In points of the page. A square of this side has room to label a handful of pins near their spots. */
const CELL = 48;
const MOST_IN_CELL = 5;
const MOST_IN_DETAIL = 64;

interface Spot {
  x: number;
  y: number;
}

function split<T extends Spot>(crowd: T[], largest: Pick<Box, 'width' | 'height'>): T[][] {
  const extent = (axis: 'x' | 'y'): number => {
    const values = crowd.map((spot) => spot[axis]);
    return values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
  };
  const [across, down] = [extent('x') / largest.width, extent('y') / largest.height];
  if (crowd.length <= MOST_IN_DETAIL && Math.max(across, down) <= 1) return [crowd];

  const axis = across > down ? 'x' : 'y';
  const sorted = [...crowd].sort((a, b) => a[axis] - b[axis]);
  const half = Math.ceil(sorted.length / 2);
  return [...split(sorted.slice(0, half), largest), ...split(sorted.slice(half), largest)];
}

/** Groups of pins that are too close to label, each small enough for one enlarged page. */
export function findCrowds<T extends Spot>(
  spots: readonly T[],
  largest: Pick<Box, 'width' | 'height'>,
): T[][] {
  const cells = new Map<string, T[]>();
  const keyOf = (x: number, y: number): string =>
    `${Math.floor(x / (CELL / 2))} ${Math.floor(y / (CELL / 2))}`;
  for (const spot of spots) {
    const key = keyOf(spot.x, spot.y);
    cells.set(key, [...(cells.get(key) ?? []), spot]);
  }
  // Half-size cells, each judged with its neighbours, so that no crowd hides on a boundary.
  const around = ({ x, y }: Spot): string[] =>
    [-1, 0, 1].flatMap((dx) =>
      [-1, 0, 1].map((dy) => keyOf(x + (dx * CELL) / 2, y + (dy * CELL) / 2)),
    );
  const countAround = (spot: Spot): number =>
    around(spot).reduce((sum, key) => sum + (cells.get(key)?.length ?? 0), 0);
  const crowded = new Set(
    [...cells].filter(([, [spot]]) => countAround(spot!) > MOST_IN_CELL * 2).map(([key]) => key),
  );

  const crowds: T[][] = [];
  for (const start of crowded) {
    const reached = new Set([start]);
    for (const key of reached) {
      if (!crowded.delete(key)) continue;
      for (const next of around(cells.get(key)![0]!)) if (cells.has(next)) reached.add(next);
    }
    const crowd = [...reached].flatMap((key) => cells.get(key) ?? []);
    for (const key of reached) cells.delete(key);
    if (crowd.length > 0) crowds.push(...split(crowd, largest));
  }
  return crowds;
}

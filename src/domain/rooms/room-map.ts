import type { Box, PlanPoint } from '../coordinates';
import { holds } from '../geometry';
import type { Grid } from './page';

/** Which room each part of a page is in. It is plain and small, to cross from a web view as JSON. */
export interface RoomMap {
  names: string[];
  area: Box;
  cellSize: number;
  /** Each row is a list of runs: the column where one ends, then its name counted from 1, or 0. */
  rows: number[][];
}

export const NO_ROOMS: RoomMap = {
  names: [],
  area: { x: 0, y: 0, width: 0, height: 0 },
  cellSize: 1,
  rows: [],
};

export function runsOf({ cells, width, height }: Grid<Uint16Array>): RoomMap['rows'] {
  return Array.from({ length: height }, (_, y) => {
    const runs: number[] = [];
    for (let x = 1, at = y * width; x <= width; x++, at++) {
      if (x === width || cells[at] !== cells[at + 1]) runs.push(x, cells[at]!);
    }
    return runs;
  });
}

export function roomAt({ names, area, cellSize, rows }: RoomMap, at: PlanPoint): string | null {
  if (!holds(area, at)) return null;
  const runs = rows[Math.floor((at.y - area.y) / cellSize)] ?? [];
  const column = (at.x - area.x) / cellSize;
  for (let run = 0; run < runs.length; run += 2) {
    if (column < runs[run]!) return names[runs[run + 1]! - 1] ?? null;
  }
  return null;
}

import type { Grid, Steps } from './page';

type RowFilter = (row: Float32Array, radius: number, into: Float32Array) => void;

/** Filters each row and turns the grid over, so that doing it twice filters both ways. */
function across({ cells, width, height }: Grid, radius: number, filter: RowFilter): Grid {
  const turned = new Float32Array(cells.length);
  const padded = new Float32Array(width + 2 * radius);
  const filtered = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    const row = cells.subarray(y * width, (y + 1) * width);
    padded
      .fill(row[0]!, 0, radius)
      .fill(row[width - 1]!, radius + width)
      .set(row, radius);
    filter(padded, radius, filtered);
    for (let x = 0; x < width; x++) turned[x * height + y] = filtered[x]!;
  }
  return { cells: turned, width: height, height: width };
}

function squareFilter(filter: RowFilter): (grid: Grid, radius: number) => Steps<Grid> {
  return function* (grid, radius) {
    yield;
    const turned = across(grid, radius, filter);
    yield;
    return across(turned, radius, filter);
  };
}

export const blurred = squareFilter((row, radius, into) => {
  const span = 2 * radius;
  let sum = 0;
  for (let x = 0; x < span; x++) sum += row[x]!;
  for (let x = 0; x < into.length; x++) {
    sum += row[x + span]!;
    into[x] = sum / (span + 1);
    sum -= row[x]!;
  }
});

/** Each pass doubles the run that a cell stands for. */
function extreme(sign: number): RowFilter {
  return (row, radius, into) => {
    for (let run = 1; run <= 2 * radius; run *= 2) {
      const step = Math.min(run, 2 * radius + 1 - run);
      for (let x = 0; x + step < row.length; x++) {
        if (sign * row[x + step]! > sign * row[x]!) row[x] = row[x + step]!;
      }
    }
    into.set(row.subarray(0, into.length));
  };
}

export const highestNear = squareFilter(extreme(1));
export const lowestNear = squareFilter(extreme(-1));

/** How many cells lie between each cell and the nearest one that reaches the level. */
export function clearances({ cells, width, height }: Grid, level: number): Float32Array {
  const clear = new Float32Array(cells.length);
  for (let at = 0; at < cells.length; at++) clear[at] = cells[at]! < level ? width + height : 0;
  for (const step of [1, -1]) {
    const row = step * width;
    let at = step > 0 ? width + 1 : cells.length - width - 2;
    for (; at >= 0 && at < cells.length; at += step) {
      const straight = Math.min(clear[at - step]!, clear[at - row]!) + 1;
      const slanting = Math.min(clear[at - row - 1]!, clear[at - row + 1]!) + Math.SQRT2;
      clear[at] = Math.min(clear[at]!, straight, slanting);
    }
  }
  return clear;
}

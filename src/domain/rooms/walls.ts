import type { Box, Size } from '../coordinates';
import { straightEdgesOf } from './edges';
import { blurred, highestNear, lowestNear } from './filters';
import type { DrawnPage, Grid, Steps } from './page';
import { quantile } from './text-lines';

/** A hairline is drawn a whole pixel wide, so it takes several pixels to tell it from a wall. */
const PIXELS_PER_CELL = 3;
const TILE_CELLS = 192;
/** Colour, tiles and hatching cover a patch that is wider than any wall. This is its radius. */
const FLOOR_PATCH_CELLS = 14;
const INK_WEIGHT = 0.3;

/** Below this on the grid of walls, a cell is open floor. */
export const OPEN_FLOOR = 0.3;

/** From 0 for white paper to 1 for black. */
export function* darknessOf(page: DrawnPage, area: Box, { width, height }: Size): Steps<Grid> {
  const cells = new Float32Array(width * height).fill(1);
  const cellSize = area.width / width;
  const share = 1 / (4 * 255 * PIXELS_PER_CELL ** 2);

  function addTile(left: number, top: number, columns: number, rows: number): void {
    const region = {
      x: area.x + left * cellSize,
      y: area.y + top * cellSize,
      width: columns * cellSize,
      height: rows * cellSize,
    };
    const sizePx = { width: columns * PIXELS_PER_CELL, height: rows * PIXELS_PER_CELL };
    const bytes = page.drawWithoutText(region, sizePx);
    for (let y = 0, at = 0; y < sizePx.height; y++) {
      const first = (top + Math.floor(y / PIXELS_PER_CELL)) * width + left;
      for (let cell = first; cell < first + columns; cell++) {
        let light = 0;
        for (const end = at + 4 * PIXELS_PER_CELL; at < end; at += 4) {
          light += bytes[at]! + 2 * bytes[at + 1]! + bytes[at + 2]!;
        }
        cells[cell]! -= light * share;
      }
    }
  }

  for (let top = 0; top < height; top += TILE_CELLS) {
    for (let left = 0; left < width; left += TILE_CELLS) {
      addTile(left, top, Math.min(TILE_CELLS, width - left), Math.min(TILE_CELLS, height - top));
      yield;
    }
  }
  return { cells, width, height };
}

/** What usually stands between one label and the next is what a wall looks like on this sheet. */
function usualWall({ cells, width, height }: Grid, spots: readonly number[]): number {
  const points = spots.map((at) => ({ x: at % width, y: Math.floor(at / width) }));
  const peaks = points.flatMap((from) => {
    const span = (to: typeof from): number => Math.hypot(to.x - from.x, to.y - from.y);
    const others = points.filter((to) => to !== from).sort((a, b) => span(a) - span(b));
    const edges = [
      { ...from, x: 0 },
      { ...from, y: 0 },
      { ...from, y: height - 1 },
    ];
    return [...others, ...edges].slice(0, 3).map((to) => {
      let peak = 0;
      for (let part = 0; part < 1; part += 1 / span(to)) {
        const [x, y] = [from.x + (to.x - from.x) * part, from.y + (to.y - from.y) * part];
        peak = Math.max(peak, cells[Math.round(y) * width + Math.round(x)]!);
      }
      return peak;
    });
  });
  return (
    quantile(
      peaks.filter((peak) => peak > 0.03),
      0.5,
    ) || 1
  );
}

function add({ cells }: Grid, other: Grid, times: number): void {
  for (let at = 0; at < cells.length; at++) cells[at]! += times * other.cells[at]!;
}

/** How much each cell is like a wall: 0 for bare floor, and about 1 for the sheet's usual wall. */
export function* wallsOf(darkness: Grid, labelSpots: readonly number[]): Steps<Grid> {
  const edges = yield* straightEdgesOf(darkness);
  // This fills a wall between its two faces, and leaves a lone line thin.
  const bands = yield* lowestNear(yield* highestNear(edges, 2), 2);
  add(bands, darkness, INK_WEIGHT);
  const walls = yield* blurred(yield* blurred(bands, 1), 2);
  const lowest = yield* lowestNear(walls, FLOOR_PATCH_CELLS);
  add(walls, yield* highestNear(lowest, FLOOR_PATCH_CELLS), -1);
  const usual = usualWall(walls, labelSpots);
  return { ...walls, cells: walls.cells.map((strength) => strength / usual) };
}

import type { Box, Size } from '../coordinates';
import { clamp, widened } from '../geometry';
import type { RoomLabel } from './labels';
import { CELLS_PER_EM, type Claim, type Grid } from './page';
import { boxRound, quantile } from './text-lines';

const MAX_CELLS = 1_500_000;
/** How far past the outermost labels their rooms may go. */
const MARGIN_EMS = 45;

/** The part of a page that is searched, and its size in cells. */
export interface Frame extends Size {
  area: Box;
  cellSize: number;
}

export function frameFor(labels: readonly RoomLabel[], page: Size): Frame {
  const fontSize = quantile(
    labels.map(({ size }) => size),
    0.5,
  );
  const wanted = widened(boxRound(labels), Math.max(MARGIN_EMS * fontSize, page.width / 5));
  const [x, y] = [Math.max(0, wanted.x), Math.max(0, wanted.y)];
  const across = Math.min(page.width, wanted.x + wanted.width) - x;
  const down = Math.min(page.height, wanted.y + wanted.height) - y;
  const cellSize = Math.max(fontSize / CELLS_PER_EM, Math.sqrt((across * down) / MAX_CELLS));
  const [width, height] = [Math.ceil(across / cellSize), Math.ceil(down / cellSize)];
  return {
    area: { x, y, width: width * cellSize, height: height * cellSize },
    cellSize,
    width,
    height,
  };
}

function cellsIn({ area, cellSize, width, height }: Frame, box: Box): number[] {
  const column = (x: number): number => clamp(Math.floor((x - area.x) / cellSize), 0, width - 1);
  const row = (y: number): number => clamp(Math.floor((y - area.y) / cellSize), 0, height - 1);
  const cells: number[] = [];
  for (let y = row(box.y); y <= row(box.y + box.height); y++) {
    for (let x = column(box.x); x <= column(box.x + box.width); x++) cells.push(y * width + x);
  }
  return cells;
}

export function claimOf({ box, size, isSure }: RoomLabel, frame: Frame): Claim {
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2, width: 0, height: 0 };
  return {
    cell: cellsIn(frame, middle)[0]!,
    core: cellsIn(frame, widened(middle, 0.6 * size)),
    isSure,
  };
}

/** The box round a room's number would pass for a tiny room. */
export function eraseNumberBoxes(
  { cells }: Grid,
  frame: Frame,
  labels: readonly RoomLabel[],
): void {
  for (const { numberBox, size } of labels) {
    if (!numberBox) continue;
    const covered = cellsIn(frame, widened(numberBox, 0.5 * size));
    const floor = quantile(
      covered.map((cell) => cells[cell]!),
      0.3,
    );
    for (const cell of covered) cells[cell] = floor;
  }
}

import { clamp } from '../geometry';
import { CELLS_PER_EM, type Grid, type Steps } from './page';

const FAINTEST_EDGE = 0.04;
const SAME_DIRECTION = Math.cos((25 * Math.PI) / 180);
const ROWS_PER_STEP = 50;
/** An edge counts for more as its length goes from one to the other. */
const [SHORT_EMS, LONG_EMS] = [1.5, 3.5];
/** Curved walls and short returns still count for something. */
const LEAST_WEIGHT = 0.3;

/**
 * The contrast of each cell that lies on a long straight edge, at any angle. That keeps walls, and
 * fades most furniture, door swings, dashes, arrows and revision clouds.
 */
export function* straightEdgesOf({ cells, width, height }: Grid): Steps<Grid> {
  const edges = new Float32Array(cells.length);
  const isTaken = new Uint8Array(cells.length);
  const around = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const slopeX = (at: number): number =>
    (cells[at + 1]! + cells[at + width + 1]! - cells[at]! - cells[at + width]!) / 2;
  const slopeY = (at: number): number =>
    (cells[at + width]! + cells[at + width + 1]! - cells[at]! - cells[at + 1]!) / 2;
  const contrast = (at: number): number => Math.sqrt(slopeX(at) ** 2 + slopeY(at) ** 2);

  function trace(first: number): void {
    const edge = [first];
    isTaken[first] = 1;
    let [sumX, sumY] = [slopeX(first), slopeY(first)];
    let [left, right, top, bottom] = [width, 0, height, 0];
    for (const at of edge) {
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      top = Math.min(top, at / width);
      bottom = Math.max(bottom, at / width);
      for (const step of around) {
        const next = at + step;
        if (isTaken[next] || contrast(next) < FAINTEST_EDGE) continue;
        const along =
          (slopeX(next) * sumX + slopeY(next) * sumY) / Math.sqrt(sumX ** 2 + sumY ** 2);
        if (along < SAME_DIRECTION * contrast(next)) continue;
        isTaken[next] = 1;
        edge.push(next);
        sumX += slopeX(next);
        sumY += slopeY(next);
      }
    }
    const length = Math.hypot(right - left, bottom - top) / CELLS_PER_EM;
    const weight = clamp((length - SHORT_EMS) / (LONG_EMS - SHORT_EMS), LEAST_WEIGHT, 1);
    for (const at of edge) edges[at] = weight * contrast(at);
  }

  isTaken.fill(1, 0, width).fill(1, (height - 1) * width);
  for (let at = width; at < cells.length; at += width) isTaken.fill(1, at - 1, at + 1);
  function traceRow(y: number): void {
    for (let at = y * width; at < (y + 1) * width; at++) {
      if (!isTaken[at] && contrast(at) >= FAINTEST_EDGE) trace(at);
    }
  }
  for (let y = 0; y < height; y++) {
    if (y % ROWS_PER_STEP === 0) yield;
    traceRow(y);
  }
  return { cells: edges, width, height };
}

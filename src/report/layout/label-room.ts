import type { Box, Size } from '../../domain/coordinates';
import { overlaps } from '../../domain/geometry';

const CELL = 24;
const RING_STEP = 7;

/** Keeps track of what is taken on a plan's page, and finds the nearest free place for a label. */
export class LabelRoom {
  private readonly cells = new Map<number, Box[]>();

  constructor(private readonly bounds: Box) {}

  take(box: Box): void {
    for (const key of keysOf(box)) this.cells.set(key, [...(this.cells.get(key) ?? []), box]);
  }

  /** `own` is something already taken that the box may cover. */
  isFree(box: Box, own?: Box): boolean {
    return keysOf(box).every(
      (key) => !this.cells.get(key)?.some((other) => other !== own && overlaps(box, other)),
    );
  }

  /** Searches outwards in rings, starting in the direction `angle`, and takes what it finds. */
  takeNear(x: number, y: number, { width, height }: Size, angle: number): Box {
    const { bounds } = this;
    const at = (turn: number, radius: number): Box => ({
      x: x + Math.cos(turn) * (radius + width / 2) - width / 2,
      y: y + Math.sin(turn) * (radius + height / 2) - height / 2,
      width,
      height,
    });
    const isInside = (box: Box): boolean =>
      box.x >= bounds.x &&
      box.y >= bounds.y &&
      box.x + width <= bounds.x + bounds.width &&
      box.y + height <= bounds.y + bounds.height;

    for (let radius = RING_STEP; radius < bounds.width + bounds.height; radius += RING_STEP) {
      const steps = Math.ceil((Math.PI * 2 * radius) / RING_STEP) + 4;
      for (let step = 0; step < steps; step++) {
        const box = at(
          angle + (Math.ceil(step / 2) * (step % 2 ? 1 : -1) * Math.PI * 2) / steps,
          radius,
        );
        if (!isInside(box) || !this.isFree(box)) continue;
        this.take(box);
        return box;
      }
    }
    // Only a page that is full gets here.
    return at(angle, RING_STEP);
  }
}

function keysOf({ x, y, width, height }: Box): number[] {
  const keys: number[] = [];
  for (let column = Math.floor(x / CELL); column * CELL <= x + width; column++) {
    for (let row = Math.floor(y / CELL); row * CELL <= y + height; row++)
      keys.push(column * 1000 + row);
  }
  return keys;
}

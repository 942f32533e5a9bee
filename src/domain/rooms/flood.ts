import type { Size } from '../coordinates';
import type { Steps } from './page';

const CELLS_PER_STEP = 100_000;

/** Visits the cells of a grid from the lowest level up, as rising water would. */
export class Flood {
  private readonly waiting: (number[] | undefined)[];
  private level = 0;

  constructor(
    private readonly size: Size,
    levels: number,
  ) {
    this.waiting = Array.from({ length: levels });
  }

  /** Levels are whole numbers. One that the flood has passed counts as the present one. */
  add(cell: number, level: number): void {
    (this.waiting[Math.max(level, this.level)] ??= []).push(cell);
  }

  /** Calls `spread` for each of the neighbours of every cell that `enter` accepts. */
  *run(
    enter: (cell: number, level: number) => boolean,
    spread: (from: number, to: number) => void,
  ): Steps<void> {
    const { width, height } = this.size;
    let next = 0;
    const visitSome = (): void => {
      for (let count = 0; count < CELLS_PER_STEP && this.level < this.waiting.length; count++) {
        const cells = this.waiting[this.level];
        if (!cells || next === cells.length) {
          this.waiting[this.level++] = undefined;
          next = 0;
          continue;
        }
        const cell = cells[next++]!;
        if (!enter(cell, this.level)) continue;
        if (cell % width > 0) spread(cell, cell - 1);
        if (cell % width < width - 1) spread(cell, cell + 1);
        if (cell >= width) spread(cell, cell - width);
        if (cell < (height - 1) * width) spread(cell, cell + width);
      }
    };
    while (this.level < this.waiting.length) yield visitSome();
  }
}

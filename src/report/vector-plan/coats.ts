import type { Breathe } from '../breathe';
import { holds, overlap, type Bounds } from './geometry';
import { contrast, painted, PAPER, type Ink } from './ink';
import type { Area } from './outline';
import { Unsafe } from './unsafe';

/** Ink on the part of the page that all of `areas` share. */
export interface Coat {
  ink: Ink;
  box: Bounds;
  areas: readonly Area[];
  isImage?: boolean;
}

/** A few spots up the middle of a letter. It can be read if it shows at any of them. */
export type Letter = readonly (readonly [x: number, y: number])[];

export interface Lettering {
  letters: Letter[];
  inks: Ink[];
  clips: readonly Area[];
}

const GRID = 48;
/** Of 1. Watermarks have about twice this. */
const MIN_CONTRAST = 0.05;
/** A wall or a symbol may nick a label by this many letters without hiding a word. */
const MAX_NICK = 1;
/** Points across and down from which a patch on an image could hide a word of a scan. */
const MIN_PATCH = 6;
const MAX_STEPS = 100_000_000;

/** What a page paints, in order. It works out whether each letter makes a visible difference. */
export class Coats {
  private readonly coats: Coat[] = [];
  private readonly texts: (Lettering & { coatsBelow: number })[] = [];
  private readonly cells = new Map<number, number[]>();
  private steps = 0;

  constructor(private readonly page: Bounds) {}

  get hasText(): boolean {
    return this.texts.length > 0;
  }

  get isEmpty(): boolean {
    return this.coats.length === 0;
  }

  add(coat: Coat): void {
    if (coat.box[0] < coat.box[2] && coat.box[1] < coat.box[3]) this.coats.push(coat);
  }

  write(lettering: Lettering): void {
    this.texts.push({ ...lettering, coatsBelow: this.coats.length });
  }

  /** A doubt counts as hidden, since that costs only sharpness. */
  async requireAllSeen(breathe: Breathe): Promise<void> {
    for (const [index, coat] of this.coats.entries()) {
      this.place(coat, index);
      if (index % 256 === 0) await breathe();
    }
    for (const text of this.texts) {
      const hidden = text.letters.filter((spots) => !spots.some((at) => this.shows(text, ...at)));
      if (hidden.length > Math.min(MAX_NICK, text.letters.length - 1)) {
        throw new Unsafe('hidden text');
      }
      await breathe();
    }
  }

  private place({ box, ink }: Coat, index: number): void {
    const [first, last] = [this.cellAt(box[0], box[1]), this.cellAt(box[2], box[3])];
    const isPatch = !(ink.opacity < 0.5) && isWide(box);
    for (let row = 0; first + row <= last; row += GRID) {
      for (let column = 0; column <= (last % GRID) - (first % GRID); column++) {
        const cell = this.cells.get(first + row + column) ?? [];
        this.cells.set(first + row + column, cell);
        this.spend(isPatch ? cell.length + 1 : 1);
        const hides = (below: number): boolean =>
          Boolean(this.coats[below]!.isImage) && isWide(overlap(this.coats[below]!.box, box));
        if (isPatch && cell.some(hides)) throw new Unsafe('a covered image');
        cell.push(index);
      }
    }
  }

  /** Paints one spot with the letter and without it, and compares the two. */
  private shows(text: (typeof this.texts)[number], x: number, y: number): boolean {
    const spot: Bounds = [x, y, x, y];
    const isIn = (area: Area): boolean => {
      this.spend(area.cost);
      return area.has(x, y);
    };
    if (!text.clips.every(isIn)) return false;

    const near = this.cells.get(this.cellAt(x, y)) ?? [];
    this.spend(near.length);
    const [below, above]: [Ink[], Ink[]] = [[], []];
    for (const index of near) {
      const { box, areas, ink } = this.coats[index]!;
      if (holds(box, spot) && areas.every(isIn))
        (index < text.coatsBelow ? below : above).push(ink);
    }
    const ground = below.reduce(painted, PAPER);
    const bare = above.reduce(painted, ground);
    return text.inks.some(
      (ink) => contrast(above.reduce(painted, painted(ground, ink)), bare) >= MIN_CONTRAST,
    );
  }

  private cellAt(x: number, y: number): number {
    const [left, bottom, right, top] = this.page;
    const step = (share: number): number =>
      Math.max(0, Math.min(GRID - 1, Math.floor(share * GRID)));
    return step((y - bottom) / (top - bottom)) * GRID + step((x - left) / (right - left));
  }

  private spend(steps: number): void {
    if ((this.steps += steps) > MAX_STEPS) throw new Unsafe('too much content');
  }
}

const isWide = (box: Bounds): boolean => Math.min(box[2] - box[0], box[3] - box[1]) >= MIN_PATCH;

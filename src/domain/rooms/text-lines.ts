import type { Box } from '../coordinates';
import { boxAround, least } from '../geometry';
import type { Glyph } from './page';

/** In font sizes, as are the other lengths here. */
const WIDEST_GAP = 0.8;
const WORD_GAP = 0.17;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** `start`, `end` and `baseline` are measured with the page turned so that the text is upright. */
interface Upright {
  start: number;
  end: number;
  baseline: number;
}

export interface TextLine
  extends Upright, Pick<Glyph, 'text' | 'size' | 'degrees' | 'font' | 'box'> {
  glyphs: Glyph[];
}

type Placed = Glyph & Upright;

export function boxRound(parts: readonly { box: Box }[]): Box {
  return boxAround(
    parts.flatMap(({ box }) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  );
}

/** The value that this share of the values lie below, or 0 if there are none. */
export function quantile(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;
}

function placed(glyph: Glyph): Placed {
  const radians = (glyph.degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const start = glyph.at.x * cos + glyph.at.y * sin;
  const baseline = glyph.at.y * cos - glyph.at.x * sin;
  return { ...glyph, start, end: start + glyph.advance, baseline };
}

function follows(last: Placed, glyph: Placed): boolean {
  const gap = (glyph.start - last.end) / last.size;
  // Two texts that only happen to touch are far apart in the reading order.
  const widest = Math.abs(glyph.index - last.index) <= 3 ? WIDEST_GAP : WORD_GAP / 2;
  return gap > -0.25 && gap < widest && Math.abs(Math.log2(glyph.size / last.size)) < 0.6;
}

function lineOf(glyphs: Placed[]): TextLine[] {
  const inked = glyphs.filter(({ text }) => text.trim());
  if (!inked[0]) return [];
  const { size, degrees, font, start, baseline } = inked[0];
  const gaps = glyphs.map((glyph, at) => (glyph.start - (glyphs[at - 1] ?? glyph).end) / size);
  const letterGap = glyphs.length > 2 ? Math.max(0, quantile(gaps.slice(1), 0.4)) : 0;
  const letters = glyphs.some(({ text }) => RIGHT_TO_LEFT.test(text))
    ? [...glyphs].sort((a, b) => a.index - b.index).map(({ text }) => text)
    : glyphs.map(({ text }, at) => (gaps[at]! > letterGap + WORD_GAP ? ` ${text}` : text));
  const text = letters
    .join('')
    .normalize('NFKC')
    .trim()
    .replace(/^(\S +){3,}\S$/, (spaced) => spaced.replace(/ (?! )/g, ''))
    .replace(/\s+/g, ' ');
  const { end } = inked.at(-1)!;
  return [{ text, size, degrees, font, start, end, baseline, box: boxRound(inked), glyphs }];
}

/** Joins by position, because a drawing may set a line in one piece or letter by letter. */
export function linesOf(glyphs: readonly Glyph[]): TextLine[] {
  const rows: Placed[][] = [];
  const sorted = glyphs
    .map(placed)
    .sort((a, b) => a.degrees - b.degrees || a.baseline - b.baseline);
  for (const glyph of sorted) {
    const last = rows.at(-1)?.at(-1);
    const isLevel =
      last?.degrees === glyph.degrees && glyph.baseline - last.baseline < 0.1 * last.size;
    if (isLevel) rows.at(-1)!.push(glyph);
    else rows.push([glyph]);
  }

  return rows.flatMap((row) => {
    const runs: Placed[][] = [];
    for (const glyph of row.sort((a, b) => a.start - b.start)) {
      const open = runs.slice(-8).filter((run) => follows(run.at(-1)!, glyph));
      const run = least(open, (run) => Math.abs(run.at(-1)!.index - glyph.index));
      if (run) run.push(glyph);
      else runs.push([glyph]);
    }
    return runs.flatMap(lineOf);
  });
}

import { least } from '../geometry';
import type { TextLine } from './text-lines';
import { hasRoomWord } from './vocabulary';

const AREA =
  /[(]?(\b[A-Z]+ ?[:=] ?)?\d[\d.,]* ?(m ?2|м2|qm|sq\.? ?(m|ft)|s\.?f|ft2|帖|畳)\.?[)]?$/i;
const SIDES = /[(]?\d[\d.,'"’”′ -]*(mm?|ft)? ?[x×] ?\d[\d.,'"’”′ -]*(mm?|ft)?[)]?$/i;
/** The 2 of m² is often set apart, above the line. */
const BARE_AREA = /^\d+[.,]\d+ ?m$/;
const NUMBER = /^([A-Z]{1,3}\d{0,2}[-. ]?)?\d{1,4}([-.]\d{1,3}){0,2}[A-Z]{0,2}$/i;

export interface ReadLine extends TextLine {
  kind: 'words' | 'number' | 'measure' | 'other';
  measure: 'area' | 'sides' | null;
}

/** Says what kind of line it is, and takes any area or size off the end of its text. */
export function readLine(line: TextLine): ReadLine {
  const rest = line.text.replace(AREA, '').replace(SIDES, '').replace(BARE_AREA, '').trim();
  const text = rest.replace(/^[[(#](\S*\d\w*)[\])]?$/, '$1');
  const measure = rest === line.text ? null : SIDES.test(line.text) ? 'sides' : 'area';
  const read = { ...line, text, measure } as const;
  if (text === '') return { ...read, kind: 'measure' };
  if (hasRoomWord(text)) return { ...read, kind: 'words' };
  if (NUMBER.test(text)) return { ...read, kind: 'number' };
  const hasWord = text
    .split(' ')
    .some((word) => /[\p{L}\p{M}]{2}|&/u.test(word) && !/\d/.test(word));
  return { ...read, kind: hasWord ? 'words' : 'other' };
}

/** How far the lower line is from sitting squarely under the upper one, in font sizes. */
function misfit(upper: ReadLine, lower: ReadLine): number {
  const size = Math.max(upper.size, lower.size);
  const drop = (lower.baseline - upper.baseline) / size;
  const areWords = upper.kind === 'words' && lower.kind === 'words';
  const sizeRatio = size / Math.min(upper.size, lower.size);
  if (drop < 0.55 || drop > (areWords ? 1.5 : 2.1) || sizeRatio > (areWords ? 1.1 : 2.1))
    return Infinity;
  if (areWords && upper.font !== lower.font) return Infinity;
  const [left, right] = [lower.start - upper.start, lower.end - upper.end];
  const offset =
    Math.min(Math.abs(left + right) / 2, 3 * Math.abs(left), 6 * Math.abs(right)) / size;
  return offset < 0.8 ? drop + offset : Infinity;
}

/** Lines that are stacked as one tag or paragraph, each from the top. */
export function blocksOf(lines: readonly ReadLine[]): ReadLine[][] {
  const blocks: ReadLine[][] = [];
  let open: ReadLine[][] = [];
  for (const line of [...lines].sort((a, b) => a.degrees - b.degrees || a.baseline - b.baseline)) {
    open = open.filter((block) => {
      const { degrees, baseline, size } = block.at(-1)!;
      return degrees === line.degrees && line.baseline - baseline < 5 * size;
    });
    const block = least(open, (block) => misfit(block.at(-1)!, line), Number.MAX_VALUE) ?? [];
    if (block.push(line) > 1) continue;
    blocks.push(block);
    open.push(block);
  }
  return blocks;
}

import type { Box } from '../coordinates';
import type { ReadLine } from './text-blocks';
import { boxRound } from './text-lines';
import { hasRoomWord, inTitleCase, wordingOf } from './vocabulary';

const MAX_NAME_LINES = 3;
const MAX_NAME_LENGTH = 60;

/** A block of text that could be a room's label. */
export interface Candidate {
  name: string;
  /** Round its name and number. */
  box: Box;
  numberBox?: Box;
  size: number;
  font: string;
  isKnown: boolean;
  /** It has a number, an area or a size stacked with it. */
  isTagged: boolean;
  isDoubtful: boolean;
}

/** A floor finish or a remark often follows a room's name, but "Garage" over "Door" is one note. */
function isAside({ text }: ReadLine): boolean {
  return (
    /^\S+$|^\(|[:=\d]/.test(text) &&
    wordingOf(text) !== 'name' &&
    !/^(door|window|wall|floor|sink|panel|roof|equipment|machine|above|below|over)s?$/i.test(text)
  );
}

export function candidateOf(
  block: ReadLine[],
  isRoomNumber: (line: ReadLine) => boolean,
): Candidate[] {
  const first = block.findIndex(({ kind }) => kind === 'words');
  if (first < 0 || first > 2 || block.length > MAX_NAME_LINES + 4) return [];
  const after = block.findIndex(({ kind }, at) => at > first && kind !== 'words');
  const lines = block.slice(first, after < 0 ? undefined : after);
  if (lines.length > MAX_NAME_LINES) return [];
  while (lines.length > 1 && isAside(lines.at(-1)!)) lines.pop();

  const words = lines
    .map(({ text }) => text)
    .join('\n')
    .replace(/(\S[-/])\n/g, '$1')
    .replaceAll('\n', ' ');
  const number = [block[after], block[first - 1]].find((line) => line && isRoomNumber(line));
  const isKnown = hasRoomWord(words);
  const hasNumberOrArea =
    (number?.text.length ?? 0) > 1 || block.some(({ measure }) => measure === 'area');
  const isTagged = hasNumberOrArea || block.some(({ measure }) => measure === 'sides');
  const wording = wordingOf(words);
  const isDoubtful = wording === 'doubtful';
  if (wording === 'note' || (isDoubtful && !hasNumberOrArea) || words.length > MAX_NAME_LENGTH)
    return [];
  if (!isKnown && !isTagged && !/[\p{L}\p{M}]{3}|\p{Lo}/u.test(words)) return [];
  const { size, font } = lines[0]!;
  const name = number ? `${inTitleCase(words)} ${number.text}` : inTitleCase(words);
  const box = boxRound(number ? [...lines, number] : lines);
  return [{ name, box, numberBox: number?.box, size, font, isKnown, isTagged, isDoubtful }];
}

/** The rows of a schedule or legend follow each other more closely than rooms can. */
export function withoutLists(candidates: readonly Candidate[]): Candidate[] {
  const lists: Candidate[][] = [];
  for (const one of [...candidates].sort((a, b) => a.box.y - b.box.y)) {
    const list = lists.findLast((list) => {
      const { box, size } = list.at(-1)!;
      const offsets = [one.box.x - box.x, one.box.x - box.x + (one.box.width - box.width) / 2];
      return one.box.y - box.y < 3.2 * size && offsets.some((x) => Math.abs(x) < 0.15 * size);
    });
    if (list) list.push(one);
    else lists.push([one]);
  }
  return lists.filter(({ length }) => length < 3).flat();
}

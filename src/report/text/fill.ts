import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Word, Words } from './words';

/** What stays together on a line: one word, or several where the direction changes with no space. */
export type Unit = Word[];

/** Thai has no spaces, but a syllable surely starts at a leading vowel, and ends at a closing one. */
const THAI_SYLLABLES = /[\u0e40-\u0e44]*[^\u0e30\u0e33\u0e40-\u0e44]*[\u0e30\u0e33\u0e46-\u0e4e]*/g;
/** A Thai vowel that is written before or after its consonant stays with it. */
const THAI_PAIR = /^([\u0e40-\u0e44][^]+|[^]+[\u0e30\u0e32\u0e45\u0e46])$/;

export const widthOf = (unit: Unit): number =>
  unit.length === 1 ? unit[0]!.width : unit.reduce((sum, word) => sum + word.width, 0);
const isSpace = (word: Word | undefined): boolean => word?.text === ' ';

/** Puts as many units on each line as fit in `room`, and cuts one that no line could hold. */
export function fill(units: readonly Unit[], room: number, words: Words): Word[][] {
  const lines: Word[][] = [];
  let line: Word[] = [];
  let used = 0;

  const endLine = (): void => {
    while (isSpace(line[line.length - 1])) line.pop();
    lines.push(line);
    line = [];
    used = 0;
  };

  const addCut = ({ text, level }: Word): void => {
    const pieces = piecesOf(text, level, room, words);
    const take = (count: number): Word => words.set(pieces.slice(0, count).join(''), level);
    while (pieces.length > 0) {
      // Shaping is slow, so guess from the pieces' own widths and then check the joined word.
      let count = 0;
      for (let guess = used; count < pieces.length; count++) {
        guess += words.set(pieces[count]!, level).width;
        if (guess > room) break;
      }
      while (count > 0 && used + take(count).width > room) count--;
      if (line.length === 0) count = Math.max(1, count);
      const word = take(count);
      line.push(word);
      used += word.width;
      pieces.splice(0, count);
      if (pieces.length > 0) endLine();
    }
  };

  for (const unit of units) {
    const width = widthOf(unit);
    if (width > room) {
      unit.forEach(addCut);
      continue;
    }
    if (used + width > room && !isSpace(unit[0])) endLine();
    for (const word of unit) line.push(word);
    used += width;
  }
  endLine();
  return lines;
}

/** Whole syllables of Thai where they can be told, and otherwise single characters. */
function piecesOf(text: string, level: number, room: number, words: Words): string[] {
  return text
    .match(THAI_SYLLABLES)!
    .filter(Boolean)
    .flatMap((part) =>
      words.set(part, level).width <= room / 2 ? part : cuttable(part, level, room, words),
    );
}

/** The smallest pieces into which a word may be cut. */
function cuttable(text: string, level: number, room: number, words: Words): string[] {
  const pieces: string[] = [];
  for (const cluster of splitGraphemes(text)) {
    const last = pieces.at(-1);
    if (last && THAI_PAIR.test(last + cluster) && last.length < 4) {
      pieces[pieces.length - 1] += cluster;
    } else {
      pieces.push(...(words.set(cluster, level).width > room ? cluster : [cluster]));
    }
  }
  return pieces;
}

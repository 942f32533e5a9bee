import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { fill, widthOf, type Unit } from './fill';
import type { FontSet, Weight } from './font-set';
import type { Run } from './shape';
import { Words, type Word } from './words';

export interface TextStyle {
  weight: Weight;
  size: number;
  /** From one baseline to the next. */
  leading: number;
  colour: string;
}

export interface Line {
  /** From left to right. A blank line has none. */
  runs: Run[];
  /** In points. */
  width: number;
  style: TextStyle;
  /** Whether its paragraph starts at the right. */
  rightToLeft: boolean;
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CONTROL = /[\0-\x08\x0e-\x1f\x7f-\x9f]/g;
const TAB = '    ';
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Turns text into lines of glyphs. */
export class Typesetter {
  private readonly words: Record<Weight, Words>;
  private readonly bidi = bidiFactory();

  constructor(fontSet: FontSet) {
    this.words = {
      regular: new Words(fontSet, 'regular'),
      bold: new Words(fontSet, 'bold'),
      display: new Words(fontSet, 'display'),
    };
  }

  /** Wraps text to a width in points, keeping its line breaks. */
  lines(text: string, style: TextStyle, width: number): Line[] {
    return text.split(LINE_BREAK).flatMap((paragraph) => this.wrap(paragraph, style, width));
  }

  /** Wraps a name, in which a line break is only a space. Past `maxLines` it ends in "…". */
  name(text: string, style: TextStyle, width: number, maxLines = Infinity): Line[] {
    const flat = text.split(LINE_BREAK).filter(Boolean).join(' ');
    const lines = this.wrap(flat, style, width);
    if (lines.length <= maxLines) return lines;

    const { runs, width: dotsWidth } = this.wrap('…', style, width)[0]!;
    const kept = this.wrap(flat, style, width - dotsWidth).slice(0, maxLines);
    const last = kept[maxLines - 1]!;
    last.runs = last.rightToLeft ? [...runs, ...last.runs] : [...last.runs, ...runs];
    last.width += dotsWidth;
    return kept;
  }

  line(text: string, style: TextStyle, width = Infinity): Line {
    return this.name(text, style, width, 1)[0]!;
  }

  private wrap(paragraph: string, style: TextStyle, width: number): Line[] {
    const words = this.words[style.weight];
    const text = /[^ -~]/.test(paragraph)
      ? paragraph.replace(CONTROL, '').replaceAll('\t', TAB).normalize('NFC')
      : paragraph;
    const isMixed = RIGHT_TO_LEFT.test(text);
    const { units, rightToLeft } = isMixed
      ? this.mixedUnits(text, words)
      : { units: leftToRightUnits(text, words), rightToLeft: false };

    return fill(units, (width * 1000) / style.size, words).map((line) => {
      const runs = isMixed ? visualOrder(line) : line.flatMap((word) => word.runs);
      return { runs, width: (widthOf(line) * style.size) / 1000, style, rightToLeft };
    });
  }

  private mixedUnits(text: string, words: Words): { units: Unit[]; rightToLeft: boolean } {
    // The library reads UTF-16 units, and would take each half of an emoji for a Latin letter.
    const neutral = text.replace(/[\u{1f000}-\u{1faff}\u{e0020}-\u{e007f}]/gu, '\ufffc\ufffc');
    const { levels, paragraphs } = this.bidi.getEmbeddingLevels(neutral);
    const units: Unit[] = [];
    let offset = 0;

    for (const { substring } of new LineBreaker(text)) {
      const parts: { text: string; level: number }[] = [];
      const spaces: Unit[] = [];
      const visibleEnd = offset + substring.replace(/ +$/, '').length;
      for (const cluster of splitGraphemes(substring)) {
        const level = levels[offset]!;
        const last = parts.at(-1);
        // Brackets face the other way in right-to-left text.
        const shown = (level % 2 === 1 && this.bidi.getMirroredCharacter(cluster)) || cluster;
        if (offset >= visibleEnd) spaces.push([words.set(' ', level)]);
        else if (last?.level === level) last.text += shown;
        else parts.push({ text: shown, level });
        offset += cluster.length;
      }
      units.push(
        parts.map((part) => words.set(part.text, part.level)),
        ...spaces,
      );
    }
    return { units, rightToLeft: paragraphs[0]?.level === 1 };
  }
}

function leftToRightUnits(text: string, words: Words): Unit[] {
  const space = [words.set(' ', 0)];
  const units: Unit[] = [];
  text.split(' ').forEach((chunk, index) => {
    if (index > 0) units.push(space);
    if (chunk) for (const word of words.in(chunk)) units.push([word]);
  });
  return units;
}

/** Rule L2 of the bidirectional algorithm: reverse each stretch, from the deepest level to 1. */
function visualOrder(line: readonly Word[]): Run[] {
  const placed = line.flatMap(({ runs, level }) => runs.map((run) => ({ run, level })));
  for (let level = Math.max(0, ...line.map((word) => word.level)); level > 0; level--) {
    for (let start = 0; start < placed.length; start++) {
      let end = start;
      while (end < placed.length && placed[end]!.level >= level) end++;
      placed.splice(start, 0, ...placed.splice(start, end - start).reverse());
      start = end;
    }
  }
  return placed.map(({ run }) => run);
}

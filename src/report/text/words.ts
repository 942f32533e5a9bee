import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Face, GlyphUse } from './face';
import { INVISIBLE, type FontSet, type Weight } from './font-set';
import { plainRun, shapedRun, type Run } from './shape';

/** Text that a line never breaks, unless it is longer than the line. */
export interface Word {
  text: string;
  /** In typed order. */
  runs: Run[];
  width: number;
  /** Its depth in Unicode's bidirectional algorithm. Odd runs right to left. */
  level: number;
}

/** Latin, Greek, Cyrillic, punctuation, Chinese, Japanese and Korean, without combining marks. */
const ONE_GLYPH_EACH =
  /^[ -~\u00a0-\u00ac\u00ae-\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u1fff\u2010-\u2027\u3000-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff\uac00-\ud7a3\uff01-\uff60]*$/;
const NO_BREAK_INSIDE = /^[(]?[0-9A-Za-z\u00c0-\u024f]*[.,:;)]?$/;

const codeOf = (character: string): string =>
  `[U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;

/** Sets the words of one weight, each once however often it is used. */
export class Words {
  private readonly byChunk = new Map<string, Word[]>();
  private readonly byText = new Map<string, Word>();
  private readonly faces = new Map<string, Face | undefined>();
  private readonly glyphs = new Map<string, GlyphUse>();

  constructor(
    private readonly fontSet: FontSet,
    private readonly weight: Weight,
  ) {}

  /** The words of left-to-right text with no spaces, which may still break at hyphens or ideographs. */
  in(chunk: string): Word[] {
    let words = this.byChunk.get(chunk);
    if (!words) {
      const pieces = NO_BREAK_INSIDE.test(chunk)
        ? [chunk]
        : Array.from(new LineBreaker(chunk), ({ substring }) => substring);
      words = pieces.map((piece) => this.set(piece, 0));
      // Chinese has no spaces, so its chunks are whole sentences that never come again.
      if (words.length <= 4) this.byChunk.set(chunk, words);
    }
    return words;
  }

  set(text: string, level: number): Word {
    const key = `${level} ${text}`;
    let word = this.byText.get(key);
    if (!word) {
      const isPlain = ONE_GLYPH_EACH.test(text);
      const runs = this.splitByFace(isPlain ? text.split('') : splitGraphemes(text)).map(
        ({ face, text: part }) => this.run(face, part, level % 2 === 1),
      );
      word = { text, runs, level, width: runs.reduce((sum, run) => sum + run.width, 0) };
      this.byText.set(key, word);
    }
    return word;
  }

  private faceFor(cluster: string): Face | undefined {
    if (!this.faces.has(cluster))
      this.faces.set(cluster, this.fontSet.faceFor(cluster, this.weight));
    return this.faces.get(cluster);
  }

  private splitByFace(clusters: Iterable<string>): { face: Face; text: string }[] {
    const parts: { face: Face; text: string }[] = [];
    const add = (cluster: string): void => {
      const face = this.faceFor(cluster);
      const last = parts[parts.length - 1];
      if (!face) {
        const characters = [...cluster];
        if (characters.length > 1) characters.forEach(add);
        else if (/\s/.test(cluster)) add(' ');
        else [...codeOf(cluster)].forEach(add);
      } else if (last && (last.face === face || (cluster > '~' && isShapeless(cluster)))) {
        last.text += cluster;
      } else {
        parts.push({ face, text: cluster });
      }
    };
    for (const cluster of clusters) add(cluster);
    return parts;
  }

  private run(face: Face, text: string, rightToLeft: boolean): Run {
    if (rightToLeft || this.weight === 'display' || !ONE_GLYPH_EACH.test(text)) {
      return shapedRun(face, text, rightToLeft);
    }
    return plainRun(
      face,
      text.split('').map((character) => this.glyph(face, character)),
    );
  }

  private glyph(face: Face, character: string): GlyphUse {
    const key = face.name + character;
    let use = this.glyphs.get(key);
    if (!use) {
      use = face.use(face.font.glyphForCodePoint(character.charCodeAt(0)).id, character);
      this.glyphs.set(key, use);
    }
    return use;
  }
}

const isShapeless = (cluster: string): boolean =>
  [...cluster].every((character) => INVISIBLE.test(character));

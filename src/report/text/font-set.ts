import type { FontName, Fonts } from '../../platform/fonts/types';
import { Face } from './face';

/** `display` is bold with kerning, which costs too much to spend on small text. */
export type Weight = 'regular' | 'bold' | 'display';

/** Controls, joiners, variation selectors and direction marks: they have no shape of their own. */
export const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

const SIGNS = /[\p{S}\p{P}\p{N}\p{Me}\u2100-\u214f\u{1d400}-\u{1d7ff}]/u;
const HANGUL = /[\u1100-\u11ff\u3130-\u318f\ua960-\ua97f\uac00-\ud7ff]/u;
const EAST_ASIAN = /[\u2000-\u9fff\uf900-\ufaff\ufe10-\ufe6f\uff00-\uffef\u{1f100}-\u{3ffff}]/u;

/** In order of preference, each with the characters that make it worth reading from disk. */
const FALLBACKS: readonly [FontName, RegExp][] = [
  ['arabic', /[\u0600-\u06ff\u0750-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/u],
  ['hebrew', /[\u0590-\u05ff\ufb1d-\ufb4f]/u],
  ['thai', /[\u0e00-\u0e7f]/u],
  ['devanagari', /[\u0900-\u097f\ua8e0-\ua8ff]/u],
  ['sans', /[^]/u],
  ['emoji', /[\u2100-\u2bff\u20e3\u3030\u303d\u3297\u3299\u{1f000}-\u{1faff}]/u],
  ['chinese', /[\u3000-\u303f\uff00-\uffef]/u],
  ['math', SIGNS],
  ['symbols', SIGNS],
  ['korean', HANGUL],
  ['chinese', EAST_ASIAN],
  ['korean', EAST_ASIAN],
];

const BOLD_FONTS: readonly FontName[] = ['heading', 'sansBold'];

export const isBold = (face: Face): boolean => BOLD_FONTS.includes(face.name);

/** The fonts that some texts need, and no others. */
export class FontSet {
  private readonly loaded = new Map<FontName, Face>();
  /** The characters that no font has. */
  readonly missing: string[] = [];

  private constructor(private readonly fonts: Fonts) {}

  static async for(texts: Iterable<string>, fonts: Fonts): Promise<FontSet> {
    const set = new FontSet(fonts);
    const [heading] = await Promise.all([set.load('heading'), set.load('sans')]);

    for (const character of charactersBeyondAscii(texts)) {
      const face = await set.loadFor(character);
      if (!face) set.missing.push(character);
      else if (face.name === 'sans' && !heading.has(character)) await set.load('sansBold');
    }
    return set;
  }

  get faces(): Face[] {
    return [...this.loaded.values()];
  }

  /** The first face that has the whole of a cluster, such as a letter with its accents. */
  faceFor(cluster: string, weight: Weight): Face | undefined {
    const characters = [...cluster].filter((character) => !INVISIBLE.test(character));
    const fallbacks = FALLBACKS.filter(([, range]) => range.test(cluster)).map(([name]) => name);
    const takesBold = weight !== 'regular' && fallbacks[0] === 'sans';

    return (takesBold ? [...BOLD_FONTS, ...fallbacks] : fallbacks)
      .map((name) => this.loaded.get(name))
      .find((face) => face && characters.every((character) => face.has(character)));
  }

  private async load(name: FontName): Promise<Face> {
    const face = this.loaded.get(name) ?? new Face(name, await this.fonts.read(name));
    this.loaded.set(name, face);
    return face;
  }

  private async loadFor(character: string): Promise<Face | undefined> {
    for (const [name, range] of FALLBACKS) {
      if (!range.test(character)) continue;
      const face = await this.load(name);
      if (face.has(character)) return face;
    }
    return undefined;
  }
}

function charactersBeyondAscii(texts: Iterable<string>): string[] {
  const found = new Set<string>();
  for (const text of texts) {
    if (!/[^\0-\x7f]/.test(text)) continue;
    for (const character of text.normalize('NFC')) found.add(character);
  }
  return [...found].filter((character) => !INVISIBLE.test(character) && !/\s/.test(character));
}

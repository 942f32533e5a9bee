import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counts as a reader would: "é" and a family emoji are one character each. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function firstCharacters(text: string, count: number): string {
  return [...splitGraphemes(text)].slice(0, count).join('');
}

/** Numeric, so that Unit 2 comes before Unit 10. */
export const byName = new Intl.Collator(undefined, { numeric: true });

export function limitedText(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxCharacters || countCharacters(text) <= maxCharacters, {
      error: ({ input }) =>
        `Use ${maxCharacters} characters or fewer. This has ${countCharacters(String(input))}.`,
    });
}

/** The form in which two spellings of one name are equal, whatever their case and spacing. */
export function foldName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
}

/** Accents; Hebrew and Arabic vowels; the Indic dot; Thai tones; and what cannot be seen. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\u0e48-\u0e4b\ufe00-\ufe0f]|[\0\u00ad\u0640\u200b-\u200f]/g;

/** What Unicode does not take apart, and what a phone's keyboard puts in place of what was typed. */
const PLAIN_FORMS: Record<string, string> = {
  ...{ æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ς: 'σ' },
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-' },
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Likewise, and whatever their accents. The item index stores this form. */
export function searchable(text: string): string {
  return foldName(text.toLowerCase())
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter]!);
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function showBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.max(1, Math.round(bytes / 1000))} kB`;
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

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

/** Likewise, and whatever their accents. */
export function searchable(text: string): string {
  return foldName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function showBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.max(1, Math.round(bytes / 1000))} kB`;
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

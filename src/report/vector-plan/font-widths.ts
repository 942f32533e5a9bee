import { PdfArray, PdfDict, PdfNumber } from '@libpdf/core';
import type { Source } from './source';
import { Unsafe } from './unsafe';

/** A string's glyphs, with how far each moves the pen as a multiple of the font size. */
export type Measure = (text: Uint8Array) => { width: number; isSpace: boolean }[];

/** The standard fonts list no widths. This is Courier's, and wider than the others' average. */
const UNLISTED_WIDTH = 600;
const SPACE = 32;

export function measureOf(source: Source, font: PdfDict): Measure {
  return source.name(font, 'Subtype') === 'Type0' ? composite(source, font) : simple(source, font);
}

function simple(source: Source, font: PdfDict): Measure {
  const widths = source.numbers(source.get(font, 'Widths'));
  const first = source.number(font, 'FirstChar') ?? 0;
  const [unit = 0.001] = source.numbers(source.get(font, 'FontMatrix'));
  return (text) =>
    Array.from(text, (code) => ({
      width: (widths[code - first] ?? UNLISTED_WIDTH) * unit,
      isSpace: code === SPACE,
    }));
}

function composite(source: Source, font: PdfDict): Measure {
  const [glyphs] = source.list(source.get(font, 'DescendantFonts'));
  if (!(glyphs instanceof PdfDict) || source.name(font, 'Encoding') !== 'Identity-H') {
    throw new Unsafe('text that cannot be measured');
  }
  const descriptor = source.dictionary(glyphs, 'FontDescriptor');
  if (!descriptor?.has('FontFile2') && !descriptor?.has('FontFile3')) {
    throw new Unsafe('a font that the reader may not have');
  }

  // The list holds "first [widths]" and "first last width" entries.
  const widths = new Map<number, number>();
  const entries = source.list(source.get(glyphs, 'W'));
  for (let at = 0; at < entries.length; at += entries[at + 1] instanceof PdfArray ? 2 : 3) {
    const [first, second, third] = entries.slice(at, at + 3);
    if (!(first instanceof PdfNumber)) throw new Unsafe('text that cannot be measured');
    if (second instanceof PdfNumber && third instanceof PdfNumber) {
      const last = Math.min(second.value, 0xffff);
      for (let code = Math.max(0, first.value); code <= last; code++) widths.set(code, third.value);
    } else {
      source.numbers(second).forEach((width, index) => widths.set(first.value + index, width));
    }
  }
  const usual = source.number(glyphs, 'DW') ?? 1000;

  return (text) =>
    Array.from({ length: text.length >> 1 }, (_, at) => ({
      width: (widths.get(text[2 * at]! * 256 + text[2 * at + 1]!) ?? usual) / 1000,
      isSpace: false,
    }));
}

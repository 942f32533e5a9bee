import { PdfArray, PdfDict, PdfRef, PdfStream, type PdfObject } from '@libpdf/core';
import { bareJpeg, bareJpeg2000 } from './bytes';
import { Copy, type Dictionary, type Value } from './copy';
import { DRAWING_KEYS, NAME_TABLES } from './drawing-keys';
import type { Source } from './source';
import { Unsafe } from './unsafe';

/** pdfkit writes a name as it is given. */
export function escapeName(name: string): string {
  if (/^[\w+.-]*$/.test(name)) return name;
  return encodeURIComponent(name)
    .replace(/[()]/g, (bracket) => `%${bracket.charCodeAt(0).toString(16)}`)
    .replaceAll('%', '#');
}

/** Copies fonts, images and other resources, with only the keys that decide how they look. */
export class ObjectCopier {
  /** Forms, patterns and drawn glyphs must be entered here before anything refers to them. */
  readonly copies = new Map<PdfDict, Copy>();

  constructor(private readonly source: Source) {}

  value(object: PdfObject | undefined): Value {
    const value = this.source.resolve(object);
    if (!value || value.type === 'null' || value instanceof PdfRef) return null;
    if (value instanceof PdfArray) return value.toArray().map((member) => this.value(member));
    if (value instanceof PdfDict) {
      const isDirect = !(object instanceof PdfRef || value instanceof PdfStream);
      return isDirect && !this.copies.has(value) ? this.dictionary(value) : this.indirect(value);
    }
    if (value.type === 'name') return escapeName(value.value);
    if (value.type === 'string') return value.bytes;
    return (value as { value: number | boolean }).value;
  }

  dictionary(original: PdfDict, keepsEveryKey = false): Dictionary {
    const copy: Dictionary = {};
    for (const [{ value: key }, entry] of original) {
      if (!keepsEveryKey && !DRAWING_KEYS.has(key)) continue;
      const table = NAME_TABLES.has(key) && this.source.dictionary(original, key);
      copy[escapeName(key)] = table ? this.dictionary(table, true) : this.value(entry);
    }
    return copy;
  }

  private indirect(original: PdfDict): Copy {
    let copy = this.copies.get(original);
    if (!copy) {
      if (original.has('Resources')) throw new Unsafe('content in an unexpected place');
      const stream = original instanceof PdfStream ? this.dataOf(original) : undefined;
      copy = new Copy(this.dictionary(original), stream);
      this.copies.set(original, copy);
    }
    return copy;
  }

  private dataOf(stream: PdfStream): Uint8Array {
    const filters = this.source.list(this.source.get(stream, 'Filter')).map((f) => this.value(f));
    if (filters.length === 1 && filters[0] === 'DCTDecode') return bareJpeg(stream.data);
    if (filters.length === 1 && filters[0] === 'JPXDecode') return bareJpeg2000(stream.data);
    if (filters.includes('DCTDecode') || filters.includes('JPXDecode')) {
      throw new Unsafe('an image whose metadata cannot be removed');
    }
    if (filters.includes('Crypt') || stream.has('F')) throw new Unsafe('data kept elsewhere');
    return stream.data;
  }
}

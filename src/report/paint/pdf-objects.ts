export type Doc = PDFKit.PDFDocument;
export type Ref = PDFKit.PDFKitReference;

/**
 * Writes an object at once. In `data`, pdfkit takes a string for a name. It compresses a stream
 * unless `data` has a `Filter`.
 */
export function writeObject(doc: Doc, data: object, stream?: Uint8Array | string): Ref {
  const ref = doc.ref(data);
  ref.end(stream);
  return ref;
}

/** A number for a content stream, to a hundredth of a point. */
export const round = (value: number): number => Math.round(value * 100) / 100;

class Raw {
  constructor(private readonly text: string) {}

  /** pdfkit takes any plain object for a dictionary. */
  get [Symbol.toStringTag](): string {
    return 'Raw';
  }

  toString(): string {
    return this.text;
  }
}

/** A value that is already in the PDF's syntax. */
export const raw = (text: string): object => new Raw(text);

export const refsTo = (ids: readonly number[]): string => ids.map((id) => `${id} 0 R`).join(' ');

export function utf16Hex(text: string): string {
  return text
    .split('')
    .map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'))
    .join('');
}

/** A text string in the PDF's syntax. */
export function pdfText(text: string): string {
  return /[^ -~]|[()\\]/.test(text) ? `<feff${utf16Hex(text)}>` : `(${text})`;
}

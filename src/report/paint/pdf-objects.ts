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

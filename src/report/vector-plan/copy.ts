import type { Breathe } from '../breathe';
import { writeObject, type Doc, type Ref } from '../paint/pdf-objects';

/** A PDF value as pdfkit takes it: a string is a name, and bytes are a string. */
export type Value = null | boolean | number | string | Uint8Array | Copy | Value[] | Dictionary;

export interface Dictionary {
  [key: string]: Value;
}

/** An object of a plan's file, held back until the whole page has proved safe to copy. */
export class Copy {
  constructor(
    readonly dictionary: Dictionary,
    readonly stream?: Uint8Array,
  ) {}
}

export async function writeCopy(doc: Doc, root: Copy, breathe: Breathe): Promise<Ref> {
  const written = new Map<Copy, Ref>();

  const write = (copy: Copy): Ref => {
    const ref = written.get(copy) ?? writeObject(doc, link(copy.dictionary) as object, copy.stream);
    written.set(copy, ref);
    return ref;
  };
  const link = (value: Value): unknown => {
    if (value instanceof Copy) return write(value);
    if (Array.isArray(value)) return value.map(link);
    if (value === null || typeof value !== 'object' || value instanceof Uint8Array) return value;
    return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, link(entry)]));
  };

  // A sheet can hold thousands of images, which are too many for one turn.
  const { XObject = {} } = root.dictionary.Resources as { XObject?: Dictionary };
  for (const part of Object.values(XObject)) {
    link(part);
    await breathe();
  }
  return write(root);
}

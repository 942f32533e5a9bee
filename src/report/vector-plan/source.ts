import { PdfArray, PdfDict, PdfNumber, PdfRef, type PDF, type PdfObject } from '@libpdf/core';
import { Unsafe } from './unsafe';

const MAX_PAGE_TREE_DEPTH = 64;

/** A plan's PDF, read with every reference followed. */
export class Source {
  constructor(readonly pdf: PDF) {}

  resolve(object: PdfObject | undefined): PdfObject | undefined {
    return object instanceof PdfRef ? (this.pdf.getObject(object) ?? undefined) : object;
  }

  get(owner: PdfDict | undefined, key: string): PdfObject | undefined {
    return this.resolve(owner?.get(key));
  }

  dictionary(owner: PdfDict | undefined, key: string): PdfDict | undefined {
    const value = this.get(owner, key);
    return value instanceof PdfDict ? value : undefined;
  }

  name(owner: PdfDict | undefined, key: string): string | undefined {
    const value = this.get(owner, key);
    return value?.type === 'name' ? value.value : undefined;
  }

  number(owner: PdfDict | undefined, key: string): number | undefined {
    const value = this.get(owner, key);
    return value instanceof PdfNumber ? value.value : undefined;
  }

  /** The members of an array. Anything else is a list of one. */
  list(value: PdfObject | undefined): PdfObject[] {
    const members = value instanceof PdfArray ? value.toArray() : [value];
    return members.flatMap((member) => this.resolve(member) ?? []);
  }

  numbers(value: PdfObject | undefined): number[] {
    return this.list(value).map((member) => (member instanceof PdfNumber ? member.value : NaN));
  }

  /** A page's entry, which it may take from any of its ancestors. */
  inherited(page: PdfDict, key: string): PdfObject | undefined {
    let node: PdfDict | undefined = page;
    for (let depth = 0; node && depth < MAX_PAGE_TREE_DEPTH; depth++) {
      if (node.has(key)) return this.get(node, key);
      node = this.dictionary(node, 'Parent');
    }
    return undefined;
  }

  /** Passes only a plain layer that every viewer shows. */
  requireShown(layer: PdfDict | undefined): void {
    const defaults = this.dictionary(this.dictionary(this.pdf.getCatalog(), 'OCProperties'), 'D');
    const view = this.dictionary(this.dictionary(layer, 'Usage'), 'View');
    const isShown =
      this.name(layer, 'Type') === 'OCG' &&
      this.name(defaults, 'BaseState') !== 'OFF' &&
      this.name(view, 'ViewState') !== 'OFF' &&
      !this.list(this.get(defaults, 'OFF')).includes(layer!);
    if (!isShown) throw new Unsafe('a hidden layer');
  }
}

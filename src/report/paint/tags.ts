import type { Mark, Page, Tag } from '../layout/marks';
import type { Doc } from './pdf-objects';

type Element = PDFKit.PDFStructureElement;

const rootOf = (tag: Tag): Tag => (tag.parent ? rootOf(tag.parent) : tag);

/** Builds the structure tree, in the order in which things are painted. */
export class Tags {
  private readonly document: Element;
  private readonly elements = new WeakMap<Tag, Element>();
  private readonly open = new Set<Tag>();
  /** Null is an artifact: a rule or a footer, which a screen reader skips. */
  private current: Tag | null | undefined;

  constructor(private readonly doc: Doc) {
    this.document = doc.struct('Document');
    doc.addStructure(this.document);
  }

  /** Call before painting each mark. Text that has no tag is a paragraph by itself. */
  mark({ kind, tag = kind === 'text' ? { type: 'P' } : null }: Mark): void {
    if (tag === this.current) return;
    if (this.current !== undefined) this.doc.endMarkedContent();
    if (tag) this.elementOf(tag).add(this.doc.markStructureContent(tag.type));
    else this.doc.markContent('Artifact');
    this.current = tag;
  }

  elementOf(tag: Tag): Element {
    let element = this.elements.get(tag);
    if (!element) {
      element = this.doc.struct(tag.type, { alt: tag.alt });
      (tag.parent ? this.elementOf(tag.parent) : this.document).add(element);
      this.elements.set(tag, element);
      if (!tag.parent) this.open.add(tag);
    }
    return element;
  }

  /** Writes out all that does not run on to the next page, so that it need not be held. */
  endPage(next: Page | undefined): void {
    if (this.current !== undefined) this.doc.endMarkedContent();
    this.current = undefined;
    const continuing = new Set(next?.map(({ tag }) => tag && rootOf(tag)));
    for (const tag of this.open) {
      if (continuing.has(tag)) continue;
      this.elements.get(tag)!.end();
      this.open.delete(tag);
    }
  }
}

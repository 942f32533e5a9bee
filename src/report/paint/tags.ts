import type { Mark, Page, Tag } from '../layout/marks';
import { raw, refsTo, writeObject, type Doc, type Ref } from './pdf-objects';

interface Element {
  ref: Ref;
  /** The page that its first mark is on. */
  page: number | undefined;
  kids: string[];
}

/**
 * Builds the structure tree, in the order in which things are painted. pdfkit's own holds every
 * element until the end.
 */
export class Tags {
  private readonly root: Ref;
  private readonly document: Ref;
  private readonly topIds: number[] = [];
  private readonly open = new Map<Tag, Element>();
  /** By its key, what each page's marks and each annotation belong to. */
  private readonly parentIds: number[] = [];
  /** The element of each marked part of this page. */
  private markedIds: number[] = [];
  /** Null is an artifact: a rule or a footer, which a screen reader skips. */
  private current: Tag | null | undefined;

  constructor(private readonly doc: Doc) {
    this.root = doc.ref({ Type: 'StructTreeRoot' });
    this.document = doc.ref({ S: 'Document', P: this.root });
  }

  /** Call before painting each mark. Text that has no tag is a paragraph by itself. */
  mark({ kind, tag = kind === 'text' ? { type: 'P' } : null }: Pick<Mark, 'kind' | 'tag'>): void {
    if (tag === this.current) return;
    const end = this.current === undefined ? '' : 'EMC ';
    this.current = tag;
    if (!tag) return void this.doc.addContent(`${end}/Artifact BMC`);

    const element = this.opened(tag);
    const id = this.markedIds.push(element.ref.id) - 1;
    const page = this.doc.page.dictionary.id;
    element.page ??= page;
    element.kids.push(element.page === page ? `${id}` : `<</Type/MCR/Pg ${page} 0 R/MCID ${id}>>`);
    this.doc.addContent(`${end}/${tag.type}<</MCID ${id}>>BDC`);
  }

  /** An annotation's `structParent`, of which pdfkit calls only `add`. */
  elementOf(tag: Tag): PDFKit.PDFStructureElement {
    const { ref, kids } = this.opened(tag);
    const add = ({ annotationRef, pageRef }: Record<'annotationRef' | 'pageRef', Ref>): void => {
      Object.assign(annotationRef.data, { StructParent: this.parentIds.push(ref.id) - 1 });
      kids.push(`<</Type/OBJR/Obj ${annotationRef}/Pg ${pageRef}>>`);
    };
    return { add } as unknown as PDFKit.PDFStructureElement;
  }

  /** Writes out all that does not run on to the next page, so that it need not be held. */
  endPage(next: Page | undefined): void {
    const { doc } = this;
    if (this.current !== undefined) doc.addContent('EMC');
    this.current = undefined;
    const marked = writeObject(doc, raw(`[${refsTo(this.markedIds)}]`));
    Object.assign(doc.page.dictionary.data, { StructParents: this.parentIds.push(marked.id) - 1 });
    this.markedIds = [];

    const continuing = new Set<Tag>();
    for (const mark of next ?? []) {
      for (let tag = mark.tag; tag; tag = tag.parent) continuing.add(tag);
    }
    for (const [tag, { ref, page, kids }] of this.open) {
      if (continuing.has(tag)) continue;
      Object.assign(ref.data, { Pg: page && raw(`${page} 0 R`), K: raw(`[${kids.join(' ')}]`) });
      ref.end(undefined);
      this.open.delete(tag);
    }
  }

  /** Gives the root of the tree. */
  end(): Ref {
    const { root, document, parentIds } = this;
    Object.assign(document.data, { K: raw(`[${refsTo(this.topIds)}]`) });
    document.end(undefined);
    Object.assign(root.data, {
      K: document,
      ParentTree: { Nums: raw(`[${parentIds.map((id, key) => `${key} ${id} 0 R`).join(' ')}]`) },
      ParentTreeNextKey: parentIds.length,
    });
    root.end(undefined);
    return root;
  }

  private opened(tag: Tag): Element {
    let element = this.open.get(tag);
    if (!element) {
      const parent = tag.parent && this.opened(tag.parent);
      const ref = this.doc.ref({
        S: tag.type,
        P: parent?.ref ?? this.document,
        // pdfkit writes a boxed string as text, and a plain one as a name.
        Alt: tag.alt ? new String(tag.alt) : undefined,
      });
      if (parent) parent.kids.push(`${ref.id} 0 R`);
      else this.topIds.push(ref.id);
      this.open.set(tag, (element = { ref, page: undefined, kids: [] }));
    }
    return element;
  }
}

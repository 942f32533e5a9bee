import type { Mark, Page, Tag } from '../layout/marks';
import type { ReportDocument } from './document';
import { pdfText, raw, refsTo, type Ref } from './pdf-objects';

interface Element {
  id: number;
  parentId: number;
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
  private open = new Map<Tag, Element>();
  /** By its key, what each page's marks and each annotation belong to. */
  private readonly parentIds: number[] = [];
  /** The element of each marked part of this page. */
  private markedIds: number[] = [];
  /** Null is an artifact: a rule or a footer, which a screen reader skips. */
  private current: Tag | null | undefined;

  constructor(private readonly doc: ReportDocument) {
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
    const id = this.markedIds.push(element.id) - 1;
    const page = this.doc.page.dictionary.id;
    element.page ??= page;
    element.kids.push(element.page === page ? `${id}` : `<</Type/MCR/Pg ${page} 0 R/MCID ${id}>>`);
    this.doc.addContent(`${end}/${tag.type}<</MCID ${id}>>BDC`);
  }

  /** Puts an annotation of this page in the tree, and gives the key by which it finds its place. */
  annotate(tag: Tag, annotationId: number): number {
    const { id, kids } = this.opened(tag);
    kids.push(`<</Type/OBJR/Obj ${annotationId} 0 R/Pg ${this.doc.page.dictionary}>>`);
    return this.parentIds.push(id) - 1;
  }

  /** An annotation's `structParent`, of which pdfkit calls only `add`. */
  elementOf(tag: Tag): PDFKit.PDFStructureElement {
    const add = ({ annotationRef: { id, data } }: { annotationRef: Ref }): void => {
      Object.assign(data, { StructParent: this.annotate(tag, id) });
    };
    return { add } as unknown as PDFKit.PDFStructureElement;
  }

  /** Writes out all that does not run on to the next page, so that it need not be held. */
  endPage(next: Page | undefined): void {
    const { doc } = this;
    if (this.current !== undefined) doc.addContent('EMC');
    this.current = undefined;
    const markedId = doc.newId();
    doc.writeRaw(markedId, `[${refsTo(this.markedIds)}]`);
    Object.assign(doc.page.dictionary.data, { StructParents: this.parentIds.push(markedId) - 1 });
    this.markedIds = [];

    const continuing = new Set<Tag>();
    for (const mark of next ?? []) {
      for (let tag = mark.tag; tag; tag = tag.parent) continuing.add(tag);
    }
    const elements = this.open;
    this.open = new Map();
    for (const [tag, element] of elements) {
      if (continuing.has(tag)) this.open.set(tag, element);
      else this.write(tag, element);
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
      const id = this.doc.newId();
      if (parent) parent.kids.push(`${id} 0 R`);
      else this.topIds.push(id);
      element = { id, parentId: (parent ?? this.document).id, page: undefined, kids: [] };
      this.open.set(tag, element);
    }
    return element;
  }

  private write({ type, alt }: Tag, { id, parentId, page, kids }: Element): void {
    const extras = `${page ? `/Pg ${page} 0 R` : ''}${alt ? `/Alt${pdfText(alt)}` : ''}`;
    this.doc.writeRaw(id, `<</S/${type}/P ${parentId} 0 R${extras}/K[${kids.join(' ')}]>>`);
  }
}

import type { Breathe } from '../breathe';
import type { PaintField } from '../form/paint-fields';
import type {
  AnchorMark,
  LinkMark,
  Mark,
  Page,
  PictureMark,
  PlanMark,
  ShapeMark,
  TextMark,
} from '../layout/marks';
import type { Numbering } from '../layout/numbering';
import type { Face } from '../text/face';
import type { ReportDocument } from './document';
import { embedFace } from './embed-face';
import { shapePainter } from './paint-shape';
import { textOperators } from './paint-text';
import { pdfText, raw, refsTo, round, type Doc, type Ref } from './pdf-objects';
import { Tags } from './tags';

interface Painting {
  numbering: Numbering;
  paintPicture(mark: PictureMark): Promise<void>;
  paintPlan(mark: PlanMark): Promise<void>;
  paintField: PaintField;
  breathe: Breathe;
}

/** Paints one page behind the layout, so that it knows what runs on to the next. */
export class PagePainter {
  pageCount = 0;
  private waiting: Page | undefined;
  private readonly tags: Tags;
  private readonly addAnchor: (mark: AnchorMark) => void;
  private readonly paintShape: (mark: ShapeMark) => void;

  constructor(
    private readonly doc: ReportDocument,
    private readonly painting: Painting,
  ) {
    this.tags = new Tags(doc);
    this.addAnchor = anchorAdder(doc);
    this.paintShape = shapePainter(doc);
  }

  async add(page: Page): Promise<void> {
    this.painting.numbering.count(page);
    await this.paintWaiting(page);
  }

  async finish(faces: readonly Face[]): Promise<void> {
    const { doc, painting } = this;
    await this.paintWaiting();
    await doc.writeEndings(painting.breathe);
    const fonts: Record<string, Ref> = {};
    for (const face of faces) {
      if (face.uses.size > 0) fonts[face.name] = embedFace(doc, face);
      await painting.breathe();
    }
    await doc.finish(fonts, this.tags.end());
  }

  private async paintWaiting(next?: Page): Promise<void> {
    const { doc, tags, painting, waiting: page } = this;
    this.waiting = next;
    if (!page) return;
    doc.startPage(!page.some((mark) => mark.kind === 'picture'));
    for (const mark of page) {
      const painted = this.paint(mark);
      if (painted) await painted;
    }
    tags.mark({ kind: 'text', tag: null });
    doc.addContent(footerOf(painting.numbering, ++this.pageCount));
    tags.endPage(next);
    doc.endPage();
    await painting.breathe();
  }

  /** Only what has to be read gives a promise, since a wait for every mark is slow. */
  private paint(mark: Mark): Promise<void> | void {
    const { doc, tags, painting } = this;
    if (mark.kind === 'anchor') return this.addAnchor(mark);
    if (mark.kind === 'field') return painting.paintField(mark, tags.elementOf(mark.tag));
    if (mark.kind === 'link') return this.addLink(mark);

    tags.mark(mark);
    if (mark.kind === 'text') {
      doc.addContent(mark.pageOf ? numberOf(painting.numbering, mark) : textOperators(mark));
    } else if (mark.kind === 'shape') this.paintShape(mark);
    else if (mark.kind === 'clip') doc.save().rect(mark.x, mark.y, mark.width, mark.height).clip();
    else if (mark.kind === 'unclip') doc.restore();
    else return mark.kind === 'picture' ? painting.paintPicture(mark) : painting.paintPlan(mark);
  }

  private addLink({ x, y, width, height, target, tag }: LinkMark): void {
    const { doc, tags } = this;
    const id = doc.newId();
    const top = doc.page.height - y;
    const corners = [x, top - height, x + width, top].map(round).join(' ');
    doc.writeRaw(
      id,
      `<</Type/Annot/Subtype/Link/Rect[${corners}]/Border[0 0 0]/F 4/Dest${pdfText(target)}` +
        `/Contents${pdfText(tag.alt ?? '')}/StructParent ${tags.annotate(tag, id)}>>`,
    );
    doc.page.annotations.push(raw(refsTo([id])));
  }
}

// These two are held to the end, so they are made where they cannot capture a whole page.
const footerOf = (numbering: Numbering, pageNumber: number) => (): string =>
  numbering.footer(pageNumber).map(textOperators).join('\n');
const numberOf =
  (numbering: Numbering, { x, y, line: { style }, pageOf }: TextMark) =>
  (): string =>
    textOperators(numbering.pageNumber(pageOf!, style, x, y));

function anchorAdder(doc: Doc): (mark: AnchorMark) => void {
  let section = doc.outline;
  return ({ name, y, bookmark }) => {
    doc.addNamedDestination(name, 'XYZ', 0, Math.max(0, y), null as never);
    if (bookmark?.level === 0) section = doc.outline.addItem(bookmark.title);
    else if (bookmark) section.addItem(bookmark.title);
  };
}

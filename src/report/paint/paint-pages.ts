import type { Breathe } from '../breathe';
import type { PaintField } from '../form/paint-fields';
import type { AnchorMark, Page, PictureMark, PlanMark, ShapeMark } from '../layout/marks';
import type { Face } from '../text/face';
import { embedFace } from './embed-face';
import { textPainter } from './paint-text';
import type { Doc, Ref } from './pdf-objects';
import { Tags } from './tags';

interface Painting {
  faces: readonly Face[];
  paintPicture(mark: PictureMark): Promise<void>;
  paintPlan(mark: PlanMark): Promise<void>;
  paintField: PaintField;
  breathe: Breathe;
  onProgress(fraction: number): void;
}

export async function paintPages(
  doc: Doc,
  pages: readonly Page[],
  painting: Painting,
): Promise<void> {
  const { faces, paintPicture, paintPlan, breathe, onProgress } = painting;
  const fonts = new Map<Face, Ref>();
  for (const face of faces) {
    if (face.uses.size > 0) fonts.set(face, embedFace(doc, face));
    await breathe();
  }
  const paintText = textPainter(doc, fonts);
  const addAnchor = anchorAdder(doc);
  const tags = new Tags(doc);

  for (const [index, page] of pages.entries()) {
    addPage(doc, page);
    for (const mark of page) {
      if (mark.kind === 'anchor') {
        addAnchor(mark);
      } else if (mark.kind === 'field') {
        painting.paintField(mark, tags.elementOf(mark.tag));
      } else if (mark.kind === 'link') {
        // pdfkit writes a boxed string as text, and a plain one as a name. Its types know neither.
        const options = {
          Dest: new String(mark.target),
          Contents: new String(mark.tag.alt),
          structParent: tags.elementOf(mark.tag),
        };
        doc.annotate(mark.x, mark.y, mark.width, mark.height, {
          Subtype: 'Link',
          ...options,
        } as unknown as PDFKit.Mixins.AnnotationOption);
      } else {
        tags.mark(mark);
        if (mark.kind === 'text') paintText(mark);
        else if (mark.kind === 'shape') paintShape(doc, mark);
        else if (mark.kind === 'clip')
          doc.save().rect(mark.x, mark.y, mark.width, mark.height).clip();
        else if (mark.kind === 'unclip') doc.restore();
        else if (mark.kind === 'picture') await paintPicture(mark);
        else await paintPlan(mark);
      }
    }
    tags.endPage(pages[index + 1]);
    onProgress((index + 1) / pages.length);
    await breathe();
  }
}

/** Deflating is half of a phone's work, and beside a photo it saves only a few bytes in a hundred. */
function addPage(doc: Doc, page: Page): void {
  doc.compress = !page.some((mark) => mark.kind === 'picture');
  doc.addPage();
  doc.compress = true;
}

function anchorAdder(doc: Doc): (mark: AnchorMark) => void {
  let section = doc.outline;
  return ({ name, y, bookmark }) => {
    doc.addNamedDestination(name, 'XYZ', 0, Math.max(0, y), null as never);
    if (bookmark?.level === 0) section = doc.outline.addItem(bookmark.title);
    else if (bookmark) section.addItem(bookmark.title);
  };
}

function paintShape(
  doc: Doc,
  { x, y, path, scale = 1, isUpsideDown, fill, stroke }: ShapeMark,
): void {
  doc.save().transform(scale, 0, 0, isUpsideDown ? -scale : scale, x, y);
  if (stroke) {
    if (fill || stroke.cap === 'round') doc.lineJoin('round');
    if (stroke.cap) doc.lineCap(stroke.cap).miterLimit(4);
    doc.lineWidth(stroke.width).strokeColor(stroke.colour).path(path).stroke();
  }
  if (fill) doc.fillColor(fill).path(path).fill();
  doc.restore();
}

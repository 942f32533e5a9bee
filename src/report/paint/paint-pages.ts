import type { FileStore } from '../../platform/files/types';
import type { Breathe } from '../breathe';
import type { Page, ShapeMark } from '../layout/marks';
import type { Face } from '../text/face';
import { embedFace } from './embed-face';
import { textPainter } from './paint-text';
import type { Doc, Ref } from './pdf-objects';
import { Pictures } from './pictures';
import { Plans } from './plans';

interface Painting {
  faces: readonly Face[];
  files: FileStore;
  breathe: Breathe;
  onProgress(fraction: number): void;
}

export async function paintPages(
  doc: Doc,
  pages: readonly Page[],
  { faces, files, breathe, onProgress }: Painting,
): Promise<void> {
  const keys = pages.flat().flatMap((mark) => (mark.kind === 'picture' ? mark.key : []));
  const pictures = new Pictures(doc, files, keys);
  const plans = new Plans(doc, files, pictures, breathe);

  const fonts = new Map<Face, Ref>();
  for (const face of faces) {
    if (face.uses.size > 0) fonts.set(face, embedFace(doc, face));
    await breathe();
  }
  const paintText = textPainter(doc, fonts);

  for (const [index, page] of pages.entries()) {
    addPage(doc, page);
    for (const mark of page) {
      if (mark.kind === 'text') paintText(mark);
      else if (mark.kind === 'shape') paintShape(doc, mark);
      else if (mark.kind === 'picture') await pictures.paint(mark);
      else if (mark.kind === 'clip')
        doc.save().rect(mark.x, mark.y, mark.width, mark.height).clip();
      else if (mark.kind === 'unclip') doc.restore();
      else await plans.paint(mark);
    }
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

function paintShape(doc: Doc, { x, y, path, scale = 1, fill, stroke }: ShapeMark): void {
  doc.save().transform(scale, 0, 0, scale, x, y);
  if (stroke) {
    if (fill) doc.lineJoin('round');
    if (stroke.square) doc.lineCap('square').miterLimit(4);
    doc.lineWidth(stroke.width).strokeColor(stroke.colour).path(path).stroke();
  }
  if (fill) doc.fillColor(fill).path(path).fill();
  doc.restore();
}

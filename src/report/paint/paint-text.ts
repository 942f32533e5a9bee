import type { TextMark } from '../layout/marks';
import type { Face } from '../text/face';
import { isBold } from '../text/font-set';
import { round, type Doc, type Ref } from './pdf-objects';

/** Fonts with no bold of their own are thickened by a stroke of this share of their size. */
const EMBOLDEN = 0.03;

export function channelsOf(colour: string): string {
  const value = parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255].map((c) => (c / 255).toFixed(3)).join(' ');
}

export function textPainter(doc: Doc, fonts: ReadonlyMap<Face, Ref>): (mark: TextMark) => void {
  const colours = new Map<string, string>();

  return ({ x, y, angle, line: { runs, style } }) => {
    if (runs.length === 0) return;
    const { size, colour, weight } = style;
    if (!colours.has(colour)) colours.set(colour, channelsOf(colour));
    const channels = colours.get(colour);

    let shown = '';
    let marks = '';
    let face: Face | undefined;
    let pen = 0;
    for (const run of runs) {
      if (run.face !== face) {
        if (face) shown += ']TJ ';
        face = run.face;
        doc.page.fonts[face.name] = fonts.get(face);
        if (weight !== 'regular') {
          const isThickened = !isBold(face) && face.name !== 'emoji';
          shown += isThickened ? `${channels} RG ${round(size * EMBOLDEN)} w 2 Tr ` : '0 Tr ';
        }
        shown += `/${face.name} ${round(size)} Tf[`;
      }
      shown += run.codes;
      if (run.marks) {
        const unit = (size / 1000).toFixed(6);
        marks += ` q ${unit} 0 0 -${unit} ${round(x + (pen * size) / 1000)} ${round(y)} cm ${run.marks}f Q`;
      }
      pen += run.width;
    }

    // The page is upside down, so that y grows downwards; the text matrix turns glyphs back.
    const start = `q ${channels} rg BT 1 0 0 -1 ${round(x)} ${round(y)} Tm`;
    if (angle) doc.save().rotate(angle, { origin: [x, y] });
    doc.addContent(`${start} ${shown.replaceAll('><', '')}]TJ ET${marks} Q`);
    if (angle) doc.restore();
  };
}

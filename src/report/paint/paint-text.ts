import type { TextMark } from '../layout/marks';
import type { Face } from '../text/face';
import { isBold } from '../text/font-set';
import { round } from './pdf-objects';

/** Fonts with no bold of their own are thickened by a stroke of this share of their size. */
const EMBOLDEN = 0.03;

const colours = new Map<string, string>();

export function channelsOf(colour: string): string {
  if (!colours.has(colour)) {
    const value = parseInt(colour.slice(1), 16);
    const channels = [value >> 16, (value >> 8) & 255, value & 255];
    colours.set(colour, channels.map((channel) => (channel / 255).toFixed(3)).join(' '));
  }
  return colours.get(colour)!;
}

/** Clockwise, on a page whose y grows downwards. */
function turnOf(degrees: number): string {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [cos, sin, -sin, cos].map((value) => value.toFixed(6)).join(' ');
}

export function textOperators({ x, y, angle, line: { runs, style } }: TextMark): string {
  if (runs.length === 0) return '';
  const { size, colour, weight } = style;
  const channels = channelsOf(colour);

  let shown = '';
  let marks = '';
  let face: Face | undefined;
  let pen = 0;
  for (const run of runs) {
    if (run.face !== face) {
      if (face) shown += ']TJ ';
      face = run.face;
      if (weight !== 'regular') {
        const isThickened = !isBold(face) && face.name !== 'emoji';
        shown += isThickened ? `${channels} RG ${round(size * EMBOLDEN)} w 2 Tr ` : '0 Tr ';
      }
      shown += `/${face.name} ${round(size)} Tf[`;
    }
    shown += run.codes;
    if (run.marks) {
      const unit = (size / 1000).toFixed(6);
      marks += ` q ${unit} 0 0 -${unit} ${round((pen * size) / 1000)} 0 cm ${run.marks}f Q`;
    }
    pen += run.width;
  }

  // The page is upside down, so that y grows downwards; the text matrix turns glyphs back.
  const place = `${angle ? turnOf(angle) : '1 0 0 1'} ${round(x)} ${round(y)} cm`;
  return `q ${place} ${channels} rg BT 1 0 0 -1 0 0 Tm ${shown.replaceAll('><', '')}]TJ ET${marks} Q`;
}

import type { Box } from '../../domain/coordinates';
import type { FileKey } from '../../domain/file-key';
import type { Pin } from '../../domain/item';
import { pinMark } from '../../domain/pin-mark';
import type { Plan } from '../../domain/plan';
import type { FieldAddress } from '../../domain/report-form';
import type { Line, Typesetter } from '../text/typesetter';
import { RULE, WHITE } from './look';

/** A place in the structure that screen readers follow. Marks that share one are read as one. */
export interface Tag {
  type: 'H1' | 'H2' | 'H3' | 'P' | 'Figure' | 'Link' | 'Table' | 'TR' | 'TH' | 'TD' | 'Form';
  parent?: Tag;
  alt?: string;
}

/** `y` is the baseline. */
export interface TextMark {
  kind: 'text';
  x: number;
  y: number;
  line: Line;
  /** Degrees clockwise, about the start of the baseline. */
  angle?: number;
  /** An anchor. Its page's number takes the place of the line, and ends at `x`. */
  pageOf?: string;
}

/** An SVG path whose origin is at `x`, `y`. */
export interface ShapeMark {
  kind: 'shape';
  x: number;
  y: number;
  path: string;
  scale?: number;
  isUpsideDown?: boolean;
  fill?: string;
  /** Painted under the fill, so that it does not blunt a pin's tip. */
  stroke?: { colour: string; width: number; cap?: 'square' | 'round' };
}

/** A stored JPEG. `owner` names it to the user if it cannot be read. */
export interface PictureMark extends Box {
  kind: 'picture';
  key: FileKey;
  /** Where it is in a file of tiles. */
  range?: { offset: number; length: number };
  owner: string;
}

export interface PlanMark extends Box {
  kind: 'plan';
  plan: Plan;
}

/** Where a link or a bookmark leads. */
export interface AnchorMark {
  kind: 'anchor';
  y: number;
  name: string;
  bookmark?: { title: string; level: 0 | 1 };
}

export interface LinkMark extends Box {
  kind: 'link';
  target: string;
  tag: Tag;
}

/** A box to tick or a note to write, in the reader's own viewer. */
export interface FieldMark extends Box, Pick<FieldAddress, 'item' | 'part'> {
  kind: 'field';
  tag: Tag;
}

/** Marks between these two are cut off at the box's edge. */
type ClipMark = ({ kind: 'clip' } & Box) | { kind: 'unclip'; y: number };

/** Something to paint, in points from the top left of its page or row. */
export type Mark = (
  TextMark | ShapeMark | PictureMark | PlanMark | ClipMark | AnchorMark | LinkMark | FieldMark
) & {
  /** Null for what is only decoration. */
  tag?: Tag | null;
};

/** A page's marks, in reading order. */
export type Page = Mark[];

/** The height of capitals and digits, as a share of the font size. */
const CAP_HEIGHT = 0.7;

/** A line whose capitals are centred in the band of its leading that starts at `top`. */
export function text(line: Line, x: number, top: number): TextMark {
  const { leading, size } = line.style;
  return { kind: 'text', x, y: top + (leading + size * CAP_HEIGHT) / 2, line };
}

export function tagged(tag: Tag | null, marks: readonly Mark[]): Mark[] {
  return marks.map((mark) => ({ ...mark, tag }) as Mark);
}

export function anchor(name: string, y: number, bookmark?: AnchorMark['bookmark']): AnchorMark {
  return { kind: 'anchor', y, name, bookmark };
}

export function link(box: Box, target: string, alt: string, parent?: Tag): LinkMark {
  return { kind: 'link', ...box, target, tag: { type: 'Link', alt, parent } };
}

export function textEndingAt(line: Line, right: number, top: number): TextMark {
  return text(line, right - line.width, top);
}

export function stack(lines: readonly Line[], x: number, top: number): TextMark[] {
  return lines.map((line, index) => text(line, x, top + index * line.style.leading));
}

export function heightOf(lines: readonly Line[]): number {
  return lines.reduce((sum, line) => sum + line.style.leading, 0);
}

export function rule(x: number, y: number, length: number, colour = RULE, width = 0.5): ShapeMark {
  return { kind: 'shape', x, y, path: `M0 0 H${length}`, stroke: { colour, width } };
}

export function frame(
  { x, y, width, height }: Box,
  stroke = { colour: RULE, width: 0.5 },
): ShapeMark {
  const path = `M0 0 H${width} V${height} H0 Z`;
  return { kind: 'shape', x, y, path, stroke };
}

interface PinPlace {
  x: number;
  y: number;
  scale: number;
  isHeadOnly?: boolean;
  isUpsideDown?: boolean;
}

/** A pin with its tip at `x`, `y`. */
export function pin(
  type: Typesetter,
  item: Pick<Pin, 'number' | 'status'>,
  { x, y, scale, isHeadOnly, isUpsideDown }: PinPlace,
): [ShapeMark, TextMark] {
  const { colour, label, fontSize, labelY, ...outlines } = pinMark(item);
  const path = isHeadOnly ? outlines.headPath : outlines.path;
  const line = type.line(label, {
    weight: 'bold',
    size: fontSize * scale,
    leading: 0,
    colour: WHITE,
  });
  return [
    {
      kind: 'shape',
      x,
      y,
      path,
      scale,
      isUpsideDown,
      fill: colour,
      stroke: { colour: WHITE, width: 3 },
    },
    text(line, x - line.width / 2, y + labelY * (isUpsideDown ? -scale : scale)),
  ];
}

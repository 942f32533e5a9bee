import type { Box } from '../../domain/coordinates';
import type { FileKey } from '../../domain/file-key';
import type { Pin } from '../../domain/item';
import { pinMark } from '../../domain/pin-mark';
import type { Plan } from '../../domain/plan';
import type { Line, Typesetter } from '../text/typesetter';
import { RULE, WHITE } from './look';

/** `y` is the baseline. */
export interface TextMark {
  kind: 'text';
  x: number;
  y: number;
  line: Line;
  /** Degrees clockwise, about the start of the baseline. */
  angle?: number;
}

/** An SVG path whose origin is at `x`, `y`. */
export interface ShapeMark {
  kind: 'shape';
  x: number;
  y: number;
  path: string;
  scale?: number;
  fill?: string;
  /** Painted under the fill, so that it does not blunt a pin's tip. */
  stroke?: { colour: string; width: number; square?: boolean };
}

/** A stored JPEG. `owner` names it to the user if it cannot be read. */
export interface PictureMark extends Box {
  kind: 'picture';
  key: FileKey;
  owner: string;
}

export interface PlanMark extends Box {
  kind: 'plan';
  plan: Plan;
}

/** Marks between these two are cut off at the box's edge. */
type ClipMark = ({ kind: 'clip' } & Box) | { kind: 'unclip'; y: number };

/** Something to paint, in points from the top left of its page or row. */
export type Mark = TextMark | ShapeMark | PictureMark | PlanMark | ClipMark;

/** A page's marks, in reading order. */
export type Page = Mark[];

/** The height of capitals and digits, as a share of the font size. */
const CAP_HEIGHT = 0.7;

/** A line whose capitals are centred in the band of its leading that starts at `top`. */
export function text(line: Line, x: number, top: number): TextMark {
  const { leading, size } = line.style;
  return { kind: 'text', x, y: top + (leading + size * CAP_HEIGHT) / 2, line };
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

export function frame({ x, y, width, height }: Box): ShapeMark {
  const path = `M0 0 H${width} V${height} H0 Z`;
  return { kind: 'shape', x, y, path, stroke: { colour: RULE, width: 0.5 } };
}

/** A pin with its tip at `x`, `y`. */
export function pin(
  type: Typesetter,
  item: Pick<Pin, 'number' | 'status'>,
  { x, y, scale }: { x: number; y: number; scale: number },
): [ShapeMark, TextMark] {
  const { path, colour, label, fontSize, labelY } = pinMark(item);
  const line = type.line(label, {
    weight: 'bold',
    size: fontSize * scale,
    leading: 0,
    colour: WHITE,
  });
  return [
    { kind: 'shape', x, y, path, scale, fill: colour, stroke: { colour: WHITE, width: 3 } },
    text(line, x - line.width / 2, y + labelY * scale),
  ];
}

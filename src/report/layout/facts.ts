import type { TextStyle, Typesetter } from '../text/typesetter';
import { gap, paragraph, type Row } from './flow';
import { TYPE } from './look';
import { heightOf, stack, tagged, text } from './marks';

export interface Fact {
  label: string;
  value: string;
  style: TextStyle;
  /** Of its column, gutter included. */
  width: number;
}

const GUTTER = 8;
const MAX_LINES_IN_COLUMN = 3;

export function labelled(type: Typesetter, { label, value, style, width }: Fact, x: number): Row[] {
  const marks = [text(type.line(label, TYPE.label), x, 0)];
  return [
    { height: TYPE.label.leading, marks, keepWithNext: true },
    ...paragraph(type.lines(value.trim(), style, width), x, width),
  ];
}

/** Labelled values side by side. One too long for its column gets the whole width below. */
export function factRows(
  type: Typesetter,
  facts: readonly Fact[],
  x: number,
  width: number,
): Row[] {
  const rows = [gap(0)];
  const below: Row[] = [];
  let left = x;

  for (const fact of facts) {
    const lines = type.name(fact.value, fact.style, fact.width - GUTTER);
    if (lines.length > MAX_LINES_IN_COLUMN) {
      below.push(gap(4), ...labelled(type, { ...fact, width }, x));
      continue;
    }
    if (left + fact.width > x + width + 0.01) {
      rows.push(gap(3), gap(0));
      left = x;
    }
    const columns = rows.at(-1)!;
    columns.marks.push(
      ...tagged({ type: 'P' }, [
        text(type.line(fact.label, TYPE.label), left, 0),
        ...stack(lines, left, TYPE.label.leading),
      ]),
    );
    columns.height = Math.max(columns.height, TYPE.label.leading + heightOf(lines));
    left += fact.width;
  }
  return [...rows, ...below];
}

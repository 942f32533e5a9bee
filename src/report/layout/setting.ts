import type { Box } from '../../domain/coordinates';
import type { CalendarDay } from '../../domain/dates';
import type { Tiles } from '../../domain/tiles';
import type { ReportContent } from '../content';
import type { Typesetter } from '../text/typesetter';
import { gap, keptWithNext, type Row } from './flow';
import { FAINT, INK, TAPE, TYPE } from './look';
import { anchor, heightOf, rule, stack, tagged, text, textEndingAt, type Mark } from './marks';

/** What every part of the layout works with. */
export interface Setting {
  content: ReportContent;
  type: Typesetter;
  body: Box;
  today: CalendarDay;
  /** By the plan's id. */
  tiles: ReadonlyMap<string, Tiles>;
  hasSummary: boolean;
}

/** The heading of a page, with `aside` in the room kept for it at the right. */
export function pageHeading(
  { type, body }: Setting,
  title: string,
  aside: { marks: Mark[]; width: number },
  maxLines = 5,
): Row {
  const lines = type.name(title, TYPE.heading, body.width - aside.width - 16, maxLines);
  const height = heightOf(lines) + 7;
  return {
    height,
    marks: [
      ...tagged({ type: 'H2' }, stack(lines, body.x, 0)),
      ...aside.marks,
      rule(body.x, height, body.width, INK, 0.75),
      rule(body.x, height, 30, TAPE, 2.5),
    ],
    keepWithNext: true,
  };
}

/** A heading with a bookmark, and a few words at the right. */
export function sectionHeading(
  setting: Setting,
  anchorName: string,
  title: string,
  aside = '',
): Row {
  const { type, body } = setting;
  const line = type.line(aside, TYPE.fact);
  const heading = pageHeading(setting, title, {
    marks: aside ? [textEndingAt(line, body.x + body.width, 6.5)] : [],
    width: line.width,
  });
  return { ...heading, marks: [anchor(anchorName, 0, { title, level: 0 }), ...heading.marks] };
}

export function subheadingRows({ type, body }: Setting, anchorName: string, title: string): Row[] {
  const lines = type.name(title, TYPE.title, body.width);
  const marks = [
    anchor(anchorName, 0, { title, level: 1 }),
    ...tagged({ type: 'H3' }, stack(lines, body.x, 0)),
  ];
  return keptWithNext([gap(16), { height: heightOf(lines), marks }]);
}

/** Heads the page that a long item or room runs on to. */
export function continuedRow({ type, body }: Setting, name: string): Row {
  const line = type.line(`${name}, continued`, { ...TYPE.tag, colour: FAINT }, body.width);
  return { height: 18, marks: tagged(null, [text(line, body.x, 0)]) };
}

/** A few lines that the reader must not miss, beside a strip of tape. */
export function calloutRows({ type, body }: Setting, title: string, words: string): Row[] {
  const [x, width] = [body.x + 12, body.width - 12];
  const heading = type.line(title, TYPE.title);
  const lines = type.lines(words, TYPE.body, width);
  const height = heightOf([heading, ...lines]);
  const marks: Mark[] = [
    { kind: 'shape', x: body.x, y: 0, path: `M0 0 H3 V${height} H0 Z`, fill: TAPE },
    text(heading, x, 0),
    ...tagged({ type: 'P' }, stack(lines, x, heading.style.leading)),
  ];
  return [{ height, marks }, gap(14)];
}

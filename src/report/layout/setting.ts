import type { Box } from '../../domain/coordinates';
import type { CalendarDay } from '../../domain/dates';
import type { Tiles } from '../../domain/tiles';
import type { ReportContent } from '../content';
import type { Typesetter } from '../text/typesetter';
import type { Row } from './flow';
import { INK, TAPE, TYPE } from './look';
import { heightOf, rule, stack, tagged, type Mark } from './marks';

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
): Row {
  const lines = type.name(title, TYPE.heading, body.width - aside.width - 16, 5);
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

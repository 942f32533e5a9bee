import { PRIORITY_LABELS, type Item } from '../../domain/item';
import { PIN_COLOURS, pinMark } from '../../domain/pin-mark';
import { FINDING_LABELS, findingOf } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import { FINDING_COLOURS } from './comparison';
import { paragraph, type Row } from './flow';
import { RED, TYPE } from './look';
import { anchor, pin, rule, tagged, text, textEndingAt, type Mark } from './marks';
import type { Setting } from './setting';

/** Of an item's text, past its number. */
export const INDENT = 38;
export const PADDING = 12;
const BADGE_SCALE = 0.8;
const STATUS_WIDTH = 134;

export function headingRows({ content, type, body }: Setting, item: Item): Row[] {
  const right = body.x + body.width;
  const titleWidth = body.width - INDENT - STATUS_WIDTH - (content.options.compare ? 20 : 0);
  const title = type.name(item.title, TYPE.title, titleWidth);
  const [first, ...others] = paragraph(title, body.x + INDENT, titleWidth, 'H3');
  const { tag } = first!.marks[0] ?? {};

  const { width, labelY } = pinMark(item);
  const scale = Math.min(BADGE_SCALE, (INDENT - 5) / width);
  const y = TYPE.title.leading / 2 - labelY * scale;
  const badge = pin(type, item, { x: body.x + (width * scale) / 2, y, scale });

  const { leading } = TYPE.title;
  const { kind } = content.project;
  const finding = content.options.compare && findingOf(item);
  const status = {
    ...TYPE.tag,
    leading,
    colour: finding ? FINDING_COLOURS[finding] : PIN_COLOURS[item.status],
  };
  const priority =
    item.priority === 'high' && item.status === 'open'
      ? { ...TYPE.tag, leading, colour: RED }
      : { ...TYPE.label, leading, size: TYPE.tag.size };
  const statusLine = type.line(
    finding ? FINDING_LABELS[kind][finding] : WORDS[kind].status[item.status],
    status,
  );
  const pillWidth = Math.max(54, statusLine.width + 8);
  const pill: Mark = {
    kind: 'shape',
    x: right - pillWidth,
    y: 0.5,
    path: `M0 0 H${pillWidth} V15 H0 Z`,
    stroke: { colour: status.colour, width: 0.75 },
  };
  const showsPriority = kind !== 'rental' || item.priority !== 'normal';
  const priorityLine = type.line(`${PRIORITY_LABELS[item.priority]} priority`, priority);

  return [
    {
      height: PADDING,
      marks: [
        anchor(`item-${item.number}`, 0, { title: `${item.number}. ${item.title}`, level: 1 }),
        rule(body.x, 0, body.width),
      ],
    },
    {
      height: leading,
      marks: [
        ...tagged(tag ?? null, badge),
        ...first!.marks,
        ...(showsPriority ? [textEndingAt(priorityLine, right - pillWidth - 8, 0)] : []),
        pill,
        text(statusLine, right - (pillWidth + statusLine.width) / 2, 0),
      ],
    },
    ...others,
  ];
}

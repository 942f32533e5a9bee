import { calendarDayOf, spellDay } from '../../domain/dates';
import { PRIORITY_LABELS, STATUS_LABELS, type Item } from '../../domain/item';
import { PIN_COLOURS, pinMark } from '../../domain/pin-mark';
import { factRows, type Fact } from './facts';
import { gap, keptWithNext, paragraph, totalHeight, type Row } from './flow';
import { FAINT, RED, TYPE } from './look';
import { pin, rule, text, textEndingAt, type Mark } from './marks';
import { photoRows } from './photo-rows';
import type { Setting } from './setting';

const INDENT = 38;
const BADGE_SCALE = 0.8;
const STATUS_WIDTH = 134;
const FACT_WIDTH = 94;
const PADDING = 12;
/** A block up to this share of a page moves whole to the next page. A taller one may break. */
const KEEP_WHOLE_SHARE = 0.5;

export function itemBlock(setting: Setting, item: Item, planName: string | undefined): Row[] {
  const { type, body } = setting;
  const x = body.x + INDENT;
  const width = body.width - INDENT;

  const head = [
    ...headingRows(setting, item),
    gap(3),
    ...factRows(type, factsOf(item, planName, width), x, width),
  ];
  const description = item.description.trim();
  const rest = [
    ...(description
      ? [gap(6), ...paragraph(type.lines(description, TYPE.body, width), x, width)]
      : []),
    ...photoRows(setting, item, x, width),
  ];

  const rows = [...head, ...rest];
  const keptCount =
    totalHeight(rows) <= body.height * KEEP_WHOLE_SHARE
      ? rows.length - 1
      : Math.min(head.length + 1, rows.length - 1);
  return [...keptWithNext(rows.slice(0, keptCount)), ...rows.slice(keptCount), gap(PADDING)];
}

/** Heads the page that a long item runs on to. */
export function continuedRow({ type, body }: Setting, item: Item): Row {
  const line = type.line(`Item ${item.number}, continued`, { ...TYPE.tag, colour: FAINT });
  return { height: 30, marks: [rule(body.x, 0, body.width), text(line, body.x + INDENT, 10)] };
}

function headingRows({ type, body }: Setting, item: Item): Row[] {
  const right = body.x + body.width;
  const titleWidth = body.width - INDENT - STATUS_WIDTH;
  const title = type.name(item.title, TYPE.title, titleWidth);
  const [first, ...others] = paragraph(title, body.x + INDENT, titleWidth);

  const { width, labelY } = pinMark(item);
  const scale = Math.min(BADGE_SCALE, (INDENT - 5) / width);
  const y = TYPE.title.leading / 2 - labelY * scale;
  const badge = pin(type, item, { x: body.x + (width * scale) / 2, y, scale });

  const { leading } = TYPE.title;
  const status = { ...TYPE.tag, leading, colour: PIN_COLOURS[item.status] };
  const priority =
    item.priority === 'high' && item.status === 'open'
      ? { ...TYPE.tag, leading, colour: RED }
      : { ...TYPE.label, leading, size: TYPE.tag.size };
  const statusLine = type.line(STATUS_LABELS[item.status], status);
  const pillWidth = 54;
  const pill: Mark = {
    kind: 'shape',
    x: right - pillWidth,
    y: 0.5,
    path: `M0 0 H${pillWidth} V15 H0 Z`,
    stroke: { colour: status.colour, width: 0.75 },
  };
  const priorityLine = type.line(`${PRIORITY_LABELS[item.priority]} priority`, priority);

  return [
    { height: PADDING, marks: [rule(body.x, 0, body.width)] },
    {
      height: leading,
      marks: [
        ...badge,
        ...first!.marks,
        textEndingAt(priorityLine, right - pillWidth - 8, 0),
        pill,
        text(statusLine, right - (pillWidth + statusLine.width) / 2, 0),
      ],
    },
    ...others,
  ];
}

function factsOf(item: Item, planName: string | undefined, width: number): Fact[] {
  const completedOn = item.completedAt && calendarDayOf(new Date(item.completedAt));
  const facts = [
    { label: 'Plan', value: planName },
    { label: 'Trade', value: item.trade },
    { label: 'Due', value: item.dueDate && spellDay(item.dueDate) },
    { label: 'Completed', value: completedOn && spellDay(completedOn) },
  ].flatMap(({ label, value }) =>
    value ? [{ label, value, style: TYPE.fact, width: FACT_WIDTH }] : [],
  );
  if (!item.locationNote) return facts;

  const locationWidth = width - Math.max(3, facts.length) * FACT_WIDTH;
  return [
    { label: 'Location', value: item.locationNote, style: TYPE.fact, width: locationWidth },
    ...facts,
  ];
}

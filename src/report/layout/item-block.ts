import { calendarDayOf, spellDay } from '../../domain/dates';
import { PRIORITY_LABELS, type Item } from '../../domain/item';
import { PIN_COLOURS, pinMark } from '../../domain/pin-mark';
import type { Plan } from '../../domain/plan';
import { isOverdue } from '../../domain/report-choice';
import { earlierWording, FINDING_LABELS, findingOf } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import { CLOSE_UP, closeUp } from './close-up';
import { FINDING_COLOURS } from './comparison';
import { labelled, factRows, type Fact } from './facts';
import { beside, gap, keptWithNext, paragraph, totalHeight, type Row } from './flow';
import { RED, TYPE } from './look';
import { anchor, pin, rule, tagged, text, textEndingAt, type Mark } from './marks';
import { itemPhotoRows } from './item-photos';
import type { PinnedItem } from './plan-picture';
import type { Setting } from './setting';

const INDENT = 38;
const BADGE_SCALE = 0.8;
const STATUS_WIDTH = 134;
const FACT_WIDTH = 92;
const PADDING = 12;
/** A block up to this share of a page moves whole to the next page. A taller one may break. */
const KEEP_WHOLE_SHARE = 0.5;

export function itemBlock(setting: Setting, item: Item, plan: Plan | undefined): Row[] {
  const { type, body } = setting;
  const x = body.x + INDENT;
  const width = body.width - INDENT;
  const picture = plan
    ? closeUp(setting, plan, item as PinnedItem, x + width - CLOSE_UP.width)
    : [];
  const textWidth = picture.length > 0 ? width - CLOSE_UP.width - PADDING : width;

  const head = [...headingRows(setting, item), gap(5)];
  const facts = factRows(type, factsOf(setting, item, plan, textWidth), x, textWidth);
  const description = item.description.trim();
  const words = description
    ? [gap(6), ...paragraph(type.lines(description, TYPE.body, textWidth), x, textWidth)]
    : [];
  const details = beside(
    [...facts, ...words, ...noteRows(setting, item, x, textWidth)],
    picture,
    CLOSE_UP.height,
  );

  const rows = [...head, ...details, ...itemPhotoRows(setting, item, x, width)];
  const keptCount =
    totalHeight(rows) <= body.height * KEEP_WHOLE_SHARE
      ? rows.length - 1
      : Math.min(head.length + (picture.length > 0 ? 0 : facts.length + 1), rows.length - 1);
  return [...keptWithNext(rows.slice(0, keptCount)), ...rows.slice(keptCount), gap(PADDING)];
}

function noteRows({ content, type }: Setting, item: Item, x: number, width: number): Row[] {
  const notes = {
    'Described at the earlier visit as': content.options.compare && earlierWording(item),
    [WORDS[content.project.kind].closingNote]: item.closingNote,
  };
  return Object.entries(notes).flatMap(([label, value]) =>
    value ? [gap(6), ...labelled(type, { label, value, style: TYPE.body, width }, x)] : [],
  );
}

function headingRows({ content, type, body }: Setting, item: Item): Row[] {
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

function factsOf({ today }: Setting, item: Item, plan: Plan | undefined, width: number): Fact[] {
  const completedOn = item.completedAt && calendarDayOf(new Date(item.completedAt));
  const isLate = isOverdue(item, today);
  const facts = [
    { label: 'Location', value: item.locationNote },
    { label: 'Plan', value: plan?.name },
    { label: 'Trade', value: item.trade },
    {
      label: isLate ? 'Overdue since' : 'Due',
      value: item.dueDate && spellDay(item.dueDate),
      isLate,
    },
    { label: 'Completed', value: completedOn && spellDay(completedOn) },
  ];
  const columnWidth = width / Math.floor(width / FACT_WIDTH);
  return facts.flatMap(({ label, value, isLate }) =>
    value
      ? [
          {
            label,
            value,
            style: isLate ? { ...TYPE.fact, weight: 'bold', colour: RED } : TYPE.fact,
            width: columnWidth,
          },
        ]
      : [],
  );
}

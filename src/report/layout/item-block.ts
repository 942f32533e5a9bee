import { calendarDayOf, spellDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import type { Plan } from '../../domain/plan';
import { isOverdue } from '../../domain/report-choice';
import { earlierWording } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import { CLOSE_UP, closeUp, hasCloseUps } from './close-up';
import { labelled, factRows, type Fact } from './facts';
import { beside, gap, keptWithNext, level, paragraph, totalHeight, type Row } from './flow';
import { headingRows, INDENT, PADDING } from './item-heading';
import { itemPhotoRows, lonePhoto } from './item-photos';
import { RED, TYPE } from './look';
import type { PinnedItem } from './plan-picture';
import type { Setting } from './setting';

const FACT_WIDTH = 90;
/** With more characters than this, text beside a photo would make a long thin column. */
const MOST_BESIDE_PHOTO = 280;
/** A block up to this share of a page moves whole to the next page. A taller one may break. */
const KEEP_WHOLE_SHARE = 0.5;

export function itemBlock(setting: Setting, item: Item, plan: Plan | undefined): Row[] {
  const { content, type, body } = setting;
  const x = body.x + INDENT;
  const width = body.width - INDENT;
  const description = item.description.trim();
  const notedOn = content.options.compare && item.earlier?.notedOn;
  const notes = Object.entries({
    'Noted after entry': notedOn ? `At the visit of ${spellDay(notedOn)}` : '',
    'Described at the earlier visit as': content.options.compare ? earlierWording(item) : '',
    [WORDS[content.project.kind].closingNote]: item.closingNote,
  }).filter(([, value]) => value);

  const length = notes.reduce((sum, [, value]) => sum + value.length, description.length);
  const lone = item.photos.length === 1 && length <= MOST_BESIDE_PHOTO && lonePhoto(setting, item);
  const wideText = lone ? width - lone.width - PADDING : width;
  const hasCloseUp = !!plan && hasCloseUps(setting, plan);
  // A large photo beside the text leaves room under it for the close-up.
  const isCloseUpBeside = hasCloseUp && !(lone && content.options.photoSize === 'large');
  const textWidth = isCloseUpBeside ? wideText - CLOSE_UP.width - PADDING : wideText;
  const closeUpAt = (left: number): Row => closeUp(setting, plan!, item as PinnedItem, left);

  const head = [...headingRows(setting, item), gap(5)];
  const facts = factRows(type, factsOf(setting, item, plan, textWidth), x, textWidth);
  const words = [
    ...facts,
    ...(description
      ? [gap(6), ...paragraph(type.lines(description, TYPE.body, textWidth), x, textWidth)]
      : []),
    ...notes.flatMap(([label, value]) => [
      gap(6),
      ...labelled(type, { label, value, style: TYPE.body, width: textWidth }, x),
    ]),
    ...(hasCloseUp && !isCloseUpBeside ? [gap(6), closeUpAt(x)] : []),
  ];
  const aside = level([
    isCloseUpBeside ? closeUpAt(x + textWidth + PADDING) : gap(0),
    lone ? lone.at(x + wideText + PADDING) : gap(0),
  ]);
  const top = [...head, ...beside(words, aside.marks, aside.height)];
  const rows = lone ? top : [...top, ...itemPhotoRows(setting, item, x, width)];

  // Failing the whole, the text stays with the first row of photos, or the heading with the facts.
  const fits = (count: number): boolean =>
    totalHeight(rows.slice(0, count)) <= body.height * KEEP_WHOLE_SHARE;
  const together =
    [rows.length, top.length + 2].find(fits) ??
    head.length + (aside.height > 0 ? 1 : facts.length + 2);
  const keptCount = Math.min(together, rows.length) - 1;
  return [...keptWithNext(rows.slice(0, keptCount)), ...rows.slice(keptCount), gap(PADDING)];
}

function factsOf({ content }: Setting, item: Item, plan: Plan | undefined, width: number): Fact[] {
  const completedOn = item.completedAt && calendarDayOf(new Date(item.completedAt));
  const isLate = isOverdue(item, content.overdueOn);
  const facts = [
    { label: 'Location', value: item.locationNote },
    { label: 'Plan', value: plan?.name },
    { label: 'Trade', value: item.trade },
    {
      label: isLate ? 'Overdue since' : 'Due',
      value: item.dueDate && spellDay(item.dueDate),
      isLate,
    },
    { label: WORDS[content.project.kind].completed, value: completedOn && spellDay(completedOn) },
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

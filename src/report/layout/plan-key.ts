import { STATUS_LABELS, type Item } from '../../domain/item';
import { PIN_COLOURS } from '../../domain/pin-mark';
import { countOf } from '../../domain/text';
import type { TextStyle } from '../text/typesetter';
import { gap, type Row } from './flow';
import { FAINT, INK, TYPE } from './look';
import { rule, text, textEndingAt, type Mark } from './marks';
import type { Setting } from './setting';

interface Column {
  label: string;
  /** Of the width that the number and the page leave. */
  share: number;
  value(item: Item): string;
}

const BRIEF: Column[] = [{ label: 'Item', share: 1, value: (item) => item.title }];
const FULL: Column[] = [
  { label: 'Item', share: 0.45, value: (item) => item.title },
  { label: 'Location', share: 0.26, value: (item) => item.locationNote },
  { label: 'Trade', share: 0.17, value: (item) => item.trade },
  { label: 'Status', share: 0.12, value: (item) => STATUS_LABELS[item.status] },
];

const ROW_HEIGHT = 17;
const NUMBER_WIDTH = 30;
const PAGE_WIDTH = 26;
const TABLE_GAP = 20;
const CELL: TextStyle = { ...TYPE.fact, size: 8.5, leading: ROW_HEIGHT };
const HEAD: TextStyle = { ...TYPE.label, leading: ROW_HEIGHT };

/** A plan's items with their pages, as fully as the room under the plan allows. */
export function planKey(
  setting: Setting,
  items: readonly Item[],
  pageOfItem: ReadonlyMap<string, number>,
  room: number,
): Row {
  const { type, body } = setting;
  const rowCount = Math.floor(room / ROW_HEIGHT) - 1;
  if (items.length === 0 || rowCount < Math.min(3, items.length)) return gap(0);

  const table = (rows: readonly Item[], columns: Column[], x: number, width: number): Mark[] => {
    const cells = (texts: string[], style: TextStyle, top: number): Mark[] => {
      let left = x + NUMBER_WIDTH;
      return columns.map(({ share }, index) => {
        const cellWidth = share * (width - NUMBER_WIDTH - PAGE_WIDTH);
        left += cellWidth;
        return text(type.line(texts[index]!, style, cellWidth - 6), left - cellWidth, top);
      });
    };
    const head = [
      text(type.line('No.', HEAD), x, 0),
      ...cells(
        columns.map(({ label }) => label),
        HEAD,
        0,
      ),
      textEndingAt(type.line('Page', HEAD), x + width, 0),
      rule(x, ROW_HEIGHT, width, INK),
    ];
    return head.concat(
      rows.flatMap((item, index) => {
        const top = (index + 1) * ROW_HEIGHT;
        const numberStyle: TextStyle = {
          ...CELL,
          weight: 'bold',
          colour: PIN_COLOURS[item.status],
        };
        const page = type.line(String(pageOfItem.get(item.id)), { ...CELL, colour: FAINT });
        return [
          text(type.line(String(item.number), numberStyle), x, top),
          ...cells(
            columns.map(({ value }) => value(item)),
            CELL,
            top,
          ),
          textEndingAt(page, x + width, top),
          rule(x, top + ROW_HEIGHT, width),
        ];
      }),
    );
  };

  const height = (rowCount + 1) * ROW_HEIGHT;
  if (items.length <= rowCount) return { height, marks: table(items, FULL, body.x, body.width) };

  const perTable = items.length > 2 * rowCount ? rowCount - 1 : Math.ceil(items.length / 2);
  const width = (body.width - TABLE_GAP) / 2;
  const marks = [
    ...table(items.slice(0, perTable), BRIEF, body.x, width),
    ...table(items.slice(perTable, 2 * perTable), BRIEF, body.x + width + TABLE_GAP, width),
  ];
  const leftOut = items.length - 2 * perTable;
  if (leftOut > 0) {
    const note = `And ${countOf(leftOut, 'more item')} on this plan, in the pages that follow.`;
    marks.push(text(type.line(note, HEAD), body.x, height - ROW_HEIGHT));
  }
  return { height, marks };
}

import { spellDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { PIN_COLOURS } from '../../domain/pin-mark';
import { isOverdue } from '../../domain/report-choice';
import { FINDING_LABELS, findingOf } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import type { Row } from './flow';
import type { Setting } from './setting';
import { boldCell, Table, type Cell, type Column, type Destination } from './table';

type ItemColumn = [...Column, read: (item: Item) => Cell];

const TRADE_COLUMNS: ItemColumn[] = [
  ['Trade', 0.14, ({ trade }) => trade],
  ['Due', 0.12, ({ dueDate }) => (dueDate ? spellDay(dueDate, 'short') : '')],
];

export function destinationOf({ id, number }: Pick<Item, 'id' | 'number'>): Destination {
  return { id, anchor: `item-${number}`, name: `Item ${number}` };
}

/** A line for each item, with the page that it is on and a link to it. Long text ends in "…". */
export function itemTable(setting: Setting): { head(): Row; row(item: Item): Row } {
  const { content } = setting;
  const { kind } = content.project;
  const { status, hasTrades } = WORDS[kind];
  const columns: ItemColumn[] = [
    ['No.', 0.065, (item) => [String(item.number), boldCell(PIN_COLOURS[item.status])]],
    ['Item', content.options.compare ? 0.335 : 0.375, ({ title }) => title],
    ['Location', 0.2, ({ locationNote }) => locationNote],
    ...(hasTrades ? TRADE_COLUMNS : []),
    content.options.compare
      ? ['Finding', 0.14, (item) => FINDING_LABELS[kind][findingOf(item)]]
      : [
          'Status',
          0.1,
          (item) => (isOverdue(item, content.overdueOn) ? 'Overdue' : status[item.status]),
        ],
  ];
  const table = new Table(
    setting,
    columns.map(([label, share]) => [label, share]),
    { hasPages: true, maxLines: 1 },
  );
  return {
    head: () => table.head(),
    row: (item) =>
      table.row(
        columns.map(([, , read]) => read(item)),
        destinationOf(item),
      ),
  };
}

import { spellDay } from '../../domain/dates';
import { STATUS_LABELS, type Item } from '../../domain/item';
import { PIN_COLOURS } from '../../domain/pin-mark';
import { isOverdue } from '../../domain/report-choice';
import { FINDING_LABELS, findingOf } from '../../domain/visit';
import type { TextStyle } from '../text/typesetter';
import type { Row } from './flow';
import { FAINT, INK, TYPE } from './look';
import { link, rule, tagged, text, textEndingAt, type Mark, type Tag } from './marks';
import type { Setting } from './setting';

const ROW_HEIGHT = 17;
const PAGE_WIDTH = 26;
const CELL: TextStyle = { ...TYPE.fact, size: 8.5, leading: ROW_HEIGHT };
const HEAD: TextStyle = { ...TYPE.label, leading: ROW_HEIGHT };

/** A line for each item, with the page that it is on and a link to it. Long text ends in "…". */
export function itemTable({ content, type, body, today }: Setting): {
  head(): Row;
  row(item: Item): Row;
} {
  const table: Tag = { type: 'Table' };
  const columns: [label: string, share: number, read: (item: Item) => string][] = [
    ['No.', 0.065, ({ number }) => String(number)],
    ['Item', content.options.compare ? 0.335 : 0.375, ({ title }) => title],
    ['Location', 0.2, ({ locationNote }) => locationNote],
    ['Trade', 0.14, ({ trade }) => trade],
    ['Due', 0.12, ({ dueDate }) => (dueDate ? spellDay(dueDate, 'short') : '')],
    content.options.compare
      ? ['Finding', 0.14, (item) => FINDING_LABELS[content.project.kind][findingOf(item)]]
      : [
          'Status',
          0.1,
          (item) => (isOverdue(item, today) ? 'Overdue' : STATUS_LABELS[item.status]),
        ],
  ];
  const right = body.x + body.width;

  function cells(
    row: Tag,
    kind: 'TH' | 'TD',
    texts: string[],
    styleOf: (index: number) => TextStyle,
  ): Mark[] {
    let left = body.x;
    return columns.flatMap(([, share], index) => {
      const width = share * (body.width - PAGE_WIDTH);
      left += width;
      return tagged({ type: kind, parent: row }, [
        text(type.line(texts[index]!, styleOf(index), width - 4), left - width, 0),
      ]);
    });
  }

  function head(): Row {
    const row: Tag = { type: 'TR', parent: table };
    const marks = [
      ...cells(
        row,
        'TH',
        columns.map(([label]) => label),
        () => HEAD,
      ),
      ...tagged({ type: 'TH', parent: row }, [textEndingAt(type.line('Page', HEAD), right, 0)]),
      rule(body.x, ROW_HEIGHT, body.width, INK),
    ];
    return { height: ROW_HEIGHT, marks, keepWithNext: true };
  }

  function itemRow(item: Item): Row {
    const row: Tag = { type: 'TR', parent: table };
    const pageCell: Tag = { type: 'TD', parent: row };
    const target = `item-${item.number}`;
    const numberStyle: TextStyle = { ...CELL, weight: 'bold', colour: PIN_COLOURS[item.status] };
    const marks: Mark[] = [
      ...cells(
        row,
        'TD',
        columns.map(([, , read]) => read(item)),
        (index) => (index === 0 ? numberStyle : CELL),
      ),
      {
        ...textEndingAt(type.line('', { ...CELL, colour: FAINT }), right, 0),
        pageOf: target,
        tag: pageCell,
      },
      link(
        { x: body.x, y: 0, width: body.width, height: ROW_HEIGHT },
        target,
        `Item ${item.number}`,
        pageCell,
      ),
      rule(body.x, ROW_HEIGHT, body.width),
    ];
    return { height: ROW_HEIGHT, marks };
  }
  return { head, row: itemRow };
}

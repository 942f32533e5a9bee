import type { CalendarDay } from '../../domain/dates';
import { itemFieldsSchema } from '../../domain/item';
import type {
  ColumnUse,
  ListChoices,
  ListColumn,
  ListedItem,
  ListPreview,
  RemarkKind,
} from '../../domain/list-import';
import { orderOf, readDay, type DayReading } from './days';
import { itemRowsOf, type ItemRow } from './item-rows';
import { fitText } from './item-text';
import { textReader, tidy } from './row-text';
import type { Row } from './sheet';
import type { Table } from './table';
import { isBlank, PRIORITY_WORDS, STATUS_WORDS, WordReader } from './words';

type Reading = Pick<ListPreview, 'items' | 'remarks' | 'statuses' | 'priorities' | 'days'>;

const DAY_USES: ColumnUse[] = ['dueDate', 'completedOn', 'createdOn'];

/** A list has few different dates, so each is read once. */
function readDays(rows: Row[], columns: ListColumn[]): Map<string, DayReading | null> {
  const readings = new Map<string, DayReading | null>();
  for (const { index } of columns.filter(({ use }) => DAY_USES.includes(use))) {
    for (const { cells } of rows) {
      const text = cells[index];
      if (text && !readings.has(text)) readings.set(text, readDay(text));
    }
  }
  return readings;
}

/** Whatever a field cannot take is kept as a labelled line of the description. */
export function readItems(table: Table, columns: ListColumn[], choices: ListChoices): Reading {
  const remarks: Reading['remarks'] = {};
  function remark(kind: RemarkKind, row: Row): void {
    const rows = (remarks[kind] ??= []);
    if (rows.at(-1) !== row) rows.push(row);
  }

  const rows = itemRowsOf(table, columns, remark);
  const readings = readDays(rows, columns);
  const days = orderOf(readings, choices.dayOrder);
  const statuses = new WordReader(STATUS_WORDS, choices.statuses);
  const priorities = new WordReader(PRIORITY_WORDS, choices.priorities);

  const byUse: Partial<Record<ColumnUse, ListColumn[]>> = {};
  for (const column of columns) (byUse[column.use] ??= []).push(column);
  const textOf = textReader(table, columns);
  const headedWidth = table.headings.findLastIndex(Boolean) + 1;

  function itemOf(row: ItemRow): ListedItem {
    const lines: string[] = [];
    const cellOf = ({ index }: ListColumn): string => row.cells[index] ?? '';
    const filled = (use: ColumnUse): ListColumn[] =>
      byUse[use]?.filter((column) => !isBlank(cellOf(column))) ?? [];
    const keep = (column: ListColumn): void =>
      void lines.push(`${column.heading}: ${tidy(cellOf(column))}`);

    function word<Value>(use: ColumnUse, reader: WordReader<Value>): Value | undefined {
      const [column] = filled(use);
      if (!column) return undefined;
      const { value, isGuess } = reader.read(cellOf(column));
      if (isGuess) keep(column);
      return value;
    }

    function day(use: ColumnUse): CalendarDay | null {
      const [column] = filled(use);
      if (!column) return null;
      const reading = readings.get(cellOf(column));
      if (typeof reading === 'string') return reading;
      const inOrder = reading?.[days?.order ?? 'dmy'];
      const read = inOrder ?? reading?.dmy ?? reading?.mdy ?? null;
      if (!inOrder) remark(read ? 'swapped-day' : 'unreadable-day', row);
      if (!read) keep(column);
      return read;
    }

    filled('line').forEach(keep);
    const [noteColumn] = byUse.closingNote ?? [];
    const note = itemFieldsSchema.shape.closingNote.safeParse(noteColumn ? cellOf(noteColumn) : '');
    if (noteColumn && !note.success) keep(noteColumn);
    if (headedWidth > 0 && row.cells.length > headedWidth) remark('spilled', row);

    if (row.sheet) lines.push(`Sheet: ${row.sheet}`);

    const priority = word('priority', priorities) ?? 'normal';
    const stated = word('status', statuses);
    const [dueDate, createdOn, closedOn] = [day('dueDate'), day('createdOn'), day('completedOn')];
    const status = stated ?? (closedOn ? 'complete' : 'open');
    if (status === 'open' && closedOn) filled('completedOn').forEach(keep);
    if (status === 'complete' && !closedOn) remark('undated', row);

    return {
      ...fitText(textOf(row), lines, (kind) => remark(kind, row)),
      closingNote: note.data ?? '',
      priority,
      status,
      dueDate,
      createdOn,
      completedOn: status === 'complete' ? closedOn : null,
    };
  }

  const items = rows.map(itemOf);
  return { items, remarks, days, statuses: statuses.words, priorities: priorities.words };
}

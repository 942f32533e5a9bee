import type { ColumnUse, ListColumn } from '../../domain/list-import';
import { readDay } from './days';
import { headingKey, rankOf, type Field } from './headings';
import { labelOf, type Table } from './table';
import { isBlank, meaningOf, PRIORITY_WORDS, STATUS_WORDS } from './words';

const SAMPLE_CELLS = 200;
const EXAMPLES = 3;
/** Dates come before the status, because a column called "Completed" can be either. */
const MATCHING_ORDER: Field[] = [
  'dueDate',
  'completedOn',
  'createdOn',
  'status',
  'priority',
  'trade',
  'title',
  'description',
];
/** In the app's own export, these describe the project that the items came from. */
const OWN_EXTRAS = ['number', 'plan', 'photos'];

interface Column extends ListColumn {
  key: string;
  sample: string[];
}

const shareOf = ({ sample }: Column, test: (cell: string) => boolean): number =>
  sample.filter(test).length / Math.max(1, sample.length);
const isFlag = (cell: string): boolean => /^(true|false)$/i.test(cell);
const isDay = (cell: string): boolean => readDay(cell) !== null;
const isReference = (cell: string): boolean => /^[a-z]{0,5}[-#. ]*\d[\d.,/-]*[a-z]?$/i.test(cell);
const isProse = (cell: string): boolean => !isFlag(cell) && !isReference(cell) && !isDay(cell);

export function isOwnExport({ headings }: Table): boolean {
  const keys = headings.map(headingKey);
  return ['title', 'location note', ...OWN_EXTRAS].every((key) => keys.includes(key));
}

/** A heading is not enough: "Item" is as often a number, and "Comments" a tick. */
function suits(column: Column, field: Field): boolean {
  const isSure = rankOf(column.key, field) === 0;
  if (column.sample.length === 0) return isSure && field !== 'completedOn';
  if (field === 'dueDate') return isSure || shareOf(column, isDay) > 0;
  if (field === 'createdOn') return shareOf(column, isDay) > 0;
  if (field === 'completedOn') return shareOf(column, isDay) >= 0.5;
  if (field === 'title' || field === 'description')
    return isSure || shareOf(column, isProse) >= 0.5;
  return true;
}

function columnsOf(table: Table): Column[] {
  return table.headings.flatMap((heading, index) => {
    const sample: string[] = [];
    let isEmpty = true;
    for (const { cells } of table.rows) {
      const cell = cells[index];
      if (!cell) continue;
      isEmpty = false;
      if (!isBlank(cell) && cell !== heading && sample.push(cell) === SAMPLE_CELLS) break;
    }
    if (isEmpty && !heading) return [];
    const examples = [...new Set(sample)].slice(0, EXAMPLES).map((cell) => cell.slice(0, 200));
    const key = headingKey(heading);
    return { index, heading: labelOf(table, index), key, sample, examples, use: 'line' };
  });
}

/** For fields that no heading names, goes by what the columns hold. */
function matchByContent(columns: Column[], table: Table): void {
  const used = (...uses: ColumnUse[]): Column[] => columns.filter(({ use }) => uses.includes(use));
  const isMostly = (column: Column, test: (cell: string) => boolean): boolean =>
    shareOf(column, (cell) => cell.length > 3 && cell.length < 25 && !isFlag(cell) && test(cell)) >=
    0.8;

  const status = used('line').find((column) =>
    isMostly(column, (cell) => !meaningOf(cell, STATUS_WORDS).isGuess),
  );
  const priority = used('line').find(
    (column) =>
      shareOf(
        column,
        (cell) => /^\w{3,8}$/.test(cell) && !meaningOf(cell, PRIORITY_WORDS).isGuess,
      ) >= 0.8,
  );
  if (table.score < 2 && columns.length > 1) {
    if (status && used('status').length === 0) status.use = 'status';
    if (priority && used('priority').length === 0) priority.use = 'priority';
  }

  const enough = Math.min(table.rows.length, SAMPLE_CELLS) / 2;
  const named = used('title', 'description');
  if (
    named.some(
      ({ key, sample, use }) =>
        sample.length >= enough || (sample.length > 0 && rankOf(key, use as Field) === 0),
    )
  )
    return;
  const wordiness = ({ sample }: Column): number => sample.filter(isProse).join('').length;
  const [wordiest] = used('line').sort((a, b) => wordiness(b) - wordiness(a));
  if (wordiest && named.every((column) => wordiness(column) < wordiness(wordiest))) {
    wordiest.use =
      used('description').length > 0 && used('title').length === 0 ? 'title' : 'description';
  }
}

export function matchColumns(table: Table): ListColumn[] {
  const columns = columnsOf(table);
  for (const field of MATCHING_ORDER) {
    const rank = ({ key }: Column): number => rankOf(key, field);
    const [best] = columns
      .filter((column) => column.use === 'line' && rank(column) < Infinity && suits(column, field))
      .sort((a, b) => Number(!a.sample.length) - Number(!b.sample.length) || rank(a) - rank(b));
    if (best) best.use = field;
  }
  for (const column of columns) {
    const isPlace = rankOf(column.key, 'locationNote') < Infinity;
    if (column.use === 'line' && isPlace) column.use = 'locationNote';
  }

  const isOwn = isOwnExport(table);
  if (!isOwn) matchByContent(columns, table);
  return columns.map((column) => {
    const { key, sample, ...matched } = column;
    const isRowCount =
      !table.headings[column.index] &&
      sample.length > 1 &&
      sample.every((cell, at) => Number(cell) - Number(sample[0]) === at && Number(sample[0]) < 2);
    const isNoise = sample.every(isFlag) || isRowCount || (isOwn && OWN_EXTRAS.includes(key));
    return matched.use === 'line' && isNoise ? { ...matched, use: 'nothing' } : matched;
  });
}

import type { ColumnUse, ListColumn } from '../../domain/list-import';
import { readDay } from './days';
import { headingKey, rankOf, type Field } from './headings';
import { labelOf, type Table } from './table';
import { isBlank, meaningOf, PRIORITY_WORDS, STATUS_WORDS, type Vocabulary } from './words';

const SAMPLE_CELLS = 200;
const EXAMPLES = 3;
/** Dates come before the status, because a column called "Completed" can be either. */
const MATCHING_ORDER: Field[] = [
  'dueDate',
  'completedOn',
  'createdOn',
  'closingNote',
  'status',
  'priority',
  'trade',
  'title',
  'description',
];
/** In the app's own export, these describe the project that the items came from. */
const OWN_EXTRAS = ['number', 'plan', 'photos'];
const OPTIONAL_EXTRAS = [
  'since last visit',
  'since entry',
  'after photos',
  'reported fixed',
  'reply',
];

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

const usedFor = (columns: Column[], ...uses: ColumnUse[]): Column[] =>
  columns.filter(({ use }) => uses.includes(use));

/** Under headings that mean nothing to us, a column of "Open" and "Closed" is still the status. */
function matchWords(columns: Column[], use: ColumnUse, vocabulary: Vocabulary<string>): void {
  const isKnown = (cell: string): boolean =>
    /^\w+( \w+)?$/.test(cell) && cell.length > 2 && !meaningOf(cell, vocabulary).isGuess;
  const column = usedFor(columns, 'line').find((column) => shareOf(column, isKnown) >= 0.8);
  if (column && usedFor(columns, use).length === 0) column.use = use;
}

/** If no heading names the defect, or only a sparse "Notes" does, it is the column with the most prose. */
function matchProse(columns: Column[], rowCount: number): void {
  const named = usedFor(columns, 'title', 'description');
  const isEnough = ({ key, sample }: Column): boolean =>
    sample.length >=
    (Math.min(rankOf(key, 'title'), rankOf(key, 'description')) < 2
      ? 1
      : Math.min(rowCount, SAMPLE_CELLS) / 2);
  if (named.some(isEnough)) return;

  const prose = ({ sample }: Column): number => sample.filter(isProse).join('').length;
  const [wordiest] = usedFor(columns, 'line').sort((a, b) => prose(b) - prose(a));
  if (!wordiest || prose(wordiest) <= Math.max(0, ...named.map(prose))) return;
  wordiest.use = named.length === 1 && named[0]!.use === 'description' ? 'title' : 'description';
}

/** Empty columns, another tool's own flags, and the unnamed row counter that scripts write. */
function isNoise({ index, sample }: Column, { headings }: Table): boolean {
  const first = Number(sample[0]);
  const isCounter =
    !headings[index] && first < 2 && sample.every((cell, at) => Number(cell) === first + at);
  return isCounter || sample.every(isFlag);
}

export function matchColumns(table: Table): ListColumn[] {
  const columns = columnsOf(table);
  for (const column of columns) {
    if (rankOf(column.key, 'locationNote') < Infinity) column.use = 'locationNote';
  }
  for (const field of MATCHING_ORDER) {
    const rank = ({ key }: Column): number => rankOf(key, field);
    const [best] = usedFor(columns, 'line')
      .filter((column) => rank(column) < Infinity && suits(column, field))
      .sort((a, b) => Number(!a.sample.length) - Number(!b.sample.length) || rank(a) - rank(b));
    if (best) best.use = field;
  }
  if (table.score < 2 && columns.length > 1) {
    matchWords(columns, 'status', STATUS_WORDS);
    matchWords(columns, 'priority', PRIORITY_WORDS);
  }
  const isOwn = isOwnExport(table);
  if (!isOwn) matchProse(columns, table.rows.length);
  for (const column of usedFor(columns, 'line')) {
    if (
      isNoise(column, table) ||
      (isOwn && [...OWN_EXTRAS, ...OPTIONAL_EXTRAS].includes(column.key))
    )
      column.use = 'nothing';
  }
  return columns.map(({ key, sample, ...column }) => column);
}

import { colToLetter } from 'hucre/xlsx';
import { foldName } from '../../domain/text';
import { readDay } from './days';
import { findHeadings, headingKey, rankOf } from './headings';
import { filledCells, type Row, type Sheet } from './sheet';

/** A sheet split at its headings. */
export interface Table {
  name: string;
  /** One for each column, and blank where the sheet gives none. */
  headings: string[];
  /** Its number in the sheet, or 0 if there is none. */
  headingRow: number;
  /** 0 if none of the headings was recognised, 1 if one was, and otherwise more. */
  score: number;
  above: Row[];
  rows: Row[];
}

export function labelOf({ headings }: Table, index: number): string {
  return headings[index] || `Column ${colToLetter(index)}`;
}

const isValue = (cell: string): boolean => /^[\d.,]+$/.test(cell) || readDay(cell) !== null;

/** Headings in another language are still short words, in a row of several. */
function couldBeHeadings(row: Row, score: number): boolean {
  const cells = filledCells(row);
  if (score > 1) return true;
  if (cells.some(isValue)) return false;
  return score === 1 || (cells.length > 1 && cells.every((cell) => cell.length <= 30));
}

export function tableOf({ name, rows }: Sheet, headingRow?: number): Table {
  const { index, score } = findHeadings(rows.map(({ cells }) => cells));
  const guess = couldBeHeadings(rows[index]!, score) ? index : -1;
  const at =
    headingRow === undefined ? guess : rows.findIndex(({ number }) => number === headingRow);
  const body = rows.slice(at + 1);
  const named = rows[at]?.cells ?? [];
  const length = body.reduce((most, { cells }) => Math.max(most, cells.length), named.length);
  return {
    name,
    headings: Array.from({ length }, (_, column) =>
      (named[column] ?? '').replace(/\s+/g, ' ').replace(/ ?[:*]+$/, ''),
    ),
    headingRow: rows[at]?.number ?? 0,
    score: at === index ? score : 0,
    above: rows.slice(0, Math.max(0, at)),
    rows: body,
  };
}

/** Tells a list from a cover sheet, a summary or a sheet of drop-down choices. */
export function looksLikeList({ headings, score, rows }: Table): boolean {
  const namesDefects = headings
    .map(headingKey)
    .some((key) => Math.min(rankOf(key, 'title'), rankOf(key, 'description')) < Infinity);
  return rows.length > 0 && score > 1 && namesDefects;
}

/** Sheets with the same headings, one for each unit or trade, as one table. Otherwise null. */
export function joinTables(tables: Table[]): Table | null {
  const [first] = tables;
  const shapes = new Set(tables.map(({ headings }) => foldName(headings.join('|'))));
  if (!first || tables.length < 2 || shapes.size > 1) return null;
  const named = (part: 'above' | 'rows'): Row[] =>
    tables.flatMap((table) => table[part].map((row) => ({ ...row, sheet: table.name })));
  return {
    ...first,
    name: tables.length === 2 ? 'Both lists' : `All ${tables.length} lists`,
    above: named('above'),
    rows: named('rows'),
  };
}

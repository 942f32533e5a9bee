import type { RowName } from '../../domain/list-import';
import { Problem } from '../../domain/problem';

export const MAX_BYTES = 20 * 1024 * 1024;
export const MAX_ROWS = 20_000;
const MAX_COLUMNS = 500;
/** The headings are looked for in this many filled rows. */
export const TOP_ROWS = 50;

export interface Row extends RowName {
  /** Trimmed, and ending with the last that is filled. */
  cells: string[];
}

/** It holds only the rows that have something in them. */
export interface Sheet {
  name: string;
  rows: Row[];
}

export function tooManyRows(): Problem {
  return new Problem(
    'bad-input',
    'This list has more than 20,000 rows',
    'Split it into smaller files, and import each one.',
  );
}

export function notAList(): Problem {
  return new Problem(
    'bad-input',
    'This file is not a CSV or XLSX list',
    'Open it in a spreadsheet program, and save it as XLSX or CSV.',
  );
}

export function rowOf(number: number, texts: string[]): Row | null {
  let length = texts.length;
  while (length > 0 && !texts[length - 1]!.trim()) length--;
  if (length > MAX_COLUMNS) {
    throw new Problem(
      'bad-input',
      `This list has more than ${MAX_COLUMNS} columns`,
      `Row ${number} has ${length}. Delete those that you don’t need.`,
    );
  }
  return length > 0 ? { number, cells: texts.slice(0, length).map((text) => text.trim()) } : null;
}

export const filledCells = (row: Row): string[] => row.cells.filter(Boolean);

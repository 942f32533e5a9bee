import type { ListColumn, RemarkKind } from '../../domain/list-import';
import { filledCells, type Row } from './sheet';
import type { Table } from './table';

export interface ItemRow extends Row {
  /** The room or trade that a row of its own, further up, names. */
  section?: string;
}

const TOTAL = /^(grand |sub-? ?)?totals?( (items|rows|count|defects))?:? *\d*$/i;
const isFigure = (cell: string): boolean => /^\W{0,2}\d[\d.,\s]*\W?$/.test(cell);

/** A rule, a row of dashes, or hints such as "(dd/mm/yyyy)" under the headings. */
const isDecoration = (cell: string): boolean =>
  /^([-–—=_*`~.:| ]+|\(.*\)|\[.*\]|[dmy/.-]{8,10})$/i.test(cell);

function isTotal([first, ...others]: string[]): boolean {
  return TOTAL.test(first!) && others.every(isFigure);
}

/** Printed lists give their headings again on each page. */
function repeatsHeadings({ cells }: Row, headings: string[]): boolean {
  const same = cells.filter(
    (cell, at) =>
      cell &&
      cell.length === headings[at]!.length &&
      cell.toLowerCase() === headings[at]!.toLowerCase(),
  );
  return same.length > 1 && same.length * 2 > cells.filter(Boolean).length;
}

/** Sets aside, with a remark, the rows of a table that are not items. */
export function itemRowsOf(
  table: Table,
  columns: ListColumn[],
  remark: (kind: RemarkKind, row: Row) => void,
): ItemRow[] {
  const textColumns = columns.filter(({ use }) => use === 'title' || use === 'description');
  const isLone = (row: Row): boolean =>
    filledCells(row).length === 1 && !textColumns.some(({ index }) => row.cells[index]);
  const isSection = (row: Row): boolean =>
    isLone(row) && ![isFigure, isDecoration].some((is) => is(row.cells.at(-1)!));
  // Where a list does not open with a section, a lone cell further down is a stray note.
  const hasSections = table.rows.length > 1 && isSection(table.rows[0]!);
  let section: Row | undefined;

  for (const row of table.above) remark('above-headings', row);
  return table.rows.flatMap((row, index) => {
    const cells = filledCells(row);
    if (isTotal(cells) || cells.every(isDecoration) || repeatsHeadings(row, table.headings)) {
      remark('no-item', row);
    } else if (hasSections && isSection(row) && index < table.rows.length - 1) {
      section = row;
      remark('section', row);
    } else if (isLone(row)) {
      remark('no-item', row);
    } else {
      return section && section.sheet === row.sheet
        ? { ...row, section: section.cells.at(-1) }
        : row;
    }
    return [];
  });
}

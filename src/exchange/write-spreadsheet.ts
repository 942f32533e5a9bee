import type { Cell, WriteSheet } from 'hucre';
import { colToLetter, writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import type { ExportTable } from './export-table';

export type SpreadsheetFormat = 'xlsx' | 'csv';

/**
 * Text that a spreadsheet would run as a formula, which gets an apostrophe in front. Text that
 * already has such an apostrophe gets another, so that taking one off always restores it.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;

function toCsv({ columns, rows }: ExportTable): Uint8Array {
  const fields = columns.map((column) => column.heading);
  // Without the byte order mark, Excel reads the file in the system's old encoding.
  const text = `\ufeff${Papa.unparse([fields, ...rows], { escapeFormulae: FORMULA })}\r\n`;
  return new TextEncoder().encode(text);
}

function contentOf(value: string | number, isDay: boolean | undefined): Partial<Cell> {
  if (typeof value === 'number') return { value };
  // A sheet's dates have no time zone, and the library reads a Date in UTC.
  if (isDay) return { value: new Date(`${value}T00:00:00Z`) };
  // Excel would read "_x0041_" as "A", and the library would write a plain "#N/A" as an error.
  const text = value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return text.startsWith('#') ? { richText: [{ text }] } : { value: text };
}

function toSheet({ name, columns, rows }: ExportTable): WriteSheet {
  const alignment = { vertical: 'top', horizontal: 'left', wrapText: true } as const;
  const styles = columns.map(({ isDay }) => ({
    alignment,
    numFmt: isDay ? 'd mmm yyyy' : undefined,
  }));
  const cells = new Map<string, Partial<Cell>>();
  columns.forEach(({ heading, isDay }, column) => {
    cells.set(`0,${column}`, { value: heading, style: { font: { bold: true } } });
    rows.forEach((row, index) => {
      const value = row[column] ?? '';
      if (value === '') return;
      cells.set(`${index + 1},${column}`, { ...contentOf(value, isDay), style: styles[column] });
    });
  });

  return {
    name,
    columns: columns.map(({ width }) => ({ width })),
    cells,
    freezePane: { rows: 1 },
    autoFilter: { range: `A1:${colToLetter(columns.length - 1)}${rows.length + 1}` },
  };
}

/** One workbook with a sheet for each table, or a CSV file for each. */
export async function writeSpreadsheets(
  tables: readonly ExportTable[],
  format: SpreadsheetFormat,
): Promise<Uint8Array[]> {
  return format === 'csv' ? tables.map(toCsv) : [await writeXlsx({ sheets: tables.map(toSheet) })];
}

type Value = string | number | null;

interface Column {
  heading: string;
  /** In characters. */
  width: number;
  /** Its values are calendar days. */
  isDay?: true;
}

export type ReadColumn<Row> = Column & { read(row: Row): Value };

/** A sheet of a workbook, or a CSV file. */
export interface ExportTable {
  name: string;
  columns: Column[];
  rows: Value[][];
}

export function tableOf<Row>(
  name: string,
  rows: readonly Row[],
  columns: ReadColumn<Row>[],
): ExportTable {
  return { name, columns, rows: rows.map((row) => columns.map(({ read }) => read(row))) };
}

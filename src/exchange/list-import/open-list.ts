import {
  columnUsesOf,
  type ItemLikeness,
  type ListChoices,
  type ListPreview,
  type OpenList,
} from '../../domain/list-import';
import { Problem } from '../../domain/problem';
import type { ByteSource } from '../../platform/files/types';
import { CHECKLIST_SHEETS } from '../checklist-tables';
import { oldText, unicodeText } from './encodings';
import { isOwnExport, matchColumns } from './match-columns';
import { readCsv } from './read-csv';
import { readItems } from './read-items';
import { readWorkbook } from './read-workbook';
import { filledCells, MAX_BYTES, MAX_ROWS, tooManyRows, type Sheet } from './sheet';
import { joinTables, looksLikeList, tableOf, type Table } from './table';

const HEADING_OPTIONS = 10;

interface Contents {
  sheets: Sheet[];
  /** One for each sheet, and then perhaps one that joins them. */
  tables: Table[];
  encodings: ListPreview['encodings'];
}

function contentsOf(allSheets: Sheet[], encodings: Contents['encodings'] = null): Contents {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  const tables = sheets.map((sheet) => tableOf(sheet));
  if (tables.some(({ rows }) => rows.length > MAX_ROWS)) throw tooManyRows();
  if (tables.every(({ rows, score }) => rows.length === 0 && score > 0)) {
    throw new Problem('bad-input', 'This list has no rows', 'Check that it is the right file.');
  }
  const joined = joinTables(tables.filter(looksLikeList));
  if (joined && joined.rows.length <= MAX_ROWS) tables.push(joined);
  return { sheets, tables, encodings };
}

/** The further sheets of a rental record's own export hold no items. */
function withoutChecklist(sheets: Sheet[]): Sheet[] {
  const others = sheets.filter(({ name }) => !Object.values(CHECKLIST_SHEETS).includes(name));
  const isOwn = (sheet: Sheet): boolean => sheet.rows.length > 0 && isOwnExport(tableOf(sheet));
  return others.length < sheets.length && others.some(isOwn) ? others : sheets;
}

/** The content decides what a file is, and not its name. */
async function readFile(file: ByteSource): Promise<(encoding?: string) => Contents> {
  if (file.sizeBytes > MAX_BYTES) {
    throw new Problem(
      'bad-input',
      'This file is larger than 20 MB',
      'Remove any pictures from it, save it as CSV, or split it into smaller files.',
    );
  }
  const start = String.fromCharCode(...(await file.read(0, Math.min(4, file.sizeBytes))));
  if (start === '\xd0\xcf\x11\xe0') {
    throw new Problem(
      'bad-input',
      'This file has a password, or is in the old XLS format',
      'Save it as XLSX or CSV, without a password.',
    );
  }
  if (start === 'PK\x03\x04') {
    const workbook = contentsOf(withoutChecklist(await readWorkbook(file)));
    return () => workbook;
  }

  const bytes = await file.read(0, file.sizeBytes);
  const unicode = unicodeText(bytes);
  function read(encoding?: string): Contents {
    const { text, encodings } =
      unicode === null ? oldText(bytes, encoding) : { text: unicode, encodings: null };
    return contentsOf([readCsv(text)], encodings);
  }
  const first = read();
  return (encoding) => (encoding ? read(encoding) : first);
}

/** A list comes before a table of some other kind, and a longer one before a shorter. */
function bestOf(tables: Table[]): number {
  const standing = (table: Table): number =>
    Number(looksLikeList(table)) + Number(table.score > 1 && table.rows.length > 0);
  const [best] = [...tables].sort(
    (a, b) => standing(b) - standing(a) || b.rows.length - a.rows.length,
  );
  return tables.indexOf(best!);
}

const likenessOf = ({ title, description, locationNote }: ItemLikeness): string =>
  `${title}\0${description}\0${locationNote}`;

/** Reads the whole file, which can then be released. `existing` are the project's items. */
export async function openList(file: ByteSource, existing: ItemLikeness[] = []): Promise<OpenList> {
  const contentsIn = await readFile(file);
  const known = new Set(existing.map(likenessOf));

  function preview(choices: ListChoices): ListPreview {
    const { sheets, tables, encodings } = contentsIn(choices.encoding);
    const single = tables.slice(0, sheets.length);
    const chosen = choices.sheet ?? bestOf(single);
    const sheet = sheets[chosen];
    const isGuessed = choices.headingRow === undefined;
    const table = sheet && !isGuessed ? tableOf(sheet, choices.headingRow) : tables[chosen]!;
    const offered = columnUsesOf(choices.kind ?? 'defects');
    const columns = matchColumns(table).map((column) => ({
      ...column,
      use: choices.uses?.[column.index] ?? (column.use in offered ? column.use : 'line'),
    }));
    const reading = readItems(table, columns, choices);
    const fresh = reading.items.filter((item) => known.size === 0 || !known.has(likenessOf(item)));

    return {
      ...reading,
      items: choices.skipsKnown ? fresh : reading.items,
      knownCount: reading.items.length - fresh.length,
      columns,
      encodings,
      sheets: {
        names: tables.map(({ name }) => name),
        rowCounts: tables.map(({ rows }) => rows.length),
        chosen,
        mustAsk: choices.sheet === undefined && single.filter(looksLikeList).length > 1,
      },
      headings: {
        row: table.headingRow,
        isGuess: isGuessed && table.score < Math.min(2, table.headings.length),
        options: (sheet?.rows ?? [])
          .slice(0, Math.max(HEADING_OPTIONS, table.above.length + 1))
          .map((row) => ({ row: row.number, text: filledCells(row).join(', ').slice(0, 40) })),
      },
    };
  }

  return { preview };
}

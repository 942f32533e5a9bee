import type { CellValue, Sheet as Worksheet } from 'hucre';
import { readXlsx } from 'hucre/xlsx';
import { Problem } from '../../domain/problem';
import type { ByteSource } from '../../platform/files/types';
import { listZip, readEntry, type ZipEntry } from '../zip/zip-reader';
import { MAX_ROWS, notAList, rowOf, TOP_ROWS, tooManyRows, type Sheet } from './sheet';

/** The library holds each part whole, and a small file can unpack to gigabytes. */
const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;

/** The library takes seconds over a huge sheet, so rows are first counted as they unpack. */
async function refuseLongSheet(zip: ByteSource, entry: ZipEntry): Promise<void> {
  const decoder = new TextDecoder();
  let count = 0;
  await readEntry(zip, entry, (piece) => {
    // A row that spans two pieces is counted at most once, and the exact count comes later.
    const rows = decoder.decode(piece).split('row>').slice(0, -1);
    count += rows.filter((row) => /[<:](v|t|t [^>]*)>[^<]/.test(row)).length;
    if (count > MAX_ROWS + TOP_ROWS) throw tooManyRows();
  });
}

async function refuseUnfit(zip: ByteSource): Promise<void> {
  const entries = await listZip(zip);
  if (!entries.some(({ name }) => /^xl\/workbook[^/]*\.xml$/i.test(name))) throw notAList();
  for (const entry of entries) {
    const isSheet = /worksheets\/[^/]+\.xml$/i.test(entry.name);
    if (isSheet && entry.sizeBytes <= MAX_UNPACKED_BYTES) await refuseLongSheet(zip, entry);
  }
  if (entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > MAX_UNPACKED_BYTES) {
    throw new Problem(
      'bad-input',
      'This workbook is too large to open',
      'Copy the list into a new workbook, or save it as CSV. A list can have 20,000 rows.',
    );
  }
}

function textOf(value: CellValue | undefined): string {
  if (typeof value === 'string') return value.replaceAll('\0', '');
  // A spreadsheet shows 15 digits, and so 0.3 where it holds 0.30000000000000004.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (!value) return '';
  // A sheet's dates have no time zone, and the library gives them in UTC.
  const written = (value.toJSON() as string | null) ?? '#VALUE!';
  const [day, time] = [written.slice(0, 10), written.slice(11, 16)];
  if (day < '1900-01-01') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function sheetOf({ name, rows, merges = [] }: Worksheet): Sheet {
  const texts = rows.map((row) => Array.from(row, textOf));
  const isFilled = texts.map((row) => row.some(Boolean));
  // A room or a trade that is merged down several rows belongs to each of them.
  for (const { startRow, endRow, startCol } of merges) {
    for (let row = startRow + 1; row <= Math.min(endRow, texts.length - 1); row++) {
      if (isFilled[row] && texts[startRow]![startCol]) {
        texts[row]![startCol] = texts[startRow]![startCol]!;
      }
    }
  }
  return { name, rows: texts.flatMap((cells, index) => rowOf(index + 1, cells) ?? []) };
}

export async function readWorkbook(file: ByteSource): Promise<Sheet[]> {
  try {
    await refuseUnfit(file);
    const { sheets } = await readXlsx(await file.read(0, file.sizeBytes));
    return sheets.map((sheet) => {
      const isHidden = sheet.hidden || sheet.veryHidden;
      return { ...sheetOf(sheet), ...(isHidden && { name: `${sheet.name} (hidden)` }) };
    });
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Problem(
      'bad-input',
      'This workbook can’t be read',
      'It may be damaged or only partly downloaded. Save it again as XLSX or CSV.',
    );
  }
}

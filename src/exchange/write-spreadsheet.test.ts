import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { anItem, aPlan, aSnapshot, REPORT_OPTIONS } from '../../test/support/report-fixtures';
import { itemTable } from './item-table';
import { writeSpreadsheets } from './write-spreadsheet';

const RISKY = ['=SUM(A1)', '+61 7 5550 0000', '-5 mm', '@site', "'=1", '=1\n+2'];

const write = async (items, format, options = {}) => {
  const snapshot = aSnapshot(items, [aPlan({ name: 'Ground' })]);
  const table = itemTable(snapshot, { ...REPORT_OPTIONS, ...options }, new Date(2027, 0, 6));
  return (await writeSpreadsheets([table], format))[0];
};
const xlsxRows = async (...request) =>
  readSheet(Buffer.from(await write(request[0], 'xlsx', request[1])), { trim: false });
const csvRows = async (items) =>
  Papa.parse(new TextDecoder().decode(await write(items, 'csv')), {
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
const titled = (titles) => titles.map((title, index) => anItem(index + 1, { title }));

test('a workbook has real numbers and dates, on the local day', async () => {
  const item = anItem(7, {
    title: 'Door sticks',
    trade: 'Carpenter',
    priority: 'high',
    status: 'complete',
    dueDate: '2027-02-01',
    completedAt: new Date(2027, 0, 5, 23, 30).toISOString(),
    createdAt: new Date(2027, 0, 4, 0, 30).toISOString(),
    placement: { planId: 'plan', at: { x: 0.5, y: 0.5 } },
  });
  const [headings, row] = await xlsxRows([item]);

  expect(Object.fromEntries(headings.map((heading, at) => [heading, row[at]]))).toEqual({
    Number: 7,
    Title: 'Door sticks',
    Description: null,
    'Location note': null,
    Trade: 'Carpenter',
    Priority: 'High',
    Status: 'Complete',
    'Due date': new Date('2027-02-01'),
    Completed: new Date('2027-01-05'),
    Created: new Date('2027-01-04'),
    Plan: 'Ground',
    Photos: 0,
  });
});

test('it holds the chosen items alone, in the order of the report', async () => {
  const trades = ['Tiler', 'Painter', 'Roofer', 'Painter'];
  const items = trades.map((trade, index) => anItem(index + 1, { trade }));
  const rows = await xlsxRows(items, { trades: ['tiler', 'painter'], order: 'trade' });
  expect(rows.slice(1).map(([number]) => number)).toEqual([2, 4, 1]);
});

test('text stays text in a workbook', async () => {
  const titles = [...RISKY, '007', '3/4', '#N/A', 'TRUE', '<5 mm & "rising"'];
  const rows = await xlsxRows(titled(titles));
  expect(rows.slice(1).map((row) => row[1])).toEqual(titles);

  const parts = unzipSync(await write(titled(titles), 'xlsx'));
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]|t="[eb]"/);
});

test('a control character cannot break a workbook, nor can text be taken for one', async () => {
  const parts = unzipSync(await write(titled(['a\u0001b', '_x0041_']), 'xlsx'));
  const strings = strFromU8(parts['xl/sharedStrings.xml']);
  expect(strings).toContain('a_x0001_b');
  expect(strings).toContain('_x005F_x0041_');
});

test('a CSV file disarms formulas, has ISO dates and is marked as UTF-8', async () => {
  const items = titled(RISKY).map((item) => ({ ...item, dueDate: '2027-02-01' }));
  const rows = (await csvRows(items)).slice(1);

  expect(rows.map((row) => row[1])).toEqual(RISKY.map((title) => `'${title}`));
  expect(rows[0][7]).toBe('2027-02-01');
  expect([...(await write(items, 'csv')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('any title comes back from both formats', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'",;\n <&'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const title = fc.string({ unit }).map((text) => `A${text}`);
  await fc.assert(
    fc.asyncProperty(fc.array(title, { maxLength: 8 }), async (titles) => {
      for (const rows of [await xlsxRows(titled(titles)), await csvRows(titled(titles))]) {
        expect(rows.slice(1).map((row) => row[1])).toEqual(titles);
      }
    }),
    { seed: 6, numRuns: 30 },
  );
});

test('a flag is a date and a reply is text, in columns that only a list with them has', async () => {
  const reportedAt = new Date(2027, 0, 5, 23, 30).toISOString();
  const standings = new Map([['item-2', { trade: 'Tiler', reportedAt, note: '=Готово' }]]);
  const table = itemTable(aSnapshot(titled(['A', 'B'])), REPORT_OPTIONS, new Date(), standings);
  const rows = await readSheet(Buffer.from((await writeSpreadsheets([table], 'xlsx'))[0]));

  expect(rows.map((row) => row.slice(-2))).toEqual([
    ['Reported fixed', 'Reply'],
    [null, null],
    [new Date('2027-01-05'), '=Готово'],
  ]);
});

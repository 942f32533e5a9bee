import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { aReading, aRental, aRoom } from '../../test/support/rental-fixtures';
import { anItem, REPORT_OPTIONS } from '../../test/support/report-fixtures';
import { checklistTables } from './checklist-tables';
import { itemTable } from './item-table';
import { writeSpreadsheets } from './write-spreadsheet';

const EXIT = aRental(
  [anItem(4, { locationNote: 'Hall, Walls', closingNote: 'Asked for' })],
  {
    rooms: [
      aRoom('Hall', { Walls: ['damaged'], Floor: null }, { note: '=Damp' }),
      aRoom('Study', { Doors: [] }),
    ],
    readings: [aReading('meter', 'Gas', '0150'), aReading('key', 'Door keys', '2')],
  },
  {
    rooms: [aRoom('Hall', { Walls: [], Floor: ['dirty'] })],
    readings: [aReading('meter', 'Gas', '0100'), aReading('key', 'Door keys', '3')],
  },
);

function write(format, options) {
  const request = [EXIT, { ...REPORT_OPTIONS, ...options }, new Date()];
  return writeSpreadsheets([itemTable(...request), ...checklistTables(...request)], format);
}

test('a rental workbook has a tenant’s words, and sheets for the checklist and the readings', async () => {
  const [file] = await write('xlsx', { compare: true });
  const sheet = (name) => readSheet(Buffer.from(file), name);
  const day = new Date('2028-01-05');
  const [headings, item] = await sheet('Items');

  expect(headings.join()).toBe(
    'Number,Title,Description,Location note,Priority,Status,Repaired,Created,Plan,Photos,Since entry,Repair note',
  );
  expect(item).toContain('Noted');
  expect((await sheet('Checklist')).slice(1)).toEqual([
    ['Hall', 'Walls', 'Yes', 'No', 'Yes', 'Fine', 'New', '4', '=Damp', day],
    ['Hall', 'Floor', ...Array(3).fill('Not inspected'), 'Dirty', 'Not checked', null, null, day],
    ['Study', 'Doors', 'Yes', 'Yes', 'Yes', 'Not inspected', 'No earlier record', null, null, day],
  ]);
  expect((await sheet('Readings')).slice(1)).toEqual([
    ['Meter readings', 'Gas', '0150', '0100', '50 used', day],
    ['Keys', 'Door keys', 2, 3, '1 fewer', day],
  ]);
});

test('as CSV each table is a file, with only the chosen rooms', async () => {
  const [, checklist, ...others] = await write('csv', { rooms: ['study'] });
  const { data } = Papa.parse(new TextDecoder().decode(checklist), { skipEmptyLines: true });

  expect(data.map(String)).toEqual([
    'Room,Part,Clean,Undamaged,Working,Item numbers,Room note,Visit date',
    'Study,Doors,Yes,Yes,Yes,,,2028-01-05',
  ]);
  expect(others).toEqual([]);
  expect(await write('csv', {})).toHaveLength(3);
  expect(await write('csv', { includeChecklist: false })).toHaveLength(1);
});

import fc from 'fast-check';
import { itemsOf } from '../../../test/support/lists';
import { aReading, aRental, aRoom } from '../../../test/support/rental-fixtures';
import { anItem, aPlan, aSnapshot, REPORT_OPTIONS } from '../../../test/support/report-fixtures';
import { PROJECT, testStore } from '../../../test/support/test-store';
import { calendarDayOf } from '../../domain/dates';
import { ITEM_LIMITS, itemFieldsSchema } from '../../domain/item';
import { shownAs } from '../../domain/words';
import { checklistTables } from '../checklist-tables';
import { itemTable } from '../item-table';
import { writeSpreadsheets } from '../write-spreadsheet';

const AWKWARD = [
  ...'=+-@\'",;|\t\n\r <&#\u00a0\u0001',
  ...['\r\n', '_x0041_', '#N/A', 'n/a', 'TRUE', '007', '3/4/20', '44095', '="1"', 'Title', 'Total'],
];
const text = (limit: number) =>
  fc
    .oneof(
      {
        weight: 9,
        arbitrary: fc.string({
          maxLength: 6,
          unit: fc.oneof(
            fc.constantFrom(...AWKWARD),
            fc.string({ unit: 'grapheme', maxLength: 1 }),
          ),
        }),
      },
      { weight: 1, arbitrary: fc.constantFrom('=', 'é', '👨‍🔬').map((unit) => unit.repeat(limit)) },
    )
    .map((typed) => typed.replaceAll('\0', '').trim());
const moment = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});
const item = fc
  .record({
    ...Object.fromEntries(
      Object.entries(ITEM_LIMITS).map(([field, limit]) => [field, text(limit)]),
    ),
    closingNote: text(1000),
    priority: fc.constantFrom('low', 'normal', 'high'),
    dueDate: fc.option(moment.map(calendarDayOf)),
    createdAt: moment.map((date) => date.toISOString()),
    completedAt: fc.option(
      moment.map((date) => date.toISOString()),
      { freq: 2 },
    ),
    placement: fc.option(fc.constant({ planId: 'plan', at: { x: 0.5, y: 0.5 } })),
  })
  .map((fields) => ({ ...fields, status: fields.completedAt ? 'complete' : 'open' }))
  .filter(({ title }) => title !== '');

const essence = (item) => ({
  ...itemFieldsSchema.parse(item),
  days: [item.createdAt, item.completedAt].map((at) => at && calendarDayOf(new Date(at))),
});

const exported = (snapshot, format) => {
  const request = [snapshot, REPORT_OPTIONS, new Date()];
  return writeSpreadsheets([itemTable(...request), ...checklistTables(...request)], format);
};
const CHECKLIST = {
  rooms: [aRoom('Hall', { Walls: [], Floor: null })],
  readings: [aReading('meter', 'Gas', '1')],
};

test.each([
  ['csv', 'defects'],
  ['xlsx', 'defects'],
  ['csv', 'rental'],
  ['xlsx', 'rental'],
])('our own %s export (%s) comes back equal', async (format, kind) => {
  const { store } = await testStore();
  await fc.assert(
    fc.asyncProperty(fc.array(item, { minLength: 1, maxLength: 6 }), async (fields) => {
      const items = fields.map((item, index) => shownAs(kind, anItem(index + 1, item)));
      const snapshot = kind === 'rental' ? aRental(items, CHECKLIST) : aSnapshot(items);
      const [file] = await exported(
        { ...snapshot, plans: [aPlan()], baseline: { inspectionDate: '2026-01-05' } },
        format,
      );
      const projectId = await store.createProject(PROJECT);

      await store.addItems(projectId, await itemsOf(file));

      expect((await store.snapshot(projectId)).items.map(essence)).toEqual(items.map(essence));
    }),
    { seed: 7, numRuns: kind === 'rental' ? 15 : 40 },
  );
});

test('a trade’s reply does not join the description', async () => {
  const sent = anItem(1, { description: 'By the door' });
  const standings = new Map([[sent.id, { reportedAt: '2027-01-06T09:00:00Z', note: 'Done it' }]]);
  const table = itemTable(aSnapshot([sent]), REPORT_OPTIONS, new Date(), standings);
  const [file] = await writeSpreadsheets([table], 'csv');
  expect(await itemsOf(file)).toMatchObject([{ description: 'By the door', status: 'open' }]);
});

test('the checklist of a record with no items is not taken for a list', async () => {
  const [file] = await exported(aRental([], CHECKLIST), 'xlsx');
  await expect(itemsOf(file)).rejects.toThrow('This list has no rows');
});

import { nodeFonts } from '../../test/support/node-fonts';
import { aRental, aRoom } from '../../test/support/rental-fixtures';
import { plainJpeg, readReport, REPORT_OPTIONS } from '../../test/support/report-fixtures';
import { PROJECT, testStore } from '../../test/support/test-store';
import { findUnprintable } from './unprintable';

const ARROW = {
  kind: 'arrow',
  points: [
    [0.1, 0.1],
    [0.9, 0.9],
  ],
};
const PHOTO_WIDTHS = { kitchen: 100, study: 110, meter: 120, kitchenAtExit: 130 };
const linesOf = ({ text }) => text.split('\n').map((line) => line.trim());
const widthsIn = ({ pages }) => pages.flatMap(({ images }) => images.map(({ widthPx }) => widthPx));
let report;

beforeAll(async () => {
  const { store, files, newDraft, newPhoto } = await testStore();
  const id = await store.createProject({
    ...PROJECT,
    kind: 'rental',
    client: 'Lettings',
    preparedBy: 'Flat 3',
  });
  const outline = (name) => ({ name, parts: 'Walls\nFloor\nOven' });
  await store.addRooms(id, ['Kitchen', 'Study', 'Shed'].map(outline));
  const { rooms, readings } = await store.getChecklist(id);
  const [kitchen, study, shed] = rooms.map((room) => room.id);
  const answer = (room, answers) =>
    store.answerParts(
      id,
      room,
      Object.entries(answers).map(([name, faults]) => ({ name, faults })),
    );
  const read = (name, value) =>
    store.setReading(id, readings.find((one) => one.name === name).id, value);
  async function photograph(room, width, fields = {}) {
    const printKey = store.newFileKey('jpg');
    await files.write(printKey, await plainJpeg(width, 75));
    await store.addOverviewPhoto(id, room, { ...(await newPhoto()), printKey, ...fields });
  }

  await answer(kitchen, { Walls: ['damaged'], Floor: [] });
  await answer(study, { Walls: ['dirty'], Floor: [], Oven: [] });
  await answer(shed, { Walls: ['broken'] });
  await store.setRoomNote(id, kitchen, '墙面 was wet');
  await photograph(kitchen, PHOTO_WIDTHS.kitchen, {
    takenAt: '2027-01-06T09:30:00',
    markup: { marks: [ARROW], caption: 'Από την πόρτα' },
  });
  await photograph(study, PHOTO_WIDTHS.study);
  await photograph(null, PHOTO_WIDTHS.meter);
  await read('Gas', '0100');
  await read('Door keys', '3');
  const scuff = {
    title: 'Scuff',
    locationNote: 'Kitchen, Walls',
    trade: 'Painter',
    dueDate: '2026-01-01',
  };
  await store.saveItem(newDraft(id, scuff));
  await store.saveItem(newDraft(id, { title: 'Dent', locationNote: 'Study', priority: 'high' }));
  await store.addSignature(id, { party: 'tenant', name: 'First tenant', path: 'M0 0L600 300' });
  const entry = await store.snapshot(id);

  await store.startVisit(id, { inspectionDate: '2028-01-06', preparedBy: 'Flat 3' });
  await answer(kitchen, { Walls: ['dirty', 'damaged'], Floor: ['dirty'], Oven: ['broken'] });
  await answer(study, { Walls: [], Floor: [] });
  await store.deleteRoom(id, shed);
  await photograph(kitchen, PHOTO_WIDTHS.kitchenAtExit);
  await read('Gas', '0150');
  await read('Door keys', '2');
  await store.saveItem(newDraft(id, { title: 'Stain', locationNote: 'Kitchen, Floor' }));
  const exit = await store.snapshot(id);
  report = (options = {}) =>
    readReport(
      options.compare ? exit : entry,
      {},
      { title: 'Condition report', ...options },
      { files },
    );
});

test('an entry record has every room and reading, in a tenant’s words', async () => {
  const pdf = await report();
  const pageOf = (title) => pdf.bookmarks.find((bookmark) => bookmark.title === title).page;

  expect(pdf.bookmarks.map(({ title }) => title).join('|')).toBe(
    'Room by room|Kitchen|Study|Shed|Meters, keys and alarms|Items|1. Scuff|2. Dent|Signatures',
  );
  expect(linesOf(pdf)).toEqual(
    expect.arrayContaining([
      'An attachment to the official form',
      'Part Clean Undamaged Working Items Page',
      `Walls Yes No Yes 1. Scuff ${pageOf('1. Scuff')}`,
      'Floor Yes Yes Yes',
      'Oven Not inspected',
      `Elsewhere 2. Dent ${pageOf('2. Dent')}`,
      '墙面 was wet',
      'Από την πόρτα',
      '6 Jan 2027, 09:30',
      'Visit of 6 Jan 2027',
      'Gas 0100',
      'Door keys 3',
      'Smoke alarm Not recorded',
    ]),
  );
  expect(pdf.text).not.toMatch(/defect|trade|painter|due|client|\bopen\b|complete|legal|tamper/i);
  expect(pdf.pages[1].links.map(({ page }) => page)).toEqual(['1. Scuff', '2. Dent'].map(pageOf));
  expect(pdf.pages[1].structure.join(' ')).toMatch(
    /^Document H2 H3 Table TR( TH){6}( TR( TD){6}){3} P P Figure/,
  );
  expect(widthsIn(pdf)).toEqual([PHOTO_WIDTHS.kitchen, PHOTO_WIDTHS.study, PHOTO_WIDTHS.meter]);

  const [{ x, y, width, height }] = pdf.pages[1].images;
  const pixels = pdf.render(2, 4);
  const middle =
    (Math.round((y + height / 2) * 4) * pixels.width + Math.round((x + width / 2) * 4)) * 4;
  expect([...pixels.data.subarray(middle, middle + 3)]).toEqual([0xd8, 0x1e, 0x12]);
});

test('a party that has not signed gets lines to sign on paper', async () => {
  const { text } = await report();
  expect(text.replace(/\s+/g, ' ')).toContain(
    'Signatures Tenant First tenant 6 January 2027 Landlord or agent Signature Name Date',
  );
});

test('a comparison leads with what is new or worse, and says what was not checked', async () => {
  const pdf = await report({ compare: true });
  const lines = linesOf(pdf.pages[1]).map((line) =>
    line.replace(/(New|Worse|fewer|record) \d$/, '$1'),
  );

  expect(
    lines.slice(0, lines.indexOf('Items 1, 2') + 1).filter((line) => !/^(Where|No\.) /.test(line)),
  ).toEqual([
    'What has changed',
    'New or worse on the checklist',
    'Kitchen, Walls Damaged Dirty, damaged Worse',
    'Kitchen, Floor Fine Dirty New',
    'Door keys 3 2 1 fewer',
    'New or worse items',
    '3 Stain Kitchen, Floor New',
    'Faults with no earlier record',
    'Kitchen, Oven Not inspected Not working No earlier record',
    'Not checked at this visit',
    'Study Oven',
    'Shed Every part',
    'Meters, keys and alarms Electricity; Water; Mailbox keys; Remotes and fobs; Smoke alarm',
    'Items 1, 2',
  ]);
  expect(linesOf(pdf)).toEqual(
    expect.arrayContaining([
      'Walls Dirty Fine Repaired',
      'Walls Not working Not inspected Not checked',
      'Gas 0100 0150 50 used',
      '墙面 was wet',
    ]),
  );

  const { images, texts } = pdf.pages.find((page) => page.images.length > 0);
  expect(images.slice(0, 2)).toMatchObject([
    { widthPx: PHOTO_WIDTHS.kitchen },
    { widthPx: PHOTO_WIDTHS.kitchenAtExit, y: images[0].y },
  ]);
  ['Entry, 6 January 2027', 'This visit, 6 January 2028'].forEach((name, side) =>
    expect(texts.find(({ text }) => text === name).x).toBeCloseTo(images[side].x, -1),
  );
});

test.each([{ rooms: ['study'] }, { rooms: ['study'], compare: true }, { priorities: ['high'] }])(
  'narrowed by %j, it holds nothing of the other rooms',
  async (options) => {
    const pdf = await report(options);
    expect(pdf.text).toContain('This is not the whole record.');
    expect(pdf.text + pdf.decompressed()).not.toMatch(/Kitchen|Shed|Scuff|Stain|Door keys|was wet/);
    expect(widthsIn(pdf)).toEqual([PHOTO_WIDTHS.study]);
  },
);

test('without its checklist, it says that it is not the whole record', async () => {
  const { text, bookmarks } = await report({ includeChecklist: false });
  expect(bookmarks[0].title).toBe('Items');
  expect(text).toContain('This is not the whole record. The checklist is left out.');
});

test('a record with rooms and no items is not called empty', async () => {
  const { text } = await readReport(aRental([], { rooms: [aRoom('Hall', { Walls: [] })] }));
  expect(text).toContain('Walls Yes Yes Yes');
  expect(text).not.toContain('no items');
  expect((await readReport(aRental([], {}))).text).toContain('Report has no items.');
});

test('characters that no font has are named wherever the checklist prints them', async () => {
  const snapshot = aRental(
    [],
    { rooms: [aRoom('ᚠ', { ᚢ: [] })] },
    { rooms: [aRoom('ᚠ', { ᚢ: [] }, { note: 'ᚦ' })] },
  );
  const find = (options) => findUnprintable(snapshot, { ...REPORT_OPTIONS, ...options }, nodeFonts);
  expect(await find({})).toEqual(['ᚠ', 'ᚢ']);
  expect(await find({ compare: true })).toContain('ᚦ');
  expect(await find({ includeChecklist: false })).toEqual([]);
});

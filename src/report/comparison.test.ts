import {
  anItem,
  aPhoto,
  aSnapshot,
  plainJpeg,
  readReport,
  REPORT_OPTIONS,
} from '../../test/support/report-fixtures';
import { ordersByTrade } from '../domain/report-batch';
import { itemTable } from '../exchange/item-table';
import { chooseContent } from './content';

const VISITS = {
  visit: { id: 'exit', number: 2, inspectionDate: '2028-01-06', closedAt: null },
  baseline: { id: 'entry', number: 1, inspectionDate: '2027-01-06' },
  removedItems: [{ number: 9 }],
};
const COMPLETE = { status: 'complete', completedAt: '2028-01-06T12:00:00.000Z' };
const OLD_PHOTO = { ...aPhoto('old', 400, 300), visitDay: '2027-01-06', visitNumber: 1 };

function seenBefore(number, fields = {}, then = {}) {
  const item = anItem(number, { title: `Mark ${number}`, ...fields });
  return {
    ...item,
    earlier: {
      title: item.title,
      description: item.description,
      status: 'open',
      photos: [],
      ...then,
    },
  };
}

const stored = async () => ({ old: await plainJpeg(400, 300), now: await plainJpeg(200, 150) });

test('a comparison leads with what is new or worse, and says what was not checked or is gone', async () => {
  const items = [
    seenBefore(1, COMPLETE),
    seenBefore(2, { outcome: 'same' }, { description: 'About 2 mm' }),
    seenBefore(3),
    seenBefore(4, { outcome: 'worse' }),
    anItem(5, { title: 'Mark 5' }),
  ];
  const { pages, text, bookmarks } = await readReport(
    { ...aSnapshot(items), ...VISITS },
    {},
    { compare: true },
  );

  expect(bookmarks.map(({ title }) => title).join()).toBe(
    'New,5. Mark 5,Worse,4. Mark 4,Not checked,3. Mark 3,Not fixed,2. Mark 2,Fixed,1. Mark 1',
  );
  expect(pages[0].text).toContain('Not checked at this visit: item 3.');
  expect(pages[0].text).toContain('since the earlier visit: item 9.');
  expect(text).toContain('About 2 mm');

  const narrowed = await readReport(
    { ...aSnapshot(items), ...VISITS },
    {},
    { compare: true, includeComplete: false },
  );
  expect(narrowed.text).not.toContain('item 9');
});

test.each([
  [{ compare: true }, {}, ['Earlier visit, 6 January 2027', 'This visit, 6 January 2028']],
  [{}, { isAfter: true }, ['Before', 'After']],
])(
  'with %j, photos stand side by side under their names, each dated',
  async (options, stage, names) => {
    const photos = [{ ...aPhoto('now', 400, 300, '2028-01-06T09:30:00'), ...stage }];
    const item = seenBefore(
      1,
      { ...COMPLETE, photos, closingNote: 'Filled ⌀ 5' },
      { photos: [OLD_PHOTO] },
    );
    const { images, texts, text } = (
      await readReport({ ...aSnapshot([item]), ...VISITS }, await stored(), options)
    ).pages[1];

    expect(images.map(({ widthPx }) => widthPx)).toEqual([400, 200]);
    expect(images[0].y).toBeCloseTo(images[1].y);
    names.forEach((name, side) =>
      expect(texts.find((one) => one.text === name).x).toBeCloseTo(images[side].x, -1),
    );
    for (const words of ['Visit of 6 Jan 2027', '6 Jan 2028, 09:30', 'Filled ⌀ 5'])
      expect(text).toContain(words);
  },
);

test('only the entry’s photos stand under its name, and a later item says when it was noted', async () => {
  const between = { ...aPhoto('now', 400, 300), visitDay: '2027-07-01', visitNumber: 2 };
  const items = [
    seenBefore(1, { outcome: 'same' }, { photos: [OLD_PHOTO, between] }),
    seenBefore(2, { outcome: 'same' }, { photos: [between], notedOn: '2027-07-01' }),
  ];
  const snapshot = { ...aSnapshot(items, [], { kind: 'rental' }), ...VISITS };
  const { pages, text } = await readReport(snapshot, await stored(), { compare: true });

  expect(pages.flatMap(({ images }) => images)).toHaveLength(3);
  const [added, old] = text.split('Mark 2').at(-1).split('Mark 1');
  expect(added).toContain('At the visit of 1 July 2027');
  expect(added).not.toContain('Entry,');
  expect(old).toMatch(/Entry, 6 January 2027.*This visit.*Earlier visit, 1 July 2027/s);
});

test('photos of one date stand apart if they are of another visit, or of a repair', async () => {
  const photos = [OLD_PHOTO, { ...OLD_PHOTO, visitNumber: 2 }, { ...OLD_PHOTO, isAfter: true }];
  const snapshot = {
    ...aSnapshot([seenBefore(1, {}, { photos })], [], { kind: 'rental' }),
    ...VISITS,
  };
  const { text } = await readReport(snapshot, await stored(), { compare: true });

  expect(text.split('Mark 1').at(-1)).toMatch(
    /Entry, 6 Jan.*Earlier visit, 6 Jan.*After repair, 6 Jan/s,
  );
});

test('a closed visit’s items are overdue as they were on the day that it closed', async () => {
  const items = Array.from({ length: 13 }, (_, at) =>
    anItem(at + 1, { trade: `Trade ${at}`, dueDate: at === 0 ? '2027-01-10' : '2027-03-01' }),
  );
  const visit = { ...VISITS.baseline, closedAt: '2027-02-01T12:00:00.000Z' };
  const snapshot = { ...aSnapshot(items), visit };
  const now = new Date(2028, 0, 6);
  const { text } = await readReport(snapshot, {}, {}, { now });
  // Once in the summary, and once in its own block.
  expect(text.match(/overdue/gi)).toHaveLength(2);

  const options = { ...REPORT_OPTIONS, overdueOnly: true };
  expect(chooseContent(snapshot, options, now).items).toHaveLength(1);
  expect(itemTable(snapshot, options, now).rows).toHaveLength(1);
  expect(ordersByTrade(snapshot, options, now)).toHaveLength(1);
});

test('a signature says so if the record was changed after it', async () => {
  const signature = { name: 'The agent', path: 'M0 0L600 300', signedOn: '2027-01-06' };
  const signatures = [{ ...signature, isOutdated: true }, signature];
  const { text } = await readReport({ ...aSnapshot([]), signatures });
  expect(text.match(/The record was changed/g)).toHaveLength(1);
});

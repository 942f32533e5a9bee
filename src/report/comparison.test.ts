import {
  anItem,
  aPhoto,
  aSnapshot,
  plainJpeg,
  readReport,
} from '../../test/support/report-fixtures';

const VISITS = {
  visit: { id: 'exit', number: 2, inspectionDate: '2028-01-06', closedAt: null },
  previousVisit: { id: 'entry', number: 1, inspectionDate: '2027-01-06' },
  removedItems: [{ number: 9 }],
};
const COMPLETE = { status: 'complete', completedAt: '2028-01-06T12:00:00.000Z' };
const OLD_PHOTO = { ...aPhoto('old', 400, 300), visitDay: '2027-01-06' };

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

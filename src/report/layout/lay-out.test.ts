import fc from 'fast-check';
import {
  anItem,
  aPhoto,
  aPlan,
  aSnapshot,
  plainJpeg,
  readReport,
} from '../../../test/support/report-fixtures';
import { expectTidy, SHAPES, text } from '../../../test/support/tidy-report';

const project = fc.record({
  fields: fc.record({
    name: text(70).map((name) => `Site ${name}`),
    address: text(200),
    client: text(100),
    preparedBy: text(100),
    notes: text(1000),
  }),
  options: fc.record({
    title: text(110).map((title) => `Report ${title}`),
    includeComplete: fc.boolean(),
    order: fc.constantFrom('number', 'trade', 'room'),
    paper: fc.constantFrom('a4', 'letter'),
    priorities: fc.constantFrom([], [], ['normal']),
    photoSize: fc.constantFrom('small', 'large'),
  }),
  details: text(300),
  signers: fc.array(text(90), { maxLength: 4 }),
  plans: fc.array(fc.record({ name: text(70), shape: fc.constantFrom(...SHAPES.slice(0, 4)) }), {
    maxLength: 2,
  }),
  items: fc.array(
    fc.record({
      title: text(110),
      description: text(2000),
      locationNote: text(200),
      trade: text(100),
      status: fc.constantFrom('open', 'complete'),
      priority: fc.constantFrom('normal', 'normal', 'high'),
      dueDate: fc.constantFrom(null, '2027-09-30'),
      photos: fc.array(fc.constantFrom(...SHAPES), { maxLength: 4 }),
    }),
    { maxLength: 18, size: 'max' },
  ),
});

function snapshotOf({ fields, plans, items }) {
  return aSnapshot(
    items.map((item, index) =>
      anItem(index + 1, {
        ...item,
        title: `#${index + 1}# ${item.title}`,
        completedAt: item.status === 'complete' ? '2027-09-22T12:00:00Z' : null,
        photos: item.photos.map((shape) => aPhoto(String(shape), ...shape, '2026-09-30T20:08:00')),
        placement: plans[index % 3]
          ? { planId: `${index % 3}`, at: { x: index / 17, y: index % 2 } }
          : null,
      }),
    ),
    plans.map(({ name, shape: [width, height] }, index) =>
      aPlan({ id: `${index}`, name: `Plan ${name}`, sheet: { x: 0, y: 0, width, height } }),
    ),
    fields,
  );
}

const isPlan = ({ widthPx }) => widthPx === 64;

test('any project gives a tidy report with each chosen item once', async () => {
  const stored = { 'plan.jpg': await plainJpeg(64, 48) };
  for (const shape of SHAPES) stored[shape] = await plainJpeg(...shape);

  const isTidy = async (input) => {
    const { includeComplete, priorities, order } = input.options;
    const snapshot = {
      ...snapshotOf(input),
      company: { details: input.details, logo: { fileKey: '200,10', widthPx: 200, heightPx: 10 } },
      signatures: input.signers.map((name) => ({
        name: `By ${name}`,
        path: 'M0 0L600 300',
        signedOn: '2027-01-06',
      })),
    };
    const chosen = snapshot.items.filter(
      ({ status, priority }) =>
        (includeComplete || status === 'open') && (priorities[0] ?? priority) === priority,
    );
    const { pages, bookmarks, text } = await readReport(snapshot, stored, input.options);
    const marked = bookmarks.filter(({ title }) => /#\d+#/.test(title));
    const itemPages = marked[0] ? pages.slice(marked[0].page - 1) : [];
    const names = chosen.map(({ number }) => `#${number}#`);
    expect(names).toEqual(expect.arrayContaining(text.match(/#\d+#/g) ?? []));
    for (const { title, page } of marked)
      expect(pages[page - 1].text).toContain(title.match(/#\d+#/)[0]);

    // The first item may follow the last lines of the summary, each of which is a link.
    const listed = itemPages[0]?.links.filter(({ width }) => width > 500).length;
    const titles = itemPages.flatMap((page) => page.text.match(/#\d+#/g) ?? []).slice(listed);
    expect(order === 'number' ? titles : titles.sort()).toEqual(
      order === 'number' ? names : names.sort(),
    );

    const photos = itemPages.flatMap((page) => page.images).filter((image) => !isPlan(image));
    expect(photos).toHaveLength(chosen.flatMap((item) => item.photos).length);
    for (const { width, height, widthPx, heightPx } of photos) {
      expect(width / height).toBeCloseTo(widthPx / heightPx, 2);
    }

    for (const page of itemPages) {
      // Each heading has its facts, if it has any, on its own page.
      const last = page.text.match(/#\d+#/g)?.at(-1);
      const item = chosen.find(({ number }) => `#${number}#` === last);
      if (item?.dueDate)
        expect(page.text.slice(page.text.indexOf(last))).toContain('September 2027');
    }

    expectTidy(pages, ({ images }) => images.some(isPlan));
  };

  await fc.assert(fc.asyncProperty(project, isTidy), { seed: 6, numRuns: 20, endOnFailure: true });
});

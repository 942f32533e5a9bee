import sharp from 'sharp';
import {
  anItem,
  aPhoto,
  aPlan,
  aSnapshot,
  plainJpeg,
  readReport,
  withTiles,
} from '../../test/support/report-fixtures';
import { aShape } from '../../test/support/shapes';
import { BLANK_PLAN } from '../domain/sketch';

const ARCH_E1 = { x: 0, y: 0, width: 3024, height: 2160 };
const on = (x, y) => ({ planId: 'plan', at: { x, y } });
const numbered = (count, fields = (_index) => ({})) =>
  Array.from({ length: count }, (_, index) => anItem(index + 1, fields(index)));
const touch = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
let stored;

beforeAll(async () => {
  // A blue dot three quarters of the way across and down.
  const drawing =
    '<svg width="2100" height="1500"><circle cx="1575" cy="1125" r="30" fill="blue"/></svg>';
  const picture = await sharp(Buffer.from(drawing))
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  stored = { 'plan.jpg': picture, photo: await plainJpeg(80, 60) };
});

test.each([
  [
    '60 pins in one small room',
    numbered(60, (index) => ({
      placement: on(0.4 + ((index * 7) % 13) / 500, 0.5 + ((index * 5) % 11) / 400),
    })),
  ],
  ['30 pins on one spot in a corner', numbered(30, () => ({ placement: on(1, 0) }))],
  ['6 pins on one spot', numbered(6, () => ({ placement: on(0.5, 0.5) }))],
  [
    '500 pins all over',
    numbered(500, (index) => ({
      placement: on((index * 0.618034) % 1, (index * index * 0.0731) % 1),
    })),
  ],
])(
  '%s each get a label of their own, clear of the others, that links to its item',
  async (_, items) => {
    const { pages, bookmarks } = await readReport(
      aSnapshot(items, [aPlan({ sheet: ARCH_E1 })]),
      stored,
    );
    const pageOfItem = (number) =>
      bookmarks.find(({ title }) => title.startsWith(`${number}. `)).page;
    const planPages = bookmarks
      .filter(({ title }) => /^(Ground|Detail)/.test(title))
      .map(({ page }) => pages[page - 1]);

    const labelled = planPages.flatMap(({ texts, links }) => {
      const heads = links.filter(({ width }) => width < 40);
      expect(heads.flatMap((a, at) => heads.slice(at + 1).filter((b) => touch(a, b)))).toEqual([]);
      return heads.flatMap((head) => {
        const label = texts.find((text) => /^\d+$/.test(text.text) && touch(text, head));
        if (!label) return [];
        expect(label.height).toBeGreaterThan(5.5);
        expect(head.page).toBe(pageOfItem(label.text));
        return Number(label.text);
      });
    });
    expect(labelled.sort((a, b) => a - b)).toEqual(items.map(({ number }) => number));
  },
);

test('a close-up shows the plan at its pin, from a few tiles, and links back to the plan', async () => {
  const plan = await withTiles(aPlan({ sheet: ARCH_E1 }), stored);
  const pdf = await readReport(
    aSnapshot([anItem(1, { placement: on(0.75, 0.75) })], [plan]),
    stored,
  );
  const { images, links, texts } = pdf.pages[2];
  const [closeUp] = links;
  const label = texts.find((text) => text.text === '1' && touch(text, closeUp));
  const { data, width } = pdf.render(3, 4);
  const colourAt = (x, y) =>
    [...data.subarray((Math.round(y * 4) * width + Math.round(x * 4)) * 4).subarray(0, 3)].map(
      (value) => value >> 7,
    );
  const tip = { x: label.x + label.width / 2, y: label.y + label.height / 2 + 11 };

  expect(closeUp.page).toBe(2);
  expect(images.length).toBeLessThanOrEqual(6);
  expect([-6, 6].map((dx) => colourAt(tip.x + dx, tip.y))).toEqual([
    [0, 0, 1],
    [0, 0, 1],
  ]);
  expect([-12, 12].map((dx) => colourAt(tip.x + dx, tip.y))).toEqual([
    [1, 1, 1],
    [1, 1, 1],
  ]);
});

test('the close-up of a drawn plan holds only what is near', async () => {
  const room = (text, x1) =>
    aShape(text, { kind: 'rect', text, x1, x2: x1 + 400, y1: 200, y2: 500 });
  const plan = aPlan({ ...BLANK_PLAN, sheet: { x: 0, y: 0, width: 4000, height: 1000 } });
  const snapshot = {
    ...aSnapshot([anItem(1, { placement: on(0.1, 0.4) })], [plan]),
    shapes: { plan: [room('Kitchen', 200), room('Garage', 3000)] },
  };
  const { text } = (await readReport(snapshot)).pages[2];
  expect(text.match(/Kitchen|Garage/g)).toEqual(['Kitchen']);
});

test('a longer report has a summary whose page numbers and links are right', async () => {
  const items = numbered(50, (index) => ({
    description: 'word '.repeat(index * 7),
    dueDate: index ? null : '2027-01-05',
  }));
  const { pages } = await readReport(aSnapshot(items));
  const rows = pages
    .slice(1, 3)
    .flatMap(({ text }) => [...text.matchAll(/^\d+ (Defect \d+) .* (\d+)$/gm)]);

  expect(rows).toHaveLength(50);
  // One table runs over both pages, each with its own heading row.
  const tagged = pages.slice(1, 3).flatMap(({ structure }) => structure);
  const countOf = (type) => tagged.filter((tag) => tag === type).length;
  expect(['Table', 'TR', 'TD'].map(countOf)).toEqual([2, 52, 50 * 7]);
  expect(rows[0][0]).toContain('5 Jan 2027 Overdue');
  expect(pages.slice(1, 3).flatMap(({ links }) => links.map(({ page }) => page))).toEqual(
    rows.map(([, , page]) => Number(page)),
  );
  for (const [, title, page] of rows)
    expect(pages[page - 1].text).toContain(`${title} Normal priority`);
});

test('a report for one trade holds nothing of the others, and says that it is not the whole list', async () => {
  const items = [
    anItem(1, { trade: 'Painter', placement: on(0.2, 0.2) }),
    anItem(77, {
      trade: 'Tiler',
      placement: { ...on(0.5, 0.5), planId: 'roof' },
      photos: [aPhoto('photo', 80, 60)],
    }),
    anItem(88, { trade: 'Tiler', placement: on(0.6, 0.6) }),
  ];
  const pdf = await readReport(
    aSnapshot(items, [aPlan({ id: 'roof', name: 'Roof' }), aPlan()]),
    stored,
    { trades: ['painter'] },
  );

  expect(pdf.pages[0].text).toContain('This is not the whole list. Trade: painter.');
  expect(pdf.text).not.toMatch(/77|88|Tiler|Roof/);
  expect(pdf.decompressed()).not.toMatch(/item-77|pin-88|Tiler|Roof/);
  expect(pdf.decompressed()).not.toContain(Buffer.from(stored.photo).toString('latin1'));
});

test('it is grouped under headings and bookmarks, and tagged in reading order', async () => {
  const items = numbered(3, (index) => ({
    locationNote: ['Hall', 'Attic, east', 'hall'][index],
    description: 'Mend it.',
    photos: [aPhoto('photo', 80, 60)],
  }));
  const { pages, bookmarks } = await readReport(aSnapshot(items), stored, { order: 'room' });

  expect(bookmarks.map(({ title }) => title)).toEqual([
    'Attic',
    '2. Defect 2',
    'Hall',
    '1. Defect 1',
    '3. Defect 3',
  ]);
  expect(pages[0].structure).toContain('H1');
  expect(pages[1].structure.filter((type) => type !== 'P').join(' ')).toBe(
    'Document H2 H3 Figure H2 H3 Figure H3 Figure',
  );
});

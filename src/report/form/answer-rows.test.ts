import fc from 'fast-check';
import { fillWithPdfium } from '../../../test/support/fill-with-pdfium';
import { nodeFonts } from '../../../test/support/node-fonts';
import { readPdf } from '../../../test/support/read-pdf';
import {
  anItem,
  aPhoto,
  aSnapshot,
  filesIn,
  plainJpeg,
  REPORT_OPTIONS,
  reportOf,
} from '../../../test/support/report-fixtures';
import { estimateReport } from '../estimate';

const PAINTER = { trades: ['Painter'] };
const ITEMS = [
  anItem(1, { trade: 'Painter' }),
  anItem(2, { trade: 'Painter', status: 'complete' }),
  anItem(3, { trade: 'Tiler' }),
  anItem(4),
];

async function formOf(...request: Parameters<typeof reportOf>) {
  const { bytes } = await reportOf(...request);
  return { ...(await readPdf(bytes)), widgets: (await fillWithPdfium(bytes, {})).widgets };
}

test('a trade’s report has a box and a note for each open item, and says what to do', async () => {
  const { widgets, pages } = await formOf(aSnapshot(ITEMS), {}, PAINTER);
  expect(widgets.map(({ label }) => label)).toEqual(['Item 1: Fixed', 'Item 1: Note']);
  expect(pages.map(({ text }) => /Save this PDF and\ssend it back/.test(text))).toEqual([
    true,
    true,
  ]);
});

test.each([
  ['every trade', {}, {}],
  ['two trades', { trades: ['Painter', 'Tiler'] }, {}],
  ['items with no trade', { trades: [''] }, {}],
  ['complete items', { ...PAINTER, includeOpen: false }, {}],
  ['a rental', PAINTER, { kind: 'rental' }],
])('a report of %s has no form', async (_, options, project) => {
  const { decompressed, text } = await formOf(aSnapshot(ITEMS, [], project), {}, options);
  expect(decompressed()).not.toContain('AcroForm');
  expect(text).not.toContain('send it back');
});

test('the report of a closed visit has no form', async () => {
  const snapshot = aSnapshot(ITEMS);
  const visit = { ...snapshot.visit, closedAt: '2027-01-06T00:00:00.000Z' };
  expect((await formOf({ ...snapshot, visit }, {}, PAINTER)).widgets).toEqual([]);
});

test('a field is on a page that names its item, and covers nothing', async () => {
  const stored = { photo: await plainJpeg(80, 60) };
  const sizes = fc.array(fc.tuple(fc.constantFrom(0, 20, 400), fc.nat(4)), {
    minLength: 5,
    maxLength: 12,
  });
  for (const [run, sample] of fc.sample(sizes, { seed: 2, numRuns: 8 }).entries()) {
    const items = sample.map(([words, photos], index) =>
      anItem(index + 1, {
        trade: 'Painter',
        description: 'word '.repeat(words),
        photos: Array(photos).fill(aPhoto('photo', 80, 60)),
      }),
    );
    const { widgets, pages } = await formOf(aSnapshot(items), stored, {
      ...PAINTER,
      photoSize: run % 2 ? 'large' : 'small',
    });
    expect(widgets).toHaveLength(2 * items.length);
    for (const {
      label,
      page,
      rect: [left, bottom, right, top],
    } of widgets) {
      const { text, texts, images, height } = pages[page - 1];
      const [number] = /\d+/.exec(label);
      expect(text).toMatch(new RegExp(`Defect ${number}\\b|Item ${number}, continued`));
      const isUnder = (box) =>
        box.x < right &&
        box.x + box.width > left &&
        box.y < height - bottom &&
        box.y + box.height > height - top;
      expect([...texts, ...images].filter(isUnder)).toEqual([]);
    }
  }
});

test.each([
  [5, 1],
  [240, 1],
  [240, 3],
  [241, 2],
])('the estimate holds for %i items, of which one in %i is open', async (count, step) => {
  const items = Array.from({ length: count }, (_, index) =>
    anItem(index + 1, { trade: 'Painter', status: index % step ? 'complete' : 'open' }),
  );
  const job = {
    files: filesIn({}),
    fonts: nodeFonts,
    now: new Date(),
    limitBytes: 18e6,
    sheetSizes: new Map(),
  };
  const { sizeBytes } = await estimateReport(
    aSnapshot(items),
    { ...REPORT_OPTIONS, ...PAINTER },
    job,
  );
  const whole = await reportOf(aSnapshot(items), {}, PAINTER);
  expect(Math.abs(sizeBytes / whole.sizeBytes - 1)).toBeLessThan(0.15);
});

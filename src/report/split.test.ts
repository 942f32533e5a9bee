import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { nodeFonts } from '../../test/support/node-fonts';
import { readPdf } from '../../test/support/read-pdf';
import { aReading, aRental, aRoom } from '../../test/support/rental-fixtures';
import {
  anItem,
  aPhoto,
  aPlan,
  aSnapshot,
  filesIn,
  plainJpeg,
  REPORT_OPTIONS,
  reportOf,
} from '../../test/support/report-fixtures';
import { splitOrder } from '../domain/report-batch';
import { estimateReport } from './estimate';

const LIMIT = 400_000;
const padded = (jpeg, bytes) => Buffer.concat([jpeg, randomBytes(bytes)]);

/** The files that Share would offer. It checks the estimate, and that each fits. */
async function filesToSend(snapshot, stored, choice = {}) {
  const options = { ...REPORT_OPTIONS, ...choice };
  const job = {
    files: filesIn(stored),
    fonts: nodeFonts,
    now: new Date(),
    limitBytes: LIMIT,
    sheetSizes: new Map(),
  };
  const estimate = await estimateReport(snapshot, options, job);
  const whole = await reportOf(snapshot, stored, options);
  expect(Math.abs(estimate.sizeBytes / whole.sizeBytes - 1)).toBeLessThan(0.15);

  const files = [];
  for (const order of splitOrder({ options }, estimate)) {
    const { bytes } = await reportOf(snapshot, stored, order.options, { part: order.part });
    expect(bytes.length).toBeLessThanOrEqual(LIMIT);
    files.push(await readPdf(bytes));
  }
  return files;
}

test('a rental record’s parts each fit, and hold every room, reading and photo once', async () => {
  // A photo is told from the others by its width.
  const jpegs = await Promise.all(Array.from({ length: 150 }, (_, at) => plainJpeg(100 + at, 100)));
  const plan = await plainJpeg(64, 48);

  const isWhole = async ([roomCount, photosEach, itemCount], compare) => {
    const stored = { 'plan.jpg': plan };
    const widths = [];
    const photos = (length) =>
      Array.from({ length }, () => {
        const width = 99 + widths.push(100 + widths.length);
        stored[width] = padded(jpegs[width - 100], 20_000);
        return { ...aPhoto(`${width}`, width, 100), printBytes: stored[width].length };
      });
    const visit = (faults) => ({
      rooms: Array.from({ length: roomCount }, (_, at) =>
        aRoom(
          `Room ${at}`,
          { Walls: ['dirty'], Floor: faults, Doors: faults, [`Shelf-${at}`]: [] },
          { photos: photos(photosEach) },
        ),
      ),
      readings: [aReading('meter', 'Electricity', '12')],
      readingPhotos: photos(2),
    });
    const items = Array.from({ length: itemCount }, (_, at) =>
      anItem(at + 1, { locationNote: `Room ${at % roomCount}, Walls`, photos: photos(1) }),
    );
    const snapshot = {
      ...aRental(items, visit(['dirty']), compare && visit([])),
      plans: [aPlan()],
    };
    const files = await filesToSend(snapshot, stored, { compare });
    const pages = files.flatMap((file) => file.pages);
    const text = files.map((file) => file.text).join('\n');
    const titles = files.map(({ bookmarks }) => bookmarks.map(({ title }) => title));

    const printed = pages.flatMap(({ images }) => images.map(({ widthPx }) => widthPx));
    expect(printed.filter((width) => width >= 100).sort()).toEqual(widths);
    expect(text.match(/Shelf-\d+|Electricity/g)).toHaveLength(roomCount + 1);
    expect(titles.flat().filter((title) => title === 'Ground floor')).toHaveLength(1);
    expect(pages.flatMap(({ links }) => links).filter(({ page }) => page < 1)).toEqual([]);
    expect(text).not.toMatch(/undefined|no items/);
    for (const [, title, part] of text.matchAll(/(\d+\. Defect \d+) Part (\d+)/g)) {
      expect(titles[part - 1]).toContain(title);
    }
  };

  await isWhole([10, 6, 14], true);
  await isWhole([2, 24, 0], false);
  await isWhole([1, 24, 3], true);
  await isWhole([50, 0, 0], true);
});

describe('a plan that is too large for an email', () => {
  const pinned = [anItem(1, { placement: { planId: 'plan', at: { x: 0.5, y: 0.5 } } })];
  const plan = aPlan({ source: 'pdf', fileKey: 'scan.pdf', pdfPage: 1, thumbnailKey: 'small.jpg' });

  test.each([
    ['its picture', 0, 300],
    ['its thumbnail, if its picture is too large as well', LIMIT, 60],
  ])('prints from %s', async (_, extraBytes, widthPx) => {
    const raw = { width: 900, height: 600, channels: 3 };
    const scan = await sharp(randomBytes(900 * 600 * 3), { raw })
      .jpeg({ quality: 95 })
      .toBuffer();
    const source = new PDFDocument({ size: [600, 400] });
    source.image(scan, 0, 0, { width: 600 }).end();
    const stored = {
      'scan.pdf': new Uint8Array(await buffer(source)),
      'plan.jpg': padded(await plainJpeg(300, 200), extraBytes),
      'small.jpg': await plainJpeg(60, 40),
    };
    const snapshot = aSnapshot(pinned, [plan]);
    expect((await reportOf(snapshot, stored)).sizeBytes).toBeGreaterThan(LIMIT);

    const [{ pages, text }, ...others] = await filesToSend(snapshot, stored);
    expect(pages[1]).toMatchObject({ formCount: 0, images: [{ widthPx }] });
    expect(text).not.toContain('Part 1');
    expect(others).toEqual([]);
  });
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeFiles } from '../../test/support/node-files';
import { readPdf } from '../../test/support/read-pdf';
import {
  anItem,
  aPhoto,
  aPlan,
  aSnapshot,
  plainJpeg,
  readReport,
  reportOf,
} from '../../test/support/report-fixtures';
import { storageFull } from '../domain/problem';

const on = (x, y) => ({ planId: 'plan', at: { x, y } });
const flat = (text) => text.replace(/\s+/g, ' ');
let stored;

beforeAll(async () => {
  stored = {
    'plan.jpg': await plainJpeg(600, 400),
    wide: await plainJpeg(80, 60),
    tall: await plainJpeg(60, 80),
  };
});

describe('a report', () => {
  const snapshot = aSnapshot(
    [
      anItem(1, {
        title: 'Cracked tile',
        description: 'Replace and regrout.',
        locationNote: 'Ensuite',
        trade: 'Tiler',
        priority: 'high',
        dueDate: '2027-02-03',
        placement: on(0.2, 0.2),
        photos: [aPhoto('wide', 80, 60, '2026-01-04T23:30:00+10:00')],
      }),
      anItem(77, {
        title: 'Scuffed door',
        trade: 'Painter',
        status: 'complete',
        completedAt: new Date(2027, 0, 2, 23, 30).toISOString(),
        placement: on(0.5, 0.5),
        photos: [aPhoto('tall', 60, 80)],
      }),
    ],
    [aPlan()],
    { address: '14 High St', client: 'The owner', preparedBy: 'The builder', notes: 'Rainy day.' },
  );

  test('has a cover, a page for the plan and the items, on numbered A4 pages', async () => {
    const { bytes, ...written } = await reportOf(snapshot, stored);
    const pdf = await readPdf(bytes);
    const [cover, plan, items] = pdf.pages;

    expect(written).toEqual({ itemCount: 2, pageCount: 3, sizeBytes: bytes.length });
    expect(pdf.title).toBe('Defect report');
    expect(pdf.decompressed()).toContain('/Lang (en)');
    expect([Math.round(cover.width), Math.round(cover.height)]).toEqual([595, 842]);
    expect(flat(cover.text)).toMatch(
      /Defect report Unit 3 Entry 14 High St Client The owner Prepared by The builder Inspection date 5 January 2027 Report date 6 January 2027 Total 2 Open 1 Complete 1 .* Rainy day\. Ground floor Page 1 of 3/,
    );
    expect(cover.images).toHaveLength(1);
    expect(plan.images[0].width).toBeGreaterThan(510);
    expect(flat(plan.text)).toContain('1 Cracked tile Ensuite Tiler 3 Feb 2027 Open 3');
    expect(flat(items.text)).toContain(
      '1 Cracked tile High priority Open Location Ensuite Plan Ground floor Trade Tiler Due 3 February 2027 Replace and regrout. 4 Jan 2026, 23:30 77 Scuffed door Normal priority Complete Plan Ground floor Trade Painter Completed 2 January 2027 Unit 3 Entry',
    );
  });

  test('holds nothing of complete items when they are left out', async () => {
    const pdf = await readReport(snapshot, stored, { includeComplete: false });

    expect(pdf.text).toContain('Cracked tile');
    expect(pdf.text).not.toMatch(/77|Scuffed|Painter|complete|Total/i);
    expect(pdf.decompressed()).not.toContain(Buffer.from(stored.tall).toString('latin1'));
  });

  test('shows large photos larger than small ones', async () => {
    const heightOf = async (photoSize) =>
      (await readReport(snapshot, stored, { photoSize })).pages[2].images[0].height;

    expect(await heightOf('large')).toBeGreaterThan(1.5 * (await heightOf('small')));
  });

  test('says so on its only page when there are no items', async () => {
    const { pages } = await readReport(aSnapshot([]));

    expect(pages).toHaveLength(1);
    expect(pages[0].text).toContain('Report has no items.');
  });

  test('flows a description of 500 lines over pages that name their item', async () => {
    const lines = Array.from({ length: 500 }, (_, index) => `L${index}`);
    const pdf = await readReport(aSnapshot([anItem(4, { description: lines.join('\n') })]));

    expect(pdf.text.match(/L\d+/g)).toEqual(lines);
    for (const page of pdf.pages.slice(2)) expect(page.text).toMatch(/^Item 4, continued/);
  });

  test('spends no page on 500 empty lines', async () => {
    const description = `Above${'\n'.repeat(500)}Below`;
    const { pages } = await readReport(aSnapshot([anItem(1, { description })]));

    expect(pages.slice(1).map(({ text }) => text.match(/Above|Below/g))).toEqual([
      ['Above'],
      ['Below'],
    ]);
  });
});

describe('the output file', () => {
  const photos = Array.from({ length: 60 }, (_, index) => ({
    ...aPhoto(`photo${index}`, 80, 60),
    printBytes: 200_000,
  }));
  const snapshot = aSnapshot(photos.map((photo, index) => anItem(index + 1, { photos: [photo] })));
  const heavyPhoto = () => Buffer.concat([stored.wide, Buffer.alloc(200_000)]);
  let folder, files, output;

  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'report-'));
    files = nodeFiles(folder);
    output = await files.create('report.pdf');
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  const write = (job) =>
    reportOf(snapshot, {}, {}, { files: { read: async () => heavyPhoto() }, output, ...job });

  test('is written as the photos are read, with progress from 0 to 1', async () => {
    const progress = [];
    let readBytes = 0;
    let writtenBytes = 0;
    let mostHeld = 0;
    const read = async () => {
      mostHeld = Math.max(mostHeld, (readBytes += 200_000) - writtenBytes);
      return heavyPhoto();
    };
    const counted = (bytes) => output.write(bytes).then(() => (writtenBytes += bytes.length));

    const { sizeBytes } = await write({
      files: { read },
      output: { ...output, write: counted },
      onProgress: (fraction) => progress.push(fraction),
    });

    expect(await files.read('report.pdf')).toHaveLength(sizeBytes);
    expect(mostHeld).toBeLessThan(9_000_000);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
  });

  test.each([1, 40, 60])('is gone after a cancel at photo %i', async (cancelAt) => {
    const cancel = new AbortController();
    let reads = 0;
    const read = async () => {
      if (++reads === cancelAt) cancel.abort();
      return heavyPhoto();
    };

    await expect(write({ files: { read }, signal: cancel.signal })).rejects.toMatchObject({
      kind: 'cancelled',
    });
    expect(await files.list()).toEqual([]);
  });

  test.each([0, 5_000_000, 12_000_000])('is gone when the disk fills at %i bytes', async (room) => {
    const limited = (bytes) =>
      (room -= bytes.length) < 0 ? Promise.reject(storageFull()) : output.write(bytes);

    await expect(write({ output: { ...output, write: limited } })).rejects.toMatchObject({
      kind: 'storage-full',
    });
    expect(await files.list()).toEqual([]);
  });

  test('is gone when a photo cannot be read, and the problem names its item', async () => {
    const read = async (key) => (key === 'photo11' ? new Uint8Array(9) : stored.wide);

    await expect(write({ files: { read } })).rejects.toThrow("A photo of item 12 can't be read.");
    expect(await files.list()).toEqual([]);
  });
});

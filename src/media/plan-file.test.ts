import { nodeMedia } from '../../test/support/node-media';
import { photoHeic, photoJpeg, QUARTERS } from '../../test/support/photo-fixtures';
import * as plans from '../../test/support/plan-fixtures';
import { readPicture } from '../../test/support/read-picture';
import { titledPdf } from '../../test/support/titled-pdf';
import { storageFull } from '../domain/problem';
import { openPlanDetail } from './plan-detail';
import { openPlanFile } from './plan-file';

let media;
beforeEach(() => (media = nodeMedia()));
afterEach(() => media.dispose());

async function imported(bytes, name = 'Ground floor.pdf', page = 1) {
  const planFile = await openPlanFile(await media.fileOf(bytes, name), media);
  return (await planFile.importPages([page]).finally(planFile.close))[0];
}

const stored = async (key) => readPicture(await media.files.read(key));

test('imports the chosen page of a PDF, and keeps the file as it was', async () => {
  const bytes = plans.pagesPdf(3);
  const file = await media.fileOf(bytes, 'Block A.PDF');
  const planFile = await openPlanFile(file, media);
  expect(planFile.pageCount).toBe(3);
  const thumbnail = await planFile.drawThumbnail(2);
  const { size } = await readPicture(await media.bytesOf(thumbnail));
  thumbnail.release();
  expect(size).toEqual({ width: 960, height: 718 });

  const [plan] = await planFile.importPages([2]);
  expect(plan).toMatchObject({
    name: 'Block A, page 2',
    source: 'pdf',
    pdfPage: 2,
    sheet: { x: 0, y: 0, width: 802, height: 600 },
  });
  expect(bytes.equals(await media.files.read(plan.fileKey))).toBe(true);
  expect((await stored(plan.pictureKey)).size.width).toBe(3508);
  expect((await stored(plan.thumbnailKey)).size.width).toBe(960);

  expect(file.releases).toBe(0);
  await planFile.close();
  expect(file.releases).toBe(1);
});

test('a set is stored once, named as the file names it, with pictures for its first plan', async () => {
  const sheets = [{ title: 'Site' }, { label: 'A101', title: 'Ground floor' }, { title: 'Page 3' }];
  const planFile = await openPlanFile(await media.fileOf(titledPdf(sheets), 'Set.pdf'), media);
  const [first, second] = await planFile.importPages([2, 3]).finally(planFile.close);

  expect(first).toMatchObject({ name: 'A101 Ground floor', pdfPage: 2, sheet: { width: 802 } });
  expect(second).toMatchObject({ name: 'Set, page 3', fileKey: first.fileKey, pictureKey: null });
  expect(new Set(await media.files.list())).toEqual(
    new Set([first.fileKey, first.pictureKey, first.thumbnailKey]),
  );
});

test('an import goes ahead of waiting thumbnails, and unwanted ones are not drawn', async () => {
  const planFile = await openPlanFile(await media.fileOf(plans.pagesPdf(3)), media);
  const done = [];
  const draw = (page, unwanted) =>
    planFile.drawThumbnail(page, unwanted).then(
      (picture) => [picture.release(), done.push(`page ${page}`)],
      ({ kind }) => done.push(kind),
    );
  await Promise.all([
    draw(1, AbortSignal.abort()),
    draw(2),
    planFile.importPages([3]).then(() => done.push('import')),
  ]);
  expect(done).toEqual(['import', 'cancelled', 'page 2']);
});

test('shares a stored PDF only if every byte is the same', async () => {
  const bytes = plans.pagesPdf(2);
  const { fileKey } = await imported(bytes);
  const keyOf = async (picked) => {
    const planFile = await openPlanFile(await media.fileOf(picked), media, ['lost.pdf', fileKey]);
    return (await planFile.importPages([2]).finally(planFile.close))[0].fileKey;
  };
  expect(await keyOf(bytes)).toBe(fileKey);
  expect(await keyOf(Buffer.from(String(bytes).replace('Sheet 2', 'Sheet B')))).not.toBe(fileKey);
});

test('a quick import shows the drawing that the chooser made, and stores only the PDF', async () => {
  const planFile = await openPlanFile(await media.fileOf(plans.pagesPdf(3)), media);
  const thumbnail = await planFile.drawThumbnail(2);
  const {
    plans: [plan],
    preview,
  } = await planFile.importUndrawn([2]);
  thumbnail.release();
  await planFile.close();

  expect(preview.uri).toBe(thumbnail.uri);
  expect((await readPicture(await media.bytesOf(preview))).size.width).toBe(960);
  expect([plan.pictureKey, await media.files.list()]).toEqual([null, [plan.fileKey]]);
  preview.release();
});

test('a quick import of a page that cannot be drawn leaves no file', async () => {
  const { open } = media.pdf;
  const draw = () => Promise.reject(new Error('Out of memory'));
  media.pdf.open = async (source) => ({ ...(await open(source)), draw });
  const planFile = await openPlanFile(await media.fileOf(plans.pagesPdf(1)), media);
  await expect(planFile.importUndrawn([1])).rejects.toThrow('Out of memory');
  expect(await media.files.list()).toEqual([]);
});

test.each(['importPages', 'importUndrawn'])(
  '%s names a damaged page, and leaves no file',
  async (way) => {
    const bytes = Buffer.from(String(plans.pagesPdf(3)).replace('8 0 R]', '1 1 1]'));
    const planFile = await openPlanFile(await media.fileOf(bytes), media);
    await expect(planFile[way]([1, 2, 3])).rejects.toMatchObject({
      detail: 'Page 3 is damaged. Leave that one out.',
    });
    expect(await media.files.list()).toEqual([]);
  },
);

test.each([
  ['is named as a picture', '', '', 'Site.JPG'],
  ['has junk before its header', 'X-Mailer: 1\r\n'.repeat(70), '', 'Site'],
  ['is padded at its end', '', '\0'.repeat(20_000), 'Site.pdf'],
])('imports a PDF that %s', async (_name, before, after, fileName) => {
  const bytes = Buffer.concat([Buffer.from(before), plans.pagesPdf(1), Buffer.from(after)]);
  expect(await imported(bytes, fileName)).toMatchObject({ name: 'Site', source: 'pdf' });
});

test('stores a large picture at 6000 px, with a smaller base picture', async () => {
  const plan = await imported(await photoJpeg({ width: 7000, height: 700, orientation: 8 }));
  expect(plan).toMatchObject({ source: 'image', sheet: { width: 6000, height: 600 } });
  const keys = [plan.fileKey, plan.pictureKey, plan.thumbnailKey];
  expect(await Promise.all(keys.map(stored))).toMatchObject(
    [6000, 4096, 960].map((width) => ({ size: { width }, quarters: QUARTERS })),
  );
});

test('stores a small picture once', async () => {
  const plan = await imported(photoHeic(), 'IMG_0001.HEIC');
  expect(plan).toMatchObject({ name: 'IMG_0001', pictureKey: plan.fileKey, pdfPage: null });
});

test.each([
  ['PDF', () => plans.crosshairPdf(90)],
  ['large picture', () => plans.crosshairPng(5000, 1000)],
])('draws a part of a %s from the stored original', async (_name, make) => {
  const plan = await imported(await make());
  const detail = await openPlanDetail(plan.fileKey, plan.pdfPage, media);
  const { x, y } = plans.CROSSHAIRS[2];
  const corner = { x: x * plan.sheet.width - 30, y: y * plan.sheet.height - 30 };
  const sizePx = { width: 479.6, height: 480.2 };
  const drawn = await detail.draw({ ...corner, width: 60, height: 60 }, sizePx);
  const picture = await readPicture(await media.bytesOf(drawn));
  drawn.release();
  await detail.close();
  expect(picture.size).toEqual({ width: 480, height: 480 });
  expect(picture.missOfCrosshair({ x: 0.5, y: 0.5 }, 0.49)).toBeLessThan(0.01);
});

test.each([
  ['a .docx', plans.docx, 'Only PDF or JPG plans can be used.'],
  ['an empty file', () => Buffer.alloc(0), 'This file is empty.'],
  ['51 MB', () => Buffer.alloc(51 * 1024 * 1024, '%PDF-'), 'This file is too large.'],
  ['a password', plans.passwordPdf, "This PDF can't be opened."],
  ['a truncated PDF', plans.truncatedPdf, "This PDF can't be opened."],
  ['2,001 pages', () => plans.pagesPdf(2001), 'This PDF has too many pages.'],
  ['3,600 megapixels', () => plans.pngClaiming(60_000, 60_000), 'This picture is too large.'],
  ['a damaged picture', () => plans.pngClaiming(400, 400), "This picture can't be opened."],
  ['a cut JPEG header', () => Buffer.from([255, 216, 255, 224]), "This picture can't be opened."],
])('refuses %s, releases it and leaves no file', async (_name, make, message) => {
  const file = await media.fileOf(await make());
  await expect(openPlanFile(file, media)).rejects.toMatchObject({ kind: 'bad-input', message });
  expect([file.releases, await media.files.list()]).toEqual([1, []]);
});

test.each([1, 2, 3])('leaves no file when the disk fills at file %i', async (failing) => {
  const { create } = media.files;
  let created = 0;
  media.files.create = async (key) => {
    const writer = await create(key);
    return ++created < failing ? writer : { ...writer, write: () => Promise.reject(storageFull()) };
  };
  await expect(imported(plans.pagesPdf(1))).rejects.toMatchObject({ kind: 'storage-full' });
  expect(await media.files.list()).toEqual([]);
});

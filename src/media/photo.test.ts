import * as fc from 'fast-check';
import sharp from 'sharp';
import { nodeMedia } from '../../test/support/node-media';
import { photoHeic, photoJpeg, QUARTERS } from '../../test/support/photo-fixtures';
import { docx, pngClaiming } from '../../test/support/plan-fixtures';
import { readPicture } from '../../test/support/read-picture';
import { filesOfPhoto } from '../domain/photo';
import { storageFull } from '../domain/problem';
import { importPhoto } from './photo';

let media;
beforeEach(() => (media = nodeMedia()));
afterEach(() => media.dispose());

const imported = async (bytes, extra = {}) =>
  importPhoto({ ...(await media.fileOf(bytes)), ...extra }, 'high', media);

test.each([
  ['high', 2048],
  ['standard', 1280],
])('stores a %s photo upright in three sizes, with no metadata', async (quality, heightPx) => {
  const bytes = await photoJpeg({ width: 2400, height: 3200, orientation: 6, gps: true });
  const file = await media.fileOf(bytes);
  const photo = await importPhoto(file, quality, media);

  expect(photo).toMatchObject({ widthPx: heightPx * 0.75, heightPx });
  const stored = await Promise.all(filesOfPhoto(photo).map(media.files.read));
  expect(await Promise.all(stored.map(readPicture))).toMatchObject(
    [heightPx, 900, 240].map((height) => ({
      size: { width: height * 0.75, height },
      quarters: QUARTERS,
      hasMetadata: false,
    })),
  );
  expect(file.releases).toBe(1);
});

test.each([
  ['2026:03:14 09:26:53', '+10:00', '2026-03-14T09:26:53+10:00'],
  ['2026:03:14 23:59:59', '-03:30', '2026-03-14T23:59:59-03:30'],
  ['2026:03:14 09:26:53', undefined, '2026-03-14T09:26:53'],
  ['2026:03:14 09:26:53', '   :  ', '2026-03-14T09:26:53'],
  ['0000:00:00 00:00:00', '+10:00', null],
  ['1970:01:01 00:00:00', undefined, null],
  ['2026:02:30 09:26:53', undefined, null],
  ['2026:03:14 25:00:00', undefined, null],
  [undefined, undefined, null],
])('reads the capture date %s %s as %s', async (takenAt, offset, expected) => {
  const photo = await imported(await photoJpeg({ width: 40, height: 30, takenAt, offset }));
  expect(photo.takenAt).toBe(expected);
});

test('reads a HEIC photo and its date', async () => {
  expect(await imported(photoHeic())).toMatchObject({
    widthPx: 96,
    takenAt: '2026-03-14T09:26:53+10:00',
  });
});

test('uses the time of the shutter only when the file has none', async () => {
  const shutterTime = '2027-01-06T09:30:00+10:00';
  expect((await imported(await photoJpeg(), { shutterTime })).takenAt).toBe(shutterTime);
  const dated = await photoJpeg({ takenAt: '2027:01:06 09:29:51' });
  expect((await imported(dated, { shutterTime })).takenAt).toBe('2027-01-06T09:29:51');
});

test.each(['png', 'webp', 'gif', 'avif'])('accepts %s', async (format) => {
  const jpeg = await photoJpeg({ width: 80, height: 60 });
  expect((await imported(await sharp(jpeg).toFormat(format).toBuffer())).widthPx).toBe(80);
});

test.each([
  ['a document', docx, "This file can't be used as a photo."],
  ['an empty file', () => Buffer.alloc(0), "This file can't be used as a photo."],
  ['a huge picture', () => pngClaiming(60_000, 60_000), 'This picture is too large.'],
  ['a damaged picture', () => pngClaiming(400, 400), "This picture can't be opened."],
])('refuses %s, and releases it', async (_name, make, message) => {
  const file = await media.fileOf(await make());
  await expect(importPhoto(file, 'high', media)).rejects.toMatchObject({
    kind: 'bad-input',
    message,
  });
  expect([file.releases, await media.files.list()]).toEqual([1, []]);
});

test.each([1, 2, 3])('leaves no file when write %i fails', async (failing) => {
  const { write } = media.files;
  let writes = 0;
  media.files.write = (...args) =>
    ++writes === failing ? Promise.reject(storageFull()) : write(...args);
  await expect(imported(await photoJpeg())).rejects.toMatchObject({ kind: 'storage-full' });
  expect(await media.files.list()).toEqual([]);
});

test('imports a corrupted photo or refuses it clearly, and never fails otherwise', async () => {
  const whole = await photoJpeg({ width: 40, height: 30, takenAt: '2026:03:14 09:26:53' });
  const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(changes, async (edits) => {
      const bytes = Buffer.from(whole);
      for (const [offset, value] of edits) bytes[offset] = value;
      const outcome = await imported(bytes).then(
        () => 'imported',
        (error) => error.kind,
      );
      expect(['imported', 'bad-input']).toContain(outcome);
    }),
    { seed: 1, numRuns: 40 },
  );
});

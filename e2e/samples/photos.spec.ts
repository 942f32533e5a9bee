import sharp from 'sharp';
import { readPdf } from '../../test/support/read-pdf';
import { expect, test } from '../support/app';
import { PHOTOS, samplePath } from './answers';
import { decoded, likeness, printed, shownFile } from './likeness';

/** The 16-bit files declare a gamma, which a browser applies and the reference does not. */
const alikeFor = (name: string) => (name.includes('16bit') ? 0.9 : 0.97);
const names = Object.keys(PHOTOS);

for (let start = 0; start < names.length; start += 4) {
  const batch = names.slice(start, start + 4);

  test(batch.join(', '), async ({ app }) => {
    const references = await Promise.all(batch.map((name) => decoded(samplePath(name))));
    await app.projectWithoutPlan('Sample');
    await app.tap('Item list');
    await app.addItem({ title: 'Photos', photos: batch.map(samplePath) });
    await app.tap('#1 Photos');

    for (const [index, name] of batch.entries()) {
      const [width, height, takenAt] = PHOTOS[name];
      await app.tap(`Photo ${index + 1}`);
      await expect(app.text(takenAt ? `Taken ${takenAt}` : 'No date in the photo')).toBeVisible();
      const stored = await shownFile(app.page);
      const metadata = await sharp(stored).metadata();
      expect(metadata, name).toMatchObject({ format: 'jpeg', width, height });
      expect(metadata.exif ?? metadata.xmp ?? metadata.iptc, name).toBeUndefined();
      expect(await likeness(stored, references[index]), name).toBeGreaterThan(alikeFor(name));
      await app.backTo('Item #1');
    }

    await app.backTo('Item list');
    await app.backTo('Sample');
    await app.tap('Create report');
    const pdf = await readPdf((await app.share()).bytes);
    const { images, text } = pdf.pages[1];
    for (const [index, name] of batch.entries()) {
      expect(
        await likeness(await printed(pdf, 2, images[index]), references[index]),
        name,
      ).toBeGreaterThan(alikeFor(name));
    }
    expect(text.match(/\d+ \w+ \d{4}, \d\d:\d\d/g) ?? []).toEqual(
      batch.flatMap((name) => PHOTOS[name][2] ?? []),
    );
    expect(pdf.decompressed()).not.toMatch(/Exif\0\0|GPSLat|iPhone/);
  });
}

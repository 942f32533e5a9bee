import sharp from 'sharp';
import { readPdf } from '../../test/support/read-pdf';
import { expect, test, type App } from '../support/app';
import { currentZoom, sheetBox } from '../support/touch';
import { LOCKED_PDF, PDFS, PHOTOS, PLAN_PICTURES, sampleNames, samplePath } from './answers';
import { decoded, drawnByPoppler, likeness, printed } from './likeness';

const ALIKE = 0.85;

test('every sample has an answer', () => {
  const answered = [...Object.keys({ ...PDFS, ...PLAN_PICTURES, ...PHOTOS }), LOCKED_PDF];
  expect(sampleNames().sort()).toEqual(answered.sort());
});

async function expectOnScreen(app: App, [width, height]: number[], reference: Uint8Array) {
  const clip = await sheetBox(app.page);
  expect(clip.width / clip.height).toBeCloseTo(width / height, 2);
  // The hint would lie over the foot of a tall sheet.
  const style = '[role=status], :has(> [role=status]) { visibility: hidden }';
  const shown = async () => likeness(await app.page.screenshot({ clip, style }), reference);
  await expect.poll(shown).toBeGreaterThan(ALIKE);
}

async function expectInReport(app: App, references: Uint8Array[]) {
  await app.tap('Create report');
  const pdf = await readPdf((await app.share()).bytes);
  expect(pdf.pages).toHaveLength(1 + references.length);
  for (const [index, reference] of references.entries()) {
    // The largest shape on a plan's page is the frame round its sheet.
    const [sheet] = pdf.pages[index + 1].paths.sort(
      (a, b) => b.width * b.height - a.width * a.height,
    );
    expect(await likeness(await printed(pdf, index + 2, sheet), reference)).toBeGreaterThan(ALIKE);
  }
}

for (const [name, [pageCount, sizes]] of Object.entries(PDFS)) {
  test(name, async ({ app }) => {
    const path = samplePath(name);
    const references = [];
    await app.projectWithoutPlan('Sample');
    for (const [page, size] of Object.entries(sizes)) {
      await app.tap('Add plan');
      await app.pick('Import PDF or JPG', path);
      if (pageCount > 1) {
        await expect(app.text(`${pageCount} pages`)).toBeVisible();
        await app.radio(`Page ${page}`).tap();
        await app.tap('Import');
      }
      references.push(drawnByPoppler(path, Number(page), '-scale-to', '2400'));
      await expectOnScreen(app, size, references.at(-1));
      await app.backTo('Sample');
    }
    await expectInReport(app, references);
  });
}

for (const [name, size] of Object.entries(PLAN_PICTURES)) {
  test(name, async ({ app }) => {
    const reference = await decoded(samplePath(name));
    await app.startProject('Sample');
    await app.importPlan(samplePath(name));
    await expectOnScreen(app, size, reference);
    expect(await app.storedPictureSizes()).toContainEqual(size);
    await app.backTo('Sample');
    await expectInReport(app, [reference]);
  });
}

test(LOCKED_PDF, async ({ app }) => {
  await app.startProject('Sample');
  await app.pick('Import PDF or JPG', samplePath(LOCKED_PDF));
  await expect(app.dialog).toContainText(/This PDF can't be opened\..*password/);
});

/** How abruptly ink meets paper. Enlarging a smaller picture lowers it. */
async function crispness(picture: Uint8Array) {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const steps = data.reduce(
    (sum, value, at) => sum + (at % info.width ? (value - data[at - 1]) ** 2 : 0),
    0,
  );
  return steps / data.reduce((ink, value) => ink + 255 - value, 0);
}

test('at 8x the hospital plan is as crisp as a viewer draws it at that size', async ({
  app,
}, testInfo) => {
  const path = samplePath('plans/hospital-finish-plan-arch-e1.pdf');
  await app.startProject('Sample');
  await app.importPlan(path, 1);
  await sheetBox(app.page);
  await app.tap('Zoom in', 'Zoom in', 'Zoom in');
  expect(await currentZoom(app.page)).toBeCloseTo(8, 1);

  const sheet = await sheetBox(app.page);
  const clip = { x: 0, y: 200, width: 390, height: 400 };
  const area = {
    r: (72 * sheet.width) / 3024,
    x: -sheet.x,
    y: clip.y - sheet.y,
    W: clip.width,
    H: clip.height,
  };
  const options = Object.entries(area).flatMap(([name, points]) => [
    `-${name}`,
    String(name === 'r' ? points * 2 : Math.round(points * 2)),
  ]);
  const reference = drawnByPoppler(path, 1, ...options);
  const halved = await sharp(reference).resize(clip.width).toBuffer();
  const enlarged = await crispness(
    await sharp(halved)
      .resize(clip.width * 2)
      .toBuffer(),
  );
  const enough = (enlarged + (await crispness(reference))) / 2;

  const screenshot = () => app.page.screenshot({ clip, path: testInfo.outputPath('8x.png') });
  await expect.poll(async () => crispness(await screenshot())).toBeGreaterThan(enough);
  expect(await likeness(await screenshot(), reference)).toBeGreaterThan(ALIKE);
});

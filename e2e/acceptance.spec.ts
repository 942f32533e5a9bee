import { cpSync } from 'node:fs';
import sharp from 'sharp';
import { docx } from '../test/support/plan-fixtures';
import { readPdf } from '../test/support/read-pdf';
import { App, expect, test } from './support/app';
import { stroke, touch } from './support/five-room-home';
import { readyOffline, test as hostedTest } from './support/static-host';
import { sheetBox, sheetPoint, withHand, zoomTo } from './support/touch';
import { drawingSet, photo, plan } from './support/uploads';

async function pinThreeItems(app: App, photos = []) {
  await app.startProject('Unit 3 Entry');
  await app.importPlan(plan());
  await app.pinItem({ x: 0.2, y: 0.3 }, { title: 'Cracked tile', photos });
  await app.pinItem({ x: 0.5, y: 0.6 }, { title: 'Loose hinge', photos });
  await app.pinItem({ x: 0.8, y: 0.4 }, { title: 'Scuffed wall', photos });
}

test('1. First launch', async ({ app }) => {
  await expect(app.text('No projects yet')).toBeVisible();
  await expect(app.button('New project')).toBeVisible();
});

test('2. Create a project', async ({ app }) => {
  await app.projectWithoutPlan('Unit 3 Entry');
  for (const counter of ['0 total', '0 open', '0 complete']) {
    await expect(app.page.getByText(counter).filter({ visible: true })).toBeVisible();
  }
});

test('3. Import a PDF plan', async ({ app }) => {
  await app.startProject('Unit 3 Entry');
  await app.importPlan(drawingSet(3), 2);

  await expect(app.heading('Set, page 2')).toBeVisible();
  const { width, height } = await sheetBox(app.page);
  expect((600 * width) / height).toBeCloseTo(802, 0);
});

test('4. Reject a wrong file type', async ({ app }) => {
  await app.startProject('Unit 3 Entry');
  await app.pick('Import PDF or JPG', { name: 'Plan.docx', buffer: docx() });
  await expect(app.dialog).toContainText('Only PDF or JPG plans can be used');

  await app.answer('OK');
  await app.backTo('Unit 3 Entry');
  await expect(app.button(/^Options for/)).toHaveCount(0);
});

test('5. Draw a plan', async ({ app }) => {
  const addLabel = async () => {
    await app.tap('Label');
    await touch(app, [6, 7]);
    await app.fill({ 'Label text': 'Meter box' });
    await app.answer('Add');
    await expect(app.text('Meter box')).toBeVisible();
    await app.tap('Undo');
    await expect(app.text('Meter box')).toBeHidden();
  };
  const reopen = async () => {
    await app.backTo('Unit 3 Entry');
    await app.reload();
    await app.tap('Open plan', 'Sketch mode');
    await expect(app.text(/^[46]\.00 m$/)).toHaveCount(4);
  };
  const corners = [
    [3, 5],
    [9, 5],
    [9, 9],
    [3, 9],
    [3, 5],
  ];
  await app.startProject('Unit 3 Entry');
  await app.tap('Draw a plan', 'Wall');
  for (let side = 0; side < 4; side++) await stroke(app, corners[side], corners[side + 1], 0);
  await app.tap('Door');
  await touch(app, [4, 9]);
  await expect(app.button('Flip')).toBeVisible();

  await addLabel();
  await reopen();
  await expect(app.text('Meter box')).toBeHidden();

  await addLabel();
  await app.tap('Redo');
  await reopen();
  await expect(app.text('Meter box')).toBeVisible();
});

test('6. Pins keep their position at any zoom', async ({ app }) => {
  const spot = { x: 0.62, y: 0.41 };
  await app.startProject('Unit 3 Entry');
  await app.importPlan(plan());
  await zoomTo(app.page, 4, spot);
  await app.tapPlan(spot);
  await expect(app.heading('Item #1')).toBeVisible();
  await app.saveItem({ title: 'Cracked tile' });
  await app.tap('Fit');

  await expect.poll(() => app.missOfPin('Pin 1, open', spot)).toBeLessThan(0.002);
});

test('7. Photo limit', async ({ app }) => {
  await app.projectWithoutPlan('Unit 3 Entry');
  await app.tap('Item list', 'Add item');
  await app.addPhotos(...Array(4).fill(await photo()));

  await expect(app.button('Take photo')).toBeDisabled();
  await expect(app.button('Choose photos')).toBeDisabled();
  await expect(app.text('Maximum 4 photos.')).toBeVisible();
});

test('8. Mark an item complete', async ({ app }) => {
  await pinThreeItems(app);
  await app.tap('Item list');
  await app.checkbox('Mark item 2 complete').tap();
  await expect(app.text('2 open / 3')).toBeVisible();

  await app.backTo('Ground floor');
  await expect(app.button('Pin 2, complete')).toBeVisible();
  const tip = await sheetPoint(app.page, { x: 0.5, y: 0.6 });
  const clip = { x: tip.x - 10, y: tip.y - 24, width: 2, height: 2 };
  const data = await sharp(await app.page.screenshot({ clip }))
    .raw()
    .toBuffer();
  expect([...data.subarray(0, 3)]).toEqual([0x1b, 0x7a, 0x3d]);
});

test('9. Numbers are not reused', async ({ app }) => {
  await pinThreeItems(app);
  await app.tap('Pin 3, open', 'Delete');
  await app.answer('Delete item');
  await expect(app.button('Fit')).toBeVisible();
  await app.pinItem({ x: 0.3, y: 0.8 }, { title: 'Dripping tap' });

  await expect(app.button('Pin 4, open')).toBeVisible();
  await expect(app.button(/^Pin \d/)).toHaveCount(3);
});

test('10. Report content', async ({ app }) => {
  await pinThreeItems(app, [await photo()]);
  await app.tap('Item list');
  await app.checkbox('Mark item 3 complete').tap();
  await app.backTo('Ground floor');
  await app.backTo('Unit 3 Entry');
  await app.tap('Create report');
  await app.checkbox('Include complete items').tap();
  const pdf = await readPdf((await app.share()).bytes);

  const [cover, planPage, ...itemPages] = pdf.pages;
  expect(cover.text).toContain('Unit 3 Entry');
  expect(planPage.text).toContain('Ground floor');
  const sheet = planPage.images[0];
  const pinLabels = planPage.texts.filter(({ y }) => y > sheet.y && y < sheet.y + sheet.height);
  expect(pinLabels.map(({ text }) => text.trim()).sort()).toEqual(['1', '2']);

  const itemText = itemPages.map((page) => page.text).join('\n');
  expect(itemText).toMatch(/Cracked tile[^]*Loose hinge/);
  const photos = itemPages.flatMap((page) => page.images);
  expect(photos.filter(({ widthPx, heightPx }) => widthPx * 3 === heightPx * 4)).toHaveLength(2);
  expect(pdf.text).not.toContain('Scuffed wall');
  pdf.pages.forEach((page, index) => {
    expect([page.width, page.height].map(Math.round)).toEqual([595, 842]);
    expect(page.text).toContain(`Page ${index + 1} of ${pdf.pages.length}`);
  });
});

hostedTest('11. Works offline', async ({ page, context, host }) => {
  cpSync('dist', host.folder, { recursive: true });
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  await page.goto(host.url);
  await new App(page).projectWithoutPlan('Made online');
  await readyOffline(page);
  await page.close();
  host.stop();
  await context.setOffline(true);

  const app = new App(await context.newPage());
  await app.page.goto(host.url);
  await app.tap('Made online', 'Add plan');
  await app.importPlan(drawingSet(1));
  await app.pinItem({ x: 0.5, y: 0.5 }, { title: 'Cracked tile', photos: [await photo()] });
  await app.reload();
  await expect(app.button('Pin 1, open')).toBeVisible();
  await app.backTo('Made online');
  await app.tap('Create report');
  const pdf = await readPdf((await app.share()).bytes);

  expect(pdf.pages.at(-1).text).toContain('Cracked tile');
  expect(pdf.pages.at(-1).images.length).toBeGreaterThan(0);
  const elsewhere = requested.filter(
    (url) => !url.replace(/^blob:/, '').startsWith(new URL(host.url).origin),
  );
  expect(elsewhere).toEqual([]);
});

test('12. Delete a project', async ({ app }) => {
  await pinThreeItems(app, [await photo()]);
  await app.backTo('Unit 3 Entry');
  await app.backTo('Projects');
  const usage = () => app.page.evaluate(async () => (await navigator.storage.estimate()).usage);
  const before = await usage();
  const fileBytes = Object.values(await app.storedFiles()).reduce((sum, size) => sum + size);

  const row = await app.button('Unit 3 Entry').boundingBox();
  const y = row.y + row.height / 2;
  await withHand(app.page, async (hand) => {
    await hand.press({ x: 300, y });
    await hand.slide({ x: 100, y });
    // The finger comes to rest, or Chromium would spend the next tap on stopping a fling.
    await app.page.waitForTimeout(200);
  });
  await app.answer('Delete');

  await expect(app.text('No projects yet')).toBeVisible();
  await expect.poll(() => app.storedFiles()).toEqual({});
  expect(fileBytes).toBeGreaterThan(50_000);
  await expect.poll(usage).toBeLessThan(before - fileBytes / 2);
});

import { readPdf } from '../test/support/read-pdf';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { photo, plan } from './support/uploads';

test.beforeEach(async ({ app }) => {
  await app.startProject('Unit 3/4: "east"');
  await app.importPlan(plan());
  await app.pinItem({ x: 0.5, y: 0.5 }, { title: 'Mark', photos: [await photo()] });
  await app.backTo(/^Unit 3/);
  await app.tap('Create report');
  await expect(app.text(/^1 item · about/)).toBeVisible();
});

test('the title and photo size shape the PDF, whose name is safe', async ({ app }) => {
  const photoWidth = (pdf) =>
    Math.max(
      ...pdf.pages
        .at(-1)
        .images.filter((image) => image.widthPx * 3 === image.heightPx * 4)
        .map((image) => image.width),
    );
  const large = await readPdf((await app.share()).bytes);
  await app.fill({ 'Cover page title': 'Entry report' });
  await app.radio('Small').tap();
  const { name, bytes } = await app.share();
  const small = await readPdf(bytes);

  expect(name).toMatch(/^Unit 3 4 east - \d{4}-\d\d-\d\d\.pdf$/);
  expect(small.pages[0].text).toContain('Entry report');
  expect(photoWidth(small)).toBeLessThan(photoWidth(large) * 0.7);
});

test('a preview shows the real pages, is no export and leaves no file', async ({ app }) => {
  const before = await app.storedFiles();
  await app.tap('Preview');
  await expect(app.text('3 pages')).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'Page 1' }).locator('img')).toBeVisible();
  await expectAccessible(app);
  await app.backTo('Report');

  await expect(app.heading('Past exports')).toBeHidden();
  await expect.poll(() => app.storedFiles()).toEqual(before);
});

test('a past export is opened, shared again as it was, and deleted', async ({ app }) => {
  const before = await app.storedFiles();
  const first = await app.share();
  const row = app.button(/^\d+ \w+ \d{4}, /);
  await expect(row).toContainText('1 item');
  await row.tap();
  await expect(app.text('3 pages')).toBeVisible();
  await app.backTo('Report');

  await app.tap(/^Options for the export/);
  expect(await app.download(() => app.answer('Share again'))).toEqual(first);
  await app.tap(/^Options for the export/);
  await app.answer('Delete export');
  await app.answer('Delete');
  await expect(row).toBeHidden();
  await expect.poll(() => app.storedFiles()).toEqual(before);
});

test('cancelling leaves no file and no export', async ({ app }) => {
  const before = await app.storedFiles();
  // A report this small would otherwise be finished before a finger could reach Cancel.
  let sendFonts;
  const held = new Promise((resolve) => (sendFonts = resolve));
  await app.page.route('**/*.ttf', (route) => held.then(() => route.continue()));
  await app.tap('Share');
  await expect(app.page.getByRole('progressbar', { name: 'Making the report' })).toBeVisible();
  await app.tap('Cancel');
  sendFonts();

  await expect(app.button('Share')).toBeVisible();
  await expect(app.heading('Past exports')).toBeHidden();
  expect(await app.storedFiles()).toEqual(before);
});

test('a character that no font has is named before the export', async ({ app }) => {
  await app.fill({ 'Cover page title': 'Report ᚠ' });
  await app.tap('Share');
  await expect(app.dialog).toContainText('lack ᚠ');
  const { bytes } = await app.download(() => app.answer('Continue'));
  expect((await readPdf(bytes)).pages[0].text).toContain('[U+16A0]');
});

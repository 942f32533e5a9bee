import { readPdf } from '../test/support/read-pdf';
import { expect, test } from './support/app';
import { sheetPoint } from './support/touch';
import { photo, plan } from './support/uploads';

test.beforeEach(async ({ app }) => {
  await app.startProject('Unit 1');
  await app.importPlan(plan());
  await app.tap('Item list');
});

test('every field of an item is kept, and printed', async ({ app }) => {
  const fields = {
    Description: 'Gap of <5 mm & "rising"\nSecond line',
    'Location note': 'Bedroom 2, north wall',
    Trade: 'Carpenter',
    'Due date': '2027-02-28',
  };
  await app.tap('Add item', 'Save');
  await expect(app.text('Enter a title.')).toBeVisible();
  await app.saveItem({ title: 'Door sticks', fields, choices: ['High', 'Complete'] });
  await app.reload();
  await app.tap('#1 Door sticks');

  for (const [name, value] of Object.entries(fields))
    await expect(app.field(name)).toHaveValue(value);
  await expect(app.radio('High')).toBeChecked();
  await expect(app.text(/^Completed \d/)).toBeVisible();

  await app.backTo('Item list');
  await app.backTo('Unit 1');
  await app.tap('Create report');
  const { text } = (await readPdf((await app.share()).bytes)).pages.at(-1);
  for (const words of [
    'Gap of <5 mm & "rising"',
    'Bedroom 2',
    'Carpenter',
    'High',
    '28 February 2027',
  ]) {
    expect(text).toContain(words);
  }
});

test('a cancelled item uses no number and leaves no file', async ({ app }) => {
  const before = await app.storedFiles();
  await app.tap('Add item');
  await app.addPhotos(await photo());
  await app.tap('Back');
  await app.answer('Discard');
  await app.addItem({ title: 'First' });

  await expect(app.button('#1 First')).toBeVisible();
  await expect.poll(() => app.storedFiles()).toEqual(before);
});

test('the list filters by status and trade, however the trade was typed', async ({ app }) => {
  for (const [index, Trade] of ['Painter', 'painter ', 'Tiler', 'PAINTER'].entries()) {
    await app.addItem({ title: `Job ${index + 1}`, fields: { Trade } });
  }
  const shown = () =>
    app.button(/^#/).evaluateAll((rows) =>
      rows
        .map((row) => row.ariaLabel[1])
        .sort()
        .join(),
    );
  const filter = async (name, numbers) => {
    await app.checkbox(name).tap();
    await expect.poll(shown).toBe(numbers);
  };

  await expect(app.page.getByRole('checkbox', { name: 'painter' })).toHaveCount(1);
  await app.checkbox('Mark item 2 complete').tap();
  await filter('Painter', '1,2,4');
  await filter('Open', '1,4');
  await filter('Complete', '2');
  await filter('All', '1,2,3,4');
});

test('a tick can be undone', async ({ app }) => {
  await app.addItem({ title: 'Mark' });
  await app.checkbox('Mark item 1 complete').tap();
  await expect(app.text('0 open / 1')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('1 open / 1')).toBeVisible();
  await expect(app.checkbox('Mark item 1 complete')).not.toBeChecked();
});

test('an item is placed on the plan later, and then shown in the middle of it', async ({ app }) => {
  const spot = { x: 0.7, y: 0.4 };
  await app.addItem({ title: 'Mark' });
  await app.tap('Place on plan');
  await expect(app.text('Tap the plan where this item is')).toBeVisible();
  await app.tapPlan(spot);
  await expect.poll(() => app.missOfPin('Pin 1, open', spot)).toBeLessThan(0.003);
  await app.backTo('Item list');

  await app.tap('Show on plan');
  await expect(app.button('Pin 1, open')).toBeVisible();
  const { x, y } = await sheetPoint(app.page, spot);
  expect(Math.hypot(x - 195, y - 422)).toBeLessThan(5);
});

test('photos keep the date in their file or have none, and are reordered and removed', async ({
  app,
}) => {
  const lastYear = await photo({ takenAt: '2026:01:06 09:26:53', offset: '+10:00', gps: true });
  await app.tap('Add item');
  await app.addPhotos(await photo(), await photo(), lastYear);
  await app.tap('Options for photo 3');
  await app.answer('Move earlier');
  await app.tap('Options for photo 1');
  await app.answer('Remove photo');
  await app.saveItem({ title: 'Mark' });

  await app.tap('#1 Mark', 'Photo 1');
  await expect(app.heading('Photo 1 of 2')).toBeVisible();
  await expect(app.text('Taken 6 Jan 2026, 09:26')).toBeVisible();
  await app.tap('Next photo');
  await expect(app.text('No date in the photo')).toBeVisible();
});

test('of too many photos, or of photos and other files, those that fit are added', async ({
  app,
}) => {
  const [good, bad] = [await photo(), { name: 'Notes.jpg', buffer: Buffer.from('Not a picture') }];
  await app.tap('Add item');
  await app.pick('Choose photos', bad, good);
  await app.answer('OK');
  await expect(app.button('Photo 1')).toBeVisible();

  await app.pick('Choose photos', good, good, good, good);
  await expect(app.dialog).toContainText('Maximum 4 photos.1 of those');
  await app.answer('OK');
  await expect(app.button(/^Photo \d$/)).toHaveCount(4);
});

test('a full disk says so and keeps the form, which saves once there is room', async ({ app }) => {
  const { page } = app;
  await app.tap('Add item');
  await app.addPhotos(await photo());
  const session = await page.context().newCDPSession(page);
  const origin = new URL(page.url()).origin;
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });

  await app.pick('Choose photos', await photo());
  await expect(app.dialog).toContainText('Not enough storage');
  await app.answer('OK');
  await app.fill({ Title: 'Mark', Description: 'word '.repeat(400).trim() });
  await expect(app.button(/^Photo \d$/)).toHaveCount(1);

  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await app.tap('Save', '#1 Mark');
  await expect(app.button('Photo 1')).toBeVisible();
});

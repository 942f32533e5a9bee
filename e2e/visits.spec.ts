import { fillWithPdfium } from '../test/support/fill-with-pdfium';
import { readPdf } from '../test/support/read-pdf';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { drawingSet, photo } from './support/uploads';

test.use({ permissions: ['camera'] });

test('a builder hears from a trade, walks the list again, closes items out and compares the visits', async ({
  app,
}) => {
  test.slow();
  const { page } = app;
  await page.clock.setSystemTime(new Date(2027, 2, 1, 9));
  await app.startProject('Unit 1');
  await app.importPlan(drawingSet(1));
  const items = [
    ['Cracked tile', 'Kitchen', 'Fitter'],
    ['Door rubs', 'Hall', 'Joiner'],
    ['Tap drips', 'Kitchen', 'Fitter'],
    ['Scuff', 'Porch', 'Joiner'],
  ];
  for (const [index, [title, room, Trade]] of items.entries()) {
    const photos = index === 0 ? [await photo()] : [];
    await app.pinItem(
      { x: 0.2 * (index + 1), y: 0.5 },
      { title, photos, fields: { 'Location note': room, Trade } },
    );
  }
  await app.backTo('Unit 1');
  await app.tap('Create report');
  const first = await readPdf((await app.share()).bytes);
  await app.tap('One report per trade');
  const sent = await app.download(() => app.tap('Share Fitter report'));
  await app.backTo('Report');

  await page.clock.setSystemTime(new Date(2027, 2, 20, 9));
  const { bytes } = await fillWithPdfium(sent.bytes, {
    'Item 1: Fixed': true,
    'Item 3: Fixed': true,
    'Item 3: Note': 'New washer',
  });
  await app.pick('Open a returned report', { name: sent.name, buffer: Buffer.from(bytes) });
  await app.tap('Accept 2 answers');
  await expect(app.text('2 items, open until you confirm')).toBeVisible();
  await app.backTo('Report');
  await app.backTo('Unit 1');

  await page.clock.setSystemTime(new Date(2027, 3, 12, 9));
  await app.tap('New visit');
  await expect(app.button('Start visit')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Start visit', 'Walk through');
  await expect(app.heading('#2 Door rubs')).toBeVisible();
  await app.tap('Worse');
  await expect(app.button('Earlier photo 1')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Earlier photo 1');
  await expect(app.heading('Earlier photo 1 of 1')).toBeVisible();
  await expectAccessible(app);
  await app.backTo('#1 Cracked tile');
  await app.tap('Edit item');
  await app.radio('Complete').tap();
  await app.tap('Take after photo');
  await expect(page.getByTestId('overlay').locator('img')).toBeVisible();
  await app.tap('Earlier photo');
  await expect(page.getByTestId('overlay')).toBeHidden();
  await app.tap('Shutter', 'Details');
  await app.saveItem({ title: 'Cracked tile', fields: { 'Close-out note': 'Tile replaced' } });
  await expect(app.button('Fixed')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('Next item');
  await expect(app.text(/^Reported fixed · Fitter · 20 Mar/)).toBeVisible();
  await expect(app.text('New washer')).toBeVisible();
  await app.tap('Not fixed');
  await expect(app.heading('#4 Scuff')).toBeVisible();
  await app.backTo('Unit 1');
  await expect(app.button('Walk through')).toContainText('3 of 4 checked');
  await expect(app.button('Reported fixed')).toBeHidden();

  await app.tap('Item list');
  await app.addItem({ title: 'New dent' });
  await app.tap('#1 Cracked tile');
  await expect(page.getByRole('listitem')).toHaveText([
    /1 Mar.* · Added/,
    /20 Mar.* · Reported fixed/,
    /12 Apr.* · Completed.*Tile replaced/,
  ]);
  await app.backTo('Item list');
  await app.backTo('Unit 1');

  await app.tap('Create report');
  const shared = await app.share();
  const { text, pages } = await readPdf(shared.bytes);
  expect(shared.name).toBe('Unit 1 - comparison - 2027-04-12.pdf');
  expect(text).toMatch(/New dent.*Door rubs.*Scuff.*Tap drips.*Cracked tile.*Tile replaced/s);
  expect(pages[0].text).toContain('Not checked at this visit: item 4.');
  expect(pages.at(-1).text).toMatch(/Earlier visit, 1 March 2027.*This visit, 12 April 2027/s);

  await app.tap('Spreadsheet');
  const csv = (await app.download(() => app.answer('CSV'))).bytes.toString();
  expect(csv).toMatch(
    /Photos,Since last visit,Close-out note,After photos.*,0,Fixed,Tile replaced,1/s,
  );

  await app.backTo('Unit 1');
  await app.tap('Report of visit 1');
  const again = await readPdf((await app.share()).bytes);
  expect(again.text.replace('12 April 2027', '1 March 2027')).toBe(first.text);
});

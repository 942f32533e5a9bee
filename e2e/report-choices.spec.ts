import { readSheet } from 'read-excel-file/node';
import sharp from 'sharp';
import { readPdf } from '../test/support/read-pdf';
import { expect, test, type App } from './support/app';
import { expectAccessible } from './support/axe';
import { drag } from './support/touch';
import { photo } from './support/uploads';

const ITEMS = [
  ['Runs in the paint', 'Painter', 'Kitchen, north wall', '2020-01-01'],
  ['Chipped tile', 'Tiler', 'Bathroom', ''],
  ['Missed patch', 'painter', 'Bathroom', '2099-01-01'],
  ['=SUM(A1)', '', 'Kitchen', ''],
];

async function openReport(app: App, photos = []) {
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list');
  for (const [title, Trade, room, due] of ITEMS) {
    await app.addItem({ title, photos, fields: { Trade, 'Location note': room, 'Due date': due } });
  }
  await app.backTo('Unit 1');
  await app.tap('Create report');
}

async function titlesIn({ bytes }) {
  const { text } = await readPdf(bytes);
  return ITEMS.map(([title]) => title).filter((title) => text.includes(title));
}

test('a report and a spreadsheet hold only the chosen items', async ({ app }) => {
  await openReport(app);
  await app.tap('Choose items');
  await app.checkbox('Kitchen').tap();
  await expect(app.text(/^2 items · about \d+ kB$/)).toBeVisible();
  expect(await titlesIn(await app.share())).toEqual(['Runs in the paint', '=SUM(A1)']);

  await app.tap('Spreadsheet');
  const workbook = await app.download(() => app.answer('Excel (XLSX)'));
  expect(workbook.name).toMatch(/^Unit 1 - [\d-]+\.xlsx$/);
  const rows = await readSheet(workbook.bytes);
  expect(rows.map((row) => row[1])).toEqual(['Title', 'Runs in the paint', '=SUM(A1)']);

  await app.checkbox('Overdue only').tap();
  await app.tap('Spreadsheet');
  const csv = await app.download(() => app.answer('CSV'));
  expect(csv.bytes.toString().trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(
      /^1,Runs in the paint,,"Kitchen, north wall",Painter,Normal,Open,2020-01-01,/,
    ),
  ]);
});

test('one report per trade makes them all, each with only its own items', async ({ app }) => {
  await openReport(app);
  await app.tap('One report per trade');
  await expect(app.button(/^Share .* report$/)).toHaveText([
    /Painter.*2 items/,
    /Tiler.*1 item/,
    /No trade.*1 item/,
  ]);
  await expectAccessible(app);

  const painter = await app.download(() => app.tap('Share Painter report'));
  expect(painter.name).toMatch(/^Unit 1 - Painter - [\d-]+\.pdf$/);
  expect(await titlesIn(painter)).toEqual(['Runs in the paint', 'Missed patch']);
  expect((await readPdf(painter.bytes)).text).not.toContain('Tiler');
});

test('a report over the email limit goes in numbered parts that each fit', async ({ app }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const grainy = sharp({
    create: { width: 900, height: 675, channels: 3, background: 'grey', noise },
  });
  await app.openTab('Settings');
  await app.fill({ 'Email size limit (MB)': '0' });
  await expect(app.text('Enter a number from 1 to 2000.')).toBeVisible();
  await app.fill({ 'Email size limit (MB)': '1,2' });
  await app.openTab('Projects');
  await openReport(
    app,
    Array(2).fill({ name: 'Grain.jpg', buffer: await grainy.jpeg().toBuffer() }),
  );
  await expect(app.text('Too large for your 1.2 MB email limit')).toBeVisible();
  await app.tap('Share', /^Split into \d files$/);

  const parts = app.button(/^Share part \d of \d$/);
  await expect(parts.nth(1)).toBeVisible();
  const titles = [];
  for (const part of await parts.all()) {
    const file = await app.download(() => part.tap());
    expect(file.bytes.length).toBeLessThanOrEqual(1_200_000);
    titles.push(...(await titlesIn(file)));
  }
  expect(titles).toEqual(ITEMS.map(([title]) => title));
});

test('the logo, contact details and a signature print, on Letter paper that is remembered', async ({
  app,
}) => {
  await app.openTab('Settings');
  await app.pick('Choose logo', await photo({ width: 600, height: 200 }));
  await expect(app.button('Remove logo')).toBeVisible();
  await app.fill({ 'Company and contact details': 'Example Inspections\n+61 7 5550 0000' });
  await app.openTab('Projects');
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Create report', 'Signatures', 'Add signature');
  await app.fill({ Name: 'The tenant' });
  await app.tap('Save');
  await expect(app.text('Sign in the box.')).toBeVisible();
  await expectAccessible(app);
  const pad = await app.page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await drag(app.page, { x: pad.x + 40, y: pad.y + 30 }, { x: pad.x + 60, y: pad.y + 140 });
  await app.tap('Save', 'Add signature');
  await app.checkbox('Sign with the typed name').tap();
  await app.fill({ Name: 'The owner' });
  await app.tap('Save', 'Order and paper');
  await app.radio('Letter').tap();
  await expect(app.button('Signatures')).toContainText('The tenant');
  await app.backTo('Unit 1');
  await app.tap('Create report');
  const { pages, text } = await readPdf((await app.share()).bytes);

  expect(pages[0]).toMatchObject({ width: 612, height: 792 });
  expect(pages[0].images).toMatchObject([{ widthPx: 600, heightPx: 200 }]);
  expect(pages[0].text).toContain('+61 7 5550 0000');
  expect(text).toMatch(/The tenant.*The owner/s);
});

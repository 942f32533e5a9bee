import { fillWithPdfium } from '../test/support/fill-with-pdfium';
import { readPdf } from '../test/support/read-pdf';
import { expect, test, type App } from './support/app';
import { expectAccessible } from './support/axe';
import { fillWithPdfjs } from './support/pdfjs';
import { plan } from './support/uploads';

const TITLES = ['Runs in the paint', 'Missed patch', 'Scuffed door', 'Paint on the glass'];

test.describe.configure({ timeout: 180_000 });

/** Ends on the Report screen. */
async function sendToPainter(app: App, titles: string[]) {
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list');
  for (const title of titles) await app.addItem({ title, fields: { Trade: 'Painter' } });
  await app.addItem({ title: 'Chipped tile', fields: { Trade: 'Tiler' } });
  await app.backTo('Unit 1');
  await app.tap('Create report', 'One report per trade');
  const sent = await app.download(() => app.tap('Share Painter report'));
  await app.backTo('Report');
  return sent;
}

test('a painter ticks a report and sends it back, and the builder checks each claim', async ({
  app,
}) => {
  const sent = await sendToPainter(app, TITLES);
  const filled = await fillWithPdfjs(sent.bytes, {
    'Item 1: Fixed': true,
    'Item 1: Note': 'Sanded and recoated, 已修复 👍',
    'Item 2: Fixed': true,
    'Item 3: Note': 'The door was locked',
    'Item 4: Fixed': true,
  });
  const returned = { name: 'Reply.pdf', buffer: Buffer.from(filled) };
  await app.backTo('Unit 1');
  await app.tap('Item list', '#4 Paint on the glass', 'Delete');
  await app.answer('Delete item');
  await expect(app.heading('Item list')).toBeVisible();

  await app.drop(returned);
  await expect(app.text('Painter ticked 3 of 4 items')).toBeVisible();
  await expect(app.text('Ticked. This item has been deleted.')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Accept 3 answers');
  await expect(app.text('2 items, open until you confirm')).toBeVisible();
  await expectAccessible(app);
  await app.backTo('Item list');
  await expect(app.button('#1 Runs in the paint')).toContainText(/Open.*Reported fixed.*已修复/);
  await expect(app.button('#3 Scuffed door')).toContainText(/Note from Painter.*locked/);

  await app.tap('#1 Runs in the paint');
  await expect(app.text('Sanded and recoated, 已修复 👍').first()).toBeVisible();
  await expectAccessible(app);
  await app.tap('Confirm fixed');
  await expect(app.button('#1 Runs in the paint')).toContainText('Complete');
  await app.tap('Reported fixed', 'Not fixed', 'Undo', 'Not fixed');
  await expect(app.text('Nothing left to check')).toBeVisible();
  await app.backTo('Item list');
  await expect(app.text('Reported fixed')).toBeHidden();
  await expect(app.button('#2 Missed patch')).toContainText('Open');

  await app.backTo('Unit 1');
  await app.tap('Create report');
  await app.pick('Open a returned report', returned);
  await expect(app.text('You have opened this report before.')).toBeVisible();
  await app.checkbox('Accept item 2').tap();
  await app.tap('Accept 1 answer');
  await expect(app.text('1 item, open until you confirm')).toBeVisible();
  await app.backTo('Report');
  await app.tap('Spreadsheet');
  const csv = await app.download(() => app.answer('CSV'));
  expect(csv.bytes.toString()).toMatch(
    /,Reported fixed,Reply\r\n1,.*,,\r\n2,.*,\d{4}-\d\d-\d\d,\r\n3,.*,,The door was locked\r\n/,
  );

  await app.tap('One report per trade');
  const { bytes } = await app.download(() => app.tap('Share Painter report'));
  const { widgets } = await fillWithPdfium(bytes, {});
  expect((await readPdf(bytes)).text).toContain('Runs in the paint');
  expect(widgets.map(({ label }) => label).filter((label) => label.endsWith('Fixed'))).toEqual([
    'Item 2: Fixed',
    'Item 3: Fixed',
  ]);
});

test('a file that is untouched, printed, or for another project or copy gets its message', async ({
  app,
}) => {
  const sent = await sendToPainter(app, TITLES.slice(0, 1));
  const { bytes } = await fillWithPdfium(sent.bytes, { 'Item 1: Fixed': true });
  const returned = { name: sent.name, buffer: Buffer.from(bytes) };

  await app.drop({ name: sent.name, buffer: sent.bytes });
  await expect(app.dialog).toContainText('Nothing is ticked');
  await app.answer('OK');
  await app.drop({ ...plan(), name: sent.name });
  await expect(app.dialog).toContainText('a printed, scanned or flattened copy');
  await app.answer('Use it as a plan');
  await expect(app.heading('Add to which project?')).toBeVisible();
  await app.backTo('Report');

  await app.backTo('Unit 1');
  const backup = await app.download(() => app.tap('Back up'));
  await app.drop({ name: backup.name, buffer: backup.bytes });
  await app.answer('Restore');
  await app.answer('OK');
  await app.drop(returned);
  await expect(app.dialog).toContainText('Which copy is this report for?');
  await app.answer('Unit 1 (copy) · 2 open / 2');
  await app.tap('Accept 1 answer');
  await expect(app.text('1 item, open until you confirm')).toBeVisible();
  await app.backTo('Unit 1');
  await expect(app.button('Reported fixed')).toBeHidden();

  await app.backTo('Projects');
  await app.projectWithoutPlan('Unit 2');
  await app.tap('Item list');
  await app.addItem({ title: TITLES[0], fields: { Trade: 'Painter' } });
  await app.backTo('Unit 2');
  await app.tap('Create report');
  await app.pick('Open a returned report', returned);
  await expect(app.dialog).toContainText('This report is from another project.');
  await app.answer('Unit 1 · 2 open / 2');
  await expect(app.button('Accept 1 answer')).toBeVisible();
  await app.reload();
  await expect(app.heading('Open the file again')).toBeVisible();
});

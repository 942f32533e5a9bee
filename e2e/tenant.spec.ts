import { createHash } from 'node:crypto';
import { readPdf, type ReadPdf } from '../test/support/read-pdf';
import { expect, test, type App } from './support/app';
import { expectAccessible } from './support/axe';
import { closeCamera, shoot, startRental, tapAndFill } from './support/rental';
import { drag } from './support/touch';

const ROOMS = [
  'Hall',
  'Living room',
  'Dining room',
  'Kitchen',
  'Bedroom 1',
  'Bedroom 2',
  'Bedroom 3',
  'Bathroom',
  'Toilet',
  'Laundry',
];

/** In each room: the answer, and a suggested title if the one that it starts with will not do. */
const MARKS = [
  ['Walls: Damaged', 'Nail holes'],
  ['Floor: Dirty', 'Stain'],
  ['Doors: Damaged', 'Scratches'],
  ['Lights and sockets: Not working'],
];

test.use({ permissions: ['camera'], viewport: { width: 360, height: 640 }, deviceScaleFactor: 1 });

async function mark(app: App, answer: string, title?: string) {
  await app.tap(answer);
  await shoot(app, 1);
  if (title) await app.checkbox(title).tap();
  await closeCamera(app, 'Save', title ?? 'not working');
}

/** Takes six overview photos in each room, does the rest of it, and ends on the checklist. */
async function inspect(app: App, electricity: string, doRoom: (name: string) => Promise<void>) {
  await app.tap('Start with Hall');
  for (const name of ROOMS) {
    await expect(app.heading(name)).toBeVisible();
    await app.tap('Take photo');
    await shoot(app, 6);
    await closeCamera(app, 'Done', 'Photo 6');
    await doRoom(name);
    await expect(app.button('Undo')).toBeVisible();
    await app.tap(name === ROOMS.at(-1) ? 'Meters' : 'Next room');
  }
  await tapAndFill(app, { Electricity: electricity, 'Door keys': '2' });
  await app.tap('Smoke alarm: Working', 'Done');
  await expect(app.heading('Checklist')).toBeVisible();
  await expect(app.text('10 of 10 rooms done')).toBeVisible();
}

/** A hash of each JPEG in the file. */
function jpegsOf(pdf: ReadPdf) {
  const jpegs = pdf.decompressed().match(/stream\n\xff\xd8.*?endstream/gs);
  return jpegs.map((jpeg) => createHash('sha256').update(jpeg).digest('hex'));
}

async function signAndShare(app: App) {
  await app.tap('Create report', 'Signatures');
  for (const party of ['tenant', 'landlord or agent']) {
    await app.tap(`Sign as ${party}`);
    const { x, y } = await app.page.getByRole('img', { name: 'Signature pad' }).boundingBox();
    await drag(app.page, { x: x + 40, y: y + 30 }, { x: x + 60, y: y + 140 });
    await app.tap('Save');
  }
  return readPdf((await app.share()).bytes);
}

const count = (pdf: ReadPdf, pattern: RegExp) => pdf.text.match(pattern)?.length;

test('a tenant records ten rooms in 350 taps, and a year later compares them in 200', async ({
  app,
}) => {
  test.setTimeout(420_000);
  const { page } = app;
  await page.clock.setSystemTime(new Date(2027, 1, 1, 9));
  await page.evaluate(() => {
    window.touches = [];
    addEventListener('touchstart', () => window.touches.push(1), true);
  });
  const tapsSinceLast = () => page.evaluate(() => window.touches.splice(0).length);

  await startRental(app, {
    Address: '4/12 Harbour Street',
    'Landlord or agent': 'Example Lettings',
    Tenant: 'The tenant',
  });
  for (const name of ['Dining room', 'Bedroom', 'Bedroom', 'Toilet', 'Laundry'])
    await app.tap(`${name}: one more`);
  await app.tap('Add 10 rooms');
  await inspect(app, '004512', async (name) => {
    for (const [answer, title] of MARKS) await mark(app, answer, title);
    if (name === 'Hall') await tapAndFill(app, { 'Room note': 'Smells of paint' });
    await app.tap('The rest is fine');
  });
  const entry = await signAndShare(app);
  const entryTaps = await tapsSinceLast();
  await app.backTo('Checklist');
  await app.backTo('Flat 4');
  await app.backTo('Projects');

  await page.clock.setSystemTime(new Date(2028, 1, 1, 9));
  await tapsSinceLast();
  await app.tap('Flat 4', 'New visit', 'Start visit');
  await inspect(app, '007700', async (name) => {
    if (name !== 'Hall') return app.tap('Same as at entry');
    await app.tap('Item 1: Repaired', 'Item 2: Worse', 'Take photo of item 2', 'Shutter', 'Save');
    await mark(app, 'Windows: Damaged', 'Cracked glass');
    await app.tap('The rest as at entry');
  });
  const exit = await signAndShare(app);
  const exitTaps = await tapsSinceLast();
  console.log(`Entry took ${entryTaps} taps, and exit ${exitTaps}.`);

  expect(entryTaps).toBeLessThanOrEqual(350);
  expect(exitTaps).toBeLessThanOrEqual(200);
  expect(entry.pages[0].text).toMatch(/Condition report.*attachment to the official form/s);
  expect(entry.text).toMatch(/Hall.*Smells of paint.*Laundry.*Electricity\s+004512/s);
  expect(count(entry, /Walls\s+Yes\s+No\s+Yes\s+\d+\. Nail holes/g)).toBe(10);
  expect(entry.text).toContain('40. Lights and sockets not working');
  expect(exit.text).toMatch(
    /Hall, Windows\s+Fine\s+Damaged\s+New.*Cracked glass.*Stain\s+Hall, Floor\s+Worse/s,
  );
  expect(exit.text).toMatch(/Walls\s+Damaged\s+Fine\s+Repaired.*004512\s+007700/s);
  expect(count(exit, /Walls\s+Damaged\s+Damaged\s+Same/g)).toBe(9);
  expect([/1 Feb 2027, \d/g, /1 Feb 2028, \d/g].map((date) => count(exit, date))).toEqual([
    100, 62,
  ]);

  await app.backTo('Checklist');
  await app.tap('Hall', 'Take photo');
  await expect(page.getByTestId('overlay').locator('img')).toBeVisible();
  await app.backTo('Condition');
  await expect(app.text('At entry: Smells of paint')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Earlier photo 1');
  await expect(app.text(/^Taken 1 Feb 2027/)).toBeVisible();
  await expect(app.button(/^(Caption|Delete photo)$/)).toBeHidden();
  await app.tap('Back', '#3 Scratches', 'Delete');
  await app.answer('Delete item');
  await app.tap('Edit room');
  await app.fill({ Name: 'Porch', 'Parts, one on each line': 'Mat' });
  await app.tap('Save');
  await expect(app.heading('Porch')).toBeVisible();
  await app.tap('Back', 'Options for Kitchen');
  await app.answer('Delete room');
  await app.answer('Delete');
  await app.backTo('Flat 4');
  await app.tap('Report of visit 1');
  const again = await readPdf((await app.share()).bytes);
  expect(again.text.replace('1 February 2028', '1 February 2027')).toBe(entry.text);
  expect(jpegsOf(again)).toEqual(jpegsOf(entry));
  expect(jpegsOf(entry)).toHaveLength(100);
});

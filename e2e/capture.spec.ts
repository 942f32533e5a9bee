import { twoRoomsPdf } from '../test/support/plan-fixtures';
import { readPdf } from '../test/support/read-pdf';
import { expect, test, type App } from './support/app';
import { stroke, touch, typeInto } from './support/five-room-home';
import { currentZoom, drag } from './support/touch';
import { drawingSet, photo } from './support/uploads';

test.use({ permissions: ['camera'] });

async function drawTwoRooms(app: App) {
  await app.startProject('Unit 1');
  await app.tap('Draw a plan');
  await stroke(app, [1, 1], [11, 8]);
  await typeInto(app, 'Edit room', { 'Room name': 'Kitchen' });
  await stroke(app, [1, 8], [11, 15]);
  await typeInto(app, 'Edit room', { 'Room name': 'Bathroom' });
  await app.tap('Pin mode');
}

const suggestions = (app: App) =>
  app.page.getByRole('group', { name: 'Suggested titles' }).getByRole('checkbox');

test('20 defects, each with pin, photo, title, trade and room, take 80 taps and no keys', async ({
  app,
}) => {
  test.slow();
  await drawTwoRooms(app);
  await app.tap('Camera first');
  await expect(app.button('Camera first')).toHaveAttribute('aria-pressed', 'true');
  await app.page.evaluate(() => {
    const counts = (window.counts = { touchstart: 0, keydown: 0, input: 0, scroll: 0 });
    for (const name in counts) addEventListener(name, () => counts[name]++, true);
  });

  for (let index = 0; index < 20; index++) {
    await touch(app, [2 + (index % 5) * 2, [3, 6, 10, 13][Math.floor(index / 5)]]);
    await app.tap('Shutter');
    // The first two of each row are in view without scrolling.
    await suggestions(app)
      .nth([0, 1, 16, 17][index % 4])
      .tap();
    await app.tap('Save');
    await expect(app.button(`Pin ${index + 1}, open`)).toBeVisible();
  }
  expect(await app.page.evaluate(() => window.counts)).toMatchObject({
    touchstart: 80,
    keydown: 0,
    input: 0,
  });

  await app.backTo('Unit 1');
  await app.tap('Create report', 'Spreadsheet');
  const { bytes } = await app.download(() => app.answer('CSV'));
  const rows = bytes.toString().trim().split('\r\n').slice(1);
  expect(rows).toEqual(
    Array.from({ length: 20 }, (_, index) =>
      expect.stringMatching(
        new RegExp(
          `^${index + 1},[A-Z][^,]+,,${index < 10 ? 'Kitchen' : 'Bathroom'},[A-Z][^,]+,.*,Sketch,1$`,
        ),
      ),
    ),
  );
  const longSides = (await app.storedPictureSizes()).map((size) => Math.max(...size));
  expect(longSides.filter((side) => side === 900)).toHaveLength(20);
  expect(Math.max(...longSides)).toBeLessThanOrEqual(2048);
});

test('the camera stays open for four shots, zooms, and a reload loses none', async ({ app }) => {
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list', 'Add item', 'Take photo', 'Shutter');
  await expect(app.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await app.tap('Zoom in', 'Shutter', 'Shutter', 'Shutter');
  await expect(app.page.getByRole('img', { name: 'Photo 4' })).toBeVisible();
  await expect(app.button('Shutter')).toBeDisabled();
  const widths = (await app.storedPictureSizes()).map(([width]) => width).sort((a, b) => b - a);
  expect(widths.slice(1)).toEqual(Array(3).fill(widths[0] / 2));

  await app.tap('Save');
  await expect(app.text('Enter a title.')).toBeVisible();
  await app.reload();
  await expect(app.button('Photo 4')).toBeVisible();
});

test('suggestions narrow, keep a typed trade, and are edited in Settings', async ({ app }) => {
  await app.openTab('Settings');
  await app.tap('Suggested titles', 'Add a suggestion');
  await app.fill({ Title: 'Tile sample missing', Trade: 'Supplier' });
  await app.answer('Save');
  await app.fill({ 'Search suggestions': 'chipped tile' });
  await app.tap('Remove Chipped tile', 'Back');
  await app.openTab('Projects');
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list', 'Add item');

  await app.fill({ Title: 'tile' });
  await expect(app.button('Cracked tile')).toBeVisible();
  await expect(app.button(/^(Chipped tile|Door sticks)$/)).toHaveCount(0);
  await app.tap('Tile sample missing');
  await expect(app.field('Trade')).toHaveValue('Supplier');
  await app.fill({ Trade: 'Site office', Title: 'crack tile' });
  await app.tap('Cracked tile');
  await expect(app.field('Trade')).toHaveValue('Site office');
});

test('a duplicate takes its own room, and outside any room the last one is offered', async ({
  app,
}) => {
  await drawTwoRooms(app);
  await touch(app, [3, 3]);
  await expect(app.field('Location note')).toHaveValue('Kitchen');
  await app.backTo('Sketch');

  await touch(app, [3, 3]);
  await app.fill({ Title: 'Gap', Trade: 'Joiner', Description: 'About 5 mm' });
  await app.addPhotos(await photo());
  await app.tap('Duplicate');
  await expect(app.text('Tap the plan where this copy is')).toBeVisible();
  await touch(app, [6, 12]);
  await expect(app.field('Location note')).toHaveValue('Bathroom');
  await expect(app.field('Description')).toHaveValue('About 5 mm');
  await expect(app.button('Photo 1')).toBeHidden();
  await app.saveItem({ title: 'Gap' });

  await touch(app, [0.3, 5]);
  await expect(app.field('Title')).toHaveValue('');
  await app.tap('Last room: Bathroom');
  await expect(app.field('Location note')).toHaveValue('Bathroom');
});

test('a pin on a PDF plan takes the room that it is in, though another label is nearer', async ({
  app,
}) => {
  await app.startProject('Unit 1');
  await app.importPlan({ name: 'Flat.pdf', buffer: twoRoomsPdf() });
  await app.tapPlan({ x: 0.62, y: 0.3 });
  await expect(app.field('Location note')).toHaveValue('Kitchen 100');
  await app.saveItem({ title: 'Gap' });

  await app.tapPlan({ x: 0.5, y: 0.04 });
  await expect(app.button('Last room: Kitchen 100')).toBeVisible();
});

test('crowded pins cluster until zoomed in, and a tap on overlapping pins asks which', async ({
  app,
}) => {
  await app.startProject('Unit 1');
  await app.importPlan(drawingSet(1));
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    await app.tap('Pin the middle of the view');
    await app.saveItem({ title });
  }
  const cluster = app.button('4 pins, 4 open. Zoom in');
  await cluster.tap();
  await expect.poll(() => currentZoom(app.page)).toBeCloseTo(3);
  await cluster.tap();
  await app.button('Pin 4, open').tap();
  await app.answer('#2 Two');
  await expect(app.heading('Item #2')).toBeVisible();
});

test('marks are kept apart from the photo, can be changed later, and print as vectors', async ({
  app,
}) => {
  const { page } = app;
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list');
  await app.addItem({ title: 'Mark', photos: [await photo()] });
  const files = await app.storedFiles();

  await app.tap('#1 Mark', 'Photo 1', 'Arrow');
  await drag(page, { x: 60, y: 340 }, { x: 180, y: 400 });
  await app.tap('Circle');
  await drag(page, { x: 240, y: 340 }, { x: 340, y: 440 });
  await app.tap('Caption');
  await page.getByRole('textbox', { name: 'Caption' }).fill('裂缝 <5 mm');
  await app.answer('Save');
  await app.tap('Back', 'Save', '#1 Mark', 'Photo 1', 'Erase');
  await page.touchscreen.tap(340, 390);
  await app.tap('Back');
  await app.saveItem({ title: 'Mark' });
  await app.backTo('Unit 1');
  expect(await app.storedFiles()).toEqual(files);

  await app.tap('Create report');
  const { text, pages } = await readPdf((await app.share()).bytes);
  expect(text).toContain('裂缝 <5 mm');
  const {
    images: [picture],
    paths,
  } = pages.at(-1);
  const marks = paths.filter(
    ({ x, y }) => x > picture.x + 5 && y > picture.y + 5 && y < picture.y + picture.height,
  );
  expect(marks.map(({ x, width }) => (x + width - picture.x) / picture.width)).toEqual(
    Array(2).fill(expect.closeTo(180 / 390, 1)),
  );
});

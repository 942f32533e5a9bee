import { readPdf } from '../test/support/read-pdf';
import { expect, test, type App } from './support/app';
import { drawFiveRoomHome, stroke, typeInto } from './support/five-room-home';
import { currentZoom, drag, sheetBox, sheetPoint, withHand } from './support/touch';
import { drawingSet } from './support/uploads';

const labels = (app: App) => app.page.getByTestId('canvas').locator('svg text');

test('a five-room home is drawn by touch, and printed as vectors that fill the page', async ({
  app,
}) => {
  await app.startProject('Home');
  await drawFiveRoomHome(app);
  await app.tap('Pin mode');
  await app.pinItem({ x: 0.5, y: 0.66 }, { title: 'Cracked tile' });
  await app.backTo('Home');
  await expect(app.button('Sketch')).toContainText('Kitchen');
  await app.tap('Create report');
  const { text, texts, images, paths } = (await readPdf((await app.share()).bytes)).pages[1];

  for (const words of ['Living', '5.40 m', '24.8 m²', '3.90 m', 'Bedroom 2', '3.30 m', '10.1 m²']) {
    expect(text).toContain(words);
  }
  expect(
    texts.filter(({ text }) => /^\d m$/.test(text)),
    'the scale bar',
  ).toHaveLength(1);
  expect(images).toEqual([]);
  const floors = paths.find(({ width, height }) => Math.abs(width / height - 9.3 / 8.8) < 0.001);
  expect(floors.width).toBeGreaterThan(400);
  const [pin, room] = ['1', 'Bathroom'].map((words) => texts.find(({ text }) => text === words));
  expect(Math.abs(pin.x + pin.width / 2 - room.x - room.width / 2)).toBeLessThan(5);
});

test('a room of 17 ft by 18 ft 6 in keeps exactly those labels after switching units twice', async ({
  app,
}) => {
  const reopenIn = async (units: string) => {
    await app.backTo('Room');
    await app.backTo('Projects');
    await app.openTab('Settings');
    await app.radio(units).tap();
    await app.openTab('Projects');
    await app.tap('Room', 'Open plan', 'Sketch mode');
  };
  await app.startProject('Room');
  await app.tap('Draw a plan', 'Room');
  await reopenIn('Feet');
  await stroke(app, [2, 3], [6, 7]);
  await typeInto(app, 'Edit room', { Width: '17 ft', Depth: '18’ 6”' });
  await reopenIn('Metres');
  await expect(labels(app)).toHaveText(['5.182 m', '5.639 m', '29.2 m²']);
  await reopenIn('Feet');

  await expect(labels(app)).toHaveText([`17' 0"`, `18' 6"`, /^31[45] ft²$/]);
  const walls = await app.page
    .getByTestId('canvas')
    .locator('path[stroke-width="10"]')
    .getAttribute('d');
  const points = walls.split(/[ML]/).slice(1);
  expect(points).toHaveLength(8);
  expect(new Set(points).size).toBe(4);
});

test('an ambiguous length gets a message', async ({ app }) => {
  await app.startProject('Wall');
  await app.tap('Draw a plan', 'Wall');
  await stroke(app, [2, 3], [6, 3]);
  await app.tap('Edit wall');
  await app.fill({ Length: '3600' });
  await app.answer('Save');
  await expect(app.dialog).toContainText('Do you mean 3600 mm, cm or m? Add the unit.');
});

test('a magnifier follows a stroke, and a second finger zooms and leaves no mark', async ({
  app,
}) => {
  const { page } = app;
  await app.startProject('Hands');
  await app.tap('Draw a plan', 'Wall');
  await sheetBox(page);
  await withHand(page, async (hand) => {
    await hand.press({ x: 100, y: 400 });
    await hand.slide({ x: 200, y: 400 });
    await expect(page.getByTestId('magnifier')).toBeVisible();
    await hand.press({ x: 200, y: 480 });
    await hand.slide({ x: 200, y: 360 }, { x: 200, y: 520 });
    await hand.liftOne();
    await hand.slide({ x: 120, y: 300 });
  });

  expect(await currentZoom(page)).toBeCloseTo(2, 1);
  await expect(page.getByTestId('magnifier')).toBeHidden();
  await expect(app.button('Undo')).toBeDisabled();
});

test('the drawing and its pins stay still on screen while the sheet grows', async ({ app }) => {
  await app.startProject('Growth');
  await app.tap('Draw a plan');
  await stroke(app, [2, 3], [6, 7]);
  await app.tap('Pin mode');
  await app.pinItem({ x: 0.25, y: 0.25 }, { title: 'Mark' });
  const places = async () => {
    const boxes = await Promise.all(
      [app.button('Pin 1, open'), app.text(/ m²$/).first()].map((part) => part.boundingBox()),
    );
    return boxes.flatMap(({ x, y }) => [x, y]);
  };
  await app.tap('Sketch mode', 'Wall');
  const before = await places();
  await stroke(app, [8, 12], [3, 12]);
  await typeInto(app, 'Edit wall', { Length: '15' });

  await expect.poll(async () => (await sheetBox(app.page)).x).toBeLessThan(-200);
  await expect.poll(places).toEqual(before.map((value) => expect.closeTo(value, -0.3)));
});

test('an imported plan shows lengths once its scale is set, and prints what is drawn on it', async ({
  app,
}) => {
  const spot = (x, y) => sheetPoint(app.page, { x, y });
  await app.startProject('Scale');
  await app.importPlan(drawingSet(1));
  await app.tap('Sketch mode');
  await drag(app.page, await spot(0.2, 0.2), await spot(0.45, 0.2));
  await expect(app.button('Undo')).toBeEnabled();
  await expect(labels(app)).toHaveCount(0);

  await app.tap('Set scale');
  await drag(app.page, await spot(0.1, 0.8), await spot(0.6, 0.8));
  await app.fill({ Length: '10' });
  await app.answer('Save');
  await expect(labels(app)).toHaveText(['5.00 m']);
  await app.backTo('Scale');
  await app.tap('Create report');
  expect((await readPdf((await app.share()).bytes)).pages[1].text).toMatch(/Sheet 1[^]*5\.00 m/);
});

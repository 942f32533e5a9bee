import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { CROSSHAIRS } from '../test/support/plan-fixtures';
import { readPdf } from '../test/support/read-pdf';
import { expect, test, type Spot } from './support/app';
import {
  currentZoom,
  drag,
  longPressDrag,
  pinch,
  sheetBox,
  sheetPoint,
  tapAt,
  withHand,
  zoomTo,
} from './support/touch';
import { plan } from './support/uploads';

const isBlue = (red, _green, blue) => blue - red > 60;
const isRed = (red, green, blue) => red - Math.max(green, blue) > 25;

/** The extent of the ink of one colour near a spot, in the pixels of an RGBA picture. */
function inkNear({ data, width }, near: Spot, reach: number, isInk) {
  const box = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (let y = Math.round(near.y - reach); y < near.y + reach; y++) {
    for (let x = Math.round(near.x - reach); x < near.x + reach; x++) {
      if (!isInk(...data.subarray((y * width + x) * 4).subarray(0, 3))) continue;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y + 1);
    }
  }
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, bottom: box.bottom };
}

/** Where the crosshair is seen, which is not taken on trust from the sheet's box. */
async function crosshairOnScreen(page: Page, crosshair: Spot, zoom: number) {
  const near = await sheetPoint(page, crosshair);
  const screenshot = sharp(await page.screenshot()).ensureAlpha();
  const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });
  const ink = inkNear({ data, ...info }, { x: near.x * 2, y: near.y * 2 }, 44 * zoom, isBlue);
  return { x: ink.x / 2, y: ink.y / 2 };
}

for (const rotation of [0, 90, 180, 270] as const) {
  test(`a pin lands on the crosshair at 1x, 4x and 8x of a page turned ${rotation}°`, async ({
    app,
  }) => {
    const { page } = app;
    await app.startProject('Crosshairs');
    await app.importPlan(plan('Sheet', rotation));
    // A pin hides part of its crosshair, so that is measured in a report made first.
    await app.backTo('Crosshairs');
    await app.tap('Create report');
    const unpinned = await readPdf((await app.share()).bytes);
    await app.backTo('Crosshairs');
    await app.tap('Open plan');

    for (const [index, zoom] of [1, 4, 8].entries()) {
      const crosshair = CROSSHAIRS[index];
      await zoomTo(page, zoom, crosshair);
      await drag(page, await sheetPoint(page, crosshair), { x: 195, y: 422 });
      await expect
        .poll(async () => (await crosshairOnScreen(page, crosshair, zoom)).x)
        .not.toBeNaN();
      await tapAt(page, await crosshairOnScreen(page, crosshair, zoom));
      await app.saveItem({ title: `At ${zoom}x` });
      await app.tap('Fit');
      await expect
        .poll(() => app.missOfPin(`Pin ${index + 1}, open`, crosshair))
        .toBeLessThan(0.002);
    }

    await app.backTo('Crosshairs');
    await app.tap('Create report');
    const pinned = await readPdf((await app.share()).bytes);

    const scale = 8;
    const sheet = pinned.pages[1].images[0];
    const [printed, bare] = [pinned.render(2, scale), unpinned.render(2, scale)];
    for (const { x, y } of CROSSHAIRS) {
      const near = {
        x: (sheet.x + x * sheet.width) * scale,
        y: (sheet.y + y * sheet.height) * scale,
      };
      const cross = inkNear(bare, near, 30 * scale, isBlue);
      const pin = inkNear(printed, near, 30 * scale, isRed);
      expect(Math.abs(pin.x - cross.x) / scale / sheet.width).toBeLessThan(0.002);
      expect(Math.abs(pin.bottom - cross.y) / scale / sheet.height).toBeLessThan(0.002);
    }
  });
}

test('pinching stops at 0.5x and 8x, keeps the spot under the fingers and drops no pin', async ({
  app,
}) => {
  const { page } = app;
  const spot = { x: 0.4, y: 0.55 };
  await app.startProject('Gestures');
  await app.importPlan(plan());
  const before = await sheetPoint(page, spot);

  await pinch(page, before, 3);
  const after = await sheetPoint(page, spot);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(3);
  for (let count = 0; count < 3; count++) await pinch(page, before, 3);
  expect(await currentZoom(page)).toBeCloseTo(8, 1);
  for (let count = 0; count < 5; count++) await pinch(page, before, 1 / 3);
  expect(await currentZoom(page)).toBeCloseTo(0.5, 1);

  await app.tap('Fit');
  await drag(page, { x: 150, y: 400 }, { x: 210, y: 450 });
  await expect(app.text('Tap the plan to pin a defect')).toBeVisible();
});

test('a flick glides on at the finger’s speed', async ({ app }) => {
  const { page } = app;
  await app.startProject('Gestures');
  await app.importPlan(plan());
  await app.tap('Zoom in', 'Zoom in', 'Zoom in');
  const { x: before } = await sheetBox(page);

  // The finger's speed is set by the clock, however slowly its moves arrive.
  await withHand(page, async (hand) => {
    await hand.press({ x: 300, y: 400 });
    for (const [time, x] of [
      [0, 291],
      [50, 191],
    ]) {
      await page.evaluate((time) => (Date.now = () => time), time);
      await hand.slide({ x, y: 400 });
    }
  });
  await expect.poll(async () => before - (await sheetBox(page)).x).toBeCloseTo(109 + 300, 0);
});

test('a long press drags a pin, which stops at the edge and stays there', async ({ app }) => {
  const { page } = app;
  await app.startProject('Gestures');
  await app.importPlan(plan());
  await app.pinItem({ x: 0.5, y: 0.5 }, { title: 'Cracked tile' });
  await expect(app.button('Pin 1, open')).toBeVisible();

  const sheet = await sheetBox(page);
  const tip = await sheetPoint(page, { x: 0.5, y: 0.5 });
  const to = { x: sheet.x + sheet.width * 0.25, y: sheet.y + sheet.height + 60 };
  await longPressDrag(page, { x: tip.x, y: tip.y - 20 }, to);
  await expect.poll(() => app.missOfPin('Pin 1, open', { x: 0.25, y: 1 })).toBeLessThan(0.005);
  await app.backTo('Gestures');
  await app.reload();
  await app.tap('Open plan');

  await expect.poll(() => app.missOfPin('Pin 1, open', { x: 0.25, y: 1 })).toBeLessThan(0.005);
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1180, height: 820 }, isMobile: false });

  test('the wheel zooms about the cursor, the mouse pans and pins, and the list is beside the plan', async ({
    app,
  }) => {
    const { page } = app;
    const spot = { x: 0.3, y: 0.4 };
    await app.startProject('Desk');
    await app.importPlan(plan());
    const cursor = await sheetPoint(page, spot);

    await page.mouse.move(cursor.x, cursor.y);
    await page.mouse.wheel(0, -400);
    await expect.poll(() => currentZoom(page)).toBeGreaterThan(1.3);
    await page.mouse.down();
    await page.mouse.move(cursor.x + 80, cursor.y + 40, { steps: 10 });
    await page.mouse.up();
    const moved = await sheetPoint(page, spot);
    expect(Math.hypot(moved.x - cursor.x - 80, moved.y - cursor.y - 40)).toBeLessThan(12);

    await page.mouse.click(moved.x, moved.y);
    await app.saveItem({ title: 'Cracked tile' });
    await expect(app.button('#1 Cracked tile')).toBeVisible();
    await expect.poll(() => app.missOfPin('Pin 1, open', spot)).toBeLessThan(0.002);
  });
});

test('an editor that was covered by another takes up what that one drew', async ({ app }) => {
  const { page } = app;
  const drawRoom = async (y: number) => {
    await app.tap('Sketch mode', 'Room');
    await drag(page, { x: 80, y }, { x: 300, y: y + 120 });
    await app.tap('Pin mode');
  };
  const areas = page.getByText(/ m²$/).filter({ visible: true });
  await app.startProject('Unit 1');
  await app.tap('Draw a plan');
  await drawRoom(160);
  await app.pinItem({ x: 0.5, y: 0.8 }, { title: 'Mark' });
  await app.tap('Sketch mode');
  await expect(app.button('Undo')).toBeEnabled();
  await app.tap('Pin mode', 'Item list', 'Show on plan', 'Fit');
  await drawRoom(340);
  await expect(areas).toHaveCount(2);

  await app.backTo('Item list');
  await app.backTo('Sketch');
  await expect(areas).toHaveCount(2);
});

import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { app, eventually, picturesOnDisk } from '../../test/phone/app';
import { phonePickers } from '../../test/phone/phone-pickers';
import { layOutCanvas, sheetPoint, tapAt, touch } from '../../test/phone/touch';
import { photoJpeg } from '../../test/support/photo-fixtures';
import { crosshairPdf, docx, pagesPdf } from '../../test/support/plan-fixtures';
import { readPdf } from '../../test/support/read-pdf';

beforeEach(() => app.install());

async function pinThreeItems(photo?: Uint8Array) {
  await app.startProject('Unit 3 Entry');
  await app.importPlan('Ground floor.pdf', crosshairPdf());
  await app.pinItem({ x: 0.2, y: 0.3 }, 'Cracked tile', photo);
  await app.pinItem({ x: 0.5, y: 0.6 }, 'Loose hinge', photo);
  await app.pinItem({ x: 0.8, y: 0.4 }, 'Scuffed wall');
}

test('1. First launch, and 2. Create a project', async () => {
  expect(await app.text('No projects yet')).toBeOnTheScreen();
  await app.startProject('Unit 3 Entry');
  await app.tap('Skip for now');
  for (const counter of ['0 total', '0 open', '0 complete']) {
    expect(await app.text(counter)).toBeOnTheScreen();
  }
});

test('4. Reject a wrong file type, and 3. Import a PDF plan', async () => {
  await app.startProject('Unit 3 Entry');
  phonePickers.files.push(
    { name: 'Plan.docx', bytes: docx() },
    { name: 'Set.pdf', bytes: pagesPdf(3) },
  );
  await app.tap('Import PDF or JPG');
  await app.text('Only PDF or JPG plans can be used.');
  await app.answer('OK');

  await app.tap('Import PDF or JPG');
  await app.press('radio', 'Page 2');
  await app.tap('Import');
  await app.find('heading', 'Set, page 2');
  await app.backTo('Unit 3 Entry');
  await app.find('button', 'Set, page 2');
  expect(screen.getAllByRole('button', { name: /^Options for/ })).toHaveLength(1);
});

test('5. Draw a plan', async () => {
  const spot = (x, y) => sheetPoint({ x: x / 12, y: y / 16 });
  const isDrawn = (text) => screen.root.queryAll(({ props }) => props.content === text).length > 0;
  const addLabelAndUndo = async () => {
    await app.tap('Label');
    await tapAt(spot(6, 7));
    await app.fill({ 'Label text': 'Meter box' });
    await app.answer('Add');
    await eventually(() => expect(isDrawn('Meter box')).toBe(true));
    await app.tap('Undo');
    expect(isDrawn('Meter box')).toBe(false);
  };
  const reopen = async () => {
    await app.backTo('Unit 3 Entry');
    await app.relaunch();
    await app.tap('Unit 3 Entry', 'Open plan', 'Sketch mode');
    await layOutCanvas();
    expect([isDrawn('6.00 m'), isDrawn('4.00 m')]).toEqual([true, true]);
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
  await layOutCanvas();
  for (let side = 0; side < 4; side++) {
    await touch('down', [spot(...corners[side])]);
    await touch('move', [spot(...corners[side + 1])]);
    await touch('up', [spot(...corners[side + 1])]);
  }
  await app.tap('Door');
  await tapAt(spot(4, 9));
  await app.find('button', 'Flip');

  await addLabelAndUndo();
  await reopen();
  expect(isDrawn('Meter box')).toBe(false);
  await addLabelAndUndo();
  await app.tap('Redo');
  await reopen();
  expect(isDrawn('Meter box')).toBe(true);
});

test('6. Pins keep their position at any zoom', async () => {
  const spot = { x: 0.55, y: 0.45 };
  await app.startProject('Unit 3 Entry');
  await app.importPlan('Ground floor.pdf', crosshairPdf());
  await layOutCanvas();
  await app.tap('Zoom in', 'Zoom in');
  await eventually(() =>
    expect(sheetPoint({ x: 1, y: 0 }).x - sheetPoint({ x: 0, y: 0 }).x).toBeCloseTo(4 * 390, 0),
  );
  await tapAt(sheetPoint(spot));
  await app.find('heading', 'Item #1');
  await app.fill({ Title: 'Cracked tile' });
  await app.tap('Save', 'Fit');

  const pin = await app.find('button', 'Pin 1, open');
  await eventually(() => {
    const tip = Object.assign({}, ...getAnimatedStyle(pin.parent).transform);
    expect(tip.translateX).toBeCloseTo(0.55 * 390, 0);
    expect(tip.translateY).toBeCloseTo(sheetPoint(spot).y, 0);
  });
});

test('7. Photo limit', async () => {
  const photo = { name: 'IMG_1.jpg', bytes: await photoJpeg() };
  await app.startItem();
  phonePickers.library.push(Array(4).fill(photo));
  await app.tap('Choose photos');
  await app.find('button', 'Photo 4');

  expect(await app.find('button', 'Take photo')).toBeDisabled();
  expect(await app.find('button', 'Choose photos')).toBeDisabled();
  expect(screen.getByText('Maximum 4 photos.')).toBeOnTheScreen();
});

test('8. Mark an item complete, and 9. Numbers are not reused', async () => {
  await pinThreeItems();
  await app.tap('Item list');
  await app.press('checkbox', 'Mark item 2 complete');
  await app.text('2 open / 3');
  await app.tap('Back');
  await app.find('button', 'Pin 2, complete');

  await app.tap('Pin 3, open', 'Delete');
  await app.answer('Delete item');
  await app.find('button', 'Fit');
  await app.pinItem({ x: 0.3, y: 0.8 }, 'Dripping tap');
  await app.find('button', 'Pin 4, open');
  expect(screen.getAllByRole('button', { name: /^Pin \d/ })).toHaveLength(3);
});

test('10. Report content after a restart, 11. Works offline, and 12. Delete a project', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  await pinThreeItems(await photoJpeg({ orientation: 6, gps: true }));
  await app.relaunch();
  await app.tap('Unit 3 Entry', 'Item list');
  await app.press('checkbox', 'Mark item 3 complete');
  await app.text('2 open / 3');
  await app.tap('Back', 'Create report');
  await app.press('checkbox', 'Include complete items');
  const preview = await app.handedOver(() => app.tap('Preview'));
  const shared = await app.handedOver(() => app.tap('Share'));
  const { pages, text } = await readPdf(shared.bytes);

  expect(preview.by).toBe('viewer');
  expect(shared).toMatchObject({
    by: 'share sheet',
    name: expect.stringMatching(/^Unit 3 Entry - [\d-]+\.pdf$/),
  });
  expect(pages[0].text).toContain('Unit 3 Entry');
  expect(pages[1].text).toContain('Ground floor');
  expect(text).toMatch(/Cracked tile[^]*Loose hinge/);
  expect(text).not.toContain('Scuffed wall');
  const photos = pages
    .flatMap((page) => page.images)
    .filter(({ widthPx, heightPx }) => widthPx === 900 && heightPx === 675);
  expect(photos).toHaveLength(2);
  expect(fetch).not.toHaveBeenCalled();

  await app.backTo('Unit 3 Entry');
  await app.tap('Back', 'Options for Unit 3 Entry');
  await app.answer('Delete project');
  await app.answer('Delete');
  await app.text('No projects yet');
  await eventually(() => expect(picturesOnDisk()).toEqual([]));
});

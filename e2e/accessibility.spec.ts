import { AxeBuilder } from '@axe-core/playwright';
import type { Locator } from '@playwright/test';
import { expect, test, type App } from './support/app';
import { sheetBox } from './support/touch';
import { drawingSet, photo } from './support/uploads';

test.use({ permissions: ['camera'] });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on the main screens, ${colorScheme}`, async ({ app }) => {
    const found = [];
    const check = async (heading: string) => {
      await expect(app.heading(heading)).toBeVisible();
      const { violations } = await new AxeBuilder({ page: app.page }).analyze();
      for (const { id, nodes } of violations) found.push(`${heading}: ${id}: ${nodes[0].html}`);
    };

    await app.page.emulateMedia({ colorScheme });
    await check('Projects');
    await app.tap('New project', 'Save');
    await check('New project');
    await app.fill({ Name: 'Unit 1' });
    await app.tap('Save');
    await check('Add a plan');
    await app.pick('Import PDF or JPG', drawingSet(2));
    await check('Choose a page');
    await app.radio('All pages').tap();
    await check('Choose pages');
    await app.radio('One page').tap();
    await app.tap('Import');
    await app.tapPlan({ x: 0.5, y: 0.5 });
    await app.addPhotos(await photo());
    await check('Item #1');
    await app.tap('Take photo');
    await expect(app.button('Shutter')).toBeEnabled();
    await check('Item #1');
    await app.tap('Details', 'Photo 1');
    await check('Photo 1 of 1');
    await app.tap('Back');
    await app.saveItem({ title: 'Mark', fields: { Trade: 'Painter' } });
    await check('Set, page 1');
    await app.tap('Sketch mode');
    await check('Set, page 1');
    await app.tap('Pin mode', 'Item list');
    await check('Item list');
    const list = 'Snags\nTitle,Status,Due\nGap,Void,2/9/2020';
    await app.pick('Import a list', { name: 'Snags.csv', buffer: Buffer.from(list) });
    await check('1 item to add');
    await app.backTo('Item list');
    await app.backTo('Set, page 1');
    await app.tap('Back');
    await check('Unit 1');
    await app.tap('Edit project');
    await check('Edit project');
    await app.backTo('Unit 1');
    await app.tap('Options for Set, page 1');
    await app.answer('Replace with a new revision');
    await app.pick('Import PDF or JPG', drawingSet(1));
    await check('Check the pins');
    await app.tap('Line up', 'Mark the middle of the old sheet’s view');
    await check('Line up');
    await app.backTo('Check the pins');
    await app.backTo('Replace plan');
    await app.backTo('Unit 1');
    await app.tap('Create report');
    await app.share();
    await check('Report');
    await app.backTo('Unit 1');
    await app.tap('Back', 'Options for Unit 1');
    await check('Unit 1');
    await app.answer('Cancel');
    await check('Projects');
    await app.openTab('Settings');
    await check('Settings');
    await app.tap('Suggested titles');
    await check('Suggested titles');

    expect(found).toEqual([]);
  });
}

/** Tabs to a control, and presses these keys there. */
async function press(control: Locator, keys = 'Enter') {
  const { keyboard } = control.page();
  await control.waitFor();
  for (let tabs = 0; await control.evaluate((one) => one !== document.activeElement); tabs++) {
    if (tabs === 60) throw new Error(`Tab never reaches ${control}`);
    await keyboard.press('Tab');
  }
  for (const key of keys.split(' ')) await keyboard.press(key);
}

const crosshair = ({ page }: App) => page.getByRole('application', { name: 'crosshair' });

test('a defect is pinned, moved, marked up and ticked with the keyboard alone', async ({ app }) => {
  await app.startProject('Unit 1');
  await app.importPlan(drawingSet(1));

  await press(crosshair(app), '+ ArrowRight ArrowRight ArrowUp');
  const { width, height } = await sheetBox(app.page);
  const missAt = (x, y) =>
    app.missOfPin('Pin 1, open', { x: 0.5 + x / width, y: 0.5 + y / height });
  await press(crosshair(app));
  await press(app.field('Title'), 'G a p');
  await app.addPhotos(await photo());
  await press(app.button('Photo 1'));
  await press(app.button('Arrow'));
  await press(crosshair(app), 'Space ArrowLeft ArrowLeft Space');
  await expect(app.button('Undo')).toBeEnabled();
  await press(app.button('Back'));
  await press(app.radio('High'), 'Space');
  await press(app.button('Move pin'));
  await expect(app.button('Pin 1, open')).toBeVisible();
  await expect.poll(() => missAt(48, -24)).toBeLessThan(0.003);
  await press(crosshair(app), 'Shift+ArrowUp Shift+ArrowUp Enter');
  await expect.poll(() => missAt(48, -30)).toBeLessThan(0.003);
  await press(app.button('Item list'));
  await press(app.checkbox('Mark item 1 complete'), 'Space');

  await expect(app.button('#1 Gap')).toHaveAccessibleDescription(/^Complete. High priority/);
});

test('a plan is drawn and changed with the keyboard alone', async ({ app }) => {
  await app.startProject('Unit 1');
  await press(app.button('Draw a plan'));
  await press(crosshair(app), 'Space ArrowUp ArrowLeft Escape');
  await expect(app.button('Undo')).toBeDisabled();
  for (const [tool, keys] of Object.entries({
    Room: 'Space ArrowRight ArrowRight ArrowRight ArrowDown ArrowDown ArrowDown Space',
    Door: 'ArrowUp Enter',
    Wall: 'ArrowDown Space ArrowDown ArrowDown ArrowDown Space',
    Window: 'ArrowUp Enter',
    Label: 'ArrowLeft Enter',
  })) {
    await press(app.button(tool));
    await press(crosshair(app), keys);
  }
  await press(app.field('Label text'), 'U p Enter');
  await press(app.button('Select'));
  await press(app.button('Select from a list'));
  await expect(app.dialog.getByRole('button')).toHaveText([
    'Room 1',
    'Wall 1',
    'Door 1',
    'Window 1',
    'Label 1: Up',
    'Cancel',
  ]);
  await press(app.button('Room 1'));
  await press(app.button('Edit room'));
  await press(app.field('Width'), 'ControlOrMeta+a 4 Enter ControlOrMeta+a 3 Enter');

  await expect(app.text('12.0 m²').first()).toBeVisible();
});

test('at twice the text size, a small phone still shows the list while items are selected', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.page.addStyleTag({ content: 'html { font-size: 200% }' });
  await app.tap(
    'Try a sample project',
    'Sample project',
    'Item list',
    'Select items',
    'Select all',
  );

  await expect(app.button(/^#1 /)).toBeInViewport({ ratio: 0.7 });
  await expect(app.button('Status')).toBeInViewport({ ratio: 1 });
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/app';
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
    await app.tap('Item list');
    await check('Item list');
    const list = 'Snags\nTitle,Status,Due\nGap,Void,2/9/2020';
    await app.pick('Import a list', { name: 'Snags.csv', buffer: Buffer.from(list) });
    await check('1 item to add');
    await app.backTo('Item list');
    await app.backTo('Set, page 1');
    await app.tap('Back');
    await check('Unit 1');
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

test('a defect can be pinned, saved and ticked with the keyboard alone', async ({ app }) => {
  const { keyboard } = app.page;
  const reach = async (control) => {
    await control.waitFor();
    for (let tabs = 0; tabs < 40; tabs++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${control}`);
  };
  const press = async (control, key = 'Enter') => {
    await reach(control);
    await keyboard.press(key);
  };
  await app.startProject('Unit 1');
  await app.importPlan(drawingSet(1));

  await press(app.button('Pin the middle of the view'));
  await reach(app.field('Title'));
  await keyboard.type('Mark');
  await press(app.radio('High'), 'Space');
  await press(app.button('Save'));
  await press(app.button('Item list'));
  await press(app.checkbox('Mark item 1 complete'), 'Space');

  await expect(app.button('#1 Mark')).toContainText('Complete · High priority');
});

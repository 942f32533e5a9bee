import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { withHand } from './support/touch';
import { plan } from './support/uploads';

/** From the top. A recycled row can be anywhere in the document. */
const listed = (app) =>
  app
    .button(/^#/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => parseInt(row.ariaLabel.slice(1))),
    );
const expectFirst = (app, numbers) =>
  expect.poll(async () => (await listed(app)).slice(0, 3)).toEqual(numbers);
const expectPins = (app, numbers) => expect(app.button(/^Pin \d/)).toHaveText(numbers.map(String));

test('a long list is searched and sorted, and changed all at once with undo', async ({ app }) => {
  const rows = Array.from({ length: 300 }, () => 'Scuff,,Unit 10,Painter,Normal,');
  rows[4] = 'Gap,See 212,Unit 9,Tiler,Normal,2099-01-01';
  rows[250] = 'Façade crack,墙面裂缝,Unit 10,Tiler,High,2020-01-31';
  const csv = ['Title,Description,Location,Trade,Priority,Due', ...rows].join('\n');
  await app.projectWithoutPlan('Block A');
  await app.tap('Item list');
  await app.pick('Import a list', { name: 'List.csv', buffer: Buffer.from(csv) });
  await app.tap('Import');

  await app.fill({ 'Search items': '裂缝 FACA' });
  await expectFirst(app, [251]);
  await app.fill({ 'Search items': '212' });
  await expectFirst(app, [212, 5]);
  await app.fill({ 'Search items': '%' });
  await app.tap('Show all items', 'Sort');
  await app.answer('Due date');
  await expectFirst(app, [251, 5, 1]);
  await app.checkbox('Overdue').tap();
  await expect(app.button(/^#/)).toContainText(['Overdue since 31 Jan 2020']);
  await expectFirst(app, [251]);

  await app.checkbox('All').tap();
  await app.checkbox('Painter').tap();
  await expectFirst(app, [1, 2, 3]);
  const { x, y } = await app.button('#2 Scuff').boundingBox();
  await withHand(app.page, async (hand) => {
    await hand.press({ x: x + 100, y: y + 20 });
    await expect(app.text('1 selected')).toBeVisible();
  });
  await app.tap('#3 Scuff');
  await expect(app.text('2 selected')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Select all', 'Status');
  await app.answer('Complete');
  await expect(app.text('2 open / 300')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('300 open / 300')).toBeVisible();

  await app.tap('Due date');
  await app.dialog.getByRole('textbox').fill('2098-03-01');
  await app.answer('Save');
  await expect(app.button('#1 Scuff')).toContainText('Due 1 Mar 2098');
  await app.tap('Trade');
  await app.dialog.getByRole('textbox').fill('Cleaner');
  await expectAccessible(app);
  await app.answer('Save');
  await expect(app.text('298 items set to Cleaner')).toBeVisible();
  await app.tap('Done');
  await expect(app.checkbox('Painter')).toBeHidden();
  await expect(app.button('Add item')).toBeVisible();

  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 3000);
  await expect(app.button('#1 Scuff')).toBeHidden();
  const far = app.button(`#${(await listed(app))[4]} Scuff`);
  await far.tap();
  await app.backTo('Item list');
  await expect(far).toBeInViewport();
  expect((await listed(app)).length).toBeLessThan(30);
});

test('the plan shares the list’s filter, and never hides the pin in hand', async ({ app }) => {
  await app.startProject('Unit 1');
  await app.importPlan(plan());
  await app.pinItem({ x: 0.2, y: 0.5 }, { title: 'Drip', fields: { Trade: 'Painter' } });
  await app.pinItem({ x: 0.5, y: 0.5 }, { title: 'Chip', fields: { Trade: 'Tiler' } });

  await app.tap('Filter pins');
  await app.checkbox('Tiler').tap();
  await expect(app.dialog).toContainText('1 of 2 pins shown');
  await expectAccessible(app);
  await app.answer('Done');
  await expectPins(app, [2]);
  await app.pinItem({ x: 0.8, y: 0.5 }, { title: 'Leak' });
  await expectPins(app, [2, 3]);
  await expect(app.text('Tiler, plus #3')).toBeVisible();

  await app.tap('Item list');
  await expectFirst(app, [2]);
  await app.checkbox('All').tap();
  await app.fill({ 'Search items': 'drip' });
  await app.tap('Back');
  await expectPins(app, [1]);

  await app.page.setViewportSize({ width: 1180, height: 820 });
  await app.fill({ 'Search items': 'leak' });
  await expectPins(app, [3]);
  await expectAccessible(app);
  await app.tap('Show all');
  await expectPins(app, [1, 2, 3]);
  await expectFirst(app, [1, 2, 3]);
});

test('a rental record’s list has a tenant’s words, and no trades or due dates', async ({ app }) => {
  await app.tap('New project');
  await app.fill({ Name: 'Flat 2' });
  await app.radio('Rental record').tap();
  await app.tap('Save');
  await expect(app.heading('Add rooms')).toBeVisible();
  await app.backTo('Flat 2');
  await app.tap('Add plan');
  await app.importPlan(plan());
  await expect(app.text('Tap the plan to pin a mark')).toBeVisible();
  await app.tap('Item list');
  const buffer = Buffer.from('Title,Trade,Due\nScuff,Painter,2020-01-31');
  await app.pick('Import a list', { name: 'List.csv', buffer });
  await expect(app.button('Trade: Line in description')).toBeVisible();
  await app.tap('Import', 'Select items', 'Select all');

  await expect(app.text('1 noted / 1')).toBeVisible();
  await expect(app.text(/Trade|Painter|due/i)).toHaveCount(0);
  await app.tap('Status');
  await app.answer('Repaired');
  await expect(app.text('1 item marked repaired')).toBeVisible();
});

import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { startRental } from './support/rental';
import { photo } from './support/uploads';

test.use({ permissions: ['camera'] });

test('a template from Settings becomes a room, which can be renamed, moved and deleted', async ({
  app,
}) => {
  await app.openTab('Settings');
  await app.tap('Room templates', 'Remove Hall', 'New template');
  await app.fill({ Name: 'kitchen', 'Parts, one on each line': 'Steps\nSump pump' });
  await app.tap('Save');
  await expect(app.text('Another room has this name.')).toBeVisible();
  await expectAccessible(app);
  await app.fill({ Name: 'Cellar' });
  await app.tap('Save');
  await expect(app.button('Cellar')).toContainText('Steps, Sump pump');
  await expectAccessible(app);
  await app.backTo('Settings');
  await app.openTab('Projects');

  await startRental(app);
  await app.tap('Cellar: one more');
  await expectAccessible(app);
  await app.tap('Add 5 rooms', 'Cellar', 'All fine', 'Undo', 'Sump pump: Not working', 'Details');
  await expect(app.radio('Noted')).toBeChecked();
  await expect(app.text(/^(Trade|Due date)$/)).toBeHidden();
  await app.tap('Save', 'Edit room');
  await app.fill({ Name: 'Store 100% & more' });
  await expectAccessible(app);
  await app.tap('Save', '#1 Sump pump not working');
  await expect(app.field('Location note')).toHaveValue('Store 100% & more, Sump pump');
  await app.backTo('Store 100% & more');
  await app.tap('Add item', 'Details');
  await app.reload();
  await app.tap('Details');
  await expect(app.field('Location note')).toHaveValue('Store 100% & more');
  await app.backTo('Store 100% & more');
  await app.backTo('Checklist');
  await expect(app.button('Store 100% & more')).toContainText('1 not inspected · 1 not fine');
  await expectAccessible(app);

  await app.tap('Options for Kitchen');
  await app.answer('Move up');
  await expect(app.button('Continue with Kitchen')).toBeVisible();
  await app.tap('Options for Kitchen');
  await app.answer('Delete room');
  await app.answer('Delete');
  await app.tap('Add rooms', 'Bedroom: one more', 'Add 1 room');
  await expect(app.button('Bedroom 2')).toBeVisible();
  await expect(app.button('Kitchen')).toBeHidden();
});

test('shots, captions, notes and readings are kept without a Save, through a kill', async ({
  app,
}) => {
  const fileCount = async () => Object.keys(await app.storedFiles()).length;
  await startRental(app);
  await app.tap('Add 5 rooms', 'Bathroom');
  await app.fill({ 'Room note': 'Smells of paint' });
  await app.tap('Take photo', 'Shutter', 'Shutter');
  await expect(app.text('2 photos saved')).toBeVisible();
  await expectAccessible(app);
  expect(await fileCount()).toBe(2);
  await app.reload();
  await expect.poll(fileCount).toBe(6);

  await app.tap('Done');
  await expect(app.field('Room note')).toHaveValue('Smells of paint');
  await app.pick('Choose photos', { name: 'a.jpg', buffer: Buffer.from('Text') }, await photo());
  await expect(app.dialog).toContainText("This file can't be used as a photo.");
  await app.answer('OK');
  await app.tap('Photo 3', 'Caption');
  await app.dialog.getByRole('textbox').fill('North wall');
  await app.answer('Save');
  await app.tap('Previous photo', 'Delete photo');
  await app.answer('Delete');
  await expect.poll(fileCount).toBe(6);
  await app.tap('Photo 2');
  await expect(app.text('North wall')).toBeVisible();
  await expectAccessible(app);
  await app.backTo('Bathroom');

  await app.tap('Meters');
  await app.fill({ Electricity: '004512', 'Door keys': 'two' });
  await expect(app.text('Enter how many, from 0 to 99.')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Done');
  await app.answer('Keep editing');
  await app.fill({ 'Door keys': '2' });
  await app.tap('Remove Gas', 'Add a smoke alarm');
  await app.fill({ Name: 'Landing' });
  await app.answer('Add');
  await app.tap('Landing: Not working', 'Done');
  await expect(app.button('Meters, keys and alarms')).toContainText('3 of 7 recorded');
});

import { readPdf } from '../test/support/read-pdf';
import { expect, test } from './support/app';
import { drag } from './support/touch';

test('a rental record is signed by a party, sent with or without its checklist, and exported as CSV', async ({
  app,
}) => {
  await app.tap('New project');
  await app.radio('Rental record').tap();
  await app.fill({ Name: 'Flat 3', 'Landlord or agent': 'Example Lettings' });
  await app.tap('Save', 'Add 5 rooms');
  await expect(app.button('Add rooms')).toBeVisible();
  await app.backTo('Flat 3');
  await app.tap('Create report');
  await expect(app.text(/^5 rooms · 0 items · about \d+ kB$/)).toBeVisible();
  await app.tap('Choose items', 'Order and paper');
  await expect(app.checkbox('Kitchen')).toBeVisible();
  await expect(app.text(/no items|trade|overdue/i)).toHaveCount(0);

  await app.tap('Signatures', 'Sign as landlord or agent');
  await expect(app.field('Name')).toHaveValue('Example Lettings');
  const pad = await app.page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await drag(app.page, { x: pad.x + 40, y: pad.y + 30 }, { x: pad.x + 60, y: pad.y + 140 });
  await app.tap('Save');
  const { title, text } = await readPdf((await app.share()).bytes);
  expect(title).toBe('Condition report');
  expect(text).toContain('Room by room');
  expect(text.replace(/\s+/g, ' ')).toContain(
    'Tenant Signature Name Date Landlord or agent Example Lettings',
  );
  await expect(app.text('Email it today')).toBeInViewport();

  await app.checkbox('Include the checklist').tap();
  await expect(app.text('Report has no items.')).toBeVisible();
  expect((await readPdf((await app.share()).bytes)).text).not.toContain('Room by room');

  await app.checkbox('Include the checklist').tap();
  await app.tap('Spreadsheet');
  await app.answer('CSV');
  const csv = await app.download(() => app.tap('Share CSV checklist'));
  expect(csv.name).toMatch(/^Flat 3 - [\d-]+ - checklist\.csv$/);
  expect(csv.bytes.toString()).toContain('Kitchen,Worktops,Not inspected');
});

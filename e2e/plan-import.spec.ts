import { writeFileSync } from 'node:fs';
import {
  crosshairPng,
  docx,
  pagesPdf,
  passwordPdf,
  pngClaiming,
  truncatedPdf,
} from '../test/support/plan-fixtures';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { drawingSet, photo, plan } from './support/uploads';

test('a file that cannot be a plan gets its message, makes no plan and leaves no file', async ({
  app,
}, testInfo) => {
  const huge = testInfo.outputPath('Huge.pdf');
  writeFileSync(huge, Buffer.concat([pagesPdf(1), Buffer.alloc(51 * 1024 * 1024, ' ')]));
  const named = (name, buffer) => ({ name, buffer });
  const refusals = [
    [named('Plan.docx', docx()), /Only PDF or JPG plans can be used\./],
    [named('Empty.pdf', Buffer.alloc(0)), /This file is empty\./],
    [named('Cut.pdf', truncatedPdf()), /This PDF can't be opened\..*damaged/],
    [named('Locked.pdf', await passwordPdf()), /This PDF can't be opened\..*password/],
    [huge, /This file is too large\..*50 MB/],
    [named('Vast.png', await pngClaiming(60_000, 60_000)), /250 megapixels/],
    [named('Long.pdf', pagesPdf(5000)), /2,000 pages/],
  ] as const;

  await app.startProject('Refusals');
  for (const [file, message] of refusals) {
    await app.pick('Import PDF or JPG', file);
    await expect(app.dialog).toContainText(message);
    await app.answer('OK');
  }

  await app.backTo('Refusals');
  await expect(app.button(/^Options for/)).toHaveCount(0);
  expect(await app.storedFiles()).toEqual({});
});

test('the content decides what a file is, not its name', async ({ app }) => {
  await app.projectWithoutPlan('Names');
  const files = {
    'SCAN.JPG': pagesPdf(1),
    'no extension': pagesPdf(1),
    'Picture.pdf': await crosshairPng(),
  };
  for (const [name, buffer] of Object.entries(files)) {
    await app.tap('Add plan');
    await app.importPlan({ name, buffer });
    await app.backTo('Names');
  }
  await expect(app.button(/^Options for/)).toHaveCount(3);
  await expect(app.button('no extension')).toBeVisible();
});

test('leaving the page chooser imports nothing', async ({ app }) => {
  await app.startProject('Set');
  await app.pick('Import PDF or JPG', drawingSet(3));
  await expect(app.radio('Page 3').locator('img')).toBeVisible();
  await app.backTo('Add a plan');
  expect(await app.storedFiles()).toEqual({});
});

test('a photo of a paper plan becomes a plan', async ({ app }) => {
  await app.startProject('Paper');
  await app.pick('Photograph a paper plan', await photo({ orientation: 6 }));
  const sheet = app.page.getByTestId('plan-sheet');
  await expect(sheet).toBeVisible();
  const { width, height } = await sheet.boundingBox();
  expect(width / height).toBeCloseTo(4 / 3, 2);
});

test('a dropped file asks which project it is for, and a photo dropped on an item joins it', async ({
  app,
}) => {
  await app.projectWithoutPlan('Unit 1');
  await app.backTo('Projects');
  await app.drop(plan('Dropped'));
  await expect(app.heading('Add to which project?')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Unit 1');
  await expect(app.heading('Dropped')).toBeVisible();

  await app.tapPlan({ x: 0.5, y: 0.5 });
  await expect(app.field('Title')).toBeVisible();
  await app.drop(await photo(), await photo());
  await expect(app.button(/^Photo \d$/)).toHaveCount(2);
});

test('a dropped file can start a new project, and is forgotten if the question is left', async ({
  app,
}) => {
  await app.button('New project').waitFor();
  await app.drop(plan('Unwanted'));
  await expect(app.text('Unwanted.pdf')).toBeVisible();
  await app.backTo('Projects');
  await app.projectWithoutPlan('Unit 1');
  await expect(app.button(/^Options for/)).toHaveCount(0);

  await app.drop(plan('Wanted'));
  await app.tap('New project');
  await app.fill({ Name: 'Unit 2' });
  await app.tap('Save');
  await expect(app.heading('Wanted')).toBeVisible();
  await app.backTo('Unit 2');
});

import { readPdf } from '../test/support/read-pdf';
import { expect, test } from './support/app';
import { photo, plan } from './support/uploads';

test('projects are searched by name, and sorted by last update or by name', async ({ app }) => {
  for (const name of ['Unit 2', 'Café fit-out', 'Unit 10']) {
    await app.projectWithoutPlan(name, { 'Site address': '1 Quay Street' });
    await app.backTo('Projects');
  }
  // The list recycles its rows, so their order on the page is not their order on the screen.
  const names = () =>
    app
      .button(/^(Unit|Café)/)
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => row.ariaLabel),
      );

  await expect.poll(names).toEqual(['Unit 10', 'Café fit-out', 'Unit 2']);
  await expect(app.button('Unit 2')).toContainText(/1 Quay Street.*0 open \/ 0.*Updated \d/);
  await app.checkbox('By name').tap();
  await expect.poll(names).toEqual(['Café fit-out', 'Unit 2', 'Unit 10']);
  await app.fill({ 'Search projects': 'CAFE' });
  await expect.poll(names).toEqual(['Café fit-out']);
  await app.fill({ 'Search projects': 'garage' });
  await expect(app.text('No match')).toBeVisible();
});

test('a project can be deleted without a swipe, and only after confirming', async ({ app }) => {
  await app.projectWithoutPlan('Unit 1');
  await app.backTo('Projects');
  for (const answer of ['Cancel', 'Delete']) {
    await app.tap('Options for Unit 1');
    await app.answer('Delete project');
    await app.answer(answer);
  }
  await expect(app.text('No projects yet')).toBeVisible();
});

test('the form names each field that is over its limit, and counts an emoji once', async ({
  app,
}) => {
  await app.tap('New project', 'Save');
  await expect(app.text('Enter a name.')).toBeVisible();

  const limits = { Name: 80, 'Site address': 200, Client: 100, 'Prepared by': 100, Notes: 1000 };
  for (const [name, limit] of Object.entries(limits)) {
    await app.fill({ [name]: 'x'.repeat(limit + 1) });
    await expect(app.page.getByRole('alert')).toHaveText(
      `Use ${limit} characters or fewer. This has ${limit + 1}.`,
    );
    await app.fill({ [name]: '👷🏽‍♀️'.repeat(limit) });
  }
  await app.tap('Save');
  await expect(app.button('Import PDF or JPG')).toBeVisible();
});

test('leaving a changed form asks first, by either Back', async ({ app }) => {
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Edit project');
  await app.fill({ Client: 'Body corporate' });
  await app.page.goBack();
  await app.answer('Keep editing');
  await app.tap('Save');
  await expect(app.text('Body corporate')).toBeVisible();

  await app.tap('Edit project');
  await app.fill({ Client: 'Someone else' });
  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.text('Body corporate')).toBeVisible();
});

for (const [timezoneId, moment] of [
  ['Australia/Brisbane', '2027-03-09T07:00:00+10:00'],
  ['America/Los_Angeles', '2027-03-09T22:00:00-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a new project has the local day, in the form and on the cover', async ({ app }) => {
      await app.page.clock.setSystemTime(moment);
      await app.reload();
      await app.tap('New project');
      await expect(app.field('Inspection date')).toHaveValue('2027-03-09');
      await app.fill({ Name: 'Unit 1' });
      await app.tap('Save', 'Skip for now', 'Create report');
      await expect(app.text('Report has no items.')).toBeVisible();
      const { name, bytes } = await app.share();

      expect(name).toBe('Unit 1 - 2027-03-09.pdf');
      const cover = (await readPdf(bytes)).pages[0].text;
      expect(new Set(cover.match(/\d+ March 2027/g))).toEqual(new Set(['9 March 2027']));
    });
  });
}

test('plans are added, renamed, reordered and deleted with or without their items', async ({
  app,
}) => {
  await app.projectWithoutPlan('Unit 1');
  for (const name of ['Ground', 'First']) {
    await app.tap('Add plan');
    await app.importPlan(plan(name));
    await app.pinItem({ x: 0.5, y: 0.5 }, { title: `On ${name}` });
    await app.backTo('Unit 1');
  }
  const choose = async (plan, ...answers) => {
    await app.tap(`Options for ${plan}`);
    for (const answer of answers) await app.answer(answer);
  };

  await choose('First', 'Rename');
  await app.fill({ 'Plan name': 'Upstairs' });
  await app.answer('Save');
  await choose('Upstairs', 'Move earlier');
  await expect(app.button(/^(Ground|Upstairs)$/)).toHaveText(['Upstairs', 'Ground']);
  await app.tap('Open plan');
  await expect(app.button('Pin 2, open')).toBeVisible();
  await app.tap('Switch plan');
  await app.answer('Ground');
  await expect(app.button('Pin 1, open')).toBeVisible();
  await app.backTo('Unit 1');

  await choose('Upstairs', 'Delete plan', 'Delete plan and items');
  await choose('Ground', 'Delete plan', 'Delete plan, keep items');
  await app.tap('Item list');
  await expect(app.button(/^#/)).toHaveText([/On Ground.*No plan/]);
  await expect.poll(() => app.storedFiles()).toEqual({});
});

test('settings last, fill in new projects, and go with everything else', async ({ app }) => {
  await app.openTab('Settings');
  await app.fill({ 'Default “Prepared by”': 'Site office' });
  await app.radio('Feet').tap();
  await app.radio('Standard').tap();
  await app.openTab('Projects');
  await app.projectWithoutPlan('Unit 1');
  await expect(app.text('Site office')).toBeVisible();
  await app.tap('Item list');
  await app.addItem({ title: 'Mark', photos: [await photo({ width: 3000, height: 2000 })] });
  await app.tap('#1 Mark', 'Photo 1');
  const shown = app.page.locator('img').filter({ visible: true });
  await expect.poll(() => shown.evaluate((image) => image.naturalWidth)).toBe(1280);

  await app.page.goto('./?/settings');
  await expect(app.radio('Feet')).toBeChecked();
  await app.tap('Delete all data');
  await app.answer('Delete everything');
  await expect(app.text('Type DELETE first.')).toBeVisible();
  await app.fill({ 'Type DELETE to confirm': 'delete' });
  await app.answer('Delete everything');
  await app.answer('OK');

  await expect(app.radio('Metres')).toBeChecked();
  await app.openTab('Projects');
  await expect(app.text('No projects yet')).toBeVisible();
  expect(await app.storedFiles()).toEqual({});
});

test('the sample project has a plan, photos and a report', async ({ app }) => {
  await app.tap('Try a sample project', 'Sample project', 'Open plan', 'Pin 1, open', 'Photo 1');
  await expect(app.text('Widest here, about 2 mm')).toBeVisible();
  await app.backTo('Item #1');
  await app.backTo('Floor plan');
  await app.backTo('Sample project');
  await app.tap('Create report');
  expect((await readPdf((await app.share()).bytes)).text).toContain('Sink trap drips');
});

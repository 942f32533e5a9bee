import { expect, test } from './support/app';
import { photo, plan } from './support/uploads';

test('Back, Forward and reload work on every screen', async ({ app }) => {
  const { page } = app;
  await app.startProject('Unit 1');
  await app.importPlan(plan());
  await app.pinItem({ x: 0.5, y: 0.5 }, { title: 'Mark', photos: [await photo()] });
  await app.tap('Pin 1, open', 'Photo 1');
  const trail = ['Photo 1 of 1', 'Item #1', 'Ground floor', 'Unit 1', 'Projects'];

  for (const heading of trail.slice(1)) {
    await page.goBack();
    await expect(app.heading(heading)).toBeVisible();
  }
  for (const heading of trail.slice(0, -1).reverse()) {
    await page.goForward();
    await expect(app.heading(heading)).toBeVisible();
    await app.reload();
    await expect(app.heading(heading)).toBeVisible();
  }

  await page.goto('./');
  await app.tap('Unit 1');
  const screens = {
    'Item list': 'Item list',
    'Create report': 'Report',
    'Edit project': 'Edit project',
    'Add plan': 'Add a plan',
  };
  for (const [button, heading] of Object.entries(screens)) {
    await app.tap(button);
    await expect(app.heading(heading)).toBeVisible();
    await app.reload();
    await expect(app.heading(heading)).toBeVisible();
    await app.backTo('Unit 1');
  }
});

test('an address that names nothing has a way back', async ({ app }) => {
  for (const path of ['projects/gone', 'projects/gone/plans/gone', 'projects/gone/items/gone']) {
    await app.page.goto(`./?/${path}`);
    await expect(app.heading(/no longer here/)).toBeVisible();
    await expect(app.button('Back')).toBeVisible();
  }
  await app.page.goto('./?/no/such/%E0%A4%A');
  await expect(app.heading('Projects')).toBeVisible();
});

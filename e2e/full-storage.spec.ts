import { chromium, expect, test } from '@playwright/test';
import { chromiumLaunchOptions } from '../scripts/chromium.mjs';
import { App } from './support/app';
import { photo } from './support/uploads';

test('with its quota far exceeded, the app opens, refuses a photo and can still delete', async ({
  baseURL,
}) => {
  // Only a profile on disk has a quota that works as a user's does.
  const profile = test.info().outputPath('profile');
  const context = await chromium.launchPersistentContext(profile, chromiumLaunchOptions());
  const app = new App(await context.newPage());
  await app.page.goto(baseURL);
  for (const name of ['Unit 1', 'Unit 2']) {
    await app.projectWithoutPlan(name);
    await app.tap('Item list');
    await app.addItem({ title: 'Cracked tile', photos: [await photo()] });
    await app.page.goto(baseURL);
  }

  // As on a nearly full disk, what is deleted does not come back as room.
  const session = await context.newCDPSession(app.page);
  const { origin } = new URL(baseURL);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await app.page.reload();

  await app.tap('Unit 1', 'Item list', '#1 Cracked tile');
  await app.pick('Choose photos', await photo());
  await expect(app.dialog).toContainText('Not enough storage');
  await app.page.goto(baseURL);

  await app.tap('Options for Unit 2');
  await app.answer('Delete project');
  await app.answer('Delete');
  await expect.poll(async () => Object.keys(await app.storedFiles())).toHaveLength(3);

  await app.page.goto(`${baseURL}?/settings`);
  await app.tap('Delete all data');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.answer('Delete everything');
  await expect(app.dialog).toContainText('All data deleted');
  expect(await app.storedFiles()).toEqual({});
  await context.close();
});

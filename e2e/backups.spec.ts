import { unzipSync } from 'fflate';
import { docx } from '../test/support/plan-fixtures';
import { App, expect, test } from './support/app';
import { photo, plan } from './support/uploads';

const SPOT = { x: 0.3, y: 0.6 };

async function makeProject(app: App) {
  await app.startProject('Unit 1');
  await app.importPlan(plan());
  await app.pinItem(SPOT, { title: 'Cracked tile', photos: [await photo()] });
  await app.backTo('Unit 1');
}

test('a backup moves a project to another browser, and asks for nothing from the network', async ({
  app,
  browser,
  baseURL,
}) => {
  const requested = [];
  app.page
    .context()
    .on('request', (request) => requested.push(request.url().replace(/^blob:/, '')));
  await makeProject(app);
  await expect(app.button('Back up')).toContainText('Never backed up');
  const { name, bytes } = await app.download(() => app.tap('Back up'));
  await expect(app.button('Back up')).toContainText(/Last backed up \d+ \w+ \d{4}$/);
  expect(name).toMatch(/^Unit 1 - backup [\d-]+\.zip$/);
  expect(Object.keys(unzipSync(bytes))).toContain('Unit 1/Photos/1.1 - Cracked tile.jpg');
  expect(requested.filter((url) => !url.startsWith(baseURL))).toEqual([]);

  const other = new App(await browser.newPage());
  await other.page.goto(baseURL);
  await other.pick('Restore a backup', { name, buffer: bytes });
  await expect(other.dialog).toContainText('Restored 1 project');
  await other.answer('OK');
  await other.tap('Unit 1', 'Open plan');
  await expect.poll(() => other.missOfPin('Pin 1, open', SPOT)).toBeLessThan(0.003);
  await other.tap('Pin 1, open');
  await expect(other.button('Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 900);
  await other.page.close();
});

test('a dropped backup of everything comes back as a copy, and its zip outlasts a deletion only for a while', async ({
  app,
}) => {
  await app.page.clock.install();
  await app.reload();
  await makeProject(app);
  await app.backTo('Projects');
  await app.openTab('Settings');
  const { bytes } = await app.download(() => app.tap('Back up'));
  await app.openTab('Projects');
  await app.drop({ name: 'no extension', buffer: bytes });
  await app.answer('Restore');
  await expect(app.dialog).toContainText('has come back as a copy');
  await app.answer('OK');

  for (const name of ['Unit 1', 'Unit 1 (copy)']) {
    await app.tap(`Options for ${name}`);
    await app.answer('Delete project');
    await app.answer('Delete');
  }
  await expect.poll(async () => Object.values(await app.storedFiles())).toEqual([bytes.length]);
  await app.page.clock.fastForward('12:00');
  await expect.poll(() => app.storedFiles()).toEqual({});
});

test('a backup whose share sheet is dismissed does not count', async ({ app }) => {
  await app.projectWithoutPlan('Unit 1');
  const offered = app.page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.canShare = () => true;
        navigator.share = async () => {
          resolve(null);
          throw new DOMException('', 'AbortError');
        };
      }),
  );
  await app.tap('Back up');
  await offered;
  await expect.poll(() => app.storedFiles()).toEqual({});
  await app.reload();
  await expect(app.button('Back up')).toContainText('Never backed up');
});

test('a file that is no backup gets a message', async ({ app }) => {
  await app.pick('Restore a backup', { name: 'Backup.zip', buffer: docx() });
  await expect(app.dialog).toContainText('This file is not a backup.');
});

test('a damaged database is never reset, and its files can be exported', async ({ app }) => {
  await makeProject(app);
  const stored = Object.keys(await app.storedFiles());
  await app.page.goto('./manifest.json');
  // The database's file has a header of the engine's own, and then SQLite's pages.
  const spoil = () =>
    app.page.evaluate(async () => {
      const folders = [await navigator.storage.getDirectory()];
      for (const folder of folders) {
        for await (const entry of folder.values()) {
          if (entry.kind === 'directory') folders.push(entry);
          else if (!entry.name.includes('.') && (await entry.getFile()).size > 50_000) {
            const writer = await entry.createWritable({ keepExistingData: true });
            await writer.write({ type: 'write', position: 4096, data: 'x'.repeat(200) });
            await writer.close();
          }
        }
      }
    });
  await expect(spoil).toPass();
  await app.page.goto('./');

  await expect(app.heading('Your saved data can’t be read')).toBeVisible();
  const { bytes } = await app.download(() => app.tap('Export the files'));
  expect(Object.keys(unzipSync(bytes))).toEqual(
    expect.arrayContaining(stored.map((key) => `files/${key}`)),
  );
  await app.tap('Try again');
  await expect(app.heading('Your saved data can’t be read')).toBeVisible();
});

test('Settings shows what a restore brought, although it was opened before', async ({ app }) => {
  const details = 'Company and contact details';
  await app.openTab('Settings');
  await app.fill({ [details]: 'Example Inspections' });
  const { name, bytes } = await app.download(() => app.tap('Back up'));
  await app.tap('Delete all data');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.answer('Delete everything');
  await expect(app.dialog).toContainText('Your last backup may still be on its way');
  expect(Object.values(await app.storedFiles())).toEqual([bytes.length]);
  await app.answer('Remove it now');
  await expect.poll(() => app.storedFiles()).toEqual({});
  await expect(app.field(details)).toHaveValue('');

  await app.openTab('Projects');
  await app.pick('Restore a backup', { name, buffer: bytes });
  await app.answer('OK');
  await app.openTab('Settings');
  await expect(app.field(details)).toHaveValue('Example Inspections');
});

import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServiceWorker } from '../scripts/build-service-worker.mjs';
import { readyOffline, test } from './support/static-host';

const FONT_BYTES = 2_000_000;

/** Replaces the hosted files with a version that has a lazy chunk and a large font of its own. */
async function publish({ folder }, version) {
  rmSync(folder, { recursive: true });
  mkdirSync(folder);
  writeFileSync(join(folder, `lazy-${version}.js`), `export default ${version};`);
  writeFileSync(join(folder, `font-${version}.ttf`), Buffer.alloc(FONT_BYTES));
  writeFileSync(
    join(folder, 'index.html'),
    `<title>Version ${version}</title><button>Type</button><script src="app.js"></script><script>
      const { installation } = adapter;
      installation.start();
      installation.onUpdateReady((apply) => (window.applyUpdate = apply));
    </script>`,
  );
  buildSync({
    entryPoints: ['src/platform/installation/installation.web.ts'],
    outfile: join(folder, 'app.js'),
    bundle: true,
    globalName: 'adapter',
    define: { __DEV__: 'false' },
  });
  await buildServiceWorker(folder);
}

async function openFirstVersion(page, host) {
  await publish(host, 1);
  await page.goto(host.url);
  await readyOffline(page);
}

async function downloadSecondVersion(page, host) {
  await expect.poll(() => isCached(page, 'font-1.ttf')).toBe(true);
  await publish(host, 2);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
    .toBe(true);
}

const isCached = (page, path) => page.evaluate(async (path) => !!(await caches.match(path)), path);
const loadChunk = (page, version) =>
  page.evaluate(`import('./lazy-${version}.js').then((chunk) => chunk.default)`);

test('the app is ready offline while its large fonts are still on their way', async ({
  page,
  context,
  host,
}) => {
  const fontRequested = new Promise((resolve) => context.route('**/*.ttf', resolve));
  await openFirstVersion(page, host);
  await fontRequested;
  host.stop();

  await page.reload();
  expect(await loadChunk(page, 1)).toBe(1);
});

test('a new version waits until it is applied, which works offline', async ({ page, host }) => {
  await openFirstVersion(page, host);
  await downloadSecondVersion(page, host);
  host.stop();

  await page.waitForFunction(() => window.applyUpdate);
  await expect(page).toHaveTitle('Version 1');
  expect(await loadChunk(page, 1)).toBe(1);

  await page.evaluate(() => window.applyUpdate());
  await expect(page).toHaveTitle('Version 2');
  expect(await loadChunk(page, 2)).toBe(2);
  expect(await isCached(page, 'font-2.ttf')).toBe(true);
  expect(await isCached(page, 'font-1.ttf')).toBe(false);
});

test('an update never takes the files of another open window', async ({ page, context, host }) => {
  await openFirstVersion(page, host);
  await downloadSecondVersion(page, host);
  await page.waitForFunction(() => window.applyUpdate);
  const other = await context.newPage();
  await other.goto(host.url);

  await Promise.all([page.waitForEvent('load'), page.evaluate(() => window.applyUpdate())]);
  await expect(page).toHaveTitle('Version 1');
  expect(await loadChunk(other, 1)).toBe(1);
});

test('leaving asks first, only while there is unsaved work', async ({ page, host }) => {
  await openFirstVersion(page, host);
  const asked = [];
  page.on('dialog', (dialog) => {
    asked.push(dialog.type());
    return dialog.accept();
  });

  await page.getByRole('button').click();
  await page.evaluate('void installation.warnBeforeLeaving()');
  await page.reload();
  expect(asked).toEqual(['beforeunload']);

  await page.getByRole('button').click();
  await page.evaluate('installation.warnBeforeLeaving()()');
  await page.reload();
  expect(asked).toHaveLength(1);
});

test("keepStorage gives the browser's answer", async ({ page, context, host }) => {
  await openFirstVersion(page, host);
  expect(await page.evaluate('installation.keepStorage()')).toBe(false);

  const browser = await context.newCDPSession(page);
  const { browserContextId } = (await browser.send('Target.getTargetInfo')).targetInfo;
  await browser.send('Browser.grantPermissions', {
    browserContextId,
    permissions: ['durableStorage'],
  });
  expect(await page.evaluate('installation.keepStorage()')).toBe(true);
});

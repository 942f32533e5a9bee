import { expect } from '@playwright/test';
import { cpSync, readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { readyOffline, test } from './support/static-host';

const builtFiles = () =>
  readdirSync('dist', { recursive: true })
    .filter((path) => statSync(join('dist', path)).isFile())
    .filter((path) => !path.startsWith('.') && path !== 'service-worker.js')
    .map((path) => path.replaceAll(sep, '/'));

const firstScreen = (page) => page.getByRole('button', { name: 'New project' }).first();

test('the app opens under a sub-path, and again with no network', async ({
  page,
  context,
  host,
}) => {
  cpSync('dist', host.folder, { recursive: true });
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));

  await page.goto(host.url);
  await expect(firstScreen(page)).toBeVisible();
  await readyOffline(page);

  const uncached = (paths) =>
    page.evaluate(async (paths) => {
      const found = await Promise.all(
        paths.map((path) => caches.match(path, { ignoreSearch: true })),
      );
      return paths.filter((_, index) => !found[index]);
    }, paths);
  await expect.poll(() => uncached(builtFiles()), { timeout: 60_000 }).toEqual([]);

  host.stop();
  await page.close();
  const offline = await context.newPage();
  await offline.goto(`${host.url}?from=home-screen`);
  await expect(firstScreen(offline)).toBeVisible();

  const sizes = await offline.evaluate(
    (paths) => Promise.all(paths.map(async (path) => (await (await fetch(path)).blob()).size)),
    builtFiles(),
  );
  expect(sizes).toEqual(builtFiles().map((path) => statSync(join('dist', path)).size));
  expect(requested.filter((url) => url.startsWith('http') && !url.startsWith(host.url))).toEqual(
    [],
  );
});

test('the page may not contact another origin', async ({ page, host }) => {
  await page.goto('./');
  const blocked = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => {
          if (event.effectiveDirective === 'connect-src') resolve(true);
        });
        fetch(url, { mode: 'no-cors' }).then(
          () => resolve(false),
          () => {},
        );
      }),
    host.url,
  );
  expect(blocked).toBe(true);
});

test('the browser finds the app installable', async ({ page, context }) => {
  await page.goto('./');
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);

  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // Playwright's contexts are private windows.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

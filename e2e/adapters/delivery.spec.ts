import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  incomingContract,
  REPORT,
  REPORT_BYTES,
  sharingContract,
} from '../../test/contracts/delivery';
import { test } from '../support/adapter-page';

test.beforeEach(({ page, loadAdapters }) => loadAdapters(page, 'e2e/adapters/delivery.page.ts'));

for (const [promise, { expected }] of Object.entries(sharingContract)) {
  test(`sharing ${promise}`, async ({ page }) => {
    const observed = await page.evaluate(
      async (promise) => adapters.sharingContract[promise].observe(await adapters.withShareSheet()),
      promise,
    );
    expect(observed).toEqual(expected);
  });
}

for (const [promise, { expected }] of Object.entries(incomingContract)) {
  test(`incoming ${promise}`, async ({ page }) => {
    const observed = await page.evaluate(
      (promise) => adapters.incomingContract[promise].observe(adapters),
      promise,
    );
    expect(observed).toEqual(expected);
  });
}

for (const [situation, setUp] of Object.entries({
  'the browser cannot share': () => (navigator.canShare = undefined),
  'the tap has expired': async () => void (await adapters.withShareSheet('NotAllowedError')),
})) {
  test(`sharing downloads when ${situation}`, async ({ page }) => {
    await page.evaluate(setUp);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.evaluate(() => adapters.shareReport()),
    ]);
    expect(download.suggestedFilename()).toBe(REPORT.name);
    expect([...readFileSync(await download.path())]).toEqual(REPORT_BYTES);
  });
}

test('dismissing the share sheet is no error, and downloads nothing', async ({ page }) => {
  const firstDownload = page.waitForEvent('download');
  await page.evaluate(async () => {
    await adapters.withShareSheet('AbortError');
    await adapters.shareReport('Dismissed.pdf');
    navigator.canShare = undefined;
    await adapters.shareReport('Downloaded.pdf');
  });
  expect((await firstDownload).suggestedFilename()).toBe('Downloaded.pdf');
});

test('a real drop gives its file, and explains a folder', async ({ page, context }) => {
  await page.evaluate(() => {
    window.heard = [];
    adapters.incoming.subscribe(
      (file) => heard.push(file.name),
      (error) => heard.push(error.message),
    );
  });

  const browser = await context.newCDPSession(page);
  const data = {
    items: [],
    files: [resolve('package.json'), resolve('docs')],
    dragOperationsMask: 1,
  };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await browser.send('Input.dispatchDragEvent', { type, x: 50, y: 50, data });
  }
  await expect.poll(() => page.evaluate('heard')).toEqual(['package.json', 'That is a folder.']);
});

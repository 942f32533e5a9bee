import { expect } from '@playwright/test';
import { pickersContract } from '../../test/contracts/pickers';
import { test } from '../support/adapter-page';

const upload = (name: string) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from(name) });

test.beforeEach(async ({ page, loadAdapters }) => {
  let chosen: string[];
  await page.exposeFunction('willChoose', (_, names) => void (chosen = names));
  page.on('filechooser', (chooser) =>
    chosen.length > 0
      ? chooser.setFiles(chosen.map(upload))
      : chooser.element().dispatchEvent('cancel'),
  );
  await loadAdapters(page, 'e2e/adapters/pickers.page.ts');
});

for (const [promise, { expected }] of Object.entries(pickersContract)) {
  test(`the pickers ${promise}`, async ({ page }) => {
    const observed = await page.evaluate((promise) => {
      // This is how a phone's browser shows that it can open the camera.
      Object.assign(HTMLInputElement.prototype, { capture: '' });
      return adapters.pickersContract[promise].observe({ pickers: adapters.pickers, willChoose });
    }, promise);
    expect(observed).toEqual(expected);
    await expect(page.locator('input')).toHaveCount(0);
  });
}

test('a browser gives photos past the limit, and a desktop no shutter time', async ({ page }) => {
  const observed = await page.evaluate(async () => {
    await willChoose('library', ['a', 'b', 'c']);
    const photos = await adapters.pickers.choosePhotos(2);
    await willChoose('camera', ['old']);
    return [photos.length, (await adapters.pickers.takePhoto()).shutterTime];
  });
  expect(observed).toEqual([3, undefined]);
});

import { expect, type JSHandle, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { imagesContract, pdfContract } from '../../test/support/media-contracts';
import { pagesPdf } from '../../test/support/plan-fixtures';
import { fontPath } from '../../test/support/node-fonts';
import { test } from '../support/adapter-page';

declare const adapters: typeof import('./media.page');

test.beforeEach(async ({ page, loadAdapters }) => {
  await page.exposeFunction('readFont', (name) => readFileSync(fontPath(name), 'base64'));
  await loadAdapters(page, 'e2e/adapters/media.page.ts');
});

/** The page's adapters as objects that the contracts can call from Node. */
function bodiesIn(page: Page) {
  const call = (target: JSHandle, method: string, ...args: unknown[]) =>
    target.evaluate((object, [name, rest]) => object[name](...rest), [method, args] as const);

  async function held(target: JSHandle, method: string, ...args: unknown[]) {
    const outcome = await target.evaluateHandle(
      async (object, [name, rest]) => {
        try {
          return { value: await object[name](...rest) };
        } catch ({ kind, message, detail }) {
          return { error: { kind, message, detail } };
        }
      },
      [method, args] as const,
    );
    const error = await outcome.evaluate(({ error }) => error);
    if (error) throw Object.assign(new Error(), error);

    const handle = await outcome.getProperty('value');
    const { uri, sizePx, pageCount } = await handle.evaluate((value) => ({ ...value }));
    return {
      ...{ handle, uri, sizePx, pageCount },
      pageSize: (...rest) => call(handle, 'pageSize', ...rest),
      toJpeg: (...rest) => call(handle, 'toJpeg', ...rest),
      toJpegs: (...rest) => call(handle, 'toJpegs', ...rest),
      draw: (...rest) => held(handle, 'draw', ...rest),
      close: () => call(handle, 'close'),
      release: () => void call(handle, 'release'),
    };
  }

  const global = (path: string) => page.evaluateHandle(path);
  return {
    pdf: { open: async (file) => held(await global('adapters.pdf'), 'open', file.handle) },
    images: { decode: async (...args) => held(await global('adapters.images'), 'decode', ...args) },
    fileOf: async (bytes) =>
      held(await global('adapters'), 'fileOf', Buffer.from(bytes).toString('base64')),
    bytesOf: async (picture) => call(await global('adapters'), 'pngOf', picture.handle),
  };
}

for (const [adapter, contract] of Object.entries({ pdf: pdfContract, images: imagesContract })) {
  for (const [name, check] of Object.entries(contract)) {
    test(`${adapter}: ${name}`, ({ page }) => check(bodiesIn(page)));
  }
}

test('pdf: has a worker only while a document is open, and cancels its work', async ({ page }) => {
  expect(page.workers()).toEqual([]);
  const kind = await page.evaluate(async (base64) => {
    const document = await adapters.pdf.open(adapters.fileOf(base64));
    const sizePx = { width: 2000, height: 1500 };
    const drawing = document.draw(1, { x: 0, y: 0, width: 800, height: 600 }, sizePx);
    void document.close();
    return drawing.catch((problem) => problem.kind);
  }, pagesPdf(1).toString('base64'));
  expect(kind).toBe('cancelled');
  await expect.poll(() => page.workers()).toEqual([]);
});

test('pdf: says so when its worker cannot load', async ({ page, context }) => {
  await context.route('**/workers/pdf.js', (route) => route.abort());
  const message = await page.evaluate(() =>
    adapters.pdf.open(adapters.fileOf('')).catch((problem) => problem.message),
  );
  expect(message).toBe("Part of the app didn't load.");
});

test.describe('pickers', () => {
  const photo = (name: string) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from(name) });

  async function pick(page: Page, method: string, names: string[], limit?: number) {
    const opened = page.waitForEvent('filechooser');
    const picked = page.evaluate(
      async ([name, argument]) => {
        const files = [(await adapters.pickers[name](argument)) ?? []].flat();
        return Promise.all(
          files.map(async (file) => ({
            name: file.name,
            text: new TextDecoder().decode(await file.read(0, file.sizeBytes)),
            shutterTime: file.shutterTime,
          })),
        );
      },
      [method, limit] as const,
    );
    const chooser = await opened;
    if (names.length > 0) await chooser.setFiles(names.map(photo));
    else await chooser.element().dispatchEvent('cancel');
    return picked;
  }

  test('gives the chosen file with its name and bytes', async ({ page }) => {
    expect(await pick(page, 'pickFile', ['plan'])).toEqual([{ name: 'plan', text: 'plan' }]);
    await expect(page.locator('input')).toHaveCount(0);
  });

  test('gives every chosen photo, even past the limit', async ({ page }) => {
    const photos = await pick(page, 'choosePhotos', ['a', 'b', 'c'], 2);
    expect(photos.map(({ name }) => name)).toEqual(['a', 'b', 'c']);
  });

  test('resolves with nothing when cancelled', async ({ page }) => {
    for (const method of ['pickFile', 'choosePhotos', 'takePhoto']) {
      expect(await pick(page, method, [], 4)).toEqual([]);
    }
  });

  test('gives a shutter time only where the browser can open a camera', async ({ page }) => {
    expect((await pick(page, 'takePhoto', ['old']))[0].shutterTime).toBeUndefined();
    await page.evaluate(() => Object.assign(HTMLInputElement.prototype, { capture: '' }));
    expect((await pick(page, 'takePhoto', ['new']))[0].shutterTime).toMatch(/^\d{4}-.*[+-]\d\d:/);
  });
});

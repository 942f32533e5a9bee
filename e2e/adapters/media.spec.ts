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
      contents: () => call(handle, 'contents'),
      pageSize: (...rest) => call(handle, 'pageSize', ...rest),
      findRooms: (...rest) => call(handle, 'findRooms', ...rest),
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

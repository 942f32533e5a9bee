import { expect, test, type BrowserContext } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createJobQueue } from '../../src/platform/hidden-page/job-queue';
import * as plans from '../../test/support/plan-fixtures';
import { readPicture } from '../../test/support/read-picture';

const BUNDLES = resolve('.cache/export/www.bundle');

/** Exported pages are named by a hash, so a page is known by a job in its script. */
function addressOfPageWith(job: string) {
  const read = (name: string) => readFileSync(resolve(BUNDLES, name), 'utf8');
  const html = readdirSync(BUNDLES)
    .filter((name) => name.endsWith('.html'))
    .find((name) => read(/<script src="([^"]+)"/.exec(read(name))![1]).includes(job));
  return pathToFileURL(resolve(BUNDLES, html!)).href;
}

/** Plays Expo's web view: the same messages, between the exported page and the app's real queue. */
function hostPage(context: BrowserContext, job: string) {
  const queue = createJobQueue();
  const host = { queue, started: 0, requests: [] as string[] };

  queue.subscribe(async () => {
    const current = queue.currentPage();
    if (!current) return;
    host.started++;
    const page = await context.newPage();
    page.on('close', current.onGone);
    page.on('request', (request) => host.requests.push(request.url()));

    await page.exposeFunction('toNative', async (message: string) => {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      const result = await current.bridge[data.actionId](...data.args);
      const detail = { type: '$$native_action_result', data: { ...data, args: [], result } };
      await page.evaluate(
        (json) => void dispatchEvent(new CustomEvent('$$dom_event', JSON.parse(json))),
        JSON.stringify({ detail }),
      );
    });
    await page.addInitScript((names) => {
      const injected = { EXPO_DOM_HOST_OS: 'android', initialProps: { names, props: {} } };
      window.ReactNativeWebView = {
        postMessage: (message) => window.toNative(message),
        injectedObjectJson: () => JSON.stringify(injected),
      };
    }, Object.keys(current.bridge));
    await page.goto(addressOfPageWith(job));
  });

  const share = (bytes: Buffer) =>
    queue.share({
      sizeBytes: bytes.length,
      read: async (offset, length) => bytes.subarray(offset, offset + length),
    });
  return Object.assign(host, { share });
}

const pictureOf = (base64: string) => readPicture(Buffer.from(base64, 'base64'));

test('the PDF page draws from a file address, and fetches nothing else', async ({ context }) => {
  const { queue, share, requests } = hostPage(context, 'drawPng');
  const padding = Buffer.alloc(5_000_000, '\n');
  const file = share(Buffer.concat([plans.crosshairPdf(270), padding]));

  const size = await queue.run('pageSize', file, 1);
  expect(size).toEqual(plans.crosshairPageSize(270));
  const png = await queue.run('drawPng', file, 1, { x: 0, y: 0, ...size }, size);
  const [jpeg] = await queue.run('toJpegs', file, 1, [{ sizePx: size, quality: 0.9 }]);
  for (const picture of [await pictureOf(png), await pictureOf(jpeg)]) {
    expect(picture.missOfCrosshair(plans.CROSSHAIRS[0])).toBeLessThan(0.002);
  }
  await expect(queue.run('pageCount', share(await plans.passwordPdf()))).rejects.toThrow(
    'pdf-password',
  );
  expect(requests.filter((url) => !/^file:.*\.(html|js)$/.test(url))).toEqual([]);
});

test('a new PDF page finishes a drawing that the last one died in', async ({ context }) => {
  const host = hostPage(context, 'drawPng');
  const file = host.share(plans.overlaysPdf());
  expect(await host.queue.run('pageCount', file)).toBe(1);

  // The drawing never gets past its encoder, so the page always ends in the middle of it.
  const [page] = context.pages();
  await page.exposeFunction('die', () => void page.close());
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => window.die());
  });
  const region = { x: 0, y: 0, width: 200, height: 200 };
  const png = await host.queue.run('drawPng', file, 1, region, { width: 400, height: 400 });

  expect((await pictureOf(png)).quarters).toEqual(['blue', 'green', 'white', 'white']);
  expect(host.started).toBe(2);
});

test('the flattening page lays a transparent picture on white', async ({ context }) => {
  const { queue, share } = hostPage(context, 'toJpegOnWhite');
  const request = { sizePx: { width: 1600, height: 1000 }, quality: 0.85 };
  const jpeg = await pictureOf(
    await queue.run('toJpegOnWhite', share(await plans.crosshairPng()), request),
  );
  expect([jpeg.format, jpeg.colourAt(0.5, 0.5)]).toEqual(['jpeg', 'white']);
  expect(jpeg.missOfCrosshair(plans.CROSSHAIRS[0])).toBeLessThan(0.002);
});

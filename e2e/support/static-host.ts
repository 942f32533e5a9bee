import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { addressOf, serveFolder } from '../../scripts/web-server.mjs';
import { test as base } from './app';

const SUB_PATH = 'some/sub path/';

/** `host` serves an empty folder under a sub-path, until `stop()` takes it off the network. */
export const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  host: async ({}, provide, testInfo) => {
    const root = testInfo.outputPath('host');
    const folder = join(root, SUB_PATH);
    mkdirSync(folder, { recursive: true });
    const server = await serveFolder(root, 0);
    const stop = () => server.close().closeAllConnections();

    await provide({ folder, stop, url: addressOf(server.address().port) + encodeURI(SUB_PATH) });
    stop();
  },
});

/** Resolves once the service worker has the app's files and answers for this page. */
export function readyOffline(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

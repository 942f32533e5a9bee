import { test as base, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addressOf, serveFolder } from '../../scripts/web-server.mjs';

const HTML = '<!doctype html><meta charset="utf-8"><script src="page.js"></script>';

/**
 * Runs web adapters in Chromium without the app. `await loadAdapters(page, 'e2e/x.page.ts')` opens
 * a page where that module's exports are the global `adapters`, beside the app's real workers.
 * Each `basePath` is a separate copy on the same site.
 */
export const test = base.extend({
  loadAdapters: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const root = mkdtempSync(join(tmpdir(), 'adapter-page-'));
      const workers = join(root, 'workers');
      execFileSync(process.execPath, ['scripts/build-workers.mjs'], {
        env: { ...process.env, WORKERS_DIR: workers },
      });
      const server = await serveFolder(root, 0);
      const built = new Set<string>();

      await provide(async (page: Page, entry: string, basePath = entry.replace(/\W/g, '-')) => {
        if (!built.has(basePath)) {
          await build({
            entryPoints: [entry],
            outfile: join(root, basePath, 'page.js'),
            bundle: true,
            globalName: 'adapters',
            define: { __DEV__: 'false' },
            // In the app, Metro gives each font its address.
            loader: { '.ttf': 'file' },
            alias: { 'expo-asset': './test/phone/expo-asset.ts' },
            resolveExtensions: ['.web.ts', '.web.tsx', '.ts', '.tsx', '.mjs', '.js', '.json'],
          });
          writeFileSync(join(root, basePath, 'index.html'), HTML);
          cpSync(workers, join(root, basePath, 'workers'), { recursive: true });
          built.add(basePath);
        }
        await page.goto(`${addressOf(server.address().port)}${basePath}/`);
      });

      server.close().closeAllConnections();
      rmSync(root, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],
});

import { chromium } from '@playwright/test';
import { App } from '../../e2e/support/app';
import { chromiumLaunchOptions } from '../chromium.mjs';
import { addressOf, serveFolder } from '../web-server.mjs';

const DEMO_NOW = '2027-01-06T10:30:00+10:00';

/** The built app, empty, at phone size and on a fixed day. */
export async function withDemoApp(work: (app: App) => Promise<void>) {
  const server = await serveFolder('dist', 0);
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 760 },
      deviceScaleFactor: 2,
      hasTouch: true,
      isMobile: true,
      locale: 'en-AU',
      timezoneId: 'Australia/Brisbane',
      serviceWorkers: 'block',
    });
    await page.clock.setSystemTime(DEMO_NOW);
    await page.goto(addressOf(server.address().port));
    await work(new App(page));
  } finally {
    await browser.close();
    server.close().closeAllConnections();
  }
}

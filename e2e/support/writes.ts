import type { BrowserContext, Page } from '@playwright/test';

/** Counts the calls that a transaction makes to the app's workers, until each is answered. */
export function watchWrites(context: BrowserContext) {
  return context.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    globalThis.callsUnderWay = 0;
    Worker.prototype.postMessage = function (call, ...rest) {
      if (['execute', 'has'].includes(call?.path?.[0])) {
        globalThis.callsUnderWay++;
        this.addEventListener('message', function answered({ data }) {
          if (data.id !== call.id) return;
          this.removeEventListener('message', answered);
          // By then the next call has been made, if there is one.
          setTimeout(() => globalThis.callsUnderWay--);
        });
      }
      postMessage.call(this, call, ...rest);
    };
  });
}

/** A test can reload sooner after a change than any hand, and sooner than a busy disk. */
export async function writesDone(page: Page) {
  await page.waitForFunction(() => globalThis.callsUnderWay === 0);
}

import { App, expect, test } from './support/app';
import { photo, plan } from './support/uploads';
import { writesDone } from './support/writes';

const SPOT = { x: 0.3, y: 0.6 };

/** Ends the page's process with no chance to tidy up, and launches the app again. */
async function killAndRelaunch({ page }: App) {
  await writesDone(page);
  const session = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => {});
  await crashed;
  const app = new App(await page.context().newPage());
  await app.page.goto('./');
  return app;
}

test('a new item comes back after a kill, with its pin, text and photo', async ({ app: first }) => {
  await first.startProject('Unit 1');
  await first.importPlan(plan());
  await first.tapPlan(SPOT);
  await first.addPhotos(await photo());
  await first.fill({ Title: 'Cracked ti', Trade: 'Tiler' });

  const app = await killAndRelaunch(first);
  await expect(app.field('Title')).toHaveValue('Cracked ti');
  await expect(app.field('Trade')).toHaveValue('Tiler');
  await expect(app.button('Photo 1').locator('img')).toBeVisible();
  await app.saveItem({ title: 'Cracked tile' });
  await expect.poll(() => app.missOfPin('Pin 1, open', SPOT)).toBeLessThan(0.003);

  await app.page.goto('./');
  await expect(app.button('Unit 1')).toContainText('1 open / 1');
});

test('changes to a saved item come back into that item, and can still be discarded', async ({
  app: first,
}) => {
  await first.projectWithoutPlan('Unit 1');
  await first.tap('Item list');
  await first.addItem({ title: 'First', photos: [await photo()] });
  await first.addItem({ title: 'Second' });
  await first.tap('#1 First');
  await first.fill({ Title: 'First, changed' });

  const app = await killAndRelaunch(first);
  await expect(app.heading('Item #1')).toBeVisible();
  await expect(app.field('Title')).toHaveValue('First, changed');
  await app.tap('Back');
  await app.answer('Discard');
  await app.tap('#1 First');
  await expect(app.button('Photo 1').locator('img')).toBeVisible();

  await app.page.goto('./');
  await expect(app.heading('Projects')).toBeVisible();
});

test('a second tab takes over, draft and all, and the first says so', async ({ app, context }) => {
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list', 'Add item');
  await app.fill({ Title: 'Half writ' });

  const second = new App(await context.newPage());
  await second.page.goto('./');
  await expect(second.heading('The app is open in another tab')).toBeVisible();
  await second.tap('Use it here');

  await expect(second.field('Title')).toHaveValue('Half writ');
  await expect(app.heading('The app is open in another tab')).toBeVisible();
});

test('an unexpected error shows a way back, and keeps the draft', async ({ page }) => {
  const app = new App(page);
  await page.goto('./');
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list', 'Add item');
  await app.fill({ Title: 'Half writ' });
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    // eslint-disable-next-line no-extend-native -- This is the fault.
    String.prototype.normalize = function (form) {
      if (String(this) === 'Boom') throw new Error('A fault in rendering');
      return normalize.call(this, form);
    };
  });
  await app.radio('High').tap();
  await app.fill({ Trade: 'Boom' });

  await expect(app.heading('Something went wrong')).toBeVisible();
  await app.tap('Back to projects');
  await expect(app.button('Unit 1')).toBeVisible();
  await app.reload();
  await expect(app.field('Title')).toHaveValue('Half writ');
});

test('Back straight after Save keeps the item, and asks nothing', async ({ app }) => {
  await app.projectWithoutPlan('Quick');
  await app.tap('Item list', 'Add item');
  await app.fill({ Title: 'Gap' });
  const back = await app.button('Back').elementHandle();
  await app.button('Save').evaluate((save: HTMLElement, back: HTMLElement) => {
    save.click();
    setTimeout(() => back.click());
  }, back);

  await expect(app.button('#1 Gap')).toBeVisible();
  await expect(app.dialog).toBeHidden();
});

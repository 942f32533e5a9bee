import { readPdf } from '../test/support/read-pdf';
import { titledPdf } from '../test/support/titled-pdf';
import { expect, test, type App } from './support/app';

const set = (pageCount: number) => ({
  name: 'Set.pdf',
  buffer: titledPdf(
    Array.from({ length: pageCount }, (_, at) => ({
      label: `A${101 + at}`,
      title: `Unit ${at + 1}`,
    })),
  ),
});

const countStored = async (app: App, ending: string) =>
  Object.keys(await app.storedFiles()).filter((name) => name.endsWith(ending)).length;

/** Keeps requests for a page's stored pictures from their worker, until the result is called. */
async function holdPictures({ page }: App) {
  const letGo = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, transfer) {
      const post = () => postMessage.call(this, message, transfer);
      if (message.path?.[0] === 'toJpegs') void promise.then(post);
      else post();
    };
    return resolve;
  });
  return () => letGo.evaluate((resolve) => resolve());
}

test('a 40-page set becomes 40 plans in at most 6 taps, and the first is usable at once', async ({
  app,
}) => {
  test.slow();
  await app.projectWithoutPlan('Tower');
  const touches = await app.page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('touchstart', () => seen.count++, true);
    return seen;
  });

  await app.tap('Add plan');
  await app.pick('Import PDF or JPG', set(40));
  await app.radio('All pages').tap();
  const letGo = await holdPictures(app);
  await app.tap('Import');
  await expect(app.heading('A101 Unit 1')).toBeVisible();
  // Choosing the file in the system's picker is one more.
  expect((await touches.jsonValue()).count + 1).toBe(5);

  await app.pinItem({ x: 0.3, y: 0.4 }, { title: 'Cracked tile' });
  await expect(app.button('Pin 1, open')).toBeVisible();
  await expect(app.page.getByTestId('plan-preview').locator('img')).toBeVisible();
  expect(await countStored(app, '.jpg')).toBe(0);

  await letGo();
  await expect.poll(() => countStored(app, '.jpg'), { timeout: 200_000 }).toBe(2 * 40);
  expect(await countStored(app, '.pdf')).toBe(1);
  await app.tap('Switch plan');
  await expect(app.button(/^A1\d\d Unit \d+$/)).toHaveCount(40);
  await app.answer('A140 Unit 40');
  await app.backTo('Tower');
  await expect(app.button('Add plan')).toBeInViewport();
});

test('plans that a kill left without pictures can be pinned, backed up and reported', async ({
  app,
}) => {
  await app.startProject('Tower');
  await app.pick('Import PDF or JPG', set(4));
  await app.radio('Some pages').tap();
  await expect(app.button('Import')).toBeDisabled();
  for (const page of [4, 1, 3]) await app.checkbox(`Page ${page}`).tap();
  await holdPictures(app);
  await app.tap('Import');
  await expect(app.heading('A101 Unit 1')).toBeVisible();
  await app.backTo('Tower');
  await expect(app.text('Preparing…')).toHaveCount(3);
  await app.tap('A103 Unit 3');
  await app.pinItem({ x: 0.3, y: 0.4 }, { title: 'Cracked tile' });
  await app.backTo('Tower');
  const backup = await app.download(() => app.tap('Back up'));

  await app.page.goto('./');
  await expect.poll(() => countStored(app, '.jpg')).toBe(2 * 3);

  await app.drop({ name: backup.name, buffer: backup.bytes });
  await app.answer('Restore');
  await app.answer('OK');
  await app.tap('Tower (copy)', 'Create report');
  const { pages } = await readPdf((await app.share()).bytes);
  expect(pages.flatMap(({ text }) => text.match(/Sheet \d/) ?? [])).toEqual([
    'Sheet 1',
    'Sheet 3',
    'Sheet 4',
  ]);
});

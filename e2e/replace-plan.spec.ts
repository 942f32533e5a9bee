import { CROSSHAIRS, pdfOf, streamOf } from '../test/support/plan-fixtures';
import { titledPdf } from '../test/support/titled-pdf';
import { expect, test, type App, type Spot } from './support/app';
import { tapAt } from './support/touch';
import { plan } from './support/uploads';

const UPRIGHT = {
  name: 'Rev B.pdf',
  buffer: pdfOf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 900 1000] /Contents 4 0 R >>',
    streamOf('10 10 880 980 re S'),
  ]),
};

/** The 800 x 500 drawing, turned a quarter to the right, half as large again, and shifted. */
const onUpright = ({ x, y }: Spot) => ({
  x: (820 - 1.5 * 500 * y) / 900,
  y: (1.5 * 800 * x - 100) / 1000,
});

async function mark(app: App, sheet: 'old' | 'new', { x, y }: Spot) {
  const layer = app.page.getByTestId(`${sheet}-sheet`);
  await expect(layer.locator('img')).toBeVisible();
  const box = await layer.boundingBox();
  await tapAt(app.page, { x: box.x + x * box.width, y: box.y + y * box.height });
}

async function startReplacing(app: App, name: string, file) {
  await app.backTo('Unit 1');
  await app.tap(`Options for ${name}`);
  await app.answer('Replace with a new revision');
  await app.pick('Import PDF or JPG', file);
}

test('pins follow a sheet that is turned, scaled and shifted, and one that misses it is asked about', async ({
  app,
}) => {
  const [first, second, third] = CROSSHAIRS;
  await app.startProject('Unit 1');
  await app.importPlan(plan());
  await app.pinItem(third, { title: 'Cracked tile' });
  await app.pinItem({ x: 0.03, y: 0.5 }, { title: 'Gate' });
  await startReplacing(app, 'Ground floor', UPRIGHT);
  await expect(app.text('The new sheet is a different shape')).toBeVisible();

  await app.tap('Line up');
  await mark(app, 'old', first);
  await expect(app.button('Next point')).toBeDisabled();
  await mark(app, 'new', onUpright(first));
  await app.tap('Next point');
  await mark(app, 'new', onUpright(second));
  await mark(app, 'old', first);
  await expect(app.text(/too close together/)).toBeVisible();
  await expect(app.button('Show the pins')).toBeDisabled();
  await mark(app, 'old', second);
  await app.tap('Show the pins');

  await expect(app.page.getByRole('alert')).toHaveText('1 pin would be off the new sheet#2');
  await expect(app.page.getByRole('img', { name: 'Pin 2, open' })).toBeInViewport();
  await app.tap('Replace plan');
  await app.answer('Remove the pin, keep the item');

  await expect(app.heading('Ground floor')).toBeVisible();
  await expect.poll(() => app.missOfPin('Pin 1, open', onUpright(third))).toBeLessThan(0.01);
  await expect(app.button('Pin 2, open')).toHaveCount(0);
  const kinds = async () => Object.keys(await app.storedFiles()).map((name) => name.split('.')[1]);
  await expect.poll(async () => (await kinds()).sort()).toEqual(['jpg', 'jpg', 'pdf', 'tiles']);
  await app.tap('Item list');
  await expect(app.button('#2 Gate')).toBeVisible();
});

test('a new set offers the sheet of the same name, and leaving the preview changes nothing', async ({
  app,
}) => {
  const set = (...titles: string[]) => ({
    name: 'Set.pdf',
    buffer: titledPdf(titles.map((title) => ({ title }))),
  });
  await app.startProject('Unit 1');
  await app.importPlan(set('Site', 'Roof'), 2);
  const files = await app.storedFiles();
  await startReplacing(app, 'Roof', set('Site', 'Basement', 'Roof'));
  await expect(app.radio('Page 3')).toBeChecked();
  await app.tap('Import');
  await expect(app.heading('Check the pins')).toBeVisible();

  await app.backTo('Replace plan');
  await expect.poll(() => app.storedFiles()).toEqual(files);
});

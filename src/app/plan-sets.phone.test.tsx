import fs from 'node:fs';
import { app, eventually } from '../../test/phone/app';
import { phoneDisk } from '../../test/phone/phone-disk';
import { phonePickers } from '../../test/phone/phone-pickers';
import { crosshairPdf } from '../../test/support/plan-fixtures';
import { titledPdf } from '../../test/support/titled-pdf';

const stored = (extension: string) =>
  fs
    .readdirSync(phoneDisk.root, { recursive: true })
    .filter((path) => path.includes('data/') && path.endsWith(extension));

test('a set becomes named plans, and one of them takes a new revision', async () => {
  await app.install();
  await app.startProject('Unit 1');
  const bytes = titledPdf([{ title: 'Ground floor' }, { title: 'Roof' }]);
  phonePickers.files.push({ name: 'Set.pdf', bytes }, { name: 'B.pdf', bytes: crosshairPdf() });
  await app.tap('Import PDF or JPG');
  await app.press('radio', 'All pages');
  await app.tap('Import');
  await app.find('heading', 'Ground floor');
  await app.pinItem({ x: 0.2, y: 0.3 }, 'Cracked tile');
  await app.backTo('Unit 1');
  await app.find('button', 'Roof');
  await eventually(() => expect(stored('.tiles')).toHaveLength(1));
  const [oldTiles] = stored('.tiles');
  expect(stored('.pdf')).toHaveLength(1);

  await app.tap('Options for Ground floor');
  await app.answer('Replace with a new revision');
  await app.tap('Import PDF or JPG');
  await app.find('img', 'Pin 1, open');
  await app.tap('Line up', 'Mark the middle of the old sheet’s view');
  await app.backTo('Check the pins');
  await app.tap('Replace plan');
  await app.find('button', 'Pin 1, open');
  expect(stored('.pdf')).toHaveLength(2);
  await eventually(() => expect(stored('.tiles')).toHaveLength(1));
  expect(stored('.tiles')).not.toContain(oldTiles);
});

import { app } from '../../test/phone/app';
import { phonePickers } from '../../test/phone/phone-pickers';
import { workbook } from '../../test/support/lists';

test('a workbook from the system’s picker becomes items', async () => {
  const rows = [
    ['Description', 'Target'],
    ['Door sticks', '2/9/2020'],
  ];
  await app.install();
  await app.startProject('Unit 1');
  phonePickers.files.push({ name: 'Snags.xlsx', bytes: await workbook({ name: 'Snags', rows }) });

  await app.tap(
    'Skip for now',
    'Item list',
    'Import a list',
    'Month first: 9 February 2020',
    'Import',
  );

  expect(await app.find('button', /^#1 Door sticks/)).toBeOnTheScreen();
});

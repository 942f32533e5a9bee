import { expect, test } from './support/app';

const file = (text: string) => ({ name: 'Snags.csv', buffer: Buffer.from(text, 'latin1') });

test('a list from another tool is checked, corrected and added', async ({ app }) => {
  await app.projectWithoutPlan('Unit 1');
  await app.tap('Item list');
  await app.pick('Import a list', file('Title,Room\n"Gap,Hall\n"Chip, small",Bath'));
  await expect(app.heading('Row 2 has a quotation mark that is not closed')).toBeVisible();

  await app.pick(
    'Choose a file',
    file(
      'Snags\r\nRef;Description;Firm;Status;Target\r\n' +
        'T1;Owner\x92s door sticks;Joiner;Open / Ongoing Works;2/9/2020\r\n' +
        'T2;Paint run;Painter;Void;44095\r\n',
    ),
  );
  await expect(app.heading('2 items to add')).toBeVisible();
  await expect(app.text('1 row above the headings left out')).toBeVisible();
  await app.tap('Firm: Line in description');
  await app.answer('Trade');
  await app.tap('Void: Open');
  await app.answer('Complete');
  await app.tap('Import');
  await app.answer('Day first: 2 September 2020');

  await expect(app.button('#2 Paint run')).toContainText('Complete');
  await app.tap('#1 Owner’s door sticks');
  await expect(app.field('Description')).toHaveValue('Ref: T1');
  await expect(app.field('Trade')).toHaveValue('Joiner');
  await expect(app.field('Due date')).toHaveValue('2020-09-02');
});

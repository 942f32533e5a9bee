import { fireEvent, screen } from '@testing-library/react-native';
import { app, eventually } from '../../test/phone/app';
import { phonePickers } from '../../test/phone/phone-pickers';

test('what a search finds is selected, completed and put back', async () => {
  const bytes = new TextEncoder().encode('Title,Room\nDoor sticks,Hall\nLeak,WC\nDoor dent,WC');
  await app.install();
  await app.startProject('Unit 1');
  phonePickers.files.push({ name: 'Snags.csv', bytes });
  await app.tap('Skip for now', 'Item list', 'Import a list', 'Import');

  await app.fill({ 'Search items': 'DÖOR' });
  await eventually(() => expect(screen.getAllByRole('button', { name: /^#/ })).toHaveLength(2));
  await fireEvent(await app.find('button', /^#1 /), 'longPress');
  await app.text('1 selected');
  await app.tap('Select all', 'Status');
  await app.answer('Complete');
  await app.text('1 open / 3');
  await app.tap('Undo');

  expect(await app.text('3 open / 3')).toBeOnTheScreen();
});

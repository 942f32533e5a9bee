import { screen } from '@testing-library/react-native';
import { app, eventually, picturesOnDisk } from '../../test/phone/app';
import { phonePickers } from '../../test/phone/phone-pickers';
import { photoJpeg } from '../../test/support/photo-fixtures';

const smallJpeg = () => photoJpeg({ width: 400, height: 300 });

async function openHall() {
  await app.install();
  await app.tap('New project');
  await app.fill({ Name: 'Flat 4' });
  await app.press('radio', 'Rental record');
  await app.tap('Save', 'Add 5 rooms', 'Start with Hall');
}

test('a room’s shot survives a kill, a fault becomes an item, and the exit shows both', async () => {
  await openHall();
  const shot = await smallJpeg();
  phonePickers.camera.push(shot, shot);
  await app.tap('Take photo');
  await app.shoot();
  await app.text('1 photo saved');
  expect(picturesOnDisk()).toHaveLength(1);

  await app.relaunch();
  await app.tap('Flat 4', 'Open checklist', 'Hall', 'Walls: Damaged');
  await app.shoot();
  await app.tap('Save');
  await app.find('button', '#1 Walls damaged');
  await app.tap('The rest is fine');
  await app.text('Room 1 of 5 · 7 of 7 inspected');
  await eventually(() => expect(picturesOnDisk()).toHaveLength(6));

  await app.backTo('Checklist');
  await app.backTo('Flat 4');
  await app.tap('New visit', 'Start visit', 'Start with Hall', 'Same as at entry');
  await app.text('At entry: damaged');
  await eventually(() => expect(screen.getByLabelText('Item 1: Same')).toBeSelected());
  await app.tap('Take photo');
  await app.text('Match earlier photo 1 of 1');
});

test('with the camera denied, a room takes its photos from the library', async () => {
  await openHall();
  phonePickers.isCameraAllowed = false;
  phonePickers.library.push([{ name: 'a.jpg', bytes: await smallJpeg() }]);
  await app.tap('Take photo');
  await app.answer('Choose from library');
  expect(await app.find('button', 'Photo 1')).toBeOnTheScreen();
});

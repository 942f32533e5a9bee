import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BackHandler, Linking, Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { app, eventually, filesOnDisk, offered, picturesOnDisk } from '../../test/phone/app';
import androidCalendar from '../../test/phone/android-calendar';
import { otherApps } from '../../test/phone/other-apps';
import { phoneDisk } from '../../test/phone/phone-disk';
import { copyToCache, phonePickers } from '../../test/phone/phone-pickers';
import { layOutCanvas, nextFrames, sheetPoint, touch } from '../../test/phone/touch';
import { photoJpeg } from '../../test/support/photo-fixtures';
import { pagesPdf } from '../../test/support/plan-fixtures';
import { showDay } from '../domain/dates';

const onIos = Platform.OS === 'ios' ? test : test.skip;
const onAndroid = Platform.OS === 'android' ? test : test.skip;

beforeEach(() => app.install());

test('a denied camera is explained, with ways to the settings and the library', async () => {
  await app.startItem();
  phonePickers.isCameraAllowed = false;
  await app.tap('Take photo');
  await app.text(/needs the camera/);
  await app.answer('Open settings');
  await eventually(() => expect(Linking.openSettings).toHaveBeenCalled());

  phonePickers.library.push([{ name: 'IMG_1.jpg', bytes: await photoJpeg() }]);
  await app.tap('Take photo');
  await app.answer('Choose from library');
  await app.find('button', 'Photo 1');
});

test('the viewfinder has a torch and zoom, and Save keeps a shot that is still being taken', async () => {
  await app.startItem();
  await app.tap('Take photo', 'Torch', 'Zoom in');
  expect(screen.getByTestId('camera').props).toMatchObject({
    enableTorch: true,
    zoom: Platform.OS === 'ios' ? 0.14 : 0.25,
  });
  await app.press('checkbox', 'Door sticks');
  phonePickers.camera.push(await photoJpeg());
  await app.tap('Shutter', 'Save', '#1 Door sticks');
  await app.find('button', 'Photo 1');
  expect((await app.field('Trade')).props.value).toBe('Carpenter');
  expect(picturesOnDisk()).toHaveLength(3);
});

test('if the viewfinder cannot start, the system’s camera takes the photo', async () => {
  await app.startItem();
  phonePickers.isCameraBroken = true;
  phonePickers.camera.push(await photoJpeg());
  await app.tap('Take photo');
  await app.find('button', 'Photo 1');
});

test('a shot that a full disk refuses says so', async () => {
  await app.startItem();
  await app.tap('Take photo');
  phonePickers.camera.push(await photoJpeg());
  phoneDisk.isFull = true;
  await app.shoot();
  await app.find('heading', 'Not enough storage');
});

test('a due date is picked from the calendar, as that local day, and cleared', async () => {
  const lateEvening = new Date(2027, 1, 28, 23, 30);
  await app.startItem();
  if (Platform.OS === 'android') {
    androidCalendar.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: lateEvening.getTime(),
    });
    await app.tap('Set due date');
  } else {
    await app.tap('Set due date');
    await fireEvent(await app.field('Due date calendar'), 'change', {
      nativeEvent: { timestamp: lateEvening.getTime() },
    });
  }

  await app.find('button', `Due date: ${showDay('2027-02-28')}`);
  await app.tap('Clear due date');
  await app.find('button', 'Set due date');
});

test('a full disk says so, and the form saves once there is room', async () => {
  await app.startItem();
  await app.takePhoto(await photoJpeg());
  phoneDisk.isFull = true;
  await app.fill({ Title: 'Cracked tile' });
  await app.tap('Save');
  await app.find('heading', 'Not enough storage');
  await app.answer('OK');
  expect(await app.field('Title')).toHaveDisplayValue('Cracked tile');

  phoneDisk.isFull = false;
  await app.tap('Save', '#1 Cracked tile');
  await app.find('button', 'Photo 1');
});

test('a plan opened from another app asks for its project, from a cold start too', async () => {
  await app.startProject('Unit 1');
  await app.relaunch(offered('Roof.pdf', pagesPdf(1)));
  await app.find('heading', 'Add to which project?');
  await app.tap('Unit 1');
  await app.find('heading', 'Roof');
});

test('a plan that arrives in the middle of an item leaves the item as it was', async () => {
  await app.startItem();
  await app.fill({ Title: 'Half writ' });
  await act(() => otherApps.openIn(offered('Roof.pdf', pagesPdf(1))));
  await app.tap('Unit 1');
  await app.find('heading', 'Roof');
  await app.backTo('Unit 1');
  await app.tap('Back');
  expect(await app.field('Title')).toHaveDisplayValue('Half writ');
});

test('a kill with text typed and a photo taken comes back to that item', async () => {
  await app.startItem();
  await app.fill({ Title: 'Half writ' });
  await app.takePhoto(await photoJpeg());
  await app.relaunch();

  expect(await app.field('Title')).toHaveDisplayValue('Half writ');
  await app.find('button', 'Photo 1');
});

onIos('a file from a computer is listed in Plan Setup', async () => {
  writeFileSync(join(phoneDisk.document, 'From the office.pdf'), pagesPdf(1));
  await app.startProject('Unit 1');
  await app.tap('From the office.pdf');
  await app.find('heading', 'From the office');
});

onAndroid(
  'a photo picked after Android ended the app joins the item that asked for it',
  async () => {
    await app.startItem();
    await app.fill({ Title: 'First' });
    await app.tap('Save', 'Add item');
    await app.fill({ Title: 'Second' });
    await app.tap('Save', '#1 First', 'Choose photos');
    phonePickers.pending.push({ name: 'shot.jpg', bytes: await photoJpeg() });
    await app.relaunch();

    await app.find('button', 'Photo 1');
    await app.find('heading', 'Item #1');
    await app.tap('Save', '#2 Second');
    await app.find('heading', 'Item #2');
    expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  },
);

test('a backup goes to the share sheet, and is restored on a new phone through "Open in"', async () => {
  await app.startItem();
  await app.fill({ Title: 'Cracked tile' });
  await app.takePhoto(await photoJpeg());
  await app.tap('Save');
  await app.find('button', '#1 Cracked tile');
  await app.tap('Back');
  const { name, bytes } = await app.handedOver(() => app.tap('Back up'));
  await app.answer('Yes');
  await app.text(/^Last backed up/);

  await screen.unmount();
  phoneDisk.wipe();
  await app.launch(offered(name, bytes));
  await app.answer('Restore');
  await app.text('Restored 1 project');
  await app.answer('OK');
  await app.tap('Unit 1', 'Item list', '#1 Cracked tile');
  await app.find('button', 'Photo 1');
});

test('a backup that the user did not send is not counted, and is not kept', async () => {
  await app.startProject('Unit 1');
  await app.tap('Skip for now', 'Back up');
  await app.answer('No');
  await eventually(() => expect(filesOnDisk(/\.zip$/)).toEqual([]));
  await app.relaunch();
  await app.tap('Unit 1');
  await app.text('Never backed up');
});

test('a dialog that is raised under a viewer or a share sheet shows, and so does the next', async () => {
  await app.text('No projects yet');
  otherApps.isOverApp = true;
  await act(() => otherApps.openIn(`${offered('Roof.pdf', pagesPdf(1))}.gone`));
  await app.find('heading', "This file can't be read.");
  await app.answer('OK');
  phonePickers.files.push({ name: 'Roof.pdf', bytes: pagesPdf(1) });
  await app.tap('Restore a backup');
  await app.find('heading', 'This file is not a backup.');
});

test('on a full disk the app opens, and a project can be deleted', async () => {
  await app.startProject('Unit 1');
  await eventually(() => expect(filesOnDisk(/reserve$/)).toHaveLength(1));
  phoneDisk.isFull = true;
  await app.relaunch();
  await app.tap('Options for Unit 1');
  await app.answer('Delete project');
  await app.answer('Delete');
  await app.text('No projects yet');
});

test('a photo that a picker left in the cache is gone after the next launch', async () => {
  await app.text('No projects yet');
  copyToCache('ImagePicker', { name: 'left.jpg', bytes: await photoJpeg() });
  await app.relaunch();
  await app.text('No projects yet');
  expect(picturesOnDisk()).toEqual([]);
});

onAndroid('the system’s Back goes from the page chooser to the ways of adding a plan', async () => {
  await app.startProject('Unit 1');
  await app.relaunch(offered('Set.pdf', pagesPdf(3)));
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await app.tap('Unit 1');
  await app.find('heading', 'Choose a page');
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  await app.find('heading', 'Add a plan');
});

test('a pin whose move cannot be saved goes back', async () => {
  const spot = { x: 0.3, y: 0.6 };
  await app.startProject('Unit 1');
  await app.importPlan('Ground floor.pdf', pagesPdf(1));
  await app.pinItem(spot, 'Cracked tile');
  await layOutCanvas();
  const tip = sheetPoint(spot);
  const aside = { x: tip.x + 100, y: tip.y - 16 };

  phoneDisk.isFull = true;
  await touch('down', [{ ...aside, x: tip.x }]);
  await act(() => new Promise((done) => setTimeout(done, 500)));
  await touch('move', [aside]);
  await touch('up', [aside]);
  await app.find('heading', 'Not enough storage');
  await app.answer('OK');
  await nextFrames();

  const pin = await app.find('button', 'Pin 1, open');
  expect(getAnimatedStyle(pin.parent).transform[0].translateX).toBeCloseTo(tip.x, 0);
});

test('the sample project opens, and dropping a pin on its plan is felt', async () => {
  await app.tap('Try a sample project', 'Sample project', 'Open plan');
  await app.find('button', 'Pin 5, complete');
  await app.tap('Pin the middle of the view');
  await app.find('heading', 'Item #6');
  const [felt, kind] =
    Platform.OS === 'ios' ? [impactAsync, 'light'] : [performAndroidHapticsAsync, 'virtual-key'];
  expect(felt).toHaveBeenLastCalledWith(kind);
});

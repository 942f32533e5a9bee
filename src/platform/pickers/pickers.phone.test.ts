import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { phonePickers } from '../../../test/phone/phone-pickers';
import { photoJpeg } from '../../../test/support/photo-fixtures';
import { readCaptureTime } from '../../media/capture-time';
import { pickers } from './pickers.native';

const choice = (name: string) => ({ name, bytes: Buffer.from(name) });

beforeEach(phonePickers.reset);

test('gives the chosen file, and deletes its copy on release', async () => {
  phonePickers.files.push(choice('plan'));
  const file = await pickers.pickFile();
  expect([file.name, Buffer.from(await file.read(1, 3)).toString()]).toEqual(['plan', 'lan']);
  file.release();
  expect(existsSync(fileURLToPath(file.uri))).toBe(false);
});

test('resolves with nothing when cancelled', async () => {
  expect(await pickers.pickFile()).toBeNull();
  expect(await pickers.choosePhotos(4)).toEqual([]);
  expect(await pickers.takePhoto()).toBeNull();
});

test('explains a provider that fails to hand the file over', async () => {
  phonePickers.files.push(new Error('Failed to read the selected document'));
  await expect(pickers.pickFile()).rejects.toMatchObject({ kind: 'bad-input' });
});

test('gives library photos up to the limit, with their own dates', async () => {
  const photo = { name: 'a.jpg', bytes: await photoJpeg({ takenAt: '2026:03:14 09:26:53' }) };
  phonePickers.library.push([photo, photo, photo]);
  const files = await pickers.choosePhotos(2);
  expect(files.map((file) => file.shutterTime)).toEqual([undefined, undefined]);
  expect(readCaptureTime(await files[0].read(0, files[0].sizeBytes))).toBe('2026-03-14T09:26:53');
});

test('gives a camera shot the time of the shutter', async () => {
  phonePickers.camera.push(await photoJpeg());
  const before = Math.floor(Date.now() / 1000) * 1000;
  const { shutterTime } = await pickers.takePhoto();
  expect(Date.parse(shutterTime)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(shutterTime)).toBeLessThanOrEqual(Date.now());
});

test('reports a denied camera', async () => {
  phonePickers.isCameraAllowed = false;
  await expect(pickers.takePhoto()).rejects.toMatchObject({ kind: 'camera-denied' });
});

test('recovers, once, what Android kept when it ended the app', async () => {
  phonePickers.pending.push(choice('a.jpg'));
  expect(await pickers.recoverPhotos()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(await pickers.recoverPhotos()).toEqual([]);
});

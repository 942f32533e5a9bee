import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { pickersContract } from '../../../test/contracts/pickers';
import { phoneDisk } from '../../../test/phone/phone-disk';
import { phonePickers } from '../../../test/phone/phone-pickers';
import { photoJpeg } from '../../../test/support/photo-fixtures';
import { readCaptureTime } from '../../media/capture-time';
import { pickers } from './pickers.native';

const choice = (name: string) => ({ name, bytes: Buffer.from(name) });

async function willChoose(picker: string, names: string[]) {
  if (names.length === 0) return;
  if (picker === 'camera') phonePickers.camera.push(await photoJpeg());
  else if (picker === 'library') phonePickers.library.push(names.map(choice));
  else phonePickers.files.push(choice(names[0]));
}

const ownFiles = () =>
  readdirSync(phoneDisk.root, { recursive: true }).filter(
    (path) => !path.startsWith('other app') && statSync(join(phoneDisk.root, path)).isFile(),
  );

beforeEach(() => {
  phoneDisk.wipe();
  phonePickers.reset();
});

test.each(Object.entries(pickersContract))('the pickers %s', async (_, { observe, expected }) => {
  expect(await observe({ pickers, willChoose })).toEqual(expected);
});

test('leaves no copy of a file once it is released', async () => {
  phonePickers.files.push(choice('Plan 1/2'));
  const file = await pickers.pickFile();
  expect([file.name, ownFiles().length]).toEqual(['Plan 1/2', 1]);
  file.release();
  expect(ownFiles()).toEqual([]);
});

test('makes no copy of a large file, beyond the one that iOS makes', async () => {
  phonePickers.files.push({ name: 'backup.zip', bytes: Buffer.alloc(65 * 1024 * 1024, 7) });
  const file = await pickers.pickFile();
  expect([file.name, ...(await file.read(file.sizeBytes - 1, 9))]).toEqual(['backup.zip', 7]);
  expect(ownFiles()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  file.release();
  expect(ownFiles()).toEqual([]);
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

test('reports a denied camera', async () => {
  phonePickers.isCameraAllowed = false;
  await expect(pickers.takePhoto()).rejects.toMatchObject({ kind: 'camera-denied' });
});

test('recovers, once, what Android kept when it ended the app', async () => {
  phonePickers.pending.push(choice('a.jpg'));
  expect(await pickers.recoverPhotos()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(await pickers.recoverPhotos()).toEqual([]);
});

import { nodeImages } from '../../test/support/node-images';
import { photoJpeg } from '../../test/support/photo-fixtures';
import { PROJECT, testStore } from '../../test/support/test-store';
import { isShot } from '../domain/photo';
import { Darkroom } from './darkroom';

const MARKUP = { marks: [], caption: 'Here' };

async function withShots(...shots) {
  const { store, files, newDraft } = await testStore();
  const photos = [];
  for (const bytes of shots) {
    const key = store.newFileKey('jpg');
    await files.write(key, bytes);
    const keys = { fileKey: key, printKey: key, thumbnailKey: key };
    const facts = { printBytes: 1, widthPx: 4, heightPx: 3, takenAt: '2027-01-06T09:00:00' };
    photos.push({ id: store.newId(), ...keys, ...facts, markup: MARKUP });
  }
  const item = await store.saveItem(newDraft(await store.createProject(PROJECT), {}, { photos }));
  const darkroom = new Darkroom(store, { ...store, files, images: nodeImages });
  return { darkroom, store: darkroom.patientStore(), files, item };
}

test('a shot gets three sizes, keeps its time and marks, and nothing reads it meanwhile', async () => {
  const { darkroom, store, files, item } = await withShots(await photoJpeg());
  void darkroom.develop();
  const [{ items }, read] = await Promise.all([
    store.snapshot(item.projectId),
    store.getItem(item.id),
  ]);

  expect(items).toEqual([read]);
  const [{ id, takenAt }] = item.photos;
  expect(read.photos).toMatchObject([{ id, takenAt, markup: MARKUP }]);
  expect(await files.list()).toHaveLength(3);
  expect(await files.list()).not.toContain(item.photos[0].fileKey);
  expect(await darkroom.develop()).toBe(false);
});

test('a shot that cannot be developed is kept, and holds up no other', async () => {
  const { darkroom, store, files, item } = await withShots(new Uint8Array(9), await photoJpeg());
  await darkroom.develop();
  expect((await store.getItem(item.id)).photos.map(isShot)).toEqual([true, false]);
  expect(await files.list()).toContain(item.photos[0].fileKey);
});

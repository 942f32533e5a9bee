import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyOfData, failAt, reopenSound, stepByStep } from '../../test/support/faults';
import { nodeDatabase } from '../../test/support/node-database';
import { databaseIn, PROJECT, tempFolder, testStore } from '../../test/support/test-store';
import { filesOfPhoto } from '../domain/photo';
import { kyselyOn } from './kysely-driver';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations/migrations';

async function savedWork() {
  const kit = await testStore();
  const projectId = await kit.store.createProject(PROJECT);
  const draft = kit.newDraft(projectId, {}, { photos: [await kit.newPhoto()] });
  return { ...kit, projectId, item: await kit.store.saveItem(draft) };
}

test('everything opens after the data folder has moved', async () => {
  const { store, folder, item } = await savedWork();
  await store.close();
  const moved = join(tempFolder(), 'new container');
  renameSync(folder, moved);

  const reopened = await testStore(moved);
  expect(await reopened.store.getItem(item.id)).toEqual(item);
  expect((await reopened.files.list()).sort()).toEqual(filesOfPhoto(item.photos[0]).sort());
});

test('enforces foreign keys, and waits for the disk at each commit', async () => {
  const { store, folder, files } = await testStore();
  await store.close();
  const connection = await nodeDatabase(databaseIn(folder))();
  await connection.execute('pragma synchronous = off');

  await migrate(kyselyOn(connection), files, MIGRATIONS);

  const settings = await connection.execute(
    'select * from pragma_foreign_keys, pragma_synchronous',
  );
  await connection.close();
  expect(settings).toEqual([{ foreign_keys: 1, synchronous: 2 }]);
});

test('a first start that fails or stops at any step is made good by the next', async () => {
  const stops: string[] = [];
  const folder = tempFolder();
  await testStore(folder, (parts) => stepByStep(parts, () => stops.push(copyOfData(folder))));
  const nearTheEnds = [...stops.keys()].filter((index) => index < 10 || index > stops.length - 8);

  for (const failing of nearTheEnds) {
    const failed = tempFolder();
    let index = 0;
    await expect(
      testStore(failed, (parts) => stepByStep(parts, () => failAt(failing)(index++))),
    ).rejects.toMatchObject({ kind: 'storage-full' });
    await reopenSound(failed);
    await reopenSound(stops[failing]);
  }
});

test('an upgrade runs only the new versions, and one that fails changes nothing', async () => {
  const { store, connection, files, item } = await savedWork();
  const upgrade = (...later) => migrate(kyselyOn(connection), files, [...MIGRATIONS, ...later]);
  const version = async () => (await connection.execute('pragma user_version'))[0].user_version;

  await expect(upgrade(['delete from projects'], ['not sql'])).rejects.toThrow('syntax error');
  expect(await version()).toBe(MIGRATIONS.length);

  await upgrade(['create table rooms (name text)']);
  expect(await version()).toBe(MIGRATIONS.length + 1);
  expect(await store.getItem(item.id)).toEqual(item);
});

const USER_VERSION_OFFSET = 60;

const withVersion = (version: number) => (bytes: Buffer) => {
  bytes.writeInt32BE(version, USER_VERSION_OFFSET);
  return bytes;
};

test.each([
  ['from a newer app', 'database-newer', withVersion(MIGRATIONS.length + 1)],
  ['of another program', 'database-damaged', withVersion(0)],
  ['with a ruined header', 'database-damaged', (bytes) => bytes.fill(7, 0, 100)],
  ['that was cut short', 'database-damaged', (bytes) => bytes.subarray(0, 8192)],
])('a database %s is refused and left as it is', async (_, kind, change) => {
  const { store, folder, files } = await savedWork();
  await store.close();
  const bytes = change(readFileSync(databaseIn(folder)));
  writeFileSync(databaseIn(folder), bytes);

  await expect(testStore(folder)).rejects.toMatchObject({ kind });
  expect(readFileSync(databaseIn(folder)).equals(bytes)).toBe(true);
  expect(await files.list()).toHaveLength(3);
});

describe('the sweep', () => {
  test('removes leftovers, but not the files of a draft or of an import under way', async () => {
    const first = await savedWork();
    const photos = [await first.newPhoto()];
    await first.store.saveDraft(first.newDraft(first.projectId, {}, { photos }));
    const wanted = await first.files.list();
    for (let count = 0; count < 501; count++) await first.newFile();
    await first.store.close();

    const { store, files, newFile } = await testStore(first.folder);
    const importing = await newFile();
    await store.sweep();

    expect((await files.list()).sort()).toEqual([...wanted, importing].sort());
  });

  test('never removes the files beside a lost database, until all data is deleted', async () => {
    const { store, folder, files } = await savedWork();
    await store.close();
    rmSync(databaseIn(folder));

    await reopenSound(folder);
    await reopenSound(folder);
    expect(await files.list()).toHaveLength(3);

    await (await testStore(folder)).store.deleteAllData();
    expect(await files.list()).toEqual([]);
  });

  test('removes nothing when the database is damaged where opening does not look', async () => {
    const { store, folder, connection, newFile } = await savedWork();
    const leftover = await newFile();
    const [{ start }] = await connection.execute(
      `select (rootpage - 1) * page_size as start from sqlite_schema, pragma_page_size
       where name = 'photos'`,
    );
    await store.close();
    writeFileSync(databaseIn(folder), readFileSync(databaseIn(folder)).fill(7, start, start + 64));

    const reopened = await testStore(folder);
    await expect(reopened.store.sweep()).rejects.toMatchObject({ kind: 'database-damaged' });
    expect(existsSync(join(folder, 'files', leftover))).toBe(true);
  });
});

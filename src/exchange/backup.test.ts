import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeFileSync } from 'node:fs';
import { contentsOf, fillStore, withFileHashes } from '../../test/support/full-store';
import { nodeDatabase } from '../../test/support/node-database';
import { docx } from '../../test/support/plan-fixtures';
import { databaseIn, PROJECT, testStore } from '../../test/support/test-store';
import { sourceOf } from '../domain/bytes';
import { storageFull } from '../domain/problem';
import { APP_TABLES, PROJECT_TABLES } from '../storage/archive';
import { MANIFEST_NAME } from './manifest';
import { writeRescue } from './rescue';
import { restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const now = new Date(2027, 0, 7, 9);

async function backupOf(kit, projectId = null) {
  const { key, projectIds, createdAt } = await writeBackup({ ...kit, now }, projectId);
  await kit.store.markBackedUp(projectIds, createdAt);
  const bytes = await kit.files.read(key);
  await kit.files.remove([key]);
  return bytes;
}

const rowsOf = async ({ store, files }) => withFileHashes(await store.getArchive(null), files);

let original;
let backup;

beforeAll(async () => {
  original = await testStore();
  await fillStore(original);
  await fillStore(original, 'CAFÉ 3/4');
  backup = await backupOf(original);
});

/** The backup, unzipped, changed and zipped again. */
function altered(change) {
  const entries = unzipSync(backup);
  const manifest = JSON.parse(strFromU8(entries[MANIFEST_NAME]));
  change(manifest, entries);
  return zipSync({ ...entries, [MANIFEST_NAME]: strToU8(JSON.stringify(manifest)) });
}

test('every table is either backed up with a row to prove it, or known to be left out', async () => {
  const tables = await original.connection.execute(
    `select name from sqlite_schema where type = 'table'`,
  );
  const backedUp = [...Object.keys(PROJECT_TABLES), ...APP_TABLES];
  const leftOut = ['drafts', 'draftPhotos', 'files', 'foundFiles', 'itemIndex', 'unindexedItems'];
  expect(tables.map(({ name }) => name).sort()).toEqual([...backedUp, ...leftOut].sort());

  const { projects, app } = await original.store.getArchive(null);
  expect(backedUp.filter((table) => ({ ...projects[0], ...app })[table].length === 0)).toEqual([]);
});

test('a backup has its photos under names that a person can use', () => {
  expect(Object.keys(unzipSync(backup))).toEqual(
    expect.arrayContaining([
      'Café 3 4/Photos/1.2 - Cracked tile - 2026-03-14.jpg',
      'Café 3 4/Photos/2.1 - CON - 2026-03-14.jpg',
      'Café 3 4/Photos/Cellar - 2026-03-14.jpg',
      'Café 3 4/Photos/Meters, keys and alarms - 2026-03-14.jpg',
      'Café 3 4/Plans/Ground floor.pdf',
      'CAFÉ 3 4 - 2/Photos/1.1 - Cracked tile - 2026-03-14.jpg',
    ]),
  );
});

test('after a wipe, 2,000 photos come back with every row and file equal', async () => {
  const kit = await testStore();
  const projectId = await fillStore(kit);
  for (let count = 0; count < 500; count++) {
    const photos = await Promise.all([0, 1, 2, 3].map(kit.newPhoto));
    await kit.store.saveItem(kit.newDraft(projectId, {}, { photos }));
  }
  const bytes = await backupOf(kit);
  const before = [await rowsOf(kit), await contentsOf(kit)];
  await kit.store.deleteAllData();

  expect(await restoreBackup(kit, sourceOf(bytes))).toEqual({ projectCount: 1, copyCount: 0 });
  expect([await rowsOf(kit), await contentsOf(kit)]).toEqual(before);
}, 180_000);

test('a project that is here already comes back as a copy that shares nothing with it', async () => {
  const kit = await testStore();
  const projectId = await fillStore(kit);
  const bytes = await backupOf(kit, projectId);
  await kit.store.updateProject(projectId, { ...PROJECT, name: 'Changed since' });
  const [changed] = (await contentsOf(kit)).projects;

  expect(await restoreBackup(kit, sourceOf(bytes))).toEqual({ projectCount: 1, copyCount: 1 });
  expect((await contentsOf(kit)).projects[0]).toEqual(changed);
  await kit.store.deleteProject(projectId);
  const [copy] = (await contentsOf(kit)).projects;
  const [room, door] = copy.shapes[copy.plans[1].id];
  expect(copy).toMatchObject({
    project: { name: 'Café 3/4 (copy)' },
    counts: changed.counts,
    lastItemNumber: 3,
  });
  expect(copy.items[0].photos.map(({ fileKey }) => fileKey)).toEqual(
    changed.items[0].photos.map(({ fileKey }) => fileKey),
  );
  expect([copy.items[0].placement.planId, door.wallId]).toEqual([copy.plans[0].id, room.id]);
});

test('settings that are here already stay', async () => {
  const kit = await testStore();
  await kit.store.saveSettings({ ...(await kit.store.getSettings()), defaultPreparedBy: 'Mine' });
  await restoreBackup(kit, sourceOf(backup));
  expect(await kit.store.getSettings()).toMatchObject({ defaultPreparedBy: 'Mine', units: 'm' });
});

test('a backup that was unzipped and zipped again on a Mac or on Windows restores', async () => {
  for (const rename of [
    (name) => `My backup/${name.normalize('NFD')}`,
    (name) => name.replaceAll('/', '\\'),
  ]) {
    const entries = Object.entries(unzipSync(backup)).map(([name, bytes]) => [rename(name), bytes]);
    const extra = {
      [`__MACOSX/._${MANIFEST_NAME}`]: strToU8('junk'),
      'My backup/': new Uint8Array(),
    };
    const kit = await testStore();
    await restoreBackup(kit, sourceOf(zipSync({ ...extra, ...Object.fromEntries(entries) })));
    expect(await rowsOf(kit)).toEqual(await rowsOf(original));
  }
});

describe('a refused backup changes nothing', () => {
  const flipped = () => {
    const bytes = Buffer.from(backup);
    bytes[bytes.indexOf('in a photo')] ^= 1;
    return bytes;
  };
  const project = (manifest) => manifest.projects[1];

  test.each([
    ['an empty file', () => new Uint8Array(), 'not a backup'],
    ['another kind of zip', docx, 'not a backup'],
    ['one cut short', () => backup.subarray(0, backup.length - 900), 'damaged'],
    ['one bit changed in a photo', flipped, 'damaged'],
    [
      'a missing photo',
      () => altered(({ files }, entries) => delete entries[Object.values(files)[0]]),
      'damaged',
    ],
    ['a newer version', () => altered((manifest) => manifest.version++), 'newer version'],
    [
      'a name outside its folder',
      () => altered((_, entries) => (entries['../up.jpg'] = strToU8('x'))),
      'be trusted',
    ],
    [
      'a file that unpacks to 80 MB',
      () =>
        altered(({ files }, entries) => (entries[Object.values(files)[0]] = new Uint8Array(8e7))),
      'be trusted',
    ],
    [
      'a row that breaks a rule',
      () => altered((manifest) => (project(manifest).itemRecords[1].status = 'lost')),
      'damaged',
    ],
    [
      'a date that is none',
      () => altered((manifest) => (project(manifest).projects[0].updatedAt = 'soon')),
      'damaged',
    ],
    [
      'a row in another project',
      () =>
        altered(
          (manifest) =>
            (project(manifest).plans[0].projectId = manifest.projects[0].projects[0].id),
        ),
      'damaged',
    ],
  ])('%s', async (_, make, message) => {
    const kit = await testStore();
    await expect(restoreBackup(kit, sourceOf(make()))).rejects.toThrow(message);
    expect([await kit.store.listProjects(), await kit.files.list()]).toEqual([[], []]);
  });

  test('any changed byte is either refused with a message or harmless', async () => {
    const kit = await testStore();
    const expected = await rowsOf(original);
    await fc.assert(
      fc.asyncProperty(fc.nat(12_000), fc.integer({ min: 1, max: 255 }), async (fromEnd, mask) => {
        const bytes = Buffer.from(backup);
        bytes[bytes.length - 1 - fromEnd] ^= mask;
        const refusal = await restoreBackup(kit, sourceOf(bytes)).then(
          () => null,
          (error) => error,
        );
        if (refusal) expect([refusal.kind, await kit.files.list()]).toEqual(['bad-input', []]);
        else expect(await rowsOf(kit)).toEqual(expected);
        await kit.store.deleteAllData();
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

test('a cancel or a full disk, either way, leaves no file and no row', async () => {
  const kit = await testStore();
  const before = await original.files.list();
  const cancelling = () => {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: (done) => done > 0.5 && controller.abort() };
  };
  const filling = ({ store, files }) => {
    const create = async (key) => ({
      ...(await files.create(key)),
      finish: () => Promise.reject(storageFull()),
    });
    return { store, now, files: { ...files, create } };
  };

  await expect(writeBackup({ ...original, now }, null, cancelling())).rejects.toMatchObject({
    kind: 'cancelled',
  });
  await expect(writeBackup(filling(original), null)).rejects.toThrow('Not enough storage');
  await expect(restoreBackup(kit, sourceOf(backup), cancelling())).rejects.toMatchObject({
    kind: 'cancelled',
  });
  await expect(restoreBackup(filling(kit), sourceOf(backup))).rejects.toThrow('Not enough storage');
  expect([
    await original.files.list(),
    await kit.files.list(),
    await kit.store.listProjects(),
  ]).toEqual([before, [], []]);
});

test('the files of a newer or a damaged database can be exported, with what rows can be read', async () => {
  const kit = await testStore();
  await fillStore(kit);
  await kit.connection.execute('pragma user_version = 99');
  await kit.store.close();
  const keys = await kit.files.list();
  const rescued = async () => {
    const device = { files: kit.files, openDatabase: nodeDatabase(databaseIn(kit.folder)) };
    const { 'database.json': rows, ...files } = unzipSync(
      await kit.files.read(await writeRescue(device, {})),
    );
    expect(Object.keys(files).sort()).toEqual(keys.map((key) => `files/${key}`).sort());
    return JSON.parse(strFromU8(rows));
  };

  expect((await rescued()).projects).toMatchObject([{ name: 'Café 3/4' }]);
  writeFileSync(databaseIn(kit.folder), 'no longer a database'.repeat(500));
  expect(await rescued()).toEqual({});
});

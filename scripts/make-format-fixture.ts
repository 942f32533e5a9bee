import { zipSync } from 'fflate';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeBackup } from '../src/exchange/write-backup';
import { MIGRATIONS } from '../src/storage/migrations/migrations';
import { openStore } from '../src/storage/store';
import { contentsOf, fillStore } from '../test/support/full-store';
import { nodeDatabase } from '../test/support/node-database';
import { nodeFiles } from '../test/support/node-files';

/** Stores what the current format version writes, for every later version to be tested against. */
async function main() {
  const target = join('test/formats', String(MIGRATIONS.length));
  if (fs.existsSync(target)) throw new Error(`${target} exists. A released fixture never changes.`);

  const folder = fs.mkdtempSync(join(tmpdir(), 'format-'));
  const files = nodeFiles(join(folder, 'files'));
  const now = new Date('2027-01-06T09:00:00Z');
  let count = 0;
  const openDatabase = nodeDatabase(join(folder, 'projects.sqlite'));
  const store = await openStore({
    openDatabase,
    files,
    now: () => now,
    newId: () => `id${++count}`,
  });
  const projectId = await fillStore({ store, files });
  await store.startVisit(projectId, { inspectionDate: '2028-01-06', preparedBy: '' });
  await store.setOutcome((await store.listStops(projectId))[0].id, 'worse');
  const contents = await contentsOf({ store, files });
  const { key } = await writeBackup({ store, files, now }, null);
  const backup = await files.read(key);
  await files.remove([key]);
  await store.close();

  const paths = ['projects.sqlite', ...(await files.list()).map((key) => `files/${key}`)];
  const data = Object.fromEntries(paths.map((path) => [path, fs.readFileSync(join(folder, path))]));
  fs.mkdirSync(target, { recursive: true });
  fs.writeFileSync(join(target, 'data-folder.zip'), zipSync(data));
  fs.writeFileSync(join(target, 'backup.zip'), backup);
  fs.writeFileSync(join(target, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
  fs.rmSync(folder, { recursive: true });
}

void main();

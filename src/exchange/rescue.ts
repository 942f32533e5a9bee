import type { FileKey } from '../domain/file-key';
import type { OpenDatabase, SqlRow } from '../platform/database/types';
import type { FileStore } from '../platform/files/types';
import { zipInto, type Watcher } from './write-backup';
import { entryOf } from './zip/zip-writer';

/** Always the same, since nothing is swept while the database cannot be used. */
const RESCUE_KEY = 'rescue.zip';

/** Whatever can still be read, whichever version wrote it. */
async function readableTables(openDatabase: OpenDatabase): Promise<Record<string, SqlRow[]>> {
  const tables: Record<string, SqlRow[]> = {};
  const connection = await openDatabase().catch(() => null);
  if (!connection) return tables;
  const rowsOf = (query: string): Promise<SqlRow[]> => connection.execute(query).catch(() => []);
  for (const { name } of await rowsOf(`select name from sqlite_schema where type = 'table'`)) {
    tables[String(name)] = await rowsOf(`select * from "${String(name).replaceAll('"', '""')}"`);
  }
  await connection.close();
  return tables;
}

/** For a database that the app cannot use: a zip of every stored file, and of its readable rows. */
export async function writeRescue(
  { files, openDatabase }: { files: FileStore; openDatabase: OpenDatabase },
  watcher: Watcher,
): Promise<FileKey> {
  await files.remove([RESCUE_KEY]);
  const keys = (await files.list()).filter((key) => !key.endsWith('.zip'));
  const rows = entryOf(
    'database.json',
    JSON.stringify(await readableTables(openDatabase), null, 1),
  );
  const stored = keys.map((key) => ({ name: `files/${key}`, open: () => files.open(key) }));
  await zipInto(files, RESCUE_KEY, [rows, ...stored], watcher);
  return RESCUE_KEY;
}

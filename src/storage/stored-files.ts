import { sql } from 'kysely';
import type { FileKey } from '../domain/file-key';
import { Problem } from '../domain/problem';
import type { FileStore } from '../platform/files/types';
import type { Db } from './tables';

/**
 * Files beside a new database belonged to one that was lost, and may be the only copy of someone's
 * photos. Without rows of their own, the next start would sweep them.
 */
export async function keepFoundFiles(db: Db, files: FileStore): Promise<void> {
  const keys = JSON.stringify(await files.list());
  await sql`insert into foundFiles (fileKey) select value from json_each(${keys})`.execute(db);
  await db.updateTable('files').set({ isVerified: 1 }).execute();
}

/** Refuses rows that name a file which is not there, such as a photo that was just discarded. */
export async function verifyNewFiles(db: Db, files: FileStore): Promise<void> {
  const added = await db
    .updateTable('files')
    .set({ isVerified: 1 })
    .where('isVerified', '=', sql.lit(0))
    .returning('key')
    .execute();

  for (const { key } of added) {
    if (!(await files.has(key))) {
      throw new Problem('not-found', 'A photo or plan is missing', 'Remove it and add it again.');
    }
  }
}

/** The files that have lost their last row, to be removed once the transaction has committed. */
export async function takeReleasedFiles(db: Db): Promise<FileKey[]> {
  const released = await db
    .deleteFrom('files')
    .where('referenceCount', '=', sql.lit(0))
    .returning('key')
    .execute();
  return released.map(({ key }) => key);
}

export async function unreferenced(db: Db, keys: readonly FileKey[]): Promise<FileKey[]> {
  const { rows } = await sql<{ value: FileKey }>`
    select value from json_each(${JSON.stringify(keys)})
    where value not in (select key from files)`.execute(db);
  return rows.map(({ value }) => value);
}

/** Reads the whole database. */
export async function isIntact(db: Db): Promise<boolean> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
  return rows[0]?.quick_check === 'ok';
}

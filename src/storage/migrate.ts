import { sql } from 'kysely';
import { databaseDamaged, Problem } from '../domain/problem';
import type { FileStore } from '../platform/files/types';
import { indexItems } from './item-index';
import { keepFoundFiles } from './stored-files';
import type { Db } from './tables';

const CONNECTION_SETTINGS = [
  'foreign_keys = on',
  'synchronous = full',
  // Deleted text must stay neither in the database nor in its journal.
  'secure_delete = on',
  'journal_mode = truncate',
  // Android gives SQLite no folder for temporary files.
  'temp_store = memory',
];

async function formatVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ version: number; objectCount: number }>`
    select user_version as version, (select count(*) from sqlite_schema) as objectCount
    from pragma_user_version`.execute(db);
  const { version, objectCount } = rows[0]!;
  if (version < 0 || (version === 0) !== (objectCount === 0)) throw databaseDamaged();
  return version;
}

/** Brings the database to the last version in one transaction, or leaves it as it was. */
export async function migrate(
  db: Db,
  files: FileStore,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const version = await formatVersion(db);
  if (version > migrations.length) {
    throw new Problem(
      'database-newer',
      'Your data is from a newer version of the app',
      'Update the app to open it. Nothing has been changed.',
    );
  }

  for (const setting of CONNECTION_SETTINGS) await sql.raw(`pragma ${setting}`).execute(db);
  if (version === migrations.length) return;
  if (version === 0) await sql`pragma auto_vacuum = full`.execute(db);

  await db.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    if (version === 0) await keepFoundFiles(transaction, files);
    await indexItems(transaction);
    await sql.raw(`pragma user_version = ${migrations.length}`).execute(transaction);
  });
}

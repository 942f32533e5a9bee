import type { FileKey } from '../domain/file-key';
import { databaseDamaged } from '../domain/problem';
import type { FileStore } from '../platform/files/types';
import type { ActionQueue } from './action-queue';
import { isIntact, unreferenced } from './stored-files';

/** Few enough that the user's actions never wait long behind the sweep. */
const KEYS_PER_TURN = 500;

/** Removes what a crash left behind. Files named in this run may still be on their way to a row. */
export async function sweep(
  queue: ActionQueue,
  files: FileStore,
  namedInThisRun: ReadonlySet<FileKey>,
): Promise<void> {
  const keys = (await files.list()).filter((key) => !namedInThisRun.has(key));
  const leftovers: FileKey[] = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_TURN) {
    const turn = keys.slice(start, start + KEYS_PER_TURN);
    leftovers.push(...(await queue.read((db) => unreferenced(db, turn))));
  }
  if (leftovers.length === 0) return;

  // A damaged database can have lost the rows of files that are still wanted.
  if (!(await queue.read(isIntact))) throw databaseDamaged();
  await queue.discard(leftovers);
}

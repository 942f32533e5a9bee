import type { FileStore } from '../platform/files/types';
import type { ActionQueue } from './action-queue';

/** Every other table hangs from one of these. */
const ROOT_TABLES = [
  'projects',
  'settings',
  'logos',
  'suggestionEdits',
  'roomTemplates',
  'foundFiles',
] as const;

export async function deleteAllData(queue: ActionQueue, files: FileStore): Promise<void> {
  await queue.write(async (db) => {
    for (const table of ROOT_TABLES) await db.deleteFrom(table).execute();
  });
  // The user was promised that nothing stays, so here a file that cannot be removed is a failure.
  await queue.discard(await files.list());
}

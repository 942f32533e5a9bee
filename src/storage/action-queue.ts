import type { FileKey } from '../domain/file-key';
import type { FileStore } from '../platform/files/types';
import { indexItems } from './item-index';
import { takeReleasedFiles, unreferenced, verifyNewFiles } from './stored-files';
import type { Db } from './tables';

/**
 * Runs actions one at a time, in the order asked. There is one connection, so a statement that ran
 * beside a transaction would be part of it.
 */
export class ActionQueue {
  private last: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Db,
    private readonly files: FileStore,
  ) {}

  read<Result>(action: (db: Db) => Promise<Result>): Promise<Result> {
    const result = this.last.then(() => action(this.db));
    this.last = result.catch(() => {});
    return result;
  }

  write<Result>(action: (db: Db) => Promise<Result>): Promise<Result> {
    return this.read(async (db) => {
      const { result, released } = await db.transaction().execute(async (transaction) => {
        const result = await action(transaction);
        await indexItems(transaction);
        await verifyNewFiles(transaction, this.files);
        return { result, released: await takeReleasedFiles(transaction) };
      });
      // The action has happened, so it must not report failure. A later sweep gets what is left.
      if (released.length > 0) await this.files.remove(released).catch(() => {});
      return result;
    });
  }

  /** Removes those of the files that no row names. */
  discard(keys: readonly FileKey[]): Promise<void> {
    return this.read(async (db) => this.files.remove(await unreferenced(db, keys)));
  }
}

import initSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmPath from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { expose } from 'comlink';
import { journalRoom } from './journal-room';
import { giveLastingProbe } from './lasting-probe';
import { SQLITE_FULL } from './sqlite-problem';
import type { SqlRow, SqlValue } from './types';

/** A thrown error would lose its result code on the way to the page. */
export type Outcome = { rows: SqlRow[] } | { message: string; resultCode?: number };

/** The browser closes the files of a worker that has ended a little after its tab lets go. */
const HANDOVER_MS = 10_000;
const RETRY_MS = 50;

async function openPool(sqlite: Sqlite3Static, storageName: string): Promise<Database> {
  await giveLastingProbe(storageName);
  const options = {
    directory: `${storageName}/database`,
    forceReinitIfPreviouslyFailed: true,
    // Without this, a failed start deletes the pool and the database in it.
    preserveOnInitFailure: true,
  };
  const deadline = performance.now() + HANDOVER_MS;
  for (;;) {
    try {
      const pool = await sqlite.installOpfsSAHPoolVfs(options);
      return new pool.OpfsSAHPoolDb('/projects.sqlite');
    } catch (error) {
      const isHeld = (error as Error).name === 'NoModificationAllowedError';
      if (!isHeld || performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

/** Chromium's private windows report a full disk as a short write, not as an exception. */
function meansFull(logged: unknown): boolean {
  return (
    logged instanceof Error &&
    (logged.name === 'QuotaExceededError' || logged.message.includes('write() failure'))
  );
}

class DatabaseWorker {
  private database?: Database;
  private keepJournalRoom?: () => void;
  private ranOutOfSpace = false;

  open(storageName: string): Promise<Outcome> {
    // The pool calls every failure an I/O error, and gives the cause only to this logger.
    const error = (...logged: unknown[]): void => {
      this.ranOutOfSpace ||= logged.some(meansFull);
    };
    const disable = { vfs: { kvvfs: true, opfs: true, 'opfs-vfs': true, 'opfs-wl': true } };
    Object.assign(globalThis, { sqlite3ApiConfig: { error, disable } });

    return this.attempt(async () => {
      const init: (options: object) => Promise<Sqlite3Static> = initSqlite;
      const sqlite = await init({ locateFile: () => new URL(wasmPath, location.href).href });
      this.database = await openPool(sqlite, storageName);
      this.keepJournalRoom = journalRoom(sqlite, this.database);
      return [];
    });
  }

  execute(sql: string, parameters: readonly SqlValue[]): Promise<Outcome> {
    const bind = parameters.length > 0 ? parameters : undefined;
    return this.attempt(() => this.database!.selectObjects(sql, bind) as SqlRow[]);
  }

  private async attempt(call: () => SqlRow[] | Promise<SqlRow[]>): Promise<Outcome> {
    this.ranOutOfSpace = false;
    try {
      return { rows: await call() };
    } catch (error) {
      const { message, resultCode } = error as Error & { resultCode?: number };
      const isFull = this.ranOutOfSpace || meansFull(error);
      return { message, resultCode: isFull ? SQLITE_FULL : resultCode };
    } finally {
      this.keepJournalRoom?.();
    }
  }
}

export type { DatabaseWorker };

expose(new DatabaseWorker());

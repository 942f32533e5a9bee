import { openElsewhere } from '../../domain/problem';
import { storageName } from '../storage-name.web';
import { startWorkerSession } from '../worker-session.web';
import type { DatabaseWorker, Outcome } from './database.worker';
import { sqliteProblem } from './sqlite-problem';
import { holdTabLock } from './tab-lock.web';
import type { OpenDatabase, SqlConnection, SqlRow } from './types';

function rowsOf(outcome: Outcome): SqlRow[] {
  if ('rows' in outcome) return outcome.rows;
  throw sqliteProblem(outcome.resultCode) ?? new Error(outcome.message);
}

export const openDatabase: OpenDatabase = async ({ takeOver = false, onTakenOver } = {}) => {
  // When it is ended, SQLite's journal undoes whatever was under way.
  const { call, end } = startWorkerSession<DatabaseWorker>(
    'database',
    new Error('The database could not start.'),
  );
  let releaseLock: (() => void) | undefined;

  const connection: SqlConnection = {
    execute: (sql, parameters = []) =>
      call<Outcome>((database) => database.execute(sql, parameters)).then(rowsOf),
    async close() {
      end(new Error('The database is closed.'));
      releaseLock?.();
    },
  };

  try {
    releaseLock = await holdTabLock(storageName(), takeOver, () => {
      end(openElsewhere());
      onTakenOver?.();
    });
    await call<Outcome>((database) => database.open(storageName())).then(rowsOf);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
};

import { wrap } from 'comlink';
import { openElsewhere } from '../../domain/problem';
import { startWorker } from '../start-worker.web';
import { storageName } from '../storage-name.web';
import type { DatabaseWorker, Outcome } from './database.worker';
import { sqliteProblem } from './sqlite-problem';
import { holdTabLock } from './tab-lock.web';
import type { OpenDatabase, SqlConnection, SqlRow } from './types';

/** A worker that has ended never answers, so its unanswered calls are rejected here. */
class WorkerCalls {
  private readonly waiting = new Set<(reason: Error) => void>();
  private endedBy?: Error;

  constructor(private readonly worker: Worker) {
    worker.addEventListener('error', () => this.end(new Error('The database could not start.')));
  }

  async send(call: () => Promise<Outcome>): Promise<SqlRow[]> {
    if (this.endedBy) throw this.endedBy;
    const outcome = await new Promise<Outcome>((resolve, reject) => {
      this.waiting.add(reject);
      call()
        .then(resolve, reject)
        .finally(() => this.waiting.delete(reject));
    });
    if ('rows' in outcome) return outcome.rows;
    throw sqliteProblem(outcome.resultCode) ?? new Error(outcome.message);
  }

  /** SQLite's journal undoes whatever was under way. */
  end(reason: Error): void {
    this.endedBy ??= reason;
    this.worker.terminate();
    this.waiting.forEach((reject) => reject(reason));
  }
}

export const openDatabase: OpenDatabase = async ({ takeOver = false, onTakenOver } = {}) => {
  const worker = startWorker('database');
  const database = wrap<DatabaseWorker>(worker);
  const calls = new WorkerCalls(worker);
  let releaseLock: (() => void) | undefined;

  const connection: SqlConnection = {
    execute: (sql, parameters = []) => calls.send(() => database.execute(sql, parameters)),
    async close() {
      calls.end(new Error('The database is closed.'));
      releaseLock?.();
    },
  };

  try {
    releaseLock = await holdTabLock(storageName(), takeOver, () => {
      calls.end(openElsewhere());
      onTakenOver?.();
    });
    await calls.send(() => database.open(`${storageName()}/database`));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
};

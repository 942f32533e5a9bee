import { wrap, type Remote } from 'comlink';
import { startWorker } from '../start-worker.web';
import { storageName } from '../storage-name.web';
import type { FilesWorker } from './files.worker';

/**
 * Each file that a worker has opened costs some 30 kB until its collector runs, which may be never.
 * A restore opens thousands, so the worker is replaced from time to time.
 */
const LOANS_PER_WORKER = 400;

export interface Loan {
  worker: Remote<FilesWorker>;
  /** The worker may then end. Call it once. */
  giveBack(): void;
}

/** The worker ends once it has retired and every loan of it is back. */
async function startLending(): Promise<{ lend(): Loan; retire(): void }> {
  const thread = startWorker('files');
  const worker = wrap<FilesWorker>(thread);
  await new Promise((resolve, reject) => {
    thread.addEventListener('error', () => reject(new Error('File storage could not start.')));
    worker.start(storageName()).then(resolve, reject);
  });

  let holders = 1;
  function giveBack(): void {
    if (--holders === 0) thread.terminate();
  }
  return {
    lend() {
      holders++;
      return { worker, giveBack };
    },
    retire: giveBack,
  };
}

export async function startFilesWorkers(): Promise<() => Loan> {
  let current = await startLending();
  let loanCount = 0;

  async function replace(): Promise<void> {
    const next = await startLending();
    current.retire();
    current = next;
  }

  return () => {
    // If a new worker cannot load, the old one carries on.
    if (++loanCount % LOANS_PER_WORKER === 0) replace().catch(() => {});
    return current.lend();
  };
}

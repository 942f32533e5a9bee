import { wrap, type Remote } from 'comlink';
import { cancelled, Problem } from '../domain/problem';
import { startWorker } from './start-worker.web';

export interface WorkerSession<Api> {
  call<Result>(work: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
  /** Calls that are under way or come later reject with the reason. */
  end(reason?: Error): void;
}

/** Ending a worker is the only sure way to get a decoder's memory back. */
export function startWorkerSession<Api>(
  name: string,
  loadError: Error = new Problem(
    'not-found',
    "Part of the app didn't load.",
    'Reload the app and try again.',
  ),
): WorkerSession<Api> {
  const worker = startWorker(name);
  const api = wrap<Api>(worker);
  const waiting = new Set<(reason: Error) => void>();
  let endedBy: Error | undefined;

  function end(reason: Error = cancelled()): void {
    endedBy ??= reason;
    worker.terminate();
    // Comlink would wait for ever for a worker that is gone.
    for (const reject of waiting) reject(endedBy);
  }

  worker.addEventListener('error', () => end(loadError));

  return {
    call: (work) =>
      new Promise((resolve, reject) => {
        if (endedBy) throw endedBy;
        waiting.add(reject);
        work(api)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
    end,
  };
}

import { wrap, type Remote } from 'comlink';
import { Problem } from '../domain/problem';
import { startWorker } from './start-worker.web';

export interface WorkerSession<Api> {
  call<Result>(work: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
  end(): void;
}

/** A worker for one file. Ending it is the only sure way to get a decoder's memory back. */
export function startWorkerSession<Api>(name: string): WorkerSession<Api> {
  const worker = startWorker(name);
  const api = wrap<Api>(worker);
  const waiting = new Set<(reason: Problem) => void>();
  let endedBy: Problem | undefined;

  function end(reason: Problem): void {
    endedBy ??= reason;
    worker.terminate();
    // Comlink would wait for ever for a worker that is gone.
    for (const reject of waiting) reject(endedBy);
  }

  worker.addEventListener('error', () =>
    end(new Problem('not-found', "Part of the app didn't load.", 'Reload the app and try again.')),
  );

  return {
    call: (work) =>
      new Promise((resolve, reject) => {
        if (endedBy) throw endedBy;
        waiting.add(reject);
        work(api)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
    end: () => end(new Problem('cancelled', 'Cancelled')),
  };
}

import { Listeners } from '../../domain/listeners';
import type { ByteSource } from '../files/types';
import { toBase64 } from './base64';
import type { Bridge, Job, Jobs, Outcome, SharedSource } from './bridge';

const SILENCE_LIMIT_MS = 60_000;
const MAX_ATTEMPTS = 3;

interface Page {
  /** Changes when the web view has to be replaced. */
  id: number;
  bridge: Bridge;
  /** Call when the system has ended the web view's process. */
  onGone(): void;
}

export interface JobQueue<J extends Jobs> {
  run<Name extends keyof J & string>(
    name: Name,
    ...args: Parameters<J[Name]>
  ): Promise<Awaited<ReturnType<J[Name]>>>;
  share(source: ByteSource): SharedSource;
  unshare(source: SharedSource): void;
  /** The page that should be mounted: none until there is work. */
  currentPage(): Page | null;
  subscribe(onPageChange: () => void): () => void;
}

interface Waiting {
  job: Job;
  attempts: number;
  settle(outcome: Outcome): void;
}

/** Gives a hidden page one job at a time. If the page dies or falls silent, a new one gets the job. */
export function createJobQueue<J extends Jobs>(): JobQueue<J> {
  const waiting: Waiting[] = [];
  const sources = new Map<number, ByteSource>();
  const listeners = new Listeners();
  let lastId = 0;
  let page: Page | null = null;
  let giveJob: ((job: Job) => void) | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function restartWatchdog(): void {
    clearTimeout(watchdog);
    if (waiting.length > 0) watchdog = setTimeout(onPageLost, SILENCE_LIMIT_MS);
  }

  function advance(): void {
    restartWatchdog();
    if (!waiting[0]) return;
    giveJob?.(waiting[0].job);
    giveJob = undefined;
  }

  function replacePage(): void {
    giveJob = undefined;
    page = waiting.length > 0 ? newPage() : null;
    listeners.notify();
  }

  function onPageLost(): void {
    if (waiting[0] && ++waiting[0].attempts === MAX_ATTEMPTS) {
      waiting.shift()?.settle({ error: 'The web view kept stopping before it had finished.' });
    }
    replacePage();
    advance();
  }

  function newPage(): Page {
    const id = ++lastId;
    // A replaced page can still have messages on their way.
    const isCurrent = (): boolean => page?.id === id;
    return {
      id,
      onGone() {
        if (isCurrent()) onPageLost();
      },
      bridge: {
        nextJob: () =>
          new Promise((resolve) => {
            if (!isCurrent()) return;
            giveJob = resolve;
            advance();
          }),
        async finishJob(outcome) {
          if (!isCurrent()) return;
          waiting.shift()?.settle(outcome);
          restartWatchdog();
        },
        async readChunk(sourceId, offset, length) {
          const source = sources.get(sourceId);
          if (!source) throw new Error('The file has been closed.');
          restartWatchdog();
          return toBase64(await source.read(offset, length));
        },
      },
    };
  }

  return {
    run: (name, ...args) =>
      new Promise((resolve, reject) => {
        waiting.push({
          job: { name, args },
          attempts: 0,
          settle: (outcome) =>
            'error' in outcome
              ? reject(new Error(outcome.error))
              : resolve(outcome.result as never),
        });
        if (!page) replacePage();
        if (waiting.length === 1) advance();
      }),
    share(source) {
      sources.set(++lastId, source);
      return { id: lastId, sizeBytes: source.sizeBytes };
    },
    unshare: ({ id }) => sources.delete(id),
    currentPage: () => page,
    subscribe: listeners.subscribe,
  };
}

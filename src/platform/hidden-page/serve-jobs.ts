import { useEffect, useRef } from 'react';
import type { ByteSource } from '../files/types';
import { fromBase64 } from './base64';
import type { Bridge, Job, Jobs, Outcome, SharedSource } from './bridge';

export type PullSource = (source: SharedSource) => ByteSource;

async function outcomeOf(jobs: Jobs, { name, args }: Job): Promise<Outcome> {
  try {
    return { result: await jobs[name]!(...(args as never[])) };
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

async function serveJobs(bridge: Bridge, createJobs: (pull: PullSource) => Jobs): Promise<never> {
  const jobs = createJobs(({ id, sizeBytes }) => ({
    sizeBytes,
    read: async (offset, length) => fromBase64(await bridge.readChunk(id, offset, length)),
  }));
  while (true) await bridge.finishJob(await outcomeOf(jobs, await bridge.nextJob()));
}

/** Runs inside a hidden page, for as long as the page lives. */
export function useServeJobs(bridge: Bridge, createJobs: (pull: PullSource) => Jobs): void {
  const isServing = useRef(false);
  useEffect(() => {
    // Expo makes new function props at every update, and the first ones keep working.
    if (isServing.current) return;
    isServing.current = true;
    void serveJobs(bridge, createJobs);
  }, [bridge, createJobs]);
}

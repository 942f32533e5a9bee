import { stopIfCancelled } from '../domain/problem';

/** Awaited between steps of long work. It throws once the work is cancelled. */
export type Breathe = () => Promise<void>;

const SLICE_MS = 40;
/** Each report of progress costs a render. */
const PROGRESS_MS = 150;

/** Work runs on the thread that draws the screen, so it stands aside for a moment at intervals. */
export function breather(signal: AbortSignal | undefined, onPause: () => void): Breathe {
  let sliceStart = performance.now();
  let shownAt = sliceStart;
  return async () => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      if (performance.now() - shownAt >= PROGRESS_MS) {
        shownAt = performance.now();
        onPause();
      }
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    stopIfCancelled(signal);
  };
}

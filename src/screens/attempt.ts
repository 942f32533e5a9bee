import { useCallback } from 'react';
import { isProblem, Problem } from '../domain/problem';
import type { Wording } from '../ui/dialog-host';
import { useDialogs } from '../ui/dialogs';

export function wordingOf(error: unknown): Wording {
  if (error instanceof Problem) return { title: error.message, detail: error.detail };
  const cause = error instanceof Error ? error.message : String(error);
  return { title: 'Something went wrong', detail: `Try again. The cause was: ${cause}` };
}

export type Attempt = (work: () => Promise<unknown>) => Promise<void>;

/** Runs what the user asked for, and tells them if it fails. */
export function useAttempt(): Attempt {
  const { tell } = useDialogs();
  return useCallback(
    async (work) => {
      try {
        await work();
      } catch (error) {
        if (!isProblem(error, 'cancelled')) void tell(wordingOf(error));
      }
    },
    [tell],
  );
}

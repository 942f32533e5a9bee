import { useMemo } from 'react';
import { countOf } from '../../domain/text';
import type { PickedFile } from '../../platform/pickers/types';
import { useBackupActions } from '../../queries/backups';
import { useDialogs } from '../../ui/dialogs';
import { useProgressDialog } from '../../ui/progress-dialog';
import { useAttempt } from '../attempt';

interface Backups {
  /** One project, or with null everything. */
  backUp(projectId: string | null): Promise<void>;
  /** It releases the file. */
  restore(pick: () => Promise<PickedFile | null>): Promise<void>;
}

export function useBackups(): Backups {
  const actions = useBackupActions();
  const withProgress = useProgressDialog();
  const { tell } = useDialogs();
  const attempt = useAttempt();

  return useMemo(
    () => ({
      backUp: (projectId) =>
        attempt(async () => {
          await actions.share(
            await withProgress('Backing up', (watcher) => actions.write(projectId, watcher)),
          );
        }),

      restore: (pick) =>
        attempt(async () => {
          const file = await pick();
          if (!file) return;
          const restoring = withProgress('Restoring', (watcher) => actions.restore(file, watcher));
          const { projectCount, copyCount } = await restoring.finally(() => file.release());
          await tell({
            title: `Restored ${countOf(projectCount, 'project')}`,
            detail:
              copyCount > 0
                ? 'Whatever was already here is unchanged, and has come back as a copy.'
                : undefined,
          });
        }),
    }),
    [actions, withProgress, tell, attempt],
  );
}

import { useMemo } from 'react';
import { countOf } from '../../domain/text';
import type { PickedFile } from '../../platform/pickers/types';
import { useBackupActions } from '../../queries/backups';
import { useDevice } from '../../queries/services';
import { useDialogs } from '../../ui/dialogs';
import { useProgressDialog } from '../../ui/progress-dialog';
import { useAttempt } from '../attempt';

const WAS_IT_SENT = {
  title: 'Did you save or send the backup?',
  detail: 'The phone doesn’t tell the app, and only a backup that is kept somewhere else counts.',
  action: 'Yes',
  cancel: 'No',
  tone: 'main',
  isFirm: true,
} as const;

const STILL_HELD = {
  detail:
    'Your last backup may still be on its way, so the app holds that zip a little longer. If it has arrived, you can remove it now.',
  action: 'Remove it now',
  cancel: 'OK',
};

interface Backups {
  /** One project, or with null everything. */
  backUp(projectId: string | null): Promise<void>;
  /** It releases the file. */
  restore(pick: () => Promise<PickedFile | null>): Promise<void>;
  /** Says so, and offers to remove a backup that the app still holds. */
  tellAllDeleted(): Promise<void>;
}

export function useBackups(): Backups {
  const actions = useBackupActions();
  const withProgress = useProgressDialog();
  const { sharing } = useDevice();
  const { confirm, tell } = useDialogs();
  const attempt = useAttempt();

  return useMemo(
    () => ({
      backUp: (projectId) =>
        attempt(async () => {
          await actions.share(
            await withProgress('Backing up', (watcher) => actions.write(projectId, watcher)),
            () => confirm(WAS_IT_SENT),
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

      async tellAllDeleted() {
        const title = 'All data deleted';
        if ((await sharing.clearHandedOver('old')) === 0) await tell({ title });
        else if (await confirm({ title, ...STILL_HELD })) await sharing.clearHandedOver('all');
      },
    }),
    [actions, sharing, withProgress, confirm, tell, attempt],
  );
}

import { useMemo } from 'react';
import { sourceOf } from '../domain/bytes';
import type { Restored } from '../exchange/restore-backup';
import type { Watcher, WrittenBackup } from '../exchange/write-backup';
import type { PickedFile } from '../platform/pickers/types';
import type { OutgoingFile } from '../platform/sharing/types';
import type { Device } from '../platform/types';
import { useServices } from './services';
import { useRefillSettingsForm } from './settings';
import { useChange } from './stored';

const ZIP = { mimeType: 'application/zip' };

interface BackupActions {
  /** One project, or with null everything. */
  write(projectId: string | null, watcher: Watcher): Promise<WrittenBackup>;
  /** Its projects count as backed up only if it was sent. */
  share(backup: WrittenBackup, askIfSent: () => Promise<boolean>): Promise<void>;
  isBackup(file: PickedFile): Promise<boolean>;
  restore(file: PickedFile, watcher: Watcher): Promise<Restored>;
  addSample(): Promise<unknown>;
}

export function useBackupActions(): BackupActions {
  const { store, device } = useServices();
  const change = useChange();
  const refillSettingsForm = useRefillSettingsForm();
  return useMemo(() => {
    const { files, sharing } = device;
    return {
      async write(projectId, watcher) {
        const { writeBackup } = await import('./backup-engine');
        return writeBackup({ store, files, now: new Date() }, projectId, watcher);
      },
      async share({ key, name, projectIds, createdAt }, askIfSent) {
        if (!(await sharing.handOver({ ...ZIP, key, name }, askIfSent))) return;
        await change(() => store.markBackedUp(projectIds, createdAt));
      },
      isBackup: async (file) => (await import('./backup-engine')).isBackup(file),
      async addSample() {
        const [{ restoreBackup }, bytes] = await Promise.all([
          import('./backup-engine'),
          device.readSample(),
        ]);
        return change(() => restoreBackup({ store, files }, sourceOf(bytes)));
      },
      async restore(file, watcher) {
        const { restoreBackup } = await import('./backup-engine');
        const restored = await change(() => restoreBackup({ store, files }, file, watcher));
        await refillSettingsForm();
        return restored;
      },
    };
  }, [store, device, change, refillSettingsForm]);
}

export async function rescueFiles(device: Device, watcher: Watcher): Promise<OutgoingFile> {
  const { writeRescue } = await import('./backup-engine');
  return { ...ZIP, key: await writeRescue(device, watcher), name: 'Defect Checklist files.zip' };
}

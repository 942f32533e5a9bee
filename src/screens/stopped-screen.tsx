import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isProblem } from '../domain/problem';
import type { Device } from '../platform/types';
import { rescueFiles } from '../queries/backups';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useProgressDialog } from '../ui/progress-dialog';
import { useAttempt, wordingOf } from './attempt';

interface Props {
  error: unknown;
  retry: string;
  /** Given while the database is closed, so that its files can be exported. */
  device?: Device;
  onRetry(takeOver: boolean): void;
}

/** Shown when the app cannot start or go on. */
export function StoppedScreen({ error, retry, device, onRetry }: Props): ReactElement {
  const withProgress = useProgressDialog();
  const attempt = useAttempt();
  const elsewhere = isProblem(error, 'open-elsewhere');
  const isUnusable = isProblem(error, 'database-newer') || isProblem(error, 'database-damaged');

  async function exportFiles(device: Device): Promise<void> {
    const zip = await withProgress('Gathering your files', (watcher) =>
      rescueFiles(device, watcher),
    );
    // Nothing records this export, so there is no need to ask whether it was sent.
    await device.sharing.handOver(zip, async () => true);
  }

  return (
    <View role="main" style={{ flex: 1 }}>
      <EmptyState icon={elsewhere ? 'plans' : 'warning'} {...wordingOf(error)}>
        {isUnusable && device && (
          <Button
            label="Export the files"
            icon="share"
            tone="main"
            onPress={() => attempt(() => exportFiles(device))}
          />
        )}
        <Button
          label={elsewhere ? 'Use it here' : retry}
          tone={isUnusable ? 'outline' : 'main'}
          onPress={() => onRetry(elsewhere)}
        />
      </EmptyState>
    </View>
  );
}

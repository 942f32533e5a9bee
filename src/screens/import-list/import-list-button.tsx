import type { ReactElement } from 'react';
import { useArrivals } from '../../queries/arrivals';
import { useDevice } from '../../queries/services';
import { IconButton } from '../../ui/icon-button';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';

export function ImportListButton({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { pickers } = useDevice();
  const { arrivals } = useArrivals();
  const attempt = useAttempt();

  async function pick(): Promise<void> {
    const file = await pickers.pickFile();
    if (!file) return;
    arrivals.clear();
    arrivals.add(file);
    navigation.navigate('ImportList', { projectId });
  }

  return <IconButton label="Import a list" icon="upload" onPress={() => attempt(pick)} />;
}

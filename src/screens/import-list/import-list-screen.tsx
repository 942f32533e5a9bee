import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ListedItem, OpenList } from '../../domain/list-import';
import { countOf } from '../../domain/text';
import type { PickedFile } from '../../platform/pickers/types';
import { useArrivals } from '../../queries/arrivals';
import { useListImport } from '../../queries/list-import';
import { useProject } from '../../queries/projects';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import type { Wording } from '../../ui/dialog-host';
import { EmptyState } from '../../ui/empty-state';
import { Waiting } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import { useAttempt, wordingOf } from '../attempt';
import type { ScreenProps } from '../routes';
import { ListReview } from './list-review';

const INVITATION: Wording = {
  title: 'Bring in a list',
  detail: 'Choose a CSV or XLSX file. You can check its columns before anything is added.',
};

interface Reading {
  fileName: string;
  list?: OpenList;
  refusal?: Wording;
}

export function ImportListScreen({ route, navigation }: ScreenProps<'ImportList'>): ReactElement {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const { pickers } = useDevice();
  const { open, add } = useListImport(projectId);
  const attempt = useAttempt();
  const [reading, setReading] = useState<Reading | null>(null);
  const isBusy = !!reading && !reading.list && !reading.refusal;

  async function read(file: PickedFile | null | undefined): Promise<void> {
    if (!file) return;
    const fileName = file.name;
    setReading({ fileName });
    try {
      setReading({ fileName, list: await open(file) });
    } catch (error) {
      setReading({ fileName, refusal: wordingOf(error) });
    }
  }

  const { waiting, arrivals } = useArrivals();
  const isReady = useIsFocused() && !isBusy;
  const takeArrival = useEffectEvent(() => attempt(async () => read(arrivals.take())));
  useEffect(() => {
    if (waiting && isReady) void takeArrival();
  }, [waiting, isReady]);

  async function importItems(items: ListedItem[]): Promise<void> {
    await add(items);
    AccessibilityInfo.announceForAccessibility(`Imported ${countOf(items.length, 'item')}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!project) return <Absent what="project" found={project} />;
  const header = { title: 'Import a list', subtitle: reading?.fileName };
  if (isBusy || waiting) {
    return (
      <Screen fixed {...header}>
        <Waiting label="Reading the list" />
      </Screen>
    );
  }
  if (reading?.list) {
    return (
      <ListReview
        header={header}
        kind={project.kind}
        list={reading.list}
        onImport={(items) => attempt(() => importItems(items))}
      />
    );
  }
  return (
    <Screen
      fixed
      {...header}
      footer={
        <Button
          label="Choose a file"
          icon="upload"
          tone="main"
          onPress={() => attempt(async () => read(await pickers.pickFile()))}
        />
      }
    >
      <EmptyState
        icon={reading ? 'warning' : 'spreadsheet'}
        {...(reading?.refusal ?? INVITATION)}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useSettingsActions, useSettingsForForm, useStorageIsKept } from '../../queries/settings';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useBackups } from '../backup/backups';
import { useAppNavigation } from '../routes';
import { SettingsForm } from './settings-form';

export function SettingsScreen(): ReactElement {
  const { settings, version } = useSettingsForForm();
  const storageIsKept = useStorageIsKept();
  const { deleteAllData } = useSettingsActions();
  const { prompt } = useDialogs();
  const { backUp, tellAllDeleted } = useBackups();
  const navigation = useAppNavigation();
  const attempt = useAttempt();

  async function askToDeleteAll(): Promise<void> {
    const typed = await prompt(
      {
        title: 'Delete all data?',
        detail: 'Every project, plan, photo and report goes for good, and so do these settings.',
        action: 'Delete everything',
        tone: 'danger',
      },
      [
        {
          label: 'Type DELETE to confirm',
          check: (text) =>
            text.trim().toUpperCase() === 'DELETE' ? undefined : 'Type DELETE first.',
        },
      ],
    );
    if (typed === null) return;
    await deleteAllData();
    await tellAllDeleted();
  }

  return (
    <Screen tab title="Settings">
      {settings && <SettingsForm key={version} stored={settings} />}
      <SectionTape>On site</SectionTape>
      <Row
        label="Suggested titles"
        detail="One-tap defects, each with its trade"
        icon="list"
        onPress={() => navigation.navigate('Suggestions')}
      />
      <Row
        label="Room templates"
        detail="What a rental record checks in each room"
        icon="checklist"
        onPress={() => navigation.navigate('RoomTemplates')}
      />
      <SectionTape>Your data</SectionTape>
      <Stack padded>
        <Text colour="faint">
          Everything is kept on this device. Back it all up to one zip file, and keep that somewhere
          else.
        </Text>
        {!storageIsKept && (
          <Notice
            warning
            message="This browser may clear the app’s data when the device is short of space."
            detail="Installing the app from the browser’s menu usually stops that. Back up often."
          />
        )}
        <Button label="Back up" icon="backUp" onPress={() => backUp(null)} />
        <Button
          label="Delete all data"
          icon="delete"
          tone="danger"
          onPress={() => attempt(askToDeleteAll)}
        />
      </Stack>
    </Screen>
  );
}

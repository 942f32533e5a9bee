import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { linesOf, type RoomOutline } from '../../domain/checklist';
import { useTemplateActions, useTemplates } from '../../queries/room-templates';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { RemovableRow } from '../../ui/removable-row';
import { Screen } from '../../ui/screen';
import { UndoBar, type Undoable } from '../../ui/undo-bar';
import { useAttempt } from '../attempt';
import type { ScreenProps } from '../routes';

export function RoomTemplatesScreen({ navigation }: ScreenProps<'RoomTemplates'>): ReactElement {
  const templates = useTemplates();
  const { edit, reset } = useTemplateActions();
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const [last, setLast] = useState<Undoable | null>(null);

  async function remove(template: RoomOutline): Promise<void> {
    const setHidden = (isHidden: boolean): Promise<void> => edit([{ ...template, isHidden }]);
    await setHidden(true);
    setLast({ message: 'Template removed', undo: () => attempt(() => setHidden(false)) });
  }

  async function askToReset(): Promise<void> {
    const detail = 'Your own templates go, and the built-in ones come back as they were.';
    if (await confirm({ title: 'Reset the templates?', detail, action: 'Reset' })) await reset();
  }

  return (
    <Screen
      fixed
      title="Room templates"
      subtitle="For a rental record’s new rooms"
      actions={<Button label="Reset" tone="plain" onPress={() => attempt(askToReset)} />}
      footer={
        <Button
          label="New template"
          icon="add"
          tone="main"
          onPress={() => navigation.navigate('RoomTemplate')}
        />
      }
    >
      <ScrollView>
        {templates?.length === 0 && (
          <EmptyState icon="checklist" title="No templates" detail="Add your own, or reset them." />
        )}
        {templates?.map((template) => (
          <RemovableRow
            key={template.name}
            label={template.name}
            detail={linesOf(template.parts).join(', ')}
            onPress={() => navigation.navigate('RoomTemplate', { name: template.name })}
            onRemove={() => attempt(() => remove(template))}
          />
        ))}
      </ScrollView>
      <UndoBar last={last} onDone={() => setLast(null)} />
    </Screen>
  );
}

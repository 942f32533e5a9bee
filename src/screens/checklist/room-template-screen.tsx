import type { ReactElement } from 'react';
import { named } from '../../domain/checklist';
import { NEW_TEMPLATE } from '../../domain/room-templates';
import { useTemplateActions, useTemplates } from '../../queries/room-templates';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';
import { OutlineForm } from './outline-form';

export function RoomTemplateScreen({ route }: ScreenProps<'RoomTemplate'>): ReactElement {
  const templates = useTemplates();
  const { edit } = useTemplateActions();
  if (!templates) return <Absent what="room" found={templates} />;

  const old = named(templates, route.params?.name ?? '');
  const replaced = old ? [{ ...old, isHidden: true }] : [];
  return (
    <OutlineForm
      title={route.params ? 'Edit template' : 'New template'}
      initial={old ?? NEW_TEMPLATE}
      others={templates.filter((other) => other !== old)}
      hint="Rooms that are already in a checklist stay as they are."
      onSave={(outline) => edit([...replaced, { ...outline, isHidden: false }])}
    />
  );
}

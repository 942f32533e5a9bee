import type { ReactElement } from 'react';
import { roomIn } from '../../domain/checklist';
import { useChecklist, useRoomActions } from '../../queries/checklist';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';
import { OutlineForm } from './outline-form';

export function EditRoomScreen({ route }: ScreenProps<'EditRoom'>): ReactElement {
  const { projectId, roomId } = route.params;
  const { edit } = useRoomActions(projectId, roomId);
  const checklist = useChecklist(projectId);
  const room = checklist && roomIn(checklist, roomId);
  if (!room) return <Absent what="room" found={checklist && null} />;

  return (
    <OutlineForm
      title="Edit room"
      initial={{ name: room.name, parts: room.parts.map(({ name }) => name).join('\n') }}
      others={checklist.rooms.filter((other) => other !== room)}
      hint="A part that you remove or rename loses its answer. Its items stay in the room."
      onSave={edit}
    />
  );
}

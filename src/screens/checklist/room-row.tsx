import type { ReactElement } from 'react';
import { progressOf } from '../../domain/checklist';
import type { RoomState } from '../../domain/room-states';
import { useRoomActions } from '../../queries/checklist';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/icon-button';
import { RowFrame } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { describeRoom, ProgressIcon } from './progress';

interface Props {
  projectId: string;
  state: RoomState;
  isFirst: boolean;
  isLast: boolean;
}

export function RoomRow({ projectId, state, isFirst, isLast }: Props): ReactElement {
  const { room, isDone } = state;
  const navigation = useAppNavigation();
  const { move, remove } = useRoomActions(projectId, room.id);
  const { choose, confirm } = useDialogs();
  const attempt = useAttempt();
  const place = { projectId, roomId: room.id };

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: `Delete “${room.name}”?`,
      detail:
        'This visit’s answers, note and overview photos go with it. Its items stay in the list.',
      action: 'Delete',
    });
    if (sure) await remove();
  }

  async function showOptions(): Promise<void> {
    const choice = await choose<'edit' | -1 | 1 | 'delete'>({ title: room.name }, [
      { label: 'Edit room', value: 'edit', icon: 'edit' },
      !isFirst && { label: 'Move up', value: -1, icon: 'collapse' },
      !isLast && { label: 'Move down', value: 1, icon: 'expand' },
      { label: 'Delete room', value: 'delete', icon: 'delete', tone: 'danger' },
    ]);
    if (choice === 'edit') navigation.navigate('EditRoom', place);
    else if (choice === 'delete') await askToDelete();
    else if (choice) await move(choice);
  }

  return (
    <RowFrame
      label={room.name}
      hint={describeRoom(state)}
      onPress={() => navigation.navigate('Room', place)}
      after={
        <IconButton
          label={`Options for ${room.name}`}
          icon="more"
          colour="faint"
          onPress={() => attempt(showOptions)}
        />
      }
    >
      <ProgressIcon isDone={isDone} isFaulty={progressOf([room]).faulty > 0} />
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {room.name}
        </Text>
        <Text variant="note" colour="faint">
          {describeRoom(state)}
        </Text>
      </Stack>
    </RowFrame>
  );
}

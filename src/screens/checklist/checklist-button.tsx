import type { ReactElement } from 'react';
import { useRoomStates } from '../../queries/checklist';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useAppNavigation } from '../routes';
import { describeRooms } from './progress';

/** The main action of a rental record's home screen. */
export function ChecklistButton({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const rooms = useRoomStates(projectId);
  return (
    <>
      {rooms.length > 0 && (
        <Text variant="note" colour="faint" centred>
          {describeRooms(rooms)}
        </Text>
      )}
      <Button
        label="Open checklist"
        icon="checklist"
        tone="main"
        onPress={() => navigation.navigate('Checklist', { projectId })}
      />
    </>
  );
}

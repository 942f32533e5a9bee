import type { ReactElement } from 'react';
import { progressOf } from '../../domain/checklist';
import { READINGS_TITLE } from '../../domain/readings';
import { useChecklist, useRoomStates } from '../../queries/checklist';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';
import { describeRooms } from './progress';
import { RoomPicker } from './room-picker';
import { RoomRow } from './room-row';

export function ChecklistScreen({ route, navigation }: ScreenProps<'Checklist'>): ReactElement {
  const { projectId } = route.params;
  const checklist = useChecklist(projectId);
  const states = useRoomStates(projectId);
  if (!checklist) return <Absent what="project" found={checklist} />;

  const { rooms, readings } = checklist;
  if (rooms.length === 0) return <RoomPicker isFirst projectId={projectId} />;

  const next = states.find(({ isDone }) => !isDone)?.room;
  const verb = progressOf(rooms).inspected === 0 ? 'Start' : 'Continue';
  const recorded = readings.filter(({ value }) => value !== '').length;
  return (
    <Screen
      title="Checklist"
      subtitle={describeRooms(states)}
      actions={
        <Button
          label="Add rooms"
          tone="plain"
          onPress={() => navigation.navigate('AddRooms', { projectId })}
        />
      }
      footer={
        next ? (
          <Button
            label={`${verb} with ${next.name}`}
            tone="main"
            onPress={() => navigation.navigate('Room', { projectId, roomId: next.id })}
          />
        ) : (
          <Button
            label="Create report"
            icon="report"
            tone="main"
            onPress={() => navigation.navigate('Report', { projectId })}
          />
        )
      }
    >
      {states.map((state, index) => (
        <RoomRow
          key={state.room.id}
          projectId={projectId}
          state={state}
          isFirst={index === 0}
          isLast={index === rooms.length - 1}
        />
      ))}
      <Row
        label={READINGS_TITLE}
        detail={`${recorded} of ${readings.length} recorded`}
        icon="meter"
        onPress={() => navigation.navigate('Readings', { projectId })}
      />
    </Screen>
  );
}

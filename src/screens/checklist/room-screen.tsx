import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  progressOf,
  roomIn,
  roomNoteSchema,
  type Checklist,
  type Room,
} from '../../domain/checklist';
import { verdictToOffer, type Verdict } from '../../domain/room-answers';
import { useCheckedItems, useChecklist, useRoomActions } from '../../queries/checklist';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { GUTTER } from '../../ui/theme';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import { useAppNavigation, type ScreenProps } from '../routes';
import { OverviewPhotos } from './overview-photos';
import { RoomParts } from './room-parts';
import { SavedField } from './saved-field';

interface Props {
  projectId: string;
  checklist: Checklist;
  room: Room;
}

function RoomView({ projectId, checklist, room }: Props): ReactElement {
  const navigation = useAppNavigation();
  const items = useCheckedItems(projectId, room.name);
  const actions = useRoomActions(projectId, room.id);
  const { feel } = useDevice();
  const attempt = useAttempt();
  const [last, setLast] = useState<{ undo(): Promise<void> }>();
  if (!items) return <Screen fixed title={room.name} />;

  const { rooms } = checklist;
  const index = rooms.indexOf(room);
  const next = rooms[index + 1];
  const earlier = roomIn(checklist.earlier, room.id);
  const { total, inspected } = progressOf([room]);
  const offered = last ? undefined : verdictToOffer(room, earlier, items);
  const isUntouched =
    inspected === 0 &&
    items.every(({ finding }) => finding === 'unchecked' || finding === 'closed');
  const labels: Record<Verdict, string> = {
    fine: isUntouched ? 'All fine' : 'The rest is fine',
    same: isUntouched ? 'Same as at entry' : 'The rest as at entry',
  };
  const forget = (): void => setLast(undefined);

  async function answerRest(verdict: Verdict): Promise<void> {
    setLast({ undo: await actions.answerRest(verdict) });
    feel('tap');
  }

  function edit(): void {
    forget();
    navigation.navigate('EditRoom', { projectId, roomId: room.id });
  }

  function goOn(): void {
    if (next) navigation.replace('Room', { projectId, roomId: next.id });
    else navigation.replace('Readings', { projectId });
  }

  return (
    <Screen
      title={room.name}
      subtitle={`Room ${index + 1} of ${rooms.length} · ${inspected} of ${total} inspected`}
      actions={<IconButton label="Edit room" icon="edit" onPress={edit} />}
      footer={
        <Stack across gap={8}>
          {offered && (
            <Button
              grow
              label={labels[offered]}
              tone="main"
              onPress={() => attempt(() => answerRest(offered))}
            />
          )}
          {last && (
            <Button
              grow
              label="Undo"
              icon="undo"
              onPress={() => attempt(() => last.undo().then(forget))}
            />
          )}
          <Button
            grow={!offered}
            label={next ? 'Next room' : 'Meters'}
            tone={offered ? 'outline' : 'main'}
            onPress={goOn}
          />
        </Stack>
      }
    >
      <SectionTape>Overview photos</SectionTape>
      <OverviewPhotos
        projectId={projectId}
        roomId={room.id}
        checklist={checklist}
        advice="Take each wall, the floor and the ceiling, even if nothing is wrong."
      />
      <RoomParts
        {...{ projectId, room, earlier, items }}
        isLaterVisit={checklist.earlier !== null}
        onAnswer={forget}
      />
      <View style={styles.note}>
        <SavedField
          multiline
          label="Room note"
          hint={earlier?.note && `At entry: ${earlier.note}`}
          initial={room.note}
          schema={roomNoteSchema}
          onSave={actions.setNote}
        />
      </View>
    </Screen>
  );
}

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactElement {
  const { projectId, roomId } = route.params;
  const checklist = useChecklist(projectId);
  const room = checklist && roomIn(checklist, roomId);
  if (!room) return <Absent what="room" found={checklist && null} />;
  return <RoomView key={roomId} {...{ projectId, checklist, room }} />;
}

const styles = StyleSheet.create({ note: { padding: GUTTER, paddingTop: 0 } });

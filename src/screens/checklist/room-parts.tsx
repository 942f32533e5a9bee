import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeFaults,
  itemsIn,
  locationOf,
  named,
  toggled,
  type Fault,
  type Part,
  type Room,
} from '../../domain/checklist';
import { titleFor, type CheckedItem } from '../../domain/room-answers';
import { useRoomActions } from '../../queries/checklist';
import { useItemActions } from '../../queries/items';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { PartRow } from './part-row';
import { RoomItem } from './room-item';

interface Props {
  projectId: string;
  room: Room;
  earlier: Room | undefined;
  items: CheckedItem[];
  isLaterVisit: boolean;
  onAnswer(): void;
}

/** Each part with its answer and its items, and then the room's other items. */
export function RoomParts(props: Props): ReactElement {
  const { projectId, room, earlier, items, isLaterVisit, onAnswer } = props;
  const navigation = useAppNavigation();
  const { answer } = useRoomActions(projectId, room.id);
  const { newId } = useItemActions();
  const { feel } = useDevice();
  const attempt = useAttempt();
  const { byPart, others } = itemsIn(room, items);

  function startItem(part?: Part): void {
    if (!navigation.isFocused()) return;
    const words = part
      ? { title: titleFor(part), locationNote: locationOf(room, part) }
      : { locationNote: room.name };
    navigation.push('ItemEditor', {
      projectId,
      roomId: room.id,
      itemId: newId(),
      isNew: true,
      camera: true,
      ...words,
    });
  }

  async function tap(
    { name, faults }: Part,
    own: CheckedItem[],
    fault: Fault | null,
  ): Promise<void> {
    const known = [...(faults ?? []), ...(named(earlier?.parts, name)?.faults ?? [])];
    const hasNewItem = own.some(
      ({ finding, notedOn, status }) => finding === 'new' || (notedOn && status === 'open'),
    );
    feel('tap');
    onAnswer();
    await answer({ name, faults: toggled(faults, fault) });
    if (fault && !known.includes(fault) && !hasNewItem) startItem({ name, faults: [fault] });
  }

  const rowsOf = (some: CheckedItem[]): ReactElement[] =>
    some.map((item) => <RoomItem key={item.id} {...{ projectId, item, isLaterVisit }} />);

  return (
    <>
      <SectionTape>Condition</SectionTape>
      <View style={styles.advice}>
        <Text variant="note" colour="faint">
          Fine means clean, undamaged and working. Tap a fault to photograph it.
        </Text>
      </View>
      {room.parts.map((part, index) => {
        const own = byPart[index]!;
        const was = named(earlier?.parts, part.name);
        const more = own.length > 0 ? 'Add another item' : 'Add item';
        return (
          <PartRow
            key={part.name}
            part={part}
            earlier={was && `At entry: ${describeFaults(was.faults).toLowerCase()}`}
            onTap={(fault) => attempt(() => tap(part, own, fault))}
          >
            {rowsOf(own)}
            {!!part.faults?.length && (
              <Touchable
                label={`${part.name}: ${more}`}
                onPress={() => startItem(part)}
                style={styles.more}
              >
                <Icon name="add" colour="accent" size={20} />
                <Text variant="label" colour="accent">
                  {more}
                </Text>
              </Touchable>
            )}
          </PartRow>
        );
      })}
      <Stack padded gap={12}>
        {rowsOf(others)}
        <Button label="Add item" icon="add" onPress={() => startItem()} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  advice: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  more: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -8 },
});

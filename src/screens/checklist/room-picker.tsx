import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ROOMS } from '../../domain/checklist';
import { USUAL_HOME } from '../../domain/room-templates';
import { countOf } from '../../domain/text';
import { useChecklistActions } from '../../queries/checklist';
import { useTemplates } from '../../queries/room-templates';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER, useTheme } from '../../ui/theme';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';

interface CountProps {
  name: string;
  count: number;
  onChange(count: number): void;
}

function CountRow({ name, count, onChange }: CountProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = count > 0 ? theme.wash : theme.surface;
  return (
    <View style={[styles.row, { backgroundColor, borderColor: theme.rule }]}>
      <Stack grow>
        <Text variant="strong">{name}</Text>
      </Stack>
      <IconButton
        label={`${name}: one fewer`}
        icon="fewer"
        colour="accent"
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <View aria-live="polite" style={styles.count}>
        <Text variant="strong" colour={count > 0 ? 'ink' : 'faint'} centred>
          {count}
        </Text>
      </View>
      <IconButton
        label={`${name}: one more`}
        icon="add"
        colour="accent"
        disabled={count === MAX_ROOMS}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}

interface Props {
  projectId: string;
  /** The checklist is empty, so the rooms of a usual home start chosen. */
  isFirst?: boolean;
  onAdded?(): void;
}

export function RoomPicker({ projectId, isFirst, onAdded }: Props): ReactElement {
  const navigation = useAppNavigation();
  const templates = useTemplates() ?? [];
  const { addRooms } = useChecklistActions(projectId);
  const attempt = useAttempt();
  const [counts, setCounts] = useState(new Map(isFirst ? Object.entries(USUAL_HOME) : []));
  const chosen = templates.flatMap((template) =>
    Array.from({ length: counts.get(template.name) ?? 0 }, () => template),
  );

  return (
    <Screen
      title="Add rooms"
      subtitle={isFirst ? 'How many of each does the home have?' : 'How many more of each?'}
      footer={
        <Button
          label={`Add ${countOf(chosen.length, 'room')}`}
          tone="main"
          disabled={chosen.length === 0}
          onPress={() => attempt(() => addRooms(chosen).then(onAdded))}
        />
      }
    >
      {templates.map(({ name }) => (
        <CountRow
          key={name}
          name={name}
          count={counts.get(name) ?? 0}
          onChange={(count) => setCounts(new Map(counts).set(name, count))}
        />
      ))}
      <Row
        label="Room templates"
        detail="Add another kind of room, or change what each one checks"
        icon="checklist"
        onPress={() => navigation.navigate('RoomTemplates')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    paddingLeft: GUTTER,
    borderBottomWidth: 1,
  },
  count: { minWidth: 28 },
});

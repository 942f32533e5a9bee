import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bearing, ReviewLine } from '../../domain/returned-report';
import { Checkbox } from '../../ui/checkbox';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER, useTheme } from '../../ui/theme';

const REMARKS: Record<Bearing, string> = {
  new: '',
  rejected: 'You have seen this answer and turned it down.',
  reopened: 'You have reopened this item since this answer.',
  accepted: 'You have already accepted this.',
  complete: 'This item is already complete.',
  deleted: 'This item has been deleted.',
  absent: 'This item is not in this copy of the project.',
};

interface Props {
  line: ReviewLine;
  isChosen: boolean;
  onChoose(isChosen: boolean): void;
}

export function ReviewRow({ line, isChosen, onChoose }: Props): ReactElement {
  const theme = useTheme();
  const { item, title, note, bearing, claim, isFixed } = line;
  return (
    <View style={[styles.row, { backgroundColor: theme.surface, borderColor: theme.rule }]}>
      {claim ? (
        <Checkbox
          bare
          tone="tape"
          label={`Accept item ${item.number}`}
          checked={isChosen}
          onChange={onChoose}
        />
      ) : (
        <View style={styles.icon}>
          <Icon name={title ? 'check' : 'close'} colour="faint" />
        </View>
      )}
      <View style={styles.words}>
        <Stack gap={2}>
          <Text variant="strong" colour={claim ? 'ink' : 'faint'}>
            {title ? `#${item.number} ${title}` : `Item #${item.number}`}
          </Text>
          {note !== '' && <Text>{note}</Text>}
          {bearing !== 'new' && (
            <Text variant="note" colour="faint">
              {`${isFixed ? 'Ticked' : 'Not ticked'}. ${REMARKS[bearing]}`}
            </Text>
          )}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 60, borderBottomWidth: 1 },
  icon: { width: 56, alignItems: 'center' },
  words: { flex: 1, paddingVertical: 10, paddingRight: GUTTER },
});

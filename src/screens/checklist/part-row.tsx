import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAULT_WORDS, FAULTS, type Fault, type Part } from '../../domain/checklist';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER, useTheme } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { ProgressIcon } from './progress';

interface Props {
  part: Part;
  /** What the entry said of it. */
  earlier?: string;
  /** Its items. */
  children: ReactNode;
  /** With null for "Fine". */
  onTap(fault: Fault | null): void;
}

export function PartRow({ part: { name, faults }, earlier, children, onTap }: Props): ReactElement {
  const theme = useTheme();
  const options = [
    { label: 'Fine', value: null, isOn: faults?.length === 0 },
    ...FAULTS.map((value) => ({
      label: FAULT_WORDS[value].label,
      value,
      isOn: !!faults?.includes(value),
    })),
  ];

  return (
    <View style={[styles.row, { backgroundColor: theme.surface, borderColor: theme.rule }]}>
      <Stack across wrap gap={8}>
        <View style={[styles.half, styles.name]}>
          <ProgressIcon isDone={!!faults} isFaulty={!!faults?.length} />
          <View style={styles.words}>
            <Text variant="strong">{name}</Text>
            {!!earlier && (
              <Text variant="note" colour="faint">
                {earlier}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.half}>
          <ToggleRow subject={name} options={options} onToggle={onTap} />
        </View>
      </Stack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1 },
  // Side by side on a tablet, and one above the other on a phone.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  name: { flexDirection: 'row', gap: 8 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showDay } from '../../domain/dates';
import type { ProjectSummary } from '../../domain/project';
import { statusWord, WORDS } from '../../domain/words';
import { Button } from '../../ui/button';
import { BarText, useIsCramped } from '../../ui/large-text';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CORNER, GUTTER, useTheme } from '../../ui/theme';
import { useTextScale } from '../../ui/type-size';

const COUNTER_COLOURS = { total: 'ink', open: 'red', complete: 'green' } as const;
const LABEL_WIDTHS = { defects: 88, rental: 120 };

/** Longer notes are folded, so that they cannot push the plans off the screen. */
const SHORT_NOTES = /^.{0,80}$/;

export function ProjectHeader({ project }: { project: ProjectSummary }): ReactElement {
  const theme = useTheme();
  const isCramped = useIsCramped();
  const labelWidth = LABEL_WIDTHS[project.kind] * useTextScale();
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && !SHORT_NOTES.test(project.notes);
  const words = WORDS[project.kind];
  const facts = Object.entries({
    [words.address]: project.address,
    [words.client]: project.client,
    [words.preparedBy]: project.preparedBy,
    Inspected: showDay(project.inspectionDate),
    Notes: project.notes,
  }).filter(([, value]) => value !== '');

  return (
    <View style={styles.header}>
      <Stack gap={4}>
        {facts.map(([label, value]) => (
          <View key={label} style={!isCramped && styles.fact}>
            <View style={[styles.label, { minWidth: labelWidth }]}>
              <Text variant="note" colour="faint">
                {label}
              </Text>
            </View>
            <Text numberOfLines={label === 'Notes' && folded ? 2 : undefined}>{value}</Text>
          </View>
        ))}
        {folded && <Button label="Show all notes" tone="plain" onPress={() => setUnfolded(true)} />}
      </Stack>
      <View style={[styles.counters, { backgroundColor: theme.surface, borderColor: theme.rule }]}>
        {(['total', 'open', 'complete'] as const).map((name, index) => (
          <View
            key={name}
            style={[styles.counter, index > 0 && { borderLeftWidth: 1, borderColor: theme.rule }]}
          >
            <BarText>
              <Text variant="display" colour={COUNTER_COLOURS[name]} centred>
                {project.counts[name]}
                <Text
                  variant="label"
                  colour="faint"
                >{`\n${name === 'total' ? name : statusWord(project.kind, name)}`}</Text>
              </Text>
            </BarText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4 },
  fact: { flexDirection: 'row', gap: 8 },
  label: { paddingTop: 2 },
  counters: { flexDirection: 'row', borderWidth: 1, borderRadius: CORNER },
  counter: { flex: 1, paddingTop: 8, paddingBottom: 4 },
});

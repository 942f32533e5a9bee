import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Stack } from './stack';
import { Text } from './text';
import { CORNER, useTheme } from './theme';

interface Props {
  label: string;
  fraction: number;
  onCancel(): void;
}

export function Progress({ label, fraction, onCancel }: Props): ReactElement {
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Stack across>
      <Stack grow gap={8}>
        <Text>{`${label}… ${percent}%`}</Text>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: theme.rule }]}
        >
          <View style={{ flex: 1, width: `${percent}%`, backgroundColor: theme.tape }} />
        </View>
      </Stack>
      <Button label="Cancel" onPress={onCancel} />
    </Stack>
  );
}

/** For work whose length is unknown. */
export function Waiting({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().accent} />
      <Text aria-hidden variant="note" colour="faint" centred>
        {`${label}…`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: CORNER, overflow: 'hidden' },
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 8 },
});

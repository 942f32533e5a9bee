import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClaimedItem } from '../../domain/claim';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { spokenStanding, StandingLines } from './standing-lines';

interface Props {
  item: ClaimedItem;
  onOpen(): void;
  onShow(planId: string): void;
  onConfirm(): unknown;
  onReject(): unknown;
}

export function CheckRow({ item, onOpen, onShow, onConfirm, onReject }: Props): ReactElement {
  const theme = useTheme();
  const { number, title, locationNote, planId } = item;
  const heading = `#${number} ${title}`;
  return (
    <View
      role="group"
      aria-label={`Item ${number}`}
      style={[styles.row, { backgroundColor: theme.surface, borderColor: theme.rule }]}
    >
      <Stack across gap={0}>
        <Touchable
          label={heading}
          accessibilityHint={[locationNote, ...spokenStanding(item)].filter(Boolean).join('. ')}
          onPress={onOpen}
          style={styles.words}
        >
          <Text variant="strong">{heading}</Text>
          {locationNote !== '' && (
            <Text variant="note" colour="faint">
              {locationNote}
            </Text>
          )}
          <StandingLines standing={item} />
        </Touchable>
        {planId !== null && (
          <IconButton
            label="Show on plan"
            icon="pin"
            colour="accent"
            onPress={() => onShow(planId)}
          />
        )}
      </Stack>
      <Stack across wrap gap={8}>
        <Button grow label="Not fixed" icon="close" onPress={onReject} />
        <Button grow label="Confirm fixed" icon="check" onPress={onConfirm} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1 },
  words: { flex: 1, gap: 4, justifyContent: 'center' },
});

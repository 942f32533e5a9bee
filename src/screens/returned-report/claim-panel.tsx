import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../domain/item';
import { useClaimActions, useClaimedItems } from '../../queries/claims';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { CORNER, useTheme } from '../../ui/theme';
import { useAttempt } from '../attempt';
import { StandingLines } from './standing-lines';

interface Props {
  item: Item;
  /** Completes the item, together with whatever else has been changed in its form. */
  onConfirm(): unknown;
}

/** Heads the form of an item that has a flag or a note waiting. */
export function ClaimPanel({ item, onConfirm }: Props): ReactElement | null {
  const theme = useTheme();
  const standing = useClaimedItems(item.projectId)?.get(item.id);
  const { reject } = useClaimActions(item.projectId);
  const attempt = useAttempt();
  const [last, setLast] = useState<{ message: string; undo(): Promise<void> }>();
  const clear = (message: string): Promise<void> =>
    attempt(async () => setLast({ message, undo: await reject(item.id) }));

  if (!standing) {
    if (!last) return null;
    return (
      <Notice
        message={last.message}
        action={<Button label="Undo" tone="plain" onPress={() => attempt(last.undo)} />}
      />
    );
  }
  return (
    <View style={[styles.panel, { backgroundColor: theme.wash }]}>
      <StandingLines standing={standing} />
      {standing.reportedAt ? (
        <Stack across wrap gap={8}>
          <Button grow label="Not fixed" onPress={() => clear('Not fixed. The item stays open.')} />
          <Button grow label="Confirm fixed" onPress={onConfirm} />
        </Stack>
      ) : (
        <Button label="Dismiss note" onPress={() => clear('The note is dismissed.')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 12, padding: 12, borderRadius: CORNER } });

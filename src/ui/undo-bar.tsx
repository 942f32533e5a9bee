import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Floating } from './floating';
import { Text } from './text';
import { GUTTER } from './theme';

export interface Undoable {
  message: string;
  undo(): unknown;
}

const SHOWN_MS = 8000;

interface Props {
  last: Undoable | null;
  /** Holds the bar for as long as this is true. */
  stays?: boolean;
  onDone(): void;
}

/** Floats at the bottom of its parent for a few seconds after a change. */
export function UndoBar({ last, stays, onDone }: Props): ReactElement | null {
  useEffect(() => {
    if (last) AccessibilityInfo.announceForAccessibility(last.message);
  }, [last]);
  useEffect(() => {
    if (!last || stays) return;
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [last, stays, onDone]);

  if (!last) return null;
  return (
    <View style={styles.place}>
      <Floating>
        <View role="status" style={styles.bar}>
          <Text>{last.message}</Text>
          <Button
            label="Undo"
            tone="plain"
            onPress={() => {
              onDone();
              last.undo();
            }}
          />
        </View>
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 12 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
});

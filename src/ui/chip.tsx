import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsCramped } from './large-text';
import { Text } from './text';
import { CORNER, GUTTER, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** Left out for a chip that only does something. */
  selected?: boolean;
  onPress(): void;
}

export function Chip({ label, selected, onPress }: Props): ReactElement {
  const theme = useTheme();
  const maxWidth = useIsCramped() ? 300 : 240;
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.target, { maxWidth }]}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: theme.tape, borderColor: theme.tape }
            : { backgroundColor: theme.surface, borderColor: theme.edge },
        ]}
      >
        <Text variant="label" colour={selected ? 'onTape' : 'ink'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipStrip(props: { children: ReactNode; padded?: boolean }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.strip, props.padded && { paddingHorizontal: GUTTER }]}
      >
        {props.children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap, where all of them should be in view. */
export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { justifyContent: 'center', paddingVertical: 4 },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CORNER,
  },
});

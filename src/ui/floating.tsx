import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarText } from './large-text';
import { Text } from './text';
import { CORNER, FLOATING_SHADOW, useTheme } from './theme';

/** Holds controls that lie over a plan or a photo. */
export function Floating({
  children,
  across,
}: {
  children: ReactNode;
  across?: boolean;
}): ReactElement {
  const backgroundColor = useTheme().surface;
  return (
    <View style={[styles.panel, across && styles.across, { backgroundColor }]}>
      <BarText>{children}</BarText>
    </View>
  );
}

/** Panels at the two ends of a line. Touches between them reach what is underneath. */
export function FloatingBar(props: { children: ReactNode; wrap?: boolean }): ReactElement {
  return <View style={[styles.bar, props.wrap && { flexWrap: 'wrap' }]}>{props.children}</View>;
}

export function FloatingHint({
  children,
  maxLines,
}: {
  children: string;
  maxLines?: number;
}): ReactElement {
  return (
    <View style={styles.hintPlace}>
      <Floating>
        <View role="status" style={styles.hint}>
          <Text centred numberOfLines={maxLines}>
            {children}
          </Text>
        </View>
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: CORNER, boxShadow: FLOATING_SHADOW },
  across: { flexDirection: 'row', alignItems: 'center' },
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: 8, pointerEvents: 'box-none' },
  hintPlace: { alignItems: 'center', pointerEvents: 'none' },
  hint: { paddingHorizontal: 14, paddingVertical: 8 },
});

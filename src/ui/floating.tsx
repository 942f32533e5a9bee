import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, FLOATING_SHADOW, useTheme } from './theme';

/** Holds controls that lie over a plan or a photo. */
export function Floating({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.panel, { backgroundColor: useTheme().surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: CORNER, boxShadow: FLOATING_SHADOW },
});

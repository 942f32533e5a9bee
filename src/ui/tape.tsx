import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from './text';
import { GUTTER, useTheme } from './theme';

const TORN_ENDS = {
  left: 'M7 0H2L4 4L0 8L3 12L1 16L4 20L2 24H7Z',
  right: 'M0 0H6L3 5L6 9L4 13L7 18L3 21L5 24H0Z',
};

function TornEnd({ side }: { side: keyof typeof TORN_ENDS }): ReactElement {
  return (
    <View aria-hidden style={[styles.end, { [side]: -6 }]}>
      <Svg width="100%" height="100%" viewBox="0 0 7 24" preserveAspectRatio="none">
        <Path d={TORN_ENDS[side]} fill={useTheme().tape} />
      </Svg>
    </View>
  );
}

/** A section's name, on a strip of tape. */
export function SectionTape({ children }: { children: string }): ReactElement {
  return (
    <View style={[styles.tape, { backgroundColor: useTheme().tape }]}>
      <TornEnd side="left" />
      <Text role="heading" aria-level={2} variant="label" colour="onTape">
        {children}
      </Text>
      <TornEnd side="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  tape: {
    alignSelf: 'flex-start',
    marginHorizontal: GUTTER + 6,
    marginTop: 16,
    marginBottom: 12,
    paddingHorizontal: 6,
    paddingVertical: 3,
    transform: [{ rotate: '-1deg' }],
  },
  end: { position: 'absolute', top: 0, bottom: 0, width: 7 },
});

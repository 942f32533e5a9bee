import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewProps } from 'react-native';
import { PIN_COLOURS } from '../domain/pin-mark';
import { HEADING_FONT } from '../ui/theme';
import { CLUSTER_SIZE, type Cluster } from './pin-clusters';

/** A white ring with a count, which cannot be taken for a pin and its number. */
export function ClusterFigure({
  cluster,
  style,
  ...viewProps
}: ViewProps & { cluster: Cluster }): ReactElement {
  const borderColor = PIN_COLOURS[cluster.openCount > 0 ? 'open' : 'complete'];
  return (
    <View {...viewProps} style={[styles.ring, { borderColor }, style]}>
      <Text allowFontScaling={false} style={styles.count}>
        {cluster.count}
        <Text style={styles.noun}>{'\npins'}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    justifyContent: 'center',
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    marginLeft: -CLUSTER_SIZE / 2,
    marginTop: -CLUSTER_SIZE / 2,
    borderWidth: 3,
    borderRadius: CLUSTER_SIZE / 2,
    backgroundColor: 'white',
  },
  count: {
    color: '#14202A',
    fontFamily: HEADING_FONT,
    fontSize: 14,
    lineHeight: 13,
    textAlign: 'center',
  },
  noun: { fontSize: 9, lineHeight: 9 },
});

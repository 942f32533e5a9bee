import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './touchable';

interface Props {
  disabled: boolean;
  onPress(): void;
}

export function ShutterButton(props: Props): ReactElement {
  return (
    <Touchable {...props} label="Shutter" style={styles.ring}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 4,
    borderRadius: 38,
    borderColor: 'white',
    backgroundColor: 'black',
  },
  disc: { flex: 1, borderRadius: 30, backgroundColor: 'white' },
});

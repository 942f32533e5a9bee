import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/button';
import { Stack } from '../ui/stack';

interface Props {
  noun: string;
  disabled: boolean;
  onTake(): void;
  onChoose(): void;
}

/** Each is as wide as its label needs, since half of a small phone is too narrow for the second. */
export function PhotoButtons({ noun, disabled, onTake, onChoose }: Props): ReactElement {
  return (
    <Stack across wrap gap={8}>
      <View style={styles.share}>
        <Button label={`Take ${noun}`} icon="camera" disabled={disabled} onPress={onTake} />
      </View>
      <View style={styles.share}>
        <Button label={`Choose ${noun}s`} icon="photos" disabled={disabled} onPress={onChoose} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Finding, Outcome } from '../../domain/visit';
import { Button } from '../../ui/button';

const OUTCOMES: Outcome[] = ['worse', 'same', 'repaired'];

interface Props {
  labels: Record<Finding, string>;
  finding: Finding;
  onChoose(outcome: Outcome): Promise<void>;
}

export function OutcomeButtons({ labels, finding, onChoose }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {OUTCOMES.map((outcome) => (
        <View key={outcome} style={styles.share}>
          <Button
            label={labels[outcome]}
            pressed={outcome === finding}
            onPress={() => onChoose(outcome)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  share: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOMES, type Finding, type Outcome } from '../../domain/visit';
import { Button } from '../../ui/button';

interface Props {
  labels: Record<Finding, string>;
  finding: Finding;
  onChoose(outcome: Outcome): Promise<void>;
}

export function OutcomeButtons({ labels, finding, onChoose }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          grow
          label={labels[outcome]}
          pressed={outcome === finding}
          onPress={() => onChoose(outcome)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isProblem } from '../domain/problem';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { wordingOf } from './attempt';

interface Props {
  error: unknown;
  retry: string;
  onRetry(takeOver: boolean): void;
}

/** Shown when the app cannot start or go on. */
export function StoppedScreen({ error, retry, onRetry }: Props): ReactElement {
  const elsewhere = isProblem(error, 'open-elsewhere');
  return (
    <View role="main" style={{ flex: 1 }}>
      <EmptyState icon={elsewhere ? 'plans' : 'warning'} {...wordingOf(error)}>
        <Button
          label={elsewhere ? 'Use it here' : retry}
          tone="main"
          onPress={() => onRetry(elsewhere)}
        />
      </EmptyState>
    </View>
  );
}

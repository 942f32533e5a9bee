import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../ui/dialogs';
import { Icon } from '../../ui/icon';
import { RowFrame } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** How the row shows it, if not by its label. */
  short?: string;
}

interface Props<Value> {
  /** Something in the file. */
  label: string;
  detail?: string;
  question: string;
  options: Option<Value>[];
  /** What the app makes of it. */
  value: Value;
  isFaint?: boolean;
  onChange(value: Value): void;
}

export function optionsOf<Value extends string>(
  labels: Partial<Record<Value, string>>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value]! }));
}

export function MatchRow<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, detail, question, options, value, isFaint, onChange } = props;
  const { choose } = useDialogs();
  const current = options.find((option) => option.value === value);
  const shown = current?.short ?? current?.label ?? '';

  async function ask(): Promise<void> {
    const answer = await choose(
      { title: question, detail },
      options.map((option) => ({
        label: option.label,
        value: option.value,
        ...(option === current && ({ icon: 'check', tone: 'main' } as const)),
      })),
    );
    if (answer !== null) onChange(answer);
  }

  return (
    <RowFrame label={`${label}: ${shown}`} hint={detail} onPress={ask}>
      <Stack grow gap={0}>
        <Text variant="strong" colour={isFaint ? 'faint' : 'ink'} numberOfLines={2}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="note" colour="faint" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Stack>
      <View style={styles.value}>
        <Text variant="label" colour={isFaint ? 'faint' : 'accent'} numberOfLines={2}>
          {shown}
        </Text>
        <Icon name="expand" colour="faint" size={18} />
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '45%' },
});

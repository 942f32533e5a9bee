import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ALARM_LABELS,
  READING_VALUES,
  showReading,
  usedBetween,
  type Reading,
} from '../../domain/readings';
import { useChecklistActions } from '../../queries/checklist';
import { useDialogs } from '../../ui/dialogs';
import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/stack';
import { TYPE } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { useTextScale } from '../../ui/type-size';
import { useAttempt } from '../attempt';
import { SavedField } from './saved-field';

const INPUTS = {
  meter: { inputMode: 'decimal', placeholder: 'Reading' },
  key: { inputMode: 'numeric', placeholder: 'How many' },
} as const;

interface Props {
  projectId: string;
  reading: Reading;
  earlier: Reading | undefined;
}

export function ReadingRow({ projectId, reading, earlier }: Props): ReactElement {
  const { id, kind, name, value } = reading;
  const { setReading, deleteReading } = useChecklistActions(projectId);
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const labelHeight = TYPE.label.lineHeight * useTextScale();
  const used = earlier && kind === 'meter' && usedBetween(earlier.value, value);
  const hint =
    earlier &&
    `At entry: ${showReading(kind, earlier.value)}${used ? ` · ${used} used since` : ''}`;

  async function remove(): Promise<void> {
    const isBlank = !value && !earlier?.value;
    if (
      isBlank ||
      (await confirm({ title: `Remove “${name}” from this visit?`, action: 'Remove' }))
    ) {
      await deleteReading(id);
    }
  }

  return (
    <View style={styles.row}>
      <Stack grow>
        {kind === 'alarm' ? (
          <Field label={name} hint={hint}>
            <ToggleRow
              subject={name}
              options={Object.entries(ALARM_LABELS).map(([state, label]) => ({
                label,
                value: state,
                isOn: state === value,
              }))}
              onToggle={(state) => attempt(() => setReading(id, state === value ? '' : state))}
            />
          </Field>
        ) : (
          <SavedField
            {...INPUTS[kind]}
            label={name}
            hint={hint}
            initial={value}
            schema={READING_VALUES[kind]}
            onSave={(typed) => setReading(id, typed)}
          />
        )}
      </Stack>
      <View style={[styles.remove, { marginTop: labelHeight + 4 }]}>
        <IconButton
          label={`Remove ${name}`}
          icon="delete"
          colour="faint"
          onPress={() => attempt(remove)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  remove: { marginRight: -12 },
});

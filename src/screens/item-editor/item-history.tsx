import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REPORTED_FIXED } from '../../domain/claim';
import { showDay } from '../../domain/dates';
import type { ProjectKind } from '../../domain/project';
import { FINDING_LABELS } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import { useHistory } from '../../queries/visits';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function ItemHistory({ itemId, kind }: { itemId: string; kind: ProjectKind }): ReactElement {
  const { same, worse } = FINDING_LABELS[kind];
  const words = {
    added: 'Added',
    same: `Checked: ${same.toLowerCase()}`,
    worse: `Checked: ${worse.toLowerCase()}`,
    reported: REPORTED_FIXED,
    noted: 'Note from the trade',
    rejected: 'Found not fixed',
    completed: WORDS[kind].completed,
    reopened: 'Reopened',
  };
  return (
    <Field label="History">
      <View role="list" aria-label="History">
        {useHistory(itemId)?.map(({ day, kind, note }, index) => (
          <View key={index} role="listitem">
            <Stack gap={0}>
              <Text>{`${showDay(day)} · ${words[kind]}`}</Text>
              {note !== '' && (
                <Text variant="note" colour="faint">
                  {note}
                </Text>
              )}
            </Stack>
          </View>
        ))}
      </View>
    </Field>
  );
}

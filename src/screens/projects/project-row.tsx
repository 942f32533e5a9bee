import type { ReactElement, ReactNode } from 'react';
import { showDayOf } from '../../domain/dates';
import { showCounts, type ProjectSummary } from '../../domain/project';
import { statusWord } from '../../domain/words';
import { useIsCramped } from '../../ui/large-text';
import { RowFrame } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

interface Props {
  project: ProjectSummary;
  after?: ReactNode;
  onPress(): void;
}

export function ProjectRow({ project, after, onPress }: Props): ReactElement {
  const { name, kind, address, counts, updatedAt } = project;
  const lines = useIsCramped() ? 2 : 1;
  const updated = `Updated ${showDayOf(updatedAt)}`;
  const openWord = statusWord(kind, 'open');
  const hint = [address, `${counts.open} ${openWord} of ${counts.total}`, updated].join('. ');
  const countColour = counts.open > 0 ? 'red' : counts.total > 0 ? 'green' : 'faint';

  return (
    <RowFrame label={name} hint={hint} after={after} onPress={onPress}>
      <Stack grow gap={2}>
        <Text variant="strong" numberOfLines={2 * lines}>
          {name}
        </Text>
        {address !== '' && (
          <Text colour="faint" numberOfLines={lines}>
            {address}
          </Text>
        )}
        <Stack across wrap gap={8}>
          <Text variant="label" colour={countColour}>
            {showCounts(counts, openWord)}
          </Text>
          <Text variant="note" colour="faint">
            {updated}
          </Text>
        </Stack>
      </Stack>
    </RowFrame>
  );
}

import type { ReactElement } from 'react';
import { REPORTED_FIXED, type Standing } from '../../domain/claim';
import { showDayOf } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { useClaimedItems } from '../../queries/claims';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

function headingOf({ reportedAt, trade }: Standing, isBrief: boolean): string {
  if (!reportedAt) return `Note from ${trade || 'the trade'}`;
  return isBrief
    ? REPORTED_FIXED
    : [REPORTED_FIXED, trade, showDayOf(reportedAt)].filter(Boolean).join(' · ');
}

/** For a screen reader. */
export function spokenStanding(standing: Standing | undefined): string[] {
  return standing ? [headingOf(standing, true), standing.note].filter(Boolean) : [];
}

/** An item's flag and the trade's note. `brief` is for a row of the list. */
export function StandingLines({
  standing,
  brief = false,
}: {
  standing: Standing;
  brief?: boolean;
}): ReactElement {
  return (
    <Stack gap={brief ? 0 : 4}>
      <Stack across gap={4}>
        <Icon name={standing.reportedAt ? 'flag' : 'info'} colour="accent" size={14} />
        <Text variant="label" colour="accent" numberOfLines={brief ? 1 : undefined}>
          {headingOf(standing, brief)}
        </Text>
      </Stack>
      {standing.note !== '' && (
        <Text variant={brief ? 'note' : 'body'} numberOfLines={brief ? 2 : undefined}>
          {standing.note}
        </Text>
      )}
    </Stack>
  );
}

export function ItemStanding({ item }: { item: Item }): ReactElement | null {
  const standing = useClaimedItems(item.projectId)?.get(item.id);
  return standing ? <StandingLines standing={standing} /> : null;
}

import { useCallback, useState, type ReactElement } from 'react';
import { REPORTED_FIXED } from '../../domain/claim';
import { countOf } from '../../domain/text';
import { useClaimActions, useClaimedItems } from '../../queries/claims';
import { useItemActions } from '../../queries/items';
import { EmptyState } from '../../ui/empty-state';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { UndoBar, type Undoable } from '../../ui/undo-bar';
import { useAttempt } from '../attempt';
import type { ScreenProps } from '../routes';
import { CheckRow } from './check-row';

/** The flagged items, to be confirmed or rejected on site. */
export function ReportedFixedScreen({
  route,
  navigation,
}: ScreenProps<'ReportedFixed'>): ReactElement {
  const { projectId } = route.params;
  const claimed = useClaimedItems(projectId);
  const items = claimed && [...claimed.values()].filter(({ reportedAt }) => reportedAt);
  const { setStatus } = useItemActions();
  const { reject } = useClaimActions(projectId);
  const attempt = useAttempt();
  const [last, setLast] = useState<Undoable | null>(null);
  const forgetLast = useCallback(() => setLast(null), []);

  const settle = (message: string, action: () => Promise<() => Promise<void>>): Promise<void> =>
    attempt(async () => {
      const undo = await action();
      setLast({ message, undo: () => attempt(undo) });
    });

  return (
    <Screen
      fixed
      title={REPORTED_FIXED}
      subtitle={items?.length ? `${countOf(items.length, 'item')}, open until you confirm` : ' '}
    >
      {items?.length === 0 ? (
        <EmptyState
          icon="flag"
          title="Nothing left to check"
          detail="Items come here when you accept a report that a trade has ticked and sent back."
        />
      ) : (
        <LongList
          data={items}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: 72 }}
          renderItem={({ item }) => (
            <CheckRow
              item={item}
              onOpen={() => navigation.navigate('ItemEditor', { projectId, itemId: item.id })}
              onShow={(planId) =>
                navigation.navigate('PlanEditor', { projectId, planId, show: item.id })
              }
              onConfirm={() =>
                settle(`Item ${item.number} completed`, () => setStatus(item.id, 'complete'))
              }
              onReject={() => settle(`Item ${item.number} stays open`, () => reject(item.id))}
            />
          )}
        />
      )}
      <UndoBar last={last} onDone={forgetLast} />
    </Screen>
  );
}

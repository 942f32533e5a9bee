import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { STATUS_LABELS, type ItemFilter, type ItemRow, type Status } from '../../domain/item';
import { useClaimedItems } from '../../queries/claims';
import { useItemActions, useItemRows, useTrades } from '../../queries/items';
import { Chip, ChipStrip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/stack';
import { UndoBar, type Undoable } from '../../ui/undo-bar';
import { useAttempt } from '../attempt';
import { ReportedFixedRow } from '../returned-report/reported-fixed-row';
import { useAppNavigation } from '../routes';
import { ItemListRow, type PlanLinks } from './item-list-row';

/** The filters and the list, which a wide window also shows beside the plan. */
export function ItemListPane(props: PlanLinks & { projectId: string }): ReactElement {
  const { projectId, ...planLinks } = props;
  const navigation = useAppNavigation();
  const list = useRef<FlashListRef<ItemRow>>(null);
  const trades = useTrades(projectId);
  const [chosen, setChosen] = useState<ItemFilter>({});
  // A trade goes with its last item, and its chip with it.
  const filter = { ...chosen, trade: trades.find((trade) => trade === chosen.trade) };
  const { rows, loadMore } = useItemRows(projectId, filter);
  const claimed = useClaimedItems(projectId);
  const { setStatus } = useItemActions();
  const attempt = useAttempt();
  const [last, setLast] = useState<Undoable | null>(null);
  const forgetLast = useCallback(() => setLast(null), []);
  const filtered = filter.status !== undefined || filter.trade !== undefined;

  function show(next: ItemFilter): void {
    setChosen(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const tick = (item: ItemRow, status: Status): Promise<void> =>
    attempt(async () => {
      const undo = await setStatus(item.id, status);
      const message = `Item ${item.number} ${status === 'open' ? 'reopened' : 'completed'}`;
      setLast({ message, undo: () => attempt(undo) });
    });

  return (
    <Stack grow gap={4}>
      <ChipStrip padded>
        <Chip label="All" selected={!filtered} onPress={() => show({})} />
        {(['open', 'complete'] as const).map((status) => (
          <Chip
            key={status}
            label={STATUS_LABELS[status]}
            selected={filter.status === status}
            onPress={() =>
              show({ ...filter, status: filter.status === status ? undefined : status })
            }
          />
        ))}
        {trades.map((trade) => (
          <Chip
            key={trade}
            label={trade}
            selected={filter.trade === trade}
            onPress={() => show({ ...filter, trade: filter.trade === trade ? undefined : trade })}
          />
        ))}
      </ChipStrip>
      {rows?.length === 0 ? (
        <EmptyState
          icon="list"
          title={filtered ? 'No items match' : 'No items yet'}
          detail={
            filtered
              ? 'Choose All to see every item.'
              : 'Tap a spot on the plan, or add an item here and place it later.'
          }
        />
      ) : (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={(item) => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: 72 }}
          ListHeaderComponent={<ReportedFixedRow projectId={projectId} />}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          renderItem={({ item }) => (
            <ItemListRow
              {...planLinks}
              item={item}
              standing={claimed?.get(item.id)}
              onOpen={() => navigation.navigate('ItemEditor', { projectId, itemId: item.id })}
              onStatus={(status) => tick(item, status)}
            />
          )}
        />
      )}
      <UndoBar last={last} onDone={forgetLast} />
    </Stack>
  );
}

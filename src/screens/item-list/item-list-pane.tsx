import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ItemEdit, ItemRow, Status } from '../../domain/item';
import { countOf } from '../../domain/text';
import { useClaimedItems } from '../../queries/claims';
import { useItemActions, useItemRows, type Undo } from '../../queries/items';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LongList } from '../../ui/long-list';
import { Stack } from '../../ui/stack';
import { UndoBar, type Undoable } from '../../ui/undo-bar';
import { useAttempt } from '../attempt';
import { ReportedFixedRow } from '../returned-report/reported-fixed-row';
import { describeEdit } from './edit-sheet';
import { ItemListRow, type ItemLinks } from './item-list-row';
import { ListTools } from './list-tools';
import type { ListView } from './list-view';
import type { Selection } from './selection';
import { SelectionBar } from './selection-bar';

interface Props extends ItemLinks {
  view: ListView;
  selection: Selection;
}

/** The filters and the list, which a wide window also shows beside the plan. */
export function ItemListPane({ view, selection, ...links }: Props): ReactElement {
  const { projectId, kind, today, filter, order } = view;
  const list = useRef<FlashListRef<ItemRow>>(null);
  const { rows, loadMore } = useItemRows(projectId, filter, order);
  const claimed = useClaimedItems(projectId);
  const items = useItemActions();
  const { feel } = useDevice();
  const attempt = useAttempt();
  const [last, setLast] = useState<Undoable | null>(null);
  const forgetLast = useCallback(() => setLast(null), []);

  const asked = JSON.stringify([filter, order]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const change = (subject: string, edit: ItemEdit, making: Promise<Undo>): Promise<void> =>
    attempt(async () => {
      const undo = await making;
      setLast({ message: `${subject} ${describeEdit(kind, edit)}`, undo: () => attempt(undo) });
    });
  const tick = ({ id, number }: ItemRow, status: Status): Promise<void> =>
    change(`Item ${number}`, { status }, items.setStatus(id, status));
  const editMany = (ids: string[], edit: ItemEdit): Promise<void> =>
    change(countOf(ids.length, 'item'), edit, items.edit(projectId, ids, edit));

  if (!view.hasItems) {
    return (
      <EmptyState
        icon="list"
        title="No items yet"
        detail="Tap a spot on the plan. Or add items to the list, by hand or from a spreadsheet, and place them later."
      />
    );
  }
  return (
    <Stack grow gap={0}>
      <ListTools view={view} selection={selection} />
      <Stack grow gap={0}>
        {rows?.length === 0 ? (
          <EmptyState
            icon="search"
            title="No items match"
            detail="Try fewer words, or another filter."
          >
            <Button label="Show all items" onPress={() => view.setFilter({})} />
          </EmptyState>
        ) : (
          <LongList
            ref={list}
            data={rows}
            keyExtractor={(item) => item.id}
            contentContainerStyle={{ paddingBottom: 72 }}
            ListHeaderComponent={<ReportedFixedRow projectId={projectId} />}
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            renderItem={({ item }) => (
              <ItemListRow
                {...links}
                item={item}
                kind={kind}
                today={today}
                standing={claimed?.get(item.id)}
                isSelected={selection.picked?.has(item.id)}
                onSelect={() => {
                  if (!selection.isOn) feel('lift');
                  selection.toggle(item.id);
                }}
                onStatus={(status) => tick(item, status)}
              />
            )}
          />
        )}
        <UndoBar last={last} stays={selection.isOn} onDone={forgetLast} />
      </Stack>
      {selection.isOn && <SelectionBar view={view} selection={selection} onEdit={editMany} />}
    </Stack>
  );
}

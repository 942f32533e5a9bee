import type { ReactElement } from 'react';
import type { Item, ItemDraft, Placement } from '../../domain/item';
import { useItemActions } from '../../queries/items';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Stack } from '../../ui/stack';
import { useAppNavigation } from '../routes';

interface Props {
  /** Null for a new item. */
  item: Item | null;
  draft: ItemDraft;
  onSaveThen(leave: () => void): Promise<void>;
  onDelete(): Promise<void>;
}

/** What can be done with an item as a whole. */
export function ItemButtons({ item, draft, onSaveThen, onDelete }: Props): ReactElement {
  const { projectId, itemId, placement } = draft;
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const { newId } = useItemActions();

  function startMove({ planId }: Placement): void {
    navigation.popTo('PlanEditor', { projectId, planId, show: itemId, place: itemId });
  }

  function startCopy(): void {
    const copy = { projectId, copyOf: itemId };
    if (placement) navigation.popTo('PlanEditor', { ...copy, planId: placement.planId });
    else navigation.replace('ItemEditor', { ...copy, itemId: newId(), isNew: true });
  }

  async function askToDelete({ number, earlier }: Item): Promise<void> {
    const sure = await confirm({
      title: `Delete item #${number}?`,
      detail: earlier
        ? 'This visit’s photos go with it. Earlier visits keep the item.'
        : 'Its photos go with it, and its number is not used again.',
      action: 'Delete item',
    });
    if (sure) await onDelete();
  }

  return (
    <Stack across wrap gap={8}>
      {placement && (
        <Button
          grow
          label="Move pin"
          icon="pin"
          onPress={() => onSaveThen(() => startMove(placement))}
        />
      )}
      <Button grow label="Duplicate" icon="duplicate" onPress={() => onSaveThen(startCopy)} />
      {item && (
        <Button grow label="Delete" icon="delete" tone="danger" onPress={() => askToDelete(item)} />
      )}
    </Stack>
  );
}

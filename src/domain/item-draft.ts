import { BLANK_ITEM, type Item, type ItemDraft, type ItemFields } from './item';
import { photosOf } from './photo';

const FIELD_NAMES = Object.keys(BLANK_ITEM) as (keyof ItemFields)[];

export function draftOf(item: Item): ItemDraft {
  const {
    id,
    projectId,
    number,
    placement,
    photos,
    outcome,
    earlier,
    completedAt,
    createdAt,
    updatedAt,
    ...fields
  } = item;
  return { itemId: id, projectId, fields, placement, photos };
}

/** Whether leaving now would lose something that the user typed, chose or photographed. */
export function hasChanges(draft: ItemDraft, saved: ItemDraft): boolean {
  const photosIn = ({ photos }: ItemDraft): string =>
    JSON.stringify(
      [...photosOf(photos, false), ...photosOf(photos, true)].map(({ id, markup }) => [id, markup]),
    );
  return (
    FIELD_NAMES.some((name) => draft.fields[name] !== saved.fields[name]) ||
    photosIn(draft) !== photosIn(saved)
  );
}

/** Whether saving it would leave the item as it is. */
export function isAsSaved(draft: ItemDraft, item: Item): boolean {
  const pinOf = ({ placement }: Pick<Item, 'placement'>): string =>
    [placement?.planId, placement?.at.x, placement?.at.y].join();
  return !hasChanges(draft, draftOf(item)) && pinOf(draft) === pinOf(item);
}

/** The same defect somewhere else: open, without the photos, and in its own pin's room. */
export function copiedFields(item: Item): ItemFields {
  return {
    ...draftOf(item).fields,
    status: 'open',
    closingNote: '',
    ...(item.placement && { locationNote: '' }),
  };
}

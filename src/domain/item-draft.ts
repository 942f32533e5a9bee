import { BLANK_ITEM, type Item, type ItemDraft, type ItemFields } from './item';

const FIELD_NAMES = Object.keys(BLANK_ITEM) as (keyof ItemFields)[];

export function draftOf(item: Item): ItemDraft {
  const { id, projectId, number, placement, photos, completedAt, createdAt, updatedAt, ...fields } =
    item;
  return { itemId: id, projectId, fields, placement, photos };
}

/** Whether leaving now would lose something that the user typed, chose or photographed. */
export function hasChanges(draft: ItemDraft, saved: ItemDraft): boolean {
  const photoIds = ({ photos }: ItemDraft): string => photos.map((photo) => photo.id).join();
  return (
    FIELD_NAMES.some((name) => draft.fields[name] !== saved.fields[name]) ||
    photoIds(draft) !== photoIds(saved)
  );
}

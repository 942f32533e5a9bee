import type { ReactElement } from 'react';
import { point, type Fraction } from '../../domain/coordinates';
import { BLANK_ITEM, type ItemDraft } from '../../domain/item';
import { copiedFields, draftOf } from '../../domain/item-draft';
import { useItemAndDraft, type ItemAndDraft } from '../../queries/item-drafts';
import { Absent } from '../absent';
import type { Routes, ScreenProps } from '../routes';
import { ItemForm } from './item-form';

/** What the form would hold with nothing changed. Null if there is no such item. */
function unchanged(params: Routes['ItemEditor'], { item, draft }: ItemAndDraft): ItemDraft | null {
  const { projectId, itemId, isNew, planId, x = 0, y = 0, title = '', locationNote = '' } = params;
  if (item) return draftOf(item);
  if (!draft && !isNew) return null;
  const placement = planId ? { planId, at: point<Fraction>(x, y) } : null;
  return {
    projectId,
    itemId,
    fields: { ...BLANK_ITEM, title, locationNote },
    placement: draft ? draft.placement : placement,
    photos: [],
  };
}

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { itemId, copyOf, resumed, camera } = route.params;
  const stored = useItemAndDraft(itemId, route.key, copyOf);
  const saved = stored && unchanged(route.params, stored);
  if (!stored || !saved) return <Absent what="item" found={stored && null} />;

  const { item, draft, original } = stored;
  const fresh = original && !item ? { ...saved, fields: copiedFields(original) } : saved;
  return (
    <ItemForm
      item={item}
      saved={saved}
      initial={draft ?? fresh}
      resumed={!!resumed}
      opensCamera={!!camera}
    />
  );
}

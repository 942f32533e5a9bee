import { BLANK_ITEM, type ItemDraft } from '../domain/item';
import { photoOf, PHOTO_COLUMNS, photoRows } from './photos';
import { NO_PLACEMENT, placementColumns, placementOf } from './placement';
import type { Change, Db } from './tables';
import { currentVisitId } from './visits';

export async function getDraft(db: Db, itemId: string): Promise<ItemDraft | null> {
  const draft = await db
    .selectFrom('drafts')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['projectId', 'fieldsJson', 'planId', 'x', 'y'])
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  if (!draft) return null;

  return {
    itemId,
    projectId: draft.projectId,
    fields: { ...BLANK_ITEM, ...JSON.parse(draft.fieldsJson) },
    placement: placementOf(draft),
    photos: await db
      .selectFrom('draftPhotos')
      .select(PHOTO_COLUMNS)
      .where('itemId', '=', itemId)
      .orderBy('sortOrder')
      .execute()
      .then((rows) => rows.map(photoOf)),
  };
}

export async function latestDraft(db: Db): Promise<ItemDraft | null> {
  const latest = await db
    .selectFrom('drafts')
    .select('itemId')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ? getDraft(db, latest.itemId) : null;
}

export async function discardDraft({ db }: Change, itemId: string): Promise<void> {
  await db.deleteFrom('drafts').where('itemId', '=', itemId).execute();
}

/** A draft is not yet a change to its project, so the project's date stays. */
export async function saveDraft(change: Change, draft: ItemDraft): Promise<void> {
  const { db } = change;
  const { itemId } = draft;
  const photos = photoRows({ itemId }, draft.photos);
  const visitId = await currentVisitId(db, draft.projectId);
  const placement = (await placementColumns(db, visitId, draft.placement)) ?? NO_PLACEMENT;

  await discardDraft(change, itemId);
  await db
    .insertInto('drafts')
    .values({ itemId, visitId, fieldsJson: JSON.stringify(draft.fields), ...placement })
    .execute();
  if (photos.length > 0) await db.insertInto('draftPhotos').values(photos).execute();
}

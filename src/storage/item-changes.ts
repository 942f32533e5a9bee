import type { Instant } from '../domain/dates';
import {
  itemFieldsSchema,
  type Item,
  type ItemDraft,
  type Placement,
  type Status,
} from '../domain/item';
import { isAsSaved } from '../domain/item-draft';
import type { Outcome } from '../domain/visit';
import { rejectClaims, restoreClaims } from './claims';
import { discardDraft } from './drafts';
import { spellTrade, writeRecords } from './edit-items';
import { getItem } from './item-queries';
import { photoRows } from './photos';
import { placementColumns } from './placement';
import { found, valid } from './refusals';
import type { Change } from './tables';
import { changeProject } from './visits';

export type StatusState = Pick<Item, 'status' | 'completedAt'>;

interface RecordKey {
  itemId: string;
  visitId: string;
}

function stateAfter(before: StatusState | null, status: Status, now: Instant): StatusState {
  return { status, completedAt: status === 'open' ? null : (before?.completedAt ?? now) };
}

async function numberNewItem({ db, now }: Change, draft: ItemDraft): Promise<number> {
  const { itemId: id, projectId } = draft;
  const { number } = await db
    .updateTable('projects')
    .set((column) => ({ lastItemNumber: column('lastItemNumber', '+', 1) }))
    .where('id', '=', projectId)
    .returning('lastItemNumber as number')
    .executeTakeFirstOrThrow();
  await db.insertInto('items').values({ id, projectId, number, createdAt: now }).execute();
  return number;
}

export async function saveItem(change: Change, draft: ItemDraft): Promise<Item> {
  const { db, now } = change;
  const fields = valid(itemFieldsSchema, draft.fields);
  const before = await getItem(db, draft.itemId);
  const isSame = !!before && isAsSaved({ ...draft, fields }, before);
  const visitId = await changeProject(change, before?.projectId ?? draft.projectId, { isSame });
  const key = { itemId: draft.itemId, visitId };
  const photos = photoRows(key, draft.photos);

  const record = {
    ...fields,
    ...stateAfter(before, fields.status, now),
    ...found(await placementColumns(db, visitId, draft.placement), 'plan'),
    ...(await spellTrade(db, visitId, [draft.itemId], fields.trade)),
    updatedAt: now,
  };
  const number = before?.number ?? (await numberNewItem(change, draft));
  await db
    .insertInto('itemRecords')
    .values({ ...key, ...record, number })
    .onConflict((conflict) => conflict.columns(['itemId', 'visitId']).doUpdateSet(record))
    .execute();

  await db
    .deleteFrom('photos')
    .where((row) => row.and(key))
    .execute();
  if (photos.length > 0) await db.insertInto('photos').values(photos).execute();
  await discardDraft(change, draft.itemId);
  return found(await getItem(db, draft.itemId), 'item');
}

async function changeItem(change: Change, item: Item): Promise<RecordKey> {
  return { itemId: item.id, visitId: await changeProject(change, item.projectId) };
}

async function writeStatus(change: Change, item: Item, state: StatusState): Promise<void> {
  const { itemId, visitId } = await changeItem(change, item);
  const { status, completedAt } = state;
  await writeRecords(change.db, visitId, [{ itemId, status, completedAt, updatedAt: change.now }]);
}

/** Gives the state before, for `restoreItemStatus`. */
export async function setItemStatus(
  change: Change,
  id: string,
  status: Status,
): Promise<StatusState> {
  const item = found(await getItem(change.db, id), 'item');
  await writeStatus(change, item, stateAfter(item, status, change.now));
  return { status: item.status, completedAt: item.completedAt };
}

export async function restoreItemStatus(
  change: Change,
  id: string,
  state: StatusState,
): Promise<void> {
  await writeStatus(change, found(await getItem(change.db, id), 'item'), state);
}

/** A repair completes the item. Any other outcome leaves it open, and rejects a trade's claim. */
export async function setOutcome(
  change: Change,
  id: string,
  outcome: Outcome | null,
): Promise<void> {
  const { db, now } = change;
  const item = found(await getItem(db, id), 'item');
  const key = await changeItem(change, item);
  const { outcomeAt } = await db
    .selectFrom('itemRecords')
    .select('outcomeAt')
    .where((row) => row.and(key))
    .executeTakeFirstOrThrow();
  const isRepaired = outcome === 'repaired';
  const kept = isRepaired ? null : outcome;

  // An outcome that is changed takes its rejection back with it, which needs the item open.
  if (!isRepaired) await setItemStatus(change, id, 'open');
  if (outcomeAt) await restoreClaims(change, item.projectId, id, outcomeAt);
  if (isRepaired) await setItemStatus(change, id, 'complete');
  if (kept) await rejectClaims(change, item.projectId, id);
  await db
    .updateTable('itemRecords')
    .set({ outcome: kept, outcomeAt: kept && now })
    .where((row) => row.and(key))
    .execute();
}

/** Moves the pin of the item's draft too. */
export async function placeItem(
  change: Change,
  id: string,
  placement: Placement | null,
): Promise<void> {
  const { db, now } = change;
  const key = await changeItem(change, found(await getItem(db, id), 'item'));
  const columns = found(await placementColumns(db, key.visitId, placement), 'plan');
  await db
    .updateTable('itemRecords')
    .set({ ...columns, updatedAt: now })
    .where((row) => row.and(key))
    .execute();
  await db
    .updateTable('drafts')
    .set(columns)
    .where((row) => row.and(key))
    .execute();
}

export async function deleteItem(change: Change, id: string): Promise<void> {
  const item = await getItem(change.db, id);
  if (!item) return discardDraft(change, id);
  const key = await changeItem(change, item);
  await change.db
    .deleteFrom('itemRecords')
    .where((row) => row.and(key))
    .execute();
}

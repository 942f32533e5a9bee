import { noonOf, type CalendarDay, type Instant } from '../domain/dates';
import { itemFieldsSchema } from '../domain/item';
import type { ItemLikeness, ListedItem } from '../domain/list-import';
import { foldName } from '../domain/text';
import { insertMany } from './insert-many';
import { listTrades } from './item-queries';
import { valid } from './refusals';
import type { Change, Db } from './tables';
import { changeProject, currentVisitOf } from './visits';

export function listLikenesses(db: Db, projectId: string): Promise<ItemLikeness[]> {
  return db
    .selectFrom('itemRecords')
    .select(['title', 'description', 'locationNote'])
    .where('visitId', '=', currentVisitOf(projectId))
    .execute();
}

/** Numbers them in order, without pins. A trade takes the spelling that the project has, or its first. */
export async function addItems(
  change: Change,
  projectId: string,
  listed: readonly ListedItem[],
): Promise<void> {
  const { db, now, newId } = change;
  if (listed.length === 0) return;
  const visitId = await changeProject(change, projectId);
  const { lastItemNumber } = await db
    .updateTable('projects')
    .set((column) => ({ lastItemNumber: column('lastItemNumber', '+', listed.length) }))
    .where('id', '=', projectId)
    .returning('lastItemNumber')
    .executeTakeFirstOrThrow();

  const firstNumber = lastItemNumber - listed.length + 1;
  const spellings = new Map(
    (await listTrades(db, projectId)).map((trade) => [foldName(trade), trade]),
  );
  const instantOf = (day: CalendarDay | null): Instant => (day ? noonOf(day).toISOString() : now);

  // In order, so that each page of an index is written once.
  const ids = listed.map(() => newId()).sort();
  const items = listed.map(({ createdOn }, index) => ({
    id: ids[index],
    projectId,
    number: firstNumber + index,
    createdAt: instantOf(createdOn),
  }));
  const records = listed.map((item, index) => {
    const fields = valid(itemFieldsSchema, item);
    const foldedTrade = foldName(fields.trade);
    if (!spellings.has(foldedTrade)) spellings.set(foldedTrade, fields.trade);
    return {
      ...fields,
      itemId: ids[index],
      visitId,
      number: firstNumber + index,
      trade: spellings.get(foldedTrade),
      foldedTrade,
      completedAt: fields.status === 'complete' ? instantOf(item.completedOn) : null,
      updatedAt: now,
    };
  });
  await insertMany(db, 'items', items);
  await insertMany(db, 'itemRecords', records);
}

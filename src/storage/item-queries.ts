import { sql, type Expression } from 'kysely';
import { point } from '../domain/coordinates';
import type { Item, Pin } from '../domain/item';
import type { Photo } from '../domain/photo';
import { earlierItems } from './earlier-visits';
import { photoOf, PHOTO_COLUMNS } from './photos';
import { placementOf } from './placement';
import type { Db } from './tables';
import { isVisit, currentVisitOf } from './visits';

export const LISTED_COLUMNS = [
  'itemRecords.itemId as id',
  'itemRecords.number',
  'title',
  'locationNote',
  'trade',
  'priority',
  'dueDate',
  'status',
  'planId',
  'x',
  'y',
] as const;

/** For a `where` clause. */
export function isOneOf(itemIds: readonly string[]): Expression<boolean> {
  return sql`itemId in (select value from json_each(${JSON.stringify(itemIds)}))`;
}

async function selectItems(
  db: Db,
  column: 'items.id' | 'items.projectId',
  value: string,
  visitId?: string,
): Promise<Item[]> {
  const records = db
    .selectFrom('items')
    .innerJoin('visits', 'visits.projectId', 'items.projectId')
    .innerJoin('itemRecords', (join) =>
      join.onRef('itemRecords.itemId', '=', 'items.id').onRef('visitId', '=', 'visits.id'),
    )
    .where(column, '=', value)
    .where(isVisit(visitId));

  const rows = await records
    .select(LISTED_COLUMNS)
    .select(['items.projectId', 'description', 'completedAt', 'createdAt', 'updatedAt'])
    .select(['outcome', 'closingNote'])
    .orderBy('items.number')
    .execute();
  const photoRows = await db
    .selectFrom('photos')
    .select(['itemId', ...PHOTO_COLUMNS])
    .where(sql<boolean>`(itemId, visitId) in ${records.select(['itemId', 'visitId'])}`)
    .orderBy('sortOrder')
    .execute();

  const photos = new Map<string, Photo[]>(rows.map(({ id }) => [id, []]));
  for (const { itemId, ...photo } of photoRows) photos.get(itemId)!.push(photoOf(photo));

  if (!rows[0]) return [];
  const itemIds = column === 'items.id' ? [value] : undefined;
  const earlier = await earlierItems(db, rows[0].projectId, { visitId, itemIds });
  return rows.map(({ planId, x, y, ...item }) => ({
    ...item,
    ...(earlier.has(item.id) && { earlier: earlier.get(item.id) }),
    placement: placementOf({ planId, x, y }),
    photos: photos.get(item.id)!,
  }));
}

export async function getItem(db: Db, id: string): Promise<Item | null> {
  return (await selectItems(db, 'items.id', id))[0] ?? null;
}

export function allItems(db: Db, projectId: string, visitId?: string): Promise<Item[]> {
  return selectItems(db, 'items.projectId', projectId, visitId);
}

/** Hops along the index from each trade to the next, where `distinct` would read every item. */
export async function listTrades(db: Db, projectId: string): Promise<string[]> {
  const visit = currentVisitOf(projectId);
  const { rows } = await sql<{ trade: string }>`
    with recursive hops (folded) as (
      select ''
      union all
      select (select min(foldedTrade) from itemRecords where visitId = ${visit} and foldedTrade > folded)
      from hops where folded is not null
    )
    select (select trade from itemRecords where visitId = ${visit} and foldedTrade = folded) as trade
    from hops where folded <> ''`.execute(db);
  return rows.map(({ trade }) => trade).sort(new Intl.Collator().compare);
}

export async function listPins(db: Db, planId: string): Promise<Pin[]> {
  const rows = await db
    .selectFrom('itemRecords')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['itemId', 'itemRecords.number', 'status', 'x', 'y'])
    .where('planId', '=', planId)
    .where(isVisit())
    .orderBy('itemRecords.number')
    .execute();
  return rows.map(({ x, y, ...pin }) => ({ ...pin, at: point(x!, y!) }));
}

import { sql } from 'kysely';
import type { EarlierItem, Item } from '../domain/item';
import { groupItems } from '../domain/report-choice';
import { foldName } from '../domain/text';
import { findingOf, type Stop } from '../domain/visit';
import { PHOTO_COLUMNS, photoOf } from './photos';
import type { Db } from './tables';
import { currentVisitOf } from './visits';

/** By the item's id: how it stood at the visit before this one. Without `itemId`, for every item. */
export async function earlierItems(
  db: Db,
  projectId: string,
  visitNumber: number,
  itemId?: string,
): Promise<Map<string, EarlierItem>> {
  const earlier = new Map<string, EarlierItem>();
  if (visitNumber === 1) return earlier;
  const records = db
    .selectFrom('visits')
    .innerJoin('itemRecords', 'itemRecords.visitId', 'visits.id')
    .where('projectId', '=', projectId)
    .$if(itemId !== undefined, (query) => query.where('itemRecords.itemId', '=', itemId!));

  const rows = await records
    .select(['itemId', 'title', 'description', 'status'])
    .where('visits.number', '=', visitNumber - 1)
    .execute();
  for (const { itemId, ...item } of rows) earlier.set(itemId, { ...item, photos: [] });

  const photos = await records
    .innerJoin('photos', (join) =>
      join
        .onRef('photos.itemId', '=', 'itemRecords.itemId')
        .onRef('photos.visitId', '=', 'visits.id'),
    )
    .select(PHOTO_COLUMNS.map((column) => `photos.${column}` as const))
    .select(['photos.itemId', 'photos.visitId', 'inspectionDate'])
    .where('visits.number', '<', visitNumber)
    .orderBy('visits.number', 'desc')
    .orderBy('sortOrder')
    .execute();
  const latestVisits = new Map<string, string>();
  for (const { itemId, visitId, inspectionDate, ...photo } of photos) {
    if (!latestVisits.has(itemId)) latestVisits.set(itemId, visitId);
    if (latestVisits.get(itemId) !== visitId) continue;
    earlier.get(itemId)?.photos.push({ ...photoOf(photo), visitDay: inspectionDate });
  }
  return earlier;
}

/** What a walk-through visits, room by room: those of a checklist first, in its order. */
export async function listStops(db: Db, projectId: string): Promise<Stop[]> {
  const { rows } = await sql<Pick<Item, 'id' | 'locationNote' | 'trade' | 'status' | 'outcome'>>`
    select now.itemId as id, now.locationNote, now.trade, now.status, now.outcome
    from visits as visit
      join visits as last on last.projectId = visit.projectId and last.number = visit.number - 1
      join itemRecords as was on was.visitId = last.id and was.status = 'open'
      join itemRecords as now on now.itemId = was.itemId and now.visitId = visit.id
    where visit.id = ${currentVisitOf(projectId)}
    order by now.number`.execute(db);
  const rooms = await db
    .selectFrom('checklistRooms')
    .select(['name', 'sortOrder'])
    .where('visitId', '=', currentVisitOf(projectId))
    .execute();
  const places = new Map(rooms.map(({ name, sortOrder }) => [foldName(name), sortOrder]));
  const placeOf = (name: string): number => places.get(foldName(name)) ?? Number.MAX_SAFE_INTEGER;
  return groupItems(rows, 'room')
    .sort((a, b) => placeOf(a.name) - placeOf(b.name))
    .flatMap(({ items }) => items)
    .map(({ id, locationNote, ...state }) => ({
      id,
      locationNote,
      finding: findingOf({ ...state, earlier: { status: 'open' } }),
    }));
}

export function removedItems(
  db: Db,
  earlierId: string,
  visitId: string,
): Promise<{ number: number }[]> {
  const numbersAt = (id: string) =>
    db.selectFrom('itemRecords').select('number').where('visitId', '=', id);
  return numbersAt(earlierId).except(numbersAt(visitId)).orderBy('number').execute();
}

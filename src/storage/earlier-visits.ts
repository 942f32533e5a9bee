import { sql, type Expression } from 'kysely';
import type { EarlierItem, Item } from '../domain/item';
import { groupItems } from '../domain/report-choice';
import { foldName } from '../domain/text';
import { outcomeOf, type Stop } from '../domain/visit';
import { PHOTO_COLUMNS, photoOf } from './photos';
import type { Db } from './tables';
import { getComparedVisit, type ComparedVisit } from './visits';

/** The ids of the baseline and of any visits between it and this one. */
function visitsSince(projectId: string, { visit, baseline }: ComparedVisit): Expression<string> {
  return sql`(select id from visits where projectId = ${projectId}
    and number >= ${(baseline ?? visit).number} and number < ${visit.number})`;
}

/** By the item's id. For the open visit and every item, unless others are named. */
export async function earlierItems(
  db: Db,
  projectId: string,
  { visitId, itemIds }: { visitId?: string; itemIds?: readonly string[] },
): Promise<Map<string, EarlierItem>> {
  const earlier = new Map<string, EarlierItem>();
  const { visit, baseline } = (await getComparedVisit(db, projectId, visitId)) ?? {};
  if (!visit || !baseline) return earlier;
  // Cross joins make SQLite start from the items, and not from all of a visit's records.
  const atEarlierVisits = db
    .selectFrom('items')
    .crossJoin('visits')
    .where(
      itemIds
        ? sql<boolean>`items.id in (select value from json_each(${JSON.stringify(itemIds)}))`
        : sql<boolean>`items.projectId = ${projectId}`,
    )
    .where('visits.projectId', '=', projectId)
    .where('visits.number', '<', visit.number)
    .where(sql<boolean>`itemId = items.id and visitId = visits.id`)
    .select(['items.id as itemId', 'visits.number', 'inspectionDate']);

  const records = await atEarlierVisits
    .crossJoin('itemRecords')
    .select(['title', 'description', 'status'])
    .where('visits.number', '>=', baseline.number)
    .orderBy(sql`status = 'complete', visits.number`)
    .execute();
  for (const { itemId, number, inspectionDate, ...item } of records) {
    const since = number > baseline.number && { notedOn: inspectionDate };
    if (!earlier.has(itemId)) earlier.set(itemId, { ...item, ...since, photos: [] });
  }

  const photos = await atEarlierVisits
    .crossJoin('photos')
    .select(PHOTO_COLUMNS.map((column) => `photos.${column}` as const))
    .orderBy(sql`isAfter, visits.number, sortOrder`)
    .execute();
  const latest = new Map(photos.map((row) => [`${row.itemId} ${row.isAfter}`, row.number]));
  for (const { itemId, number, inspectionDate, ...photo } of photos) {
    if (number < baseline.number && number !== latest.get(`${itemId} ${photo.isAfter}`)) continue;
    earlier
      .get(itemId)
      ?.photos.push({ ...photoOf(photo), visitDay: inspectionDate, visitNumber: number });
  }
  return earlier;
}

/** What a walk-through visits, room by room: those of a checklist first, in its order. */
export async function listStops(db: Db, projectId: string): Promise<Stop[]> {
  const compared = await getComparedVisit(db, projectId);
  if (!compared?.baseline) return [];
  const visitId = compared.visit.id;
  const { rows } = await sql<Pick<Item, 'id' | 'locationNote' | 'trade' | 'status' | 'outcome'>>`
    select itemId as id, locationNote, trade, status, outcome
    from itemRecords
    where visitId = ${visitId} and itemId in (
      select itemId from itemRecords
      where visitId in ${visitsSince(projectId, compared)} and status = 'open')
    order by number`.execute(db);
  const rooms = await db
    .selectFrom('checklistRooms')
    .select(['name', 'sortOrder'])
    .where('visitId', '=', visitId)
    .execute();
  const places = new Map(rooms.map(({ name, sortOrder }) => [foldName(name), sortOrder]));
  const placeOf = (name: string): number => places.get(foldName(name)) ?? Number.MAX_SAFE_INTEGER;
  return groupItems(rows, 'room')
    .sort((a, b) => placeOf(a.name) - placeOf(b.name))
    .flatMap(({ items }) => items)
    .map(({ id, locationNote, ...state }) => ({
      id,
      locationNote,
      finding: outcomeOf(state),
    }));
}

export function removedItems(
  db: Db,
  projectId: string,
  compared: ComparedVisit,
): Promise<{ number: number }[]> {
  const numbers = db.selectFrom('itemRecords').select('number');
  return numbers
    .where('visitId', 'in', visitsSince(projectId, compared))
    .except(numbers.where('visitId', '=', compared.visit.id))
    .orderBy('number')
    .execute();
}

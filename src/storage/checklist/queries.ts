import { sql } from 'kysely';
import {
  isInRoom,
  type Checklist,
  type Condition,
  type Fault,
  type RoomItem,
} from '../../domain/checklist';
import type { Item } from '../../domain/item';
import type { Photo } from '../../domain/photo';
import type { CheckedItem } from '../../domain/room-answers';
import { findingOf, outcomeOf } from '../../domain/visit';
import { earlierItems } from '../earlier-visits';
import { PHOTO_COLUMNS, photoOf } from '../photos';
import type { Db } from '../tables';
import { currentVisitOf, getComparedVisit } from '../visits';

const OVERVIEW_COLUMNS = PHOTO_COLUMNS.filter((column) => column !== 'isAfter');

export async function conditionAt(db: Db, visitId: string): Promise<Condition> {
  const rooms = await db
    .selectFrom('checklistRooms')
    .select(['id', 'name', 'note'])
    .where('visitId', '=', visitId)
    .orderBy('sortOrder')
    .execute();
  const parts = await db
    .selectFrom('checklistParts')
    .select(['roomId', 'name', 'faults'])
    .where('visitId', '=', visitId)
    .orderBy('sortOrder')
    .execute();
  const readings = await db
    .selectFrom('readings')
    .select(['id', 'kind', 'name', 'value'])
    .where('visitId', '=', visitId)
    .orderBy('sortOrder')
    .execute();
  const photos = await db
    .selectFrom('overviewPhotos')
    .select(['roomId', ...OVERVIEW_COLUMNS])
    .where('visitId', '=', visitId)
    .orderBy('sequence')
    .execute();

  const photosOfRoom = (id: string | null): Photo[] =>
    photos.flatMap(({ roomId, ...row }) => (roomId === id ? photoOf({ ...row, isAfter: 0 }) : []));
  return {
    rooms: rooms.map((room) => ({
      ...room,
      parts: parts
        .filter(({ roomId }) => roomId === room.id)
        .map(({ name, faults }) => ({
          name,
          faults: faults === null ? null : (faults.split(' ').filter(Boolean) as Fault[]),
        })),
      photos: photosOfRoom(room.id),
    })),
    readings,
    readingPhotos: photosOfRoom(null),
  };
}

/** Of the open visit, unless another is named. Null if there is no such project or visit. */
export async function getChecklist(
  db: Db,
  projectId: string,
  visitId?: string,
): Promise<Checklist | null> {
  const { visit, baseline } = (await getComparedVisit(db, projectId, visitId)) ?? {};
  if (!visit) return null;
  return {
    ...(await conditionAt(db, visit.id)),
    earlier: baseline ? await conditionAt(db, baseline.id) : null,
  };
}

export function listRoomItems(db: Db, projectId: string): Promise<RoomItem[]> {
  return db
    .selectFrom('itemRecords')
    .select(['itemId as id', 'number', 'title', 'locationNote', 'status'])
    .where('visitId', '=', currentVisitOf(projectId))
    .where('locationNote', '<>', '')
    .orderBy('number')
    .execute();
}

type CheckedRow = RoomItem & Pick<CheckedItem, 'thumbnailKey'> & Pick<Item, 'outcome'>;

/** The items of the room with this name, in the open visit. */
export async function listCheckedItems(
  db: Db,
  projectId: string,
  name: string,
): Promise<CheckedItem[]> {
  const locations = await db
    .selectFrom('itemRecords')
    .select('locationNote')
    .distinct()
    .where('visitId', '=', currentVisitOf(projectId))
    .execute();
  const inRoom = locations.flatMap((row) => (isInRoom(row, name) ? row.locationNote : []));
  const { rows } = await sql<CheckedRow>`
    select now.itemId as id, now.number, now.title, now.locationNote, now.status, now.outcome,
      (select thumbnailKey from photos where itemId = now.itemId and visitId = now.visitId
        order by sortOrder limit 1) as thumbnailKey
    from itemRecords as now
    where now.visitId = ${currentVisitOf(projectId)}
      and now.locationNote in (select value from json_each(${JSON.stringify(inRoom)}))
    order by now.number`.execute(db);
  const earlier = await earlierItems(db, projectId, { itemIds: rows.map(({ id }) => id) });
  return rows.map(({ outcome, ...item }) => {
    const was = earlier.get(item.id);
    const isAsked = was?.status === 'open';
    const state = { ...item, outcome, earlier: was };
    return {
      ...item,
      isAsked,
      finding: isAsked ? outcomeOf(state) : findingOf(state),
      notedOn: was?.notedOn,
      earlierThumbnailKey: was?.photos[0]?.thumbnailKey ?? null,
    };
  });
}

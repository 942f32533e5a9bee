import type { Checklist, Condition, Fault, RoomItem } from '../../domain/checklist';
import type { Photo } from '../../domain/photo';
import { PHOTO_COLUMNS, photoOf } from '../photos';
import type { Db } from '../tables';
import { currentVisitOf, listVisits } from '../visits';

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
  const visits = await listVisits(db, projectId);
  const index = visitId ? visits.findIndex(({ id }) => id === visitId) : visits.length - 1;
  const [visit, before] = [visits[index], visits[index - 1]];
  if (!visit) return null;
  return {
    ...(await conditionAt(db, visit.id)),
    earlier: before ? await conditionAt(db, before.id) : null,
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

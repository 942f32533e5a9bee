import { sql } from 'kysely';
import {
  FAULTS,
  itemsIn,
  linesOf,
  MAX_ROOMS,
  named,
  numberedNames,
  roomIn,
  roomNoteSchema,
  roomOutlineSchema,
  type Faults,
  type Part,
  type Room,
  type RoomOutline,
} from '../../domain/checklist';
import { itemFieldsSchema } from '../../domain/item';
import { moveBy } from '../../domain/order';
import { Problem } from '../../domain/problem';
import { USUAL_READINGS } from '../../domain/readings';
import { roomOf } from '../../domain/report-choice';
import { found, valid } from '../refusals';
import type { Change, Db } from '../tables';
import { changeProject, currentVisitId } from '../visits';
import { conditionAt, listRoomItems } from './queries';
import { addReading } from './readings';

const columnOf = (faults: Faults): string | null =>
  faults && FAULTS.filter((fault) => faults.includes(fault)).join(' ');

/** The room in the open visit, with the others. */
async function changeRoom(
  change: Change,
  projectId: string,
  roomId: string,
  isSame?: (room: Room) => boolean,
): Promise<{ visitId: string; room: Room; rooms: Room[] }> {
  const condition = await conditionAt(change.db, await currentVisitId(change.db, projectId));
  const room = found(roomIn(condition, roomId), 'room');
  const visitId = await changeProject(change, projectId, { isSame: isSame?.(room) });
  return { visitId, room, rooms: condition.rooms };
}

async function insertParts(db: Db, visitId: string, roomId: string, parts: Part[]): Promise<void> {
  const rows = parts.map(({ name, faults }, sortOrder) => ({
    visitId,
    roomId,
    name,
    faults: columnOf(faults),
    sortOrder,
  }));
  await db.insertInto('checklistParts').values(rows).execute();
}

/** The first rooms bring the usual meters, keys and alarm with them. */
export async function addRooms(
  change: Change,
  projectId: string,
  wanted: readonly RoomOutline[],
): Promise<void> {
  const { db, newId } = change;
  const outlines = wanted.map((outline) => valid(roomOutlineSchema, outline));
  const visitId = await changeProject(change, projectId);
  const { rooms, readings } = await conditionAt(db, visitId);
  if (rooms.length + outlines.length > MAX_ROOMS) {
    throw new Problem('bad-input', `Maximum ${MAX_ROOMS} rooms.`);
  }

  const [names, taken] = [outlines, rooms].map((some) => some.map(({ name }) => name));
  const sortOrder = sql<number>`(
    select coalesce(max(sortOrder) + 1, 0) from checklistRooms where visitId = ${visitId})`;
  for (const [index, name] of numberedNames(names!, taken!).entries()) {
    const id = newId();
    const parts = linesOf(outlines[index]!.parts).map((name) => ({ name, faults: null }));
    await db
      .insertInto('checklistRooms')
      .values({ visitId, id, name, note: '', sortOrder })
      .execute();
    await insertParts(db, visitId, id, parts);
  }
  if (rooms.length > 0 || readings.length > 0) return;
  for (const reading of USUAL_READINGS) await addReading(change, projectId, reading);
}

/** Parts that stay keep their answers, and the room's items follow it to its new name. */
export async function editRoom(
  change: Change,
  projectId: string,
  roomId: string,
  outline: RoomOutline,
): Promise<void> {
  const { db, now } = change;
  const { name, parts } = valid(roomOutlineSchema, outline);
  const { visitId, room, rooms } = await changeRoom(
    change,
    projectId,
    roomId,
    (was) => was.name === name && was.parts.map((part) => part.name).join('\n') === parts,
  );
  if ((named(rooms, name) ?? room) !== room) {
    throw new Problem('bad-input', `There is already a room called “${name}”.`);
  }

  await db
    .updateTable('checklistRooms')
    .set({ name })
    .where((row) => row.and({ visitId, id: roomId }))
    .execute();
  await db
    .deleteFrom('checklistParts')
    .where((row) => row.and({ visitId, roomId }))
    .execute();
  const kept = linesOf(parts).map((part) => ({
    name: part,
    faults: named(room.parts, part)?.faults ?? null,
  }));
  await insertParts(db, visitId, roomId, kept);

  if (name === room.name) return;
  for (const item of itemsIn({ ...room, parts: [] }, await listRoomItems(db, projectId)).others) {
    const note = item.locationNote.replace(roomOf(item), () => name);
    await db
      .updateTable('itemRecords')
      .set({ locationNote: valid(itemFieldsSchema.shape.locationNote, note), updatedAt: now })
      .where((row) => row.and({ visitId, itemId: item.id }))
      .execute();
  }
}

export async function moveRoom(
  change: Change,
  projectId: string,
  roomId: string,
  step: -1 | 1,
): Promise<void> {
  const { visitId, room, rooms } = await changeRoom(change, projectId, roomId);
  for (const [sortOrder, { id }] of moveBy(rooms, rooms.indexOf(room), step).entries()) {
    await change.db
      .updateTable('checklistRooms')
      .set({ sortOrder })
      .where((row) => row.and({ visitId, id }))
      .execute();
  }
}

/** Its items stay in the list. */
export async function deleteRoom(change: Change, projectId: string, id: string): Promise<void> {
  const visitId = await changeProject(change, projectId);
  await change.db
    .deleteFrom('checklistRooms')
    .where((row) => row.and({ visitId, id }))
    .execute();
}

export async function setRoomNote(
  change: Change,
  projectId: string,
  id: string,
  note: string,
): Promise<void> {
  const { visitId } = await changeRoom(change, projectId, id);
  await change.db
    .updateTable('checklistRooms')
    .set({ note: valid(roomNoteSchema, note) })
    .where((row) => row.and({ visitId, id }))
    .execute();
}

/** Parts that are not named keep their answers. */
export async function answerParts(
  change: Change,
  projectId: string,
  roomId: string,
  answers: readonly Part[],
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  for (const { name, faults } of answers) {
    const answered = await change.db
      .updateTable('checklistParts')
      .set({ faults: columnOf(faults) })
      .where((row) => row.and({ visitId, roomId, name }))
      .returning('name')
      .executeTakeFirst();
    found(answered, 'part');
  }
}

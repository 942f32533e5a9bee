import { named } from '../../domain/checklist';
import { Problem } from '../../domain/problem';
import {
  MAX_READINGS,
  newReadingSchema,
  READING_VALUES,
  type NewReading,
} from '../../domain/readings';
import { found, valid } from '../refusals';
import type { Change } from '../tables';
import { changeProject } from '../visits';

export async function addReading(
  change: Change,
  projectId: string,
  reading: NewReading,
): Promise<void> {
  const { db, newId } = change;
  const { kind, name } = valid(newReadingSchema, reading);
  const visitId = await changeProject(change, projectId);
  const others = await db
    .selectFrom('readings')
    .select(['name', 'sortOrder'])
    .where('visitId', '=', visitId)
    .execute();
  if (named(others, name)) throw new Problem('bad-input', `“${name}” is already there.`);
  if (others.length >= MAX_READINGS) {
    throw new Problem('bad-input', `Maximum ${MAX_READINGS} meters, keys and alarms.`);
  }

  const sortOrder = Math.max(-1, ...others.map((other) => other.sortOrder)) + 1;
  await db
    .insertInto('readings')
    .values({ visitId, id: newId(), kind, name, value: '', sortOrder })
    .execute();
}

export async function setReading(
  change: Change,
  projectId: string,
  id: string,
  value: string,
): Promise<void> {
  const key = { id, visitId: await changeProject(change, projectId) };
  const reading = await change.db
    .selectFrom('readings')
    .select('kind')
    .where((row) => row.and(key))
    .executeTakeFirst();
  await change.db
    .updateTable('readings')
    .set({ value: valid(READING_VALUES[found(reading, 'reading').kind], value) })
    .where((row) => row.and(key))
    .execute();
}

export async function deleteReading(change: Change, projectId: string, id: string): Promise<void> {
  const visitId = await changeProject(change, projectId);
  await change.db
    .deleteFrom('readings')
    .where((row) => row.and({ visitId, id }))
    .execute();
}

import { sql } from 'kysely';
import { visitFieldsSchema, type VisitFields } from '../domain/visit';
import type { SqlValue } from '../platform/database/types';
import { getProject } from './projects';
import { found, valid } from './refusals';
import type { Change, Db, Tables } from './tables';
import { dateProject } from './visits';

/** Copies a visit's rows, with some of their columns set anew. */
async function copyRows(
  db: Db,
  table: keyof Tables,
  fromVisitId: string,
  fresh: { visitId: string } & Record<string, SqlValue>,
): Promise<void> {
  const { rows } = await sql<{
    name: string;
  }>`select name from pragma_table_info(${table})`.execute(db);
  const values = rows.map(({ name }) => (name in fresh ? fresh[name] : sql.ref(name)));
  await sql`
    insert into ${sql.table(table)} (${sql.join(rows.map(({ name }) => sql.ref(name)))})
    select ${sql.join(values)} from ${sql.table(table)} where visitId = ${fromVisitId}`.execute(db);
}

/** Closes the open visit and starts the next. Photos and signatures stay with the closed one. */
export async function startVisit(
  change: Change,
  projectId: string,
  fields: VisitFields,
): Promise<void> {
  const { db, now, newId } = change;
  const next = valid(visitFieldsSchema, fields);
  const closingId = await dateProject(change, projectId);
  const { name, address, client, notes } = found(await getProject(db, projectId), 'project');
  const { number } = await db
    .updateTable('visits')
    .set({
      closedAt: now,
      closedName: name,
      closedAddress: address,
      closedClient: client,
      closedNotes: notes,
    })
    .where('id', '=', closingId)
    .returning('number')
    .executeTakeFirstOrThrow();

  const visitId = newId();
  await db
    .insertInto('visits')
    .values({ ...next, id: visitId, projectId, number: number + 1, startedAt: now })
    .execute();
  await copyRows(db, 'planRevisions', closingId, { visitId });
  await copyRows(db, 'shapes', closingId, { visitId });
  await copyRows(db, 'itemRecords', closingId, { visitId, outcome: null, outcomeAt: null });
  await copyRows(db, 'checklistRooms', closingId, { visitId, note: '' });
  await copyRows(db, 'checklistParts', closingId, { visitId, faults: null });
  await copyRows(db, 'readings', closingId, { visitId, value: '' });

  // A draft goes on in the new visit, without the photos that the closed one holds.
  await db
    .deleteFrom('draftPhotos')
    .where(
      sql<boolean>`exists (
      select 1 from photos
      where visitId = ${closingId} and itemId = draftPhotos.itemId and id = draftPhotos.id)`,
    )
    .execute();
  await db.updateTable('drafts').set({ visitId }).where('visitId', '=', closingId).execute();
}

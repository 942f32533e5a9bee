import { calendarDayOf } from '../domain/dates';
import { signatureFieldsSchema, type Signature, type SignatureFields } from '../domain/signature';
import { valid } from './refusals';
import type { Change, Db } from './tables';
import { currentVisitOf, dateProject } from './visits';

export async function listSignatures(
  db: Db,
  projectId: string,
  visitId?: string,
): Promise<Signature[]> {
  const rows = await db
    .selectFrom('signatures')
    .select(['id', 'name', 'path', 'signedOn', 'party', 'isOutdated'])
    .where('visitId', '=', visitId ?? currentVisitOf(projectId))
    .orderBy('sequence')
    .execute();
  return rows.map(({ isOutdated, ...row }) => ({
    ...row,
    ...(isOutdated === 1 && { isOutdated: true }),
  }));
}

export async function addSignature(
  change: Change,
  projectId: string,
  fields: SignatureFields,
): Promise<void> {
  await change.db
    .insertInto('signatures')
    .values({
      ...valid(signatureFieldsSchema, fields),
      id: change.newId(),
      visitId: await dateProject(change, projectId),
      signedOn: calendarDayOf(new Date(change.now)),
    })
    .execute();
}

export async function deleteSignature(
  change: Change,
  projectId: string,
  id: string,
): Promise<void> {
  const visitId = await dateProject(change, projectId);
  await change.db
    .deleteFrom('signatures')
    .where((row) => row.and({ id, visitId }))
    .execute();
}

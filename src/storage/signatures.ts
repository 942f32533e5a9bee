import { calendarDayOf } from '../domain/dates';
import { signatureFieldsSchema, type Signature, type SignatureFields } from '../domain/signature';
import { valid } from './refusals';
import type { Change, Db } from './tables';
import { changeProject, currentVisitOf } from './visits';

export function listSignatures(db: Db, projectId: string, visitId?: string): Promise<Signature[]> {
  return db
    .selectFrom('signatures')
    .select(['id', 'name', 'path', 'signedOn', 'party'])
    .where('visitId', '=', visitId ?? currentVisitOf(projectId))
    .orderBy('sequence')
    .execute();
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
      visitId: await changeProject(change, projectId),
      signedOn: calendarDayOf(new Date(change.now)),
    })
    .execute();
}

export async function deleteSignature(
  change: Change,
  projectId: string,
  id: string,
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  await change.db
    .deleteFrom('signatures')
    .where((row) => row.and({ id, visitId }))
    .execute();
}

import { sql, type Expression } from 'kysely';
import type { Visit } from '../domain/visit';
import { found } from './refusals';
import type { Change, Db } from './tables';

/** For a `where` clause. It matches nothing if the project has been deleted. */
export function currentVisitOf(projectId: string): Expression<string> {
  return sql`(select id from visits where projectId = ${projectId} and closedAt is null)`;
}

/** For a query that joins `visits`: this one, or else whichever is open. */
export function isVisit(visitId?: string): Expression<boolean> {
  return visitId === undefined ? sql`visits.closedAt is null` : sql`visits.id = ${visitId}`;
}

function selectVisits(db: Db, projectId: string) {
  return db
    .selectFrom('visits')
    .select(['id', 'number', 'inspectionDate', 'preparedBy', 'closedAt'])
    .where('projectId', '=', projectId);
}

/** From the first. The last is the open one. */
export function listVisits(db: Db, projectId: string): Promise<Visit[]> {
  return selectVisits(db, projectId).orderBy('number').execute();
}

export interface ComparedVisit {
  visit: Visit;
  /** What it is set against: a rental record's entry, or else the visit before. */
  baseline: Visit | null;
}

/** The open visit, unless another is named. Null if there is no such project or visit. */
export async function getComparedVisit(
  db: Db,
  projectId: string,
  visitId?: string,
): Promise<ComparedVisit | null> {
  const visits = selectVisits(db, projectId);
  const visit = await visits.where(isVisit(visitId)).executeTakeFirst();
  if (!visit) return null;
  if (visit.number === 1) return { visit, baseline: null };
  const number = sql<number>`(
    select iif(kind = 'rental', 1, ${visit.number - 1}) from projects where id = ${projectId})`;
  return { visit, baseline: await visits.where('number', '=', number).executeTakeFirstOrThrow() };
}

export async function currentVisitId(db: Db, projectId: string): Promise<string> {
  const visit = await db
    .selectFrom('visits')
    .select('id')
    .where('projectId', '=', projectId)
    .where(isVisit())
    .executeTakeFirst();
  return found(visit, 'project').id;
}

/** For a write that leaves the record as it was signed. Gives the visit to write to. */
export async function dateProject({ db, now }: Change, projectId: string): Promise<string> {
  await db.updateTable('projects').set({ updatedAt: now }).where('id', '=', projectId).execute();
  return currentVisitId(db, projectId);
}

/**
 * Every change to a record starts here: it dates the project, outdates its signatures and gives
 * the visit to write to. `isSame` is for a form that is saved as it was.
 */
export async function changeProject(
  change: Change,
  projectId: string,
  { isSame = false } = {},
): Promise<string> {
  const visitId = await dateProject(change, projectId);
  if (!isSame) await outdateSignatures(change.db, visitId);
  return visitId;
}

export async function outdateSignatures(db: Db, visitId: string): Promise<void> {
  await db
    .updateTable('signatures')
    .set({ isOutdated: 1 })
    .where((row) => row.and({ visitId, isOutdated: 0 }))
    .execute();
}

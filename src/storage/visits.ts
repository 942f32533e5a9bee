import { sql, type Expression } from 'kysely';
import { found } from './refusals';
import type { Change, Db } from './tables';

/** For a `where` clause. It matches nothing if the project has been deleted. */
export function currentVisitOf(projectId: string): Expression<string> {
  return sql`(select id from visits where projectId = ${projectId} and closedAt is null)`;
}

export async function currentVisitId(db: Db, projectId: string): Promise<string> {
  const visit = await db
    .selectFrom('visits')
    .select('id')
    .where('projectId', '=', projectId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return found(visit, 'project').id;
}

/** Every change inside a project starts here: it dates the project and gives the visit to write to. */
export async function changeProject({ db, now }: Change, projectId: string): Promise<string> {
  await db.updateTable('projects').set({ updatedAt: now }).where('id', '=', projectId).execute();
  return currentVisitId(db, projectId);
}

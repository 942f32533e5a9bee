import { Problem } from '../domain/problem';
import { projectFieldsSchema, type ProjectFields, type ProjectSummary } from '../domain/project';
import { found, valid } from './refusals';
import type { Change, Db } from './tables';
import { changeProject, listVisits } from './visits';

async function selectProjects(db: Db, id?: string): Promise<ProjectSummary[]> {
  const rows = await db
    .selectFrom('projects')
    .innerJoin('visits', 'visits.projectId', 'projects.id')
    .select(['projects.id', 'name', 'address', 'client', 'notes', 'createdAt', 'updatedAt'])
    .select(['inspectionDate', 'preparedBy', 'itemCount', 'openCount', 'lastItemNumber'])
    .select(['kind', 'backedUpAt'])
    .where('closedAt', 'is', null)
    .$if(id !== undefined, (query) => query.where('projects.id', '=', id!))
    .orderBy('updatedAt', 'desc')
    .execute();

  return rows.map(({ itemCount, openCount, ...project }) => ({
    ...project,
    counts: { total: itemCount, open: openCount, complete: itemCount - openCount },
  }));
}

/** The last one changed comes first. */
export function listProjects(db: Db): Promise<ProjectSummary[]> {
  return selectProjects(db);
}

export async function getProject(db: Db, id: string): Promise<ProjectSummary | null> {
  return (await selectProjects(db, id))[0] ?? null;
}

export async function createProject(
  { db, now, newId }: Change,
  fields: ProjectFields,
): Promise<string> {
  const { inspectionDate, preparedBy, ...project } = valid(projectFieldsSchema, fields);
  const id = newId();
  await db
    .insertInto('projects')
    .values({ ...project, id, createdAt: now, updatedAt: now })
    .execute();
  await db
    .insertInto('visits')
    .values({ id: newId(), projectId: id, inspectionDate, preparedBy, startedAt: now })
    .execute();
  return id;
}

export async function updateProject(
  change: Change,
  id: string,
  fields: ProjectFields,
): Promise<void> {
  const given = valid(projectFieldsSchema, fields);
  const { inspectionDate, preparedBy, ...project } = given;
  const before = found(await getProject(change.db, id), 'project');
  const { kind } = before;
  const isSame = JSON.stringify({ ...before, ...given }) === JSON.stringify(before);
  const visitId = await changeProject(change, id, { isSame });
  // The kind decides what a closed visit's report says.
  if ((project.kind ?? kind) !== kind && (await listVisits(change.db, id)).length > 1) {
    throw new Problem('bad-input', 'A project keeps its kind once a visit has been closed.');
  }
  await change.db.updateTable('projects').set(project).where('id', '=', id).execute();
  await change.db
    .updateTable('visits')
    .set({ inspectionDate, preparedBy })
    .where('id', '=', visitId)
    .execute();
}

export async function deleteProject({ db }: Change, id: string): Promise<void> {
  await db.deleteFrom('projects').where('id', '=', id).execute();
}

import type { Project } from '../domain/project';
import type { ProjectSnapshot, ReportExport } from '../domain/report';
import type { Visit } from '../domain/visit';
import { shownAs } from '../domain/words';
import { getChecklist } from './checklist/queries';
import { removedItems } from './earlier-visits';
import { allItems } from './item-queries';
import { getLogo } from './logo';
import { listPlans } from './plans';
import { getProject } from './projects';
import { found } from './refusals';
import { getSettings } from './settings';
import { listShapes } from './sketches';
import { listSignatures } from './signatures';
import type { Change, Db } from './tables';
import { dateProject, getComparedVisit } from './visits';

export type NewExport = Omit<ReportExport, 'id' | 'createdAt'>;

/** The project's text is that of the day when the visit was closed. */
async function projectAt(db: Db, projectId: string, visit: Visit): Promise<Project> {
  const { counts, lastItemNumber, backedUpAt, ...project } = found(
    await getProject(db, projectId),
    'project',
  );
  const closed = await db
    .selectFrom('visits')
    .select([
      'closedName as name',
      'closedAddress as address',
      'closedClient as client',
      'closedNotes as notes',
    ])
    .where('id', '=', visit.id)
    .where('closedName', 'is not', null)
    .$castTo<Pick<Project, 'name' | 'address' | 'client' | 'notes'>>()
    .executeTakeFirst();
  return {
    ...project,
    ...closed,
    inspectionDate: visit.inspectionDate,
    preparedBy: visit.preparedBy,
  };
}

/** Of the open visit, unless another is named. */
export async function snapshot(
  db: Db,
  projectId: string,
  visitId?: string,
): Promise<ProjectSnapshot> {
  const compared = found(await getComparedVisit(db, projectId, visitId), 'project');
  const { visit, baseline } = compared;
  const plans = await listPlans(db, projectId, visit.id);
  const shapes: ProjectSnapshot['shapes'] = {};
  for (const { id } of plans) shapes[id] = await listShapes(db, id, visit.id);
  const settings = await getSettings(db);
  const project = await projectAt(db, projectId, visit);
  const checklist = project.kind === 'rental' && (await getChecklist(db, projectId, visit.id));
  return {
    project,
    ...(checklist && { checklist }),
    visit,
    baseline,
    removedItems: await removedItems(db, projectId, compared),
    plans,
    shapes,
    items: (await allItems(db, projectId, visit.id)).map((item) => shownAs(project.kind, item)),
    units: settings.units,
    company: { details: settings.companyDetails, logo: await getLogo(db) },
    signatures: await listSignatures(db, projectId, visit.id),
  };
}

export async function addExport(change: Change, report: NewExport): Promise<ReportExport> {
  const { projectId, fileKey, fileName, label, sizeBytes, itemCount, includedComplete } = report;
  await dateProject(change, projectId);
  const id = change.newId();
  const row = {
    id,
    projectId,
    fileKey,
    fileName,
    label,
    sizeBytes,
    itemCount,
    createdAt: change.now,
  };
  await change.db
    .insertInto('reportExports')
    .values({ ...row, includedComplete: includedComplete ? 1 : 0 })
    .execute();
  return { ...row, includedComplete };
}

/** The newest comes first. */
export async function listExports(db: Db, projectId: string): Promise<ReportExport[]> {
  const rows = await db
    .selectFrom('reportExports')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('sequence', 'desc')
    .execute();
  return rows.map(({ sequence, ...row }) => ({
    ...row,
    includedComplete: row.includedComplete === 1,
  }));
}

/** Of every project. */
export async function listExportNames(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('reportExports').select('fileName').distinct().execute();
  return rows.map(({ fileName }) => fileName);
}

export async function deleteExport(change: Change, id: string): Promise<void> {
  const deleted = await change.db
    .deleteFrom('reportExports')
    .where('id', '=', id)
    .returning('projectId')
    .executeTakeFirst();
  if (deleted) await dateProject(change, deleted.projectId);
}

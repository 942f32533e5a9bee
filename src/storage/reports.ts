import type { ProjectSnapshot, ReportExport } from '../domain/report';
import { allItems } from './item-queries';
import { getLogo } from './logo';
import { listPlans } from './plans';
import { getProject } from './projects';
import { found } from './refusals';
import { getSettings } from './settings';
import { listShapes } from './sketches';
import { listSignatures } from './signatures';
import type { Change, Db } from './tables';
import { changeProject } from './visits';

export type NewExport = Omit<ReportExport, 'id' | 'createdAt'>;

export async function snapshot(db: Db, projectId: string): Promise<ProjectSnapshot> {
  const { counts, lastItemNumber, backedUpAt, ...project } = found(
    await getProject(db, projectId),
    'project',
  );
  const plans = await listPlans(db, projectId);
  const shapes: ProjectSnapshot['shapes'] = {};
  for (const { id } of plans) shapes[id] = await listShapes(db, id);
  const settings = await getSettings(db);
  return {
    project,
    plans,
    shapes,
    items: await allItems(db, projectId),
    units: settings.units,
    company: { details: settings.companyDetails, logo: await getLogo(db) },
    signatures: await listSignatures(db, projectId),
  };
}

export async function addExport(change: Change, report: NewExport): Promise<ReportExport> {
  const { projectId, fileKey, fileName, label, sizeBytes, itemCount, includedComplete } = report;
  await changeProject(change, projectId);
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

export async function deleteExport(change: Change, id: string): Promise<void> {
  const deleted = await change.db
    .deleteFrom('reportExports')
    .where('id', '=', id)
    .returning('projectId')
    .executeTakeFirst();
  if (deleted) await changeProject(change, deleted.projectId);
}

import type { Insertable } from 'kysely';
import type { FileKey } from '../domain/file-key';
import { planNameSchema, type NewPlan, type Plan } from '../domain/plan';
import { NO_PLACEMENT } from './placement';
import { found, valid } from './refusals';
import type { Change, Db, Tables } from './tables';
import { isVisit, changeProject } from './visits';

async function selectPlans(
  db: Db,
  column: 'plans.id' | 'plans.projectId',
  value: string,
  visitId?: string,
): Promise<Plan[]> {
  const rows = await db
    .selectFrom('plans')
    .innerJoin('planRevisions', 'planRevisions.planId', 'plans.id')
    .innerJoin('visits', 'visits.id', 'planRevisions.visitId')
    .select(['plans.id', 'plans.projectId', 'createdAt', 'name', 'sortOrder', 'source', 'pdfPage'])
    .select(['fileKey', 'pictureKey', 'thumbnailKey', 'tilesKey', 'metresPerUnit'])
    .select(['sheetX', 'sheetY', 'sheetWidth', 'sheetHeight'])
    .where(column, '=', value)
    .where(isVisit(visitId))
    .orderBy('sortOrder')
    .execute();

  return rows.map(({ sheetX, sheetY, sheetWidth, sheetHeight, ...plan }) => ({
    ...plan,
    sheet: { x: sheetX, y: sheetY, width: sheetWidth, height: sheetHeight },
  }));
}

export function listPlans(db: Db, projectId: string, visitId?: string): Promise<Plan[]> {
  return selectPlans(db, 'plans.projectId', projectId, visitId);
}

export async function getPlan(db: Db, id: string): Promise<Plan | null> {
  return (await selectPlans(db, 'plans.id', id))[0] ?? null;
}

export function filesOfPlan(plan: NewPlan): FileKey[] {
  return [plan.fileKey, plan.pictureKey, plan.thumbnailKey].filter((key) => key !== null);
}

type SheetColumns = Omit<
  Insertable<Tables['planRevisions']>,
  'planId' | 'visitId' | 'name' | 'sortOrder'
>;

/** The columns that say what a plan shows. */
export function sheetColumns(plan: NewPlan): SheetColumns {
  return {
    source: plan.source,
    fileKey: plan.fileKey,
    pdfPage: plan.pdfPage,
    pictureKey: plan.pictureKey,
    thumbnailKey: plan.thumbnailKey,
    tilesKey: null,
    sheetX: plan.sheet.x,
    sheetY: plan.sheet.y,
    sheetWidth: plan.sheet.width,
    sheetHeight: plan.sheet.height,
    metresPerUnit: plan.metresPerUnit,
  };
}

export async function addPlan(change: Change, projectId: string, plan: NewPlan): Promise<Plan> {
  const { db, now, newId } = change;
  const name = valid(planNameSchema, plan.name);
  const visitId = await changeProject(change, projectId);
  const planId = newId();
  const { last } = await db
    .selectFrom('planRevisions')
    .select((column) => column.fn.max<number | null>('sortOrder').as('last'))
    .where('visitId', '=', visitId)
    .executeTakeFirstOrThrow();

  await db.insertInto('plans').values({ id: planId, projectId, createdAt: now }).execute();
  await db
    .insertInto('planRevisions')
    .values({ planId, visitId, name, sortOrder: (last ?? -1) + 1, ...sheetColumns(plan) })
    .execute();
  return found(await getPlan(db, planId), 'plan');
}

export async function addPlans(
  change: Change,
  projectId: string,
  plans: readonly NewPlan[],
): Promise<Plan[]> {
  const added: Plan[] = [];
  for (const plan of plans) added.push(await addPlan(change, projectId, plan));
  return added;
}

/** For every plan that has this picture and no tiles. Nothing that the user sees has changed. */
export async function setTiles(
  { db }: Change,
  pictureKey: FileKey,
  tilesKey: FileKey,
): Promise<void> {
  await db
    .updateTable('planRevisions')
    .set({ tilesKey })
    .where('pictureKey', '=', pictureKey)
    .where('tilesKey', 'is', null)
    .execute();
}

export async function renamePlan(change: Change, planId: string, name: string): Promise<void> {
  const plan = found(await getPlan(change.db, planId), 'plan');
  const visitId = await changeProject(change, plan.projectId, { isSame: name === plan.name });
  await change.db
    .updateTable('planRevisions')
    .set({ name: valid(planNameSchema, name) })
    .where((row) => row.and({ planId, visitId }))
    .execute();
}

/** Plans that are not named follow the others, in the order that they had. */
export async function reorderPlans(
  change: Change,
  projectId: string,
  planIds: readonly string[],
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  const plans = await listPlans(change.db, projectId);
  const before = new Map(plans.map((plan) => [plan.id, plan.sortOrder]));
  const order = [...new Set([...planIds, ...before.keys()])].filter((id) => before.has(id));

  for (const [sortOrder, planId] of order.entries()) {
    if (before.get(planId) === sortOrder) continue;
    await change.db
      .updateTable('planRevisions')
      .set({ sortOrder })
      .where((row) => row.and({ planId, visitId }))
      .execute();
  }
}

export async function deletePlan(
  change: Change,
  planId: string,
  choice: 'keep-items' | 'delete-items',
): Promise<void> {
  const { db, now } = change;
  const plan = await getPlan(db, planId);
  if (!plan) return;
  const onPlan = { planId, visitId: await changeProject(change, plan.projectId) };

  const itemsQuery =
    choice === 'delete-items'
      ? db.deleteFrom('itemRecords').where((row) => row.and(onPlan))
      : db
          .updateTable('itemRecords')
          .set({ ...NO_PLACEMENT, updatedAt: now })
          .where((row) => row.and(onPlan));
  await itemsQuery.execute();
  await db
    .updateTable('drafts')
    .set(NO_PLACEMENT)
    .where((row) => row.and(onPlan))
    .execute();
  await db
    .deleteFrom('planRevisions')
    .where((row) => row.and(onPlan))
    .execute();
}

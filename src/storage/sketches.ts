import { sql } from 'kysely';
import type { Sheet } from '../domain/coordinates';
import type { Shape } from '../domain/shape';
import type { Carry, SketchChange } from '../domain/sketch';
import { isOneOf } from './item-queries';
import { getPlan } from './plans';
import { found } from './refusals';
import type { Change, Db } from './tables';
import { isVisit, changeProject } from './visits';

/** From the bottom up. */
export async function listShapes(db: Db, planId: string, visitId?: string): Promise<Shape[]> {
  const rows = await db
    .selectFrom('shapes')
    .innerJoin('visits', 'visits.id', 'visitId')
    .selectAll('shapes')
    .where('planId', '=', planId)
    .where(isVisit(visitId))
    .orderBy('zIndex')
    .execute();
  return rows.map(({ planId, visitId, ...shape }) => shape);
}

/** Rewrites pins' fractions so that each stays on its spot of the drawing, or goes with its room. */
async function movePins(
  db: Db,
  key: { planId: string; visitId: string },
  from: Sheet,
  to: Sheet,
  carry: Carry | null,
): Promise<void> {
  const isCarried = isOneOf(carry?.itemIds ?? []);
  const moved = (axis: 'x' | 'y', extent: 'width' | 'height', shift: number) => sql<number>`
    min(1, max(0, (${sql.ref(axis)} * ${from[extent]} + ${from[axis] - to[axis]} + iif(${isCarried}, ${shift}, 0)) / ${to[extent]}))`;
  const isSameSheet = (['x', 'y', 'width', 'height'] as const).every(
    (side) => from[side] === to[side],
  );
  if (isSameSheet && !carry) return;

  for (const table of ['itemRecords', 'drafts'] as const) {
    await db
      .updateTable(table)
      .set({ x: moved('x', 'width', carry?.dx ?? 0), y: moved('y', 'height', carry?.dy ?? 0) })
      .where((row) => row.and(key))
      .$if(isSameSheet, (query) => query.where(isCarried))
      .execute();
  }
}

export async function changeSketch(
  change: Change,
  planId: string,
  sketch: SketchChange,
): Promise<void> {
  const { db } = change;
  const { sheet, metresPerUnit, put, removedIds, carry } = sketch;
  const plan = found(await getPlan(db, planId), 'plan');
  const key = { planId, visitId: await changeProject(change, plan.projectId) };

  for (const id of removedIds) {
    await db
      .deleteFrom('shapes')
      .where((row) => row.and({ ...key, id }))
      .execute();
  }
  for (const shape of put)
    await db
      .replaceInto('shapes')
      .values({ ...key, ...shape })
      .execute();
  await movePins(db, key, plan.sheet, sheet, carry);
  await db
    .updateTable('planRevisions')
    .set({
      sheetX: sheet.x,
      sheetY: sheet.y,
      sheetWidth: sheet.width,
      sheetHeight: sheet.height,
      metresPerUnit,
    })
    .where((row) => row.and(key))
    .execute();
}

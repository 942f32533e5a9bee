import { sql } from 'kysely';
import { point, type Fraction } from '../domain/coordinates';
import { clamp } from '../domain/geometry';
import type { Pin } from '../domain/item';
import type { Plan } from '../domain/plan';
import { Problem } from '../domain/problem';
import {
  carriedPin,
  carriedScale,
  carriedShapes,
  isStray,
  type Revision,
} from '../domain/revision';
import { NO_PLACEMENT } from './placement';
import { getPlan, sheetColumns } from './plans';
import { found } from './refusals';
import { listShapes } from './sketches';
import type { Change, Db } from './tables';
import { changeProject } from './visits';

type Spot = Pick<Pin, 'itemId' | 'at'>;

/** Well inside SQLite's limit on the values in one statement. */
const SHAPES_AT_ONCE = 500;

async function listSpots(db: Db, table: 'itemRecords' | 'drafts', planId: string): Promise<Spot[]> {
  const rows = await db
    .selectFrom(table)
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['itemId', 'x', 'y'])
    .where('planId', '=', planId)
    .where('closedAt', 'is', null)
    .execute();
  return rows.map(({ itemId, x, y }) => ({ itemId, at: point<Fraction>(x!, y!) }));
}

export function listDraftPins(db: Db, planId: string): Promise<Spot[]> {
  return listSpots(db, 'drafts', planId);
}

async function carryPins(
  { db, now }: Change,
  visitId: string,
  old: Plan,
  { plan, alignment, strays }: Revision,
): Promise<void> {
  for (const table of ['itemRecords', 'drafts'] as const) {
    const moves = (await listSpots(db, table, old.id)).map(({ itemId, at: before }) => {
      const at = carriedPin(before, old.sheet, plan.sheet, alignment);
      if (isStray(at) && strays === null) {
        throw new Problem('bad-input', 'Some pins miss the new sheet', 'Line the sheets up again.');
      }
      if (isStray(at) && strays === 'unpin') return { itemId, ...NO_PLACEMENT, changedAt: now };
      const [x, y] = [clamp(at.x, 0, 1), clamp(at.y, 0, 1)];
      return { itemId, planId: old.id, x, y, changedAt: isStray(at) ? now : null };
    });
    await sql`
      update ${sql.table(table)}
      set planId = value ->> 'planId', x = value ->> 'x', y = value ->> 'y'
        ${table === 'drafts' ? sql`` : sql`, updatedAt = coalesce(value ->> 'changedAt', updatedAt)`}
      from json_each(${JSON.stringify(moves)})
      where itemId = value ->> 'itemId' and visitId = ${visitId}`.execute(db);
  }
}

/** In the open visit only. The old sheet's files go unless something else shows them. */
export async function replacePlan(
  change: Change,
  planId: string,
  revision: Revision,
): Promise<void> {
  const { db } = change;
  const { plan, alignment } = revision;
  if (!(alignment.scale > 0) || !Object.values(alignment).every(Number.isFinite)) {
    throw new Problem('bad-input', 'Line the sheets up again.');
  }
  const old = found(await getPlan(db, planId), 'plan');
  const key = { planId, visitId: await changeProject(change, old.projectId) };

  await carryPins(change, key.visitId, old, revision);

  const shapes = carriedShapes(await listShapes(db, planId), alignment);
  await db
    .deleteFrom('shapes')
    .where((row) => row.and(key))
    .execute();
  for (let start = 0; start < shapes.length; start += SHAPES_AT_ONCE) {
    const rows = shapes.slice(start, start + SHAPES_AT_ONCE).map((shape) => ({ ...key, ...shape }));
    await db.insertInto('shapes').values(rows).execute();
  }

  await db
    .updateTable('planRevisions')
    .set(sheetColumns({ ...plan, metresPerUnit: carriedScale(old.metresPerUnit, alignment) }))
    .where((row) => row.and(key))
    .execute();
}

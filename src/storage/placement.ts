import { fractionIn, point, type PlanPoint } from '../domain/coordinates';
import type { Placement } from '../domain/item';
import { Problem } from '../domain/problem';
import type { Db, PlacementColumns } from './tables';

export const NO_PLACEMENT: PlacementColumns = { planId: null, x: null, y: null };

const WHOLE_SHEET = { x: 0, y: 0, width: 1, height: 1 };

/** Clamps the pin to the sheet. Gives null if the visit has no such plan. */
export async function placementColumns(
  db: Db,
  visitId: string,
  placement: Placement | null,
): Promise<PlacementColumns | null> {
  if (!placement) return NO_PLACEMENT;
  const { planId, at } = placement;
  const { x, y } = fractionIn(WHOLE_SHEET, point<PlanPoint>(at.x, at.y));
  if (Number.isNaN(x + y)) throw new Problem('bad-input', 'Place the pin on the plan again.');

  const plan = await db
    .selectFrom('planRevisions')
    .select('planId')
    .where((row) => row.and({ planId, visitId }))
    .executeTakeFirst();
  return plan ? { planId, x, y } : null;
}

export function placementOf({ planId, x, y }: PlacementColumns): Placement | null {
  return planId === null ? null : { planId, at: point(x!, y!) };
}

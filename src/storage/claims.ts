import type { Selectable } from 'kysely';
import {
  claimFieldsSchema,
  isSameClaim,
  isWaiting,
  standingsOf,
  type Claim,
  type ClaimedItem,
  type ClaimFields,
} from '../domain/claim';
import type { Instant } from '../domain/dates';
import { valid } from './refusals';
import type { Change, Db, Tables } from './tables';
import { currentVisitOf, dateProject } from './visits';

function claimOf({ sequence, isFixed, ...row }: Selectable<Tables['claims']>): Claim {
  return { ...row, isFixed: isFixed === 1 };
}

/** From the oldest. */
export async function listClaims(db: Db, itemId: string): Promise<Claim[]> {
  const all = db.selectFrom('claims').selectAll().orderBy('sequence');
  return (await all.where('itemId', '=', itemId).execute()).map(claimOf);
}

/** From the oldest. */
export async function listProjectClaims(db: Db, projectId: string): Promise<Claim[]> {
  const rows = await db
    .selectFrom('claims')
    .innerJoin('items', 'items.id', 'itemId')
    .selectAll('claims')
    .where('projectId', '=', projectId)
    .orderBy('sequence')
    .execute();
  return rows.map(claimOf);
}

/** Leaves out a claim that is waiting already, and one whose item is no longer open. Gives the rest. */
export async function acceptClaims(
  change: Change,
  projectId: string,
  offered: readonly ClaimFields[],
): Promise<ClaimFields[]> {
  const { db, now } = change;
  const visitId = await dateProject(change, projectId);
  const open = await db
    .selectFrom('itemRecords')
    .select('itemId')
    .where((row) => row.and({ visitId, status: 'open' }))
    .execute();
  const openIds = new Set(open.map(({ itemId }) => itemId));

  const accepted: ClaimFields[] = [];
  for (const claim of offered.map((one) => valid(claimFieldsSchema, one))) {
    if (!openIds.has(claim.itemId)) continue;
    const earlier = await listClaims(db, claim.itemId);
    if (earlier.some((one) => isWaiting(one) && isSameClaim(one, claim))) continue;
    await db
      .insertInto('claims')
      .values({ ...claim, isFixed: claim.isFixed ? 1 : 0, acceptedAt: now })
      .execute();
    accepted.push(claim);
  }
  return accepted;
}

/** Clears the item's flag and notes, and leaves it open. Gives the moment, for `restoreClaims`. */
export async function rejectClaims(
  change: Change,
  projectId: string,
  itemId: string,
): Promise<Instant> {
  await dateProject(change, projectId);
  await change.db
    .updateTable('claims')
    .set({ rejectedAt: change.now })
    .where('itemId', '=', itemId)
    .where('confirmedAt', 'is', null)
    .where('rejectedAt', 'is', null)
    .execute();
  return change.now;
}

/** Undoes a rejection, unless the item has been completed since. */
export async function restoreClaims(
  change: Change,
  projectId: string,
  itemId: string,
  rejectedAt: Instant,
): Promise<void> {
  const visitId = await dateProject(change, projectId);
  const ifOpen = change.db
    .selectFrom('itemRecords')
    .select('itemId')
    .where((row) => row.and({ itemId, visitId, status: 'open' }));
  await change.db
    .updateTable('claims')
    .set({ rejectedAt: null })
    .where('itemId', 'in', ifOpen)
    .where('rejectedAt', '=', rejectedAt)
    .execute();
}

/** The items that have a flag or a note waiting, in order of number. */
export async function listClaimedItems(db: Db, projectId: string): Promise<ClaimedItem[]> {
  // A cross join makes SQLite start from the few claims, and not from every item.
  const rows = await db
    .selectFrom('claims')
    .crossJoin('itemRecords')
    .selectAll('claims')
    .select(['number', 'title', 'locationNote', 'planId'])
    .whereRef('itemRecords.itemId', '=', 'claims.itemId')
    .where('visitId', '=', currentVisitOf(projectId))
    .where('confirmedAt', 'is', null)
    .where('rejectedAt', 'is', null)
    .orderBy('sequence')
    .execute();
  const items = new Map(
    rows.map(({ itemId: id, number, title, locationNote, planId }) => [
      id,
      { id, number, title, locationNote, planId },
    ]),
  );
  return [...standingsOf(rows.map(claimOf))]
    .map(([id, standing]) => ({ ...items.get(id)!, ...standing }))
    .sort((a, b) => a.number - b.number);
}

import { calendarDayOf, noonOf, type Instant } from '../domain/dates';
import type { HistoryEntry } from '../domain/visit';
import { listClaims } from './claims';
import type { Db } from './tables';

/** From the oldest. Empty for an item that is not saved. */
export async function getHistory(db: Db, itemId: string): Promise<HistoryEntry[]> {
  const records = await db
    .selectFrom('itemRecords')
    .innerJoin('items', 'items.id', 'itemId')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['createdAt', 'inspectionDate', 'startedAt', 'outcome', 'completedAt', 'closingNote'])
    .where('itemId', '=', itemId)
    .orderBy('visits.number')
    .execute();
  if (!records[0]) return [];
  const reopenings = await db
    .selectFrom('reopenings')
    .selectAll()
    .where('itemId', '=', itemId)
    .execute();

  const entry = (at: Instant, kind: HistoryEntry['kind'], note = '') => ({
    at,
    day: calendarDayOf(new Date(at)),
    kind,
    note,
  });
  // Each visit repeats a completion that it inherited.
  const completions = new Map(
    [...reopenings, ...records].flatMap(({ completedAt: at, closingNote }) =>
      at ? [[at, entry(at, 'completed', closingNote)]] : [],
    ),
  );
  const claims = await listClaims(db, itemId);
  const rejections = new Set(
    claims.flatMap(({ isFixed, rejectedAt }) => (isFixed && rejectedAt) || []),
  );
  const later = [
    ...records.flatMap(({ outcome, startedAt, inspectionDate }) =>
      outcome ? { ...entry(noonOf(inspectionDate).toISOString(), outcome), at: startedAt } : [],
    ),
    ...claims.map(({ isFixed, acceptedAt, note }) =>
      entry(acceptedAt, isFixed ? 'reported' : 'noted', note),
    ),
    ...[...rejections].map((at) => entry(at, 'rejected')),
    ...completions.values(),
    ...reopenings.map(({ reopenedAt }) => entry(reopenedAt, 'reopened')),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [entry(records[0].createdAt, 'added'), ...later].map(({ at, ...rest }) => rest);
}

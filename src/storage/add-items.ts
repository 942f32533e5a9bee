import { sql } from 'kysely';
import { noonOf, type CalendarDay, type Instant } from '../domain/dates';
import { itemFieldsSchema } from '../domain/item';
import type { ItemLikeness, ListedItem } from '../domain/list-import';
import { foldName } from '../domain/text';
import { listTrades } from './item-queries';
import { valid } from './refusals';
import type { Change, Db } from './tables';
import { changeProject, currentVisitOf } from './visits';

const ROWS_PER_INSERT = 2000;

/** Rows travel as one JSON value, since building and binding each of their cells is far slower. */
async function insertMany(db: Db, table: 'items' | 'itemRecords', rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0]!);
  const values = columns.map((_, index) => sql`value ->> ${sql.lit(index)}`);
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT).map((row) => Object.values(row));
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns.map((name) => sql.ref(name)))})
      select ${sql.join(values)} from json_each(${JSON.stringify(batch)})`.execute(db);
  }
}

export function listLikenesses(db: Db, projectId: string): Promise<ItemLikeness[]> {
  return db
    .selectFrom('itemRecords')
    .select(['title', 'description', 'locationNote'])
    .where('visitId', '=', currentVisitOf(projectId))
    .execute();
}

/** Numbers them in order, without pins. A trade takes the spelling that the project has, or its first. */
export async function addItems(
  change: Change,
  projectId: string,
  listed: readonly ListedItem[],
): Promise<void> {
  const { db, now, newId } = change;
  if (listed.length === 0) return;
  const visitId = await changeProject(change, projectId);
  const { lastItemNumber } = await db
    .updateTable('projects')
    .set((column) => ({ lastItemNumber: column('lastItemNumber', '+', listed.length) }))
    .where('id', '=', projectId)
    .returning('lastItemNumber')
    .executeTakeFirstOrThrow();

  const firstNumber = lastItemNumber - listed.length + 1;
  const spellings = new Map(
    (await listTrades(db, projectId)).map((trade) => [foldName(trade), trade]),
  );
  const instantOf = (day: CalendarDay | null): Instant => (day ? noonOf(day).toISOString() : now);

  // In order, so that each page of an index is written once.
  const ids = listed.map(() => newId()).sort();
  const items = listed.map(({ createdOn }, index) => ({
    id: ids[index],
    projectId,
    number: firstNumber + index,
    createdAt: instantOf(createdOn),
  }));
  const records = listed.map((item, index) => {
    const fields = valid(itemFieldsSchema, item);
    const foldedTrade = foldName(fields.trade);
    if (!spellings.has(foldedTrade)) spellings.set(foldedTrade, fields.trade);
    return {
      ...fields,
      itemId: ids[index],
      visitId,
      number: firstNumber + index,
      trade: spellings.get(foldedTrade),
      foldedTrade,
      completedAt: fields.status === 'complete' ? instantOf(item.completedOn) : null,
      updatedAt: now,
    };
  });
  await insertMany(db, 'items', items);
  await insertMany(db, 'itemRecords', records);
}

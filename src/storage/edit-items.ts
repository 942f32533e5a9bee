import { sql, type Expression } from 'kysely';
import type { Instant } from '../domain/dates';
import { itemEditSchema, type ItemEdit } from '../domain/item';
import { foldName } from '../domain/text';
import { isOneOf } from './item-queries';
import { valid } from './refusals';
import type { Change, Db, Tables } from './tables';
import { changeProject, dateProject, outdateSignatures } from './visits';

type Columns = Partial<Tables['itemRecords']>;
type RecordChange = Columns & { itemId: string };

/** What `restoreItems` needs to undo an edit. */
export interface EditedItems {
  editedAt: Instant;
  before: RecordChange[];
}

/** The items' own spelling does not count, so that a trade's only items can correct it. */
export async function spellTrade(
  db: Db,
  visitId: string,
  itemIds: readonly string[],
  typed: string,
): Promise<{ trade: string; foldedTrade: string }> {
  const foldedTrade = foldName(typed);
  const other = await db
    .selectFrom('itemRecords')
    .select('trade')
    .where((row) => row.and({ visitId, foldedTrade }))
    .where((row) => row.not(isOneOf(itemIds)))
    .limit(1)
    .executeTakeFirst();
  return { trade: other?.trade ?? typed, foldedTrade };
}

/** Every change must name the same columns. */
export async function writeRecords(
  db: Db,
  visitId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  if (!changes[0]) return;
  const columns = Object.keys(changes[0]).filter((column) => column !== 'itemId');
  const valueOf = (column: string): Expression<unknown> => sql`value ->> ${sql.lit(column)}`;
  // The plus keeps SQLite from reading the whole list again for each record of the visit.
  const fromChanges = sql`
    from json_each(${JSON.stringify(changes)})
    where itemId = ${valueOf('itemId')} and +visitId = ${visitId}`;

  const settings = columns.map((column) => sql`${sql.ref(column)} = ${valueOf(column)}`);
  await sql`update itemRecords set ${sql.join(settings)} ${fromChanges}`.execute(db);

  // A draft that kept the old value would bring it back when it is saved.
  const fields = columns
    .filter((column) => column in itemEditSchema.shape)
    .map((field) => sql`${sql.lit(`$.${field}`)}, ${valueOf(field)}`);
  await sql`
    update drafts set fieldsJson = json_set(fieldsJson, ${sql.join(fields)}) ${fromChanges}`.execute(
    db,
  );
}

/** Items that have these values already are left as they are, completion dates included. */
export async function editItems(
  change: Change,
  projectId: string,
  itemIds: readonly string[],
  edit: ItemEdit,
): Promise<EditedItems> {
  const { db, now } = change;
  const fields = valid(itemEditSchema, edit);
  const visitId = await dateProject(change, projectId);
  const asked: Columns = {
    ...fields,
    ...(fields.trade !== undefined && (await spellTrade(db, visitId, itemIds, fields.trade))),
  };
  const columns: Columns = {
    ...asked,
    ...(fields.status && { completedAt: fields.status === 'complete' ? now : null }),
    updatedAt: now,
  };

  const differences = Object.entries(asked).map(
    ([column, value]) => sql<boolean>`${sql.ref(column)} is not ${value}`,
  );
  const before = await db
    .selectFrom('itemRecords')
    .select(['itemId', ...(Object.keys(columns) as (keyof Columns)[])])
    .where('visitId', '=', visitId)
    .where(isOneOf(itemIds))
    .where((row) => row.or(differences))
    .execute();
  const after = before.map(({ itemId }) => ({ ...columns, itemId }));
  await writeRecords(db, visitId, after);
  if (after.length > 0) await outdateSignatures(db, visitId);
  return { editedAt: now, before };
}

export async function restoreItems(
  change: Change,
  projectId: string,
  { editedAt, before }: EditedItems,
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  // Dated as the edit was, the triggers take it for a slip: no history, and claims wait again.
  if (before[0]?.status) {
    const asSlips = before.map((record) => ({ ...record, updatedAt: editedAt }));
    await writeRecords(change.db, visitId, asSlips);
  }
  await writeRecords(change.db, visitId, before);
}

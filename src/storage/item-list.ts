import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { CalendarDay } from '../domain/dates';
import type { ItemRow } from '../domain/item';
import {
  searchWords,
  type ItemFilter,
  type ItemOrder,
  type SearchWord,
} from '../domain/item-search';
import { foldName } from '../domain/text';
import { holdsText } from './item-index';
import { LISTED_COLUMNS } from './item-queries';
import { placementOf } from './placement';
import type { Db, Tables } from './tables';
import { currentVisitOf } from './visits';

/** The table that SQLite walks, looking up the other. A cross join holds it to that. */
type Walked = 'itemIndex' | 'itemRecords';
type Items = SelectQueryBuilder<Tables, Walked, object>;

function itemsOf(db: Db, projectId: string, walked: Walked): Items {
  return db
    .selectFrom(walked)
    .crossJoin(walked === 'itemIndex' ? 'itemRecords' : 'itemIndex')
    .whereRef('itemIndex.number', '=', 'itemRecords.number')
    .where('projectId', '=', projectId)
    .where('visitId', '=', currentVisitOf(projectId));
}

function hasWord({ text, number }: SearchWord): Expression<boolean> {
  return number === null
    ? holdsText(text)
    : sql`(+itemIndex.number = ${number} or ${holdsText(text)})`;
}

function meets({ status, trade, overdueOn, search }: ItemFilter): Expression<boolean> {
  const conditions = [sql`true`, ...searchWords(search).map(hasWord)];
  if (status) conditions.push(sql`status = ${status}`);
  if (trade !== undefined) conditions.push(sql`foldedTrade = ${foldName(trade)}`);
  if (overdueOn) conditions.push(sql`status = 'open' and dueDate < ${overdueOn}`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

async function rowsOf(items: Items): Promise<ItemRow[]> {
  const rows = await items
    .select(LISTED_COLUMNS)
    .select(({ selectFrom }) =>
      selectFrom('visits')
        .crossJoin('photos')
        .select('thumbnailKey')
        .whereRef('visits.projectId', '=', 'itemIndex.projectId')
        .whereRef('photos.itemId', '=', 'itemRecords.itemId')
        .whereRef('photos.visitId', '=', 'visits.id')
        .where('sortOrder', '=', 0)
        .orderBy('visits.number', 'desc')
        .limit(1)
        .as('thumbnailKey'),
    )
    .execute();
  return rows.map(({ planId, x, y, ...row }) => ({
    ...row,
    placement: placementOf({ planId, x, y }),
  }));
}

interface Page {
  /** That of the last item of the page before, or 0. */
  afterNumber: number;
  limit: number;
  order?: ItemOrder;
}

/** A search that is only a number puts that item first. */
export async function listItems(
  db: Db,
  projectId: string,
  filter: ItemFilter,
  { afterNumber, limit, order = 'number' }: Page,
): Promise<ItemRow[]> {
  const words = searchWords(filter.search);
  const wanted = words.length === 1 ? words[0]!.number : null;
  const walked = words.length > 0 || order !== 'number' ? 'itemIndex' : 'itemRecords';
  const number = `${walked}.number` as const;
  const rank = sql.raw(order === 'number' ? number : `${order}Rank, ${number}`);
  const lastRank =
    order === 'number'
      ? afterNumber
      : sql`(select ${rank} from itemIndex where projectId = ${projectId} and number = ${afterNumber})`;

  const matching = itemsOf(db, projectId, walked).where(meets(filter));
  const first =
    wanted && afterNumber === 0 ? await rowsOf(matching.where(number, '=', wanted)) : [];
  const isFromStart = afterNumber === 0 || afterNumber === wanted;
  const rest = (isFromStart ? matching : matching.where(sql<boolean>`(${rank}) > ${lastRank}`))
    .where(number, 'is not', wanted)
    .orderBy(rank)
    .limit(limit - first.length);
  return [...first, ...(await rowsOf(rest))];
}

/** Of the open items. */
export async function getFirstDueDate(db: Db, projectId: string): Promise<CalendarDay | null> {
  const first = await db
    .selectFrom('itemRecords')
    .select('dueDate')
    .where('visitId', '=', currentVisitOf(projectId))
    .where('status', '=', 'open')
    .where('dueDate', 'is not', null)
    .orderBy('dueDate')
    .limit(1)
    .executeTakeFirst();
  return first?.dueDate ?? null;
}

async function idsOf(items: Items): Promise<string[]> {
  const { ids } = await items
    .select(sql<string>`json_group_array(itemId)`.as('ids'))
    .executeTakeFirstOrThrow();
  return JSON.parse(ids);
}

export function listItemIds(db: Db, projectId: string, filter: ItemFilter): Promise<string[]> {
  return idsOf(itemsOf(db, projectId, 'itemIndex').where(meets(filter)));
}

/** The ids of a plan's items that the filter leaves out. */
export function listHiddenPins(
  db: Db,
  projectId: string,
  planId: string,
  filter: ItemFilter,
): Promise<string[]> {
  const onPlan = itemsOf(db, projectId, 'itemRecords').where('planId', '=', planId);
  return idsOf(onPlan.where(sql<boolean>`${meets(filter)} is not true`));
}

import { sql, type Expression } from 'kysely';
import { ranksOf, searchTextOf } from '../domain/item-search';
import { shownAs } from '../domain/words';
import { insertMany } from './insert-many';
import { isOneOf } from './item-queries';
import type { Db } from './tables';
import { isVisit } from './visits';

const PARTS = 10;
const BITS_PER_PART = 31;

/**
 * A Bloom filter of the text's bigrams and trigrams, by column. A search passes over most items on
 * these bits alone. It is stored, so changing it needs a migration that indexes every item again.
 */
function gramsOf(text: string): [column: string, bits: number][] {
  const parts = new Array<number>(PARTS).fill(0);
  function add(gram: number): void {
    const bit = (Math.imul(gram, 0x9e3779b1) >>> 16) % (PARTS * BITS_PER_PART);
    parts[bit % PARTS]! |= 1 << Math.floor(bit / PARTS);
  }
  for (const word of text.split(' ')) {
    for (let at = 1; at < word.length; at++) {
      const pair = (word.charCodeAt(at - 1) << 16) | word.charCodeAt(at);
      add(pair);
      if (at > 1) add(pair ^ (word.charCodeAt(at - 2) << 8));
    }
  }
  return parts.map((bits, part) => [`grams${part}`, bits]);
}

/** For a `where` clause on `itemIndex`. */
export function holdsText(word: string): Expression<boolean> {
  const hasGrams = gramsOf(word)
    .filter(([, bits]) => bits !== 0)
    .map(([column, bits]) => sql`${sql.ref(column)} & ${sql.lit(bits)} = ${sql.lit(bits)}`);
  return sql`(${sql.join([...hasGrams, sql`instr(text, ${word})`], sql` and `)})`;
}

/** Brings the index up to date with what the transaction has changed. */
export async function indexItems(db: Db): Promise<void> {
  const taken = await db.deleteFrom('unindexedItems').returning('itemId').execute();
  if (taken.length === 0) return;
  const records = await db
    .selectFrom('itemRecords')
    .crossJoin('visits')
    .crossJoin('projects')
    .select(['projectId', 'kind', 'itemRecords.number', 'priority', 'dueDate', 'status'])
    .select(['title', 'description', 'locationNote', 'trade', 'closingNote'])
    .where(isOneOf(taken.map(({ itemId }) => itemId)))
    .whereRef('visits.id', '=', 'visitId')
    .whereRef('projects.id', '=', 'projectId')
    .where(isVisit())
    .orderBy('itemRecords.number')
    .execute();

  const rows = records.map(({ projectId, number, kind, ...fields }) => {
    const item = shownAs(kind, fields);
    const text = searchTextOf(item);
    return { projectId, number, text, ...Object.fromEntries(gramsOf(text)), ...ranksOf(item) };
  });
  await insertMany(db, 'itemIndex', rows);
}

import { sql } from 'kysely';
import {
  suggestionSchema,
  type SuggestionEdit,
  type SuggestionSources,
} from '../domain/suggestions';
import { foldName } from '../domain/text';
import { valid } from './refusals';
import type { Change, Db } from './tables';
import { currentVisitOf } from './visits';

/** Enough for a day on site, and a cost that does not grow with the data. */
const LATEST_ITEMS = 400;

/** A longer title describes one defect, and would not be used again. */
const MAX_TITLE_CHARACTERS = 50;

/** The user's own titles are read from their items, so a deleted project leaves none behind. */
export async function getSuggestions(db: Db): Promise<SuggestionSources> {
  const latest = await db
    .selectFrom('itemRecords')
    .select(['title', 'trade'])
    .orderBy(sql`rowid`, 'desc')
    .limit(LATEST_ITEMS)
    .execute();
  const edits = await db.selectFrom('suggestionEdits').selectAll().orderBy('id').execute();
  return {
    used: latest.filter(({ title }) => title.length <= MAX_TITLE_CHARACTERS),
    edits: edits.map(({ title, trade, isHidden }) => ({ title, trade, isHidden: isHidden === 1 })),
  };
}

/** Of edits to one title, the last counts. */
export async function editSuggestions(
  { db }: Change,
  edits: readonly SuggestionEdit[],
): Promise<void> {
  for (const edit of edits) {
    const { title, trade } = valid(suggestionSchema, edit);
    await db
      .replaceInto('suggestionEdits')
      .values({ id: foldName(title), title, trade, isHidden: edit.isHidden ? 1 : 0 })
      .execute();
  }
}

export async function resetSuggestions({ db }: Change): Promise<void> {
  await db.deleteFrom('suggestionEdits').execute();
}

/** The location note of the newest item that has one, among the latest. */
export async function latestLocation(db: Db, projectId: string): Promise<string> {
  const rows = await db
    .selectFrom('itemRecords')
    .select('locationNote')
    .where('visitId', '=', currentVisitOf(projectId))
    .orderBy('number', 'desc')
    .limit(20)
    .execute();
  return rows.find(({ locationNote }) => locationNote !== '')?.locationNote ?? '';
}

import { sql } from 'kysely';
import type { Instant } from '../domain/dates';
import type { SqlRow } from '../platform/database/types';
import type { Change, Db, Tables } from './tables';

const OF_VISITS = 'visitId in (select id from visits where projectId = ?)';

/** The tables that hold a project, parents first, and how to find its rows in each. */
export const PROJECT_TABLES = {
  projects: 'id = ?',
  visits: 'projectId = ?',
  plans: 'projectId = ?',
  planRevisions: OF_VISITS,
  shapes: 'planId in (select id from plans where projectId = ?)',
  items: 'projectId = ?',
  itemRecords: OF_VISITS,
  photos: 'itemId in (select id from items where projectId = ?)',
  claims: 'itemId in (select id from items where projectId = ?)',
  reopenings: OF_VISITS,
  reportExports: 'projectId = ?',
  signatures: OF_VISITS,
  checklistRooms: OF_VISITS,
  checklistParts: OF_VISITS,
  readings: OF_VISITS,
  overviewPhotos: OF_VISITS,
} satisfies Partial<Record<keyof Tables, string>>;

export const APP_TABLES = [
  'settings',
  'logos',
  'suggestionEdits',
  'roomTemplates',
] as const satisfies (keyof Tables)[];

export type Rows = Record<string, SqlRow[]>;

/** Rows as they are stored, by table: those of each project, and the app's own. */
export interface Archive {
  projects: Rows[];
  app: Rows;
}

const ROWS_PER_INSERT = 200;

/** Inserting in order gives each `sequence` again, and triggers keep a visit's counts. */
function withoutDerived(table: string, rows: SqlRow[]): SqlRow[] {
  const ordered = rows.sort((a, b) => Number(a.sequence ?? 0) - Number(b.sequence ?? 0));
  return ordered.map(({ sequence, ...row }) => {
    const { itemCount, openCount, ...visit } = row;
    return table === 'visits' ? visit : row;
  });
}

/** One project, or with null everything. */
export async function getArchive(db: Db, projectId: string | null): Promise<Archive> {
  const all = db.selectFrom('projects').select('id').orderBy('createdAt');
  const ids = await all
    .$if(projectId !== null, (query) => query.where('id', '=', projectId))
    .execute();
  const archive: Archive = { projects: [], app: {} };

  for (const { id } of ids) {
    const project: Rows = {};
    for (const [table, condition] of Object.entries(PROJECT_TABLES)) {
      const [before, after] = condition.split('?') as [string, string];
      const query = sql<SqlRow>`select * from ${sql.table(table)} where ${sql.raw(before)}${id}${sql.raw(after)}`;
      project[table] = withoutDerived(table, (await query.execute(db)).rows);
    }
    archive.projects.push(project);
  }
  for (const table of projectId === null ? APP_TABLES : []) {
    archive.app[table] = (await sql<SqlRow>`select * from ${sql.table(table)}`.execute(db)).rows;
  }
  return archive;
}

async function insert(db: Db, table: keyof Tables, rows: SqlRow[] = []): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    await db
      .insertInto(table)
      .values(batch as never)
      .execute();
  }
}

/** Only ever adds rows. Of the app's own, those that it has already are left out. */
export async function addArchive({ db }: Change, { projects, app }: Archive): Promise<void> {
  for (const project of projects) {
    for (const table of Object.keys(PROJECT_TABLES) as (keyof Tables)[]) {
      await insert(db, table, withoutDerived(table, project[table] ?? []));
    }
  }
  for (const table of APP_TABLES) {
    const ids = await db.selectFrom(table).select('id').execute();
    const existing = new Set<unknown>(ids.map(({ id }) => id));
    await insert(
      db,
      table,
      app[table]?.filter(({ id }) => !existing.has(id)),
    );
  }
}

/** It is no change to a project, so `updatedAt` stays. */
export async function markBackedUp(
  { db }: Change,
  projectIds: readonly string[],
  backedUpAt: Instant,
): Promise<void> {
  await db
    .updateTable('projects')
    .set({ backedUpAt })
    .where(sql<boolean>`id in (select value from json_each(${JSON.stringify(projectIds)}))`)
    .execute();
}

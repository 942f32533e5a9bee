import { sql } from 'kysely';
import type { Db, Tables } from './tables';

const ROWS_PER_INSERT = 2000;

/** Rows travel as one JSON value, since building and binding each of their cells is far slower. */
export async function insertMany(db: Db, table: keyof Tables, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_, index) => sql`value ->> ${sql.lit(index)}`);
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT).map((row) => Object.values(row));
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns.map((name) => sql.ref(name)))})
      select ${sql.join(values)} from json_each(${JSON.stringify(batch)})`.execute(db);
  }
}

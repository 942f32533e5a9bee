import { Database } from 'node-sqlite3-wasm';

const RESULT_CODES = {
  'database disk image is malformed': 11,
  'malformed database schema': 11,
  'database or disk is full': 13,
  'file is not a database': 26,
};

/** Real SQLite on a real file, with its own defaults. Its errors carry their result `code`. */
export function openSqliteFile(path: string) {
  const database = new Database(path);
  // This build differs from SQLite's default, which would hide a store that forgot to ask.
  database.exec('pragma foreign_keys = off');

  return {
    rows(sql: string, parameters: readonly unknown[] = []) {
      try {
        return database.all(sql, [...parameters]).map((row) => ({ ...row }));
      } catch (error) {
        const known = Object.entries(RESULT_CODES).find(([text]) => error.message.includes(text));
        throw Object.assign(new Error(error.message), { code: known?.[1] ?? 1 });
      }
    },
    close() {
      if (database.isOpen) database.close();
    },
  };
}

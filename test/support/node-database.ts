import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { sqliteProblem } from '../../src/platform/database/sqlite-problem';
import type { OpenDatabase } from '../../src/platform/database/types';
import { openSqliteFile } from './sqlite-file';

export function nodeDatabase(path: string): OpenDatabase {
  return async () => {
    mkdirSync(dirname(path), { recursive: true });
    const database = openSqliteFile(path);
    return {
      async execute(sql, parameters) {
        try {
          return database.rows(sql, parameters);
        } catch (error) {
          throw sqliteProblem(error.code) ?? error;
        }
      },
      close: async () => database.close(),
    };
  };
}

import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openSqliteFile } from '../support/sqlite-file';
import { phoneDisk } from './phone-disk';

const SQLITE_FULL = 13;

export function open({ name, location }: { name: string; location: string }) {
  if (!location.startsWith('/')) throw new Error('This stand-in takes absolute paths only.');
  mkdirSync(location, { recursive: true });
  const database = openSqliteFile(join(location, name));

  return {
    async execute(sql: string, parameters?: unknown[]) {
      if (phoneDisk.isFull && sql === 'commit') {
        database.rows('rollback');
        throw Object.assign(new Error('[op-sqlite] database or disk is full'), {
          code: SQLITE_FULL,
          extendedCode: SQLITE_FULL,
        });
      }
      return { rows: database.rows(sql, parameters) };
    },
    close: database.close,
  };
}

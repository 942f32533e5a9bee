import { open, type SQLiteError } from '@op-engineering/op-sqlite';
import { dataDirectory } from '../data-directory.native';
import { sqliteProblem } from './sqlite-problem';
import type { OpenDatabase, SqlRow } from './types';

async function withProblems<T>(call: () => T | Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (error) {
    throw sqliteProblem((error as SQLiteError).code) ?? error;
  }
}

export const openDatabase: OpenDatabase = async () => {
  const location = decodeURIComponent(dataDirectory().uri.replace('file://', ''));
  const database = await withProblems(() => open({ name: 'projects.sqlite', location }));

  return {
    execute: (sql, parameters = []) =>
      withProblems(async () => (await database.execute(sql, [...parameters])).rows as SqlRow[]),
    close: async () => database.close(),
  };
};

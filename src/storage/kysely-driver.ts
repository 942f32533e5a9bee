import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../platform/database/types';
import type { Db } from './tables';

/** Results hold rows only, so a query that needs to know what it changed uses `returning`. */
export function kyselyOn(sqlite: SqlConnection): Db {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await sqlite.execute(sql, parameters as SqlValue[])) as Row[],
    }),
    streamQuery() {
      throw new Error('This driver does not stream.');
    },
  };

  const driver: Driver = {
    async init() {},
    acquireConnection: async () => connection,
    async releaseConnection() {},
    async beginTransaction() {
      await sqlite.execute('begin immediate');
    },
    async commitTransaction() {
      await sqlite.execute('commit');
    },
    async rollbackTransaction() {
      // On a full disk SQLite has rolled back already, and its complaint would hide the cause.
      await sqlite.execute('rollback').catch(() => {});
    },
    async destroy() {},
  };

  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

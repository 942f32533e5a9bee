import type { OpenDatabase, SqlConnection } from '../../src/platform/database/types';
import { outcomeOf, type Contract } from './contract';

function withTable(observe: (database: SqlConnection) => Promise<unknown>) {
  return async (open: OpenDatabase) => {
    const database = await open();
    await database.execute('create table notes (value unique)');
    return observe(database).finally(() => database.close());
  };
}

const VALUES = [null, 0, -7, 5_000_000_000, 1 / 3, '', '007', `'; -- ü 🧱\n`];

export const databaseContract: Contract<OpenDatabase> = {
  'gives back each kind of value unchanged': {
    observe: withTable(async (database) => {
      for (const value of VALUES) await database.execute('insert into notes values (?)', [value]);
      return database.execute('select value from notes order by rowid');
    }),
    expected: VALUES.map((value) => ({ value })),
  },
  'gives rows for returning and pragma, and none for a plain write': {
    observe: withTable(async (database) => [
      await database.execute('insert into notes values (1)'),
      await database.execute('delete from notes returning value'),
      await database.execute('pragma user_version'),
    ]),
    expected: [[], [{ value: 1 }], [{ user_version: 0 }]],
  },
  'rejects a bad statement and carries on': {
    observe: withTable(async (database) => [
      await outcomeOf(database.execute('insert into notes values (1), (1)')),
      await outcomeOf(database.execute('not sql')),
      await database.execute('select * from notes'),
    ]),
    expected: ['rejected', 'rejected', []],
  },
  'calls a database that cannot grow storage-full': {
    observe: withTable(async (database) => {
      await database.execute('pragma max_page_count = 8');
      return outcomeOf(database.execute('insert into notes values (zeroblob(200000))'));
    }),
    expected: 'storage-full',
  },
  'calls a database that makes no sense database-damaged': {
    async observe(open) {
      await withTable(async (database) => {
        await database.execute('pragma writable_schema = on');
        await database.execute(`update sqlite_schema set sql = 'create nonsense'`);
      })(open);
      const database = await open();
      return outcomeOf(database.execute('select * from notes')).finally(() => database.close());
    },
    expected: 'database-damaged',
  },
  'keeps what was committed across a close, and nothing else': {
    async observe(open) {
      await withTable(async (database) => {
        await database.execute('insert into notes values (1)');
        await database.execute('begin');
        await database.execute('insert into notes values (2)');
      })(open);
      const database = await open();
      const rows = await database.execute('select value from notes');
      await database.close();
      return [rows, await outcomeOf(database.execute('select 1'))];
    },
    expected: [[{ value: 1 }], 'rejected'],
  },
};

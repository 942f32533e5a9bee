import { copyFileSync, linkSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { storageFull } from '../../src/domain/problem';
import type { StoreParts } from '../../src/storage/store';
import { tempFolder, testStore, type TestStore } from './test-store';

/** The data as a sudden stop at this moment would leave it, SQLite's journal included. */
export function copyOfData(folder: string) {
  const copy = tempFolder();
  mkdirSync(join(copy, 'files'));
  for (const key of readdirSync(join(folder, 'files'))) {
    linkSync(join(folder, 'files', key), join(copy, 'files', key));
  }
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (entry.isFile()) copyFileSync(join(folder, entry.name), join(copy, entry.name));
  }
  return copy;
}

/** Calls `beforeStep` ahead of each SQL statement and each operation on a file. */
export function stepByStep(parts: StoreParts, beforeStep: () => void): StoreParts {
  const step =
    (call) =>
    async (...args) => {
      beforeStep();
      return call(...args);
    };
  const files = Object.fromEntries(
    Object.entries(parts.files).map(([name, call]) => [name, step(call)]),
  );

  return {
    ...parts,
    async openDatabase() {
      const connection = await parts.openDatabase();
      return { ...connection, execute: step(connection.execute) };
    },
    files: {
      ...files,
      async remove(keys) {
        for (const key of keys) await files.remove([key]);
      },
    },
  };
}

export async function faultyStore(folder: string, overrides: Partial<StoreParts> = {}) {
  let onStep = () => {};
  const kit = await testStore(folder, (parts) =>
    stepByStep({ ...parts, ...overrides }, () => onStep()),
  );

  /** Calls `beforeStep` with 0, 1, 2 and so on, and says whether the action reported success. */
  async function run(action: () => Promise<unknown>, beforeStep: (index: number) => void) {
    let index = 0;
    onStep = () => beforeStep(index++);
    const [{ status }] = await Promise.allSettled([action()]);
    onStep = () => {};
    return status === 'fulfilled';
  }

  return { ...kit, run };
}

export const failAt = (failing: number) => (index: number) => {
  if (index === failing) throw storageFull();
};

export async function allRows({ connection }: TestStore) {
  const rows = {};
  const tables = await connection.execute(`select name from sqlite_schema where type = 'table'`);
  for (const { name } of tables) rows[name] = await connection.execute(`select * from ${name}`);
  return rows;
}

/**
 * Checks all that must hold after any fault, and gives the rows. It takes every column whose name
 * ends in "Key" to hold files, so a table that lacks its triggers fails here.
 */
export async function expectSound(kit: TestStore) {
  const rows = await allRows(kit);
  const references = Object.values(rows)
    .flat()
    .flatMap(Object.entries)
    .filter(([column, key]) => column.endsWith('Key') && key !== null)
    .map(([, key]) => key)
    .sort();
  await kit.store.sweep();

  expect({
    integrity: await kit.connection.execute('pragma integrity_check'),
    brokenForeignKeys: await kit.connection.execute('pragma foreign_key_check'),
    counted: rows.files.flatMap((file) => Array(file.referenceCount).fill(file.key)).sort(),
    onDisk: (await kit.files.list()).sort(),
  }).toEqual({
    integrity: [{ integrity_check: 'ok' }],
    brokenForeignKeys: [],
    counted: references,
    onDisk: [...new Set(references)],
  });
  return rows;
}

export async function reopenSound(folder: string) {
  const kit = await testStore(folder);
  return expectSound(kit).finally(kit.store.close);
}

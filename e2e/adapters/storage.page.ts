import { nanoid } from 'nanoid';
import { openDatabase } from '../../src/platform/database/database.web';
import { openFileStore } from '../../src/platform/files/files.web';
import { openStore } from '../../src/storage/store';

export { BLANK_ITEM } from '../../src/domain/item';
export { outcomeOf } from '../../test/contracts/contract';
export { databaseContract } from '../../test/contracts/database';
export { filesContract } from '../../test/contracts/files';
export { openDatabase, openFileStore };

export async function start(tabOptions?) {
  const files = await openFileStore();
  const store = await openStore({
    openDatabase: () => openDatabase(tabOptions),
    files,
    now: () => new Date(),
    newId: nanoid,
  });
  return { store, files };
}

export function addProject(store, name: string) {
  const blank = { address: '', client: '', preparedBy: '', notes: '' };
  return store.createProject({ ...blank, name, inspectionDate: '2027-01-06' });
}

export async function projectNames(store) {
  return (await store.listProjects()).map((project) => project.name);
}

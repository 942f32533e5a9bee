import { readFileSync, statSync } from 'node:fs';
import { allRows } from '../../test/support/faults';
import { databaseIn, pinAt, PROJECT, testStore } from '../../test/support/test-store';

const SETTINGS = { units: 'ft', defaultPreparedBy: 'Site office', photoQuality: 'standard' };

async function fullProject(kit, text = 'Crack', itemCount = 1) {
  const { store, newPlan, newDraft, newPhoto, newExport } = kit;
  const projectId = await store.createProject({ ...PROJECT, name: text });
  const plan = await store.addPlan(projectId, await newPlan({ name: text }));
  const rest = { placement: pinAt(plan.id), photos: [await newPhoto()] };
  const fields = { title: text, trade: text, description: text.repeat(150) };
  let item;
  for (let count = 0; count < itemCount; count++) {
    item = await store.saveItem(newDraft(projectId, fields, rest));
  }
  await store.saveDraft(newDraft(projectId, fields, rest));
  return { projectId, plan, item, report: await store.addExport(await newExport(projectId)) };
}

test('keeps a project with its counts, and refuses fields that break the rules', async () => {
  const { store, newDraft } = await testStore();
  const id = await store.createProject(PROJECT);
  const fields = { ...PROJECT, name: 'Unit 4', preparedBy: 'Office', inspectionDate: '2028-02-29' };
  await store.updateProject(id, fields);
  for (const status of ['open', 'open', 'complete']) await store.saveItem(newDraft(id, { status }));

  await expect(store.updateProject(id, { ...fields, name: '' })).rejects.toThrow('Enter a name.');
  await expect(store.updateProject('gone', fields)).rejects.toMatchObject({ kind: 'not-found' });
  expect(await store.listProjects()).toMatchObject([
    {
      ...fields,
      id,
      counts: { total: 3, open: 2, complete: 1 },
      lastItemNumber: 3,
      backedUpAt: null,
    },
  ]);
  expect(await store.getProject('gone')).toBeNull();
});

test('dates a project at every change inside it, and no other project', async () => {
  const kit = await testStore();
  const { store } = kit;
  const other = await store.getProject(await store.createProject(PROJECT));
  const { projectId, plan, item, report } = await fullProject(kit);

  for (const change of [
    () => store.updateProject(projectId, PROJECT),
    async () => store.addPlan(projectId, await kit.newPlan()),
    () => store.renamePlan(plan.id, 'Roof'),
    () => store.reorderPlans(projectId, []),
    () => store.saveItem(kit.newDraft(projectId)),
    () => store.setItemStatus(item.id, 'complete'),
    () => store.restoreItemStatus(item.id, item),
    () => store.placeItem(item.id, null),
    () => store.deleteItem(item.id),
    () => store.deletePlan(plan.id, 'keep-items'),
    async () => store.addExport(await kit.newExport(projectId)),
    () => store.deleteExport(report.id),
  ]) {
    const { updatedAt } = await store.getProject(projectId);
    await change();
    expect((await store.getProject(projectId)).updatedAt).not.toBe(updatedAt);
  }
  expect((await store.listProjects())[1]).toEqual(other);
});

test('deleting a project takes its rows and files, and only those', async () => {
  const kit = await testStore();
  await fullProject(kit);
  const before = [await allRows(kit), await kit.files.list()];

  await kit.store.deleteProject((await fullProject(kit)).projectId);

  expect([await allRows(kit), await kit.files.list()]).toEqual(before);
});

test('lists exports newest first, and deletes one with its file', async () => {
  const kit = await testStore();
  const { projectId, report } = await fullProject(kit);
  const later = await kit.store.addExport(await kit.newExport(projectId));
  expect(await kit.store.listExports(projectId)).toEqual([later, report]);

  await kit.store.deleteExport(later.id);
  expect(await kit.files.list()).not.toContain(later.fileKey);
});

test('a snapshot holds the project as it was when asked for, in the chosen units', async () => {
  const kit = await testStore();
  const { projectId, plan, item } = await fullProject(kit);
  await kit.store.saveSettings(SETTINGS);

  const [snapshot] = await Promise.all([
    kit.store.snapshot(projectId),
    kit.store.deleteProject(projectId),
  ]);
  expect(snapshot).toMatchObject({ plans: [plan], items: [item], units: 'ft' });
});

test('a read never sees a write that is going to be rolled back', async () => {
  const { store, files, newDraft, newPhoto } = await testStore();
  const projectId = await store.createProject(PROJECT);
  const photo = await newPhoto();
  await files.remove([photo.fileKey]);

  let isSaving = true;
  const save = store.saveItem(newDraft(projectId, {}, { photos: [photo] }));
  save.catch(() => (isSaving = false));
  while (isSaving) expect((await store.getProject(projectId)).counts.total).toBe(0);
});

test('deleting all data leaves no row, file or text, and gives the space back', async () => {
  const kit = await testStore();
  const path = databaseIn(kit.folder);
  const emptySize = statSync(path).size;
  await fullProject(kit, 'Confidential', 60);
  await kit.store.saveSettings({ ...SETTINGS, defaultPreparedBy: 'Confidential' });
  await kit.newFile();
  expect(readFileSync(path).includes('Confidential')).toBe(true);

  await kit.store.deleteAllData();

  expect(Object.values(await allRows(kit)).flat()).toEqual([]);
  expect(await kit.files.list()).toEqual([]);
  expect(readFileSync(path, 'latin1')).not.toMatch(/confidential/i);
  expect([statSync(path).size, statSync(`${path}-journal`).size]).toEqual([emptySize, 0]);
  expect(await kit.store.getSettings()).toMatchObject({ units: 'm', defaultPreparedBy: '' });
});

test('everyday actions neither scan nor sort the items of a project', async () => {
  const statements = [];
  const kit = await testStore(undefined, (parts) => ({
    ...parts,
    async openDatabase() {
      const { execute, close } = await parts.openDatabase();
      return { close, execute: (...call) => (statements.push(call), execute(...call)) };
    },
  }));
  const { projectId, item } = await fullProject(kit);
  statements.length = 0;

  await kit.store.listProjects();
  await kit.store.listTrades(projectId);
  await kit.store.saveItem(kit.newDraft(projectId, item, { photos: item.photos }));
  await kit.store.setItemStatus(item.id, 'complete');
  for (const filter of [{}, { status: 'open' }, { trade: 'a' }, { status: 'open', trade: 'a' }]) {
    await kit.store.listItems(projectId, filter, { afterNumber: 1, limit: 50 });
  }
  const orders = ['priority', 'dueDate', 'trade', 'room'];
  for (const order of orders) {
    await kit.store.listItems(projectId, {}, { afterNumber: 1, limit: 50, order });
  }
  await kit.store.editItems(projectId, [item.id], { trade: 'Tiler' });

  const steps = [];
  for (const [sql, parameters] of statements.splice(0)) {
    const plan = await kit.connection.execute(`explain query plan ${sql}`, parameters);
    steps.push(...plan.map((step) => step.detail));
  }
  expect(
    steps.filter((step) =>
      /SCAN (item|photos)|^(?!SEARCH signatures ).*\(visitId=\?\)$/.test(step),
    ),
  ).toEqual([]);
  for (const order of orders) {
    expect(steps).toContainEqual(expect.stringContaining(`(projectId=? AND ${order}Rank>?)`));
  }
  for (const columns of [
    '',
    'status=? AND ',
    'foldedTrade=? AND ',
    'foldedTrade=? AND status=? AND ',
  ]) {
    expect(steps).toContainEqual(expect.stringContaining(`(visitId=? AND ${columns}number>?)`));
  }
});

import { pinAt, PROJECT, testStore } from '../../test/support/test-store';

async function project() {
  const kit = await testStore();
  return { ...kit, projectId: await kit.store.createProject(PROJECT) };
}

test('keeps plans in the order given, with those not named last', async () => {
  const { store, projectId, newPlan } = await project();
  const add = async (name) => store.addPlan(projectId, await newPlan({ name }));
  const [a, , c] = [await add('A'), await add('B'), await add('C')];

  await store.renamePlan(a.id, ' Roof ');
  await store.reorderPlans(projectId, [c.id, 'deleted', a.id]);
  await add('D');

  const names = (await store.listPlans(projectId)).map((plan) => plan.name);
  expect(names).toEqual(['C', 'Roof', 'B', 'D']);
});

test('stores a sketch, which has no files and a sheet that may start anywhere', async () => {
  const { store, projectId } = await project();
  const sketch = {
    name: 'Sketch',
    source: 'sketch',
    fileKey: null,
    pdfPage: null,
    pictureKey: null,
    thumbnailKey: null,
    sheet: { x: -120.5, y: -3, width: 2000, height: 1500 },
    metresPerUnit: 0.01,
  };
  const { id } = await store.addPlan(projectId, sketch);
  expect(await store.getPlan(id)).toMatchObject({ ...sketch, projectId });
});

test('a PDF shared by two plans goes with the last of them', async () => {
  const { store, files, projectId, newPlan } = await project();
  const first = await store.addPlan(projectId, await newPlan());
  const second = await store.addPlan(projectId, await newPlan({ fileKey: first.fileKey }));

  await store.deletePlan(first.id, 'keep-items');
  expect(new Set(await files.list())).toEqual(
    new Set([second.fileKey, second.pictureKey, second.thumbnailKey]),
  );
  await store.deletePlan(second.id, 'keep-items');
  expect(await files.list()).toEqual([]);
});

test('a refused plan leaves no file of its own, and takes none that is shared', async () => {
  const { store, files, projectId, newPlan } = await project();
  const { fileKey } = await store.addPlan(projectId, await newPlan());
  const before = await files.list();

  await expect(store.addPlan(projectId, await newPlan({ fileKey, name: '' }))).rejects.toThrow(
    'Enter a name.',
  );
  expect(await files.list()).toEqual(before);
});

test.each([
  ['keep-items', [1, 2], 3],
  ['delete-items', [2], 0],
])('deleting a plan with %s leaves items %j', async (choice, numbers, fileCount) => {
  const { store, files, projectId, newPlan, newDraft, newPhoto } = await project();
  const plan = await store.addPlan(projectId, await newPlan());
  const photos = [await newPhoto()];
  await store.saveItem(newDraft(projectId, {}, { placement: pinAt(plan.id), photos }));
  await store.saveItem(newDraft(projectId));

  await store.deletePlan(plan.id, choice);

  expect(await store.snapshot(projectId)).toMatchObject({
    plans: [],
    items: numbers.map((number) => ({ number, placement: null })),
  });
  expect(await files.list()).toHaveLength(fileCount);
});

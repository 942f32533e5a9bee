import { pinAt, PROJECT, testStore } from '../../test/support/test-store';
import { filesOfPhoto } from '../domain/photo';

const FIRST_PAGE = { afterNumber: 0, limit: 50 };

async function project() {
  const kit = await testStore();
  const projectId = await kit.store.createProject(PROJECT);
  const plan = await kit.store.addPlan(projectId, await kit.newPlan());
  const add = (fields?, rest?) => kit.store.saveItem(kit.newDraft(projectId, fields, rest));
  const edit = (item, fields?, rest?) =>
    add({ ...item, ...fields }, { itemId: item.id, photos: item.photos, ...rest });
  const numbers = async (filter, page = FIRST_PAGE) =>
    (await kit.store.listItems(projectId, filter, page)).map((row) => row.number);
  return { ...kit, projectId, plan, add, edit, numbers };
}

test('gives back an item as it was saved, in the editor, the list and on the plan', async () => {
  const { store, projectId, plan, add, newPhoto } = await project();
  const photos = [await newPhoto(), { ...(await newPhoto()), takenAt: '2026-01-02T09:30:00' }];
  const fields = { title: `'); drop table items; -- 🧱`, priority: 'high', dueDate: '2027-02-28' };
  const placement = pinAt(plan.id, 1 / 3, 0.1);

  const item = await add({ ...fields, description: 'Two\nlines' }, { photos, placement });

  expect(item).toMatchObject({ ...fields, description: 'Two\nlines', photos, placement });
  expect(await store.getItem(item.id)).toEqual(item);
  expect(await store.listItems(projectId, {}, FIRST_PAGE)).toMatchObject([
    { ...fields, id: item.id, placement, thumbnailKey: photos[0].thumbnailKey },
  ]);
  expect(await store.listPins(plan.id)).toEqual([
    { itemId: item.id, number: 1, status: 'open', at: placement.at },
  ]);
});

test('never reuses a number, and spends none on a draft or a refused item', async () => {
  const { store, projectId, add, newDraft } = await project();
  const [, , third] = await Promise.all([add(), add(), add()]);
  await store.deleteItem(third.id);
  await store.saveDraft(newDraft(projectId));
  await expect(add({ title: ' ' })).rejects.toMatchObject({ message: 'Enter a title.' });

  expect((await add()).number).toBe(4);
  expect((await store.saveItem(newDraft(await store.createProject(PROJECT)))).number).toBe(1);
});

test('makes one item of a Save that is pressed twice', async () => {
  const { store, projectId, newDraft, numbers } = await project();
  const draft = newDraft(projectId);
  await Promise.all([store.saveItem(draft), store.saveItem(draft)]);
  expect(await numbers({})).toEqual([1]);
});

test('refuses a fifth photo and keeps all five files', async () => {
  const { files, add, newPhoto } = await project();
  const photos = await Promise.all(Array.from({ length: 5 }, newPhoto));
  await expect(add({}, { photos })).rejects.toMatchObject({ message: 'Maximum 4 photos.' });
  expect(await files.list()).toEqual(expect.arrayContaining(photos.flatMap(filesOfPhoto)));
});

test('reorders photos, and removes the files of one that is dropped', async () => {
  const { files, add, edit, newPhoto } = await project();
  const [first, second, third] = await Promise.all(Array.from({ length: 3 }, newPhoto));
  const item = await add({}, { photos: [first, second, third] });
  const before = await files.list();

  expect((await edit(item, {}, { photos: [third, first] })).photos).toEqual([third, first]);
  expect(await files.list()).toEqual(before.filter((key) => !filesOfPhoto(second).includes(key)));
});

test('refuses a photo whose file is not there', async () => {
  const { files, add, newPhoto, numbers } = await project();
  const photo = await newPhoto();
  await files.remove([photo.printKey]);
  await expect(add({}, { photos: [photo] })).rejects.toMatchObject({ kind: 'not-found' });
  expect(await numbers({})).toEqual([]);
});

test('clamps a pin to the sheet, and refuses one that is nowhere', async () => {
  const { store, plan, add, newPlan } = await project();
  const item = await add({}, { placement: pinAt(plan.id, -0.2, 7) });
  expect(item.placement).toEqual(pinAt(plan.id, 0, 1));

  const foreignPlan = await store.addPlan(await store.createProject(PROJECT), await newPlan());
  await expect(store.placeItem(item.id, pinAt(foreignPlan.id))).rejects.toMatchObject({
    kind: 'not-found',
  });
  await expect(store.placeItem(item.id, pinAt(plan.id, NaN))).rejects.toMatchObject({
    kind: 'bad-input',
  });

  await store.placeItem(item.id, null);
  expect(await store.listPins(plan.id)).toEqual([]);
});

test('dates a completion once, clears it on reopening, and restores it on undo', async () => {
  const { store, add, edit } = await project();
  const item = await add({ status: 'complete' });
  expect(item.completedAt).toBe(item.createdAt);
  expect((await edit(item, { title: 'Chipped tile' })).completedAt).toBe(item.completedAt);

  const before = await store.setItemStatus(item.id, 'open');
  expect(await store.getItem(item.id)).toMatchObject({ status: 'open', completedAt: null });

  await store.restoreItemStatus(item.id, before);
  expect((await store.getItem(item.id)).completedAt).toBe(item.completedAt);
});

test('filters and pages in number order', async () => {
  const { add, numbers } = await project();
  for (const trade of ['Painter', 'Tiler', '']) {
    await add({ trade });
    await add({ trade, status: 'complete' });
  }
  expect(await numbers({}, { afterNumber: 2, limit: 3 })).toEqual([3, 4, 5]);
  expect(await numbers({ status: 'complete' })).toEqual([2, 4, 6]);
  expect(await numbers({ trade: 'Tiler' })).toEqual([3, 4]);
  expect(await numbers({ trade: 'Tiler', status: 'open' })).toEqual([3]);
  expect(await numbers({ trade: '' })).toEqual([5, 6]);
});

test('treats "Painter", "painter " and "PAINTER" as one trade', async () => {
  const { store, projectId, add, numbers } = await project();
  for (const trade of ['Painter', 'painter ', 'PAINTER', 'Électricien', '']) await add({ trade });

  expect(await store.listTrades(projectId)).toEqual(['Électricien', 'Painter']);
  expect(await numbers({ trade: ' pAinter' })).toEqual([1, 2, 3]);
  expect((await add({ trade: 'ÉLECTRICIEN' })).trade).toBe('Électricien');
});

test('lets the only item of a trade correct its spelling, and forgets an unused trade', async () => {
  const { store, projectId, add, edit } = await project();
  const item = await edit(await add({ trade: 'hvac' }), { trade: 'HVAC' });
  expect(await store.listTrades(projectId)).toEqual(['HVAC']);

  await store.deleteItem(item.id);
  expect(await store.listTrades(projectId)).toEqual([]);
});

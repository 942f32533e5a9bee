import { pinAt, PROJECT, testStore } from '../../test/support/test-store';
import { filesOfPhoto } from '../domain/photo';

async function project() {
  const kit = await testStore();
  return { ...kit, projectId: await kit.store.createProject(PROJECT) };
}

test('comes back after a restart to the draft last typed in, as it was typed', async () => {
  const { store, folder, projectId, newDraft, newPhoto, newPlan } = await project();
  const placement = pinAt((await store.addPlan(projectId, await newPlan())).id);
  const fields = { title: '', description: ' half a th' };
  const draft = newDraft(projectId, fields, { placement, photos: [await newPhoto()] });
  for (const each of [draft, newDraft(projectId), draft]) await store.saveDraft(each);
  await store.close();

  expect(await (await testStore(folder)).store.latestDraft()).toEqual(draft);
});

test('releases a photo dropped from a draft, unless the saved item has it', async () => {
  const { store, files, projectId, newDraft, newPhoto } = await project();
  const saved = await newPhoto();
  const draft = newDraft(projectId, {}, { photos: [saved] });
  await store.saveItem(draft);

  await store.saveDraft({ ...draft, photos: [await newPhoto()] });
  await store.saveDraft({ ...draft, photos: [] });

  expect((await files.list()).sort()).toEqual(filesOfPhoto(saved).sort());
});

test('keeps the draft and its photos when a save is refused, and drops it on success', async () => {
  const { store, files, projectId, newDraft, newPhoto } = await project();
  const draft = newDraft(projectId, { title: '' }, { photos: [await newPhoto()] });
  await store.saveDraft(draft);

  await expect(store.saveItem(draft)).rejects.toMatchObject({ kind: 'bad-input' });
  expect(await store.getDraft(draft.itemId)).toEqual(draft);

  await store.saveItem({ ...draft, fields: { ...draft.fields, title: 'Crack' } });
  expect(await store.latestDraft()).toBeNull();
  expect(await files.list()).toHaveLength(3);
});

test('a draft follows when its item is ticked or its pin is moved', async () => {
  const { store, projectId, newDraft, newPlan } = await project();
  const placement = pinAt((await store.addPlan(projectId, await newPlan())).id);
  const draft = newDraft(projectId);
  await store.saveItem(draft);
  await store.saveDraft(draft);

  await store.setItemStatus(draft.itemId, 'complete');
  await store.placeItem(draft.itemId, placement);

  const fields = { ...draft.fields, status: 'complete' };
  expect(await store.latestDraft()).toEqual({ ...draft, fields, placement });
});

test('a draft loses only its pin with its plan, and goes with its project', async () => {
  const { store, files, projectId, newDraft, newPhoto, newPlan } = await project();
  const plan = await store.addPlan(projectId, await newPlan());
  const draft = newDraft(projectId, {}, { placement: pinAt(plan.id), photos: [await newPhoto()] });
  await store.saveDraft(draft);

  await store.deletePlan(plan.id, 'delete-items');
  expect(await store.latestDraft()).toEqual({ ...draft, placement: null });
  await store.saveDraft(draft);
  expect(await store.latestDraft()).toEqual({ ...draft, placement: null });

  await store.deleteProject(projectId);
  expect(await store.latestDraft()).toBeNull();
  expect(await files.list()).toEqual([]);
});

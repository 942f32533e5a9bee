import fc from 'fast-check';
import { contentsOf, fillStore, withFileHashes } from '../../test/support/full-store';
import { aShape } from '../../test/support/shapes';
import { pinAt, PROJECT, testStore } from '../../test/support/test-store';
import { sourceOf } from '../domain/bytes';
import { draftOf } from '../domain/item-draft';
import { findingOf } from '../domain/visit';
import { restoreBackup } from '../exchange/restore-backup';
import { writeBackup } from '../exchange/write-backup';

const NEXT_YEAR = { inspectionDate: '2028-01-06', preparedBy: 'The agent' };

async function secondVisit() {
  const kit = await testStore();
  const projectId = await fillStore(kit);
  const first = await kit.store.snapshot(projectId);
  await kit.store.startVisit(projectId, NEXT_YEAR);
  return { ...kit, projectId, first };
}

test('a new visit has the same plans, items and numbers, and no photos or signatures yet', async () => {
  const { store, projectId, first } = await secondVisit();
  const second = await store.snapshot(projectId);

  expect(second).toMatchObject({
    project: NEXT_YEAR,
    plans: first.plans,
    shapes: first.shapes,
    signatures: [],
  });
  expect(second.items).toEqual(
    first.items.map((item) => ({ ...item, photos: [], earlier: expect.anything() })),
  );
  expect(second.items[0].earlier.photos).toEqual(
    first.items[0].photos.map((photo) => ({ ...photo, visitDay: '2027-01-06', visitNumber: 1 })),
  );
  expect(second.items.map(findingOf)).toEqual(['unchecked', 'closed']);
  expect((await store.getProject(projectId)).counts).toEqual({ total: 2, open: 1, complete: 1 });
  expect(await store.latestDraft()).toMatchObject({ fields: { title: 'Half writ' }, photos: [{}] });
});

test('each visit has its own four photos, and four more of a repair', async () => {
  const { store, projectId, first, newPhoto } = await secondVisit();
  const photos = [];
  for (let index = 0; index < 8; index++)
    photos.push({ ...(await newPhoto()), isAfter: index % 2 === 0 || undefined });
  const draft = { ...draftOf(first.items[0]), photos };
  const saved = await store.saveItem(draft);

  expect(saved.photos.map(({ isAfter }) => !!isAfter).join()).toMatch(/^(false,){4}(true,?){4}$/);
  expect(saved.earlier.photos).toHaveLength(2);
  await expect(
    store.saveItem({ ...draft, photos: [...photos.slice(1), await newPhoto()] }),
  ).rejects.toThrow('Maximum 4');

  await store.startVisit(projectId, NEXT_YEAR);
  await store.startVisit(projectId, NEXT_YEAR);
  expect((await store.getItem(saved.id)).earlier.photos).toHaveLength(8);
});

test('nothing done in a later visit changes a closed one, or removes its files', async () => {
  const acts = {
    edit: async ({ store, newPhoto }, item) =>
      store.saveItem({
        ...draftOf(item),
        fields: { ...draftOf(item).fields, title: 'Other' },
        photos: [await newPhoto()],
      }),
    repair: ({ store }, item) => store.setOutcome(item.id, 'repaired'),
    worsen: ({ store }, item) => store.setOutcome(item.id, 'worse'),
    remove: ({ store }, item) => store.deleteItem(item.id),
    move: ({ store }, item, plan) => store.placeItem(item.id, pinAt(plan.id)),
    add: ({ store, newDraft, projectId }) => store.saveItem(newDraft(projectId)),
    rename: ({ store }, _, plan) => store.renamePlan(plan.id, 'Other'),
    dropPlan: ({ store }, _, plan) => store.deletePlan(plan.id, 'delete-items'),
    draw: ({ store }, _, plan) =>
      store.changeSketch(plan.id, {
        sheet: { ...plan.sheet, width: 5000 },
        metresPerUnit: 1,
        put: [aShape('new')],
        removedIds: [],
        carry: null,
      }),
    retitle: ({ store, projectId }) => store.updateProject(projectId, PROJECT),
    sign: ({ store, projectId }) =>
      store.addSignature(projectId, { name: 'The agent', path: 'M1 1L2 2' }),
    again: ({ store, projectId }) => store.startVisit(projectId, NEXT_YEAR),
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(acts)), fc.nat(1)), { minLength: 8 }),
      async (steps) => {
        const kit = await secondVisit();
        const { store, files, projectId, first } = kit;
        const record = ({ project: { updatedAt, ...project }, visit, ...rest }) =>
          withFileHashes({ project, ...rest }, files);
        const before = await record(first);
        for (const [name, index] of steps) {
          const { items, plans } = await store.snapshot(projectId);
          if (items.length > 0 && plans.length > 0)
            await acts[name](kit, items.at(-index), plans.at(-index));
        }
        await store.sweep();
        expect(await record(await store.snapshot(projectId, first.visit.id))).toEqual(before);
      },
    ),
    { seed: 8, numRuns: 10 },
  );
});

test('a walk goes room by room through what was open, and a tick in the list counts as a repair', async () => {
  const { store, newDraft } = await testStore();
  const projectId = await store.createProject(PROJECT);
  const ids = [];
  for (const [locationNote, status] of [
    ['Kitchen', 'open'],
    ['Hall', 'open'],
    ['Hall', 'complete'],
    ['kitchen, sink', 'open'],
  ]) {
    ids.push((await store.saveItem(newDraft(projectId, { locationNote, status }))).id);
  }
  expect(await store.listStops(projectId)).toEqual([]);
  await store.startVisit(projectId, NEXT_YEAR);
  await store.saveItem(newDraft(projectId));
  await store.setItemStatus(ids[0], 'complete');
  await store.setOutcome(ids[1], 'repaired');
  await store.setOutcome(ids[1], 'worse');
  await store.deleteItem(ids[2]);

  expect(await store.listStops(projectId)).toMatchObject([
    { id: ids[1], finding: 'worse' },
    { id: ids[0], finding: 'repaired' },
    { id: ids[3], finding: 'unchecked' },
  ]);
  const { items, removedItems } = await store.snapshot(projectId);
  expect(items.map(findingOf)).toEqual(['repaired', 'worse', 'unchecked', 'new']);
  expect(removedItems).toEqual([{ number: 3 }]);
});

test('an item’s history has its checks, completions and reopenings, but no slip that was undone', async () => {
  let day = '2027-01-06';
  const { store, newDraft } = await testStore(undefined, (parts) => ({
    ...parts,
    now: () => new Date(`${day}T12:00:00`),
  }));
  const projectId = await store.createProject(PROJECT);
  const item = await store.saveItem(newDraft(projectId, { closingNote: 'Filled' }));
  await store.restoreItemStatus(item.id, await store.setItemStatus(item.id, 'complete'));
  day = '2027-02-01';
  await store.setItemStatus(item.id, 'complete');
  day = '2027-03-01';
  await store.restoreItemStatus(item.id, await store.setItemStatus(item.id, 'open'));
  day = '2027-04-01';
  await store.setItemStatus(item.id, 'open');
  day = '2028-01-06';
  await store.startVisit(projectId, NEXT_YEAR);
  await store.setOutcome(item.id, 'worse');

  expect(await store.getHistory(item.id)).toEqual([
    { day: '2027-01-06', kind: 'added', note: '' },
    { day: '2027-02-01', kind: 'completed', note: 'Filled' },
    { day: '2027-04-01', kind: 'reopened', note: '' },
    { day: '2028-01-06', kind: 'worse', note: '' },
  ]);
});

test('a backup holds every visit, and deleting the project removes the files of them all', async () => {
  const kit = await secondVisit();
  await kit.store.setOutcome(kit.first.items[0].id, 'same');
  const { key } = await writeBackup({ ...kit, now: new Date() }, null);
  const other = await testStore();
  await restoreBackup(other, sourceOf(await kit.files.read(key)));
  expect(await contentsOf(other)).toEqual(await contentsOf(kit));

  await other.store.deleteProject(kit.projectId);
  expect(await other.files.list()).toEqual([(await other.store.getLogo()).fileKey]);
});

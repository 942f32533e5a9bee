import * as fc from 'fast-check';
import { CHECKLIST_MOVES } from '../../test/support/checklist-moves';
import { copyOfData, failAt, faultyStore, reopenSound } from '../../test/support/faults';
import { pinAt, PROJECT, tempFolder } from '../../test/support/test-store';

/** One project, as plainly as it can be told. */
const EMPTY_MODEL = { lastNumber: 0, planIds: [], items: {}, drafts: {}, rooms: [], meter: null };
const ITEM_IDS = ['a', 'b', 'c', 'd'];

const pick = (list, choice: number) => list[choice % list.length];

async function edited(kit, model, projectId: string, choice: number) {
  const itemId = pick(ITEM_IDS, choice);
  const { photos = [], status = 'open' } = model.drafts[itemId] ?? model.items[itemId] ?? {};
  const entry = {
    title: `Title ${choice}`,
    status,
    planId: pick([null, ...model.planIds], choice >> 2),
    photos: choice % 3 === 0 ? photos.slice(1) : [await kit.newPhoto(), ...photos].slice(0, 4),
  };
  const placement = entry.planId && pinAt(entry.planId);
  const fields = { title: entry.title, status };
  const draft = kit.newDraft(projectId, fields, { itemId, placement, photos: entry.photos });
  return { itemId, entry, draft };
}

/** Each changes the model, and gives the call that should do the same to the store. */
const MOVES = {
  async saveItem(kit, model, projectId, choice) {
    const { itemId, entry, draft } = await edited(kit, model, projectId, choice);
    model.items[itemId] = { ...entry, number: model.items[itemId]?.number ?? ++model.lastNumber };
    delete model.drafts[itemId];
    return () => kit.store.saveItem(draft);
  },
  async saveDraft(kit, model, projectId, choice) {
    const { itemId, entry, draft } = await edited(kit, model, projectId, choice);
    model.drafts[itemId] = entry;
    return () => kit.store.saveDraft(draft);
  },
  discardDraft(kit, model, _, choice) {
    delete model.drafts[pick(ITEM_IDS, choice)];
    return () => kit.store.discardDraft(pick(ITEM_IDS, choice));
  },
  deleteItem(kit, model, _, choice) {
    delete model.items[pick(ITEM_IDS, choice)];
    delete model.drafts[pick(ITEM_IDS, choice)];
    return () => kit.store.deleteItem(pick(ITEM_IDS, choice));
  },
  tick(kit, model, _, choice) {
    const id = pick(Object.keys(model.items), choice);
    if (!id) return null;
    const status = model.items[id].status === 'open' ? 'complete' : 'open';
    for (const entry of [model.items[id], model.drafts[id] ?? {}]) entry.status = status;
    return () => kit.store.setItemStatus(id, status);
  },
  async addPlan(kit, model, projectId) {
    const plan = await kit.newPlan();
    model.planIds.push(kit.nextId());
    return () => kit.store.addPlan(projectId, plan);
  },
  deletePlan(kit, model, _, choice) {
    const planId = pick(model.planIds, choice >> 1);
    if (!planId) return null;
    const fate = pick(['keep-items', 'delete-items'], choice);
    model.planIds = model.planIds.filter((id) => id !== planId);
    for (const id of ITEM_IDS) {
      if (fate === 'delete-items' && model.items[id]?.planId === planId) {
        delete model.items[id];
        delete model.drafts[id];
      }
      for (const entry of [model.items[id], model.drafts[id]]) {
        if (entry?.planId === planId) entry.planId = null;
      }
    }
    return () => kit.store.deletePlan(planId, fate);
  },
  ...CHECKLIST_MOVES,
};

async function observe({ store, connection }, projectId: string) {
  const entryOf = ({ title, status }, { placement, photos }) => ({
    title,
    status,
    planId: placement?.planId ?? null,
    photos,
  });
  const { plans, items } = await store.snapshot(projectId);
  const drafts = (await Promise.all(ITEM_IDS.map((id) => store.getDraft(id)))).filter(Boolean);
  const { rooms, readings } = await store.getChecklist(projectId);
  const open = items.filter((item) => item.status === 'open').length;
  expect((await store.getProject(projectId)).counts).toMatchObject({ total: items.length, open });

  return {
    lastNumber: (await connection.execute('select * from projects'))[0].lastItemNumber,
    rooms,
    meter: readings[0]?.value ?? null,
    planIds: plans.map((plan) => plan.id),
    items: Object.fromEntries(
      items.map((item) => [item.id, { ...entryOf(item, item), number: item.number }]),
    ),
    drafts: Object.fromEntries(drafts.map((draft) => [draft.itemId, entryOf(draft.fields, draft)])),
  };
}

const turnsOfAWalk = fc.array(
  fc.record({
    move: fc.constantFrom('saveItem', 'saveDraft', ...Object.keys(MOVES)),
    choice: fc.noBias(fc.nat(999)),
    fault: fc.constantFrom('none', 'none', 'error', 'stop'),
    step: fc.noBias(fc.nat(24)),
  }),
  { minLength: 80, maxLength: 80 },
);

test('a random walk of actions and faults loses nothing', async () => {
  async function walk(turns) {
    let count = 0;
    const open = async (folder) => ({
      ...(await faultyStore(folder, { newId: () => `id-${count++}` })),
      nextId: () => `id-${count}`,
    });
    let kit = await open(tempFolder());
    const projectId = await kit.store.createProject(PROJECT);
    let model = EMPTY_MODEL;

    for (const { move, choice, fault, step } of turns) {
      const next = JSON.parse(JSON.stringify(model));
      const action = await MOVES[move](kit, next, projectId, choice);
      if (!action) continue;

      let stopped;
      const succeeded = await kit.run(action, (index) => {
        if (fault === 'error') failAt(step)(index);
        if (fault === 'stop' && index === step) stopped = copyOfData(kit.folder);
      });
      expect(succeeded || fault === 'error').toBe(true);
      if (stopped) {
        await kit.store.close();
        await reopenSound(stopped);
        kit = await open(stopped);
      }

      const allowed = stopped ? [model, next] : [succeeded ? next : model];
      model = await observe(kit, projectId);
      expect(allowed).toContainEqual(model);
    }
    await kit.store.close();
    await reopenSound(kit.folder);
  }

  await fc.assert(fc.asyncProperty(turnsOfAWalk, walk), {
    seed: 1,
    numRuns: 4,
    endOnFailure: true,
  });
});

import * as fc from 'fast-check';
import { CHECKLIST_MOVES } from '../../test/support/checklist-moves';
import { copyOfData, failAt, faultyStore, reopenSound } from '../../test/support/faults';
import { pinAt, PROJECT, tempFolder } from '../../test/support/test-store';

/** One project, as plainly as it can be told. */
const EMPTY_MODEL = {
  lastNumber: 0,
  plans: [],
  items: {},
  drafts: {},
  rooms: [],
  meter: null,
  closed: [],
};
const MOST_CLOSED = 2;

const pick = (list, choice: number) => list[choice % list.length];
const copyOf = (value, change?) => JSON.parse(JSON.stringify(value), change);

/** Four ids. One that was deleted is not used again if a closed visit holds it. */
function itemIdsOf({ items, closed }) {
  const held = closed.flatMap((record) => record.items.map(({ id }) => id));
  return [...'abcdefghijkl'].filter((id) => items[id] || !held.includes(id)).slice(0, 4);
}

async function recordOf(store, projectId: string, visitId?: string) {
  const record = copyOf(await store.snapshot(projectId, visitId));
  delete record.project.updatedAt;
  delete record.visit.closedAt;
  return record;
}

async function photoOrShot(kit, choice: number) {
  const photo = await kit.newPhoto();
  if (choice % 2 === 0) return photo;
  await kit.store.discardFiles([photo.printKey, photo.thumbnailKey]);
  return { ...photo, printKey: photo.fileKey, thumbnailKey: photo.fileKey };
}

async function edited(kit, model, projectId: string, choice: number) {
  const itemId = pick(itemIdsOf(model), choice >> 1);
  const { photos = [], status = 'open' } = model.drafts[itemId] ?? model.items[itemId] ?? {};
  const entry = {
    title: `Title ${choice}`,
    status,
    planId: pick([null, ...model.plans], choice >> 3)?.id ?? null,
    photos:
      choice % 3 === 0 ? photos.slice(1) : [await photoOrShot(kit, choice), ...photos].slice(0, 4),
  };
  const placement = entry.planId && pinAt(entry.planId);
  const fields = { title: entry.title, status };
  const draft = kit.newDraft(projectId, fields, { itemId, placement, photos: entry.photos });
  return { itemId, entry, draft };
}

function setStatus({ items, drafts }, id: string, status: string) {
  if (items[id].status === status) return;
  for (const entry of [items[id], drafts[id] ?? {}]) entry.status = status;
}

/** Each changes the model, and gives the call that should do the same to the store. */
const MOVES = {
  async saveItem(kit, model, projectId, choice) {
    const { itemId, entry, draft } = await edited(kit, model, projectId, choice);
    const { number = ++model.lastNumber, claims = 0 } = model.items[itemId] ?? {};
    model.items[itemId] = { ...entry, number, claims };
    delete model.drafts[itemId];
    return () => kit.store.saveItem(draft);
  },
  async saveDraft(kit, model, projectId, choice) {
    const { itemId, entry, draft } = await edited(kit, model, projectId, choice);
    model.drafts[itemId] = entry;
    return () => kit.store.saveDraft(draft);
  },
  discardDraft(kit, model, _, choice) {
    const id = pick(itemIdsOf(model), choice);
    delete model.drafts[id];
    return () => kit.store.discardDraft(id);
  },
  deleteItem(kit, model, _, choice) {
    const id = pick(itemIdsOf(model), choice);
    delete model.items[id];
    delete model.drafts[id];
    return () => kit.store.deleteItem(id);
  },
  tick(kit, model, _, choice) {
    const id = pick(Object.keys(model.items), choice);
    if (!id) return null;
    const status = model.items[id].status === 'open' ? 'complete' : 'open';
    setStatus(model, id, status);
    return () => kit.store.setItemStatus(id, status);
  },
  editItems(kit, model, projectId, choice) {
    const ids = Object.keys(model.items);
    const status = pick(['open', 'complete'], choice);
    for (const id of ids) setStatus(model, id, status);
    return () => kit.store.editItems(projectId, ids, { status });
  },
  acceptClaims(kit, { items }, projectId) {
    const issuedAt = '2027-01-06T09:00:00.000Z';
    const claims = Object.entries(items).map(([itemId, item]) => {
      if (item.status === 'open') item.claims++;
      return { itemId, trade: '', isFixed: true, note: `Try ${item.claims}`, issuedAt };
    });
    return () => kit.store.acceptClaims(projectId, claims);
  },
  // It is the same photo in other sizes, and so all that may reach a closed visit.
  async developShot(kit, model, _, choice) {
    const shotKey = pick(await kit.store.listShots(), choice);
    if (!shotKey) return null;
    const photo = await kit.newPhoto();
    const develop = (_, value) =>
      value?.fileKey === shotKey ? { ...value, ...photo, id: value.id } : value;
    for (const part of ['items', 'closed']) model[part] = copyOf(model[part], develop);
    return () => kit.store.developShot(shotKey, photo);
  },
  async startVisit({ store }, model, projectId) {
    if (model.closed.length === MOST_CLOSED || model.lastNumber === 0) return null;
    model.closed.push(await recordOf(store, projectId));
    for (const [id, item] of Object.entries(model.items)) {
      const held = item.photos.splice(0).map((photo) => photo.id);
      const draft = model.drafts[id];
      if (draft) draft.photos = draft.photos.filter((photo) => !held.includes(photo.id));
    }
    for (const room of model.rooms) {
      room.photos = [];
      for (const part of room.parts) part.faults = null;
    }
    model.meter &&= '';
    return () => store.startVisit(projectId, PROJECT);
  },
  async addPlan(kit, model, projectId) {
    const plan = await kit.newPlan();
    model.plans.push({ id: kit.nextId(), fileKey: plan.fileKey });
    return () => kit.store.addPlan(projectId, plan);
  },
  async replacePlan(kit, model, _, choice) {
    const old = pick(model.plans, choice);
    if (!old) return null;
    const plan = await kit.newPlan();
    old.fileKey = plan.fileKey;
    const alignment = { scale: 0.9, angle: 0, dx: 5, dy: 5 };
    return () => kit.store.replacePlan(old.id, { plan, alignment, strays: null });
  },
  deletePlan(kit, model, _, choice) {
    const planId = pick(model.plans, choice >> 1)?.id;
    if (!planId) return null;
    const fate = pick(['keep-items', 'delete-items'], choice);
    model.plans = model.plans.filter(({ id }) => id !== planId);
    for (const id of itemIdsOf(model)) {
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
  const drafted = await connection.execute('select itemId from drafts');
  const drafts = await Promise.all(drafted.map(({ itemId }) => store.getDraft(itemId)));
  const claims = await store.listProjectClaims(projectId);
  const closed = (await store.listVisits(projectId)).slice(0, -1);
  const { rooms, readings } = await store.getChecklist(projectId);
  const open = items.filter((item) => item.status === 'open').length;
  expect((await store.getProject(projectId)).counts).toMatchObject({ total: items.length, open });

  return {
    lastNumber: (await connection.execute('select * from projects'))[0].lastItemNumber,
    rooms,
    meter: readings[0]?.value ?? null,
    closed: await Promise.all(closed.map(({ id }) => recordOf(store, projectId, id))),
    plans: plans.map(({ id, fileKey }) => ({ id, fileKey })),
    items: Object.fromEntries(
      items.map((item) => [
        item.id,
        {
          ...entryOf(item, item),
          number: item.number,
          claims: claims.filter(({ itemId }) => itemId === item.id).length,
        },
      ]),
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

test('a random walk of actions and faults loses nothing, and changes no closed visit', async () => {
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

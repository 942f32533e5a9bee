import { aShape } from '../../test/support/shapes';
import { pinAt, PROJECT, testStore } from '../../test/support/test-store';

const SHEET = { x: 0, y: 0, width: 1000, height: 500 };
/** Twice the size, on a sheet that ends at the old one's middle. */
const DOUBLED = { scale: 2, angle: 0, dx: 0, dy: -100 };

async function markedPlan() {
  const kit = await testStore();
  const { store, newPlan, newDraft, newFile } = kit;
  const projectId = await store.createProject(PROJECT);
  const plan = await store.addPlan(projectId, await newPlan({ sheet: SHEET }));
  const drawn = { sheet: SHEET, metresPerUnit: 0.02, removedIds: [], carry: null };
  await store.changeSketch(plan.id, { ...drawn, put: [aShape('wall')] });
  await store.setTiles(plan.pictureKey, await newFile());
  const draftAt = (x) => newDraft(projectId, {}, { placement: pinAt(plan.id, x, 0.5) });
  await store.saveItem(draftAt(0.25));
  const draft = draftAt(0.125);
  await store.saveDraft(draft);

  const next = await newPlan({ name: 'Rev B', pdfPage: 3, sheet: SHEET });
  const replace = (strays, alignment = DOUBLED) =>
    store.replacePlan(plan.id, { plan: next, alignment, strays });
  const spots = async () => (await store.snapshot(projectId)).items.map((it) => it.placement?.at);
  return { ...kit, projectId, plan, next, draft, draftAt, replace, spots };
}

test('pins, drafts, shapes and the scale follow, and the old files and tiles go', async () => {
  const { store, files, plan, next, draft, replace, spots } = await markedPlan();
  await replace(null);

  const kept = { name: plan.name, tilesKey: null, metresPerUnit: 0.01 };
  expect(await store.getPlan(plan.id)).toEqual({ ...plan, ...next, ...kept });
  expect(await spots()).toEqual([{ x: 0.5, y: 0.8 }]);
  expect((await store.getDraft(draft.itemId)).placement).toEqual(pinAt(plan.id, 0.25, 0.8));
  expect(await store.listShapes(plan.id)).toEqual([
    aShape('wall', { y1: -100, x2: 800, y2: -100, strokeWidth: 20 }),
  ]);
  expect(new Set(await files.list())).toEqual(
    new Set([next.fileKey, next.pictureKey, next.thumbnailKey]),
  );
});

test.each([
  ['unpin', undefined],
  ['move-to-edge', { x: 1, y: 0.8 }],
])('a pin that misses the sheet is kept as the user chose: %s', async (strays, at) => {
  const { store, draftAt, replace, spots } = await markedPlan();
  await store.saveItem(draftAt(0.75));
  const draft = draftAt(0.9);
  await store.saveDraft(draft);
  await replace(strays);

  expect(await spots()).toEqual([{ x: 0.5, y: 0.8 }, at]);
  expect((await store.getDraft(draft.itemId)).placement?.at).toEqual(at);
});

test.each([
  ['an item', 'saveItem', DOUBLED],
  ['a draft', 'saveDraft', DOUBLED],
  ['an impossible alignment', 'saveItem', { ...DOUBLED, scale: NaN }],
])('changes nothing if %s would lose a pin unasked', async (_name, save, alignment) => {
  const { store, projectId, draftAt, replace } = await markedPlan();
  await store[save](draftAt(0.75));
  const before = await store.getArchive(projectId);

  await expect(replace(null, alignment)).rejects.toMatchObject({ kind: 'bad-input' });
  expect(await store.getArchive(projectId)).toEqual(before);
});

test('a closed visit keeps its sheet, pins and shapes', async () => {
  const { store, connection, files, projectId, plan, draft, replace } = await markedPlan();
  await store.discardDraft(draft.itemId);
  await store.startVisit(projectId, { inspectionDate: '2027-07-01', preparedBy: '' });
  const closedRows = async () => {
    const rows = [];
    for (const table of ['planRevisions', 'shapes', 'itemRecords']) {
      const closed = `visitId = (select id from visits where closedAt is not null)`;
      rows.push(...(await connection.execute(`select * from ${table} where ${closed}`)));
    }
    return rows;
  };
  const before = await closedRows();
  await replace(null);

  expect(before).toHaveLength(3);
  expect(await closedRows()).toEqual(before);
  expect(await files.list()).toContain(plan.pictureKey);
});

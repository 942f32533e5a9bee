import { allRows } from '../../test/support/faults';
import { PROJECT, testStore } from '../../test/support/test-store';

const CLAIM = { trade: 'Tiler', isFixed: true, note: '', issuedAt: '2027-01-06T09:00:00.000Z' };

/** An hour passes between actions, so that nothing is taken for a slip by its timing. */
async function project() {
  let time = Date.parse(CLAIM.issuedAt);
  const now = () => new Date((time += 3_600_000));
  const kit = await testStore(undefined, (parts) => ({ ...parts, now }));
  const { store } = kit;
  const projectId = await store.createProject(PROJECT);
  const drafts = [
    { trade: 'Tiler', dueDate: '2027-02-01' },
    { trade: 'painter', status: 'complete', priority: 'high' },
    { priority: 'low' },
    { trade: 'Plumber' },
  ].map((fields) => kit.newDraft(projectId, fields));
  for (const draft of drafts) await store.saveItem(draft);
  const ids = drafts.map(({ itemId }) => itemId);
  await store.startVisit(projectId, { inspectionDate: '2028-01-06', preparedBy: '' });
  await store.setOutcome(ids[2], 'worse');
  await store.acceptClaims(projectId, [{ ...CLAIM, itemId: ids[0] }]);
  await store.saveDraft(drafts[0]);
  const edit = (fields) => store.editItems(projectId, ids.slice(0, 3), fields);
  const items = async () => (await store.snapshot(projectId)).items;
  return { ...kit, projectId, ids, edit, items };
}

test.each([
  { trade: 'Roofer' },
  { trade: '' },
  { priority: 'high' },
  { dueDate: '2027-03-01' },
  { dueDate: null },
  { status: 'complete' },
  { status: 'open' },
])('sets %j on the chosen items alone, and undo leaves every row as it was', async (fields) => {
  const kit = await project();
  const { store, projectId, ids, edit, items } = kit;
  async function rows() {
    const { projects, itemIndex, ...others } = await allRows(kit);
    return { ...others, itemIndex: new Set(itemIndex) };
  }
  const [{ id: closedId }] = await store.listVisits(projectId);
  const closed = ({ itemRecords }) => itemRecords.filter(({ visitId }) => visitId === closedId);
  const [before, other] = [await rows(), (await items())[3]];

  const edited = await edit(fields);
  expect(await items()).toMatchObject([fields, fields, fields, other]);
  expect((await store.getDraft(ids[0])).fields).toMatchObject(fields);
  expect(closed(await rows())).toEqual(closed(before));

  await store.restoreItems(projectId, edited);
  expect(await rows()).toEqual(before);
});

test('completing many confirms their claims, and keeps an earlier completion date', async () => {
  const { store, projectId, edit, items } = await project();
  const [, done] = await items();
  await edit({ status: 'complete' });
  expect((await items())[1]).toEqual(done);
  expect(await store.listClaimedItems(projectId)).toEqual([]);
  expect((await store.getProject(projectId)).counts).toMatchObject({ open: 1, complete: 3 });
});

test('a trade takes the spelling of the items that are not being changed', async () => {
  const { store, projectId, edit } = await project();
  await edit({ trade: 'Painter' });
  expect(await store.listTrades(projectId)).toEqual(['Painter', 'Plumber']);
  await edit({ trade: ' PLUMBER' });
  expect(await store.listTrades(projectId)).toEqual(['Plumber']);
});

test('refuses a bad value, and an undo passes over an item deleted since', async () => {
  const { store, projectId, ids, edit, items } = await project();
  await expect(edit({ dueDate: '2027-02-30' })).rejects.toThrow('Choose a date.');
  const edited = await edit({ priority: 'high' });
  await store.deleteItem(ids[0]);
  await store.restoreItems(projectId, edited);
  expect((await items()).map(({ priority }) => priority)).toEqual(['high', 'low', 'normal']);
});

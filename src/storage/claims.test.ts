import fc from 'fast-check';
import { PROJECT, testStore } from '../../test/support/test-store';
import { standingsOf } from '../domain/claim';

const CLAIM = { trade: 'Tiler', isFixed: true, note: '', issuedAt: '2027-01-06T09:00:00.000Z' };

async function scene() {
  let time = Date.parse('2027-01-06T09:00:00Z');
  const { store, newDraft } = await testStore(undefined, (parts) => ({
    ...parts,
    now: () => new Date((time += 1000)),
  }));
  const projectId = await store.createProject(PROJECT);
  const draft = newDraft(projectId);
  const { id } = await store.saveItem(draft);
  return {
    store,
    projectId,
    id,
    draft,
    waitADay: () => (time += 86_400_000),
    accept: (fields = {}) => store.acceptClaims(projectId, [{ ...CLAIM, itemId: id, ...fields }]),
    standing: async () => (await store.listClaimedItems(projectId))[0],
  };
}

test('an accepted tick flags its item and leaves it open, however often it is accepted', async () => {
  const { store, id, accept, standing } = await scene();
  expect(await accept({ note: 'Regrouted' })).toHaveLength(1);
  expect(await accept({ note: 'Regrouted' })).toEqual([]);

  const [claim, ...others] = await store.listClaims(id);
  expect(others).toEqual([]);
  expect(await standing()).toMatchObject({
    trade: 'Tiler',
    reportedAt: claim.acceptedAt,
    note: 'Regrouted',
  });
  expect((await store.getItem(id)).status).toBe('open');
});

test('a note alone raises no flag, and lowers none', async () => {
  const { accept, standing } = await scene();
  await accept({ isFixed: false, note: 'No access' });
  expect(await standing()).toMatchObject({ reportedAt: null, note: 'No access' });
  await accept({ note: 'Done' });
  await accept({ isFixed: false, note: 'See above' });
  expect(await standing()).toMatchObject({ reportedAt: expect.any(String), note: 'See above' });
  await expect(accept({ isFixed: false })).rejects.toThrow('neither a tick nor a note');
});

test('completing clears the flag for good, unless it is undone at once', async () => {
  const { store, id, draft, accept, standing, waitADay } = await scene();
  await accept();
  const before = await store.setItemStatus(id, 'complete');
  expect(await standing()).toBeUndefined();
  await store.restoreItemStatus(id, before);
  expect(await standing()).toBeDefined();

  const item = await store.saveItem({ ...draft, fields: { ...draft.fields, status: 'complete' } });
  waitADay();
  await store.setItemStatus(id, 'open');
  expect(await store.listClaims(id)).toMatchObject([{ confirmedAt: item.completedAt }]);
});

test('a rejected claim keeps its row, and can be brought back or made again', async () => {
  const { store, projectId, id, accept, standing } = await scene();
  await accept();
  await store.restoreClaims(projectId, id, await store.rejectClaims(projectId, id));
  expect(await standing()).toBeDefined();

  const rejectedAt = await store.rejectClaims(projectId, id);
  expect(await standing()).toBeUndefined();
  await accept();
  expect(await store.listClaims(id)).toMatchObject([{ rejectedAt }, { rejectedAt: null }]);
});

test('a flag lasts into the next visit, where the walk-through settles it', async () => {
  const { store, projectId, id, accept, standing } = await scene();
  await accept();
  await accept({ note: 'Regrouted' });
  await store.startVisit(projectId, { inspectionDate: '2027-02-01', preparedBy: '' });
  expect(await standing()).toBeDefined();

  await store.setOutcome(id, 'same');
  expect(await standing()).toBeUndefined();
  expect((await store.getHistory(id)).filter(({ kind }) => kind === 'rejected')).toHaveLength(1);
  await store.setOutcome(id, null);
  expect(await standing()).toBeDefined();
  await store.setOutcome(id, 'worse');
  await store.setOutcome(id, 'repaired');
  expect((await store.listClaims(id))[0]).toMatchObject({
    rejectedAt: null,
    confirmedAt: expect.any(String),
  });
});

test('a closed visit keeps the flags that it had', async () => {
  const { store, projectId, id, accept } = await scene();
  await accept({ note: 'Before' });
  await store.startVisit(projectId, { inspectionDate: '2027-02-01', preparedBy: '' });
  await store.rejectClaims(projectId, id);
  await accept({ note: 'After' });
  const [{ closedAt }] = await store.listVisits(projectId);
  expect(standingsOf(await store.listClaims(id), closedAt).get(id).note).toBe('Before');
});

test('claims go with their item, and another project cannot make them', async () => {
  const { store, id, accept } = await scene();
  const otherId = await store.createProject(PROJECT);
  expect(await store.acceptClaims(otherId, [{ ...CLAIM, itemId: id }])).toEqual([]);
  await accept();
  await store.deleteItem(id);
  expect([await store.listClaims(id), await accept()]).toEqual([[], []]);
});

test('whatever is done, a complete item is never flagged', async () => {
  const { store, projectId, id, accept, standing, waitADay } = await scene();
  let rejectedAt = CLAIM.issuedAt;
  const steps = {
    accept,
    waitADay,
    complete: () => store.setItemStatus(id, 'complete'),
    reopen: () => store.setItemStatus(id, 'open'),
    reject: async () => (rejectedAt = await store.rejectClaims(projectId, id)),
    restore: () => store.restoreClaims(projectId, id, rejectedAt),
  };
  for (const step of fc.sample(fc.constantFrom(...Object.keys(steps)), { seed: 8, numRuns: 300 })) {
    await steps[step]();
    const { status } = await store.getItem(id);
    expect([status, !!(await standing())]).not.toEqual(['complete', true]);
  }
});

test('a changed outcome takes back its own rejection, whatever was saved since, and no other', async () => {
  const { store, projectId, id, draft, accept, standing } = await scene();
  await store.startVisit(projectId, { inspectionDate: '2027-02-01', preparedBy: '' });
  await accept({ note: 'First try' });
  const rejectedAt = await store.rejectClaims(projectId, id);
  await accept();

  for (const status of ['open', 'complete']) {
    await store.setOutcome(id, 'same');
    expect(await standing()).toBeUndefined();
    await store.saveItem({ ...draft, fields: { ...draft.fields, status } });
    await store.setOutcome(id, null);
    expect(await store.listClaims(id)).toMatchObject([{ rejectedAt }, { rejectedAt: null }]);
  }
});

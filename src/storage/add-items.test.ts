import { PROJECT, testStore } from '../../test/support/test-store';
import { BLANK_ITEM } from '../domain/item';

const listed = (fields = {}) => ({
  ...BLANK_ITEM,
  title: 'Gap',
  createdOn: null,
  completedOn: null,
  ...fields,
});

test('added items carry on the numbers, counts and spellings of the project', async () => {
  const { store, newDraft } = await testStore();
  const projectId = await store.createProject(PROJECT);
  await store.saveItem(newDraft(projectId, { trade: 'Tiler' }));
  const trades = ['TILER', 'Painter', 'painter'];
  const rows = Array.from({ length: 2500 }, (_, index) =>
    listed({
      title: `${index}`,
      trade: trades[index % 3],
      status: index < 500 ? 'complete' : 'open',
    }),
  );

  await store.addItems(projectId, rows);

  const { items } = await store.snapshot(projectId);
  expect(items.slice(1).map(({ number, title }) => [number, title])).toEqual(
    rows.map(({ title }, index) => [index + 2, title]),
  );
  expect(new Set(items.map(({ trade }) => trade))).toEqual(new Set(['Tiler', 'Painter']));
  expect(await store.listLikenesses(projectId)).toContainEqual({
    title: '7',
    description: '',
    locationNote: '',
  });
  expect((await store.getProject(projectId)).counts).toMatchObject({ open: 2001 });
  expect((await store.saveItem(newDraft(projectId))).number).toBe(2502);
});

test('one invalid item adds none, and uses no number', async () => {
  const { store, newDraft } = await testStore();
  const projectId = await store.createProject(PROJECT);
  await expect(store.addItems(projectId, [listed(), listed({ title: '' })])).rejects.toThrow(
    'Enter a title.',
  );
  expect((await store.saveItem(newDraft(projectId))).number).toBe(1);
});

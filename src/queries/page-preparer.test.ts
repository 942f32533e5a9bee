import { QueryClient } from '@tanstack/react-query';
import { nodeImages } from '../../test/support/node-images';
import { nodePdf } from '../../test/support/node-pdf';
import { pdfOf } from '../../test/support/plan-fixtures';
import { pinAt, PROJECT, testStore } from '../../test/support/test-store';
import { sourceOf } from '../domain/bytes';
import { storageFull } from '../domain/problem';
import { openPlanFile } from '../media/plan-file';
import { PagePreparer } from './page-preparer';
import { withTiles } from './plan-tiles';
import { startVisit } from './start-visit';

/** Narrow pages, which are quick to draw. */
const SET = pdfOf([
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R 4 0 R 5 0 R 6 0 R] /Count 4 >>',
  ...Array(4).fill('<< /Type /Page /Parent 2 0 R /MediaBox [0 0 1000 20] >>'),
]);
const engine = nodePdf();

/** The set has just been imported. `beforePage` runs as each later page is about to be drawn. */
async function importedSet() {
  const kit = await testStore();
  const { store, files } = kit;
  const media = { files, images: nodeImages, pdf: engine, ...store };
  const projectId = await store.createProject(PROJECT);
  const file = await openPlanFile({ ...sourceOf(SET), name: 'Set.pdf', release() {} }, media);
  const plans = await store.addPlans(projectId, await file.importPages([1, 2, 3, 4]));

  const watch = { opened: 0, drawn: [], beforePage: async (_page) => {} };
  async function open(source) {
    const document = await engine.open(source);
    watch.opened++;
    async function toJpegs(page, requests) {
      await watch.beforePage(page);
      watch.drawn.push(page);
      return document.toJpegs(page, requests);
    }
    return { ...document, toJpegs };
  }
  const preparer = new PagePreparer(store, { ...media, pdf: { open } });
  const undrawn = async () => (await store.listUndrawnPages()).map(({ pdfPage }) => pdfPage);
  return { ...kit, media, projectId, plans, watch, preparer, undrawn };
}

test('draws each page once, from one opening of the file, and a wanted page first', async () => {
  const { store, files, projectId, plans, watch, preparer, undrawn } = await importedSet();
  const before = await store.getProject(projectId);
  let wanted;
  watch.beforePage = async () => void (wanted ??= preparer.picturesOf(plans[3]));

  await Promise.all([preparer.prepareAll(), preparer.prepareAll()]);

  expect(watch).toMatchObject({ opened: 1, drawn: [2, 4, 3] });
  expect(await store.getPlan(plans[3].id)).toMatchObject(await wanted);
  expect([await undrawn(), (await files.list()).length]).toEqual([[], 1 + 4 * 2]);
  expect(await store.getProject(projectId)).toEqual(before);
});

test('stops at a full disk, leaves no stray file, and finishes once there is room', async () => {
  const { files, plans, watch, preparer, undrawn } = await importedSet();
  const { write } = files;
  let room = 3;
  files.write = (...file) => (room-- > 0 ? write(...file) : Promise.reject(storageFull()));

  await preparer.prepareAll();
  expect([watch.drawn, await undrawn(), (await files.list()).length]).toEqual([[2, 3], [3, 4], 5]);
  await expect(preparer.picturesOf(plans[3])).rejects.toMatchObject({ kind: 'storage-full' });

  room = Infinity;
  await preparer.prepareAll();
  expect(await undrawn()).toEqual([]);
});

test('a project that is deleted meanwhile leaves no file and no more work', async () => {
  const { store, files, projectId, watch, preparer } = await importedSet();
  watch.beforePage = () => store.deleteProject(projectId);
  await preparer.prepareAll();
  expect([watch.drawn, await files.list()]).toEqual([[2], []]);
});

test('a page that fails does not hold up the others', async () => {
  const { watch, preparer, undrawn } = await importedSet();
  watch.beforePage = (page) => (page === 2 ? Promise.reject(new Error('Out of memory')) : null);
  await preparer.prepareAll();
  expect(await undrawn()).toEqual([2]);
});

test('a report gets every picture, and the tiles of a plan that was pinned without one', async () => {
  const { store, media, projectId, plans, preparer, newDraft } = await importedSet();
  await store.saveItem(newDraft(projectId, {}, { placement: pinAt(plans[2].id) }));
  const client = new QueryClient();

  const ready = await withTiles(
    { store, media, preparer },
    client,
    await store.snapshot(projectId),
  );
  client.clear();

  expect(ready.plans).toEqual(await store.listPlans(projectId));
  expect(new Set(ready.plans.map(({ pictureKey }) => pictureKey)).size).toBe(4);
  expect(ready.plans.map(({ tilesKey }) => tilesKey !== null)).toEqual([false, false, true, false]);
});

test('a new visit that is cancelled while pages are drawn, even the last, closes nothing', async () => {
  const { store, media, projectId, preparer, watch, undrawn } = await importedSet();
  const fields = { inspectionDate: '2028-01-06', preparedBy: '' };
  const onProgress = jest.fn();
  const startAndCancelAt = (last) => {
    const cancelling = new AbortController();
    watch.beforePage = (page) => page === last && cancelling.abort();
    const watcher = { signal: cancelling.signal, onProgress };
    return startVisit({ store, media, preparer }, new QueryClient(), projectId, fields, watcher);
  };

  await expect(startAndCancelAt(3)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await undrawn()).toEqual([4]);
  expect(onProgress).toHaveBeenLastCalledWith(0.75);
  await expect(startAndCancelAt(4)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await store.listVisits(projectId)).toHaveLength(1);
  await startAndCancelAt(null);
  expect(await store.listVisits(projectId)).toHaveLength(2);
});

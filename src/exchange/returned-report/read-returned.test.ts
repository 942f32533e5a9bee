import fc from 'fast-check';
import { fillWithPdfium, type Entries } from '../../../test/support/fill-with-pdfium';
import { pagesPdf } from '../../../test/support/plan-fixtures';
import { plainJpeg, reportOf } from '../../../test/support/report-fixtures';
import { PROJECT, testStore } from '../../../test/support/test-store';
import { sourceOf } from '../../domain/bytes';
import { nameOfField } from '../../domain/report-form';
import { readFields } from '../../report/pdf-readers';
import { restoreBackup } from '../restore-backup';
import { writeBackup } from '../write-backup';
import { answersIn } from './answers';
import { isOwnReport, projectsOf, readReturned, reviewOf } from './read-returned';

const TICKS: Entries = {
  'Item 1: Fixed': true,
  'Item 2: Fixed': true,
  'Item 3: Note': 'No access',
};
const SENT_AT = new Date('2027-01-06T09:00:00Z');

const read = (bytes: Uint8Array) => readReturned(sourceOf(bytes), readFields);

async function scene() {
  const kit = await testStore();
  const { store } = kit;
  const projectId = await store.createProject(PROJECT);
  const addItem = (id = projectId) => store.saveItem(kit.newDraft(id, { trade: 'Painter' }));
  const items = [await addItem(), await addItem(), await addItem()];
  const send = async () =>
    (await reportOf(await store.snapshot(projectId), {}, { trades: ['Painter'] }, { now: SENT_AT }))
      .bytes;
  const sendBack = async (entries = TICKS) => (await fillWithPdfium(await send(), entries)).bytes;
  const review = async (bytes, id = projectId) => reviewOf(store, id, await read(bytes));
  return {
    ...kit,
    projectId,
    items,
    addItem,
    send,
    sendBack,
    review,
    bearings: async (bytes, id = projectId) =>
      (await review(bytes, id)).lines.map(({ bearing }) => bearing),
    accept: async (bytes, id = projectId) =>
      store.acceptClaims(
        id,
        (await review(bytes, id)).lines.flatMap(({ claim }) => claim ?? []),
      ),
    async backUp() {
      const { key } = await writeBackup({ ...kit, now: SENT_AT }, projectId);
      const zip = sourceOf(await kit.files.read(key));
      return () => restoreBackup(kit, zip);
    },
  };
}

test('the same file again adds nothing, and a later save of it adds only what is new', async () => {
  const { sendBack, accept, bearings, store, projectId } = await scene();
  const first = await sendBack();
  expect(await bearings(first)).toEqual(['new', 'new', 'new']);
  await accept(first);
  expect(await bearings(first)).toEqual(['accepted', 'accepted', 'accepted']);

  const second = (await fillWithPdfium(first, { 'Item 3: Fixed': true })).bytes;
  expect(await bearings(second)).toEqual(['accepted', 'accepted', 'new']);
  await accept(second);
  expect(await store.listProjectClaims(projectId)).toHaveLength(4);
});

test('an answer says so if its item was since rejected, completed or deleted', async () => {
  const { sendBack, accept, bearings, store, projectId, items } = await scene();
  const file = await sendBack();
  await accept(file);
  await store.rejectClaims(projectId, items[0].id);
  await store.setItemStatus(items[1].id, 'complete');
  await store.deleteItem(items[2].id);
  expect(await bearings(file)).toEqual(['rejected', 'complete', 'deleted']);
});

test('a claim names the trade that was asked, although the item has gone to another', async () => {
  const { sendBack, accept, store, projectId, items, newDraft } = await scene();
  const file = await sendBack();
  await store.saveItem(newDraft(projectId, { trade: 'Tiler' }, { itemId: items[0].id }));
  expect((await accept(file))[0]).toMatchObject({ itemId: items[0].id, trade: 'Painter' });
});

test('a project with the same name and numbers is not taken for the report’s', async () => {
  const { sendBack, store, projectId, addItem } = await scene();
  const report = await read(await sendBack());
  await addItem(await store.createProject(PROJECT));
  expect(await projectsOf(store, report)).toMatchObject([{ id: projectId }]);
  await store.deleteProject(projectId);
  await expect(projectsOf(store, report)).rejects.toMatchObject({
    message: 'This report is from another project.',
    detail: expect.stringContaining('“Unit 3 Entry” is not on this device'),
  });
});

test('a copy from a backup takes the form too, but not for an item that only shares a number', async () => {
  const { sendBack, backUp, addItem, bearings, accept, store, projectId } = await scene();
  const restore = await backUp();
  await addItem();
  const file = await sendBack({ 'Item 1: Fixed': true, 'Item 4: Fixed': true });
  await restore();
  const projects = await projectsOf(store, await read(file));
  const copy = projects.find(({ id }) => id !== projectId);
  expect(projects).toHaveLength(2);

  expect(await bearings(file, copy.id)).toEqual(['new', 'absent']);
  expect((await addItem(copy.id)).number).toBe(4);
  expect(await bearings(file, copy.id)).toEqual(['new', 'absent']);
  await accept(file, copy.id);
  expect(await store.listClaimedItems(copy.id)).toMatchObject([{ number: 1 }]);
  expect(await store.listClaimedItems(projectId)).toEqual([]);
});

test('what was accepted before a backup is known again after it', async () => {
  const { sendBack, backUp, bearings, accept, store, projectId } = await scene();
  const file = await sendBack();
  await accept(file);
  const restore = await backUp();
  await store.deleteProject(projectId);
  await restore();
  expect(await bearings(file)).toEqual(['accepted', 'accepted', 'accepted']);
});

test('a form from an earlier visit flags the items of the current one', async () => {
  const { sendBack, review, accept, store, projectId, items } = await scene();
  const file = await sendBack();
  expect(await review(file)).toMatchObject({ isFromEarlierVisit: false });
  await store.startVisit(projectId, { inspectionDate: '2027-02-01', preparedBy: '' });
  await store.deleteItem(items[1].id);
  const [{ id: closedId }] = await store.listVisits(projectId);
  const { items: closedItems } = await store.snapshot(projectId, closedId);

  expect(await review(file)).toMatchObject({
    isFromEarlierVisit: true,
    lines: [{ bearing: 'new' }, { bearing: 'deleted' }, { bearing: 'new' }],
  });
  await accept(file);
  expect(await store.listClaimedItems(projectId)).toMatchObject([{ number: 1 }, { number: 3 }]);
  expect((await store.snapshot(projectId, closedId)).items).toEqual(closedItems);
});

test('a file that holds no answers says why', async () => {
  const { send, sendBack } = await scene();
  const filled = await sendBack();
  await expect(read(await send())).rejects.toThrow('Nothing is ticked');
  await expect(read(await sendBack({ 'Item 1: Note': '  ' }))).rejects.toThrow('Nothing is ticked');
  await expect(read(pagesPdf(1))).rejects.toThrow('no “Fixed” boxes');
  await expect(read(await plainJpeg(8, 8))).rejects.toThrow('not a PDF');
  await expect(read(new Uint8Array())).rejects.toThrow('not a PDF');
  await expect(read(filled.subarray(0, filled.length / 2))).rejects.toThrow('damaged');
  await expect(read(Buffer.from('%PDF-1.7 %%EOF'))).rejects.toThrow('damaged');
});

test('a file with spoiled bytes is read or refused, and never fails in another way', async () => {
  const filled = await (await scene()).sendBack();
  const spoils = fc.array(fc.tuple(fc.nat(filled.length - 1), fc.nat(255)), {
    minLength: 20,
    maxLength: 200,
  });
  for (const changes of fc.sample(spoils, { seed: 3, numRuns: 40 })) {
    const bytes = filled.slice();
    for (const [at, value] of changes) bytes[at] = value;
    const outcome = await read(bytes).then(
      () => 'read',
      ({ name }) => name,
    );
    expect(['read', 'Problem']).toContain(outcome);
  }
});

test('a plan is told from a report by a few small reads, and a printed report by its name', async () => {
  const { store, projectId, newExport, sendBack } = await scene();
  await store.addExport({
    ...(await newExport(projectId)),
    fileName: 'Unit 3 - Painter - 2027-01-06.pdf',
  });
  const plan = sourceOf(pagesPdf(500));
  let readBytes = 0;
  const counted = { ...plan, read: (at, length) => ((readBytes += length), plan.read(at, length)) };

  expect(await isOwnReport(store, { ...counted, name: 'Unit 3.pdf' })).toBe(false);
  expect([plan.sizeBytes > 100_000, readBytes <= 24 * 1024]).toEqual([true, true]);
  expect(await isOwnReport(store, { ...sourceOf(await sendBack()), name: 'Plan.pdf' })).toBe(true);
  expect(await isOwnReport(store, { ...plan, name: 'Unit 3 - Painter - 2027-01-06 (1).pdf' })).toBe(
    true,
  );
});

test('whatever a viewer puts in a note can be accepted', async () => {
  const { store, projectId, items } = await scene();
  const address = {
    projectCreatedAt: SENT_AT.toISOString(),
    issuedAt: SENT_AT.toISOString(),
    item: items[0],
  };
  const noteOf = (text) =>
    answersIn({
      subject: '',
      keywords: '',
      fields: new Map([[nameOfField({ ...address, part: 'note' }), text]]),
    }).answers[0].note;
  const typed = fc.tuple(fc.string({ unit: 'binary' }), fc.constantFrom(1, 400));
  for (const [text, times] of fc.sample(typed, { seed: 5, numRuns: 60 })) {
    const note = noteOf(`x${text.repeat(times)}`);
    await store.acceptClaims(projectId, [
      { ...address, item: undefined, itemId: items[0].id, trade: '', isFixed: false, note },
    ]);
    expect((await store.listClaims(items[0].id)).map((claim) => claim.note)).toContain(note);
  }
  expect(noteOf('a\r\nb\rc\0')).toBe('a\nb\nc');
  expect(noteOf('é'.repeat(5000))).toBe(`${'é'.repeat(999)}…`);
});

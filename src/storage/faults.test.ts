import { allRows, copyOfData, failAt, faultyStore, reopenSound } from '../../test/support/faults';
import { aShape } from '../../test/support/shapes';
import { pinAt, PROJECT, testStore } from '../../test/support/test-store';

const SIGNATURE = { name: 'Site office', path: 'M1 1L9 9' };
const SUGGESTION = { title: 'Mould', trade: 'Roofer', isHidden: false };
const CLAIM = { trade: 'Tiler', isFixed: true, note: '', issuedAt: '2027-01-06T09:00:00.000Z' };
const ROOM = { name: 'Hall', parts: 'Walls\nFloor' };
const UNDRAWN = { pictureKey: null, thumbnailKey: null };

async function buildScene() {
  const { store, folder, newPlan, newPhoto, newDraft, newExport } = await testStore();
  const projectId = await store.createProject(PROJECT);
  const plan = await store.addPlan(projectId, await newPlan());
  const otherPlan = await store.addPlan(
    projectId,
    await newPlan({ fileKey: plan.fileKey, pdfPage: 2, ...UNDRAWN }),
  );
  const drawn = { sheet: plan.sheet, metresPerUnit: 0.02, removedIds: [], carry: null };
  await store.changeSketch(plan.id, { ...drawn, put: [aShape('fence')] });
  const placement = pinAt(plan.id);
  const shot = await newPhoto();
  const photos = [await newPhoto(), { ...shot, printKey: shot.fileKey }];
  const saved = newDraft(projectId, { locationNote: 'Hall 1' }, { placement, photos });
  const item = await store.saveItem(saved);
  await store.acceptClaims(projectId, [{ ...CLAIM, itemId: item.id }]);
  const rejectedAt = await store.rejectClaims(projectId, item.id);
  await store.acceptClaims(projectId, [{ ...CLAIM, itemId: item.id }]);
  const draft = newDraft(projectId, {}, { placement, photos: [await newPhoto()] });
  await store.saveDraft(draft);
  const report = await store.addExport(await newExport(projectId));
  await store.addSignature(projectId, SIGNATURE);
  const [signature] = await store.listSignatures(projectId);
  await store.editSuggestions([{ ...SUGGESTION, trade: '' }]);
  await store.addRooms(projectId, [ROOM, ROOM]);
  const { rooms, readings } = await store.getChecklist(projectId);
  await store.answerParts(projectId, rooms[0].id, [{ name: 'Floor', faults: ['dirty'] }]);
  await store.addOverviewPhoto(projectId, rooms[0].id, photos[1]);
  await store.editTemplates([{ ...ROOM, isHidden: true }]);
  const newLogo = async () => ({ fileKey: (await newPhoto()).fileKey, widthPx: 4, heightPx: 3 });
  await store.setLogo(await newLogo());
  const unsaved = {
    logo: await newLogo(),
    photos: [await newPhoto()],
    plan: await newPlan(),
    report: await newExport(projectId),
  };
  const goneId = await store.createProject(PROJECT);
  await store.saveItem(newDraft(goneId, {}, { photos: saved.photos }));
  const archive = await store.getArchive(goneId);
  await store.deleteProject(goneId);
  await store.close();
  return {
    archive,
    folder,
    projectId,
    plan,
    otherPlan,
    saved,
    item,
    draft,
    report,
    signature,
    rejectedAt,
    unsaved,
    room: [projectId, rooms[0].id],
    reading: [projectId, readings[0].id],
  };
}

const SETTINGS = { units: 'ft', defaultPreparedBy: 'Site office', photoQuality: 'standard' };
const GROWN = {
  sheet: { x: -400, y: 0, width: 1600, height: 900 },
  metresPerUnit: 0.01,
  put: [aShape('wall')],
  removedIds: ['gone'],
};
const TURNED = { scale: 0.9, angle: 0.1, dx: 30, dy: 0 };
const COMPLETE = { status: 'complete', completedAt: '2026-01-01T00:00:00.000Z' };

/** Each is named after the store's method, and then its case. */
const ACTIONS = {
  createProject: () => [PROJECT],
  updateProject: (s) => [s.projectId, { ...PROJECT, name: 'Unit 4', preparedBy: 'Site office' }],
  deleteProject: (s) => [s.projectId],
  addPlan: (s) => [s.projectId, s.unsaved.plan],
  addPlans: (s) => [s.projectId, [s.unsaved.plan, { ...s.unsaved.plan, pdfPage: 2, ...UNDRAWN }]],
  setPagePictures: (s) => [s.otherPlan, s.unsaved.plan],
  setTiles: (s) => [s.plan.pictureKey, s.unsaved.plan.pictureKey],
  replacePlan: (s) => [s.plan.id, { plan: s.unsaved.plan, alignment: TURNED, strays: 'unpin' }],
  renamePlan: (s) => [s.plan.id, 'Roof'],
  reorderPlans: (s) => [s.projectId, [s.otherPlan.id, s.plan.id]],
  'deletePlan, keeping its items': (s) => [s.plan.id, 'keep-items'],
  'deletePlan, with its items': (s) => [s.plan.id, 'delete-items'],
  changeSketch: (s) => [s.plan.id, { ...GROWN, carry: { itemIds: [s.item.id], dx: 5, dy: 5 } }],
  'saveItem, from a draft': (s) => [s.draft],
  'saveItem, replacing a photo': (s) => [{ ...s.saved, photos: s.unsaved.photos }],
  addItems: (s) => [s.projectId, [s.saved.fields, { ...s.saved.fields, status: 'complete' }]],
  setItemStatus: (s) => [s.item.id, 'complete'],
  restoreItemStatus: (s) => [s.item.id, COMPLETE],
  editItems: (s) => [s.projectId, [s.item.id], { trade: 'Tiler', status: 'complete' }],
  restoreItems: (s) => [
    s.projectId,
    { editedAt: s.rejectedAt, before: [{ itemId: s.item.id, priority: 'low', ...COMPLETE }] },
  ],
  placeItem: (s) => [s.item.id, pinAt(s.otherPlan.id)],
  developShot: (s) => [s.saved.photos[1].fileKey, s.unsaved.photos[0]],
  setOutcome: (s) => [s.item.id, 'worse'],
  startVisit: (s) => [s.projectId, { inspectionDate: '2028-01-06', preparedBy: '' }],
  deleteItem: (s) => [s.item.id],
  acceptClaims: (s) => [
    s.projectId,
    ['A', 'B'].map((note) => ({ ...CLAIM, itemId: s.item.id, note })),
  ],
  rejectClaims: (s) => [s.projectId, s.item.id],
  restoreClaims: (s) => [s.projectId, s.item.id, s.rejectedAt],
  saveDraft: (s) => [{ ...s.draft, photos: s.unsaved.photos }],
  discardDraft: (s) => [s.draft.itemId],
  addExport: (s) => [s.unsaved.report],
  deleteExport: (s) => [s.report.id],
  addRooms: (s) => [s.projectId, [ROOM]],
  editRoom: (s) => [...s.room, { name: 'Porch', parts: 'Floor\nMat' }],
  moveRoom: (s) => [...s.room, 1],
  deleteRoom: (s) => s.room,
  setRoomNote: (s) => [...s.room, 'Smells of paint'],
  answerParts: (s) => [
    ...s.room,
    [
      { name: 'Walls', faults: ['dirty'] },
      { name: 'Floor', faults: [] },
    ],
  ],
  answerRest: (s) => [...s.room, 'fine'],
  takeBackRest: (s) => [...s.room, { parts: [{ name: 'Floor' }], itemIds: [s.item.id] }],
  addReading: (s) => [s.projectId, { kind: 'meter', name: 'Heat' }],
  setReading: (s) => [...s.reading, '00123'],
  deleteReading: (s) => s.reading,
  addOverviewPhoto: (s) => [...s.room, s.unsaved.photos[0]],
  markOverviewPhoto: (s) => [s.projectId, s.saved.photos[1].id, { marks: [], caption: 'North' }],
  deleteOverviewPhoto: (s) => [s.projectId, s.saved.photos[1].id],
  editTemplates: () => [
    [
      { ...ROOM, isHidden: false },
      { ...ROOM, name: 'Attic' },
    ],
  ],
  resetTemplates: () => [],
  saveSettings: () => [SETTINGS],
  editSuggestions: () => [[SUGGESTION, { ...SUGGESTION, title: 'Gap', isHidden: true }]],
  resetSuggestions: () => [],
  addArchive: (s) => [s.archive],
  markBackedUp: (s) => [[s.projectId], COMPLETE.completedAt],
  setLogo: (s) => [s.unsaved.logo],
  addSignature: (s) => [s.projectId, SIGNATURE],
  deleteSignature: (s) => [s.projectId, s.signature.id],
  deleteAllData: () => [],
  discardFiles: (s) => [[s.plan.fileKey, s.unsaved.plan.fileKey]],
  sweep: () => [],
};

const methodOf = (name: string) => name.split(',')[0];

let scene;
let before;

beforeAll(async () => {
  scene = await buildScene();
  before = await reopenSound(copyOfData(scene.folder));
});

/** Ids and dates are the same in each run, so that runs can be compared row by row. */
async function attempt(name: string, beforeStep: (index: number, folder: string) => void) {
  let count = 0;
  const kit = await faultyStore(copyOfData(scene.folder), {
    now: () => new Date('2027-02-01T00:00:00Z'),
    newId: () => `new-${count++}`,
  });
  const succeeded = await kit.run(
    () => kit.store[methodOf(name)](...ACTIONS[name](scene)),
    (index) => beforeStep(index, kit.folder),
  );
  const rowsInSameRun = await allRows(kit);
  await kit.store.close();
  const rows = await reopenSound(kit.folder);
  expect(rowsInSameRun).toEqual(rows);
  return { succeeded, rows };
}

test.each(Object.keys(ACTIONS))('%s is whole or absent, whichever step fails', async (name) => {
  const stops: string[] = [];
  const after = await attempt(name, (_, folder) => stops.push(copyOfData(folder)));
  expect(after.succeeded).toBe(true);

  for (const [index, stop] of stops.entries()) {
    expect([before, after.rows]).toContainEqual(await reopenSound(stop));

    const { succeeded, rows } = await attempt(name, failAt(index));
    const allowed = succeeded ? [after.rows] : [before];
    // It alone also reports a file that it could not remove.
    if (name === 'deleteAllData') allowed.push(after.rows);
    expect(allowed).toContainEqual(rows);
  }
});

test('every method that can change data is failed above', async () => {
  const { store } = await testStore();
  const changing = Object.keys(store).filter(
    (name) => !/^(list|get|latest|snapshot|new|close$)/.test(name),
  );
  expect(new Set(Object.keys(ACTIONS).map(methodOf))).toEqual(new Set(changing));
});

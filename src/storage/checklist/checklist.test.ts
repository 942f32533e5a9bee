import fc from 'fast-check';
import { PROJECT, testStore } from '../../../test/support/test-store';
import { MAX_OVERVIEW_PHOTOS, MAX_ROOMS } from '../../domain/checklist';

const BEDROOM = { name: 'Bedroom', parts: 'Walls\n Floor \n\nDoors' };
const EXIT = { inspectionDate: '2028-01-06', preparedBy: '' };
const RENTAL = { ...PROJECT, kind: 'rental' };

async function withRooms() {
  const kit = await testStore();
  const { store } = kit;
  const id = await store.createProject(RENTAL);
  await store.addRooms(id, [BEDROOM, BEDROOM]);
  const { rooms, readings } = await store.getChecklist(id);
  return { ...kit, id, room: rooms[0].id, other: rooms[1].id, readings };
}

test('new rooms are numbered, start uninspected, and bring the usual readings once', async () => {
  const { store, id, readings } = await withRooms();
  await store.addRooms(id, [BEDROOM, { ...BEDROOM, name: 'Study' }]);
  const checklist = await store.getChecklist(id);

  expect(checklist.rooms.map(({ name }) => name).join()).toBe(
    'Bedroom 1,Bedroom 2,Bedroom 3,Study',
  );
  expect(checklist.rooms[3].parts).toEqual(
    ['Walls', 'Floor', 'Doors'].map((name) => ({ name, faults: null })),
  );
  expect(checklist.readings).toEqual(readings);
  expect(new Set(readings.map(({ kind }) => kind))).toEqual(new Set(['meter', 'key', 'alarm']));
});

test('an edited room keeps the answers of its remaining parts, and takes its items along', async () => {
  const { store, id, room, newDraft } = await withRooms();
  await store.answerParts(id, room, [{ name: 'Floor', faults: ['damaged', 'dirty'] }]);
  for (const locationNote of ['bedroom 1, Floor', 'Bedroom 10']) {
    await store.saveItem(newDraft(id, { locationNote }));
  }
  await store.editRoom(id, room, { name: 'Nursery $&', parts: 'FLOOR\nCot' });

  expect((await store.getChecklist(id)).rooms[0].parts).toEqual([
    { name: 'FLOOR', faults: ['dirty', 'damaged'] },
    { name: 'Cot', faults: null },
  ]);
  expect((await store.snapshot(id)).items.map((item) => item.locationNote)).toEqual([
    'Nursery $&, Floor',
    'Bedroom 10',
  ]);
});

test('bad input is refused in plain words, and changes nothing', async () => {
  const { store, files, id, room, readings, newPhoto } = await withRooms();
  for (let count = 0; count < MAX_OVERVIEW_PHOTOS; count++) {
    await store.addOverviewPhoto(id, room, await newPhoto());
  }
  const state = async () => [await store.getArchive(id), await files.list()];
  const before = await state();
  const keys = readings.find(({ kind }) => kind === 'key');
  const refusals = {
    'already a room': () => store.editRoom(id, room, { ...BEDROOM, name: 'bedroom  2' }),
    commas: () => store.addRooms(id, [{ ...BEDROOM, name: 'Bed, front' }]),
    twice: () => store.addRooms(id, [{ ...BEDROOM, parts: 'Walls\nwalls' }]),
    'at least one': () => store.editTemplates([{ ...BEDROOM, parts: ' \n' }]),
    'Maximum 60 rooms': () => store.addRooms(id, Array(MAX_ROOMS).fill(BEDROOM)),
    'Maximum 24 photos': async () => store.addOverviewPhoto(id, room, await newPhoto()),
    'room has been deleted': async () => store.addOverviewPhoto(id, 'gone', await newPhoto()),
    'part has been deleted': () => store.answerParts(id, room, [{ name: 'Roof', faults: [] }]),
    'how many': () => store.setReading(id, keys.id, '-1'),
    'already there': () => store.addReading(id, { kind: 'meter', name: 'gas' }),
  };
  for (const [words, act] of Object.entries(refusals)) await expect(act()).rejects.toThrow(words);
  expect(await state()).toEqual(before);
});

test('templates can be changed, removed, added and reset', async () => {
  const { store } = await testStore();
  const builtIn = await store.listTemplates();
  await store.editTemplates([
    { ...BEDROOM, isHidden: false },
    { ...builtIn[0], isHidden: true },
    { name: 'Attic', parts: 'Hatch', isHidden: false },
  ]);
  expect(await store.listTemplates()).toEqual([
    ...builtIn.slice(1).map((template) => (template.name === 'Bedroom' ? BEDROOM : template)),
    { name: 'Attic', parts: 'Hatch' },
  ]);
  await store.resetTemplates();
  expect(await store.listTemplates()).toEqual(builtIn);
});

test('a rental record hides trades and due dates, and they come back with a defect list', async () => {
  const { store, id, newDraft } = await withRooms();
  const fields = { trade: 'Tiler', dueDate: '2027-02-01' };
  await store.saveItem(newDraft(id, fields));
  expect((await store.snapshot(id)).items).toMatchObject([{ trade: '', dueDate: null }]);

  await store.updateProject(id, { ...PROJECT, kind: 'defects' });
  const { items, checklist } = await store.snapshot(id);
  expect([items, checklist]).toMatchObject([[fields], undefined]);
});

test('the exit visit starts blank, and nothing done in it changes the entry record', async () => {
  const { store, files, id, room, other, readings, newPhoto, newDraft } = await withRooms();
  const photo = await newPhoto();
  await store.answerParts(id, room, [{ name: 'Walls', faults: ['dirty'] }]);
  await store.setRoomNote(id, room, 'Smells of paint');
  await store.addOverviewPhoto(id, room, photo);
  await store.setReading(id, readings[0].id, '00123');
  await store.saveItem(newDraft(id, { locationNote: 'Bedroom 1, Walls' }));
  const { checklist, items, visit } = await store.snapshot(id);
  await store.startVisit(id, EXIT);

  const { earlier, ...entry } = checklist;
  expect(await store.getChecklist(id)).toMatchObject({
    earlier: entry,
    rooms: [{ id: room, note: '', photos: [], parts: Array(3).fill({ faults: null }) }, {}],
    readings: readings.map(({ id }) => ({ id, value: '' })),
  });
  await expect(store.updateProject(id, { ...PROJECT, kind: 'defects' })).rejects.toThrow('kind');

  const actions = [
    () => store.answerParts(id, room, [{ name: 'Walls', faults: [] }]),
    () => store.editRoom(id, room, { name: 'Study', parts: 'Walls\nDesk' }),
    () => store.answerRest(id, room, 'same'),
    () => store.setRoomNote(id, room, 'Changed'),
    () => store.moveRoom(id, other, -1),
    () => store.deleteRoom(id, room),
    () => store.addRooms(id, [BEDROOM]),
    () => store.setReading(id, readings[0].id, '999'),
    () => store.deleteReading(id, readings[0].id),
    async () => store.addOverviewPhoto(id, room, await newPhoto()),
    () => store.markOverviewPhoto(id, photo.id, { marks: [], caption: 'Changed' }),
    () => store.deleteOverviewPhoto(id, photo.id),
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(actions), async (chosen) => {
      for (const act of chosen) await act().catch((error) => expect(error.name).toBe('Problem'));
      const closed = await store.snapshot(id, visit.id);
      expect([closed.checklist, closed.items]).toEqual([checklist, items]);
    }),
    { seed: 8, numRuns: 12 },
  );
  expect(await files.list()).toContain(photo.fileKey);
});

import { REPORT_OPTIONS } from '../../test/support/report-fixtures';
import { PROJECT, testStore } from '../../test/support/test-store';
import { changeOfPart } from '../domain/checklist-changes';
import { draftOf } from '../domain/item-draft';
import { chooseChecklist } from '../domain/report-checklist';
import { findingOf } from '../domain/visit';

const [ENTRY, BETWEEN, EXIT] = ['2027-01-06', '2027-07-01', '2028-01-06'];

async function scene(kind) {
  const { store, newDraft, newPhoto } = await testStore();
  const id = await store.createProject({ ...PROJECT, kind });
  await store.addRooms(id, [{ name: 'Hall', parts: 'Walls\nFloor\nDoors' }]);
  const room = (await store.getChecklist(id)).rooms[0].id;
  await store.addOverviewPhoto(id, room, await newPhoto());
  return {
    store,
    id,
    room,
    visit: (inspectionDate) => store.startVisit(id, { inspectionDate, preparedBy: '' }),
    answer: (name, ...faults) => store.answerParts(id, room, [{ name, faults }]),
    mark: async (part) =>
      store.saveItem(
        newDraft(id, { locationNote: `Hall, ${part}` }, { photos: [await newPhoto()] }),
      ),
    async photograph(item, stage = {}) {
      const photo = { ...(await newPhoto()), ...stage };
      await store.saveItem({ ...draftOf(await store.getItem(item.id)), photos: [photo] });
      return photo;
    },
    photoDays: async (item) =>
      (await store.getItem(item.id)).earlier.photos.map(({ visitDay }) => visitDay),
    findings: async () => (await store.snapshot(id)).items.map(findingOf).join(),
    async hall() {
      const options = { ...REPORT_OPTIONS, compare: true };
      const [hall] = chooseChecklist(await store.snapshot(id), options, []).rooms;
      return { ...hall, changes: hall.parts.map((part) => changeOfPart(part).label).join() };
    },
  };
}

test('a defect and its repair each keep their latest photos, and the list its thumbnail', async () => {
  const { store, id, visit, mark, photograph, photoDays } = await scene('defects');
  const thumbnail = async () =>
    (await store.listItems(id, {}, { afterNumber: 0, limit: 1 }))[0].thumbnailKey;
  const item = await mark('Walls');
  await visit(BETWEEN);
  expect(await thumbnail()).toBe(item.photos[0].thumbnailKey);

  await store.setOutcome(item.id, 'repaired');
  const repair = await photograph(item, { isAfter: true });
  await visit(EXIT);
  expect(await photoDays(item)).toEqual([ENTRY, BETWEEN]);
  expect(await thumbnail()).toBe(repair.thumbnailKey);
  expect((await store.snapshot(id)).baseline.number).toBe(2);

  await store.setItemStatus(item.id, 'open');
  await photograph(item);
  await visit('2029-01-01');
  expect(await photoDays(item)).toEqual([EXIT, BETWEEN]);
});

test('an exit is set against the entry, whatever a visit in between found or left blank', async () => {
  const kit = await scene('rental');
  const { store, id, room, visit, answer, mark, photograph, photoDays, findings, hall } = kit;
  for (const part of ['Walls', 'Doors']) await answer(part, 'damaged');
  await answer('Floor');
  const [wall, door] = [await mark('Walls'), await mark('Doors')];
  await visit(BETWEEN);
  await photograph(wall);
  await store.setOutcome(door.id, 'repaired');
  await photograph(door, { isAfter: true });
  const [floor, mistake] = [await mark('Floor'), await mark('Floor')];
  await visit(BETWEEN);
  await store.deleteItem(mistake.id);
  await visit(EXIT);

  expect(await store.snapshot(id)).toMatchObject({
    baseline: { number: 1 },
    removedItems: [{ number: 4 }],
  });
  expect((await hall()).photos).toMatchObject([[{ visitDay: ENTRY }], []]);
  for (const item of [wall, door]) expect(await photoDays(item)).toEqual([ENTRY, BETWEEN]);
  expect(await store.listCheckedItems(id, 'Hall')).toMatchObject(
    [wall, door, floor].map(({ photos }) => ({
      isAsked: true,
      earlierThumbnailKey: photos[0].thumbnailKey,
    })),
  );

  await store.answerRest(id, room, 'same');
  const stops = await store.listStops(id);
  expect(stops.map(({ finding }) => finding).join()).toBe('same,repaired,unchecked');
  expect((await hall()).changes).toBe('Same,Not checked,Repaired');

  for (const item of [door, floor]) await store.setOutcome(item.id, 'same');
  expect(await findings()).toBe('same,same,new');
});

test('a part is worse while one of its items is new or worse', async () => {
  const { store, id, room, visit, answer, mark, hall } = await scene('rental');
  for (const part of ['Walls', 'Floor', 'Doors']) await answer(part, 'damaged');
  const wall = await mark('Walls');
  await mark('Doors');
  await visit(EXIT);
  await store.setOutcome(wall.id, 'worse');
  await answer('Floor', 'damaged');
  const floor = await mark('Floor');
  await store.answerRest(id, room, 'same');
  expect((await hall()).changes).toBe('Worse,Worse,Same');

  await store.setOutcome(wall.id, 'same');
  await store.setItemStatus(floor.id, 'complete');
  expect((await hall()).changes).toBe('Same,Same,Same');
});

test('a room asks no outcome of a repaired item that is reopened', async () => {
  const { store, id, visit, mark } = await scene('rental');
  const item = await mark('Walls');
  await store.setItemStatus(item.id, 'complete');
  await visit(EXIT);
  await store.setItemStatus(item.id, 'open');
  expect(await store.listCheckedItems(id, 'Hall')).toMatchObject([
    { finding: 'worse', isAsked: false },
  ]);
});

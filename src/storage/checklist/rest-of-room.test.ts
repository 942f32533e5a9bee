import { PROJECT, testStore } from '../../../test/support/test-store';
import { describeFaults } from '../../domain/checklist';
import { roomStates } from '../../domain/room-states';

const EXIT = { inspectionDate: '2028-01-06', preparedBy: '' };

/** A study whose first three parts each have a fault and an item. */
async function markedStudy() {
  const { store, newDraft, newPhoto } = await testStore();
  const id = await store.createProject({ ...PROJECT, kind: 'rental' });
  const parts = 'Walls\nFloor\nDoors\nCeiling\nLights';
  await store.addRooms(id, [
    { name: 'Study', parts },
    { name: 'Attic', parts },
  ]);
  const room = (await store.getChecklist(id)).rooms[0].id;
  const answer = (name, faults) => store.answerParts(id, room, [{ name, faults }]);
  const mark = async (locationNote) =>
    store.saveItem(newDraft(id, { locationNote }, { photos: [await newPhoto()] }));
  const items = [];
  for (const [name, ...faults] of [
    ['Walls', 'dirty'],
    ['Floor', 'dirty', 'damaged'],
    ['Doors', 'broken'],
  ]) {
    await answer(name, faults);
    items.push(await mark(`Study, ${name}`));
  }
  const answers = async () =>
    (await store.getChecklist(id)).rooms[0].parts
      .map(({ faults }) => describeFaults(faults))
      .join('; ');
  const findings = async () =>
    (await store.listCheckedItems(id, 'Study')).map(({ finding }) => finding).join();
  return { store, id, room, items, answer, mark, answers, findings };
}

test('“the rest is fine” spares answers and parts with an open item, and can be taken back', async () => {
  const { store, id, room, mark, answers } = await markedStudy();
  await mark('study, ceiling, by the hatch');
  const before = await answers();
  const added = await store.answerRest(id, room, 'fine');
  expect(await answers()).toBe('Dirty; Dirty, damaged; Not working; Not inspected; Fine');
  await store.takeBackRest(id, room, added);
  expect(await answers()).toBe(before);
});

test('“same as at entry” copies the entry’s answers and checks only that room’s items', async () => {
  const { store, id, room, items, answer, mark, answers, findings } = await markedStudy();
  await answer('Ceiling', []);
  await mark('Attic');
  await store.startVisit(id, EXIT);
  const added = await store.answerRest(id, room, 'same');

  expect(await answers()).toBe('Dirty; Dirty, damaged; Not working; Fine; Not inspected');
  expect((await store.listCheckedItems(id, 'Study'))[1]).toMatchObject({
    thumbnailKey: null,
    earlierThumbnailKey: items[1].photos[0].thumbnailKey,
  });
  // The walk-through follows the checklist, so the attic is last.
  const stops = await store.listStops(id);
  expect(stops.map(({ finding }) => finding).join()).toBe('same,same,same,unchecked');

  await store.setItemStatus(items[0].id, 'complete');
  await store.takeBackRest(id, room, added);
  expect(await findings()).toBe('repaired,unchecked,unchecked');
});

test('“same as at entry” contradicts nothing that was found at exit', async () => {
  const { store, id, room, items, answer, mark, answers, findings } = await markedStudy();
  await store.answerRest(id, room, 'fine');
  await store.startVisit(id, EXIT);
  for (const item of items.slice(0, 2)) await store.setOutcome(item.id, 'repaired');
  await answer('Doors', []);
  await mark('Study, Ceiling');
  await store.answerRest(id, room, 'same');

  expect(await answers()).toBe('Fine; Not inspected; Fine; Not inspected; Fine');
  expect(await findings()).toBe('repaired,repaired,unchecked,new');
  for (const name of ['Floor', 'Ceiling']) await answer(name, ['dirty']);
  const [study] = roomStates((await store.getChecklist(id)).rooms, await store.listStops(id));
  expect(study).toMatchObject({ unchecked: 1, isDone: false });
});

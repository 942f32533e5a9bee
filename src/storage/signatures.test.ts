import { pinAt, PROJECT, testStore } from '../../test/support/test-store';
import { sourceOf } from '../domain/bytes';
import { draftOf } from '../domain/item-draft';
import { restoreBackup } from '../exchange/restore-backup';
import { writeBackup } from '../exchange/write-backup';

const HALL = { name: 'Hall', parts: 'Walls\nFloor' };

async function signedRecord() {
  const kit = await testStore();
  const { store, newDraft, newPhoto, newPlan } = kit;
  const id = await store.createProject(PROJECT);
  const plan = await store.addPlan(id, await newPlan({ pictureKey: null, thumbnailKey: null }));
  const photo = await newPhoto();
  const photos = [{ ...photo, printKey: photo.fileKey }];
  const item = await store.saveItem(newDraft(id, {}, { photos, placement: pinAt(plan.id) }));
  await store.addRooms(id, [HALL]);
  const { rooms, readings } = await store.getChecklist(id);
  const sign = () => store.addSignature(id, { name: 'The agent', path: 'M1 1L2 2' });
  const outdated = async (projectId = id, visitId?) =>
    (await store.snapshot(projectId, visitId)).signatures.map(({ isOutdated }) => !!isOutdated);
  await sign();
  return { ...kit, id, plan, item, room: rooms[0], meter: readings[0], sign, outdated };
}

test('an edit outdates the signatures before it, and none after', async () => {
  const { store, id, plan, item, room, meter, sign, outdated } = await signedRecord();
  for (const edit of [
    () => store.saveItem({ ...draftOf(item), placement: null }),
    () => store.saveItem({ ...draftOf(item), placement: null, photos: [] }),
    () => store.editItems(id, [item.id], { priority: 'high' }),
    () => store.updateProject(id, { ...PROJECT, inspectionDate: '2027-01-05' }),
    () => store.renamePlan(plan.id, 'Attic'),
    () => store.editRoom(id, room.id, { ...HALL, parts: 'Walls' }),
    () => store.answerRest(id, room.id, 'fine'),
    () => store.setReading(id, meter.id, '12'),
    () => store.deleteItem(item.id),
  ]) {
    await edit();
    await sign();
    expect((await outdated()).slice(-2)).toEqual([true, false]);
  }
});

test('what leaves the record as it was outdates no signature', async () => {
  const kit = await signedRecord();
  const { store, files, id, plan, item, room, sign, outdated, newFile } = kit;
  await store.deleteExport((await store.addExport(await kit.newExport(id))).id);
  await sign();
  await store.deleteSignature(id, (await store.listSignatures(id))[1].id);
  await store.developShot(item.photos[0].fileKey, await kit.newPhoto());
  const pictures = { pictureKey: await newFile(), thumbnailKey: await newFile() };
  await store.setPagePictures(plan, pictures);
  await store.setTiles(pictures.pictureKey, await newFile('tiles'));
  await store.acceptClaims(id, [
    { itemId: item.id, trade: '', isFixed: true, note: '', issuedAt: item.createdAt },
  ]);

  await store.saveItem(draftOf(await store.getItem(item.id)));
  await store.editItems(id, [item.id], { priority: item.priority });
  await store.updateProject(id, PROJECT);
  await store.renamePlan(plan.id, plan.name);
  await store.editRoom(id, room.id, HALL);

  await store.startVisit(id, PROJECT);
  await store.deleteItem(item.id);
  const { key } = await writeBackup({ ...kit, now: new Date() }, null);
  await restoreBackup(kit, sourceOf(await files.read(key)));
  const projects = await store.listProjects();
  expect(projects).toHaveLength(2);
  for (const project of projects) {
    const [first] = await store.listVisits(project.id);
    expect(await outdated(project.id, first.id)).toEqual([false]);
  }
});

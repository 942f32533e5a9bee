const PARTS = ['Walls', 'Floor'];

/** A move that needs a room, and is skipped while there is none. */
const inRoom = (move) => (kit, model, projectId, choice) => {
  const room = model.rooms[choice % model.rooms.length];
  return room ? move(kit, room, [projectId, room.id], choice, model) : null;
};

/** For the random walk: each changes its model, and gives the same change to the store. */
export const CHECKLIST_MOVES = {
  addRoom(kit, model, projectId) {
    const id = kit.nextId();
    const name = `Room ${id}`;
    const parts = PARTS.map((name) => ({ name, faults: null }));
    model.rooms.push({ id, name, note: '', parts, photos: [] });
    model.meter ??= '';
    return () => kit.store.addRooms(projectId, [{ name, parts: PARTS.join('\n') }]);
  },
  answerPart: inRoom(({ store }, room, place, choice) => {
    const part = room.parts[(choice >> 2) % PARTS.length];
    part.faults = [null, ['dirty'], ['damaged', 'broken']][choice % 3];
    return () => store.answerParts(...place, [part]);
  }),
  answerRest: inRoom(({ store }, room, place) => {
    for (const part of room.parts) part.faults ??= [];
    return () => store.answerRest(...place, 'fine');
  }),
  addOverview: inRoom(async ({ store, newPhoto }, room, place) => {
    const photo = await newPhoto();
    room.photos.push(photo);
    return () => store.addOverviewPhoto(...place, photo);
  }),
  deleteOverviewOrRoom: inRoom(({ store }, room, place, choice, model) => {
    const photo = choice % 3 > 0 && room.photos.shift();
    if (photo) return () => store.deleteOverviewPhoto(place[0], photo.id);
    model.rooms = model.rooms.filter((other) => other !== room);
    return () => store.deleteRoom(...place);
  }),
  readMeter: inRoom(async ({ store }, _, [projectId], choice, model) => {
    const [meter] = (await store.getChecklist(projectId)).readings;
    model.meter = `00${choice}`;
    return () => store.setReading(projectId, meter.id, model.meter);
  }),
};

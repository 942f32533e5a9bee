import { BLANK_ITEM } from '../../domain/item';
import { storageFull } from '../../domain/problem';
import { DraftSession } from './draft-session';

const saved = {
  itemId: 'item',
  projectId: 'project',
  fields: BLANK_ITEM,
  placement: null,
  photos: [],
};
const titled = (title) => ({ fields: { ...BLANK_ITEM, title } });

/** A picked file that becomes a photo when the test says so. */
function slowFile(id) {
  const file = { release: jest.fn() };
  file.photo = new Promise((resolve, reject) => {
    file.finish = () => resolve({ id });
    file.fail = () => reject(new Error('Not a picture'));
  });
  file.photo.catch(() => {});
  return file;
}

function start() {
  const done = () => jest.fn(async () => {});
  const actions = { keep: done(), discard: done(), save: done(), dropPhoto: done() };
  const makers = { makePhoto: (file) => file.photo, keepShot: (shoot) => shoot() };
  const session = new DraftSession({ ...actions, ...makers }, saved, saved);
  return { session, actions };
}

test('a change that is typed back to what was saved is nothing to lose', async () => {
  const { session } = start();
  await session.change(titled('Mark'));
  expect(session.unsaved).toBe(true);
  await session.change(titled(''));
  expect(session.unsaved).toBe(false);
});

test('saving waits for a room that is still being named', async () => {
  const { session, actions } = start();
  const fields = { ...BLANK_ITEM, locationNote: 'Kitchen 100' };
  session.holdSaveFor(
    new Promise((found) => setTimeout(found)).then(() => session.change({ fields })),
  );
  await session.save();
  expect(actions.save).toHaveBeenCalledWith(expect.objectContaining({ fields }));
});

test('saving waits for photos that are still being made, and keeps their order', async () => {
  const { session, actions } = start();
  const [first, second] = [slowFile('first'), slowFile('second')];
  const adding = session.addPhotos([first, second]);
  const saving = session.save();
  second.finish();
  first.finish();
  await Promise.all([adding, saving]);

  expect(actions.save.mock.calls[0][0].photos).toEqual([{ id: 'first' }, { id: 'second' }]);
});

test('shots fire one at a time without waiting for a library photo, and follow it', async () => {
  const { session } = start();
  const [picked, ...shots] = ['picked', 'first', 'second'].map(slowFile);
  const shutters = shots.map(({ photo }) => jest.fn(() => photo));
  const fired = async () => {
    await new Promise((later) => setTimeout(later));
    return shutters.map(({ mock }) => mock.calls.length);
  };
  const adding = [
    session.addPhotos([picked]),
    ...shutters.map((one) => session.addShot(one, false)),
  ];

  expect(await fired()).toEqual([1, 0]);
  for (const shot of shots) shot.finish();
  expect(await fired()).toEqual([1, 1]);
  picked.finish();
  await Promise.all(adding);
  expect(
    session
      .getState()
      .draft.photos.map(({ id }) => id)
      .join(),
  ).toBe('picked,first,second');
});

test('a photo that fails while Save waits for it keeps the form open', async () => {
  const { session, actions } = start();
  const file = slowFile('photo');
  const adding = session.addPhotos([file]);
  const saving = session.save();
  file.fail();

  await expect(adding).rejects.toThrow('Not a picture');
  await expect(saving).rejects.toMatchObject({ kind: 'cancelled' });
  expect(actions.save).not.toHaveBeenCalled();
  await session.save();
  expect(actions.save).toHaveBeenCalledTimes(1);
});

test('a photo that arrives after the item was discarded is deleted, and revives no draft', async () => {
  const { session, actions } = start();
  const file = slowFile('late');
  const adding = session.addPhotos([file]);
  await session.discard();
  file.finish();
  await adding;

  expect(actions.dropPhoto).toHaveBeenCalledWith({ id: 'late' });
  expect(actions.keep).not.toHaveBeenCalled();
});

test('keeps the draft when the disk is full, and writes it again once there is room', async () => {
  const { session, actions } = start();
  actions.keep.mockRejectedValueOnce(storageFull());
  actions.save.mockRejectedValueOnce(storageFull());

  await session.change(titled('Mark'));
  await expect(session.save()).rejects.toThrow('Not enough storage');
  expect(session.getState()).toMatchObject({
    draft: titled('Mark'),
    keepError: { kind: 'storage-full' },
  });

  await session.change(titled('Marks'));
  expect(session.getState().keepError).toBeNull();
  expect(actions.keep).toHaveBeenLastCalledWith({ ...saved, ...titled('Marks') });
});

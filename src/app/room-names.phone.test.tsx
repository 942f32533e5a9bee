import { app, eventually, filesOnDisk } from '../../test/phone/app';
import { tapPlan } from '../../test/phone/touch';
import { twoRoomsPdf } from '../../test/support/plan-fixtures';
import { PlanSheets } from '../queries/plan-sheets';

test('a pin on a PDF plan gets its room, even if it is saved before the rooms are found', async () => {
  let findRooms;
  const isLate = new Promise((resolve) => (findRooms = resolve));
  const { roomsOf } = PlanSheets.prototype;
  jest.spyOn(PlanSheets.prototype, 'roomsOf').mockImplementation(function (...args) {
    return isLate.then(() => roomsOf.apply(this, args));
  });
  const spot = { x: 0.62, y: 0.3 };

  await app.install();
  await app.startProject('Unit 1');
  await app.importPlan('Flat.pdf', twoRoomsPdf());
  await tapPlan(spot);
  await app.fill({ Title: 'Gap' });
  await app.tap('Save');
  findRooms();

  await app.tap('Pin 1, open');
  expect(await app.field('Location note')).toHaveDisplayValue('Kitchen 100');
  // The first item starts work in the background, which must end before the test does.
  await eventually(() => expect(filesOnDisk(/\.tiles$/)).toHaveLength(1));
});

import { anItem, aPlan } from '../../test/support/report-fixtures';
import { chooseItems, describeChoice, EVERY_ITEM, groupItems, roomOf } from './report-choice';

const onPlan = { planId: 'plan', at: { x: 0.5, y: 0.5 } };
const items = [
  anItem(1, { trade: 'Painter', locationNote: 'Bedroom 10', dueDate: '2027-01-05' }),
  anItem(2, {
    trade: 'Tiler',
    locationNote: 'Bedroom 2, north wall',
    dueDate: '2027-01-06',
    placement: onPlan,
  }),
  anItem(3, {
    trade: 'Painter',
    locationNote: 'bedroom 2',
    dueDate: '2027-01-01',
    status: 'complete',
  }),
  anItem(4, { priority: 'high' }),
];

test.each([
  [{}, [1, 2, 3, 4], []],
  [{ includeComplete: false }, [1, 2, 4], ['Open items only']],
  [{ includeOpen: false }, [3], ['Complete items only']],
  [{ overdueOnly: true }, [1], ['Overdue items only']],
  [{ trades: ['PAINTER', ''] }, [1, 3, 4], ['Trade: PAINTER, No trade']],
  [{ rooms: ['Bedroom 2'] }, [2, 3], ['Room: Bedroom 2']],
  [{ planIds: ['plan'] }, [2], ['Plan: Ground']],
  [{ planIds: [''], priorities: ['high'] }, [4], ['Plan: No plan', 'Priority: High']],
])('%j takes items %j', (narrowing, numbers, phrases) => {
  const choice = { ...EVERY_ITEM, ...narrowing };
  expect(chooseItems(items, choice, '2027-01-06').map(({ number }) => number)).toEqual(numbers);
  expect(describeChoice(choice, [aPlan({ name: 'Ground' })])).toEqual(phrases);
});

test('groups come in natural order, whatever their case, with the nameless last', () => {
  const groups = groupItems(items, 'room').map(({ name, items }) => [name, items.length]);
  expect(groups).toEqual([
    ['Bedroom 2', 2],
    ['Bedroom 10', 1],
    ['', 1],
  ]);
});

test.each([
  ['Walk-in robe - top shelf', 'Walk-in robe'],
  ['厨房，水槽', '厨房'],
  ['Unit 3.02 kitchen', 'Unit 3.02 kitchen'],
])('the room of "%s" is %s', (locationNote, room) => {
  expect(roomOf({ locationNote })).toBe(room);
});

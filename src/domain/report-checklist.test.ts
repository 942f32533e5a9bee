import { aReading, aRental, aRoom } from '../../test/support/rental-fixtures';
import { REPORT_OPTIONS } from '../../test/support/report-fixtures';
import { changeOfPart, changeOfReading } from './checklist-changes';
import { chooseChecklist } from './report-checklist';

test('a room meets its earlier self when renamed, or deleted and added again', () => {
  const room = (id, name, note) => aRoom(name, { Walls: [] }, { id, note });
  const snapshot = aRental(
    [],
    {
      rooms: [
        room('new', 'Study', 'added'),
        room('a', 'Nursery', 'renamed'),
        room('again', 'hall', 'added again'),
      ],
      readings: [{ ...aReading('alarm', 'Garage', 'working'), id: 'other' }],
    },
    {
      rooms: [room('a', 'Study', 'study'), room('b', 'Hall', 'hall'), room('c', 'Shed', 'shed')],
      readings: [aReading('key', 'Garage', '2')],
    },
  );
  const { rooms, readings } = chooseChecklist(snapshot, { ...REPORT_OPTIONS, compare: true }, []);

  expect(rooms.map(({ notes }) => notes.join('/'))).toEqual([
    '/added',
    'study/renamed',
    'hall/added again',
    'shed/',
  ]);
  expect(readings.map(({ values }) => values.join('/'))).toEqual(['/working', '2/']);
});

test.each([
  [[], [], 'Same'],
  [['dirty'], ['dirty'], 'Same'],
  [[], ['dirty'], 'New'],
  [['dirty'], ['damaged'], 'Worse'],
  [['dirty', 'damaged'], ['damaged'], 'Partly repaired'],
  [['broken'], [], 'Repaired'],
  [null, ['damaged'], 'No earlier record'],
  [['damaged'], null, 'Not checked'],
])('a part that was %j and is %j is "%s"', (then, now, label) => {
  expect(changeOfPart({ faults: [then, now] }).label).toBe(label);
});

test.each([
  ['key', '2', '0', 'worse', '2 fewer'],
  ['key', '02', '2', 'same', 'Same'],
  ['alarm', 'working', 'broken', 'worse', 'Worse'],
  ['alarm', 'broken', 'working', 'repaired', 'Repaired'],
  ['meter', '1,200', '1,300', 'same', ''],
])('a %s that was %s and is %s is %s', (kind, then, now, finding, label) => {
  expect(changeOfReading({ kind, values: [then, now] })).toEqual({ finding, label });
});

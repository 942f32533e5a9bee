import { aShape } from '../../test/support/shapes';
import { scaleBar } from './scale-bar';
import { sceneOf } from './sketch-scene';

const VIEW = {
  region: { x: -1000, y: -1000, width: 3000, height: 3000 },
  unitsPerPoint: 1,
  textSize: 10,
  metresPerUnit: 0.01,
  units: 'm',
  isOverlay: false,
};
const paint = (shapes, view = {}) => sceneOf(shapes, { ...VIEW, ...view });
const walls = (shapes) => paint(shapes).paths.find(({ strokeWidth }) => strokeWidth === 10).path;
const words = (shapes, view) => paint(shapes, view).labels.map(({ text }) => text);
const room = aShape('room', { kind: 'rect', x2: 400, y2: 300, text: 'Study' });
const door = aShape('door', { kind: 'door', x1: 100, x2: 180, wallId: 'room' });

test('a room has four walls that meet, with its sides, name and area', () => {
  expect(walls([room])).toBe('M0 0L400 0M400 0L400 300M400 300L0 300M0 300L0 0');
  expect(words([room])).toEqual(['4.00 m', '3.00 m', 'Study', '12.0 m²']);
});

test('a door cuts every wall that it lies in, the next room’s too', () => {
  const above = aShape('above', { kind: 'rect', x2: 400, y2: -200 });
  const gap = 'M0 0L95 0M185 0L400 0';
  expect(walls([room, above, door]).split(gap)).toHaveLength(3);
});

test('a door has four swings, each a leaf from its hinge and an arc to the other post', () => {
  expect([0, 1, 2, 3].map((swing) => paint([{ ...door, swing }]).paths[0].path)).toEqual([
    'M100 0L100 80A80 80 0 0 0 180 0',
    'M100 0L100 -80A80 80 0 0 1 180 0',
    'M180 0L180 80A80 80 0 0 1 100 0',
    'M180 0L180 -80A80 80 0 0 0 100 0',
  ]);
});

test('without a scale there are no lengths, areas or scale bar', () => {
  expect(words([room, aShape('wall')], { metresPerUnit: null })).toEqual(['Study']);
  expect(scaleBar({ x: 0, y: 0 }, 100, { ...VIEW, metresPerUnit: null }).paths).toEqual([]);
});

test('a length is never upside down, and is left out where it would not fit', () => {
  const angles = [
    [-400, 0],
    [0, 400],
    [-300, -300],
  ].map(([x2, y2]) => paint([aShape('wall', { x2, y2 })]).labels[0].angle);
  expect(angles).toEqual([0, -90, 45]);
  expect(words([room], { unitsPerPoint: 30 })).toEqual([]);
});

test.each([
  ['m', '2 m', 200],
  ['ft', '10 ft', 304.8],
])('a scale bar in %s is as long as it says', (units, text, length) => {
  const { paths, labels } = scaleBar({ x: 0, y: 0 }, 350, { ...VIEW, units });
  expect(labels[0].text).toBe(text);
  expect(paths[1].path).toContain(`L${length} `);
});

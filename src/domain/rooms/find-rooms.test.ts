import fc from 'fast-check';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { CONVENTIONS } from '../../../test/support/floor-conventions';
import { floorPlan } from '../../../test/support/floor-plans';
import { nodeFonts } from '../../../test/support/node-fonts';
import { crosshairPdf, pagesPdf, textAt, twoRoomsPdf } from '../../../test/support/plan-fixtures';
import { RoomScore, roomsOf } from '../../../test/support/room-scores';
import { point } from '../coordinates';
import { roomAt, runsOf } from './room-map';

const BOTH = ['Kitchen 100', 'Bath 101'];

async function namesEitherSide(options) {
  const rooms = await roomsOf(twoRoomsPdf(options));
  return [roomAt(rooms, point(380, 100)), roomAt(rooms, point(420, 100))];
}

test.each(Object.keys(CONVENTIONS).map((name, index) => [name, 6 * index + 4]))(
  'reads a plan with %s',
  async (name, seed) => {
    const { bytes, spots } = floorPlan(seed, { ...CONVENTIONS[name], pointsPerMetre: 24 });
    const rooms = await roomsOf(bytes);
    expect(new Set(['', ...rooms.names])).toEqual(new Set(spots.map((spot) => spot.name)));
    expect(new RoomScore().add(rooms, spots).shareOf('right')).toBeGreaterThan(0.85);
  },
);

test.each([
  ['a hidden layer', `/OC /Layer BDC ${textAt(330, 300, 'PANTRY')} EMC`],
  ['a hidden layer, just where the label is', `/OC /Layer BDC ${textAt(100, 200, 'PANTRY')} EMC`],
  ['a black box', `${textAt(330, 300, 'PANTRY')} 325 295 50 16 re f`],
  ['a clip', `q 0 0 10 10 re W n ${textAt(330, 300, 'PANTRY')} Q`],
  ['invisible ink', `3 Tr ${textAt(330, 300, 'PANTRY')}`],
])('uses no text that is kept from view by %s', async (_name, more) => {
  expect((await roomsOf(twoRoomsPdf({ more }))).names).toEqual(BOTH);
});

test('uses no text that is cropped off', async () => {
  const { names } = await roomsOf(twoRoomsPdf({ entries: '/CropBox [0 0 425 400]' }));
  expect(names).toEqual(['Kitchen 100']);
});

test.each(['3600', `12'-6"`, 'B', 'CPT-1', 'W04', 'KITCHEN SINK', 'SEE NOTE 3', '(STORE ABOVE)'])(
  'does not name a room "%s"',
  async (text) => {
    const labels = `${textAt(100, 200, 'KITCHEN')} ${textAt(430, 200, text)}`;
    expect(await namesEitherSide({ labels })).toEqual(['Kitchen', null]);
  },
);

test('an unknown word names a room of its own, but not a part of a named one', async () => {
  const labels = [textAt(100, 200, 'SHOP'), textAt(350, 300, 'LATHE'), textAt(450, 200, 'TOOLS')];
  expect(await namesEitherSide({ labels: labels.join(' ') })).toEqual(['Shop', 'Tools']);
});

test('a tag like the others is a room, even if it reads like a note', async () => {
  const tag = (x, name, area) => `${textAt(x, 200, name)} ${textAt(x, 187, area)}`;
  const labels = `${tag(100, 'SALES FLOOR', '1200 SF')} ${tag(430, 'STORE', '300 SF')}`;
  expect(await namesEitherSide({ labels })).toEqual(['Sales Floor', 'Store']);
});

test.each([
  ['sans', 'Office', 'Кухня'],
  ['chinese', '卧室', '厨房'],
])('reads an embedded %s font, with its ligatures', async (font, ...names) => {
  const pdf = new PDFDocument({ size: [600, 400], font: await nodeFonts.read(font) });
  names.forEach((name, at) => pdf.fontSize(10).text(name, 150 + 200 * at, 200));
  pdf.end();
  expect((await roomsOf(await buffer(pdf))).names).toEqual(names);
});

test('the rows of a schedule are not labels', async () => {
  const rows = ['STUDY', 'HALL', 'GARAGE', 'PORCH'].map((name, row) =>
    textAt(320, 320 - 18 * row, name),
  );
  expect((await roomsOf(twoRoomsPdf({ more: rows.join(' ') }))).names).toEqual(BOTH);
});

test('a pin on an outer wall belongs to the room, and one outside to none', async () => {
  const rooms = await roomsOf(twoRoomsPdf());
  expect([49, 30].map((x) => roomAt(rooms, point(x, 200)))).toEqual(['Kitchen 100', null]);
});

test('a page with no labels has no rooms', async () => {
  for (const bytes of [crosshairPdf(), pagesPdf(1)])
    expect((await roomsOf(bytes)).names).toEqual([]);
});

test('a map gives back every cell of its grid', () => {
  const grids = fc.uint16Array({ minLength: 12, maxLength: 12, max: 2 });
  const property = fc.property(grids, (cells) => {
    const names = ['Hall', 'Bath'];
    const area = { x: 10, y: 20, width: 8, height: 6 };
    const map = { names, area, cellSize: 2, rows: runsOf({ cells, width: 4, height: 3 }) };
    const found = [...cells.keys()].map((at) =>
      roomAt(map, point(11 + 2 * (at % 4), 21 + 2 * Math.floor(at / 4))),
    );
    expect(found).toEqual([...cells].map((owner) => names[owner - 1] ?? null));
  });
  fc.assert(property, { seed: 1 });
});

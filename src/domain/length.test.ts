import fc from 'fast-check';
import { readLength, showArea, showLength } from './length';

const feet = (whole, inches = 0) => (whole * 12 + inches) * 0.0254;

test.each([
  ...[
    '3.6',
    '3,6',
    ' 3.60 M ',
    '3600mm',
    '3 600 mm',
    '3,600mm',
    '3.600',
    '360 cm',
    '3m60',
    '3 m 60 cm',
    '３.６',
    '3.6 metres',
  ].map((typed) => [typed, 'm', 3.6]),
  ...[
    `12'6"`,
    '12 ft 6 in',
    `12'-6"`,
    `12' 6`,
    '12’6”',
    '12′ 6″',
    `12'6''`,
    '12‘ 6“',
    '150"',
    '12.5 ft',
    '12 feet, 6 inches',
  ].flatMap((typed) => [
    [typed, 'm', feet(12, 6)],
    [typed, 'ft', feet(12, 6)],
  ]),
  ...[`12' 6 1/2"`, '12’ 6½”', `12'6-1/2"`, `12' 6.5"`].map((typed) => [
    typed,
    'ft',
    feet(12, 6.5),
  ]),
  [`12' 1/2"`, 'ft', feet(12, 0.5)],
  ['17', 'ft', feet(17)],
  ['12.5', 'ft', feet(12, 6)],
  ['12 1/2', 'ft', feet(12, 6)],
  ['.9', 'm', 0.9],
  ['3.6m', 'ft', 3.6],
])('reads %s in %s', (typed, units, metres) => {
  expect(readLength(typed, units).metres).toBeCloseTo(metres, 9);
});

test.each([
  ['3600', 'm', 'Do you mean 3600 mm, cm or m?'],
  ['150', 'ft', 'Do you mean 150 in or ft?'],
  ['12.6', 'ft', 'Do you mean 12.6 ft, or feet and inches?'],
  ['1,200 cm', 'm', 'Write 1200 cm'],
  [`12' 14"`, 'ft', 'fewer than 12'],
  ...['12 6', '12-6', '', 'wide', '-3', '3m6', '3..6', '1e3'].map((typed) => [
    typed,
    'ft',
    'Write a length such as',
  ]),
  ...['0', '2000 m', '1/0', '0/0 m'].map((typed) => [
    typed,
    'm',
    /^(Use a length from|Do you mean)/,
  ]),
])('gives a message for %s in %s', (typed, units, message) => {
  expect(readLength(typed, units).error).toMatch(message);
});

test('shows lengths and areas in either unit', () => {
  expect([3.6, 3.625, 12].map((metres) => showLength(metres, 'm'))).toEqual([
    '3.60 m',
    '3.625 m',
    '12.00 m',
  ]);
  expect(
    [feet(17), feet(18, 6), feet(2, 11.99), feet(0, 6.5)].map((metres) => showLength(metres, 'ft')),
  ).toEqual([`17' 0"`, `18' 6"`, `3' 0"`, `0' 6 1/2"`]);
  expect([showArea(15.12, 'm'), showArea(feet(10) * feet(12), 'ft')]).toEqual([
    '15.1 m²',
    '120 ft²',
  ]);
});

test('reads back whatever it shows', () => {
  const lengths = fc.double({ min: 0.02, max: 999, noNaN: true });
  fc.assert(
    fc.property(lengths, fc.constantFrom('m', 'ft'), (metres, units) => {
      const read = readLength(showLength(metres, units), units).metres;
      expect(Math.abs(read - metres)).toBeLessThan(0.0016);
    }),
    { seed: 4 },
  );
});

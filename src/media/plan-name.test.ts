import * as fc from 'fast-check';
import { planNameSchema } from '../domain/plan';
import { pageTitles, planNameFor } from './plan-name';

test.each([
  ['Level 1.2', 'Level 1.2'],
  ['Level 1.2.jpeg', 'Level 1.2'],
  ['.pdf', 'Plan'],
])('names %s as %s', (fileName, name) => {
  expect(planNameFor(fileName, null)).toBe(name);
});

test('always gives a valid name that keeps its page', () => {
  const fileNames = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(fileNames, fc.integer({ min: 1, max: 2000 }), (fileName, page) => {
      expect(planNameSchema.parse(planNameFor(fileName, page))).toMatch(
        new RegExp(`, page ${page}$`),
      );
    }),
    { seed: 1 },
  );
});

const mark = (title, page, depth = 0) => ({ title, page, depth });

test.each([
  ['A101', 'A101 - Ground floor', 'A101 - Ground floor'],
  ['A101', 'Ground floor', 'A101 Ground floor'],
  ['[3] A101 Ground floor', 'ground floor', 'A101 Ground floor'],
  ['A101', '', 'A101'],
  ['12', ' Roof\r\nplan ', 'Roof plan'],
  ['iv', 'Blank Page', null],
  ['Page 1', 'Layout1', null],
])('the label %j and the bookmark %j give %j', (label, title, name) => {
  expect(pageTitles({ labels: [label], bookmarks: [mark(title, 1)] })).toEqual([name]);
});

test('names a page after its sheet, not its section or a view on it', () => {
  const bookmarks = [
    mark('Electrical', 1),
    mark('E1 Lighting', 1, 1),
    mark('Detail A', 1, 2),
    mark('E2 Power', 2, 1),
  ];
  expect(pageTitles({ labels: ['', '', ''], bookmarks })).toEqual([
    'E1 Lighting',
    'E2 Power',
    null,
  ]);
});

test('titles are valid names, and those that repeat are told apart', () => {
  const text = fc.oneof(
    fc.constantFrom('Level', 'A'.repeat(90), `${'A'.repeat(90)}B`),
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.array(text, { maxLength: 8 }), (labels) => {
      const titles = pageTitles({ labels, bookmarks: [] }).filter((title) => title !== null);
      expect(titles.map((title) => planNameSchema.parse(title))).toEqual(titles);
      expect(new Set(titles).size).toBe(titles.length);
    }),
    { seed: 1 },
  );
});

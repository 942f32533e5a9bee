import * as fc from 'fast-check';
import { planNameSchema } from '../domain/plan';
import { planNameFor } from './plan-name';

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

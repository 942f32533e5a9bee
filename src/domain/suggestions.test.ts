import fc from 'fast-check';
import { narrowed, rankSuggestions, suggestionSchema } from './suggestions';
import { foldName } from './text';

const NONE = { used: [], edits: [] };
const titles = (suggestions, count = Infinity) => suggestions.slice(0, count).map((s) => s.title);
const use = (title, trade = '') => ({ title, trade });

test('there are about 150 built-in defects, each valid and with a trade', () => {
  const all = rankSuggestions(NONE, '');
  expect(all.length).toBeGreaterThanOrEqual(150);
  for (const suggestion of all) expect(suggestionSchema.parse(suggestion).trade).not.toBe('');
});

test('the room brings its own defects forward', () => {
  expect(titles(rankSuggestions(NONE, 'Ensuite 2, by the door'), 8)).toContain('Tap drips');
  expect(titles(rankSuggestions(NONE, 'Bedroom 2'), 60)).not.toContain('Tap drips');
});

test('a tenant is offered the part’s marks first, whatever the room is called, and no trade', () => {
  const sources = {
    used: [use('Gap', 'Joiner')],
    edits: [{ ...use('Nail holes'), isHidden: true }],
  };
  const offered = rankSuggestions(sources, 'Outdoor bathroom, Walls', 'rental');
  expect(titles(offered, 7).join()).toBe('Scuff marks,Chipped paint,Crack,Dent,Stain,Mould,Gap');
  expect(offered.filter(({ trade }) => trade)).toEqual([]);
});

test('own titles come first, the frequent before the merely recent, with their latest trade', () => {
  const used = [use('Odd noise'), use('cracked TILE'), use('Gap', 'Joiner'), use('Gap', 'Painter')];
  expect(rankSuggestions({ used, edits: [] }, '').slice(0, 3)).toEqual([
    use('Gap', 'Joiner'),
    use('Odd noise'),
    use('cracked TILE', 'Tiler'),
  ]);
});

test('typing narrows by any word of the title or trade, whatever its case or accents', () => {
  const all = rankSuggestions({ used: [use('Façade stained')], edits: [] }, '');
  expect(titles(narrowed(all, 'TILE  crack'))).toEqual(['Cracked tile']);
  expect(titles(narrowed(all, 'facade'))).toEqual(['Façade stained']);
  expect(titles(narrowed(all, 'roofer gut'))).toEqual(['Gutter leaks']);
});

test('no title is offered twice, none that was removed, and an edit decides the trade', () => {
  const entry = fc.record({
    title: fc.constantFrom('Mould', 'MOULD', 'Gap', 'gap', 'Tap drips'),
    trade: fc.constantFrom('', 'A', 'B'),
    isHidden: fc.boolean(),
  });
  const edits = fc.uniqueArray(entry, { selector: ({ title }) => foldName(title) });
  fc.assert(
    fc.property(fc.array(entry), edits, (used, edits) => {
      const ranked = rankSuggestions({ used, edits }, '');
      expect(new Set(titles(ranked).map(foldName)).size).toBe(ranked.length);
      for (const { title, trade, isHidden } of edits) {
        const found = ranked.find((one) => foldName(one.title) === foldName(title));
        expect(found).toEqual(isHidden ? undefined : { title, trade });
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});

import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { databaseIn, pinAt, PROJECT, testStore } from '../../test/support/test-store';
import { BLANK_ITEM } from '../domain/item';
import { ORDER_LABELS } from '../domain/item-search';

const NEXT_VISIT = { inspectionDate: '2028-01-06', preparedBy: '' };
let kit;

beforeAll(async () => {
  kit = await testStore();
});

async function projectOf(...fields) {
  const { store } = kit;
  const projectId = await store.createProject(PROJECT);
  const listed = fields.map((item) => ({ ...BLANK_ITEM, title: 'Job', ...item }));
  await store.addItems(projectId, listed);
  const { items } = await store.snapshot(projectId);

  async function numbers(filter, order = 'number', limit = 50) {
    const all = [];
    for (;;) {
      const page = { afterNumber: all.at(-1) ?? 0, limit, order };
      const rows = await store.listItems(projectId, filter, page);
      all.push(...rows.map(({ number }) => number));
      if (rows.length < limit) return all;
    }
  }
  const edit = (item, changes, rest = {}) =>
    store.saveItem(kit.newDraft(projectId, { ...item, ...changes }, { itemId: item.id, ...rest }));
  return { store, projectId, items, numbers, edit, find: (search) => numbers({ search }) };
}

test.each([
  ['Cracked wall tile', 'TILE rack'],
  ['Façade', 'FACADE'],
  ['Cafe', 'café'],
  ['Straße', 'STRASSE'],
  ['Dør i łazienka', 'dor lazienka'],
  ['Đường nứt', 'duong nut'],
  ['Трещина, её', 'ТРЕЩ ее'],
  ['Ρωγμή στον οπλισμό', 'ΟΠΛΙΣ ρωγμη'],
  ['شَرْخ في الأرض', 'شرخ الارض'],
  ['סֶדֶק', 'סדק'],
  ['दरवाज़ा', 'दरवाजा'],
  ['厨房墙面裂缝', '裂缝 墙'],
  ['ผนังห้องน้ำร้าว', 'หองน้ำ'],
  ['ＡＣ ﾄﾞｱ', 'ac ドア'],
  ['욕실균열', '균열'],
  [`Owner's 6" pipe`, 'owner’s 6”'],
  ...[...`%_*?"'\\[(-#^:`, 'NOT', '💧'].map((sign) => [`a${sign}b`, sign]),
])('finds “%s” by “%s”, and nothing else', async (title, search) => {
  const { find } = await projectOf({ title: 'Leak' }, { title });
  expect(await find(search)).toEqual([2]);
});

test('a number finds its item first, and then text that holds it', async () => {
  const { find, numbers } = await projectOf(
    ...Array.from({ length: 120 }, (_, index) => ({ title: index === 2 ? 'As #12' : 'Job' })),
  );
  expect([await find('12'), await find(' #12 ')]).toEqual([
    [12, 3],
    [12, 3],
  ]);
  expect([await find('job 12'), await find('job #12')]).toEqual([[], [12]]);
  expect(await numbers({ search: '12', status: 'complete' })).toEqual([]);
});

test('follows edits, new visits and a change of kind', async () => {
  const { store, projectId, items, edit, find } = await projectOf({ trade: 'Tiler' }, {});
  await store.updateProject(projectId, { ...PROJECT, kind: 'rental' });
  expect(await find('tiler')).toEqual([]);
  await store.updateProject(projectId, { ...PROJECT, kind: 'defects' });
  await store.startVisit(projectId, NEXT_VISIT);
  await edit(items[1], { title: 'Dent' });
  expect([await find('tiler'), await find('job'), await find('dent')]).toEqual([[1], [1], [2]]);
});

test('keeps no trace of text that was changed or deleted', async () => {
  const { store, projectId, items, edit } = await projectOf({}, {});
  const onDisk = () => readFileSync(databaseIn(kit.folder), 'latin1');
  await store.startVisit(projectId, NEXT_VISIT);
  for (const item of items) await edit(item, { title: 'Confidential', trade: 'Confidential' });
  expect(onDisk()).toContain('confidential');

  await edit(items[0], {});
  await store.deleteItem(items[1].id);
  expect(/confidential/i.test(onDisk())).toBe(false);
});

test('hides the pins that the filter leaves out, those with no due date included', async () => {
  const { store, projectId, items, edit } = await projectOf({ dueDate: '2027-01-05' }, {}, {});
  const plan = await store.addPlan(projectId, await kit.newPlan());
  for (const item of items.slice(0, 2)) await edit(item, {}, { placement: pinAt(plan.id) });
  const hidden = (filter) => store.listHiddenPins(projectId, plan.id, filter);

  expect(await hidden({})).toEqual([]);
  expect(await hidden({ overdueOn: '2027-01-06' })).toEqual([items[1].id]);
  expect(await hidden({ search: '#2' })).toEqual([items[0].id]);
});

test('any filter, order and page size lists what a plain model does', async () => {
  const ROOMS = ['Bed 2', 'Bed 10', 'Étage', 'Hall', ''];
  const TRADES = ['Électricien', 'Painter', 'tiler', ''];
  const DAYS = ['2027-01-05', '2027-01-06', '2027-02-01', null];
  const PRIORITIES = ['high', 'normal', 'low'];
  const one = (values) => fc.constantFrom(...values);
  const text = (maxLength) => fc.string({ unit: one([...'aAéEb12#%_" 墙']), maxLength });
  const status = one(['open', 'complete']);
  const item = fc.record({
    title: text(8).map((title) => `x${title}`),
    description: text(12),
    closingNote: text(4),
    locationNote: fc.tuple(one(ROOMS), one(['', ', wall'])).map((parts) => parts.join('')),
    trade: one(TRADES),
    priority: one(PRIORITIES),
    dueDate: one(DAYS),
    status,
  });
  const filters = fc.oneof(
    fc.record({ search: text(3) }),
    fc.record(
      { status, trade: one(TRADES), overdueOn: one(DAYS.slice(1, 3)), search: text(2) },
      { requiredKeys: [] },
    ),
  );

  const plain = (typed) => typed.toLowerCase().replaceAll('é', 'e');
  const ranks = {
    number: () => 0,
    priority: ({ priority }) => PRIORITIES.indexOf(priority),
    dueDate: ({ dueDate }) => DAYS.indexOf(dueDate),
    trade: ({ trade }) => TRADES.indexOf(trade),
    room: ({ locationNote }) => ROOMS.indexOf(locationNote.split(',')[0]),
  };
  function model(items, { search = '', overdueOn, ...exact }, order) {
    const words = [...new Set(plain(search).split(' ').filter(Boolean))];
    const names = (word, { number }) =>
      word === `#${number}` || (words.length === 1 && word === `${number}`);
    const holds = (word, { title, description, closingNote, locationNote, trade }) =>
      [title, description, closingNote, locationNote, trade].some((t) => plain(t).includes(word));
    const rank = (it) => (words.length === 1 && names(words[0], it) ? -1 : ranks[order](it));
    return items
      .filter((it) => Object.entries(exact).every(([field, value]) => it[field] === value))
      .filter((it) => !overdueOn || (it.status === 'open' && it.dueDate && it.dueDate < overdueOn))
      .filter((it) => words.every((word) => names(word, it) || holds(word, it)))
      .sort((a, b) => rank(a) - rank(b));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(item, { minLength: 12, maxLength: 24 }),
      filters,
      one(Object.keys(ORDER_LABELS)),
      fc.integer({ min: 1, max: 9 }),
      async (fields, filter, order, limit) => {
        const { store, projectId, items, numbers } = await projectOf(...fields);
        const expected = model(items, filter, order);
        expect(await numbers(filter, order, limit)).toEqual(expected.map(({ number }) => number));
        expect(new Set(await store.listItemIds(projectId, filter))).toEqual(
          new Set(expected.map(({ id }) => id)),
        );
      },
    ),
    { seed: 7, numRuns: 120 },
  );
});

import fc from 'fast-check';
import { itemsOf, previewOf, remarksOf } from '../../../test/support/lists';
import { withUse } from '../../domain/list-import';
import { readDay } from './days';
import { meaningOf, PRIORITY_WORDS, STATUS_WORDS } from './words';

const usesOf = async (text: string) =>
  (await previewOf(text)).columns.map(({ use }) => use).join(' ');

test.each([
  ['#,Defect\n1,Gap\n2,Chip', 'line title'],
  ['Location,Site,Date,Today,Contractor,Ours\nRoom,Defect\nBath,Drip', 'locationNote title'],
  [
    'Item,Defect,Assignee,Trade,Comments,Overdue\n1,Gap,Site office,Tiler,Seen twice,FALSE',
    'line title line trade description nothing',
  ],
  [
    'ID,Summary,Assigned to,Completed,Fix by,Severity\nA-1,Gap,Tiler,Yes,1 May 2026,Minor',
    'line title trade status dueDate priority',
  ],
  [
    'Status,Report Status,Description,Comments,Status Changed\nOpen,Open,Gap,TRUE,1 May 2026',
    'status line description nothing completedOn',
  ],
  [
    ',Room,What is wrong,Notes\n0,Bath,Tap drips all day,\n1,Hall,Door rubs,',
    'nothing locationNote description nothing',
  ],
  [
    'Tap drips,High,Open,2026-05-01\nDoor rubs,Low,Closed,2026-05-02',
    'description priority status line',
  ],
])('columns are matched by heading and content: %j', async (text, uses) => {
  expect(await usesOf(text)).toBe(uses);
});

test('the user can give a field another column, and the old one is kept as a line', async () => {
  const text = 'Title,Trade,Firm\nGap,Tiler,Tiles Ltd';
  const uses = withUse((await previewOf(text)).columns, 2, 'trade');
  expect(await itemsOf(text, { uses })).toMatchObject([
    { trade: 'Tiles Ltd', description: 'Trade: Tiler' },
  ]);
});

test('unknown headings are a guess that the user can overrule', async () => {
  const text = 'Usterka,Pokój\nPęknięta płytka,Kuchnia';
  expect(await previewOf(text)).toMatchObject({
    headings: { row: 1, isGuess: true },
    items: [{ title: 'Pęknięta płytka', description: 'Pokój: Kuchnia' }],
  });
  expect(await itemsOf(text, { headingRow: 0 })).toHaveLength(2);
});

test('places are joined with the room first, and section rows name those below', async () => {
  const items = await itemsOf('Level,Unit,Room,Defect\nBlock A\n2,4,WC,Drip\nBlock B\n,,,Chip');
  expect(items.map(({ locationNote }) => locationNote)).toEqual([
    'WC, Unit 4, Level 2, Block A',
    'Block B',
  ]);
});

test.each([
  '2020-09-21',
  '2020/9/21',
  '20200921',
  '2020-09-21T23:30:00Z',
  '2020-09-21 00:00:00',
  '2020年9月21日',
  '21 Sep 2020',
  '21-SEP-20',
  '21Sep2020',
  'Sept. 21, 2020',
  'Monday, 21st of September 2020',
  'September 21, 2020 at 3:05 PM',
  'Mon Sep 21 2020 10:00:00 GMT+1000',
  '44095',
  '44095.75',
  '44,095',
  '4.4095E+04',
])('%s is 21 September 2020', (text) => {
  expect(readDay(text)).toBe('2020-09-21');
});

test.each(['31/02/2021', '21 Sep', 'Sep 2020', '7', '123456', 'ASAP', '1 to 2', '2020-13-01'])(
  '%s is not a day',
  (text) => {
    expect(readDay(text)).toBeNull();
  },
);

const due = (...days: string[]) => `Title,Due\n${days.map((day) => `Gap,${day}`).join('\n')}`;
const dueDates = ({ items }) => items.map(({ dueDate }) => dueDate);

test('it asks about day and month only where the list does not settle them', async () => {
  expect((await previewOf(due('3/3/2020', '2/9/2020'))).days).toMatchObject({
    order: null,
    example: '2/9/2020',
  });
  expect((await previewOf(due('3/3/2020'))).days.order).toBe('dmy');
  expect(dueDates(await previewOf(due('2/9/20', '9/15/20')))).toEqual(['2020-02-09', '2020-09-15']);
  expect(dueDates(await previewOf(due('20-09-02'), { dayOrder: 'ymd' }))).toEqual(['2020-09-02']);

  const mixed = due('15/9/2020', '9/15/2020', '2/9/2020', 'ASAP', 'n/a');
  expect((await previewOf(mixed)).days.order).toBeNull();
  const answered = await previewOf(mixed, { dayOrder: 'dmy' });
  expect(dueDates(answered)).toEqual(['2020-09-15', '2020-09-15', '2020-09-02', null, null]);
  expect(remarksOf(answered)).toEqual({ 'swapped-day': [3], 'unreadable-day': [5] });
  expect(answered.items[3].description).toBe('Due: ASAP');
});

test('an impossible date says nothing of the order of the others', async () => {
  expect((await previewOf(due('31/09/20', '02/09/20'))).days.order).toBeNull();
  const preview = await previewOf(due('31/09/20', '15/09/20'));
  expect(dueDates(preview)).toEqual([null, '2020-09-15']);
  expect(remarksOf(preview)).toEqual({ 'unreadable-day': [2] });
});

test('dates in figures are read rightly or asked about, never swapped', async () => {
  const date = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  const days = fc.array(
    date.map((day) => day.toISOString().slice(0, 10)),
    { minLength: 1, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(
      days,
      fc.constantFrom('dmy', 'mdy'),
      fc.constantFrom(...'/.-'),
      async (days, dayOrder, mark) => {
        const form = (dayOrder === 'dmy' ? ['$3', '$2', '$1'] : ['$2', '$3', '$1']).join(mark);
        const text = due(...days.map((day) => day.replace(/(\d+)-(\d+)-(\d+)/, form)));
        const preview = await previewOf(text);
        expect(
          dueDates(preview.days.order ? preview : await previewOf(text, { dayOrder })),
        ).toEqual(days);
      },
    ),
    { seed: 7 },
  );
});

test.each([
  [
    'open',
    STATUS_WORDS,
    'Open / Ongoing Works|NOT COMPLETE|Incomplete|Fixed, awaiting sign-off|Reopened|50% done|Done 50%|Fixed on 3/4, awaiting sign-off|Closed, then reopened|in_progress|No',
  ],
  [
    'complete',
    STATUS_WORDS,
    'Signed off / Closed|Works Complete / Resolved|DONE|3 - Closed out|Fixed & verified.|100% complete|100%|Yes|✓',
  ],
  ['high', PRIORITY_WORDS, 'HIGH|1 - Critical|Urgent|H'],
  ['low', PRIORITY_WORDS, 'low|Not urgent|Cosmetic'],
])('words for %s are recognised', (value, vocabulary, words) => {
  for (const text of words.split('|')) {
    expect([text, meaningOf(text, vocabulary)]).toMatchObject([text, { value, isGuess: false }]);
  }
});

test.each([
  [
    'open',
    'Being fixed|Will be fixed Monday|Can’t be fixed|Never fixed|Isn’t done|Fixed?|Done badly|Complete by Friday',
  ],
  ['complete', 'Closed - no action required|Closed (not a defect)|Completed after review|Done 3/4'],
])('a word for complete among other words is only a guess at %s', (value, words) => {
  for (const text of words.split('|')) {
    expect([text, meaningOf(text, STATUS_WORDS)]).toMatchObject([text, { value, isGuess: true }]);
  }
});

test('an unknown word is kept until the user says what it means', async () => {
  const text = 'Title,Status,Priority\nGap,Void,1\nChip,VOID,';
  expect(await previewOf(text)).toMatchObject({
    statuses: [{ key: 'void', count: 2, value: 'open', isGuess: true }],
    items: [{ priority: 'high', description: 'Priority: 1\nStatus: Void' }, { status: 'open' }],
  });
  const [, chip] = await itemsOf(text, { statuses: { void: 'complete' } });
  expect(chip).toMatchObject({ status: 'complete', description: '' });
});

test('a completion date completes an item, unless its status says otherwise', async () => {
  expect(
    await itemsOf('Title,Status,Date closed\nGap,,2026-05-01\nChip,Open,2026-05-02'),
  ).toMatchObject([
    { status: 'complete', completedOn: '2026-05-01' },
    { status: 'open', completedOn: null, description: 'Date closed: 2026-05-02' },
  ]);
});

test('text that does not fit is moved to the description, or its row is named', async () => {
  const words = (count: number) => 'word '.repeat(count).trim();
  const preview = await previewOf(
    `Ref,Title,Description,Room\nA,${words(30)},,Hall\nB,,${words(500)},Hall\nC,,,Hall\nD,Gap,Left, low,Hall`,
  );
  const [moved, cut, untitled, spilled] = preview.items;
  expect(moved).toMatchObject({
    title: `${words(23)}…`,
    description: `Ref: A\nTitle: ${words(30)}`,
  });
  expect(cut.description).toMatch(/^(word ){390,}word…\n\nRef: B$/);
  expect(untitled).toMatchObject({ title: 'Untitled', description: 'Ref: C' });
  expect(spilled.description).toContain('Column E: Hall');
  expect(remarksOf(preview)).toEqual({ shortened: [2], cut: [3], untitled: [4], spilled: [5] });
});

test('a rental record keeps a trade and a due date as lines, since it shows neither', async () => {
  const list = 'Title,Trade,Due\nGap,Tiler,2/9/2020';
  expect(await itemsOf(list, { kind: 'rental' })).toMatchObject([
    { trade: '', dueDate: null, description: 'Trade: Tiler\nDue: 2/9/2020' },
  ]);
});

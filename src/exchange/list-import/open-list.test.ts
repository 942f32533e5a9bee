import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { itemsOf, previewOf, remarksOf, workbook } from '../../../test/support/lists';
import { photoJpeg } from '../../../test/support/photo-fixtures';
import { pagesPdf } from '../../../test/support/plan-fixtures';
import { sourceOf } from '../../domain/bytes';
import { itemFieldsSchema } from '../../domain/item';
import { Problem } from '../../domain/problem';
import { openList } from './open-list';

const ROWS = [
  ['Ref', 'Description', 'Location', 'To Package', 'Status', 'Created', 'Target'],
  ['T1.20', 'Door sticks, 6" up', 'Café', 'Joinery', 'Open / Ongoing Works', '15/09/2020', '44095'],
  ['T1.21', 'Run; sand\nRepaint', 'Hall', 'Painting', 'Signed off / Closed', '2/9/2020', ''],
];
const ITEMS = [
  {
    title: 'Door sticks, 6" up',
    description: 'Ref: T1.20',
    locationNote: 'Café',
    trade: 'Joinery',
    priority: 'normal',
    status: 'open',
    createdOn: '2020-09-15',
    dueDate: '2020-09-21',
    completedOn: null,
    closingNote: '',
  },
  {
    title: 'Run; sand',
    description: 'Run; sand\nRepaint\n\nRef: T1.21',
    locationNote: 'Hall',
    trade: 'Painting',
    priority: 'normal',
    status: 'complete',
    createdOn: '2020-09-02',
    dueDate: null,
    completedOn: null,
    closingNote: '',
  },
];
const csv = (rows = ROWS, options = {}) => Papa.unparse(rows, { newline: '\n', ...options });
const [HEADINGS, FIRST, SECOND] = ROWS;

test.each(
  Object.entries({
    commas: () => csv(),
    semicolons: () => csv(ROWS, { delimiter: ';' }),
    tabs: () => csv(ROWS, { delimiter: '\t' }),
    bars: () => csv(ROWS, { delimiter: '|' }),
    'a separator line': () => `sep=;\n${csv(ROWS, { delimiter: ';' })}`,
    'spaces before quotes': () => csv(ROWS, { delimiter: ', ', quotes: true }),
    'Windows line ends': () => csv().replaceAll('\n', '\r\n'),
    'old Mac line ends': () => csv().replaceAll('\n', '\r'),
    'mixed line ends': () => csv().replace('\n', '\r\n'),
    'UTF-16': () => Buffer.from(`\ufeff${csv()}`, 'utf16le'),
    'big-endian UTF-16': () => Buffer.from(`\ufeff${csv()}`, 'utf16le').swap16(),
    'a Western encoding': () => Buffer.from(csv(), 'latin1'),
    'unbreakable spaces': () => csv().replaceAll(' ', '\u00a0'),
    'a title': () =>
      `Snags, block 1\nDate:;1 May;Location:;Site\n\n${csv(ROWS, { delimiter: ';' })}`,
    'empty rows and columns': () =>
      csv(ROWS.flatMap((row) => [[], ['', ...row, '', ''], [' ', '']])),
    'repeated headings and a total': () => csv([HEADINGS, FIRST, HEADINGS, SECOND, ['Total', '2']]),
    'hints under the headings': () =>
      csv([HEADINGS, ['-', '(text)', '', '', '', 'dd/mm/yyyy'], FIRST, SECOND]),
    'columns in another order': () => csv(ROWS.map((row) => [...row].reverse())),
    'headings from a program': () =>
      csv([
        ['Ref', 'DESCRIPTION', 'location', 'to_package', 'Status*', 'createdAt', 'Target (d/m/y)'],
        FIRST,
        SECOND,
      ]),
    'guarded references': () => csv().replace('T1.20', '="T1.20"'),
    'an end mark and padding': () => `${csv().replace('Hall', 'Ha\0ll')}\n\x1a`,
    'a workbook with a cover and real dates': () =>
      workbook(
        {
          name: 'Cover',
          rows: [['Handover'], ['Client', 'Someone'], ['Date', 'Today'], ['Rev', 2]],
        },
        {
          name: 'Snags',
          rows: [
            ['Snags'],
            [],
            HEADINGS,
            [...FIRST.slice(0, 5), new Date('2020-09-15T23:30Z'), 44095],
            [...SECOND.slice(0, 5), new Date('2020-09-02')],
          ],
        },
      ),
  }),
)('a list with %s gives the same items', async (_, make) => {
  const preview = await previewOf(await make());
  expect(preview.items).toEqual(ITEMS);
  expect(preview.sheets.mustAsk || preview.headings.isGuess).toBe(false);
});

test('it names the rows that it leaves out', async () => {
  const rows = [['Snags'], [], HEADINGS, FIRST, HEADINGS, ['T1.22'], ['Total', '1']];
  expect(remarksOf(await previewOf(csv(rows)))).toEqual({
    'above-headings': [1],
    'no-item': [5, 6, 7],
  });
});

test('an old encoding is shown in each alphabet, to choose from', async () => {
  const bytes = Buffer.from('Title\n\xc4\xe2\xe5\xf0\xfc\n', 'latin1');
  const { encodings } = await previewOf(bytes);
  expect(encodings.options).toContainEqual({
    id: 'windows-1251',
    name: 'Cyrillic',
    example: 'Дверь',
  });
  expect(await itemsOf(bytes, { encoding: 'windows-1251' })).toMatchObject([{ title: 'Дверь' }]);
});

test('a single column keeps its commas and quotations, and its first row', async () => {
  const titles = ['Tap drips, badly', '"Hot" tap runs cold', 'Door is done', 'Gap; 5 mm'];
  for (const lines of [titles, ['Defect', ...titles]]) {
    expect((await itemsOf(lines.join('\n'))).map(({ title }) => title)).toEqual(titles);
  }
});

test('of several lists in a workbook, the user chooses one or all', async () => {
  const bytes = await workbook(
    { name: 'Unit 1', rows: [HEADINGS, FIRST] },
    { name: 'Unit 2', rows: [['Unit 2'], HEADINGS, SECOND] },
  );
  expect((await previewOf(bytes)).sheets).toMatchObject({
    mustAsk: true,
    names: ['Unit 1', 'Unit 2', 'Both lists'],
  });
  expect(await itemsOf(bytes, { sheet: 0 })).toEqual([ITEMS[0]]);
  expect(await itemsOf(bytes, { sheet: 2 })).toEqual([
    { ...ITEMS[0], description: `${ITEMS[0].description}\nSheet: Unit 1` },
    { ...ITEMS[1], description: `${ITEMS[1].description}\nSheet: Unit 2` },
  ]);
});

test('a merged cell belongs to each of its rows', async () => {
  const rows = [
    ['Room', 'Defect'],
    ['Bath', 'Drip'],
    [null, 'Chip'],
    [null, null],
    [null, 'Gap'],
  ];
  const merges = [{ startRow: 1, endRow: 3, startCol: 0, endCol: 0 }];
  const items = await itemsOf(await workbook({ name: 'List', rows, merges }));
  expect(items.map(({ locationNote }) => locationNote)).toEqual(['Bath', 'Bath', '']);
});

test('rows that the project has already can be left out', async () => {
  const list = await openList(sourceOf(Buffer.from(csv())), [ITEMS[0]]);
  expect(list.preview({})).toMatchObject({ knownCount: 1, items: ITEMS });
  expect(list.preview({ skipsKnown: true }).items).toEqual([ITEMS[1]]);
});

const titles = (count: number) => [['Title'], ...Array.from({ length: count }, () => ['Gap'])];

test('20,000 rows are read, however many empty ones follow', async () => {
  expect(await itemsOf(csv(titles(20_000)) + '\n'.repeat(5000))).toHaveLength(20_000);
});

test.each([
  ['more than 20,000 rows', () => csv(titles(20_001))],
  ['more than 20,000 rows', () => workbook({ name: 'List', rows: titles(21_000) })],
  ['larger than 20 MB', () => new Uint8Array(20 * 1024 * 1024 + 1)],
  ['more than 500 columns', () => 'a,'.repeat(501)],
  ['no rows', () => ''],
  ['no rows', () => csv([HEADINGS])],
  ['Row 3 has a quotation mark', () => 'Title,Room\nGap,Hall\n"Chip,Bath\n"Drip, slow",Bath'],
  ['not a CSV or XLSX', () => pagesPdf(1)],
  ['not a CSV or XLSX', () => photoJpeg({})],
  ['not a CSV or XLSX', () => '<html><table><tr><td>Gap'],
  ['not a CSV or XLSX', () => zipSync({ 'content.xml': new Uint8Array(9) })],
  ['password, or is in the old XLS', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['can’t be read', async () => (await workbook({ name: 'List', rows: ROWS })).subarray(0, 900)],
])('it refuses with “%s”', async (message, make) => {
  await expect(previewOf(await make())).rejects.toMatchObject({
    kind: 'bad-input',
    message: expect.stringContaining(message),
  });
});

test('any text is refused with a reason, or gives valid items', async () => {
  const pieces = [
    ...',,;\t"\n\n\r \0',
    ...ROWS.flat(),
    'Title',
    '31/02/21',
    'x '.repeat(700),
    '👨‍🔬'.repeat(130),
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...pieces), { size: 'large' }), async (parts) => {
      const items = await itemsOf(parts.join('')).catch((error) => {
        expect(error).toBeInstanceOf(Problem);
        return [];
      });
      for (const item of items) itemFieldsSchema.parse(item);
    }),
    { seed: 7, numRuns: 300 },
  );
});

import { nodeFonts } from '../../../test/support/node-fonts';
import {
  anItem,
  aSnapshot,
  readReport,
  REPORT_OPTIONS,
  reportOf,
} from '../../../test/support/report-fixtures';
import { TYPE } from '../layout/look';
import { findUnprintable } from '../unprintable';
import { FontSet } from './font-set';
import { Typesetter } from './typesetter';

const describing = (description) => aSnapshot([anItem(1, { description })]);

async function printed(description) {
  const { pages } = await readReport(describing(description));
  const lines = pages[1].text.split('\n');
  return lines.slice(lines.findIndex((line) => line.includes('Defect 1')) + 1, -1);
}

test.each([
  ['Vietnamese', 'Tường bị nứt ở phòng ngủ'],
  ['Polish', 'Pęknięcie ściany łazienki'],
  ['Greek', 'Ρωγμή στον τοίχο'],
  ['Cyrillic', 'Трещина в стене'],
  ['Chinese', '墙面有裂缝，牆面有裂縫。'],
  ['Japanese', '浴室のタイルが割れています'],
  ['Korean', '벽에 균열이 있습니다'],
  ['Thai', 'ผนังห้องน้ำมีรอยร้าว'],
  ['Hindi', 'क्षतिग्रस्त खिड़की की मरम्मत'],
  ['Arabic', 'يوجد شرخ بعرض 25 مم (قرب الباب) لاحقاً'],
  ['Hebrew', 'סדק בקיר ברוחב 35 (ליד הדלת) שלו'],
  ['emoji', 'Done 👍🏽 ⚠️ 🇦🇺'],
  ['signs', '⌀15 ±2 m² ½ → ✓ ≤ ℃'],
  ['markup', '<5 mm & "rising" (a\\b) ]TJ'],
])('%s can be found as typed, in a title and in a description', async (_, text) => {
  const { pages } = await readReport(
    aSnapshot([anItem(1, { description: text })], [], { name: text }),
  );

  expect(pages[0].text.split('\n')).toContain(text);
  expect(pages[1].text.split('\n')).toContain(text);
});

test('composes an accent that was typed after its letter', async () => {
  expect(await printed('Tường'.normalize('NFD'))).toEqual(['Tường']);
});

test('keeps line breaks of every kind, and turns a tab into space', async () => {
  expect(await printed('a\r\nb\rc\u2028d\te\0f')).toEqual(['a', 'b', 'c', 'd ef']);
});

test.each([
  ['a 300-character word', 'abcdefghij'.repeat(30), ''],
  ['Chinese', '墙面有裂缝，需要修补。'.repeat(20), ''],
  ['Thai', 'ผนังห้องน้ำมีรอยร้าวและน้ำรั่วซึม'.repeat(12), ''],
  [
    'Hebrew',
    Array.from({ length: 40 }, (_, index) => `סדק${'אבגדה'[index % 5]} בקיר`).join(' '),
    ' ',
  ],
])('wraps %s without losing or moving a character', async (_, text, joint) => {
  const lines = await printed(text);

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(joint)).toBe(text);
  expect(lines.filter((line) => /^[，。ะา]|[เแโใไ]$/.test(line))).toEqual([]);
});

test('wraps Thai between syllables', async () => {
  const words = ['เพื่อ', 'เปลี่ยน', 'เครื่อง', 'ใหม่'];
  const lines = await printed(words.join('').repeat(40));

  expect(lines.length).toBeGreaterThan(4);
  expect(lines.filter((line) => !words.some((word) => line.endsWith(word)))).toEqual([]);
});

test('sets right-to-left text from the right, with digits and Latin in their own order', async () => {
  const { pages } = await readReport(describing('אבג Room 12 דהו'));
  const xOf = (word) => pages[1].texts.find(({ text }) => text.includes(word)).x;

  expect(xOf('אבג')).toBeGreaterThan(xOf('Room'));
  expect(xOf('Room')).toBeGreaterThan(xOf('דהו'));

  // PDFium reorders the words that it reads from such a line, so the glyphs are compared instead.
  const type = new Typesetter(await FontSet.for(['אבג'], nodeFonts));
  const glyphs = (text) =>
    type
      .line(text, TYPE.body)
      .runs.map(({ codes }) => codes)
      .join('');
  expect(glyphs('אבג Room 12 דהו')).toContain(glyphs('Room 12'));
});

test('names a character that no font has, and prints its code', async () => {
  const text = 'a\u0985b \u{10300} \u0985 é 墙\u200d';

  expect(await findUnprintable(describing(text), REPORT_OPTIONS, nodeFonts)).toEqual([
    '\u0985',
    '\u{10300}',
  ]);
  expect((await printed(text))[0]).toContain('a[U+0985]b [U+10300] [U+0985] é 墙');
});

test.each([
  ['Plain café – “quoted”', []],
  ['Трещина', ['sansBold']],
  ['شرخ', ['arabic']],
  ['균열', ['korean']],
  ['裂缝。', ['chinese']],
])('reads only the fonts that %s needs', async (text, extra) => {
  const read = jest.fn(nodeFonts.read);
  const leftOut = anItem(2, { title: 'รอยร้าว', status: 'complete' });
  const snapshot = aSnapshot([anItem(1, { title: text }), leftOut]);

  await reportOf(snapshot, {}, { includeComplete: false }, { fonts: { read } });

  expect(read.mock.calls.flat()).toEqual(['heading', 'sans', ...extra]);
});

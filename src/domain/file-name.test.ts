import fc from 'fast-check';
import { safeFileName } from './file-name';

test.each([
  [['Unit 3 Entry', '2027-01-06'], 'Unit 3 Entry - 2027-01-06.pdf'],
  [['3/14 Smith St: "rear"?'], '3 14 Smith St rear.pdf'],
  [['../../etc'], 'etc.pdf'],
  [['東京の家', 'منزل'], '東京の家 - منزل.pdf'],
  [['photo\u202egpj.exe'], 'photogpj.exe.pdf'],
  [['con'], '_con.pdf'],
  [['LPT1.old', '2027'], '_LPT1.old - 2027.pdf'],
  [['Conservatory'], 'Conservatory.pdf'],
  [['???', ' '], 'Untitled.pdf'],
])('names %j as %s', (parts, name) => {
  expect(safeFileName(parts, 'pdf')).toBe(name);
});

test('shortens a long name between characters, and keeps the date', () => {
  expect(safeFileName(['👨‍👩‍👧'.repeat(80), '2027-01-06'], 'pdf')).toMatch(
    /^(👨‍👩‍👧)+ - 2027-01-06\.pdf$/u,
  );
});

test('gives a short, visible name with nothing forbidden, whatever the text', () => {
  const parts = fc.array(fc.string({ unit: 'binary', size: 'large' }), { maxLength: 4 });
  fc.assert(
    fc.property(parts, (texts) => {
      const name = safeFileName(texts, 'pdf');
      expect(Buffer.byteLength(name)).toBeLessThan(200);
      expect(name).toMatch(/^[^. ].*\.pdf$/u);
      expect(name).not.toMatch(/[\p{Cc}\p{Bidi_Control}<>:"/\\|?*]/u);
    }),
    { seed: 1 },
  );
});

import { countCharacters, foldName, limitedText } from './text';

test('counts an accent, a flag and a family emoji as one character each', () => {
  expect(countCharacters('e\u0301🇦🇺👨‍👩‍👧‍👦')).toBe(3);
});

test('a limit holds at its last character and says how far over a longer text is', () => {
  expect(limitedText(80).safeParse('👷🏽‍♀️'.repeat(80)).success).toBe(true);
  expect(limitedText(80).safeParse('e\u0301'.repeat(81)).error.issues[0].message).toBe(
    'Use 80 characters or fewer. This has 81.',
  );
});

test('names that differ in case, spacing or how an accent was typed are one name', () => {
  expect(new Set(['Painter', 'painter ', 'PAINTER'].map(foldName)).size).toBe(1);
  expect(foldName('Maçon  Straße')).toBe(foldName('MAC\u0327ON STRASSE'));
  expect(foldName('Painter')).not.toBe(foldName('Painters'));
});

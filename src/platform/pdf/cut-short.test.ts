import { pagesPdf } from '../../../test/support/plan-fixtures';
import { isCutShort } from './cut-short';

const whole = pagesPdf(2);

test('notices a cut anywhere before the end marker', () => {
  for (let length = 0; length <= whole.indexOf('startxref'); length++) {
    expect(isCutShort(whole.subarray(0, length))).toBe(true);
  }
});

test('notices a cut in changes that were added after the first end marker', () => {
  expect(isCutShort(Buffer.concat([whole, Buffer.from('9 0 obj\n<< /Length')]))).toBe(true);
});

test('accepts a whole file, wherever padding puts its end marker', () => {
  for (let padding = 4060; padding < 4110; padding++) {
    expect(isCutShort(Buffer.concat([whole, Buffer.alloc(padding)]))).toBe(false);
  }
});

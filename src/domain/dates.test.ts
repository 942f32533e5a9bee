import fc from 'fast-check';
import { calendarDayOf, calendarDaySchema, clockTimeOf, noonOf, spellDay } from './dates';

const moments = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});

test('a day is the local one, from its first second to its last', () => {
  expect(calendarDayOf(new Date(2027, 2, 9, 0, 0, 0))).toBe('2027-03-09');
  expect(calendarDayOf(new Date(2027, 2, 9, 23, 59, 59))).toBe('2027-03-09');
});

test('a day comes back from a date picker as the same day', () => {
  fc.assert(
    fc.property(moments, (moment) => {
      const day = calendarDaySchema.parse(calendarDayOf(moment));
      expect(calendarDayOf(noonOf(day))).toBe(day);
    }),
    { seed: 1 },
  );
});

test.each([
  [-600, '+10:00'],
  [210, '-03:30'],
  [0, '+00:00'],
])('a clock time %i minutes behind UTC ends in %s', (minutes, offset) => {
  const moment = new Date(2027, 0, 6, 9, 5, 7);
  moment.getTimezoneOffset = () => minutes;
  expect(clockTimeOf(moment)).toBe(`2027-01-06T09:05:07${offset}`);
});

test('a report spells the month, and a day that does not exist is refused', () => {
  expect(spellDay('2027-02-01')).toBe('1 February 2027');
  expect(calendarDaySchema.safeParse('2027-02-29').success).toBe(false);
});

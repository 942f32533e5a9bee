import { z } from 'zod';

/** A local calendar day, `2027-01-06`. It never passes through UTC, where it could change. */
export type CalendarDay = string;

/** A moment in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

/** What the camera's clock read, `2027-01-06T09:30:00`, with its `+10:00` offset where known. */
export type ClockTime = string;

export const calendarDaySchema = z.iso.date('Choose a date.');

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function calendarDayOf(moment: Date): CalendarDay {
  const year = String(moment.getFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Noon, because some places skip midnight when their clocks change. */
export function noonOf(day: CalendarDay): Date {
  return new Date(`${day}T12:00:00`);
}

export function clockTimeOf(moment: Date): ClockTime {
  const time = [moment.getHours(), moment.getMinutes(), moment.getSeconds()].map(twoDigits);
  const minutesAhead = -moment.getTimezoneOffset();
  const offset = [Math.floor(Math.abs(minutesAhead) / 60), Math.abs(minutesAhead) % 60];
  const sign = minutesAhead < 0 ? '-' : '+';
  return `${calendarDayOf(moment)}T${time.join(':')}${sign}${offset.map(twoDigits).join(':')}`;
}

const deviceDay = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** For screens: in the device's locale. */
export function showDay(day: CalendarDay): string {
  return deviceDay.format(noonOf(day));
}

export function showDayOf(instant: Instant): string {
  return showDay(calendarDayOf(new Date(instant)));
}

export function showClockTime(time: ClockTime): string {
  return `${showDay(time.slice(0, 10))}, ${time.slice(11, 16)}`;
}

export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** For reports: with the month as a word, so that no reader can swap it with the day. */
export function spellDay(day: CalendarDay, month: 'long' | 'short' = 'long'): string {
  const date = noonOf(day);
  return `${date.getDate()} ${MONTHS[date.getMonth()]!.slice(0, month === 'short' ? 3 : undefined)} ${date.getFullYear()}`;
}

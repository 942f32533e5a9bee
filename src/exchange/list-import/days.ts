import { calendarDaySchema, MONTHS, type CalendarDay } from '../../domain/dates';
import type { DayOrder, ListDays } from '../../domain/list-import';

/** A day, or each day that it could be if it is in figures and does not start with a full year. */
export type DayReading = CalendarDay | Partial<Record<DayOrder, CalendarDay>>;

const TIME = /(t|,? +(at +)?)\d{1,2}(:\d\d|(\.\d\d)? ?[ap]m\b).*$/;
const FILLER = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b|\bof\b/g;
/** Spreadsheets count days from 30 December 1899. Outside 1954 to 2118 a number is something else. */
const SERIALS = { least: 20_000, most: 80_000, of1970: 25_569 };
const LONGEST_DAY = 80;

function dayFrom(year: string, month: string, day: string): CalendarDay | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const written = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|2)/.test(written) && calendarDaySchema.safeParse(written).success
    ? written
    : undefined;
}

function fromSerial(serial: number): CalendarDay | null {
  if (serial < SERIALS.least || serial > SERIALS.most) return null;
  return new Date((serial - SERIALS.of1970) * 86_400_000).toISOString().slice(0, 10);
}

function withMonthName(parts: string[], at: number): CalendarDay | undefined {
  const word = parts[at]!;
  const month =
    word.length < 3 ? 0 : MONTHS.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;
  const [first, second] = parts.filter((_, index) => index !== at) as [string, string];
  return first.length === 4
    ? dayFrom(first, `${month}`, second)
    : dayFrom(second, `${month}`, first);
}

/** A time is dropped, so the day is the one written, whatever its time zone. */
export function readDay(text: string): DayReading | null {
  if (text.length > LONGEST_DAY) return null;
  const bare = text.normalize('NFKC').toLowerCase().replace(TIME, '').replace(/^'/, '');
  if (/^\d\.\d+e\+?0?4$/.test(bare)) return fromSerial(Math.floor(Number(bare)));
  const serial = /^(\d\d)[,.' ]?(\d{3})([.,]\d+)?$/.exec(bare);
  if (serial) return fromSerial(Number(serial[1]! + serial[2]!));

  const parts = bare
    .replace(/^(\d{4})(\d\d)(\d\d)(t\d{4,6}z?)?$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(FILLER, '')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return null;
  const named = parts.findIndex((part) => part >= 'a');
  if (named >= 0) return withMonthName(parts, named) ?? null;

  const [a, b, c] = parts as [string, string, string];
  if (a.length === 4) return dayFrom(a, b, c) ?? null;
  const readings = { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: dayFrom(a, b, c) };
  return Object.values(readings).some(Boolean) ? readings : null;
}

/** One date such as 15/09/2020 settles the order for the whole list, unless another contradicts it. */
export function orderOf(
  readings: Map<string, DayReading | null>,
  chosen: DayOrder | undefined,
): ListDays | null {
  const shown = new Set<DayOrder>();
  let days: Omit<ListDays, 'order'> | undefined;
  let isAmbiguous = false;
  for (const [example, reading] of readings) {
    if (!reading || typeof reading === 'string') continue;
    const { dmy, mdy } = reading;
    // A date that can only start with its year, such as 31/09/20, is more likely a slip.
    if (!dmy !== !mdy) shown.add(dmy ? 'dmy' : 'mdy');
    const goesBothWays = !!dmy && !!mdy && dmy !== mdy;
    if (!days || (goesBothWays && !isAmbiguous)) days = { example, readings: reading };
    isAmbiguous ||= goesBothWays;
  }
  const [first = 'dmy'] = shown;
  return days
    ? { ...days, order: chosen ?? (shown.size === 1 || !isAmbiguous ? first : null) }
    : null;
}

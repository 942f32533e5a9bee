import { z } from 'zod';
import { limitedText } from './text';

export const READINGS_TITLE = 'Meters, keys and alarms';
export const MAX_READINGS = 60;
const NOT_RECORDED = 'Not recorded';

export const READING_KINDS = ['meter', 'key', 'alarm'] as const;

export type ReadingKind = (typeof READING_KINDS)[number];

export const READING_WORDS: Record<ReadingKind, { heading: string; noun: string }> = {
  meter: { heading: 'Meter readings', noun: 'meter' },
  key: { heading: 'Keys', noun: 'key' },
  alarm: { heading: 'Smoke alarms', noun: 'smoke alarm' },
};

export const ALARM_LABELS = { working: 'Working', broken: 'Not working' };

/** An empty value is one that was not recorded. A meter's is text: leading zeros and units count. */
export const READING_VALUES: Record<ReadingKind, z.ZodType<string>> = {
  meter: limitedText(40),
  key: z
    .string()
    .trim()
    .regex(/^\d{0,2}$/, 'Enter how many, from 0 to 99.'),
  alarm: z.enum(['', 'working', 'broken']),
};

export const newReadingSchema = z.object({
  kind: z.enum(READING_KINDS),
  name: limitedText(60).min(1, 'Enter a name.'),
});

export type NewReading = z.infer<typeof newReadingSchema>;

/** A meter, a kind of key or a smoke alarm. It keeps its id from visit to visit. */
export interface Reading extends NewReading {
  id: string;
  value: string;
}

export const USUAL_READINGS: NewReading[] = [
  { kind: 'meter', name: 'Electricity' },
  { kind: 'meter', name: 'Gas' },
  { kind: 'meter', name: 'Water' },
  { kind: 'key', name: 'Door keys' },
  { kind: 'key', name: 'Mailbox keys' },
  { kind: 'key', name: 'Remotes and fobs' },
  { kind: 'alarm', name: 'Smoke alarm' },
];

export function showReading(kind: ReadingKind, value: string): string {
  if (value === '') return NOT_RECORDED;
  return kind === 'alarm' ? ALARM_LABELS[value as keyof typeof ALARM_LABELS] : value;
}

/** Empty unless both are plain numbers that rise. A comma could mark decimals or thousands. */
export function usedBetween(then: string, now: string): string {
  if (![then, now].every((value) => /^\d{1,10}(\.\d{1,4})?$/.test(value))) return '';
  const used = Number(now) - Number(then);
  return used < 0 ? '' : String(Number(used.toFixed(4)));
}

import type { z } from 'zod';
import { calendarDayOf, type CalendarDay, type Instant } from './dates';
import type { Item } from './item';
import { projectFieldsSchema, type ProjectKind } from './project';

export const visitFieldsSchema = projectFieldsSchema.pick({
  inspectionDate: true,
  preparedBy: true,
});

export type VisitFields = z.infer<typeof visitFieldsSchema>;

export interface Visit extends VisitFields {
  id: string;
  /** From 1, within its project. */
  number: number;
  closedAt: Instant | null;
}

/** The day on which a visit's items are judged overdue. A closed one's clock has stopped. */
export function overdueDay({ closedAt }: Visit, now: Date): CalendarDay {
  return calendarDayOf(closedAt ? new Date(closedAt) : now);
}

/** What a walk-through finds an item to be. */
export const OUTCOMES = ['worse', 'same', 'repaired'] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** How an item stands against the baseline, in the order in which a comparison prints. */
export const FINDINGS = ['new', 'worse', 'unchecked', 'same', 'repaired', 'closed'] as const;

export type Finding = (typeof FINDINGS)[number];

const SHARED_LABELS = { new: 'New', worse: 'Worse', unchecked: 'Not checked' };

export const FINDING_LABELS: Record<ProjectKind, Record<Finding, string>> = {
  defects: { ...SHARED_LABELS, same: 'Not fixed', repaired: 'Fixed', closed: 'Fixed earlier' },
  rental: { ...SHARED_LABELS, same: 'Same', repaired: 'Repaired', closed: 'Repaired earlier' },
};

/** Repaired is read from the status, so that a tick in the list and a walk-through cannot disagree. */
export function outcomeOf({
  status,
  outcome,
}: Pick<Item, 'status' | 'outcome'>): Outcome | 'unchecked' {
  return status === 'complete' ? 'repaired' : (outcome ?? 'unchecked');
}

export function findingOf(item: Pick<Item, 'status' | 'outcome' | 'earlier'>): Finding {
  const { status, outcome, earlier } = item;
  if (!earlier) return 'new';
  if (earlier.status === 'complete') return status === 'complete' ? 'closed' : 'worse';
  // "Same" would say that it was there at entry.
  return earlier.notedOn && status === 'open' && outcome ? 'new' : outcomeOf(item);
}

export function isNewOrWorse(finding: Finding | 'unrecorded'): boolean {
  return finding === 'new' || finding === 'worse';
}

/** Those that have items, in order. */
export function groupByFinding(items: readonly Item[]): { finding: Finding; items: Item[] }[] {
  return FINDINGS.map((finding) => ({
    finding,
    items: items.filter((item) => findingOf(item) === finding),
  })).filter((group) => group.items.length > 0);
}

/** An item that the baseline, or a visit since then, left open. */
export interface Stop extends Pick<Item, 'id' | 'locationNote'> {
  finding: Finding;
}

/** The next stop that is not checked, going on round from this one. -1 if it is the only one. */
export function nextUnchecked(stops: readonly Stop[], after: number): number {
  const isDue = ({ finding }: Stop, index: number): boolean =>
    finding === 'unchecked' && index !== after;
  const later = stops.findIndex((stop, index) => index > after && isDue(stop, index));
  return later >= 0 ? later : stops.findIndex(isDue);
}

export interface HistoryEntry {
  day: CalendarDay;
  kind: 'added' | 'same' | 'worse' | 'reported' | 'noted' | 'rejected' | 'completed' | 'reopened';
  note: string;
}

/** What the item said at the earlier visit, where that has been changed. */
export function earlierWording({ title, description, earlier }: Item): string {
  if (!earlier || (earlier.title === title && earlier.description === description)) return '';
  return [earlier.title, earlier.description].filter(Boolean).join('\n');
}

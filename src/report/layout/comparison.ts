import { visitNames, type Change } from '../../domain/checklist-changes';
import { spellDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { FINDING_LABELS, findingOf, groupByFinding } from '../../domain/visit';
import type { ReportContent } from '../content';
import { FAINT, INK, RED } from './look';

export const FINDING_COLOURS: Record<Change['finding'], string> = {
  new: RED,
  worse: RED,
  unchecked: FAINT,
  unrecorded: FAINT,
  same: INK,
  repaired: '#1B7A3D',
  closed: '#1B7A3D',
};

/** More numbers than this would crowd the cover, and the section itself lists them. */
const MOST_NAMED = 40;

export function comparisonGroups({
  project,
  items,
}: ReportContent): { name: string; items: Item[] }[] {
  return groupByFinding(items).map(({ finding, items }) => ({
    name: FINDING_LABELS[project.kind][finding],
    items,
  }));
}

/** Such as "Entry, 6 January 2027". */
export function datedVisitNames(content: ReportContent): string[] {
  const days = [content.baseline!.inspectionDate, content.visit.inspectionDate];
  return visitNames(content).map((name, side) => `${name}, ${spellDay(days[side]!)}`);
}

function named(items: readonly { number: number }[]): string {
  if (items.length > MOST_NAMED) return `${items.length} items`;
  return `${items.length === 1 ? 'item' : 'items'} ${items.map(({ number }) => number).join(', ')}`;
}

/** For the cover: what is compared, and what this visit says nothing about. */
export function comparisonRemarks({
  visit,
  baseline,
  whole: { items },
  removedItems,
}: ReportContent): string[] {
  const unchecked = items.filter((item) => findingOf(item) === 'unchecked');
  return [
    `This compares the visit of ${spellDay(visit.inspectionDate)} with that of ${spellDay(baseline!.inspectionDate)}.`,
    unchecked.length > 0 && `Not checked at this visit: ${named(unchecked)}.`,
    removedItems.length > 0 &&
      `Deleted from the list since the earlier visit: ${named(removedItems)}.`,
  ].filter((remark) => remark !== false);
}

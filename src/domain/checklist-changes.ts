import { usedBetween } from './readings';
import type { ProjectSnapshot } from './report';
import type { ReportedPart, ReportedReading } from './report-checklist';
import { FINDING_LABELS, type Finding } from './visit';

/** How a part or a reading stands against the entry. */
export interface Change {
  /** Without an earlier record, nobody can say that a fault is new. */
  finding: Finding | 'unrecorded';
  label: string;
}

const UNRECORDED: Change = { finding: 'unrecorded', label: 'No earlier record' };

const changeOf = (finding: Finding, label = FINDING_LABELS.rental[finding]): Change => ({
  finding,
  label,
});

export function changeOfPart({ faults: [then, now], hasWorseItem }: ReportedPart): Change {
  if (!now) return changeOf('unchecked');
  if (!then) return UNRECORDED;
  if (now.some((fault) => !then.includes(fault))) return changeOf(then.length ? 'worse' : 'new');
  if (hasWorseItem) return changeOf('worse');
  if (now.length === then.length) return changeOf('same');
  return now.length > 0 ? changeOf('repaired', 'Partly repaired') : changeOf('repaired');
}

export function changeOfReading({ kind, values: [then, now] }: ReportedReading): Change {
  if (!now) return changeOf('unchecked');
  if (!then) return UNRECORDED;
  if (kind === 'meter') {
    const used = usedBetween(then, now);
    return changeOf('same', used && `${used} used`);
  }
  if (kind === 'alarm') {
    return changeOf(then === now ? 'same' : now === 'working' ? 'repaired' : 'worse');
  }
  const more = Number(now) - Number(then);
  if (more === 0) return changeOf('same');
  return more < 0 ? changeOf('worse', `${-more} fewer`) : changeOf('same', `${more} more`);
}

export const EARLIER_VISIT = 'Earlier visit';

/** A tenancy's first visit is its entry. A later one need not be its exit. */
export function visitNames({
  project,
}: Pick<ProjectSnapshot, 'project'>): [baseline: string, now: string] {
  return [project.kind === 'rental' ? 'Entry' : EARLIER_VISIT, 'This visit'];
}

import { isSameClaim, isWaiting, type Claim, type ClaimFields } from './claim';
import type { Instant } from './dates';
import type { Item } from './item';
import type { FieldAddress } from './report-form';

/** A ticked box, a note, or both. */
export interface Answer
  extends Pick<FieldAddress, 'item' | 'issuedAt'>, Pick<ClaimFields, 'isFixed' | 'note'> {}

export interface ReturnedReport {
  projectCreatedAt: Instant;
  /** These two are empty if the viewer did not keep them. */
  projectName: string;
  trade: string;
  /** How many items have a box. */
  askedCount: number;
  /** At least one, in order of number. */
  answers: Answer[];
}

/**
 * How an answer stands against the project. `rejected` and `reopened` were accepted before, and
 * `absent` is an item that this copy of the project never had.
 */
export type Bearing =
  'new' | 'rejected' | 'reopened' | 'accepted' | 'complete' | 'deleted' | 'absent';

export interface ReviewLine extends Answer {
  bearing: Bearing;
  title: string;
  /** Null if it cannot be accepted. */
  claim: ClaimFields | null;
}

interface ProjectState {
  items: readonly Item[];
  lastItemNumber: number;
  claims: readonly Claim[];
}

function bearingOf(claim: ClaimFields, { status }: Item, earlier: readonly Claim[]): Bearing {
  if (status === 'complete') return 'complete';
  const same = earlier.filter((one) => isSameClaim(one, claim));
  if (same.length === 0) return 'new';
  if (same.some((one) => isWaiting(one))) return 'accepted';
  return same.at(-1)!.rejectedAt ? 'rejected' : 'reopened';
}

export function reviewLines(report: ReturnedReport, project: ProjectState): ReviewLine[] {
  const items = new Map(project.items.map((item) => [item.number, item]));
  const claims = new Map<string, Claim[]>(project.items.map(({ id }) => [id, []]));
  for (const claim of project.claims) claims.get(claim.itemId)?.push(claim);

  return report.answers.map((answer): ReviewLine => {
    const { number, createdAt } = answer.item;
    const item = items.get(number);
    if (item?.createdAt !== createdAt) {
      const isDeleted = !item && number <= project.lastItemNumber;
      return { ...answer, bearing: isDeleted ? 'deleted' : 'absent', title: '', claim: null };
    }
    const { isFixed, note, issuedAt } = answer;
    const claim = { itemId: item.id, trade: report.trade || item.trade, isFixed, note, issuedAt };
    const bearing = bearingOf(claim, item, claims.get(item.id)!);
    const isClosed = bearing === 'complete' || bearing === 'accepted';
    return { ...answer, bearing, title: item.title, claim: isClosed ? null : claim };
  });
}

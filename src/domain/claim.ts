import { z } from 'zod';
import type { Instant } from './dates';
import type { Item } from './item';
import { limitedText } from './text';

export const MAX_CLAIM_NOTE_CHARACTERS = 1000;
export const REPORTED_FIXED = 'Reported fixed';

export const claimFieldsSchema = z
  .object({
    itemId: z.string(),
    trade: limitedText(100),
    /** False for a note beside an empty box. */
    isFixed: z.boolean(),
    note: limitedText(MAX_CLAIM_NOTE_CHARACTERS),
    /** When the report that was filled in was made. */
    issuedAt: z.iso.datetime(),
  })
  .refine(({ isFixed, note }) => isFixed || note !== '', 'There is neither a tick nor a note.');

export type ClaimFields = z.infer<typeof claimFieldsSchema>;

/** What a trade said about an item in a returned report. It waits until one of its dates is set. */
export interface Claim extends ClaimFields {
  acceptedAt: Instant;
  /** When the user completed the item. */
  confirmedAt: Instant | null;
  rejectedAt: Instant | null;
}

/** What an item's waiting claims come to. */
export interface Standing {
  trade: string;
  /** Null if there are only notes, which do not flag the item. */
  reportedAt: Instant | null;
  /** The latest. */
  note: string;
}

export interface ClaimedItem
  extends Standing, Pick<Item, 'id' | 'number' | 'title' | 'locationNote'> {
  planId: string | null;
}

/** Now, or else at an earlier moment. */
export function isWaiting(claim: Claim, at: Instant | null = null): boolean {
  const settledAt = claim.confirmedAt ?? claim.rejectedAt;
  if (at === null) return settledAt === null;
  return claim.acceptedAt <= at && (settledAt === null || settledAt > at);
}

/** By the item's id, from claims in the order of their arrival. A later note leaves a flag up. */
export function standingsOf(
  claims: readonly Claim[],
  at: Instant | null = null,
): Map<string, Standing> {
  const standings = new Map<string, Standing>();
  for (const { itemId, trade, isFixed, note, acceptedAt } of claims.filter((claim) =>
    isWaiting(claim, at),
  )) {
    const before = standings.get(itemId);
    standings.set(itemId, {
      trade: !isFixed && before?.reportedAt ? before.trade : trade,
      reportedAt: isFixed ? acceptedAt : (before?.reportedAt ?? null),
      note: note || (before?.note ?? ''),
    });
  }
  return standings;
}

export function isSameClaim(a: ClaimFields, b: ClaimFields): boolean {
  return (
    a.itemId === b.itemId &&
    a.issuedAt === b.issuedAt &&
    a.isFixed === b.isFixed &&
    a.note === b.note
  );
}

import {
  describeFaults,
  itemsIn,
  named,
  type Faults,
  type Part,
  type Room,
  type RoomItem,
} from './checklist';
import type { CalendarDay } from './dates';
import type { FileKey } from './file-key';
import { isNewOrWorse, type Finding } from './visit';

/** An item as its room's checklist shows it. */
export interface CheckedItem extends RoomItem {
  /** Whether it takes an outcome at this visit. If so, that is its finding. */
  isAsked: boolean;
  finding: Finding;
  /** The day of the visit between entry and this one that noted it. */
  notedOn?: CalendarDay;
  thumbnailKey: FileKey | null;
  earlierThumbnailKey: FileKey | null;
}

/** What one tap says of all that is unanswered in a room: it is fine, or as it was before. */
export type Verdict = 'fine' | 'same';

export interface RestAnswers {
  parts: Part[];
  /** The items that are found to be the same. */
  itemIds: string[];
}

/** It never contradicts what has been said of a part's items, or of an item's part. */
export function restAnswers(
  verdict: Verdict,
  room: Room,
  earlier: Room | undefined,
  items: readonly CheckedItem[],
): RestAnswers {
  const { byPart } = itemsIn(room, items);
  const faultsBefore = (name: string): Faults => named(earlier?.parts, name)?.faults ?? null;

  function answerFor(name: string, own: CheckedItem[]): Faults {
    const isClear = own.every(({ status }) => status === 'complete');
    if (verdict === 'fine') return isClear ? [] : null;
    const was = faultsBefore(name);
    const isSinceEntry = ({ finding, notedOn, status }: CheckedItem): boolean =>
      isNewOrWorse(finding) || (!!notedOn && status === 'open');
    if (was?.length === 0) return own.some(isSinceEntry) ? null : was;
    const isRepaired = own.some(({ finding, notedOn }) => finding === 'repaired' && !notedOn);
    if (!was || !isClear || !isRepaired) return was;
    // Which of several faults a repair put right is not known.
    return was.length === 1 ? [] : null;
  }

  const putRight = room.parts.flatMap(({ name, faults }, index) =>
    faults?.length === 0 && faultsBefore(name)?.length ? byPart[index]! : [],
  );
  const same = items.filter(
    (item) => item.finding === 'unchecked' && !item.notedOn && !putRight.includes(item),
  );
  return {
    parts: room.parts.flatMap(({ name, faults: given }, index) => {
      const faults = given ? null : answerFor(name, byPart[index]!);
      return faults ? { name, faults } : [];
    }),
    itemIds: verdict === 'same' ? same.map(({ id }) => id) : [],
  };
}

/** Undefined if neither would answer anything. */
export function verdictToOffer(
  room: Room,
  earlier: Room | undefined,
  items: readonly CheckedItem[],
): Verdict | undefined {
  return (['same', 'fine'] as const).find((verdict) => {
    const { parts, itemIds } = restAnswers(verdict, room, earlier, items);
    return parts.length + itemIds.length > 0;
  });
}

/** The title that an item starts with, such as "Walls damaged". */
export function titleFor({ name, faults }: Part): string {
  return `${name} ${describeFaults(faults).toLowerCase()}`;
}

import type { z } from 'zod';
import { COMMON_DEFECTS, ROOM_WORDS, type RoomKind } from './common-defects';
import { itemFieldsSchema } from './item';
import type { ProjectKind } from './project';
import { ANY_MARKS, marksOfPart } from './rental-marks';
import { foldName, searchable } from './text';

export const suggestionSchema = itemFieldsSchema.pick({ title: true, trade: true });

export type Suggestion = z.infer<typeof suggestionSchema>;

/** A title that the user added, gave another trade or removed in Settings. */
export interface SuggestionEdit extends Suggestion {
  isHidden: boolean;
}

export interface SuggestionSources {
  /** Those of the latest items, the newest first. */
  used: readonly Suggestion[];
  edits: readonly SuggestionEdit[];
}

/** A use counts for half as much once this many items have been saved after it. */
const HALF_LIFE_ITEMS = 40;

const BUILT_IN = Object.entries(COMMON_DEFECTS)
  .flatMap(([trade, byRoom]) =>
    Object.entries(byRoom).flatMap(([room, titles]) =>
      titles.map((title, rank) => ({ title, trade, room: room as RoomKind | 'any', rank })),
    ),
  )
  // Each trade's commonest, and then each one's next.
  .sort((a, b) => a.rank - b.rank);

function ownSuggestions(used: readonly Suggestion[]): Suggestion[] {
  const own = new Map<string, Suggestion & { weight: number }>();
  used.forEach(({ title, trade }, age) => {
    const entry = own.get(foldName(title)) ?? { title, trade, weight: 0 };
    entry.trade ||= trade;
    entry.weight += 0.5 ** (age / HALF_LIFE_ITEMS);
    own.set(foldName(title), entry);
  });
  return [...own.values()].sort((a, b) => b.weight - a.weight);
}

function builtInFor(location: string): Suggestion[] {
  const folded = foldName(location);
  const order = ({ room, rank }: (typeof BUILT_IN)[number]): number => {
    if (room === 'any') return rank + 0.5;
    return ROOM_WORDS[room].test(folded) ? rank / 2 : 100 + rank;
  };
  return [...BUILT_IN].sort((a, b) => order(a) - order(b));
}

const withoutTrade = (title: string): Suggestion => ({ title, trade: '' });

/**
 * The user's frequent and recent titles, those that they added, and then the usual ones here.
 * A rental record's have no trades, and start with those of the part that the location names.
 */
export function rankSuggestions(
  { used, edits }: SuggestionSources,
  location: string,
  kind: ProjectKind = 'defects',
): Suggestion[] {
  const edited = new Map(edits.map((edit) => [foldName(edit.title), edit]));
  const ranked = new Map<string, Suggestion>();
  const own = [...ownSuggestions(used), ...edits];
  const entries =
    kind === 'rental'
      ? [...marksOfPart(location).map(withoutTrade), ...own, ...ANY_MARKS.map(withoutTrade)]
      : [...own, ...builtInFor(location)];
  for (const entry of entries) {
    const key = foldName(entry.title);
    const edit = edited.get(key);
    if (edit?.isHidden) continue;
    const { title, trade } = edit ?? ranked.get(key) ?? entry;
    ranked.set(key, { title, trade: edit ? trade : trade || entry.trade });
  }
  return [...ranked.values()].map((one) => (kind === 'rental' ? withoutTrade(one.title) : one));
}

/** Those whose title or trade holds every typed word. */
export function narrowed(suggestions: readonly Suggestion[], typed: string): Suggestion[] {
  const words = searchable(typed).split(' ');
  return suggestions.filter(({ title, trade }) => {
    const text = searchable(`${title} ${trade}`);
    return words.every((word) => text.includes(word));
  });
}

import type { CalendarDay } from './dates';
import type { ItemFields, Status } from './item';
import { roomOf } from './report-choice';
import { searchable } from './text';

/** An item must meet every part that is given. */
export interface ItemFilter {
  status?: Status;
  trade?: string;
  overdueOn?: CalendarDay;
  /** As typed. */
  search?: string;
}

export const ORDER_LABELS = {
  number: 'Number',
  priority: 'Priority',
  dueDate: 'Due date',
  trade: 'Trade',
  room: 'Room',
} as const;

export type ItemOrder = keyof typeof ORDER_LABELS;

/** An item has the word if its text holds it anywhere, or if it has this number. */
export interface SearchWord {
  text: string;
  number: number | null;
}

/** Among other words a number needs its "#", or "unit 12" would find item 12 in another unit. */
export function searchWords(search = ''): SearchWord[] {
  const texts = [...new Set(searchable(search).split(' ').filter(Boolean))];
  const itemNumber = texts.length === 1 ? /^#?\d{1,9}$/ : /^#\d{1,9}$/;
  return texts.map((text) => ({
    text,
    number: itemNumber.test(text) ? Number(text.replace('#', '')) : null,
  }));
}

export function isFiltered({ status, trade, overdueOn, search }: ItemFilter): boolean {
  return (status ?? trade ?? overdueOn) !== undefined || searchWords(search).length > 0;
}

export function searchTextOf(item: ItemFields): string {
  return searchable(
    [item.title, item.locationNote, item.trade, item.description, item.closingNote].join(' '),
  );
}

/** Unit 2 comes before Unit 10, and no name comes last. */
function rankOfName(name: string): string {
  const padded = searchable(name).replace(/\d+/g, (digits) => digits.padStart(9, '0'));
  return padded ? `0${padded}` : '1';
}

/** Text whose plain order is the list's. Items of equal rank go by number. */
export function ranksOf(item: ItemFields): Record<`${Exclude<ItemOrder, 'number'>}Rank`, string> {
  return {
    priorityRank: { high: '0', normal: '1', low: '2' }[item.priority],
    dueDateRank: item.dueDate ?? 'none',
    tradeRank: rankOfName(item.trade),
    roomRank: rankOfName(roomOf(item)),
  };
}

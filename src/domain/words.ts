import { STATUS_LABELS, type Item, type Status } from './item';
import type { ProjectKind } from './project';
import type { Party } from './signature';

export interface Words {
  kind: string;
  address: string;
  client: string;
  preparedBy: string;
  status: Record<Status, string>;
  closingNote: string;
  /** In an item's history. */
  completed: string;
  newVisitIntro: string;
  pinHint: string;
  reportTitle: string;
  /** On the tape on a report's cover. */
  reportKind: string;
  /** Whether items have a trade and a due date. */
  hasTrades: boolean;
}

/** What each kind of project calls things, on screens, in reports and in spreadsheets. */
export const WORDS: Record<ProjectKind, Words> = {
  defects: {
    kind: 'Defect list',
    address: 'Site address',
    client: 'Client',
    preparedBy: 'Prepared by',
    status: STATUS_LABELS,
    closingNote: 'Close-out note',
    completed: 'Completed',
    newVisitIntro:
      'The new visit has the same plans, items and numbers, and takes its own photos. Walk ' +
      'through the items, then send a report that compares the two visits.',
    pinHint: 'Tap the plan to pin a defect',
    reportTitle: 'Defect report',
    reportKind: 'Property inspection',
    hasTrades: true,
  },
  rental: {
    kind: 'Rental record',
    address: 'Address',
    client: 'Landlord or agent',
    preparedBy: 'Tenant',
    status: { open: 'Noted', complete: 'Repaired' },
    closingNote: 'Repair note',
    completed: 'Repaired',
    newVisitIntro:
      'Start a new visit when you move out. You go through the same rooms with the earlier ' +
      'answers and photos in view, then send a report that compares the two visits.',
    pinHint: 'Tap the plan to pin a mark',
    reportTitle: 'Condition report',
    reportKind: 'Rental condition',
    hasTrades: false,
  },
};

/** For the middle of a sentence. */
export function statusWord(kind: ProjectKind, status: Status): string {
  return WORDS[kind].status[status].toLowerCase();
}

/** A list that became a rental record still stores its trades and due dates, and shows neither. */
export function shownAs<Shown extends Pick<Item, 'trade' | 'dueDate'>>(
  kind: ProjectKind,
  item: Shown,
): Shown {
  return WORDS[kind].hasTrades ? item : { ...item, trade: '', dueDate: null };
}

export const PARTY_LABELS: Record<Party, string> = {
  tenant: WORDS.rental.preparedBy,
  landlord: WORDS.rental.client,
};

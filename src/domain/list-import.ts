import type { CalendarDay } from './dates';
import type { ItemFields, Priority, Status } from './item';
import type { ProjectKind } from './project';
import { WORDS } from './words';

/** What a column of someone else's list can become. */
const COLUMN_USES = {
  title: 'Title',
  description: 'Description',
  locationNote: 'Location note',
  trade: 'Trade',
  priority: 'Priority',
  status: 'Status',
  dueDate: 'Due date',
  completedOn: 'Completed',
  closingNote: 'Close-out note',
  createdOn: 'Created',
  line: 'Line in description',
  nothing: 'Left out',
} as const;

export type ColumnUse = keyof typeof COLUMN_USES;

/** Those that this kind of project has, in its own words. */
export function columnUsesOf(kind: ProjectKind): Partial<Record<ColumnUse, string>> {
  const { closingNote, hasTrades, status } = WORDS[kind];
  const uses = {
    ...COLUMN_USES,
    closingNote,
    completedOn: kind === 'rental' ? status.complete : COLUMN_USES.completedOn,
  };
  const { trade, dueDate, ...others } = uses;
  return hasTrades ? uses : others;
}

export const DAY_ORDERS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' } as const;

export type DayOrder = keyof typeof DAY_ORDERS;

/** A row as the item that it will be. A missing day becomes the moment of import. */
export interface ListedItem extends ItemFields {
  createdOn: CalendarDay | null;
  completedOn: CalendarDay | null;
}

/** What tells that a row has been imported before. */
export type ItemLikeness = Pick<ItemFields, 'title' | 'description' | 'locationNote'>;

/** What the user has settled. The rest is worked out from the file. */
export interface ListChoices {
  kind?: ProjectKind;
  encoding?: string;
  sheet?: number;
  /** A row's number, or 0 for a list without headings. */
  headingRow?: number;
  /** By column index. */
  uses?: Record<number, ColumnUse>;
  dayOrder?: DayOrder;
  /** By the `key` of a word. */
  statuses?: Record<string, Status>;
  priorities?: Record<string, Priority>;
  skipsKnown?: boolean;
}

export interface ListColumn {
  index: number;
  heading: string;
  examples: string[];
  use: ColumnUse;
}

/** One of the ways in which a list spells a status or a priority. */
export interface ListWord<Value> {
  key: string;
  text: string;
  count: number;
  value: Value;
  isGuess: boolean;
}

/** Dates written in figures with the year last. `order` is null until the user has been asked. */
export interface ListDays {
  order: DayOrder | null;
  example: string;
  readings: Partial<Record<DayOrder, CalendarDay>>;
}

/** Each way in which a row can fail to arrive just as it was written. */
export type RemarkKind =
  | 'cut'
  | 'spilled'
  | 'unreadable-day'
  | 'swapped-day'
  | 'untitled'
  | 'no-item'
  | 'above-headings'
  | 'section'
  | 'shortened'
  | 'undated';

export interface RowName {
  number: number;
  /** Only where several sheets are read together. */
  sheet?: string;
}

export interface ListPreview {
  items: ListedItem[];
  remarks: Partial<Record<RemarkKind, RowName[]>>;
  /** How many rows match an item that the project has already. */
  knownCount: number;
  columns: ListColumn[];
  statuses: ListWord<Status>[];
  priorities: ListWord<Priority>[];
  days: ListDays | null;
  sheets: { names: string[]; rowCounts: number[]; chosen: number; mustAsk: boolean };
  headings: { row: number; isGuess: boolean; options: { row: number; text: string }[] };
  /** Only for text that does not say how it is encoded. */
  encodings: { chosen: string; options: { id: string; name: string; example: string }[] } | null;
}

export interface OpenList {
  preview(choices: ListChoices): ListPreview;
}

const SHARED_USES: ColumnUse[] = ['description', 'locationNote', 'line', 'nothing'];

/** A field that takes one column gives up the column that it had. */
export function withUse(columns: ListColumn[], index: number, use: ColumnUse): ListChoices['uses'] {
  const displaced = (column: ListColumn): boolean =>
    column.use === use && !SHARED_USES.includes(use);
  return Object.fromEntries(
    columns.map((column) => [
      column.index,
      column.index === index ? use : displaced(column) ? 'line' : column.use,
    ]),
  );
}

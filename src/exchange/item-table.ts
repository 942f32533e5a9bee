import { calendarDayOf } from '../domain/dates';
import { PRIORITY_LABELS, STATUS_LABELS, type Item } from '../domain/item';
import { itemsInOrder, type ProjectSnapshot, type ReportOptions } from '../domain/report';

export interface Column {
  heading: string;
  /** In characters. */
  width: number;
  /** Its values are calendar days. */
  isDay?: true;
}

export interface ItemTable {
  columns: Column[];
  rows: (string | number | null)[][];
}

const dayOf = (instant: string | null): string | null =>
  instant && calendarDayOf(new Date(instant));

/** The items that a report with these options would hold, in its order. */
export function itemTable(snapshot: ProjectSnapshot, options: ReportOptions, now: Date): ItemTable {
  const planNames = new Map(snapshot.plans.map(({ id, name }) => [id, name]));
  const columns: (Column & { read(item: Item): string | number | null })[] = [
    { heading: 'Number', width: 10, read: (item) => item.number },
    { heading: 'Title', width: 36, read: (item) => item.title },
    { heading: 'Description', width: 56, read: (item) => item.description },
    { heading: 'Location note', width: 24, read: (item) => item.locationNote },
    { heading: 'Trade', width: 16, read: (item) => item.trade },
    { heading: 'Priority', width: 10, read: (item) => PRIORITY_LABELS[item.priority] },
    { heading: 'Status', width: 11, read: (item) => STATUS_LABELS[item.status] },
    { heading: 'Due date', width: 13, isDay: true, read: (item) => item.dueDate },
    { heading: 'Completed', width: 13, isDay: true, read: (item) => dayOf(item.completedAt) },
    { heading: 'Created', width: 13, isDay: true, read: (item) => dayOf(item.createdAt) },
    {
      heading: 'Plan',
      width: 24,
      read: (item) => planNames.get(item.placement?.planId ?? '') ?? '',
    },
    { heading: 'Photos', width: 9, read: (item) => item.photos.length },
  ];

  const items = itemsInOrder(snapshot.items, options, calendarDayOf(now));
  return { columns, rows: items.map((item) => columns.map((column) => column.read(item))) };
}

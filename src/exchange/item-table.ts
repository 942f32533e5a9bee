import { REPORTED_FIXED, type Standing } from '../domain/claim';
import { calendarDayOf } from '../domain/dates';
import { PRIORITY_LABELS, STATUS_LABELS, type Item } from '../domain/item';
import { photosOf } from '../domain/photo';
import { itemsInOrder, type ProjectSnapshot, type ReportOptions } from '../domain/report';
import { FINDING_LABELS, findingOf } from '../domain/visit';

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

type ItemColumn = Column & { read(item: Item): string | number | null };

const dayOf = (instant: string | null): string | null =>
  instant && calendarDayOf(new Date(instant));

/** The items that a report with these options would hold, in its order. */
export function itemTable(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  now: Date,
  standings: ReadonlyMap<string, Standing> = new Map(),
): ItemTable {
  const planNames = new Map(snapshot.plans.map(({ id, name }) => [id, name]));
  const columns: ItemColumn[] = [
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
    { heading: 'Photos', width: 9, read: (item) => photosOf(item.photos, false).length },
  ];
  const whereUsed: ItemColumn[] = [
    {
      heading: 'Since last visit',
      width: 16,
      read: (item) =>
        snapshot.previousVisit && FINDING_LABELS[snapshot.project.kind][findingOf(item)],
    },
    { heading: 'Close-out note', width: 40, read: (item) => item.closingNote },
    { heading: 'After photos', width: 13, read: (item) => photosOf(item.photos, true).length },
    {
      heading: REPORTED_FIXED,
      width: 16,
      isDay: true,
      read: ({ id }) => dayOf(standings.get(id)?.reportedAt ?? null),
    },
    { heading: 'Reply', width: 40, read: ({ id }) => standings.get(id)?.note ?? '' },
  ];

  const items = itemsInOrder(snapshot.items, options, calendarDayOf(now));
  columns.push(...whereUsed.filter(({ read }) => items.some(read)));
  return { columns, rows: items.map((item) => columns.map((column) => column.read(item))) };
}

import { REPORTED_FIXED, type Standing } from '../domain/claim';
import { calendarDayOf } from '../domain/dates';
import { PRIORITY_LABELS, type Item } from '../domain/item';
import { photosOf } from '../domain/photo';
import { itemsInOrder, type ProjectSnapshot, type ReportOptions } from '../domain/report';
import { FINDING_LABELS, findingOf, overdueDay } from '../domain/visit';
import { WORDS } from '../domain/words';
import { tableOf, type ExportTable, type ReadColumn } from './export-table';

const dayOf = (instant: string | null): string | null =>
  instant && calendarDayOf(new Date(instant));

/** The items that a report with these options would hold, in its order. */
export function itemTable(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  now: Date,
  standings: ReadonlyMap<string, Standing> = new Map(),
): ExportTable {
  const { status, completed, closingNote, hasTrades } = WORDS[snapshot.project.kind];
  const planNames = new Map(snapshot.plans.map(({ id, name }) => [id, name]));
  const columns: (ReadColumn<Item> | false)[] = [
    { heading: 'Number', width: 10, read: (item) => item.number },
    { heading: 'Title', width: 36, read: (item) => item.title },
    { heading: 'Description', width: 56, read: (item) => item.description },
    { heading: 'Location note', width: 24, read: (item) => item.locationNote },
    hasTrades && { heading: 'Trade', width: 16, read: (item) => item.trade },
    { heading: 'Priority', width: 10, read: (item) => PRIORITY_LABELS[item.priority] },
    { heading: 'Status', width: 11, read: (item) => status[item.status] },
    hasTrades && { heading: 'Due date', width: 13, isDay: true, read: (item) => item.dueDate },
    { heading: completed, width: 13, isDay: true, read: (item) => dayOf(item.completedAt) },
    { heading: 'Created', width: 13, isDay: true, read: (item) => dayOf(item.createdAt) },
    {
      heading: 'Plan',
      width: 24,
      read: (item) => planNames.get(item.placement?.planId ?? '') ?? '',
    },
    { heading: 'Photos', width: 9, read: (item) => photosOf(item.photos, false).length },
  ];
  const whereUsed: ReadColumn<Item>[] = [
    {
      heading: snapshot.project.kind === 'rental' ? 'Since entry' : 'Since last visit',
      width: 16,
      read: (item) => snapshot.baseline && FINDING_LABELS[snapshot.project.kind][findingOf(item)],
    },
    { heading: closingNote, width: 40, read: (item) => item.closingNote },
    { heading: 'After photos', width: 13, read: (item) => photosOf(item.photos, true).length },
    {
      heading: REPORTED_FIXED,
      width: 16,
      isDay: true,
      read: ({ id }) => dayOf(standings.get(id)?.reportedAt ?? null),
    },
    { heading: 'Reply', width: 40, read: ({ id }) => standings.get(id)?.note ?? '' },
  ];

  const items = itemsInOrder(snapshot.items, options, overdueDay(snapshot.visit, now));
  columns.push(...whereUsed.filter(({ read }) => items.some(read)));
  return tableOf(
    'Items',
    items,
    columns.filter((column) => column !== false),
  );
}

import { calendarDayOf } from './dates';
import { safeFileName } from './file-name';
import type { ProjectSnapshot, ReportOptions } from './report';
import { chooseItems, groupItems, NO_NAME } from './report-choice';
import { overdueDay } from './visit';

export interface ReportPart {
  number: number;
  of: number;
  /** By its id, the number of the part that holds each item, room, reading, overview photo and plan without pins. */
  holders: ReadonlyMap<string, number>;
}

/** One file to make. */
export interface ReportOrder {
  options: ReportOptions;
  part?: ReportPart;
  /** What a CSV file holds, unless it is the items. */
  table?: string;
}

/** One for each trade that has a chosen item, and one for the chosen items that have no trade. */
export function ordersByTrade(
  { items, visit }: ProjectSnapshot,
  options: ReportOptions,
  now: Date,
): ReportOrder[] {
  const chosen = chooseItems(items, options, overdueDay(visit, now));
  return groupItems(chosen, 'trade').map(({ name }) => ({
    options: { ...options, trades: [name] },
  }));
}

/** How a report that is over the email limit can be sent. Both are empty for one that is not. */
export interface Fitting {
  /** The ids in each part, in order. */
  parts: string[][];
  planPictures: NonNullable<ReportOptions['planPictures']>;
}

export function changesReport({ parts, planPictures }: Fitting): boolean {
  return parts.length > 1 || Object.keys(planPictures).length > 0;
}

export function splitOrder(order: ReportOrder, fitting: Fitting): ReportOrder[] {
  if (!changesReport(fitting)) return [order];
  const { parts, planPictures } = fitting;
  const options = { ...order.options, planPictures };
  if (parts.length === 1) return [{ options }];
  const holders = new Map(parts.flatMap((ids, index) => ids.map((id) => [id, index + 1] as const)));
  return parts.map((_, index) => ({
    options,
    part: { number: index + 1, of: parts.length, holders },
  }));
}

function namesOf({ options: { trades }, part }: ReportOrder): { trade: string; part: string } {
  return {
    trade: trades.length === 1 ? trades[0] || NO_NAME.trade : '',
    part: part ? `part ${part.number} of ${part.of}` : '',
  };
}

/** What tells it from the others made with it, such as "Painter report, part 1 of 2". */
export function labelOf(order: ReportOrder): string {
  const { trade, part } = namesOf(order);
  return [trade && `${trade} report`, part].filter(Boolean).join(', ');
}

export function fileNameOf(
  order: ReportOrder,
  projectName: string,
  now: Date,
  extension: string,
): string {
  const { trade, part } = namesOf(order);
  return safeFileName(
    [
      projectName,
      order.options.compare ? 'comparison' : '',
      trade,
      calendarDayOf(now),
      order.table ?? part,
    ],
    extension,
  );
}

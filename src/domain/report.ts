import { z } from 'zod';
import type { Checklist } from './checklist';
import type { Company } from './company';
import type { CalendarDay, Instant } from './dates';
import type { FileKey } from './file-key';
import type { Item } from './item';
import type { Plan } from './plan';
import type { ItemCounts, Project } from './project';
import { chooseItems, groupItems, reportChoiceSchema } from './report-choice';
import type { Shape } from './shape';
import { settingsSchema, type Units } from './settings';
import type { Signature } from './signature';
import { limitedText } from './text';
import { groupByFinding, type Visit } from './visit';

export const reportOptionsSchema = reportChoiceSchema.extend({
  title: limitedText(120).min(1, 'Enter a title.'),
  photoSize: z.enum(['small', 'large']),
  order: z.enum(['number', 'trade', 'room']),
  paper: settingsSchema.shape.paper,
  /** A closed visit. Left out, it is the open one. */
  visitId: z.string().optional(),
  /** Sets the visit against its baseline. */
  compare: z.boolean().optional(),
  /** Left out, a rental record's checklist is included. */
  includeChecklist: z.boolean().optional(),
  /** By the plan's id, a smaller picture to print in place of a sheet that no email could hold. */
  planPictures: z.record(z.string(), z.string()).optional(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;

/** A project as it stood at one moment, with its plans in order and its items by number. */
export interface ProjectSnapshot {
  project: Project;
  visit: Visit;
  /** What the visit is set against. Null at the first. */
  baseline: Visit | null;
  /** Those that have been deleted since the baseline. */
  removedItems: { number: number }[];
  plans: Plan[];
  /** By the plan's id. */
  shapes: Record<string, Shape[]>;
  items: Item[];
  units: Units;
  company: Company;
  signatures: Signature[];
  /** Only a rental record has one. */
  checklist?: Checklist;
}

export interface ReportExport {
  id: string;
  projectId: string;
  fileKey: FileKey;
  fileName: string;
  /** Such as "Painter report". Empty for a report that is the only one of its kind. */
  label: string;
  sizeBytes: number;
  itemCount: number;
  includedComplete: boolean;
  createdAt: Instant;
}

export function itemsInOrder(
  items: readonly Item[],
  options: ReportOptions,
  today: CalendarDay,
): Item[] {
  const chosen = chooseItems(items, options, today);
  const { order, compare } = options;
  if (compare) return groupByFinding(chosen).flatMap((group) => group.items);
  return order === 'number' ? chosen : groupItems(chosen, order).flatMap((group) => group.items);
}

export function countItems(items: readonly Pick<Item, 'status'>[]): ItemCounts {
  const open = items.filter((item) => item.status === 'open').length;
  return { total: items.length, open, complete: items.length - open };
}

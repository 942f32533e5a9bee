import { z } from 'zod';
import { calendarDaySchema, type Instant } from './dates';
import { limitedText } from './text';

export const MAX_PROJECT_NAME_CHARACTERS = 80;
export const preparedBySchema = limitedText(100);

export const projectFieldsSchema = z.object({
  name: limitedText(MAX_PROJECT_NAME_CHARACTERS).min(1, 'Enter a name.'),
  /** A defect list, or a rental condition record. Left out, it is a defect list. */
  kind: z.enum(['defects', 'rental']).optional(),
  address: limitedText(200),
  client: limitedText(100),
  preparedBy: preparedBySchema,
  inspectionDate: calendarDaySchema,
  notes: limitedText(1000),
});

export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export type ProjectKind = NonNullable<ProjectFields['kind']>;

export interface Project extends ProjectFields {
  kind: ProjectKind;
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ItemCounts {
  total: number;
  open: number;
  complete: number;
}

export interface ProjectSummary extends Project {
  counts: ItemCounts;
  /** The highest ever given, even if that item has been deleted. */
  lastItemNumber: number;
  backedUpAt: Instant | null;
}

export function showCounts({ open, total }: ItemCounts, openWord = 'open'): string {
  return `${open} ${openWord} / ${total}`;
}

import { z } from 'zod';
import type { Fraction } from './coordinates';
import { calendarDaySchema, type CalendarDay, type Instant } from './dates';
import type { FileKey } from './file-key';
import type { Photo } from './photo';
import { limitedText } from './text';

export const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High' } as const;
export const STATUS_LABELS = { open: 'Open', complete: 'Complete' } as const;

export type Priority = keyof typeof PRIORITY_LABELS;
export type Status = keyof typeof STATUS_LABELS;

/** In characters. */
export const ITEM_LIMITS = { title: 120, description: 2000, locationNote: 200, trade: 100 };

export const itemFieldsSchema = z.object({
  title: limitedText(ITEM_LIMITS.title).min(1, 'Enter a title.'),
  description: limitedText(ITEM_LIMITS.description),
  locationNote: limitedText(ITEM_LIMITS.locationNote),
  trade: limitedText(ITEM_LIMITS.trade),
  priority: z.enum(['low', 'normal', 'high']),
  dueDate: calendarDaySchema.nullable(),
  status: z.enum(['open', 'complete']),
  closingNote: limitedText(1000),
});

export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** What can be set for many items at once. */
export const itemEditSchema = itemFieldsSchema
  .pick({ trade: true, priority: true, dueDate: true, status: true })
  .partial();

export type ItemEdit = z.infer<typeof itemEditSchema>;

export const BLANK_ITEM: ItemFields = {
  title: '',
  description: '',
  locationNote: '',
  trade: '',
  priority: 'normal',
  dueDate: null,
  status: 'open',
  closingNote: '',
};

/** Where an item is. */
export interface Placement {
  planId: string;
  at: Fraction;
}

export interface Item extends ItemFields {
  id: string;
  projectId: string;
  number: number;
  placement: Placement | null;
  photos: Photo[];
  /** What a walk-through of this visit found, short of a repair. */
  outcome: 'same' | 'worse' | null;
  /** Left out at the visit that found it. */
  earlier?: EarlierItem;
  completedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** An item at the baseline, or at the first visit since then that left it open. */
export interface EarlierItem extends Pick<Item, 'title' | 'description' | 'status'> {
  /** The day of that visit, unless it is the baseline. */
  notedOn?: CalendarDay;
  /** Of the defect and then of its repair: all since the baseline, or else the last before it. */
  photos: Photo[];
}

/** As much of an item as a list shows. */
export interface ItemRow
  extends
    Pick<Item, 'id' | 'number' | 'placement'>,
    Omit<ItemFields, 'description' | 'closingNote'> {
  thumbnailKey: FileKey | null;
}

/** An item's mark on a plan. */
export interface Pin {
  itemId: string;
  number: number;
  status: Status;
  at: Fraction;
}

/** An item as it is being written. A new item has its id from the start, and its number once saved. */
export interface ItemDraft {
  itemId: string;
  projectId: string;
  /** As typed, so not yet valid. */
  fields: ItemFields;
  placement: Placement | null;
  photos: Photo[];
}

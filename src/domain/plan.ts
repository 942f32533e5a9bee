import type { Sheet } from './coordinates';
import type { Instant } from './dates';
import type { FileKey } from './file-key';
import { limitedText } from './text';

export const MAX_PLAN_NAME_CHARACTERS = 80;
export const planNameSchema = limitedText(MAX_PLAN_NAME_CHARACTERS).min(1, 'Enter a name.');

/** Each page's pictures take about a megabyte. */
export const MAX_PAGES_AT_ONCE = 200;

/** What an import or a new sketch hands to storage. Its files are already written. */
export interface NewPlan {
  name: string;
  source: 'pdf' | 'image' | 'sketch';
  /** The PDF as it was picked, or the upright JPEG at up to 6000 px. A sketch has no files. */
  fileKey: FileKey | null;
  /** Counted from 1. */
  pdfPage: number | null;
  /** A JPEG of the whole sheet, sharp enough to print. A set's pages get theirs after import. */
  pictureKey: FileKey | null;
  thumbnailKey: FileKey | null;
  sheet: Sheet;
  metresPerUnit: number | null;
}

export interface Plan extends NewPlan {
  id: string;
  projectId: string;
  /** For close-ups. Null until the plan has an item. */
  tilesKey: FileKey | null;
  sortOrder: number;
  createdAt: Instant;
}

export interface StoredPage {
  fileKey: FileKey;
  pdfPage: number;
}

export interface PagePictures {
  pictureKey: FileKey;
  thumbnailKey: FileKey;
}

/** The plan's page, if its pictures have yet to be made. */
export function undrawnPageOf({ fileKey, pdfPage, pictureKey }: NewPlan): StoredPage | null {
  return fileKey !== null && pdfPage !== null && pictureKey === null ? { fileKey, pdfPage } : null;
}

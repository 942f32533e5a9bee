import type { NewPlan } from '../domain/plan';
import type { HeldUri } from '../platform/files/types';

/** A picked file that holds at least one plan. Pages count from 1. */
export interface PlanFile {
  pageCount: number;
  /** What the file calls each page, where it does. */
  titles: readonly (string | null)[];
  /** One at a time, so that an import never waits behind many, and an unwanted one can be left out. */
  drawThumbnail(page: number, unwanted?: AbortSignal): Promise<HeldUri>;
  /** Writes all that the plans need, or nothing. They share the file, and only the first has pictures. */
  importPages(pages: readonly number[]): Promise<NewPlan[]>;
  /** Likewise but sooner: in place of its pictures, a PDF's first page gets a screen-size preview. */
  importUndrawn(pages: readonly number[]): Promise<{ plans: NewPlan[]; preview?: HeldUri }>;
  /** Also releases the picked file. */
  close(): Promise<void>;
}

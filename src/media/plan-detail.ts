import type { Box, Size } from '../domain/coordinates';
import type { Plan } from '../domain/plan';
import type { HeldUri, OpenFile } from '../platform/files/types';
import { STORED_PICTURE_PX } from './plan-sizes';
import type { MediaTools } from './tools';

/** Draws a part of a plan more sharply than its base picture can show it. */
export interface PlanDetail {
  /** The region is in plan units, and inside the sheet. */
  draw(region: Box, sizePx: Size): Promise<HeldUri>;
  close(): Promise<void>;
}

type PlanFiles = Pick<Plan, 'fileKey' | 'pictureKey' | 'pdfPage'>;

async function openOriginal(
  plan: PlanFiles,
  file: OpenFile,
  tools: MediaTools,
): Promise<PlanDetail> {
  const page = plan.pdfPage;
  if (page === null) return tools.images.decode(file.uri, 'jpeg', STORED_PICTURE_PX);

  const document = await tools.pdf.open(file);
  return {
    draw: (region, sizePx) => document.draw(page, region, sizePx),
    close: () => document.close(),
  };
}

/** Null where the base picture is already the sharpest there is. */
export async function openPlanDetail(
  plan: PlanFiles,
  tools: MediaTools,
): Promise<PlanDetail | null> {
  if (plan.fileKey === null || plan.fileKey === plan.pictureKey) return null;

  const file = await tools.files.open(plan.fileKey);
  try {
    const original = await openOriginal(plan, file, tools);
    return {
      draw: (region, sizePx) =>
        original.draw(region, {
          width: Math.max(1, Math.round(sizePx.width)),
          height: Math.max(1, Math.round(sizePx.height)),
        }),
      close: () => original.close().finally(() => file.release()),
    };
  } catch (error) {
    file.release();
    throw error;
  }
}

import type { Box, Size } from '../domain/coordinates';
import type { FileKey } from '../domain/file-key';
import { NO_ROOMS, type RoomMap } from '../domain/rooms/room-map';
import type { HeldUri, OpenFile } from '../platform/files/types';
import { STORED_PICTURE_PX } from './plan-sizes';
import type { MediaTools } from './tools';

/** What a plan's own file can give that its base picture cannot. */
export interface PlanDetail {
  /** The region is in plan units, and inside the sheet. */
  draw(region: Box, sizePx: Size): Promise<HeldUri>;
  /** As a `PdfDocument`'s. */
  findRooms(): Promise<RoomMap | null>;
  close(): Promise<void>;
}

async function openOriginal(
  file: OpenFile,
  page: number | null,
  tools: MediaTools,
): Promise<PlanDetail> {
  if (page === null) {
    const picture = await tools.images.decode(file.uri, 'jpeg', STORED_PICTURE_PX);
    return { ...picture, findRooms: async () => NO_ROOMS };
  }
  const document = await tools.pdf.open(file);
  return {
    draw: (region, sizePx) => document.draw(page, region, sizePx),
    findRooms: () => document.findRooms(page),
    close: () => document.close(),
  };
}

export async function openPlanDetail(
  fileKey: FileKey,
  pdfPage: number | null,
  tools: MediaTools,
): Promise<PlanDetail> {
  const file = await tools.files.open(fileKey);
  try {
    const original = await openOriginal(file, pdfPage, tools);
    return {
      draw: (region, sizePx) =>
        original.draw(region, {
          width: Math.max(1, Math.round(sizePx.width)),
          height: Math.max(1, Math.round(sizePx.height)),
        }),
      findRooms: original.findRooms,
      close: () => original.close().finally(() => file.release()),
    };
  } catch (error) {
    file.release();
    throw error;
  }
}

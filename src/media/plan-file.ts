import { shrinkTo } from '../domain/coordinates';
import type { FileKey } from '../domain/file-key';
import type { NewPlan } from '../domain/plan';
import { Problem } from '../domain/problem';
import type { PickedFile } from '../platform/pickers/types';
import { damagedPicture, decodePicture, readPictureHeader } from './picture-file';
import { planNameFor } from './plan-name';
import { openPdf } from './plan-pdf';
import {
  BASE_PICTURE_PX,
  PLAN_JPEG_QUALITY,
  PLAN_THUMBNAIL_PX,
  STORED_PICTURE_PX,
} from './plan-sizes';
import type { PlanFile } from './plan-types';
import type { MediaTools } from './tools';
import { writeTogether } from './write-together';

const MAX_PLAN_MEGABYTES = 50;

/** Mail systems can put junk before a PDF's header. Viewers look this far for it. */
const HEAD_BYTES = 1024 + '%PDF-'.length;
const PICTURE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|.{4}ftyp(hei[cmsx]|hev[cx]|mif1|msf1))/s;

async function openPicture(file: PickedFile, tools: MediaTools): Promise<PlanFile> {
  const header = readPictureHeader(await file.read(0, file.sizeBytes));
  if (!header) throw damagedPicture();
  const picture = await decodePicture(file.uri, header, STORED_PICTURE_PX, tools.images);
  const sheet = { x: 0, y: 0, ...picture.sizePx };

  const importPages = (): Promise<NewPlan[]> =>
    writeTogether(tools, async ({ writeJpeg }) => {
      const write = async (longestSidePx: number): Promise<FileKey> => {
        const sizePx = shrinkTo(sheet, longestSidePx);
        return writeJpeg(await picture.toJpeg({ sizePx, quality: PLAN_JPEG_QUALITY }));
      };
      const fileKey = await write(STORED_PICTURE_PX);
      const isLarge = Math.max(sheet.width, sheet.height) > BASE_PICTURE_PX;
      const plan: NewPlan = {
        name: planNameFor(file.name, null),
        source: 'image',
        fileKey,
        pdfPage: null,
        pictureKey: isLarge ? await write(BASE_PICTURE_PX) : fileKey,
        thumbnailKey: await write(PLAN_THUMBNAIL_PX),
        sheet,
        metresPerUnit: null,
      };
      return [plan];
    });

  return {
    pageCount: 1,
    titles: [],
    drawThumbnail: () => picture.draw(sheet, shrinkTo(sheet, PLAN_THUMBNAIL_PX)),
    importPages,
    importUndrawn: async () => ({ plans: await importPages() }),
    close: () => picture.close(),
  };
}

async function openByContent(
  file: PickedFile,
  tools: MediaTools,
  storedPdfs: readonly FileKey[],
): Promise<PlanFile> {
  if (file.sizeBytes === 0) {
    throw new Problem(
      'bad-input',
      'This file is empty.',
      'It may not have finished downloading. Get a new copy and try again.',
    );
  }
  if (file.sizeBytes > MAX_PLAN_MEGABYTES * 1024 * 1024) {
    throw new Problem(
      'bad-input',
      'This file is too large.',
      `Use a plan of ${MAX_PLAN_MEGABYTES} MB or less.`,
    );
  }
  const head = String.fromCharCode(...(await file.read(0, Math.min(HEAD_BYTES, file.sizeBytes))));
  if (PICTURE_SIGNATURE.test(head)) return openPicture(file, tools);
  // A zip, such as a .docx, can hold an uncompressed PDF near its start.
  if (head.includes('%PDF-') && !head.startsWith('PK')) return openPdf(file, tools, storedPdfs);
  throw new Problem('bad-input', 'Only PDF or JPG plans can be used.');
}

/**
 * The content decides what the file is, never its name. A refused file is released. A PDF that is
 * the same as one of `storedPdfs` is not stored again.
 */
export async function openPlanFile(
  file: PickedFile,
  tools: MediaTools,
  storedPdfs: readonly FileKey[] = [],
): Promise<PlanFile> {
  try {
    const opened = await openByContent(file, tools, storedPdfs);
    return { ...opened, close: () => opened.close().finally(() => file.release()) };
  } catch (error) {
    file.release();
    throw error;
  }
}

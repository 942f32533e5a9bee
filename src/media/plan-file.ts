import { shrinkTo, type Size } from '../domain/coordinates';
import type { FileKey } from '../domain/file-key';
import type { NewPlan } from '../domain/plan';
import { Problem } from '../domain/problem';
import type { HeldUri } from '../platform/files/types';
import type { PickedFile } from '../platform/pickers/types';
import { damagedPicture, decodePicture, readPictureHeader } from './picture-file';
import { planNameFor } from './plan-name';
import {
  BASE_PICTURE_PX,
  PDF_PICTURE_PX,
  PLAN_JPEG_QUALITY,
  PLAN_THUMBNAIL_PX,
  STORED_PICTURE_PX,
} from './plan-sizes';
import type { MediaTools } from './tools';
import { writeTogether } from './write-together';

const MAX_PLAN_MEGABYTES = 50;
const MAX_PAGES = 2000;

/** Mail systems can put junk before a PDF's header. Viewers look this far for it. */
const HEAD_BYTES = 1024 + '%PDF-'.length;
const PICTURE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|.{4}ftyp(hei[cmsx]|hev[cx]|mif1|msf1))/s;

/** A picked file that holds at least one plan. Pages count from 1. */
export interface PlanFile {
  pageCount: number;
  drawThumbnail(page: number, longestSidePx: number): Promise<HeldUri>;
  /** Writes the plan's files, or none. */
  importPage(page: number): Promise<NewPlan>;
  /** Also releases the picked file. */
  close(): Promise<void>;
}

/** A page has no pixels of its own, so a small one is enlarged. */
function pixelsFor({ width, height }: Size, longestSidePx: number): Size {
  const scale = longestSidePx / Math.min(width, height);
  return shrinkTo({ width: width * scale, height: height * scale }, longestSidePx);
}

async function openPdf(file: PickedFile, tools: MediaTools): Promise<PlanFile> {
  const document = await tools.pdf.open(file);
  const { pageCount } = document;
  if (pageCount > MAX_PAGES) {
    await document.close();
    throw new Problem(
      'bad-input',
      'This PDF has too many pages.',
      'Use one of 2,000 pages or fewer. Save the sheet that you need as its own PDF.',
    );
  }

  return {
    pageCount,
    async drawThumbnail(page, longestSidePx) {
      const size = await document.pageSize(page);
      return document.draw(page, { x: 0, y: 0, ...size }, pixelsFor(size, longestSidePx));
    },
    async importPage(page) {
      const size = await document.pageSize(page);
      const requests = [PDF_PICTURE_PX, PLAN_THUMBNAIL_PX].map((longestSidePx) => ({
        sizePx: pixelsFor(size, longestSidePx),
        quality: PLAN_JPEG_QUALITY,
      }));
      const [picture, thumbnail] = await document.toJpegs(page, requests);
      return writeTogether(tools, async ({ copyPdf, writeJpeg }) => ({
        name: planNameFor(file.name, pageCount > 1 ? page : null),
        source: 'pdf',
        fileKey: await copyPdf(file),
        pdfPage: page,
        pictureKey: await writeJpeg(picture!),
        thumbnailKey: await writeJpeg(thumbnail!),
        sheet: { x: 0, y: 0, ...size },
        metresPerUnit: null,
      }));
    },
    close: () => document.close(),
  };
}

async function openPicture(file: PickedFile, tools: MediaTools): Promise<PlanFile> {
  const header = readPictureHeader(await file.read(0, file.sizeBytes));
  if (!header) throw damagedPicture();
  const picture = await decodePicture(file.uri, header, STORED_PICTURE_PX, tools.images);
  const sheet = { x: 0, y: 0, ...picture.sizePx };

  return {
    pageCount: 1,
    drawThumbnail: (_page, longestSidePx) => picture.draw(sheet, shrinkTo(sheet, longestSidePx)),
    importPage: () =>
      writeTogether(tools, async ({ writeJpeg }) => {
        const write = async (longestSidePx: number): Promise<FileKey> => {
          const sizePx = shrinkTo(sheet, longestSidePx);
          return writeJpeg(await picture.toJpeg({ sizePx, quality: PLAN_JPEG_QUALITY }));
        };
        const fileKey = await write(STORED_PICTURE_PX);
        const isLarge = Math.max(sheet.width, sheet.height) > BASE_PICTURE_PX;
        return {
          name: planNameFor(file.name, null),
          source: 'image',
          fileKey,
          pdfPage: null,
          pictureKey: isLarge ? await write(BASE_PICTURE_PX) : fileKey,
          thumbnailKey: await write(PLAN_THUMBNAIL_PX),
          sheet,
          metresPerUnit: null,
        };
      }),
    close: () => picture.close(),
  };
}

async function openByContent(file: PickedFile, tools: MediaTools): Promise<PlanFile> {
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
  if (head.includes('%PDF-') && !head.startsWith('PK')) return openPdf(file, tools);
  throw new Problem('bad-input', 'Only PDF or JPG plans can be used.');
}

/** The content decides what the file is, never its name. A refused file is released. */
export async function openPlanFile(file: PickedFile, tools: MediaTools): Promise<PlanFile> {
  try {
    const opened = await openByContent(file, tools);
    return { ...opened, close: () => opened.close().finally(() => file.release()) };
  } catch (error) {
    file.release();
    throw error;
  }
}

import { shrinkTo } from '../domain/coordinates';
import type { FileKey } from '../domain/file-key';
import type { NewPlan } from '../domain/plan';
import { isProblem, Problem, stopIfCancelled } from '../domain/problem';
import { Turns } from '../domain/turns';
import type { HeldUri } from '../platform/files/types';
import type { PickedFile } from '../platform/pickers/types';
import { damagedPicture, decodePicture, readPictureHeader } from './picture-file';
import { findCopy } from './plan-copy';
import { pageTitles, planNameFor } from './plan-name';
import { pixelsFor, writePagePictures } from './plan-pictures';
import {
  BASE_PICTURE_PX,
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
  /** What the file calls each page, where it does. */
  titles: readonly (string | null)[];
  /** One at a time, so that an import never waits behind many, and an unwanted one can be left out. */
  drawThumbnail(page: number, longestSidePx: number, unwanted?: AbortSignal): Promise<HeldUri>;
  /** Writes all that the plans need, or nothing. They share the file, and only the first has pictures. */
  importPages(pages: readonly number[]): Promise<NewPlan[]>;
  /** Also releases the picked file. */
  close(): Promise<void>;
}

async function openPdf(
  file: PickedFile,
  tools: MediaTools,
  storedPdfs: readonly FileKey[],
): Promise<PlanFile> {
  const document = await tools.pdf.open(file);
  const { pageCount } = document;
  let titles: PlanFile['titles'] = [];
  try {
    if (pageCount > MAX_PAGES) {
      throw new Problem(
        'bad-input',
        'This PDF has too many pages.',
        'Use one of 2,000 pages or fewer. Save the sheet that you need as its own PDF.',
      );
    }
    // A single sheet is better known by its file's name.
    if (pageCount > 1) titles = pageTitles(await document.contents());
  } catch (error) {
    await document.close();
    throw error;
  }

  async function describe(page: number): Promise<Omit<NewPlan, 'fileKey'>> {
    const size = await document.pageSize(page).catch((error: unknown) => {
      if (pageCount === 1 || !isProblem(error, 'bad-input')) throw error;
      throw new Problem('bad-input', error.message, `Page ${page} is damaged. Leave that one out.`);
    });
    return {
      name: titles[page - 1] ?? planNameFor(file.name, pageCount > 1 ? page : null),
      source: 'pdf',
      pdfPage: page,
      pictureKey: null,
      thumbnailKey: null,
      sheet: { x: 0, y: 0, ...size },
      metresPerUnit: null,
    };
  }

  async function importPages(pages: readonly number[]): Promise<NewPlan[]> {
    const plans = await Promise.all(pages.map(describe));
    const copyKey = await findCopy(file, storedPdfs, tools.files);
    return writeTogether(tools, async (newFiles) => {
      const pictures = await writePagePictures(document, pages[0]!, newFiles);
      const fileKey = copyKey ?? (await newFiles.copyPdf(file));
      return plans.map((plan, index) => ({ ...plan, fileKey, ...(index === 0 && pictures) }));
    });
  }

  const thumbnails = new Turns();
  let importing: Promise<NewPlan[]> | undefined;
  return {
    pageCount,
    titles,
    drawThumbnail: (page, longestSidePx, unwanted) =>
      thumbnails.take(async () => {
        await importing?.catch(() => {});
        stopIfCancelled(unwanted);
        const size = await document.pageSize(page);
        return document.draw(page, { x: 0, y: 0, ...size }, pixelsFor(size, longestSidePx));
      }),
    importPages: (pages) => (importing = importPages(pages)),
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
    titles: [],
    drawThumbnail: (_page, longestSidePx) => picture.draw(sheet, shrinkTo(sheet, longestSidePx)),
    importPages: () =>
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
      }),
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

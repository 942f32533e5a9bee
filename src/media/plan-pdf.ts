import type { Size } from '../domain/coordinates';
import type { FileKey } from '../domain/file-key';
import type { NewPlan } from '../domain/plan';
import { isProblem, Problem, stopIfCancelled } from '../domain/problem';
import { Shared } from '../domain/shared';
import { Turns } from '../domain/turns';
import type { HeldUri } from '../platform/files/types';
import type { PdfDocument } from '../platform/pdf/types';
import type { PickedFile } from '../platform/pickers/types';
import { findCopy } from './plan-copy';
import { pageTitles, planNameFor } from './plan-name';
import { whilePlanOpens } from './plan-opening';
import { pixelsFor, writePagePictures } from './plan-pictures';
import { PLAN_THUMBNAIL_PX } from './plan-sizes';
import type { PlanFile } from './plan-types';
import type { MediaTools } from './tools';
import { writeTogether, type NewFiles } from './write-together';

const MAX_PAGES = 2000;

async function titlesOf(document: PdfDocument): Promise<PlanFile['titles']> {
  if (document.pageCount > MAX_PAGES) {
    throw new Problem(
      'bad-input',
      'This PDF has too many pages.',
      'Use one of 2,000 pages or fewer. Save the sheet that you need as its own PDF.',
    );
  }
  // A single sheet is better known by its file's name.
  return document.pageCount > 1 ? pageTitles(await document.contents()) : [];
}

export async function openPdf(
  file: PickedFile,
  tools: MediaTools,
  storedPdfs: readonly FileKey[],
): Promise<PlanFile> {
  const document = await tools.pdf.open(file);
  const { pageCount } = document;
  const titles = await titlesOf(document).catch(async (error: unknown) => {
    await document.close();
    throw error;
  });

  // Asking again would wait behind whichever page is being drawn.
  const sizes: Promise<Size>[] = [];
  const sizeOf = (page: number): Promise<Size> => (sizes[page] ??= document.pageSize(page));

  const drawings = new Shared<number, HeldUri>((drawing) => drawing.release());
  async function drawPage(page: number): Promise<HeldUri> {
    const size = await sizeOf(page);
    const { value, release } = drawings.hold(page, () =>
      document.draw(page, { x: 0, y: 0, ...size }, pixelsFor(size, PLAN_THUMBNAIL_PX)),
    );
    value.catch(release);
    return { uri: (await value).uri, release };
  }

  async function describe(page: number): Promise<Omit<NewPlan, 'fileKey'>> {
    const size = await sizeOf(page).catch((error: unknown) => {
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

  async function store(pages: readonly number[], { copyPdf }: NewFiles): Promise<NewPlan[]> {
    const plans = await Promise.all(pages.map(describe));
    const fileKey = (await findCopy(file, storedPdfs, tools.files)) ?? (await copyPdf(file));
    return plans.map((plan) => ({ ...plan, fileKey }));
  }

  const thumbnails = new Turns();
  let importing: Promise<unknown> | undefined;
  return {
    pageCount,
    titles,
    drawThumbnail: (page, unwanted) =>
      thumbnails.take(async () => {
        await importing?.then(whilePlanOpens, () => {});
        stopIfCancelled(unwanted);
        return drawPage(page);
      }),
    importPages: (pages) =>
      (importing = writeTogether(tools, async (newFiles) => {
        const [first, ...rest] = await store(pages, newFiles);
        return [
          { ...first!, ...(await writePagePictures(document, pages[0]!, newFiles)) },
          ...rest,
        ];
      })),
    importUndrawn: (pages) =>
      (importing = writeTogether(tools, async (newFiles) => {
        const [storing, drawing] = [store(pages, newFiles), drawPage(pages[0]!)];
        const [stored, drawn] = await Promise.allSettled([storing, drawing]);
        if (stored.status === 'rejected' && drawn.status === 'fulfilled') drawn.value.release();
        return { plans: await storing, preview: await drawing };
      })),
    close: () => document.close(),
  };
}

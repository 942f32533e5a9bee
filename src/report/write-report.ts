import { calendarDayOf } from '../domain/dates';
import { stopIfCancelled } from '../domain/problem';
import type { ProjectSnapshot, ReportOptions } from '../domain/report';
import type { ReportPart } from '../domain/report-batch';
import { REPORT_CREATOR } from '../domain/report-form';
import type { FileStore, FileWriter } from '../platform/files/types';
import type { Fonts } from '../platform/fonts/types';
import { breather } from './breathe';
import { chooseContent, tilesFor, typedTexts, type ReportContent } from './content';
import { fieldPainter } from './form/paint-fields';
import { layOut, photosInOrder } from './layout/lay-out';
import { PAPERS } from './layout/look';
import { Numbering } from './layout/numbering';
import { ReportDocument } from './paint/document';
import { PagePainter } from './paint/paint-pages';
import { Pictures } from './paint/pictures';
import { Plans } from './paint/plans';
import { ReadAhead } from './paint/read-ahead';
import { Spool } from './paint/spool';
import { FontSet } from './text/font-set';
import { Typesetter } from './text/typesetter';

export interface ReportJob {
  files: FileStore;
  fonts: Fonts;
  output: FileWriter;
  now: Date;
  part?: ReportPart;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface WrittenReport {
  itemCount: number;
  pageCount: number;
  sizeBytes: number;
}

/** How much of the progress bar is the items. The rest is their last pages and the fonts. */
const ITEMS_SHARE = 0.9;
/** With more items than this, a report has a summary table. */
const MOST_WITHOUT_SUMMARY = 12;

/** Finishes `output`, or aborts it on any failure or cancel. */
export function writeReport(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  job: ReportJob,
): Promise<WrittenReport> {
  return writeContent(chooseContent(snapshot, options, job.now, job.part), job, true);
}

/** Without its pictures and plans, a report shows what its text and structure weigh. */
export async function writeContent(
  content: ReportContent,
  { files, fonts, output, now, signal, onProgress }: ReportJob,
  withPictures: boolean,
): Promise<WrittenReport> {
  const spool = new Spool(output);
  let photos: ReadAhead | undefined;
  let progress = 0;
  const pause = breather(signal, () => onProgress?.(progress));
  const breathe = async (): Promise<void> => {
    await pause();
    await spool.keepUp();
  };

  try {
    onProgress?.(0);
    const [fontSet, tiles] = await Promise.all([
      FontSet.for(typedTexts(content), fonts),
      tilesFor(content, files),
    ]);
    const setting = {
      content,
      tiles,
      type: new Typesetter(fontSet),
      body: PAPERS[content.options.paper].body,
      today: calendarDayOf(now),
      hasSummary: content.items.length > MOST_WITHOUT_SUMMARY,
    };
    const doc = newDocument(content, now, spool);
    photos = new ReadAhead(files, withPictures ? photosInOrder(content) : []);
    const pictures = new Pictures(doc, files, photos);
    const plans = new Plans(doc, files, pictures, breathe);
    const painter = new PagePainter(doc, {
      numbering: new Numbering(setting),
      paintPicture: async (mark) => (withPictures ? pictures.paint(mark) : undefined),
      paintPlan: async (mark) => (withPictures ? plans.paint(mark) : undefined),
      paintField: fieldPainter(doc, content, now),
      breathe,
    });
    const onLaidOut = (done: number): void => void (progress = done * ITEMS_SHARE);
    await layOut(setting, (page) => painter.add(page), breathe, onLaidOut);
    await painter.finish(fontSet.faces);
    await spool.drain();
    onProgress?.(1);
    stopIfCancelled(signal);
    await output.finish();
    return {
      itemCount: content.items.length,
      pageCount: painter.pageCount,
      sizeBytes: spool.sizeBytes,
    };
  } catch (error) {
    photos?.stop();
    await spool.settle();
    await output.abort();
    throw error;
  }
}

function newDocument({ project, options }: ReportContent, now: Date, spool: Spool): ReportDocument {
  const { width, height } = PAPERS[options.paper];
  return new ReportDocument({
    spool,
    size: [width, height],
    autoFirstPage: false,
    // Without this pdfkit loads Helvetica, which its browser build does not carry.
    font: '',
    pdfVersion: '1.7',
    lang: 'en',
    displayTitle: true,
    info: {
      Title: options.title,
      Subject: project.name,
      Author: project.preparedBy,
      Creator: REPORT_CREATOR,
      CreationDate: now,
    },
  });
}

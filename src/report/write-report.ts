import PDFDocument from 'pdfkit';
import { calendarDayOf } from '../domain/dates';
import { stopIfCancelled } from '../domain/problem';
import type { ProjectSnapshot, ReportOptions } from '../domain/report';
import type { FileStore, FileWriter } from '../platform/files/types';
import type { Fonts } from '../platform/fonts/types';
import { breather } from './breathe';
import { chooseContent, typedTexts, type ReportContent } from './content';
import { layOut } from './layout/lay-out';
import { A4 } from './layout/look';
import { paintPages } from './paint/paint-pages';
import type { Doc } from './paint/pdf-objects';
import { Spool } from './paint/spool';
import { FontSet } from './text/font-set';
import { Typesetter } from './text/typesetter';

export interface ReportJob {
  files: FileStore;
  fonts: Fonts;
  output: FileWriter;
  now: Date;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface WrittenReport {
  itemCount: number;
  pageCount: number;
  sizeBytes: number;
}

/** How much of the progress bar is layout. The rest is painting. */
const LAYOUT_SHARE = 0.25;

/** Finishes `output`, or aborts it on any failure or cancel. */
export async function writeReport(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  { files, fonts, output, now, signal, onProgress }: ReportJob,
): Promise<WrittenReport> {
  let spool: Spool | undefined;
  let progress = 0;
  const pause = breather(signal, () => onProgress?.(progress));
  const breathe = async (): Promise<void> => {
    await pause();
    await spool?.keepUp();
  };

  try {
    onProgress?.(0);
    const content = chooseContent(snapshot, options);
    const fontSet = await FontSet.for(typedTexts(content), fonts);
    const type = new Typesetter(fontSet);
    const setting = { content, type, body: A4.body, today: calendarDayOf(now) };
    const pages = await layOut(setting, breathe, (done) => (progress = done * LAYOUT_SHARE));

    const doc = newDocument(content, now);
    spool = new Spool(doc, output);
    await paintPages(doc, pages, {
      faces: fontSet.faces,
      files,
      breathe,
      onProgress: (done) => (progress = LAYOUT_SHARE + done * (1 - LAYOUT_SHARE)),
    });
    doc.end();
    await spool.drain();
    onProgress?.(1);
    stopIfCancelled(signal);
    await output.finish();
    return { itemCount: content.items.length, pageCount: pages.length, sizeBytes: spool.sizeBytes };
  } catch (error) {
    await spool?.settle();
    await output.abort();
    throw error;
  }
}

function newDocument({ project, options }: ReportContent, now: Date): Doc {
  return new PDFDocument({
    size: [A4.width, A4.height],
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
      Creator: 'Property Defect Checklist',
      CreationDate: now,
    },
  });
}

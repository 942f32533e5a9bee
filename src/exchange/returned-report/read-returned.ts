import { Problem, stopIfCancelled } from '../../domain/problem';
import type { ProjectSummary } from '../../domain/project';
import { readChunks } from '../../domain/read-chunks';
import type { FilledPdf } from '../../domain/report-form';
import { reviewLines, type ReturnedReport, type ReviewLine } from '../../domain/returned-report';
import type { ByteSource } from '../../platform/files/types';
import type { Store } from '../../storage/store';
import type { Watcher } from '../write-backup';
import { answersIn } from './answers';
import { glanceAt } from './recognise';

/** The whole file is held in memory while it is read. */
const MAX_MEGABYTES = 200;

function damaged(): Problem {
  return new Problem(
    'bad-input',
    'This PDF is damaged.',
    'It may not have finished downloading. Get a new copy and try again.',
  );
}

export async function readReturned(
  file: ByteSource,
  readFields: (bytes: Uint8Array) => Promise<FilledPdf>,
  { signal, onProgress }: Watcher = {},
): Promise<ReturnedReport> {
  const { isPdf, isWhole } = await glanceAt(file);
  if (!isPdf) {
    throw new Problem(
      'bad-input',
      'This file is not a PDF.',
      'A photo or a screenshot can’t be read. Ask for the PDF that you sent, ticked and saved.',
    );
  }
  // Viewers add the ticks at the end, so what is left of a short file could pass for an untouched form.
  if (!isWhole) throw damaged();
  if (file.sizeBytes > MAX_MEGABYTES * 1_000_000) {
    throw new Problem(
      'bad-input',
      'This file is too large.',
      `A returned report can be up to ${MAX_MEGABYTES} MB. Send the report in parts.`,
    );
  }

  const bytes = new Uint8Array(file.sizeBytes);
  await readChunks(file, (chunk, offset) => {
    bytes.set(chunk, offset);
    onProgress?.(offset / bytes.length);
    stopIfCancelled(signal);
  });
  const filled = await readFields(bytes).catch((error: unknown) => {
    throw error instanceof Problem ? error : damaged();
  });
  stopIfCancelled(signal);
  return answersIn(filled);
}

/** The report's project and any copies of it. There is at least one. */
export async function projectsOf(store: Store, report: ReturnedReport): Promise<ProjectSummary[]> {
  const projects = (await store.listProjects()).filter(
    ({ createdAt }) => createdAt === report.projectCreatedAt,
  );
  if (projects.length > 0) return projects;
  throw new Problem(
    'not-found',
    'This report is from another project.',
    `${report.projectName ? `“${report.projectName}”` : 'Its project'} is not on this device. Open the file on the device that made the report, or restore that project’s backup first.`,
  );
}

export interface Review {
  projectName: string;
  isFromEarlierVisit: boolean;
  lines: ReviewLine[];
}

/** Null if the project has been deleted. */
export async function reviewOf(
  store: Store,
  projectId: string,
  report: ReturnedReport,
): Promise<Review | null> {
  const project = await store.getProject(projectId);
  if (!project) return null;
  const [{ items, baseline }, claims] = await Promise.all([
    store.snapshot(projectId),
    store.listProjectClaims(projectId),
  ]);
  const closedAt = baseline?.closedAt ?? null;
  return {
    projectName: project.name,
    isFromEarlierVisit: report.answers.some(
      ({ issuedAt }) => closedAt !== null && issuedAt < closedAt,
    ),
    lines: reviewLines(report, { items, claims, lastItemNumber: project.lastItemNumber }),
  };
}

/** Printing to a PDF drops all that marks a report, but tends to keep its name. */
async function isNamedAfterExport(store: Store, fileName: string): Promise<boolean> {
  const names = await store.listExportNames();
  return names.some(
    (name) => name.endsWith('.pdf') && fileName.includes(name.slice(0, -'.pdf'.length)),
  );
}

/** Whether a file that has arrived is one of the app's reports, and not a plan. */
export async function isOwnReport(
  store: Store,
  file: ByteSource & { name: string },
): Promise<boolean> {
  const { isPdf, isReport } = await glanceAt(file);
  return isReport || (isPdf && isNamedAfterExport(store, file.name));
}

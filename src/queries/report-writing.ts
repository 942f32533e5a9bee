import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { standingsOf } from '../domain/claim';
import { extensionOf, type FileKey } from '../domain/file-key';
import { cancelled } from '../domain/problem';
import type { ProjectSnapshot, ReportExport, ReportOptions } from '../domain/report';
import {
  fileNameOf,
  labelOf,
  ordersByTrade,
  splitOrder,
  type ReportOrder,
} from '../domain/report-batch';
import { checklistTables } from '../exchange/checklist-tables';
import { itemTable } from '../exchange/item-table';
import type { SpreadsheetFormat } from '../exchange/write-spreadsheet';
import type { FontName, Fonts } from '../platform/fonts/types';
import type { Estimate } from '../report/estimate';
import { withTiles } from './plan-tiles';
import { estimateOf } from './report-estimate';
import type { Services } from './services';

/** A finished file that is not yet listed as an export. */
export type WrittenReport = Omit<ReportExport, 'id' | 'createdAt'>;

export interface ReportRequest {
  projectId: string;
  options: ReportOptions;
  byTrade?: boolean;
  signal: AbortSignal;
  onProgress(fraction: number): void;
  /** Whether to go on, although no font has these characters. */
  acceptUnprintable(characters: string[]): Promise<boolean>;
  /** Whether to split what is too large to email, or null to give up. Left out, nothing is split. */
  acceptParts?(offer: { sizeBytes: number; fileCount: number }): Promise<boolean | null>;
}

export const snapshotKey = (projectId: string, visitId?: string): QueryKey => [
  'snapshot',
  projectId,
  visitId,
];

/** One request checks the text and may write many files, and a font can be 10 MB. */
function readingOnce(fonts: Fonts): Fonts {
  const read = new Map<FontName, Promise<Uint8Array>>();
  return { read: (name) => read.get(name) ?? read.set(name, fonts.read(name)).get(name)! };
}

function describe(
  { project, visit }: ProjectSnapshot,
  order: ReportOrder,
  now: Date,
  file: { fileKey: FileKey; sizeBytes: number; itemCount: number },
): WrittenReport {
  return {
    ...file,
    projectId: project.id,
    fileName: fileNameOf(order, project.name, now, extensionOf(file.fileKey)),
    label:
      labelOf(order) ||
      (order.options.compare ? 'Comparison' : visit.closedAt ? `Visit ${visit.number}` : ''),
    includedComplete: order.options.includeComplete,
  };
}

async function offerParts(
  orders: ReportOrder[],
  estimate: (options: ReportOptions) => Promise<Estimate>,
  { acceptParts }: ReportRequest,
): Promise<ReportOrder[]> {
  if (!acceptParts) return orders;
  const split: ReportOrder[] = [];
  let largest = 0;
  for (const order of orders) {
    const estimated = await estimate(order.options);
    split.push(...splitOrder(order, estimated));
    largest = Math.max(largest, estimated.sizeBytes);
  }
  if (split.every((order) => orders.includes(order))) return orders;

  const wanted = await acceptParts({ sizeBytes: largest, fileCount: split.length });
  if (wanted === null) throw cancelled();
  return wanted ? split : orders;
}

/** Writes every PDF that the request needs, or none. */
export async function writeReports(
  services: Services,
  client: QueryClient,
  request: ReportRequest,
): Promise<WrittenReport[]> {
  const { store, device } = services;
  const { files } = device;
  const fonts = readingOnce(device.fonts);
  const { projectId, options, byTrade, signal } = request;
  const [{ writeReport, findUnprintable }, snapshot] = await Promise.all([
    import('./report-engine'),
    // The screen's own, unless something has changed since it was read.
    client
      .fetchQuery({
        queryKey: snapshotKey(projectId, options.visitId),
        queryFn: () => store.snapshot(projectId, options.visitId),
      })
      .then((read) => withTiles(services, client, read, { signal })),
  ]);
  const unprintable = await findUnprintable(snapshot, options, fonts);
  if (unprintable.length > 0 && !(await request.acceptUnprintable(unprintable))) throw cancelled();

  const now = new Date();
  const whole = byTrade ? ordersByTrade(snapshot, options, now) : [{ options }];
  const orders = await offerParts(
    whole,
    (choice) => estimateOf(services, client, snapshot, choice, signal),
    request,
  );
  const written: WrittenReport[] = [];
  try {
    for (const [index, order] of orders.entries()) {
      const fileKey = store.newFileKey('pdf');
      const { itemCount, sizeBytes } = await writeReport(snapshot, order.options, {
        files,
        fonts,
        now,
        signal,
        part: order.part,
        output: await files.create(fileKey),
        onProgress: (done) => request.onProgress((index + done) / orders.length),
      });
      written.push(describe(snapshot, order, now, { fileKey, sizeBytes, itemCount }));
    }
  } catch (error) {
    await store.discardFiles(written.map((report) => report.fileKey));
    throw error;
  }
  return written;
}

/** The items come first. As CSV, a rental record's checklist and readings are further files. */
export async function writeList(
  { store, device }: Services,
  projectId: string,
  options: ReportOptions,
  format: SpreadsheetFormat,
): Promise<WrittenReport[]> {
  const { writeSpreadsheets } = await import('./spreadsheet-engine');
  const snapshot = await store.snapshot(projectId, options.visitId);
  const now = new Date();
  const standings = standingsOf(await store.listProjectClaims(projectId), snapshot.visit.closedAt);
  const items = itemTable(snapshot, options, now, standings);
  const tables = [items, ...checklistTables(snapshot, options, now)];
  const written: WrittenReport[] = [];
  for (const [index, bytes] of (await writeSpreadsheets(tables, format)).entries()) {
    const fileKey = store.newFileKey(format);
    await device.files.write(fileKey, bytes);
    const table = index > 0 ? tables[index]!.name.toLowerCase() : undefined;
    const file = { fileKey, sizeBytes: bytes.length, itemCount: table ? 0 : items.rows.length };
    const label = `${format.toUpperCase()} ${table ?? 'list'}`;
    written.push({ ...describe(snapshot, { options, table }, now, file), label });
  }
  return written;
}

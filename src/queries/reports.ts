import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { FileKey } from '../domain/file-key';
import type { ProjectSnapshot, ReportExport, ReportOptions } from '../domain/report';
import type { SpreadsheetFormat } from '../exchange/write-spreadsheet';
import type { PdfDocument } from '../platform/pdf/types';
import { useHeld, type Held } from './held';
import {
  snapshotKey,
  writeList,
  writeReports,
  type ReportRequest,
  type WrittenReport,
} from './report-writing';
import { useServices } from './services';
import { useChange, useDeletion, useStored } from './stored';

export function useExports(projectId: string): ReportExport[] | undefined {
  return useStored(['exports', projectId], (store) => store.listExports(projectId));
}

export function useSnapshot(projectId: string, visitId?: string): ProjectSnapshot | undefined {
  return useStored(snapshotKey(projectId, visitId), (store) => store.snapshot(projectId, visitId));
}

interface ReportActions {
  write(request: Omit<ReportRequest, 'projectId'>): Promise<WrittenReport[]>;
  writeList(options: ReportOptions, format: SpreadsheetFormat): Promise<WrittenReport[]>;
  /** Lists them as exports. */
  keep(reports: WrittenReport[]): Promise<ReportExport[]>;
  /** The screen reads again only afterwards, which the share sheet need not wait for. */
  keepAndSend(report: WrittenReport, send: (report: WrittenReport) => Promise<void>): Promise<void>;
  removeExport(id: string): Promise<void>;
}

export function useReportActions(projectId: string): ReportActions {
  const services = useServices();
  const client = useQueryClient();
  const change = useChange();
  const deletion = useDeletion();
  return {
    write: (request) => writeReports(services, client, { ...request, projectId }),
    writeList: (options, format) => writeList(services, projectId, options, format),
    keep: (reports) => change((store) => Promise.all(reports.map(store.addExport))),
    async keepAndSend(report, send) {
      await send(await services.store.addExport(report)).finally(() => client.invalidateQueries());
    },
    removeExport: (id) => deletion((store) => store.deleteExport(id)),
  };
}

/** Deletes a preview's file. That of an export stays. */
export function useDropPreview(): (fileKey: FileKey) => Promise<void> {
  const { store } = useServices();
  return useCallback((fileKey) => store.discardFiles([fileKey]), [store]);
}

/** Opens a report for reading. A preview's file is deleted when it closes. */
export function useReportDocument(fileKey: FileKey): Held<PdfDocument> {
  const { files, pdf } = useServices().device;
  const dropPreview = useDropPreview();
  return useHeld(
    useCallback(async () => {
      const file = await files.open(fileKey);
      const document = await pdf.open(file);
      const release = async (): Promise<void> => {
        await document.close();
        file.release();
        await dropPreview(fileKey);
      };
      return { ...document, release };
    }, [files, pdf, fileKey, dropPreview]),
  );
}

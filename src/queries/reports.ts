import { useCallback } from 'react';
import { calendarDayOf } from '../domain/dates';
import type { FileKey } from '../domain/file-key';
import { safeFileName } from '../domain/file-name';
import { Problem } from '../domain/problem';
import type { ReportExport, ReportOptions } from '../domain/report';
import type { PdfDocument } from '../platform/pdf/types';
import { useHeld, type Held } from './held';
import { useServices } from './services';
import { useChange, useDeletion, useStored } from './stored';

export function useExports(projectId: string): ReportExport[] | undefined {
  return useStored(['exports', projectId], (store) => store.listExports(projectId));
}

/** A finished PDF that is not yet listed as an export. */
export type WrittenReport = Omit<ReportExport, 'id' | 'createdAt'>;

export interface ReportWatcher {
  signal: AbortSignal;
  onProgress(fraction: number): void;
  /** Whether to go on, although no font has these characters. */
  acceptUnprintable(characters: string[]): Promise<boolean>;
}

interface ReportActions {
  write(options: ReportOptions, watcher: ReportWatcher): Promise<WrittenReport>;
  keep(report: WrittenReport): Promise<unknown>;
  removeExport(id: string): Promise<void>;
}

export function useReportActions(projectId: string): ReportActions {
  const { store, device } = useServices();
  const { files, fonts } = device;
  const change = useChange();
  const deletion = useDeletion();

  return {
    async write(options, { signal, onProgress, acceptUnprintable }) {
      const [{ writeReport, findUnprintable }, snapshot] = await Promise.all([
        import('./report-engine'),
        store.snapshot(projectId),
      ]);
      const unprintable = await findUnprintable(snapshot, options, fonts);
      if (unprintable.length > 0 && !(await acceptUnprintable(unprintable))) {
        throw new Problem('cancelled', 'Cancelled');
      }

      const now = new Date();
      const fileKey = store.newFileKey('pdf');
      const output = await files.create(fileKey);
      const tools = { files, fonts, output, now, signal, onProgress };
      const { itemCount, sizeBytes } = await writeReport(snapshot, options, tools);
      return {
        projectId,
        fileKey,
        fileName: safeFileName([snapshot.project.name, calendarDayOf(now)], 'pdf'),
        sizeBytes,
        itemCount,
        includedComplete: options.includeComplete,
      };
    },
    keep: (report) => change(() => store.addExport(report)),
    removeExport: (id) => deletion(() => store.deleteExport(id)),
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

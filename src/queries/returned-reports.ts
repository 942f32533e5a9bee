import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ProjectSummary } from '../domain/project';
import type { ReturnedReport } from '../domain/returned-report';
import {
  isOwnReport,
  projectsOf,
  readReturned,
  reviewOf,
  type Review,
} from '../exchange/returned-report/read-returned';
import type { Watcher } from '../exchange/write-backup';
import type { PickedFile } from '../platform/pickers/types';
import { useServices } from './services';
import { useStored } from './stored';

const READINGS = 'returned reports';

interface Reading {
  /** Names what was read for as long as the app runs. Nothing is stored until it is accepted. */
  readingId: string;
  projects: ProjectSummary[];
}

interface ReturnedReportActions {
  isOwnReport(file: PickedFile): Promise<boolean>;
  read(file: PickedFile, watcher: Watcher): Promise<Reading>;
}

export function useReturnedReportActions(): ReturnedReportActions {
  const { store } = useServices();
  const client = useQueryClient();
  return useMemo(
    () => ({
      isOwnReport: (file) => isOwnReport(store, file),
      async read(file, watcher) {
        const { readFields } = await import('../report/pdf-readers');
        const report = await readReturned(file, readFields, watcher);
        const reading = { readingId: store.newId(), projects: await projectsOf(store, report) };
        client.setQueryDefaults([READINGS], { gcTime: Infinity });
        client.setQueryData([READINGS, reading.readingId], report);
        return reading;
      },
    }),
    [store, client],
  );
}

export type ReviewedReport = Review & Pick<ReturnedReport, 'trade' | 'askedCount'>;

/** Null once the app has been started again, or the project deleted. */
export function useReview(projectId: string, readingId: string): ReviewedReport | null | undefined {
  const client = useQueryClient();
  return useStored(['review', projectId, readingId], async (store) => {
    const report = client.getQueryData<ReturnedReport>([READINGS, readingId]);
    const review = report && (await reviewOf(store, projectId, report));
    return review ? { ...review, trade: report.trade, askedCount: report.askedCount } : null;
  });
}

import { useEffect, useRef, useState } from 'react';
import type { ReportOptions } from '../../domain/report';
import { useReportActions, type WrittenReport } from '../../queries/reports';
import { useDialogs } from '../../ui/dialogs';
import { useAttempt } from '../attempt';
import { useReportFile } from './report-file';

interface ReportRun {
  /** Null unless a report is being made. */
  fraction: number | null;
  preview(options: ReportOptions): Promise<void>;
  share(options: ReportOptions): Promise<void>;
  cancel(): void;
}

const MAX_NAMED_CHARACTERS = 20;

/** Makes a report, with progress. Leaving the screen cancels it. */
export function useReportRun(projectId: string): ReportRun {
  const reports = useReportActions(projectId);
  const file = useReportFile();
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const [fraction, setFraction] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const acceptUnprintable = (characters: string[]): Promise<boolean> =>
    confirm({
      title: 'Some characters can’t be printed',
      detail:
        `The report’s fonts lack ${characters.slice(0, MAX_NAMED_CHARACTERS).join(' ')}` +
        `${characters.length > MAX_NAMED_CHARACTERS ? ' and more' : ''}. ` +
        'Each will print as its code, such as [U+1234].',
      action: 'Continue',
      tone: 'main',
    });

  async function write(options: ReportOptions): Promise<WrittenReport> {
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (done: number): void => setFraction(Math.floor(done * 100) / 100);
    setFraction(0);
    try {
      return await reports.write(options, { signal, onProgress, acceptUnprintable });
    } finally {
      setFraction(null);
    }
  }

  return {
    fraction,
    cancel: () => running.current?.abort(),
    preview: (options) => attempt(async () => file.open(await write(options))),
    share: (options) =>
      attempt(async () => {
        const report = await write(options);
        await reports.keep(report);
        await file.share(report);
      }),
  };
}

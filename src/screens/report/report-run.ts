import { useEffect, useRef, type Ref } from 'react';
import type { ReportOptions } from '../../domain/report';
import { showBytes } from '../../domain/text';
import type { ReportRequest, WrittenReport } from '../../queries/report-writing';
import { useReportActions } from '../../queries/reports';
import { useDialogs } from '../../ui/dialogs';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { useReportFile } from './report-file';
import type { ShowProgress } from './run-progress';

type Start = (options: ReportOptions) => Promise<void>;

interface ReportRun {
  progress: Ref<ShowProgress>;
  preview: Start;
  share: Start;
  shareByTrade: Start;
  shareList: Start;
  cancel(): void;
}

const MAX_NAMED_CHARACTERS = 20;

/** Makes reports, one request at a time and with progress. Leaving the screen cancels it. */
export function useReportRun(
  projectId: string,
  limitMegabytes: number,
  onShared: () => void,
): ReportRun {
  const navigation = useAppNavigation();
  const reports = useReportActions(projectId);
  const file = useReportFile();
  const { choose, confirm } = useDialogs();
  const attempt = useAttempt();
  const progress = useRef<ShowProgress>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const acceptUnprintable: ReportRequest['acceptUnprintable'] = (characters) =>
    confirm({
      title: 'Some characters can’t be printed',
      detail:
        `The report’s fonts lack ${characters.slice(0, MAX_NAMED_CHARACTERS).join(' ')}` +
        `${characters.length > MAX_NAMED_CHARACTERS ? ' and more' : ''}. ` +
        'Each will print as its code, such as [U+1234].',
      action: 'Continue',
      tone: 'main',
    });

  const acceptParts: ReportRequest['acceptParts'] = ({ sizeBytes, fileCount }) =>
    choose(
      {
        title: 'Too large to email',
        detail:
          `A report of about ${showBytes(sizeBytes)} may not fit your limit of ${limitMegabytes} MB. ` +
          (fileCount > 1
            ? 'It can go in numbered parts, each with its own cover and plans.'
            : 'It fits if its largest plans are printed as pictures.'),
      },
      [
        {
          label: fileCount > 1 ? `Split into ${fileCount} files` : 'Make a smaller copy',
          value: true,
          tone: 'main',
        },
        { label: 'Keep whole', value: false },
      ],
    );

  async function write(
    request: Pick<ReportRequest, 'options' | 'byTrade' | 'acceptParts'>,
  ): Promise<WrittenReport[]> {
    running.current?.abort();
    const run = (running.current = new AbortController());
    const show = (done: number | null): void => {
      if (running.current === run) progress.current?.(done && Math.floor(done * 100) / 100);
    };
    show(0);
    try {
      return await reports.write({
        ...request,
        signal: run.signal,
        onProgress: show,
        acceptUnprintable,
      });
    } finally {
      show(null);
    }
  }

  async function send(written: WrittenReport[]): Promise<void> {
    if (written.length === 1) return reports.keepAndSend(written[0]!, file.share);
    const kept = await reports.keep(written);
    if (!navigation.isFocused()) return;
    navigation.navigate('ReadyReports', { projectId, ids: kept.map(({ id }) => id).join() });
  }

  async function shareList(options: ReportOptions): Promise<void> {
    const format = await choose({ title: 'Spreadsheet' }, [
      { label: 'Excel (XLSX)', value: 'xlsx', tone: 'main' },
      { label: 'CSV', value: 'csv' },
    ]);
    if (format) await send(await reports.writeList(options, format));
  }

  return {
    progress,
    cancel: () => running.current?.abort(),
    preview: (options) => attempt(async () => file.open((await write({ options }))[0]!)),
    share: (options) =>
      attempt(async () => send(await write({ options, acceptParts })).then(onShared)),
    shareByTrade: (options) =>
      attempt(async () => send(await write({ options, acceptParts, byTrade: true }))),
    shareList: (options) => attempt(() => shareList(options)),
  };
}

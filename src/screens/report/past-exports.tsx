import type { ReactElement } from 'react';
import { clockTimeOf, showClockTime } from '../../domain/dates';
import type { ReportExport } from '../../domain/report';
import { useExports, useReportActions } from '../../queries/reports';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { SectionTape } from '../../ui/tape';
import { useAttempt } from '../attempt';
import { summaryOf, useReportFile } from './report-file';

const madeAt = (report: ReportExport): string =>
  showClockTime(clockTimeOf(new Date(report.createdAt)));

export function PastExports({ projectId }: { projectId: string }): ReactElement | null {
  const exports = useExports(projectId);
  const { removeExport } = useReportActions(projectId);
  const file = useReportFile();
  const { choose, confirm } = useDialogs();
  const attempt = useAttempt();

  async function showOptions(report: ReportExport): Promise<void> {
    const choice = await choose({ title: report.fileName, detail: summaryOf(report) }, [
      { label: 'Share again', value: 'share', icon: 'share' },
      { label: 'Delete export', value: 'delete', icon: 'delete', tone: 'danger' },
    ]);
    if (choice === 'share') await file.share(report);
    if (choice !== 'delete') return;
    const sure = await confirm({
      title: 'Delete this export?',
      detail: 'It shows the project as it was then, and cannot be made again.',
      action: 'Delete',
    });
    if (sure) await removeExport(report.id);
  }

  if (!exports?.length) return null;
  return (
    <>
      <SectionTape>Past exports</SectionTape>
      {exports.map((report) => (
        <Row
          key={report.id}
          icon="report"
          label={madeAt(report)}
          detail={[report.label, summaryOf(report)].filter(Boolean).join(' · ')}
          onPress={() => attempt(() => file.open(report))}
          after={
            <IconButton
              label={`Options for the export of ${madeAt(report)}`}
              icon="more"
              colour="faint"
              onPress={() => attempt(() => showOptions(report))}
            />
          }
        />
      ))}
    </>
  );
}

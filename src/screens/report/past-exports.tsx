import type { ReactElement } from 'react';
import { clockTimeOf, showClockTime } from '../../domain/dates';
import type { ReportExport } from '../../domain/report';
import { countOf, showBytes } from '../../domain/text';
import { useExports, useReportActions } from '../../queries/reports';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { SectionTape } from '../../ui/tape';
import { useAttempt } from '../attempt';
import { useReportFile } from './report-file';

const madeAt = (report: ReportExport): string =>
  showClockTime(clockTimeOf(new Date(report.createdAt)));

function summaryOf({ itemCount, includedComplete, sizeBytes }: ReportExport): string {
  return `${countOf(itemCount, includedComplete ? 'item' : 'open item')} · ${showBytes(sizeBytes)}`;
}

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
          detail={summaryOf(report)}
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

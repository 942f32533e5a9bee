import { useState, type ReactElement } from 'react';
import type { ReportExport } from '../../domain/report';
import { countOf } from '../../domain/text';
import { useProject } from '../../queries/projects';
import { useExports } from '../../queries/reports';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import type { ScreenProps } from '../routes';
import { EmailAdvice } from './email-advice';
import { summaryOf, useReportFile } from './report-file';

/** Reports that were made together, to be sent one by one. */
export function ReadyReportsScreen({ route }: ScreenProps<'ReadyReports'>): ReactElement {
  const project = useProject(route.params.projectId);
  const exports = useExports(route.params.projectId);
  const reports = route.params.ids
    .split(',')
    .flatMap((id) => exports?.find((made) => made.id === id) ?? []);
  const file = useReportFile();
  const attempt = useAttempt();
  const [handled, setHandled] = useState<string[]>([]);

  async function share(report: ReportExport): Promise<void> {
    await file.share(report);
    setHandled((ids) => [...ids, report.id]);
  }

  if (reports.length === 0) return <Absent what="report" found={exports && null} />;
  return (
    <Screen
      title="Ready to share"
      subtitle={`${countOf(reports.length, 'file')}, also in Past exports`}
    >
      {project?.kind === 'rental' && (
        <Stack padded>
          <EmailAdvice />
        </Stack>
      )}
      {reports.map((report) => (
        <Row
          key={report.id}
          icon={handled.includes(report.id) ? 'check' : 'share'}
          label={`Share ${report.label}`}
          detail={summaryOf(report)}
          onPress={() => attempt(() => share(report))}
          after={
            <IconButton
              label={`Preview ${report.label}`}
              icon="preview"
              colour="faint"
              onPress={() => attempt(() => file.open(report))}
            />
          }
        />
      ))}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import type { ProjectSnapshot } from '../../domain/report';
import { useDevice } from '../../queries/services';
import { Row } from '../../ui/row';
import { SectionTape } from '../../ui/tape';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { useOpenReturned } from './open-returned';
import { ReportedFixedRow } from './reported-fixed-row';

/** Left out where there is no trade to send a form to. */
export function OpenReturnedRow({ snapshot }: { snapshot: ProjectSnapshot }): ReactElement | null {
  const { project, visit, items } = snapshot;
  const { pickers } = useDevice();
  const navigation = useAppNavigation();
  const openReturned = useOpenReturned();
  const attempt = useAttempt();

  async function open(): Promise<void> {
    const file = await pickers.pickFile();
    if (!file) return;
    const reading = await openReturned(file, project.id).finally(() => file.release());
    if (navigation.isFocused()) navigation.push('ReturnedReport', reading);
  }

  if (project.kind === 'rental' || visit.closedAt || !items.some(({ trade }) => trade)) return null;
  return (
    <>
      <SectionTape>Back from a trade</SectionTape>
      <Row
        label="Open a returned report"
        detail="A report for one trade has a “Fixed” box to tick for each open item"
        icon="inbox"
        onPress={() => attempt(open)}
      />
      <ReportedFixedRow projectId={project.id} />
    </>
  );
}

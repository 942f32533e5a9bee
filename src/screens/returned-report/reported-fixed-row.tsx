import type { ReactElement } from 'react';
import { REPORTED_FIXED } from '../../domain/claim';
import { countOf } from '../../domain/text';
import { useClaimedItems } from '../../queries/claims';
import { Row } from '../../ui/row';
import { useAppNavigation } from '../routes';

/** Leads to the flagged items, and is there only while there are some. */
export function ReportedFixedRow({ projectId }: { projectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const claimed = [...(useClaimedItems(projectId)?.values() ?? [])];
  const count = claimed.filter(({ reportedAt }) => reportedAt).length;
  if (count === 0) return null;
  return (
    <Row
      label={REPORTED_FIXED}
      detail={`${countOf(count, 'item')} to check`}
      icon="flag"
      onPress={() => navigation.navigate('ReportedFixed', { projectId })}
    />
  );
}

import type { ReactElement } from 'react';
import { showDay } from '../../domain/dates';
import type { ProjectKind } from '../../domain/project';
import { useStops, useVisits } from '../../queries/visits';
import { Row } from '../../ui/row';
import { SectionTape } from '../../ui/tape';
import { useAppNavigation } from '../routes';

/** Shown only while there are items from earlier visits to check. */
export function WalkRow({ projectId }: { projectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const stops = useStops(projectId);
  if (!stops?.length) return null;
  const checked = stops.filter(({ finding }) => finding !== 'unchecked').length;
  return (
    <Row
      label="Walk through"
      detail={`${checked} of ${stops.length} checked`}
      icon="walk"
      onPress={() => navigation.navigate('Walk', { projectId })}
    />
  );
}

export function VisitRows({
  projectId,
  kind,
}: {
  projectId: string;
  kind: ProjectKind;
}): ReactElement {
  const navigation = useAppNavigation();
  const closed = (useVisits(projectId) ?? []).filter(({ closedAt }) => closedAt !== null).reverse();
  return (
    <>
      <Row
        label="New visit"
        detail={kind === 'rental' && closed.length === 0 ? 'For when you move out' : undefined}
        icon="calendar"
        onPress={() => navigation.navigate('NewVisit', { projectId })}
      />
      {closed.length > 0 && <SectionTape>Earlier visits</SectionTape>}
      {closed.map(({ id, number, inspectionDate }) => (
        <Row
          key={id}
          label={`Report of visit ${number}`}
          detail={showDay(inspectionDate)}
          icon="report"
          onPress={() => navigation.navigate('Report', { projectId, visitId: id })}
        />
      ))}
    </>
  );
}

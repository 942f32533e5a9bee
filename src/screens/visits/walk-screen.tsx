import { useState, type ReactElement } from 'react';
import type { ProjectKind } from '../../domain/project';
import { NO_NAME, roomOf } from '../../domain/report-choice';
import { FINDING_LABELS, nextUnchecked, type Outcome, type Stop } from '../../domain/visit';
import { useProject } from '../../queries/projects';
import { useDevice } from '../../queries/services';
import { useStops, useVisitActions } from '../../queries/visits';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import type { ScreenProps } from '../routes';
import { OutcomeButtons } from './outcome-buttons';
import { StopView } from './stop-view';
import { WalkEnd } from './walk-end';

interface Props {
  projectId: string;
  kind: ProjectKind;
  stops: Stop[];
}

function Walk({ projectId, kind, stops }: Props): ReactElement {
  const { setOutcome } = useVisitActions(projectId);
  const { feel } = useDevice();
  const attempt = useAttempt();
  // By id, because editing an item's location moves it in the order. Null once all are checked.
  const [stopId, setStopId] = useState(stops[nextUnchecked(stops, -1)]?.id ?? null);
  const chosen = stops.findIndex(({ id }) => id === stopId);
  const index = chosen < 0 ? nextUnchecked(stops, -1) : chosen;
  const stop = stops[index];
  const goTo = (index: number): void => setStopId(stops[index]?.id ?? null);

  if (!stop)
    return (
      <WalkEnd {...{ projectId, kind }} onAgain={stops.length > 0 ? () => goTo(0) : undefined} />
    );

  const choose = (outcome: Outcome): Promise<void> =>
    attempt(async () => {
      const isTakenBack = outcome === stop.finding;
      await setOutcome(stop.id, isTakenBack ? null : outcome);
      feel('tap');
      if (!isTakenBack) goTo(nextUnchecked(stops, index));
    });
  const left = stops.filter(({ finding }) => finding === 'unchecked').length;

  return (
    <Screen
      title={roomOf(stop) || NO_NAME.room}
      subtitle={`${index + 1} of ${stops.length} · ${left} to check`}
      actions={
        <Stack across gap={0}>
          <IconButton
            label="Previous item"
            icon="previous"
            disabled={index === 0}
            onPress={() => goTo(index - 1)}
          />
          <IconButton
            label="Next item"
            icon="next"
            disabled={index === stops.length - 1}
            onPress={() => goTo(index + 1)}
          />
        </Stack>
      }
      footer={
        <OutcomeButtons labels={FINDING_LABELS[kind]} finding={stop.finding} onChoose={choose} />
      }
    >
      <StopView itemId={stop.id} kind={kind} />
    </Screen>
  );
}

export function WalkScreen({ route }: ScreenProps<'Walk'>): ReactElement {
  const project = useProject(route.params.projectId);
  const stops = useStops(route.params.projectId);
  if (!project || !stops) return <Absent what="project" found={project ? undefined : project} />;
  return <Walk projectId={project.id} kind={project.kind} stops={stops} />;
}

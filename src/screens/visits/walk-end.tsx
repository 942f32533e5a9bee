import type { ReactElement } from 'react';
import type { ProjectKind } from '../../domain/project';
import { useRoomStates } from '../../queries/checklist';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useAppNavigation } from '../routes';

const NEXT_STEPS = {
  Checklist: { label: 'Open checklist', detail: 'Some rooms are still to be inspected.' },
  Report: {
    label: 'Create report',
    detail: 'Add anything new as usual, then send the comparison.',
  },
};

interface Props {
  projectId: string;
  kind: ProjectKind;
  onAgain?(): void;
}

export function WalkEnd({ projectId, kind, onAgain }: Props): ReactElement {
  const navigation = useAppNavigation();
  const hasRoomsLeft = useRoomStates(projectId).some(({ isDone }) => !isDone);
  const next = kind === 'rental' && hasRoomsLeft ? 'Checklist' : 'Report';
  const { label, detail } = NEXT_STEPS[next];
  return (
    <Screen fixed title="Walk through">
      <EmptyState icon="check" title="Every item is checked" detail={detail}>
        <Button label={label} tone="main" onPress={() => navigation.replace(next, { projectId })} />
        {onAgain && <Button label="Go through them again" tone="plain" onPress={onAgain} />}
      </EmptyState>
    </Screen>
  );
}

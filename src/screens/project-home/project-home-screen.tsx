import type { ReactElement } from 'react';
import { showDayOf } from '../../domain/dates';
import type { ProjectSummary } from '../../domain/project';
import { WORDS } from '../../domain/words';
import { usePlans } from '../../queries/plans';
import { useProject } from '../../queries/projects';
import { useVisits } from '../../queries/visits';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionTape } from '../../ui/tape';
import { Absent } from '../absent';
import { useBackups } from '../backup/backups';
import { ChecklistButton } from '../checklist/checklist-button';
import { ReportedFixedRow } from '../returned-report/reported-fixed-row';
import type { ScreenProps } from '../routes';
import { VisitRows, WalkRow } from '../visits/visit-rows';
import { PlansStrip } from './plans-strip';
import { ProjectHeader } from './project-header';

function backupState({ backedUpAt, updatedAt }: ProjectSummary): string {
  if (!backedUpAt) return 'Never backed up';
  return `Last backed up ${showDayOf(backedUpAt)}${updatedAt > backedUpAt ? ', and changed since' : ''}`;
}

export function ProjectHomeScreen({ route, navigation }: ScreenProps<'ProjectHome'>): ReactElement {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const plans = usePlans(projectId);
  const visitCount = useVisits(projectId)?.length ?? 1;
  const { backUp } = useBackups();

  if (!project || !plans) return <Absent what="project" found={project ? undefined : project} />;

  const isRental = project.kind === 'rental';
  const [firstPlan] = plans;
  const hasStrip = !isRental || plans.length > 0;
  const addPlan = (): void => navigation.navigate('PlanSetup', { projectId });
  const openPlan = (planId: string): void =>
    navigation.navigate('PlanEditor', { projectId, planId });

  return (
    <Screen
      title={project.name}
      subtitle={visitCount > 1 ? `Visit ${visitCount}` : undefined}
      footer={
        isRental ? (
          <ChecklistButton projectId={projectId} />
        ) : (
          <Button
            label="Open plan"
            icon="plan"
            tone="main"
            onPress={() => (firstPlan ? openPlan(firstPlan.id) : addPlan())}
          />
        )
      }
    >
      <ProjectHeader project={project} />
      {hasStrip ? (
        <>
          <SectionTape>Plans</SectionTape>
          <PlansStrip projectId={projectId} plans={plans} onOpen={openPlan} onAdd={addPlan} />
        </>
      ) : (
        <SectionTape>{WORDS.rental.kind}</SectionTape>
      )}
      <WalkRow projectId={projectId} />
      <Row
        label="Item list"
        icon="list"
        onPress={() => navigation.navigate('ItemList', { projectId })}
      />
      {!isRental && <ReportedFixedRow projectId={projectId} />}
      <Row
        label="Create report"
        icon="report"
        onPress={() => navigation.navigate('Report', { projectId })}
      />
      {!hasStrip && (
        <Row
          label="Add plan"
          detail="If you want to pin marks on a floor plan"
          icon="plan"
          onPress={addPlan}
        />
      )}
      <Row
        label="Edit project"
        icon="edit"
        onPress={() => navigation.navigate('EditProject', { projectId })}
      />
      <Row
        label="Back up"
        detail={backupState(project)}
        icon="backUp"
        onPress={() => backUp(projectId)}
      />
      <VisitRows projectId={projectId} kind={project.kind} />
    </Screen>
  );
}

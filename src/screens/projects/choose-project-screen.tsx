import type { ReactElement } from 'react';
import { findProjects } from '../../domain/project-list';
import { useArrivals } from '../../queries/arrivals';
import { useProjects } from '../../queries/projects';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import { goIntoProject, type ScreenProps } from '../routes';
import { ProjectRow } from './project-row';

/** Asks where a file from another app belongs. Plan Setup then takes it. */
export function ChooseProjectScreen({ navigation }: ScreenProps<'ChooseProject'>): ReactElement {
  const projects = useProjects();
  const { waiting } = useArrivals();

  if (!waiting) return <Absent what="plan" found={null} />;
  return (
    <Screen
      title="Add to which project?"
      subtitle={waiting.name}
      footer={
        <Button
          label="New project"
          icon="add"
          tone="main"
          onPress={() => navigation.replace('NewProject')}
        />
      }
    >
      {findProjects(projects ?? [], '', 'updated').map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          onPress={() => goIntoProject(navigation, project.id, 'PlanSetup')}
        />
      ))}
    </Screen>
  );
}

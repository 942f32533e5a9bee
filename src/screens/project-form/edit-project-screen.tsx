import type { ReactElement } from 'react';
import { useProject, useProjectActions } from '../../queries/projects';
import { useVisits } from '../../queries/visits';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';
import { ProjectForm } from './project-form';

export function EditProjectScreen({ route, navigation }: ScreenProps<'EditProject'>): ReactElement {
  const project = useProject(route.params.projectId);
  const visits = useVisits(route.params.projectId);
  const { update } = useProjectActions();

  if (!project || !visits) return <Absent what="project" found={project ? undefined : project} />;
  const { id, counts, lastItemNumber, backedUpAt, createdAt, updatedAt, ...fields } = project;
  return (
    <ProjectForm
      title="Edit project"
      initial={fields}
      offersKind={visits.length === 1}
      onSave={async (changed) => {
        await update(id, changed);
        return navigation.goBack;
      }}
    />
  );
}

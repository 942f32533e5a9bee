import type { ReactElement } from 'react';
import { useProject, useProjectActions } from '../../queries/projects';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';
import { ProjectForm } from './project-form';

export function EditProjectScreen({ route, navigation }: ScreenProps<'EditProject'>): ReactElement {
  const project = useProject(route.params.projectId);
  const { update } = useProjectActions();

  if (!project) return <Absent what="project" found={project} />;
  const { id, counts, lastItemNumber, backedUpAt, createdAt, updatedAt, ...fields } = project;
  return (
    <ProjectForm
      title="Edit project"
      initial={fields}
      onSave={async (changed) => {
        await update(id, changed);
        return navigation.goBack;
      }}
    />
  );
}

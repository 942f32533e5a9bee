import type { ReactElement } from 'react';
import { calendarDayOf } from '../../domain/dates';
import { useProjectActions } from '../../queries/projects';
import { useSettings } from '../../queries/settings';
import { Absent } from '../absent';
import { goIntoProject, type ScreenProps } from '../routes';
import { ProjectForm } from './project-form';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>): ReactElement {
  const settings = useSettings();
  const { create } = useProjectActions();

  if (!settings) return <Absent what="project" found={settings} />;
  return (
    <ProjectForm
      title="New project"
      initial={{
        name: '',
        kind: 'defects',
        address: '',
        client: '',
        preparedBy: settings.defaultPreparedBy,
        inspectionDate: calendarDayOf(new Date()),
        notes: '',
      }}
      offersKind
      onSave={async (fields) => {
        const projectId = await create(fields);
        // Few tenants have a floor plan.
        const first = fields.kind === 'rental' ? 'Checklist' : 'PlanSetup';
        return () => goIntoProject(navigation, projectId, first);
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { calendarDayOf } from '../../domain/dates';
import { useProjectActions } from '../../queries/projects';
import { useSettings } from '../../queries/settings';
import { Absent } from '../absent';
import { goToPlanSetup, type ScreenProps } from '../routes';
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
        address: '',
        client: '',
        preparedBy: settings.defaultPreparedBy,
        inspectionDate: calendarDayOf(new Date()),
        notes: '',
      }}
      onSave={async (fields) => {
        const projectId = await create(fields);
        return () => goToPlanSetup(navigation, projectId);
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { useProject } from '../../queries/projects';
import { useSnapshot } from '../../queries/reports';
import { useSettings } from '../../queries/settings';
import { Waiting } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import type { Routes, ScreenProps } from '../routes';
import { ReportForm } from './report-form';

function ReportOfProject({ projectId, visitId }: Routes['Report']): ReactElement {
  const snapshot = useSnapshot(projectId, visitId);
  const settings = useSettings();
  if (snapshot && settings) return <ReportForm snapshot={snapshot} settings={settings} />;
  return (
    <Screen fixed title="Report">
      <Waiting label="Reading the items" />
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const project = useProject(route.params.projectId);
  if (!project) return <Absent what="project" found={project} />;
  return <ReportOfProject {...route.params} />;
}

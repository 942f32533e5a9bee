import type { ReactElement } from 'react';
import { useBackupActions } from '../../queries/backups';
import { useProjects } from '../../queries/projects';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useAttempt } from '../attempt';
import { useBackups } from '../backup/backups';
import { useForgetListView } from '../item-list/list-view';
import { Later, useLaterPartsSoon } from '../later';
import { useAppNavigation } from '../routes';
import { UpdateNotice } from './update-notice';

export function ProjectsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const projects = useProjects();
  const { pickers } = useDevice();
  const { restore } = useBackups();
  const { addSample } = useBackupActions();
  const attempt = useAttempt();
  useForgetListView();
  useLaterPartsSoon(projects !== undefined);

  const hasProjects = !!projects?.length;
  const restoring = {
    label: 'Restore a backup',
    icon: 'restore',
    onPress: () => restore(pickers.pickFile),
  } as const;

  return (
    <Screen
      tab
      fixed
      title="Projects"
      actions={hasProjects && <IconButton {...restoring} colour="accent" />}
      footer={
        <Button
          label="New project"
          icon="add"
          tone="main"
          onPress={() => navigation.navigate('NewProject')}
        />
      }
    >
      <UpdateNotice />
      {projects?.length === 0 && (
        <EmptyState
          icon="plan"
          title="No projects yet"
          detail="Start one for each property. Pin its defects on the plan, add photos and send a PDF report."
        >
          <Button label="Try a sample project" onPress={() => attempt(addSample)} />
          <Button {...restoring} tone="plain" />
        </EmptyState>
      )}
      {hasProjects && <Later>{({ ProjectList }) => <ProjectList projects={projects} />}</Later>}
    </Screen>
  );
}

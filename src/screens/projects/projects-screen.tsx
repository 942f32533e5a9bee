import { useState, type ReactElement } from 'react';
import type { ProjectSummary } from '../../domain/project';
import { findProjects, type ProjectOrder } from '../../domain/project-list';
import { countOf } from '../../domain/text';
import { useBackupActions } from '../../queries/backups';
import { useProjectActions, useProjects } from '../../queries/projects';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Chip, ChipStrip } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Stack } from '../../ui/stack';
import { SwipeToDelete } from '../../ui/swipe-to-delete';
import { useAttempt } from '../attempt';
import { useBackups } from '../backup/backups';
import { useForgetListView } from '../item-list/list-view';
import { useAppNavigation } from '../routes';
import { ProjectRow } from './project-row';
import { UpdateNotice } from './update-notice';

export function ProjectsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const projects = useProjects();
  const { remove } = useProjectActions();
  const { choose, confirm } = useDialogs();
  const { pickers } = useDevice();
  const { restore } = useBackups();
  const { addSample } = useBackupActions();
  const attempt = useAttempt();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<ProjectOrder>('updated');
  useForgetListView();

  const hasProjects = !!projects?.length;
  const restoring = {
    label: 'Restore a backup',
    icon: 'restore',
    onPress: () => restore(pickers.pickFile),
  } as const;

  async function askToDelete({ id, name, counts }: ProjectSummary): Promise<void> {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      detail: `This removes its plans, ${countOf(counts.total, 'item')}, photos and reports for good.`,
      action: 'Delete',
    });
    if (sure) await attempt(() => remove(id));
  }

  async function showOptions(project: ProjectSummary): Promise<void> {
    const choice = await choose({ title: project.name }, [
      { label: 'Edit project', value: 'edit', icon: 'edit' },
      { label: 'Delete project', value: 'delete', icon: 'delete', tone: 'danger' },
    ]);
    if (choice === 'edit') navigation.navigate('EditProject', { projectId: project.id });
    if (choice === 'delete') await askToDelete(project);
  }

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
      {projects && hasProjects && (
        <>
          <Stack padded gap={4}>
            <SearchField label="Search projects" value={search} onChange={setSearch} />
            <ChipStrip>
              <Chip
                label="Last updated"
                selected={order === 'updated'}
                onPress={() => setOrder('updated')}
              />
              <Chip label="By name" selected={order === 'name'} onPress={() => setOrder('name')} />
            </ChipStrip>
          </Stack>
          <LongList
            data={findProjects(projects, search, order)}
            keyExtractor={(project) => project.id}
            ListEmptyComponent={
              <EmptyState icon="search" title="No match" detail="Try another part of the name." />
            }
            renderItem={({ item: project }) => (
              <SwipeToDelete onSwiped={() => askToDelete(project)}>
                <ProjectRow
                  project={project}
                  onPress={() => navigation.navigate('ProjectHome', { projectId: project.id })}
                  after={
                    <IconButton
                      label={`Options for ${project.name}`}
                      icon="more"
                      colour="faint"
                      onPress={() => showOptions(project)}
                    />
                  }
                />
              </SwipeToDelete>
            )}
          />
        </>
      )}
    </Screen>
  );
}

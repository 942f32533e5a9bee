import { useState, type ReactElement } from 'react';
import type { ProjectSummary } from '../../domain/project';
import { findProjects, type ProjectOrder } from '../../domain/project-list';
import { countOf } from '../../domain/text';
import { useProjectActions } from '../../queries/projects';
import { Chip, ChipStrip } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { LongList } from '../../ui/long-list';
import { SearchField } from '../../ui/search-field';
import { Stack } from '../../ui/stack';
import { SwipeToDelete } from '../../ui/swipe-to-delete';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { ProjectRow } from './project-row';

export function ProjectList({ projects }: { projects: ProjectSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const { remove } = useProjectActions();
  const { choose, confirm } = useDialogs();
  const attempt = useAttempt();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<ProjectOrder>('updated');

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
  );
}

import type { ReactElement } from 'react';
import { showCounts } from '../../domain/project';
import { statusWord } from '../../domain/words';
import { useItemActions } from '../../queries/items';
import { usePlans } from '../../queries/plans';
import { useProject } from '../../queries/projects';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import { ImportListButton } from '../import-list/import-list-button';
import type { ScreenProps } from '../routes';
import { ItemListPane } from './item-list-pane';
import { useListView } from './list-view';
import { useSelection } from './selection';

export function ItemListScreen({ route, navigation }: ScreenProps<'ItemList'>): ReactElement {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const firstPlan = usePlans(projectId)?.[0];
  const { newId } = useItemActions();
  const view = useListView(projectId);
  const selection = useSelection();

  function addItem(): void {
    if (!navigation.isFocused()) return;
    // The filter could hide the new item, which would then seem lost.
    view?.setFilter({});
    navigation.push('ItemEditor', { projectId, itemId: newId(), isNew: true });
  }

  if (project === null) return <Absent what="project" found={project} />;
  return (
    <Screen
      fixed
      title="Item list"
      subtitle={project ? showCounts(project.counts, statusWord(project.kind, 'open')) : ' '}
      actions={<ImportListButton projectId={projectId} />}
      footer={
        !selection.isOn && <Button label="Add item" icon="add" tone="main" onPress={addItem} />
      }
    >
      {view && (
        <ItemListPane
          view={view}
          selection={selection}
          onOpen={(itemId) => navigation.navigate('ItemEditor', { projectId, itemId })}
          onShow={(show, planId) => navigation.navigate('PlanEditor', { projectId, planId, show })}
          onPlace={
            firstPlan &&
            ((place) =>
              navigation.navigate('PlanEditor', { projectId, planId: firstPlan.id, place }))
          }
        />
      )}
    </Screen>
  );
}

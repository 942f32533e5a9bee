import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '../../queries/settings';
import { usePinnedPlan } from '../../queries/sketches';
import { useTheme } from '../../ui/theme';
import { Absent } from '../absent';
import { ItemListPane } from '../item-list/item-list-pane';
import { useListView } from '../item-list/list-view';
import { useSelection } from '../item-list/selection';
import type { ScreenProps } from '../routes';
import { PlanView } from './plan-view';
import { useShownPins } from './shown-pins';
import { useSketchEditor } from './sketch-editor';

/** From this width there is room for the list beside the plan. */
const WIDE = 960;

export function PlanEditorScreen({ route, navigation }: ScreenProps<'PlanEditor'>): ReactElement {
  const { projectId, planId } = route.params;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= WIDE;
  const pinned = usePinnedPlan(planId);
  const editor = useSketchEditor(planId);
  const units = useSettings()?.units;
  const view = useListView(projectId);
  const selection = useSelection();
  const shown = useShownPins(route.params, view, pinned?.pins);
  const keep = shown?.keep;

  const openItem = useCallback(
    (itemId: string) => {
      keep?.(itemId);
      navigation.navigate('ItemEditor', { projectId, itemId });
    },
    [keep, navigation, projectId],
  );

  if (pinned?.plan === null) return <Absent what="plan" found={null} />;
  return (
    <View role="main" style={[styles.screen, { backgroundColor: theme.desk }]}>
      {pinned && editor && units && view && shown ? (
        <PlanView
          key={planId}
          plan={pinned.plan}
          pins={pinned.pins}
          editor={editor}
          units={units}
          params={route.params}
          view={view}
          shown={shown}
          onOpen={openItem}
        />
      ) : (
        <View style={styles.screen} />
      )}
      {wide && (
        <View
          style={[
            styles.list,
            {
              backgroundColor: theme.ground,
              paddingTop: insets.top + 8,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          {view && (
            <ItemListPane
              view={view}
              selection={selection}
              onOpen={openItem}
              onShow={(item, planId) =>
                navigation.setParams({ planId, show: item, place: undefined })
              }
              onPlace={(item) =>
                navigation.setParams({ place: item, show: undefined, mode: undefined })
              }
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  list: { width: 380 },
});

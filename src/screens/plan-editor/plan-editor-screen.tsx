import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlans } from '../../queries/plans';
import { useTheme } from '../../ui/theme';
import { Absent } from '../absent';
import { ItemListPane } from '../item-list/item-list-pane';
import type { ScreenProps } from '../routes';
import { PlanView } from './plan-view';

/** From this width there is room for the list beside the plan. */
const WIDE = 960;

export function PlanEditorScreen({ route, navigation }: ScreenProps<'PlanEditor'>): ReactElement {
  const { projectId, planId, show, place } = route.params;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= WIDE;
  const plans = usePlans(projectId);
  const plan = plans?.find(({ id }) => id === planId);

  if (!plans || !plan) return <Absent what="plan" found={plans && null} />;
  return (
    <View role="main" style={[styles.screen, { backgroundColor: theme.desk }]}>
      <PlanView
        key={plan.id}
        plan={plan}
        plans={plans}
        shownItemId={show}
        itemIdToPlace={place}
        onChange={(params) => navigation.setParams(params)}
      />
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
          <ItemListPane
            projectId={projectId}
            onShow={(item, planId) =>
              navigation.setParams({ planId, show: item, place: undefined })
            }
            onPlace={(item) => navigation.setParams({ place: item, show: undefined })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  list: { width: 380 },
});

import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SketchThumbnail } from '../../canvas/sketch-thumbnail';
import type { Plan } from '../../domain/plan';
import { isProblem } from '../../domain/problem';
import { usePlanPictures } from '../../queries/plans';
import { useSettings } from '../../queries/settings';
import { useShapes } from '../../queries/sketches';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { useIsCramped } from '../../ui/large-text';
import { Waiting } from '../../ui/progress';
import { Text } from '../../ui/text';
import { CORNER, GUTTER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { StoredPicture } from '../stored-picture';
import { usePlanOptions } from './plan-options';

/** After more plans than this, “Add plan” would be a long scroll away, so it comes first. */
const MOST_BEFORE_ADD = 4;

interface Props {
  projectId: string;
  plans: Plan[];
  onOpen(planId: string): void;
  onAdd(): void;
}

function PlanThumbnail({ plan }: { plan: Plan }): ReactElement {
  const shapes = useShapes(plan.id);
  const units = useSettings()?.units;
  const { thumbnailKey, isPreparing, error } = usePlanPictures(plan);
  const { desk } = useTheme();

  if (isPreparing || error) {
    return (
      <View style={[styles.unready, { backgroundColor: desk }]}>
        {isPreparing ? (
          <Waiting label="Preparing" />
        ) : (
          <Text variant="note" colour="faint" centred>
            {isProblem(error, 'storage-full') ? error.message : 'This page can’t be shown.'}
          </Text>
        )}
      </View>
    );
  }
  return (
    <>
      <StoredPicture fileKey={thumbnailKey} fit="contain" />
      {units && !!shapes?.length && <SketchThumbnail plan={plan} shapes={shapes} units={units} />}
    </>
  );
}

export function PlansStrip({ projectId, plans, onOpen, onAdd }: Props): ReactElement {
  const theme = useTheme();
  const showOptions = usePlanOptions(projectId, plans);
  const width = useIsCramped() ? 280 : 184;
  const isLong = plans.length > MOST_BEFORE_ADD;
  const add = (
    <Touchable label="Add plan" onPress={onAdd} style={[styles.add, { borderColor: theme.edge }]}>
      <Icon name="add" colour="accent" size={28} />
      <Text variant="label" colour="accent" centred>
        Add plan
      </Text>
    </Touchable>
  );

  return (
    <FlatList
      horizontal
      data={plans}
      keyExtractor={(plan) => plan.id}
      initialNumToRender={4}
      windowSize={3}
      style={[styles.strip, { borderColor: theme.rule }]}
      contentContainerStyle={styles.content}
      renderItem={({ item: plan }) => (
        <View
          style={[styles.plan, { width, backgroundColor: theme.surface, borderColor: theme.rule }]}
        >
          <Touchable label={plan.name} onPress={() => onOpen(plan.id)}>
            <View style={styles.paper}>
              <PlanThumbnail plan={plan} />
            </View>
            <View style={[styles.name, { borderColor: theme.rule }]}>
              <Text variant="label" numberOfLines={2}>
                {plan.name}
              </Text>
            </View>
          </Touchable>
          <View style={styles.options}>
            <IconButton
              label={`Options for ${plan.name}`}
              icon="more"
              colour="faint"
              onPress={() => showOptions(plan)}
            />
          </View>
        </View>
      )}
      ListHeaderComponent={isLong ? add : undefined}
      ListFooterComponent={isLong ? undefined : add}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, borderBottomWidth: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  plan: { borderWidth: 1, borderRadius: CORNER, overflow: 'hidden' },
  paper: { height: 116, backgroundColor: 'white' },
  unready: { flex: 1, justifyContent: 'center', paddingHorizontal: 8 },
  name: {
    justifyContent: 'center',
    minHeight: 48,
    paddingLeft: 10,
    paddingRight: 44,
    borderTopWidth: 1,
  },
  options: { position: 'absolute', right: 0, bottom: 0 },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 104,
    height: 166,
    padding: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER,
  },
});

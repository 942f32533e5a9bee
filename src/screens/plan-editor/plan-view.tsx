import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlanCanvas, type PlanCanvasHandle } from '../../canvas/plan-canvas';
import type { Fraction } from '../../domain/coordinates';
import type { Plan } from '../../domain/plan';
import { useFileUri } from '../../queries/held';
import { useItemActions, usePins } from '../../queries/items';
import { usePlanDetail } from '../../queries/plans';
import { Button } from '../../ui/button';
import { Floating } from '../../ui/floating';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { PlanTitle } from './plan-title';

const MARGIN = 8;
const BAR_HEIGHT = 48 + 2 * MARGIN;
const ZOOM_STEP = 2;

interface Props {
  plan: Plan;
  plans: Plan[];
  shownItemId?: string;
  itemIdToPlace?: string;
  onChange(params: { planId?: string; show?: string; place?: string }): void;
}

export function PlanView(props: Props): ReactElement {
  const { plan, plans, shownItemId, itemIdToPlace, onChange } = props;
  const { projectId, id: planId } = plan;
  const navigation = useAppNavigation();
  const safe = useSafeAreaInsets();
  const canvas = useRef<PlanCanvasHandle>(null);
  const pins = usePins(planId);
  const pictureUri = useFileUri(plan.pictureKey);
  const drawDetail = usePlanDetail(plan);
  const items = useItemActions();
  const attempt = useAttempt();

  const shownAt = pins?.find((pin) => pin.itemId === shownItemId)?.at;
  const centreOnShown = useEffectEvent(() => shownAt && canvas.current?.centreOn(shownAt));
  useEffect(() => centreOnShown(), [shownItemId]);

  function pinAt(at: Fraction): void {
    // A second tap can arrive while the first one's screen is still opening.
    if (!navigation.isFocused()) return;
    if (itemIdToPlace) {
      void attempt(async () => {
        await items.place(itemIdToPlace, { planId, at });
        onChange({ place: undefined });
      });
    } else {
      const { x, y } = at;
      navigation.push('ItemEditor', {
        projectId,
        itemId: items.newId(),
        isNew: true,
        planId,
        x,
        y,
      });
    }
  }

  const hint = itemIdToPlace
    ? 'Tap the plan where this item is'
    : pins?.length === 0 && 'Tap the plan to pin a defect';

  return (
    <View style={styles.view}>
      {pins && (
        <PlanCanvas
          ref={canvas}
          sheet={plan.sheet}
          pictureUri={pictureUri}
          drawDetail={drawDetail}
          pins={pins}
          highlightedItemId={shownItemId}
          initialFocus={shownAt}
          insets={{ ...safe, top: safe.top + BAR_HEIGHT, bottom: safe.bottom + BAR_HEIGHT }}
          onTap={pinAt}
          onPinPress={(itemId) => navigation.navigate('ItemEditor', { projectId, itemId })}
          onPinMove={(itemId, at) => attempt(() => items.place(itemId, { planId, at }))}
        />
      )}
      <View style={[styles.controls, safe]}>
        <View style={styles.bar}>
          <PlanTitle
            plan={plan}
            plans={plans}
            onSwitch={(planId) => onChange({ planId, show: undefined })}
          />
          <Floating>
            <IconButton
              label="Item list"
              icon="list"
              onPress={() => navigation.navigate('ItemList', { projectId })}
            />
          </Floating>
        </View>
        <View style={styles.hintPlace}>
          {hint && (
            <Floating>
              <View role="status" style={styles.hint}>
                <Text>{hint}</Text>
              </View>
            </Floating>
          )}
        </View>
        <View style={styles.bar}>
          <Floating>
            <View style={styles.group}>
              <IconButton
                label="Zoom out"
                icon="zoomOut"
                onPress={() => canvas.current?.zoomBy(1 / ZOOM_STEP)}
              />
              <IconButton label="Fit" icon="fit" onPress={() => canvas.current?.fit()} />
              <IconButton
                label="Zoom in"
                icon="add"
                onPress={() => canvas.current?.zoomBy(ZOOM_STEP)}
              />
            </View>
          </Floating>
          <Floating>
            {itemIdToPlace ? (
              <Button label="Cancel" tone="plain" onPress={() => onChange({ place: undefined })} />
            ) : (
              <IconButton
                label="Pin the middle of the view"
                icon="place"
                onPress={() => canvas.current && pinAt(canvas.current.centre())}
              />
            )}
          </Floating>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', padding: MARGIN, gap: MARGIN, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: MARGIN,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row' },
  hintPlace: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  hint: { paddingHorizontal: 14, paddingVertical: 8 },
});

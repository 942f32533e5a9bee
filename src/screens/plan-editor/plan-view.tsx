import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlanCanvasHandle } from '../../canvas/plan-canvas';
import { fractionIn, type Fraction } from '../../domain/coordinates';
import { middleOf } from '../../domain/geometry';
import type { Pin } from '../../domain/item';
import type { Plan } from '../../domain/plan';
import type { Units } from '../../domain/settings';
import { endsOf } from '../../domain/shape';
import { WORDS } from '../../domain/words';
import { useItemActions } from '../../queries/items';
import { usePrepareRoomNames } from '../../queries/room-names';
import { useDevice } from '../../queries/services';
import { useSettings, useSettingsActions } from '../../queries/settings';
import type { Editor } from '../../sketch/editor';
import { Floating, FloatingBar } from '../../ui/floating';
import { ToolButton } from '../../ui/tool-button';
import { useAttempt } from '../attempt';
import type { ListView } from '../item-list/list-view';
import { useAppNavigation, type Routes } from '../routes';
import { useOpenPin } from './open-pin';
import { PinControls } from './pin-controls';
import { PinFilterButton, PinFilterNotice } from './pin-filter';
import { PlanSurface } from './plan-surface';
import { PlanTitle } from './plan-title';
import type { ShownPins } from './shown-pins';
import { SketchControls } from './sketch-controls';
import { useSketchQuestions } from './sketch-questions';

const MARGIN = 8;
const BAR_HEIGHT = 48 + 2 * MARGIN;
const TOOLS_HEIGHT = 56 + MARGIN;

interface Props {
  plan: Plan;
  pins: Pin[];
  editor: Editor;
  units: Units;
  params: Routes['PlanEditor'];
  view: ListView;
  shown: ShownPins;
  onOpen(itemId: string): void;
}

export function PlanView(props: Props): ReactElement {
  const { plan, pins, editor, units, params, view, shown, onOpen } = props;
  const { projectId, planId, show, place, copyOf, mode } = params;
  const navigation = useAppNavigation();
  const safe = useSafeAreaInsets();
  const canvas = useRef<PlanCanvasHandle>(null);
  const items = useItemActions();
  const questions = useSketchQuestions(editor, units);
  const { feel } = useDevice();
  const attempt = useAttempt();
  const openPin = useOpenPin(onOpen);
  const settings = useSettingsActions();
  const isCameraFirst = useSettings()?.afterPin === 'camera';
  usePrepareRoomNames(planId);
  const isSketching = mode === 'sketch';
  const isDrawn = plan.source === 'sketch';

  const shownAt = pins.find((pin) => pin.itemId === show)?.at;
  const centreOnShown = useEffectEvent(() => shownAt && canvas.current?.centreOn(shownAt));
  useEffect(() => centreOnShown(), [show]);

  function pinAt(at: Fraction): void {
    // A second tap can arrive while the first one's screen is still opening.
    if (!navigation.isFocused()) return;
    feel('tap');
    const itemId = place ?? items.newId();
    shown.keep(itemId);
    if (place) {
      void attempt(async () => {
        await items.place(place, { planId, at });
        navigation.setParams({ place: undefined });
      });
    } else {
      const { x, y } = at;
      if (copyOf) navigation.setParams({ copyOf: undefined });
      navigation.push('ItemEditor', {
        projectId,
        itemId,
        isNew: true,
        planId,
        x,
        y,
        copyOf,
        camera: isCameraFirst || undefined,
      });
    }
  }

  /** The user is told of a failure, and the canvas must see it too, to put the pin back. */
  function movePin(itemId: string, at: Fraction): Promise<void> {
    const saving = items.place(itemId, { planId, at });
    void attempt(() => saving);
    return saving;
  }

  async function selectFromList(): Promise<void> {
    const shape = await questions.chooseShape();
    if (shape) canvas.current?.centreOn(fractionIn(plan.sheet, middleOf(endsOf(shape))));
  }

  return (
    <View style={styles.view}>
      <PlanSurface
        ref={canvas}
        plan={plan}
        pins={pins}
        hiddenIds={shown.hiddenIds}
        editor={editor}
        units={units}
        isSketching={isSketching}
        highlightedItemId={show}
        initialFocus={shownAt}
        // The same in both modes, so that the plan stays still when the mode changes.
        insets={{
          ...safe,
          top: safe.top + BAR_HEIGHT,
          bottom: safe.bottom + BAR_HEIGHT + (isDrawn ? TOOLS_HEIGHT : 0),
        }}
        onQuestion={(question) => attempt(() => questions.answer(question))}
        isPlacing={!!(place ?? copyOf)}
        onTap={pinAt}
        onPinPress={openPin}
        onPinLift={() => feel('lift')}
        onPinMove={movePin}
      />
      <View style={[styles.controls, safe]}>
        <FloatingBar>
          <PlanTitle
            plan={plan}
            onSwitch={(planId) => navigation.setParams({ planId, show: undefined })}
          />
          <Floating across>
            <ToolButton
              bare
              label="Pin mode"
              icon="pin"
              pressed={!isSketching}
              onPress={() => navigation.setParams({ mode: undefined })}
            />
            <ToolButton
              bare
              label="Sketch mode"
              icon="draw"
              pressed={isSketching}
              onPress={() =>
                navigation.setParams({ mode: 'sketch', place: undefined, copyOf: undefined })
              }
            />
          </Floating>
        </FloatingBar>
        <PinFilterNotice view={view} shown={shown} />
        <View style={styles.between} />
        {isSketching ? (
          <SketchControls
            editor={editor}
            canSetScale={!isDrawn}
            onRetype={(shape) => attempt(() => questions.retype(shape))}
            onList={selectFromList}
            onFit={() => canvas.current?.fit()}
          />
        ) : (
          <PinControls
            canvas={canvas}
            hint={pins.length === 0 ? WORDS[view.kind].pinHint : undefined}
            filter={pins.length > 0 && <PinFilterButton view={view} shown={shown} />}
            onPin={pinAt}
            onList={() => navigation.navigate('ItemList', { projectId })}
            placing={place ? 'item' : copyOf ? 'copy' : undefined}
            onCancelPlacing={() => navigation.setParams({ place: undefined, copyOf: undefined })}
            isCameraFirst={isCameraFirst}
            onCameraFirst={(isOn) =>
              attempt(() => settings.save({ afterPin: isOn ? 'camera' : 'form' }))
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', padding: MARGIN, gap: MARGIN, pointerEvents: 'box-none' },
  between: { flex: 1, pointerEvents: 'none' },
});

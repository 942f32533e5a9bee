import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailLayer } from '../../canvas/detail-layer';
import { FullPicture } from '../../canvas/full-picture';
import { SceneLayer, type DrawScene } from '../../canvas/scene-layer';
import { SheetLayer } from '../../canvas/sheet-layer';
import { Surface } from '../../canvas/surface';
import { useCamera, type Camera } from '../../canvas/use-camera';
import type { PointerPhase } from '../../canvas/use-touch-gesture';
import { fractionIn, pointIn, type PlanPoint, type ScreenPoint } from '../../domain/coordinates';
import { holds } from '../../domain/geometry';
import type { NewPlan } from '../../domain/plan';
import type { Shape } from '../../domain/shape';
import { sceneOf, sceneView } from '../../domain/sketch-scene';
import { FIT, sheetBox, zoomed } from '../../domain/viewport';
import { useFileUri } from '../../queries/held';
import { usePlanDetail, usePlanPictures } from '../../queries/plans';
import { Floating, FloatingBar } from '../../ui/floating';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';

const MARGIN = 8;
const INSETS = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 48 + 2 * MARGIN };
const ZOOM_STEP = 2;
const TEXT_SIZE = 11;

interface Props {
  name: 'Old sheet' | 'New sheet';
  plan: NewPlan;
  shapes: readonly Shape[];
  /** To start from, in place of the whole sheet at 1x. */
  zoom?: number;
  onMark?(at: PlanPoint): void;
  /** Layers over the sheet. */
  children(camera: Camera): ReactNode;
}

/** A plan to pan and zoom, which need not be stored. */
export function SheetView({ name, plan, shapes, zoom = 1, onMark, children }: Props): ReactElement {
  const { sheet, source } = plan;
  const camera = useCamera(sheet, INSETS, zoomed(FIT, zoom));
  const pictureUri = useFileUri(usePlanPictures(plan).pictureKey);
  const drawDetail = usePlanDetail(plan);
  // Without a scale no lengths are written, which would only hide the drawing here.
  const drawShapes: DrawScene = useCallback(
    (region, unitsPerPoint) =>
      sceneOf(
        shapes,
        sceneView(
          { source, metresPerUnit: null },
          { region, unitsPerPoint, textSize: TEXT_SIZE, units: 'm' },
        ),
      ),
    [shapes, source],
  );

  function onPointer(phase: PointerPhase, at: ScreenPoint): void {
    const box = sheetBox(camera.stage, camera.live.get());
    if (phase === 'up' && holds(box, at)) onMark?.(pointIn(sheet, fractionIn(box, at)));
  }
  const zoomBy = (factor: number): void => camera.jumpTo(zoomed(camera.live.get(), factor));
  const which = name.toLowerCase();

  return (
    <View style={styles.view}>
      <Surface label={name} camera={camera} tool={{ onPointer }}>
        <SheetLayer camera={camera} testID={which.replace(' ', '-')} style={styles.paper}>
          {pictureUri !== null && <FullPicture uri={pictureUri} />}
        </SheetLayer>
        {drawDetail && camera.isMeasured && (
          <DetailLayer camera={camera} sheet={sheet} drawDetail={drawDetail} />
        )}
        <SceneLayer camera={camera} sheet={sheet} draw={drawShapes} spare={0} />
        {children(camera)}
      </Surface>
      <View style={styles.controls}>
        <FloatingBar>
          <Floating across>
            <IconButton
              label={`Zoom out of the ${which}`}
              icon="zoomOut"
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton label={`Fit the ${which}`} icon="fit" onPress={() => camera.jumpTo(FIT)} />
            <IconButton
              label={`Zoom in on the ${which}`}
              icon="add"
              onPress={() => zoomBy(ZOOM_STEP)}
            />
          </Floating>
          {onMark && (
            <Floating across>
              <View style={styles.name}>
                <Text variant="label">{name}</Text>
              </View>
              <IconButton
                label={`Mark the middle of the ${which}’s view`}
                icon="mark"
                onPress={() => onMark(pointIn(sheet, camera.live.get().centre))}
              />
            </Floating>
          )}
        </FloatingBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  paper: { backgroundColor: 'white', pointerEvents: 'auto' },
  controls: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    bottom: MARGIN,
    pointerEvents: 'box-none',
  },
  name: { flexShrink: 1, paddingLeft: 12 },
});

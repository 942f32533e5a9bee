import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { Fraction, PlanPoint, Sheet } from '../domain/coordinates';
import type { Pin } from '../domain/item';
import { MAX_ZOOM, FIT, zoomed, type Insets } from '../domain/viewport';
import { DetailLayer, type DrawDetail } from './detail-layer';
import { Magnifier } from './magnifier';
import { PictureLayer } from './picture-layer';
import { clusterPins, type Cluster } from './pin-clusters';
import { PinLayer } from './pin-layer';
import { SceneLayer, type DrawScene } from './scene-layer';
import { SheetLayer } from './sheet-layer';
import { Surface } from './surface';
import { useCamera } from './use-camera';
import { usePen, type Pen } from './use-pen';
import { usePinMoves } from './use-pin-moves';
import { usePinTool } from './use-pin-tool';

const FOCUS_ZOOM = 3;
/** Android holds an SVG as a bitmap, which limits how much more than the screen it can cover. */
const SPARE_SHAPES = 0.35;

export interface PlanCanvasHandle {
  fit(): void;
  zoomBy(factor: number): void;
  centreOn(at: Fraction): void;
  /** The spot in the middle of the area that `insets` leave clear. */
  centre(): Fraction;
}

export interface PlanCanvasProps {
  ref?: Ref<PlanCanvasHandle>;
  sheet: Sheet;
  /** The whole sheet. Without it the sheet is white paper. */
  pictureUri: string | null;
  /** Stands in for the picture until that is on screen. */
  previewUri?: string;
  drawDetail?: DrawDetail;
  /** What is drawn on the plan, and over that what is in hand. */
  drawShapes: DrawScene;
  drawAids: DrawScene;
  /** Takes one finger in place of the pins. */
  pen?: Pen;
  magnified?: PlanPoint;
  pins: readonly Pin[];
  highlightedItemId?: string;
  /** The canvas opens zoomed in on this spot. */
  initialFocus?: Fraction;
  insets: Insets;
  /** A tap then chooses a spot even where there is a pin. */
  isPlacing?: boolean;
  onTap(at: Fraction): void;
  /** With more than one where pins overlap. */
  onPinPress(itemIds: string[]): void;
  onPinLift(): void;
  /** If this rejects, the pin goes back. Telling the user why is up to the caller. */
  onPinMove(itemId: string, at: Fraction): Promise<void>;
}

export function PlanCanvas({
  ref,
  sheet,
  pictureUri,
  previewUri,
  drawDetail,
  drawShapes,
  drawAids,
  pen,
  magnified,
  pins: storedPins,
  highlightedItemId,
  initialFocus,
  insets,
  isPlacing,
  onTap,
  onPinPress,
  onPinLift,
  onPinMove,
}: PlanCanvasProps): ReactElement {
  const opening = initialFocus ? { zoom: FOCUS_ZOOM, centre: initialFocus } : FIT;
  const camera = useCamera(sheet, insets, opening);
  const penTool = usePen(camera, sheet, pen);

  const stacked = useMemo(
    () => [
      ...storedPins.filter(({ itemId }) => itemId !== highlightedItemId),
      ...storedPins.filter(({ itemId }) => itemId === highlightedItemId),
    ],
    [storedPins, highlightedItemId],
  );
  const { pins, move } = usePinMoves(stacked, onPinMove);
  const {
    stage,
    settled: { zoom },
    jumpTo,
  } = camera;
  const markers = useMemo(() => {
    const size = { width: stage.fit.width * zoom, height: stage.fit.height * zoom };
    return zoom < MAX_ZOOM ? clusterPins(pins, size, highlightedItemId) : { pins, clusters: [] };
  }, [pins, stage, zoom, highlightedItemId]);
  const onClusterPress = ({ focus }: Cluster): void =>
    jumpTo(zoomed({ zoom, centre: focus }, FOCUS_ZOOM));
  const tool = usePinTool(camera, isPlacing ? { ...markers, pins: [] } : markers, {
    onTap,
    onPinPress,
    onClusterPress,
    onPinLift,
    onPinDrop: move,
  });

  useImperativeHandle(ref, () => ({
    fit: () => camera.jumpTo(FIT),
    zoomBy: (factor) => camera.jumpTo(zoomed(camera.live.get(), factor)),
    centreOn: (at) => camera.jumpTo({ ...camera.live.get(), centre: at }),
    centre: () => camera.live.get().centre,
  }));

  return (
    <Surface label="Plan" camera={camera} tool={penTool ?? tool}>
      <SheetLayer camera={camera} testID="plan-sheet" style={styles.paper} />
      <PictureLayer camera={camera} uri={pictureUri} previewUri={previewUri} />
      {drawDetail && camera.isMeasured && (
        <DetailLayer camera={camera} sheet={sheet} drawDetail={drawDetail} />
      )}
      <SceneLayer camera={camera} sheet={sheet} draw={drawShapes} spare={SPARE_SHAPES} />
      <PinLayer
        camera={camera}
        markers={markers}
        highlightedItemId={highlightedItemId}
        lifted={tool.lifted}
        onPress={onPinPress}
        onClusterPress={onClusterPress}
      />
      <SceneLayer camera={camera} sheet={sheet} draw={drawAids} spare={0} />
      {magnified && (
        <Magnifier
          camera={camera}
          sheet={sheet}
          pictureUri={pictureUri}
          scenes={[drawShapes, drawAids]}
          at={magnified}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: 'white', pointerEvents: 'auto' },
});

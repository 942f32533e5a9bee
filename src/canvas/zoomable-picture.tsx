import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenPoint, Sheet } from '../domain/coordinates';
import { FIT, zoomedAbout } from '../domain/viewport';
import { FullPicture } from './full-picture';
import { SceneLayer, type DrawScene } from './scene-layer';
import { SheetLayer } from './sheet-layer';
import { Surface } from './surface';
import { useCamera } from './use-camera';
import { usePen, type Pen } from './use-pen';
import type { PointerPhase } from './use-touch-gesture';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 40;
const DOUBLE_TAP_ZOOM = 3;

interface ZoomablePictureProps {
  uri: string;
  sheet: Sheet;
  draw: DrawScene;
  /** Takes one finger, which otherwise pans. */
  pen?: Pen;
  label: string;
}

export function ZoomablePicture({
  uri,
  sheet,
  label,
  draw,
  pen,
}: ZoomablePictureProps): ReactElement {
  const camera = useCamera(sheet, NO_INSETS, FIT);
  const penTool = usePen(camera, sheet, pen);
  const lastTap = useRef<{ at: ScreenPoint; timeMs: number }>(undefined);

  function onPointer(phase: PointerPhase, at: ScreenPoint): void {
    if (phase !== 'up') return;
    const first = lastTap.current;
    const isSecond =
      first !== undefined &&
      Date.now() - first.timeMs < DOUBLE_TAP_MS &&
      Math.hypot(at.x - first.at.x, at.y - first.at.y) < DOUBLE_TAP_REACH;
    lastTap.current = isSecond ? undefined : { at, timeMs: Date.now() };
    if (!isSecond) return;

    const viewport = camera.live.get();
    const isFitted = viewport.zoom === FIT.zoom;
    camera.jumpTo(isFitted ? zoomedAbout(camera.stage, viewport, at, DOUBLE_TAP_ZOOM) : FIT);
  }

  return (
    <Surface label="Picture" camera={camera} tool={penTool ?? { onPointer }}>
      <SheetLayer camera={camera} style={styles.picture}>
        <FullPicture uri={uri} label={label} />
      </SheetLayer>
      <SceneLayer camera={camera} sheet={sheet} draw={draw} spare={0.35} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  // A screen reader finds the picture by touch only if touches can reach it.
  picture: { pointerEvents: 'auto' },
});

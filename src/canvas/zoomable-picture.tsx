import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenPoint, Size } from '../domain/coordinates';
import { FIT, zoomedAbout } from '../domain/viewport';
import { FullPicture } from './full-picture';
import { SheetLayer } from './sheet-layer';
import { Surface } from './surface';
import { useCamera } from './use-camera';
import type { PointerPhase } from './use-touch-gesture';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 40;
const DOUBLE_TAP_ZOOM = 3;

interface ZoomablePictureProps {
  uri: string;
  size: Size;
  label: string;
}

export function ZoomablePicture({ uri, size, label }: ZoomablePictureProps): ReactElement {
  const camera = useCamera({ x: 0, y: 0, ...size }, NO_INSETS, FIT);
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
    <Surface camera={camera} tool={{ onPointer }}>
      <SheetLayer camera={camera} style={styles.picture}>
        <FullPicture uri={uri} label={label} />
      </SheetLayer>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // A screen reader finds the picture by touch only if touches can reach it.
  picture: { pointerEvents: 'auto' },
});

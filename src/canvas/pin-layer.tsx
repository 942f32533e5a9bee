import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { pointIn, type Fraction, type ScreenPoint } from '../domain/coordinates';
import type { Pin } from '../domain/item';
import { pinName } from '../domain/pin-mark';
import { isInView, sheetBox } from '../domain/viewport';
import { MOVING_LAYER, MOVING_MARK } from './browser-input';
import { ClusterFigure } from './cluster-figure';
import { type Cluster, type Markers } from './pin-clusters';
import { PinFigure } from './pin-figure';
import { stretchOver } from './sheet-layer';
import type { Camera } from './use-camera';
import type { LiftedPin } from './use-pin-tool';

/** Up to this many pins are each moved in every frame. More than that move as one layer. */
const MAX_FOLLOWERS = 40;
/** Keeps the pins of that layer within about a quarter of their size during a pinch. */
const CROWD_STEP = 1.6;

const spotInCrowd = ({ x, y }: Fraction): ViewStyle => ({
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  ...MOVING_MARK,
});

interface PinLayerProps {
  camera: Camera;
  markers: Markers;
  highlightedItemId: string | undefined;
  lifted: LiftedPin | undefined;
  onPress(itemIds: string[]): void;
  onClusterPress(cluster: Cluster): void;
}

export function PinLayer({
  camera,
  markers,
  highlightedItemId,
  lifted,
  onPress,
  onClusterPress,
}: PinLayerProps): ReactElement {
  const { stage, settled, live, jumpTo } = camera;

  const near = useMemo(() => {
    const all = [...markers.pins, ...markers.clusters];
    if (all.length <= MAX_FOLLOWERS) return all;
    const margin = Math.min(stage.width, stage.height) / 2;
    return all.filter(({ at }) => isInView(stage, settled, at, margin));
  }, [markers, stage, settled]);

  const reveal = useCallback(
    (at: Fraction) => {
      const viewport = live.get();
      if (!isInView(stage, viewport, at)) jumpTo({ ...viewport, centre: at });
    },
    [stage, live, jumpTo],
  );

  const isCrowded = near.length > MAX_FOLLOWERS;
  const button = (pin: Pin | Cluster): ReactElement =>
    'count' in pin ? (
      <ClusterFigure
        key={pin.key}
        cluster={pin}
        role="button"
        aria-label={`${pin.count} pins, ${pin.openCount} open. Zoom in`}
        accessible
        focusable
        onClick={() => onClusterPress(pin)}
        onAccessibilityTap={() => onClusterPress(pin)}
        onFocus={() => reveal(pin.focus)}
        style={isCrowded && spotInCrowd(pin.at)}
      />
    ) : (
      <PinButton
        key={pin.itemId}
        pin={pin}
        isInCrowd={isCrowded}
        isRinged={pin.itemId === highlightedItemId}
        isLeftBehind={pin.itemId === lifted?.pin.itemId}
        onPress={onPress}
        onFocus={reveal}
      />
    );

  return (
    <>
      {isCrowded ? (
        <Crowd camera={camera}>{near.map(button)}</Crowd>
      ) : (
        near.map((pin) => (
          // On a phone, a follower given a new spot would show the old one for a frame.
          <Follower
            key={`${'count' in pin ? pin.key : pin.itemId} ${pin.at.x} ${pin.at.y}`}
            camera={camera}
            at={pin.at}
          >
            {button(pin)}
          </Follower>
        ))
      )}
      {lifted && (
        <Follower camera={camera} at={lifted.at}>
          <PinFigure aria-hidden pin={lifted.pin} isRinged />
        </Follower>
      )}
    </>
  );
}

interface PinButtonProps {
  pin: Pin;
  isInCrowd: boolean;
  isRinged: boolean;
  isLeftBehind: boolean;
  onPress(itemIds: string[]): void;
  onFocus(at: Fraction): void;
}

/** Answers keyboards and screen readers. Touches go to the tool, which finds the nearest pin. */
const PinButton = memo(function PinButton({
  pin,
  isInCrowd,
  isRinged,
  isLeftBehind,
  onPress,
  onFocus,
}: PinButtonProps) {
  return (
    <PinFigure
      pin={pin}
      isRinged={isRinged}
      role="button"
      aria-label={pinName(pin)}
      accessible
      focusable
      onClick={() => onPress([pin.itemId])}
      onAccessibilityTap={() => onPress([pin.itemId])}
      onFocus={() => onFocus(pin.at)}
      style={[isInCrowd && spotInCrowd(pin.at), isLeftBehind && styles.leftBehind]}
    />
  );
});

interface FollowerProps {
  camera: Camera;
  at: Fraction | SharedValue<Fraction>;
  children: ReactNode;
}

/** A spot that stays on the sheet without growing with it. */
function Follower({ camera: { stage, live }, at, children }: FollowerProps): ReactElement {
  const following = useAnimatedStyle(() => {
    const tip = pointIn<ScreenPoint>(sheetBox(stage, live.get()), 'get' in at ? at.get() : at);
    return { transform: [{ translateX: tip.x }, { translateY: tip.y }] };
  });
  return <Animated.View style={[styles.layer, following]}>{children}</Animated.View>;
}

/** Laying its pins out in every frame of a pinch would be too slow, so it is scaled between steps. */
function Crowd({ camera, children }: Omit<FollowerProps, 'at'>): ReactElement {
  const { stage, live } = camera;
  const settledZoom = camera.settled.zoom;
  const following = useAnimatedStyle(() => {
    const viewport = live.get();
    const steps = Math.round(Math.log(viewport.zoom / settledZoom) / Math.log(CROWD_STEP));
    const laidOut = sheetBox(stage, { ...viewport, zoom: settledZoom * CROWD_STEP ** steps });
    const size = { width: Math.round(laidOut.width), height: Math.round(laidOut.height) };
    return { ...size, ...stretchOver(sheetBox(stage, viewport), size) };
  });
  return <Animated.View style={[styles.layer, following]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none', ...MOVING_LAYER },
  leftBehind: { opacity: 0.3 },
});

import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Box, Size } from '../domain/coordinates';
import { sheetBox } from '../domain/viewport';
import { MOVING_LAYER } from './browser-input';
import type { Camera } from './use-camera';

const WHOLE_SHEET: Box = { x: 0, y: 0, width: 1, height: 1 };

interface SheetLayerProps extends ViewProps {
  camera: Camera;
  /** The part of the sheet that the layer covers, in fractions. */
  part?: Box;
  /** The size that its children are laid out at. */
  size?: Size;
}

/** A size that layout will not round. Any rounding would be magnified by the zoom. */
export function layoutSize({ width, height }: Size): Size {
  return {
    width: PixelRatio.roundToNearestPixel(Math.ceil(width)),
    height: PixelRatio.roundToNearestPixel(Math.ceil(height)),
  };
}

/** The transform that lays a view of this size, at its parent's top left, over the box. */
export function stretchOver(box: Box, size: Size): Pick<ViewStyle, 'transform'> {
  'worklet';
  return {
    transform: [
      { translateX: box.x + (box.width - size.width) / 2 },
      { translateY: box.y + (box.height - size.height) / 2 },
      { scaleX: box.width / size.width },
      { scaleY: box.height / size.height },
    ],
  };
}

/**
 * A view that stays stuck to the sheet. On a phone its layout and its transform change in
 * different frames, so a layer for another `part` needs another key.
 */
export function SheetLayer({
  camera: { stage, live },
  part = WHOLE_SHEET,
  size = stage.fit,
  style,
  ...viewProps
}: SheetLayerProps): ReactElement {
  const { width, height } = layoutSize(size);

  const following = useAnimatedStyle(() => {
    const sheet = sheetBox(stage, live.get());
    const box = {
      x: sheet.x + part.x * sheet.width,
      y: sheet.y + part.y * sheet.height,
      width: part.width * sheet.width,
      height: part.height * sheet.height,
    };
    return stretchOver(box, { width, height });
  });

  return (
    <Animated.View {...viewProps} style={[styles.layer, { width, height }, style, following]} />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none', ...MOVING_LAYER },
});

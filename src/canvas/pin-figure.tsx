import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewProps } from 'react-native';
import type { Pin } from '../domain/item';
import { pinMark } from '../domain/pin-mark';
import { HEADING_FONT, useTheme } from '../ui/theme';
import { SvgPicture } from './svg-picture';

const EDGE_WIDTH = 1.5;
const RING_WIDTH = 10;
const LABEL_HEIGHT = 18;

interface PinFigureProps extends ViewProps {
  pin: Pin;
  isRinged: boolean;
}

/** A pin's mark, with its tip on the spot that `left` and `top` give. */
export function PinFigure({ pin, isRinged, style, ...viewProps }: PinFigureProps): ReactElement {
  const { tape } = useTheme();
  const { path, colour, label, fontSize, labelY, width, height } = pinMark(pin);
  const bleed = isRinged ? RING_WIDTH / 2 : 1;
  const drawn = { width: width + 2 * bleed, height: height + 2 * bleed };
  const viewBox = `${-drawn.width / 2} ${-height - bleed} ${drawn.width} ${drawn.height}`;
  const xml = [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" stroke-linejoin="round">`,
    isRinged ? `<path d="${path}" stroke="${tape}" stroke-width="${RING_WIDTH}"/>` : '',
    `<path d="${path}" fill="${colour}" stroke="white" stroke-width="${EDGE_WIDTH}"/>`,
    '</svg>',
  ].join('');

  return (
    <View
      {...viewProps}
      style={[styles.figure, { width, height, marginLeft: -width / 2, marginTop: -height }, style]}
    >
      <SvgPicture xml={xml} {...drawn} margin={-bleed} />
      <Text
        allowFontScaling={false}
        style={[styles.label, { fontSize, marginTop: labelY - LABEL_HEIGHT / 2 }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute' },
  label: {
    // Every positioned element adds to a browser's work in each frame.
    position: 'static',
    color: 'white',
    fontFamily: HEADING_FONT,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
  },
});

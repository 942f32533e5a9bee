import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Pin } from '../domain/item';
import { pinMark } from '../domain/pin-mark';
import { HEADING_FONT, useTheme } from '../ui/theme';

const EDGE_WIDTH = 1.5;
const RING_WIDTH = 10;
const LABEL_HEIGHT = 18;

interface PinFigureProps extends ViewProps {
  pin: Pin;
  isRinged: boolean;
}

/** A pin's mark, with its tip on the spot that `left` and `top` give. */
export function PinFigure({ pin, isRinged, style, ...viewProps }: PinFigureProps): ReactElement {
  const { path, colour, label, fontSize, labelY, width, height } = pinMark(pin);
  const bleed = isRinged ? RING_WIDTH / 2 : 1;
  const drawn = { width: width + 2 * bleed, height: height + 2 * bleed };

  return (
    <View
      {...viewProps}
      style={[styles.figure, { width, height, marginLeft: -width / 2, marginTop: -height }, style]}
    >
      <Svg
        {...drawn}
        viewBox={`${-drawn.width / 2} ${-height - bleed} ${drawn.width} ${drawn.height}`}
        style={[styles.figure, { left: -bleed, top: -bleed }]}
      >
        {isRinged && <Ring path={path} />}
        <Path
          d={path}
          fill={colour}
          stroke="white"
          strokeWidth={EDGE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.label, { fontSize, top: height + labelY - LABEL_HEIGHT / 2 }]}
      >
        {label}
      </Text>
    </View>
  );
}

function Ring({ path }: { path: string }): ReactElement {
  const { tape } = useTheme();
  return (
    <Path d={path} fill="none" stroke={tape} strokeWidth={RING_WIDTH} strokeLinejoin="round" />
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute' },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    color: 'white',
    fontFamily: HEADING_FONT,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
  },
});

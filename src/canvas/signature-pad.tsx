import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { pathOfStroke, SIGNATURE_PAD, type Stroke } from '../domain/signature';
import { CORNER, useTheme } from '../ui/theme';
import { stopFlings } from './browser-input';

const { width, height, strokeWidth } = SIGNATURE_PAD;
const BASELINE = `M${width * 0.06} ${height * 0.78}H${width * 0.94}`;

/** Dark ink on white in either theme, as it will print. */
export function SignaturePicture({ path }: { path: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.paper, { borderColor: useTheme().edge }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={BASELINE} stroke="#C9CDD1" strokeWidth={2} />
        <Path
          d={path}
          fill="none"
          stroke="#14202A"
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface Props {
  path: string;
  /** Called as each stroke ends. */
  onChange(path: string): void;
}

export function SignaturePad({ path, onChange }: Props): ReactElement {
  const unitsPerPoint = useRef(1);
  const stroke = useRef<Stroke>([]);
  const [wetPath, setWetPath] = useState('');
  const pad = useRef<HostInstance>(null);
  useEffect(() => (pad.current ? stopFlings(pad.current) : undefined), []);

  function reach({ x, y }: { x: number; y: number }): void {
    stroke.current = [
      ...stroke.current,
      { x: x * unitsPerPoint.current, y: y * unitsPerPoint.current },
    ];
    setWetPath(pathOfStroke(stroke.current));
  }

  const gesture = usePanGesture({
    testID: 'signature-pad',
    runOnJS: true,
    // At once, so that the screen never takes a downward stroke for a scroll.
    minDistance: 0,
    maxPointers: 1,
    onBegin: reach,
    onUpdate: reach,
    onFinalize() {
      onChange(path + pathOfStroke(stroke.current));
      stroke.current = [];
      setWetPath('');
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={pad}
        accessible
        role="img"
        aria-label="Signature pad"
        onLayout={({ nativeEvent }) => (unitsPerPoint.current = width / nativeEvent.layout.width)}
      >
        <SignaturePicture path={path + wetPath} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: width / height,
    backgroundColor: 'white',
    borderWidth: 1,
    borderRadius: CORNER,
    pointerEvents: 'none',
  },
});

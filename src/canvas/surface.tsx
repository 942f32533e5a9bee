import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { zoomedAbout } from '../domain/viewport';
import { useTheme } from '../ui/theme';
import { takeBrowserInput } from './browser-input';
import { Crosshair } from './crosshair';
import type { Camera } from './use-camera';
import { useTouchGesture, type Tool } from './use-touch-gesture';

const WHEEL_REST_MS = 120;

interface SurfaceProps {
  /** What is on the sheet. */
  label: string;
  camera: Camera;
  tool: Tool;
  /** Layers, from the bottom up. */
  children: ReactNode;
}

/** The desk that a sheet lies on. It takes every touch, and moves the camera or feeds the tool. */
export function Surface({ label, camera, tool, children }: SurfaceProps): ReactElement {
  const theme = useTheme();
  const gesture = useTouchGesture(camera, tool);
  const view = useRef<HostInstance>(null);
  const { stage, live, glide, settle } = camera;

  useEffect(() => {
    if (!view.current) return;
    let resting: ReturnType<typeof setTimeout>;
    return takeBrowserInput(view.current, (at, factor) => {
      glide.set(null);
      live.set(zoomedAbout(stage, live.get(), at, factor));
      clearTimeout(resting);
      resting = setTimeout(() => settle(live.get()), WHEEL_REST_MS);
    });
  }, [stage, live, glide, settle]);

  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        ref={view}
        testID="canvas"
        onLayout={camera.onLayout}
        style={[styles.surface, { backgroundColor: theme.desk }]}
      >
        <View style={[StyleSheet.absoluteFill, !camera.isMeasured && styles.unmeasured]}>
          <Crosshair label={label} camera={camera} tool={tool} />
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});

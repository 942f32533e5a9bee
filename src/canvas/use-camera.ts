import { startTransition, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../domain/coordinates';
import { stageFor, type Insets, type Stage, type Viewport } from '../domain/viewport';

/** A viewport at two speeds, so that nothing renders while fingers move. */
export interface Camera {
  stage: Stage;
  /** Until this is true, `stage` is a guess from the window's size. */
  isMeasured: boolean;
  /** Follows the fingers, on the UI thread. */
  live: SharedValue<Viewport>;
  /** Where the last gesture ended. */
  settled: Viewport;
  settle(viewport: Viewport): void;
  jumpTo(viewport: Viewport): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function useCamera(shape: Size, insets: Insets, initial: Viewport): Camera {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const [settled, setSettled] = useState(initial);
  const live = useSharedValue(initial);

  const { width, height } = measured ?? window;
  const { top, bottom, left, right } = insets;
  const stage = useMemo(
    () =>
      stageFor(
        { width: shape.width, height: shape.height },
        { width, height },
        { top, bottom, left, right },
      ),
    [shape.width, shape.height, width, height, top, bottom, left, right],
  );

  const settle = useCallback((viewport: Viewport) => {
    // Redrawing a crowded plan gives way to the next gesture.
    startTransition(() => setSettled(viewport));
  }, []);

  const jumpTo = useCallback(
    (viewport: Viewport) => {
      live.set(viewport);
      setSettled(viewport);
    },
    [live],
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser gives a screen no size while another one covers it.
    if (layout.width > 0 && layout.height > 0) setMeasured(layout);
  }

  return { stage, isMeasured: measured !== undefined, live, settled, settle, jumpTo, onLayout };
}

import { startTransition, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ScreenPoint, Sheet, Size } from '../domain/coordinates';
import { stageFor, regrown, type Insets, type Stage, type Viewport } from '../domain/viewport';

interface Glide {
  from: Viewport;
  by: ScreenPoint;
}

/** A viewport at two speeds, so that nothing renders while fingers move. */
export interface Camera {
  stage: Stage;
  /** Until this is true, `stage` is a guess from the window's size. */
  isMeasured: boolean;
  /** Follows the fingers, on the UI thread. */
  live: SharedValue<Viewport>;
  /** The throw that `live` is following. Null stops it. */
  glide: SharedValue<Glide | null>;
  /** Where the last gesture ended. */
  settled: Viewport;
  settle(viewport: Viewport): void;
  jumpTo(viewport: Viewport): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function useCamera(sheet: Sheet, insets: Insets, initial: Viewport): Camera {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const [settled, setSettled] = useState(initial);
  const live = useSharedValue(initial);
  const glide = useSharedValue<Glide | null>(null);

  const { width, height } = measured ?? window;
  const { top, bottom, left, right } = insets;
  const stage = useMemo(
    () =>
      stageFor(
        { width: sheet.width, height: sheet.height },
        { width, height },
        { top, bottom, left, right },
      ),
    [sheet.width, sheet.height, width, height, top, bottom, left, right],
  );

  const settle = useCallback((viewport: Viewport) => {
    // Redrawing a crowded plan gives way to the next gesture.
    startTransition(() => setSettled(viewport));
  }, []);

  const jumpTo = useCallback(
    (viewport: Viewport) => {
      glide.set(null);
      live.set(viewport);
      setSettled(viewport);
    },
    [live, glide],
  );

  // A sketch's sheet grows and shrinks, and the drawing must stay still on screen when it does.
  const shown = useRef({ stage, sheet });
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = { stage, sheet };
    if (before.sheet.width === sheet.width && before.sheet.height === sheet.height) return;
    jumpTo(regrown(live.get(), before, shown.current));
  }, [stage, sheet, live, jumpTo]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser gives a screen no size while another one covers it.
    if (layout.width > 0 && layout.height > 0) setMeasured(layout);
  }

  return {
    stage,
    isMeasured: measured !== undefined,
    live,
    glide,
    settled,
    settle,
    jumpTo,
    onLayout,
  };
}

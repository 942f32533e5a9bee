import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

interface Spot {
  x: number;
  y: number;
}

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** Lets callbacks cross from the gesture to React, and animated styles catch up. */
export async function nextFrames(): Promise<void> {
  await act(() => new Promise((done) => setTimeout(done, 50)));
}

/** Jest has no layout, so the canvas stays hidden until it is told its size. */
export async function layOutCanvas(size = { width: 390, height: 844 }): Promise<void> {
  await fireEvent(await screen.findByTestId('canvas'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
  await nextFrames();
}

/**
 * Sends the event that iOS and Android send, in which `fingers` includes those that are lifting.
 * Gesture handler's own `fireGestureHandler` sends only state changes, never raw touches.
 */
export async function touch(
  type: keyof typeof TOUCH_EVENT_TYPES,
  fingers: Spot[],
  changed = fingers,
): Promise<void> {
  const { handlerTag, detectorCallbacks } = getByGestureTestId('canvas-touches') as any;
  const touches = (spots: Spot[]) => spots.map((spot) => ({ ...spot, id: fingers.indexOf(spot) }));
  await act(() =>
    detectorCallbacks.jsEventHandler({
      handlerTag,
      state: State.BEGAN,
      eventType: TOUCH_EVENT_TYPES[type],
      pointerType: PointerType.TOUCH,
      allTouches: touches(fingers),
      changedTouches: touches(changed),
      numberOfTouches: fingers.length - (type === 'up' ? changed.length : 0),
    }),
  );
  await nextFrames();
}

export async function tapAt(spot: Spot): Promise<void> {
  await touch('down', [spot]);
  await touch('up', [spot]);
}

/** Where a fraction of the sheet is on the canvas, read from the sheet's own view. */
export function sheetPoint(fraction: Spot): Spot {
  const { width, height, transform } = getAnimatedStyle(screen.getByTestId('plan-sheet')) as any;
  const { translateX, translateY, scaleX, scaleY } = Object.assign({}, ...transform);
  return {
    x: translateX + width * (0.5 + (fraction.x - 0.5) * scaleX),
    y: translateY + height * (0.5 + (fraction.y - 0.5) * scaleY),
  };
}

export async function tapPlan(fraction: Spot): Promise<void> {
  await layOutCanvas();
  await tapAt(sheetPoint(fraction));
}

import { Platform } from 'react-native';
import {
  GestureStateManager,
  PointerType,
  State,
  useManualGesture,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { point, type ScreenPoint } from '../domain/coordinates';
import { dragged, gripOf, type Grip, type Viewport } from '../domain/viewport';
import type { Camera } from './use-camera';

/** How far a finger may wander and still be tapping. */
const TAP_SLOP = 8;

/** iOS leaves the gesture running. Android is already ending it, and must not end it twice. */
const OUTLIVES_CANCELLED_TOUCHES = Platform.OS === 'ios';

export type PointerPhase = 'down' | 'move' | 'up' | 'cancel';

/** What one finger does, other than pan. */
export interface Tool {
  /** Every `down` ends in one `up`, or in one `cancel` when a pan or a second finger takes over. */
  onPointer(phase: PointerPhase, at: ScreenPoint): void;
  /** While true, one finger does not pan, and its moves go to the tool. */
  holdsPointer?: SharedValue<boolean>;
}

/** `pointing` is one finger that belongs to the tool. `moving` lasts until every finger lifts. */
type Hand = { state: 'idle' } | { state: 'pointing' | 'moving'; grip: Grip; viewport: Viewport };

function gripFrom(touches: GestureTouchEvent['allTouches']): Grip {
  'worklet';
  return gripOf(touches.map(({ x, y }) => point<ScreenPoint>(x, y)));
}

/**
 * Reads raw touches, because separate pan and pinch recognisers each swallow some movement before
 * they start, and report a jump when a finger lands or lifts.
 */
export function useTouchGesture(
  { stage, live, settle }: Camera,
  { onPointer, holdsPointer }: Tool,
): ManualGesture {
  const hand = useSharedValue<Hand>({ state: 'idle' });

  function cancelPointer(): void {
    'worklet';
    const held = hand.get();
    if (held.state === 'pointing') scheduleOnRN(onPointer, 'cancel', held.grip.at);
  }

  function letGo(): void {
    'worklet';
    if (hand.get().state === 'moving') scheduleOnRN(settle, live.get());
    hand.set({ state: 'idle' });
  }

  return useManualGesture({
    testID: 'canvas-touches',

    onTouchesDown: ({ allTouches, pointerType }) => {
      'worklet';
      // In a browser, Enter on a focused pin also arrives as a touch.
      if (pointerType === PointerType.KEY) return;

      const grip = gripFrom(allTouches);
      const isAlone = allTouches.length === 1;
      cancelPointer();
      hand.set({ state: isAlone ? 'pointing' : 'moving', grip, viewport: live.get() });
      if (isAlone) scheduleOnRN(onPointer, 'down', grip.at);
    },

    onTouchesMove: ({ allTouches, handlerTag, state }) => {
      'worklet';
      const held = hand.get();
      if (held.state === 'idle') return;
      if (state === State.BEGAN) GestureStateManager.activate(handlerTag);

      const grip = gripFrom(allTouches);
      if (held.state === 'pointing') {
        if (holdsPointer?.get()) {
          scheduleOnRN(onPointer, 'move', grip.at);
          return;
        }
        if (Math.hypot(grip.at.x - held.grip.at.x, grip.at.y - held.grip.at.y) <= TAP_SLOP) return;
        cancelPointer();
        hand.set({ ...held, state: 'moving' });
      }
      live.set(dragged(stage, held.viewport, held.grip, grip));
    },

    onTouchesUp: ({ allTouches, changedTouches, handlerTag }) => {
      'worklet';
      // On every platform, `allTouches` still lists the fingers that have just lifted.
      const left = allTouches.filter(({ id }) => !changedTouches.some((up) => up.id === id));
      if (left.length > 0) {
        hand.set({ state: 'moving', grip: gripFrom(left), viewport: live.get() });
        return;
      }
      if (hand.get().state === 'pointing') {
        scheduleOnRN(onPointer, 'up', gripFrom(changedTouches).at);
      }
      letGo();
      GestureStateManager.deactivate(handlerTag);
    },

    onTouchesCancel: ({ handlerTag }) => {
      'worklet';
      if (hand.get().state === 'idle') return;
      cancelPointer();
      letGo();
      if (OUTLIVES_CANCELLED_TOUCHES) GestureStateManager.fail(handlerTag);
    },
  });
}

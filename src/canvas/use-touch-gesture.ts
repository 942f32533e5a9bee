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
import { extended, type Trail } from './fling';
import type { Camera } from './use-camera';
import { useFling } from './use-fling';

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
  /** Its drags follow the sheet, so one can go on while the sheet is panned. */
  draws?: boolean;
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
export function useTouchGesture(camera: Camera, { onPointer, holdsPointer }: Tool): ManualGesture {
  const { stage, live, glide, settle } = camera;
  const fling = useFling(camera);
  const trail = useSharedValue<Trail>([]);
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
      // A finger that stops a glide is not tapping.
      const isPointing = allTouches.length === 1 && !glide.get();
      glide.set(null);
      trail.set([]);
      cancelPointer();
      hand.set({ state: isPointing ? 'pointing' : 'moving', grip, viewport: live.get() });
      if (isPointing) scheduleOnRN(onPointer, 'down', grip.at);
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
      if (allTouches.length === 1) trail.set(extended(trail.get(), grip.at, Date.now()));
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
      if (fling(trail.get())) hand.set({ state: 'idle' });
      else letGo();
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

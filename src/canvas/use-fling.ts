import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { point, type ScreenPoint } from '../domain/coordinates';
import { dragged, FIT, gripOf } from '../domain/viewport';
import { GLIDE_MS, throwOf, type Trail } from './fling';
import type { Camera } from './use-camera';

/** Gives a worklet for a finger that lifts, which says whether it has set the sheet gliding. */
export function useFling({ stage, live, glide, settle }: Camera): (trail: Trail) => boolean {
  const progress = useSharedValue(0);
  const mayGlide = !useReducedMotion();

  useAnimatedReaction(
    () => progress.get(),
    (share) => {
      const gliding = glide.get();
      if (!gliding) return;
      const moved = point<ScreenPoint>(gliding.by.x * share, gliding.by.y * share);
      const viewport = dragged(stage, gliding.from, gripOf([point(0, 0)]), gripOf([moved]));
      live.set(viewport);
      if (share < 1) return;
      glide.set(null);
      scheduleOnRN(settle, viewport);
    },
  );

  return (trail) => {
    'worklet';
    const by = throwOf(trail, Date.now());
    // A sheet that is all in view would only be thrown out of it.
    if (!by || !mayGlide || live.get().zoom <= FIT.zoom) return false;
    progress.set(0);
    glide.set({ from: live.get(), by });
    progress.set(withTiming(1, { duration: GLIDE_MS, easing: Easing.out(Easing.cubic) }));
    return true;
  };
}

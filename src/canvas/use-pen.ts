import { useSharedValue } from 'react-native-reanimated';
import { point, type PlanPoint, type ScreenPoint, type Sheet } from '../domain/coordinates';
import { sheetBox } from '../domain/viewport';
import type { Camera } from './use-camera';
import type { PointerPhase, Tool } from './use-touch-gesture';

/** One finger, in plan units. It may be off the sheet. */
export interface Pen {
  /** Gives false to let this finger pan. */
  down(at: PlanPoint, unitsPerPoint: number): boolean;
  move(at: PlanPoint): void;
  up(at: PlanPoint): void;
  cancel(): void;
}

export function usePen(
  { stage, live }: Camera,
  sheet: Sheet,
  pen: Pen | undefined,
): Tool | undefined {
  const holdsPointer = useSharedValue(true);

  function onPointer(phase: PointerPhase, { x, y }: ScreenPoint): void {
    if (!pen) return;
    const box = sheetBox(stage, live.get());
    const unitsPerPoint = sheet.width / box.width;
    const at = point<PlanPoint>(
      sheet.x + (x - box.x) * unitsPerPoint,
      sheet.y + (y - box.y) * unitsPerPoint,
    );
    // Held between touches, so that a quick stroke cannot pan before its `down` has been answered.
    if (phase === 'up' || phase === 'cancel') holdsPointer.set(true);
    if (phase === 'down') holdsPointer.set(pen.down(at, unitsPerPoint));
    else pen[phase](at);
  }

  return pen && { onPointer, holdsPointer, draws: true };
}

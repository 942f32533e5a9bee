import { useEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { fractionIn, point, pointIn, type Fraction, type ScreenPoint } from '../domain/coordinates';
import { holds } from '../domain/geometry';
import type { Pin } from '../domain/item';
import { sheetBox } from '../domain/viewport';
import { type Cluster, type Markers } from './pin-clusters';
import { clusterAt, pinsUnder, pinAt } from './pin-hit';
import type { Camera } from './use-camera';
import type { PointerPhase, Tool } from './use-touch-gesture';

const LONG_PRESS_MS = 350;
/** A lifted pin that travels less than this was a slow tap, from a hand that is never still. */
const TREMOR = 4;

export interface LiftedPin {
  pin: Pin;
  at: SharedValue<Fraction>;
}

interface PinActions {
  onTap(at: Fraction): void;
  onPinPress(itemIds: string[]): void;
  onClusterPress(cluster: Cluster): void;
  onPinLift(): void;
  onPinDrop(itemId: string, at: Fraction): void;
}

interface Press {
  start: ScreenPoint;
  pin: Pin | undefined;
  cluster: Cluster | undefined;
  hasMoved: boolean;
  lifting?: ReturnType<typeof setTimeout>;
}

/** A tap places or opens a pin, and a long press picks one up. */
export function usePinTool(
  { stage, live }: Camera,
  { pins, clusters }: Markers,
  { onTap, onPinPress, onClusterPress, onPinLift, onPinDrop }: PinActions,
): Tool & { lifted: LiftedPin | undefined } {
  const press = useRef<Press>(undefined);
  const [liftedPin, setLiftedPin] = useState<Pin>();
  const liftedAt = useSharedValue(point<Fraction>(0, 0));
  const holdsPointer = useSharedValue(false);

  useEffect(() => () => clearTimeout(press.current?.lifting), []);

  function lift(pin: Pin): void {
    liftedAt.set(pin.at);
    holdsPointer.set(true);
    setLiftedPin(pin);
    onPinLift();
  }

  function release(): void {
    clearTimeout(press.current?.lifting);
    press.current = undefined;
    holdsPointer.set(false);
    setLiftedPin(undefined);
  }

  function onPointer(phase: PointerPhase, at: ScreenPoint): void {
    const sheet = sheetBox(stage, live.get());

    if (phase === 'down') {
      const cluster = clusterAt(clusters, sheet, at);
      const pin = cluster ? undefined : pinAt(pins, sheet, at);
      const lifting = pin && setTimeout(() => lift(pin), LONG_PRESS_MS);
      press.current = { start: at, pin, cluster, hasMoved: false, lifting };
      return;
    }

    if (!press.current) return;
    const { start, pin, cluster, hasMoved } = press.current;
    const carried = ({ at: from }: Pin): Fraction => {
      const tip = pointIn<ScreenPoint>(sheet, from);
      return fractionIn(sheet, point<ScreenPoint>(tip.x + at.x - start.x, tip.y + at.y - start.y));
    };

    if (phase === 'move') {
      if (Math.hypot(at.x - start.x, at.y - start.y) > TREMOR) press.current.hasMoved = true;
      if (pin) liftedAt.set(carried(pin));
      return;
    }

    release();
    if (phase === 'cancel') return;
    if (pin && hasMoved) onPinDrop(pin.itemId, carried(pin));
    else if (pin) onPinPress(pinsUnder(pins, sheet, pin).map(({ itemId }) => itemId));
    else if (cluster) onClusterPress(cluster);
    else if (holds(sheet, start)) onTap(fractionIn(sheet, start));
  }

  return { onPointer, holdsPointer, lifted: liftedPin && { pin: liftedPin, at: liftedAt } };
}

import { pointIn, type Box, type ScreenPoint } from '../domain/coordinates';
import type { Pin } from '../domain/item';
import { PIN_HEIGHT } from '../domain/pin-mark';
import type { Cluster } from './pin-clusters';

/** Half the side of the square, round the middle of a pin, in which a touch counts. */
const REACH = 24;
const OVERLAP = 16;

/** The nearest pin within reach. Of pins on one spot it is the last, which is painted on top. */
export function pinAt(pins: readonly Pin[], sheetBox: Box, touch: ScreenPoint): Pin | undefined {
  let nearest: Pin | undefined;
  let nearestDistance = Infinity;

  for (const pin of pins) {
    const tip = pointIn<ScreenPoint>(sheetBox, pin.at);
    const across = Math.abs(touch.x - tip.x);
    const down = Math.abs(touch.y - (tip.y - PIN_HEIGHT / 2));
    const distance = Math.hypot(across, down);
    if (across <= REACH && down <= REACH && distance <= nearestDistance) {
      nearest = pin;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** The pin and those that cover more than a third of its head, or that it covers. */
export function pinsUnder(pins: readonly Pin[], sheetBox: Box, { at }: Pin): Pin[] {
  return pins.filter(
    (other) =>
      Math.abs(other.at.x - at.x) * sheetBox.width < OVERLAP &&
      Math.abs(other.at.y - at.y) * sheetBox.height < OVERLAP,
  );
}

export function clusterAt(
  clusters: readonly Cluster[],
  sheetBox: Box,
  touch: ScreenPoint,
): Cluster | undefined {
  return clusters.find(({ at }) => {
    const middle = pointIn<ScreenPoint>(sheetBox, at);
    return Math.hypot(touch.x - middle.x, touch.y - middle.y) <= REACH;
  });
}

import type { PlanPoint } from './coordinates';
import { shifted } from './geometry';
import { METRES_PER } from './length';
import { EMPTY_SCENE, labelWidth, outlinePath, type Scene } from './scene';
import type { Lettering } from './sketch-labels';

const COLOUR = '#14202A';

/** A bar of a round length, at most `maxPoints` long, that starts at `at`. None without a scale. */
export function scaleBar(at: PlanPoint, maxPoints: number, lettering: Lettering): Scene {
  const { unitsPerPoint, textSize: size, metresPerUnit, units } = lettering;
  if (metresPerUnit === null) return EMPTY_SCENE;
  const most = (maxPoints * unitsPerPoint * metresPerUnit) / METRES_PER[units];
  const power = 10 ** Math.floor(Math.log10(most));
  const blocks = [5, 2, 1].find((count) => count * power <= most) ?? 1;
  const block = (power * METRES_PER[units]) / metresPerUnit;
  const half = size * 0.25 * unitsPerPoint;
  const outline = (from: number, to: number): string =>
    outlinePath([
      shifted(at, from * block, -half),
      shifted(at, to * block, -half),
      shifted(at, to * block, half),
      shifted(at, from * block, half),
    ]);

  const text = `${Number((blocks * power).toPrecision(1))} ${units}`;
  const textOffset = blocks * block + (labelWidth({ text, size }) / 2 + 3) * unitsPerPoint;
  const filled = [0, 2, 4]
    .filter((index) => index < blocks)
    .map((index) => outline(index, index + 1));
  return {
    paths: [
      { path: filled.join(''), colour: COLOUR },
      { path: outline(0, blocks), colour: COLOUR, strokeWidth: 0.6 * unitsPerPoint },
    ],
    labels: [{ text, at: shifted(at, textOffset, 0), size, angle: 0, colour: COLOUR }],
  };
}

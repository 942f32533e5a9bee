import { distance, measureFrom, middleOf, pointAlong, shifted, type Segment } from './geometry';
import { showArea, showLength } from './length';
import { labelWidth, type SceneLabel } from './scene';
import type { Units } from './settings';
import { boxOf, endsOf, wallsOf, type Shape } from './shape';

export interface Lettering {
  /** Plan units in one point of the screen or the page. */
  unitsPerPoint: number;
  /** The size of a length, in points. Names are a little larger. */
  textSize: number;
  metresPerUnit: number | null;
  units: Units;
}

const FAINT = '#55616B';
const NAME_SCALE = 1.2;
/** In a small room, words shrink to this share of their size before they are left out. */
const MOST_SHRINKING = 0.6;

/** Along the wall and upright, on the side that `towards` is on. None if it would not fit. */
function lengthLabel(
  wall: Segment,
  towards: 1 | -1,
  thickness: number,
  lettering: Lettering,
): SceneLabel[] {
  const { unitsPerPoint, textSize: size, metresPerUnit, units } = lettering;
  if (metresPerUnit === null) return [];
  const length = distance(...wall);
  const text = showLength(length * metresPerUnit, units);
  if (labelWidth({ text, size }) * unitsPerPoint > length) return [];

  const degrees = (Math.atan2(wall[1].y - wall[0].y, wall[1].x - wall[0].x) * 180) / Math.PI;
  const at = pointAlong(wall, length / 2, towards * (thickness / 2 + 0.8 * size * unitsPerPoint));
  return [{ text, at, size, angle: ((degrees + 450) % 180) - 90, colour: FAINT }];
}

/** How far the middle of a wall is from the nearest door in it. */
function clearance(wall: Segment, openings: readonly Shape[]): number {
  const gaps = openings
    .filter(({ kind }) => kind === 'door')
    .map((door) => distance(middleOf(wall), middleOf(endsOf(door))));
  return Math.min(distance(...wall) / 2, ...gaps);
}

function roomLabels(
  room: Shape,
  openings: readonly Shape[],
  lettering: Lettering,
  colour: string,
): SceneLabel[] {
  const { unitsPerPoint, textSize: size, metresPerUnit, units } = lettering;
  const { width, height } = boxOf(room);
  const [across, down] = [width / unitsPerPoint, height / unitsPerPoint];
  const middle = middleOf(endsOf(room));

  const walls = wallsOf(room);
  const lengths = [0, 1].flatMap((side) => {
    const pair = [walls[side]!, walls[side + 2]!].sort(
      (a, b) => a[0].x - b[0].x + a[1].x - b[1].x || a[0].y - b[0].y,
    );
    const wall =
      clearance(pair[1]!, openings) > clearance(pair[0]!, openings) + 1e-6 ? pair[1]! : pair[0]!;
    return lengthLabel(
      wall,
      measureFrom(wall, middle).aside > 0 ? 1 : -1,
      room.strokeWidth,
      lettering,
    );
  });

  const fitted = (
    text: string | null | 0,
    largest: number,
    room: number,
  ): { text: string; size: number } | null => {
    const fit = text && Math.min(largest, room / labelWidth({ text, size: 1 }));
    return text && fit && fit >= largest * MOST_SHRINKING ? { text, size: fit } : null;
  };
  // Between the lengths if it can be, best with a gap, and otherwise in place of the upright one.
  const between = across - size * 3.2;
  const nameIn = (width: number): ReturnType<typeof fitted> =>
    fitted(room.text, size * NAME_SCALE, width);
  const nameBetween = nameIn(between - size) ?? nameIn(between);
  const name = down > size * 1.6 && (nameBetween ?? nameIn(across * 0.85));
  const area =
    down > size * 6 &&
    fitted(metresPerUnit && showArea(width * height * metresPerUnit ** 2, units), size, between);

  const lines = [
    name && { ...name, colour, bold: true },
    area && { ...area, colour: FAINT },
  ].filter((line) => !!line);
  const centred = lines.map((line, index) => ({
    ...line,
    angle: 0,
    at: shifted(middle, 0, (index - (lines.length - 1) / 2) * size * 1.35 * unitsPerPoint),
  }));
  const clear = lengths.filter(({ angle }) =>
    angle === 0 ? down > size * (name ? 4.4 : 2) : across > size * 2 && (!name || nameBetween),
  );
  return [...clear, ...centred];
}

export function labelsOf(
  shape: Shape,
  openings: readonly Shape[],
  lettering: Lettering,
  colour: string,
): SceneLabel[] {
  const ends = endsOf(shape);
  switch (shape.kind) {
    case 'line':
      return lengthLabel(ends, -1, shape.strokeWidth, lettering);
    case 'rect':
      return roomLabels(shape, openings, lettering, colour);
    case 'text':
      return [
        {
          text: shape.text ?? '',
          at: ends[0],
          size: lettering.textSize * NAME_SCALE,
          angle: 0,
          colour,
          bold: true,
        },
      ];
    default:
      return [];
  }
}

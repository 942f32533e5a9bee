import type { Box } from '../../src/domain/coordinates';

/** Lengths are in metres, with y upwards. */
export const BUILDING = { x: 0, y: 0, width: 17, height: 11 };
export const WALL_STYLES = ['line', 'heavy', 'hollow', 'hairlines', 'solid', 'grey'] as const;

export interface FloorStyle {
  walls: (typeof WALL_STYLES)[number];
  pointsPerMetre: number;
  hasSwings: boolean;
}

type Line = [x1: number, y1: number, x2: number, y2: number];

const DOOR = 0.85;
export const numbers = (...values: number[]) => values.map((value) => value.toFixed(4)).join(' ');
const path = ([x1, y1, x2, y2]: Line) => `${numbers(x1, y1)} m ${numbers(x2, y2)} l`;
const rectangle = (...box: Line) => `${numbers(...box)} re`;

/** Rooms side by side, parted by walls that each have a doorway. */
export function divide(box: Box, count: number, random: () => number) {
  if (count === 1) return { rooms: [box], walls: [] as Line[], swings: [] as string[] };
  const { x, y, width, height } = box;
  const half = Math.floor(count / 2);
  const share = half / count + (random() - 0.5) * 0.3;
  const isUpright = width > height;
  const cut = (isUpright ? width : height) * share;
  const [near, far] = isUpright
    ? [{ width: cut }, { x: x + cut, width: width - cut }]
    : [{ height: cut }, { y: y + cut, height: height - cut }];
  const at = (along: number, aside = 0): [number, number] =>
    isUpright ? [x + cut + aside, y + along] : [x + along, y + cut + aside];
  const length = isUpright ? height : width;
  const door = 0.2 + random() * (length - DOOR - 0.4);
  const arc = [at(door + 0.55 * DOOR, DOOR), at(door + DOOR, 0.55 * DOOR), at(door + DOOR)];
  const [a, b] = [
    divide({ ...box, ...near }, half, random),
    divide({ ...box, ...far }, count - half, random),
  ];
  return {
    rooms: [...a.rooms, ...b.rooms],
    walls: [[...at(0), ...at(door)], [...at(door + DOOR), ...at(length)], ...a.walls, ...b.walls],
    swings: [
      `${path([...at(door), ...at(door, DOOR)])} ${numbers(...arc.flat())} c S`,
      ...a.swings,
      ...b.swings,
    ],
  };
}

function furnish({ x, y, width, height }: Box, random: () => number): string {
  const every = (step: number, length: number) =>
    Array.from({ length: Math.floor(length / step) }, (_, index) => (index + 1) * step);
  const rows = (step: number) =>
    every(step, height).map((up) => path([x, y + up, x + width, y + up]));
  const columns = every(0.3, width).map((along) => path([x + along, y, x + along, y + height]));
  const choices = [
    `q 0.6 G ${[...rows(0.3), ...columns].join(' ')} S Q`,
    `q 0.7 G ${rows(0.12).join(' ')} S Q`,
    `q 0.8 0.9 1 rg ${rectangle(x, y, width, height)} f Q`,
    `${rectangle(x + 0.5, y + 0.1, 1.4, 1.9)} ${rectangle(x + 0.6, y + 0.2, 1.2, 0.4)} S`,
    `${rectangle(x, y, 0.65, height)} ${rectangle(x + 0.15, y + 1, 0.4, 0.7)} S`,
    `${rectangle(x + width - 1, y + 0.3, 0.85, 1.7)} ${rectangle(x + width - 0.9, y + 0.4, 0.65, 1.5)} S`,
    '',
  ];
  return choices[Math.floor(random() * choices.length)];
}

/** PDF operators for furnished rooms, their walls, grid lines and a dimension line. */
export function drawFloor(
  { rooms, walls, swings }: ReturnType<typeof divide>,
  style: FloorStyle,
  random: () => number,
): string {
  const { width, height } = BUILDING;
  const pen = (points: number) => points / style.pointsPerMetre;
  const stroke = (grey: number, inner: number, outer = inner) =>
    `${grey} G ${numbers(inner)} w ${walls.map(path).join(' ')} S ${numbers(outer)} w ${rectangle(0, 0, width, height)} S`;
  const outlined = (grey: number, points: number) =>
    `${stroke(0, 0.11 + pen(points), 0.26 + pen(points))} ${stroke(grey, 0.11 - pen(points), 0.26 - pen(points))}`;
  return [
    `${numbers(pen(0.25))} w`,
    ...rooms.map((room) => furnish(room, random)),
    ...(style.hasSwings ? swings : []),
    `${path([0, -1, width, -1])} ${path([-1.5, height * 0.37, width + 1.5, height * 0.37])} S`,
    `q [0.8 0.15 0.15 0.15] 0 d ${[4, 9, 14].map((x) => path([x, -1.5, x, height + 1.5])).join(' ')} S Q`,
    '2 J',
    {
      line: stroke(0, pen(1)),
      heavy: stroke(0, pen(2.5)),
      hollow: outlined(1, 0.8),
      hairlines: outlined(1, 0.5),
      solid: stroke(0, 0.11, 0.26),
      grey: outlined(0.65, 0.5),
    }[style.walls],
  ].join('\n');
}

import { z } from 'zod';
import { point, pointIn, type Box, type Fraction, type PlanPoint } from './coordinates';
import { distance, middleOf, pointAlong, type Segment } from './geometry';
import { linePath, spell, type Scene } from './scene';
import { limitedText } from './text';

const fraction = z.number().min(0).max(1);

export const captionSchema = limitedText(200);

/** What is drawn on a photo and written under it. The photo's files never hold it. */
export const markupSchema = z.object({
  marks: z.array(
    z.object({
      kind: z.enum(['arrow', 'circle', 'freehand']),
      /** Fractions of the photo: an arrow's tail and head, a circle's corners, or a finger's trail. */
      points: z.array(z.tuple([fraction, fraction])).min(2),
    }),
  ),
  caption: captionSchema,
});

export type Markup = z.infer<typeof markupSchema>;
export type PhotoMark = Markup['marks'][number];

export const NO_MARKUP: Markup = { marks: [], caption: '' };

const LONG_SIDE = 1000;
const STROKE = 10;
const HEAD = 60;
const CIRCLE_STEPS = 48;

/** The units that marks are painted in, so that they look the same at any resolution. */
export function photoSheet({
  widthPx: width,
  heightPx: height,
}: {
  widthPx: number;
  heightPx: number;
}): Box {
  const scale = LONG_SIDE / Math.max(width, height);
  return { x: 0, y: 0, width: width * scale, height: height * scale };
}

/** The points that a mark's line passes through, without an arrow's head. */
export function trailOf({ kind, points }: PhotoMark, sheet: Box): PlanPoint[] {
  const spots = points.map(([x, y]) => pointIn<PlanPoint>(sheet, point<Fraction>(x, y)));
  if (kind !== 'circle') return spots;
  const [from, to] = [spots[0]!, spots[1]!];
  const middle = middleOf([from, to]);
  return Array.from({ length: CIRCLE_STEPS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / CIRCLE_STEPS;
    return point(
      middle.x + (to.x - middle.x) * Math.cos(angle),
      middle.y + (to.y - middle.y) * Math.sin(angle),
    );
  });
}

function headPath(shaft: Segment): string {
  const length = distance(...shaft);
  const size = Math.min(HEAD, length / 2);
  return [-0.6, 0.6]
    .map((side) => linePath([shaft[1], pointAlong(shaft, length - size, side * size)]))
    .join('');
}

/** Red on a white edge, which shows on any surface and in grey. */
export function markupScene(marks: readonly PhotoMark[], sheet: Box): Scene {
  const path = marks
    .map((mark) => {
      const trail = trailOf(mark, sheet);
      const head = mark.kind === 'arrow' ? headPath([trail[0]!, trail[1]!]) : '';
      return `M${trail.map(spell).join('L')}${head}`;
    })
    .join('');
  const paths = [
    { path, colour: '#FFFFFF', strokeWidth: STROKE * 1.9, isRound: true },
    { path, colour: '#D81E12', strokeWidth: STROKE, isRound: true },
  ];
  return { paths: path ? paths : [], labels: [] };
}

import { point, pointIn, type Box, type PlanPoint } from '../../domain/coordinates';
import type { Item, Placement } from '../../domain/item';
import type { Plan } from '../../domain/plan';
import { scaleBar } from '../../domain/scale-bar';
import type { Scene } from '../../domain/scene';
import { sceneOf, sceneView, type SceneView } from '../../domain/sketch-scene';
import { text, type Mark } from './marks';
import type { Setting } from './setting';

/** A part of a plan, and the box on the page that shows it. */
export interface Window {
  plan: Plan;
  region: Box;
  box: Box;
}

export type PinnedItem = Item & { placement: Placement };

export const spotOf = (plan: Plan, item: PinnedItem): PlanPoint =>
  pointIn(plan.sheet, item.placement.at);

const TEXT_SIZE = 8.5;
export const SCALE_BAR_HEIGHT = 14;

/** Where a spot of the plan lands on the page. */
export function onPage(
  { region, box }: Omit<Window, 'plan'>,
  at: Pick<PlanPoint, 'x' | 'y'>,
): { x: number; y: number } {
  const scale = box.width / region.width;
  return { x: box.x + (at.x - region.x) * scale, y: box.y + (at.y - region.y) * scale };
}

function viewOf(
  { content: { units } }: Setting,
  { plan, region, box }: Window,
  textSize = TEXT_SIZE,
): SceneView {
  return sceneView(plan, { region, unitsPerPoint: region.width / box.width, textSize, units });
}

export function sceneMarks(
  { type }: Setting,
  window: Omit<Window, 'plan'>,
  { paths, labels }: Scene,
): Mark[] {
  const origin = onPage(window, point(0, 0));
  const scale = window.box.width / window.region.width;
  return [
    ...paths.map(({ path, colour, strokeWidth, isRound }): Mark => {
      const paint = strokeWidth
        ? {
            stroke: {
              colour,
              width: strokeWidth,
              cap: isRound ? ('round' as const) : ('square' as const),
            },
          }
        : { fill: colour };
      return { kind: 'shape', ...origin, scale, path, ...paint };
    }),
    ...labels.map(({ text: words, at, size, angle, colour, bold }): Mark => {
      const line = type.line(words, {
        weight: bold ? 'bold' : 'regular',
        size,
        leading: 0,
        colour,
      });
      const middle = onPage(window, at);
      const { x, y } = text(line, -line.width / 2, 0);
      const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
      return {
        kind: 'text',
        line,
        angle,
        x: middle.x + x * cos - y * sin,
        y: middle.y + x * sin + y * cos,
      };
    }),
  ];
}

/** An imported plan's own sheet, cut off at the edge of the box. */
export function sheetMarks(window: Window): Mark[] {
  const { plan, region, box } = window;
  if (plan.source === 'sketch') return [];
  const scale = box.width / region.width;
  const sheet: Mark = {
    kind: 'plan',
    plan,
    ...onPage(window, plan.sheet),
    width: plan.sheet.width * scale,
    height: plan.sheet.height * scale,
  };
  return region === plan.sheet
    ? [sheet]
    : [{ kind: 'clip', ...box }, sheet, { kind: 'unclip', y: 0 }];
}

/** What is drawn on the plan, as vectors, cut off at the edge of the box. */
export function drawnMarks(setting: Setting, window: Window, textSize?: number): Mark[] {
  const shapes = setting.content.shapes[window.plan.id] ?? [];
  const marks = sceneMarks(setting, window, sceneOf(shapes, viewOf(setting, window, textSize)));
  return marks.length > 0
    ? [{ kind: 'clip', ...window.box }, ...marks, { kind: 'unclip', y: 0 }]
    : [];
}

/** In the band that starts at `top`, near the right margin. None for a plan without a scale. */
export function scaleBarMarks(setting: Setting, window: Window, top: number): Mark[] {
  const view = viewOf(setting, window);
  const { body } = setting;
  const { region, box } = window;
  const start = point<PlanPoint>(
    region.x + (body.x + body.width - 130 - box.x) * view.unitsPerPoint,
    region.y + (top + SCALE_BAR_HEIGHT - 4 - box.y) * view.unitsPerPoint,
  );
  return sceneMarks(setting, window, scaleBar(start, 100, view));
}

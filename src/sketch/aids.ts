import { point, type Box, type PlanPoint } from '../domain/coordinates';
import { shifted } from '../domain/geometry';
import { STEPS } from '../domain/length';
import {
  EMPTY_SCENE,
  joinScenes,
  labelWidth,
  linePath,
  outlinePath,
  spell,
  type Scene,
} from '../domain/scene';
import { cornersOf, endsOf, type Shape } from '../domain/shape';
import { sceneOf, type SceneView } from '../domain/sketch-scene';
import type { EditorState } from './editor';
import { handlesOf, LABEL_SIZE } from './hit';

const TAPE = '#0A9BDB';
const GUIDE = '#D6409F';
/** In screen points. Closer grid lines would be a grey wash. */
const MIN_GRID_GAP = 5;

function circlePath(at: PlanPoint, radius: number): string {
  const half = (dx: number): string => `A${radius} ${radius} 0 0 1 ${spell(shifted(at, dx, 0))}`;
  return `M${spell(shifted(at, -radius, 0))}${half(radius)}${half(-radius)}Z`;
}

/** Every step of the grid, and more strongly every fourth, across the part of the sheet in view. */
export function gridScene(
  sheet: Box,
  { region, unitsPerPoint, metresPerUnit, units }: SceneView,
): Scene {
  if (!metresPerUnit) return EMPTY_SCENE;
  const [left, top] = [Math.max(sheet.x, region.x), Math.max(sheet.y, region.y)];
  const right = Math.min(sheet.x + sheet.width, region.x + region.width);
  const bottom = Math.min(sheet.y + sheet.height, region.y + region.height);

  const paths = [1, 4].flatMap((every) => {
    const step = (every * STEPS[units].grid) / metresPerUnit;
    if (step < MIN_GRID_GAP * unitsPerPoint) return [];
    let path = '';
    for (let x = Math.ceil(left / step) * step; x <= right; x += step)
      path += linePath([point(x, top), point(x, bottom)]);
    for (let y = Math.ceil(top / step) * step; y <= bottom; y += step)
      path += linePath([point(left, y), point(right, y)]);
    return {
      path,
      colour: every === 1 ? '#29B6F222' : '#29B6F244',
      strokeWidth: unitsPerPoint * 0.75,
    };
  });
  return { paths, labels: [] };
}

function selectionScene(shape: Shape, hasHandles: boolean, unit: number): Scene {
  const [at] = endsOf(shape);
  const half = (labelWidth({ text: shape.text ?? '', size: LABEL_SIZE }) / 2 + 4) * unit;
  const outline =
    shape.kind === 'text'
      ? cornersOf({
          ...shape,
          kind: 'rect',
          x1: at.x - half,
          y1: at.y - 12 * unit,
          x2: at.x + half,
          y2: at.y + 12 * unit,
        })
      : cornersOf(shape);
  const handles = hasHandles
    ? handlesOf(shape)
        .map((handle) => circlePath(handle, 7 * unit))
        .join('')
    : '';
  return {
    paths: [
      { path: outlinePath(outline), colour: TAPE, strokeWidth: 2.5 * unit },
      { path: handles, colour: 'white' },
      { path: handles, colour: TAPE, strokeWidth: 2.5 * unit },
    ],
    labels: [],
  };
}

/** What is in hand or selected, with its guides and handles. Only the screen shows it. */
export function aidsScene(
  { hand, selected, tool, scaleStart }: EditorState,
  view: SceneView,
): Scene {
  const unit = view.unitsPerPoint;
  if (hand.state !== 'dragging' || !hand.edit) {
    if (scaleStart)
      return {
        paths: [{ path: circlePath(scaleStart, 6 * unit), colour: GUIDE, strokeWidth: 2 * unit }],
        labels: [],
      };
    return selected ? selectionScene(selected, tool === 'select', unit) : EMPTY_SCENE;
  }

  const { put, guides = [] } = hand.edit;
  const marks = guides.map(([from]) => circlePath(from, 5 * unit)).join('');
  // Being measured, the line is thin, so that it hides nothing of the plan.
  const shapes = tool === 'scale' ? put.map((line) => ({ ...line, strokeWidth: 2 * unit })) : put;
  return joinScenes(sceneOf(shapes, { ...view, isOverlay: true }), {
    paths: [
      { path: guides.map(linePath).join(''), colour: GUIDE, strokeWidth: unit, dash: 4 * unit },
      { path: marks, colour: GUIDE, strokeWidth: 1.5 * unit },
    ],
    labels: [],
  });
}

import { useCallback, useMemo } from 'react';
import type { DrawScene } from '../../canvas/scene-layer';
import type { Box } from '../../domain/coordinates';
import type { Plan } from '../../domain/plan';
import { EMPTY_SCENE, joinScenes } from '../../domain/scene';
import type { Units } from '../../domain/settings';
import { sceneOf, sceneView, type SceneView } from '../../domain/sketch-scene';
import { aidsScene, gridScene } from '../../sketch/aids';
import type { EditorState } from '../../sketch/editor';

const TEXT_SIZE = 11;

/** Two layers, so that a moving finger repaints only what is in hand, however much is drawn. */
export function useSketchScenes(
  state: EditorState,
  { source }: Plan,
  units: Units,
  isSketching: boolean,
): { drawShapes: DrawScene; drawAids: DrawScene } {
  const { sketch, hand, hasGrid } = state;
  const { sheet, metresPerUnit } = sketch;
  const viewOf = useCallback(
    (region: Box, unitsPerPoint: number): SceneView =>
      sceneView({ source, metresPerUnit }, { region, unitsPerPoint, textSize: TEXT_SIZE, units }),
    [metresPerUnit, units, source],
  );

  const isChanging = hand.state === 'dragging' && state.tool === 'select';
  const idsInHand = (isChanging && hand.edit?.put.map(({ id }) => id).join()) || '';
  const resting = useMemo(() => {
    const inHand = idsInHand.split(',');
    return sketch.shapes.filter(({ id }) => !inHand.includes(id));
  }, [sketch.shapes, idsInHand]);
  const showsGrid = isSketching && hasGrid;

  return {
    drawShapes: useCallback(
      (...part) => {
        const view = viewOf(...part);
        const shapes = sceneOf(resting, view);
        // Over the floors, so that the grid shows inside rooms too.
        const floors = {
          paths: shapes.paths.filter(({ strokeWidth }) => !strokeWidth),
          labels: [],
        };
        const lines = { ...shapes, paths: shapes.paths.filter(({ strokeWidth }) => strokeWidth) };
        return showsGrid ? joinScenes(floors, gridScene(sheet, view), lines) : shapes;
      },
      [viewOf, resting, showsGrid, sheet],
    ),
    drawAids: (...part) => (isSketching ? aidsScene(state, viewOf(...part)) : EMPTY_SCENE),
  };
}

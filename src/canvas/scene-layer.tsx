import { useMemo, type ReactElement } from 'react';
import type { Box, Sheet } from '../domain/coordinates';
import type { Scene } from '../domain/scene';
import { sheetBox } from '../domain/viewport';
import { ScenePicture } from './scene-picture';
import { SheetLayer } from './sheet-layer';
import type { Camera } from './use-camera';

export type DrawScene = (region: Box, unitsPerPoint: number) => Scene;

interface Props {
  camera: Camera;
  sheet: Sheet;
  draw: DrawScene;
  /** How far past each edge of the screen to paint, as a share of it, for a pan to uncover. */
  spare: number;
}

/** Vectors for what is in view, painted again for the zoom each time the camera comes to rest. */
export function SceneLayer({ camera, sheet, draw, spare }: Props): ReactElement | null {
  const { stage, settled } = camera;

  const { part, size, region, unitsPerPoint } = useMemo(() => {
    const box = sheetBox(stage, settled);
    const size = { width: stage.width * (1 + 2 * spare), height: stage.height * (1 + 2 * spare) };
    const part = {
      x: (-spare * stage.width - box.x) / box.width,
      y: (-spare * stage.height - box.y) / box.height,
      width: size.width / box.width,
      height: size.height / box.height,
    };
    const region = {
      x: sheet.x + part.x * sheet.width,
      y: sheet.y + part.y * sheet.height,
      width: part.width * sheet.width,
      height: part.height * sheet.height,
    };
    return { part, size, region, unitsPerPoint: sheet.width / box.width };
  }, [stage, settled, sheet, spare]);
  const scene = useMemo(() => draw(region, unitsPerPoint), [draw, region, unitsPerPoint]);

  if (scene.paths.length + scene.labels.length === 0) return null;
  return (
    <SheetLayer
      key={Object.values(part).join()}
      aria-hidden
      camera={camera}
      part={part}
      size={size}
    >
      <ScenePicture scene={scene} region={region} unitsPerPoint={unitsPerPoint} />
    </SheetLayer>
  );
}

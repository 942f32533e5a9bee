import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside, point, type PlanPoint, type Size } from '../domain/coordinates';
import type { Plan } from '../domain/plan';
import { scaleBar } from '../domain/scale-bar';
import { joinScenes } from '../domain/scene';
import type { Units } from '../domain/settings';
import type { Shape } from '../domain/shape';
import { shownPart } from '../domain/sketch';
import { sceneOf, sceneView } from '../domain/sketch-scene';
import { ScenePicture } from './scene-picture';

const TEXT_SIZE = 6;

interface Props {
  plan: Plan;
  shapes: readonly Shape[];
  units: Units;
}

/** Fills its parent, and lines up with the plan's own picture if that is fitted there too. */
export function SketchThumbnail({ plan, shapes, units }: Props): ReactElement {
  const [size, setSize] = useState<Size>();

  const picture = useMemo(() => {
    if (!size) return null;
    const part = shownPart(plan, shapes, []);
    const box = fitInside(part, { x: 0, y: 0, ...size });
    const unitsPerPoint = part.width / box.width;
    const region = {
      x: part.x - box.x * unitsPerPoint,
      y: part.y - box.y * unitsPerPoint,
      width: size.width * unitsPerPoint,
      height: size.height * unitsPerPoint,
    };
    const view = sceneView(plan, { region, unitsPerPoint, textSize: TEXT_SIZE, units });
    const corner = point<PlanPoint>(
      region.x + 6 * unitsPerPoint,
      region.y + region.height - 6 * unitsPerPoint,
    );
    return {
      scene: joinScenes(sceneOf(shapes, view), scaleBar(corner, 32, view)),
      region,
      unitsPerPoint,
    };
  }, [plan, shapes, units, size]);

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {picture && <ScenePicture {...picture} />}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pointIn, type PlanPoint, type Size } from '../domain/coordinates';
import type { Pin } from '../domain/item';
import type { Plan } from '../domain/plan';
import type { Units } from '../domain/settings';
import type { Shape } from '../domain/shape';
import { shownPart } from '../domain/sketch';
import { sceneOf, sceneView } from '../domain/sketch-scene';
import { FullPicture } from './full-picture';
import { PinFigure } from './pin-figure';
import { ScenePicture } from './scene-picture';

/** How much of the plan's longer side is shown. A sketch has no margins or title block. */
const SHARE = { drawn: 0.5, imported: 0.2 };

interface Props {
  plan: Plan;
  shapes: readonly Shape[];
  units: Units;
  pictureUri: string | null;
  pin: Pin;
}

function Drawing({
  plan,
  shapes,
  units,
  pictureUri,
  pin,
  size,
}: Props & { size: Size }): ReactElement {
  const { sheet, source } = plan;
  const whole = shownPart(plan, shapes, []);
  const span =
    Math.max(whole.width, whole.height) * SHARE[source === 'sketch' ? 'drawn' : 'imported'];
  const unitsPerPoint = span / size.width;
  const tip = { left: size.width / 2, top: size.height * 0.6 };
  const spot = pointIn<PlanPoint>(sheet, pin.at);
  const region = {
    x: spot.x - tip.left * unitsPerPoint,
    y: spot.y - tip.top * unitsPerPoint,
    width: span,
    height: size.height * unitsPerPoint,
  };
  const picture = {
    left: (sheet.x - region.x) / unitsPerPoint,
    top: (sheet.y - region.y) / unitsPerPoint,
    width: sheet.width / unitsPerPoint,
    height: sheet.height / unitsPerPoint,
  };
  const scene = sceneOf(shapes, sceneView(plan, { region, unitsPerPoint, textSize: 8, units }));

  return (
    <>
      {pictureUri && (
        <View style={[styles.picture, picture]}>
          <FullPicture uri={pictureUri} />
        </View>
      )}
      <View style={StyleSheet.absoluteFill}>
        <ScenePicture scene={scene} region={region} unitsPerPoint={unitsPerPoint} />
      </View>
      <PinFigure pin={pin} isRinged={false} style={tip} />
    </>
  );
}

/** The plan round one pin, standing still. It fills its parent. */
export function PinCloseUp(props: Props): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <Drawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute' } });

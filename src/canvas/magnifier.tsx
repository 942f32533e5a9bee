import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { point, type PlanPoint, type Sheet } from '../domain/coordinates';
import { clamp, widened } from '../domain/geometry';
import { joinScenes, linePath } from '../domain/scene';
import { sheetBox } from '../domain/viewport';
import { FLOATING_SHADOW, useTheme } from '../ui/theme';
import { FullPicture } from './full-picture';
import type { DrawScene } from './scene-layer';
import { ScenePicture } from './scene-picture';
import { layoutSize, stretchOver } from './sheet-layer';
import type { Camera } from './use-camera';

const RADIUS = 56;
const POWER = 2.5;
/** From the spot to the lens's middle: clear of a thumb. */
const LIFT = 120;
/** The top of the screen has controls, and a status bar. */
const TOP_CLEARANCE = 170;

interface Props {
  camera: Camera;
  sheet: Sheet;
  pictureUri: string | null;
  scenes: DrawScene[];
  at: PlanPoint;
}

/** Shows, above the finger, what the finger hides. */
export function Magnifier({
  camera: { stage, settled },
  sheet,
  pictureUri,
  scenes,
  at,
}: Props): ReactElement {
  const theme = useTheme();
  const box = sheetBox(stage, settled);
  const pointsPerUnit = box.width / sheet.width;
  const spot = {
    x: box.x + (at.x - sheet.x) * pointsPerUnit,
    y: box.y + (at.y - sheet.y) * pointsPerUnit,
  };
  const fitsAbove = spot.y - LIFT > TOP_CLEARANCE;
  const aside = fitsAbove ? 0 : spot.x > stage.width / 2 ? -LIFT : LIFT;
  const translateX = clamp(spot.x + aside, RADIUS, stage.width - RADIUS) - RADIUS;
  const translateY = (fitsAbove ? spot.y - LIFT : Math.max(spot.y, TOP_CLEARANCE)) - RADIUS;

  const unit = 1 / (pointsPerUnit * POWER);
  const region = widened({ x: at.x, y: at.y, width: 0, height: 0 }, RADIUS * unit);
  const arm = (dx: number, dy: number): string =>
    linePath([point(at.x - dx, at.y - dy), point(at.x + dx, at.y + dy)]);
  const cross = {
    path: arm(12 * unit, 0) + arm(0, 12 * unit),
    colour: '#C8231A',
    strokeWidth: unit,
  };
  const scene = {
    ...joinScenes(...scenes.map((draw) => draw(region, unit)), { paths: [cross], labels: [] }),
    labels: [],
  };
  const picture = layoutSize(stage.fit);
  const pictureBox = {
    x: (sheet.x - region.x) / unit,
    y: (sheet.y - region.y) / unit,
    width: sheet.width / unit,
    height: sheet.height / unit,
  };

  return (
    <View
      aria-hidden
      testID="magnifier"
      style={[styles.lens, { transform: [{ translateX }, { translateY }] }]}
    >
      <View style={styles.glass}>
        {pictureUri !== null && (
          <View style={[styles.picture, picture, stretchOver(pictureBox, picture)]}>
            <FullPicture uri={pictureUri} />
          </View>
        )}
        <View style={StyleSheet.absoluteFill}>
          <ScenePicture scene={scene} region={region} unitsPerPoint={unit} />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: theme.tape }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  glass: { flex: 1, borderRadius: RADIUS, backgroundColor: 'white', overflow: 'hidden' },
  picture: { position: 'absolute' },
  rim: { borderWidth: 3, borderRadius: RADIUS },
});

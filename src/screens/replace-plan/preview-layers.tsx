import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullPicture } from '../../canvas/full-picture';
import { PinFigure } from '../../canvas/pin-figure';
import { SheetLayer } from '../../canvas/sheet-layer';
import type { Camera } from '../../canvas/use-camera';
import type { Alignment } from '../../domain/alignment';
import { fitInside, type Sheet } from '../../domain/coordinates';
import type { Pin } from '../../domain/item';
import { pinName } from '../../domain/pin-mark';
import type { Plan } from '../../domain/plan';
import { carriedPin, isStray } from '../../domain/revision';
import { FIT, isInView, sheetBox } from '../../domain/viewport';
import { useFileUri } from '../../queries/held';
import { usePlanPictures } from '../../queries/plans';

/** Every pin on its own spot, even if that is beside the sheet. None can be moved. */
export function CarriedPins({ camera, pins }: { camera: Camera; pins: Pin[] }): ReactElement {
  const { stage, settled } = camera;
  const size = sheetBox(stage, settled);
  return (
    <SheetLayer key={size.width} camera={camera} size={size}>
      {pins
        .filter(({ at }) => isInView(stage, settled, at, stage.width))
        .map((pin) => (
          <PinFigure
            key={pin.itemId}
            accessible
            role="img"
            aria-label={pinName(pin)}
            pin={pin}
            isRinged={isStray(pin.at)}
            style={{ left: `${pin.at.x * 100}%`, top: `${pin.at.y * 100}%` }}
          />
        ))}
    </SheetLayer>
  );
}

interface TracingProps {
  camera: Camera;
  old: Plan;
  onto: Sheet;
  alignment: Alignment;
}

/** The old sheet as tracing paper. Where the two do not line up, walls show double. */
export function Tracing({ camera, old, onto, alignment }: TracingProps): ReactElement | null {
  const uri = useFileUri(usePlanPictures(old).pictureKey);
  const middle = carriedPin(FIT.centre, old.sheet, onto, alignment);
  const width = (old.sheet.width * alignment.scale) / onto.width;
  const height = (old.sheet.height * alignment.scale) / onto.height;
  const part = { x: middle.x - width / 2, y: middle.y - height / 2, width, height };

  if (uri === null) return null;
  return (
    <SheetLayer camera={camera} part={part} size={fitInside(old.sheet, camera.stage.fit)}>
      <View style={[styles.tracing, { transform: [{ rotate: `${alignment.angle}rad` }] }]}>
        <FullPicture uri={uri} />
      </View>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  tracing: { flex: 1, opacity: 0.5 },
});

import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitInside } from '../../domain/coordinates';
import type { Photo } from '../../domain/photo';
import type { Shutter } from '../../platform/camera/types';
import { useDevice } from '../../queries/services';
import { Floating, FloatingBar, FloatingHint } from '../../ui/floating';
import { IconButton } from '../../ui/icon-button';
import { BarText } from '../../ui/large-text';
import { ShutterButton } from '../../ui/shutter-button';
import { Text } from '../../ui/text';
import { COLUMN_WIDTH } from '../../ui/theme';
import { ToolButton } from '../../ui/tool-button';
import { StoredPicture } from '../stored-picture';
import { useSystemBack } from '../system-back';
import { ShotStrip } from './shot-strip';

const MAX_ZOOM_STEP = 2;
const BAR_HEIGHT = 64;

interface Props {
  title: string;
  photos: Photo[];
  /** How many more are on their way. */
  arriving: number;
  maxPhotos: number;
  /** Earlier photos, to lay faintly over the viewfinder. */
  models: readonly Photo[];
  /** Above the shutter. */
  children?: ReactNode;
  /** The buttons on either side of the shutter. */
  aside?: ReactNode;
  main: ReactNode;
  onShoot(shoot: Shutter['shoot']): void;
  onBack(): void;
  onFail(error: unknown): void;
}

/** The live picture, with its shutter, zoom and torch. */
export function CameraFrame(props: Props): ReactElement {
  const { title, photos, arriving, maxPhotos, models, children, aside, main } = props;
  const { onShoot, onBack, onFail } = props;
  const { Viewfinder } = useDevice();
  const safe = useSafeAreaInsets();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean }>();
  const [zoomStep, setZoomStep] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasOverlay, setHasOverlay] = useState(true);
  const isFull = photos.length + arriving >= maxPhotos;
  // Each shot is matched to the next earlier one.
  const model = models[photos.length + arriving] ?? models.at(-1);
  useSystemBack(onBack);

  // The sensor's shape, because iOS crops a shot to its viewfinder.
  const { width, height } = useWindowDimensions();
  const shape = width < height ? { width: 3, height: 4 } : { width: 4, height: 3 };
  const frame = fitInside(shape, { x: 0, y: 0, width, height });
  const top = Math.min(frame.y, safe.top + BAR_HEIGHT);

  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.frame, { top, width: frame.width, height: frame.height }]}>
        <Viewfinder
          ref={shutter}
          zoomStep={zoomStep}
          isTorchOn={isTorchOn}
          onReady={setCamera}
          onFail={onFail}
        />
        {model && hasOverlay && (
          <View testID="overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
            <StoredPicture fileKey={model.printKey} fit="contain" />
          </View>
        )}
      </View>
      <View style={[styles.controls, safe]}>
        <FloatingBar>
          <Floating across>
            <IconButton label="Back" icon="back" onPress={onBack} />
            <Text role="heading" aria-level={1} variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <View style={styles.end} />
          </Floating>
          <View>
            <Floating across>
              {model && (
                <ToolButton
                  bare
                  label="Earlier photo"
                  icon="overlay"
                  pressed={hasOverlay}
                  onPress={() => setHasOverlay(!hasOverlay)}
                />
              )}
              {camera?.hasTorch && (
                <ToolButton
                  bare
                  label="Torch"
                  icon="torch"
                  pressed={isTorchOn}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
              <IconButton
                label="Zoom out"
                icon="zoomOut"
                disabled={zoomStep === 0}
                onPress={() => setZoomStep(zoomStep - 1)}
              />
              <IconButton
                label="Zoom in"
                icon="add"
                disabled={zoomStep === MAX_ZOOM_STEP}
                onPress={() => setZoomStep(zoomStep + 1)}
              />
            </Floating>
          </View>
        </FloatingBar>
        <ShotStrip photos={photos} arriving={arriving} />
        <View style={styles.between} />
        {isFull && <FloatingHint>{`Maximum ${maxPhotos} photos.`}</FloatingHint>}
        <BarText>
          {children}
          <View style={styles.actions}>
            <View style={styles.between}>{aside}</View>
            <ShutterButton
              disabled={!camera || isFull}
              onPress={() => onShoot(() => shutter.current!.shoot())}
            />
            <View style={styles.between}>{main}</View>
          </View>
        </BarText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  frame: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  controls: { position: 'absolute', padding: 8, gap: 8 },
  overlay: { opacity: 0.35 },
  end: { width: 16 },
  between: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
  },
});

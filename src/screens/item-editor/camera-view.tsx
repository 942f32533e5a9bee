import { useRef, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitInside } from '../../domain/coordinates';
import { MAX_PHOTOS_PER_ITEM } from '../../domain/photo';
import type { Shutter } from '../../platform/camera/types';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Floating, FloatingBar, FloatingHint } from '../../ui/floating';
import { IconButton } from '../../ui/icon-button';
import { ShutterButton } from '../../ui/shutter-button';
import { Text } from '../../ui/text';
import { COLUMN_WIDTH } from '../../ui/theme';
import { ToolButton } from '../../ui/tool-button';
import { useAttempt } from '../attempt';
import { useSystemBack } from '../system-back';
import { CameraSuggestions } from './camera-suggestions';
import type { DraftSession } from './draft-session';
import { ShotStrip } from './shot-strip';

const MAX_ZOOM_STEP = 2;
const BAR_HEIGHT = 64;

interface Props {
  title: string;
  session: DraftSession;
  notice: ReactNode;
  onBack(): void;
  onDetails(): unknown;
  onSave(): unknown;
  onFail(error: unknown): void;
}

/** All that a defect needs, over the live picture: shutter, title and Save. */
export function CameraView(props: Props): ReactElement {
  const { title, session, notice, onBack, onDetails, onSave, onFail } = props;
  const { Viewfinder } = useDevice();
  const safe = useSafeAreaInsets();
  const attempt = useAttempt();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean }>();
  const [zoomStep, setZoomStep] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { draft, arriving } = useSyncExternalStore(session.subscribe, session.getState);
  const isFull = session.roomForPhotos === 0;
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
        <ShotStrip photos={draft.photos} arriving={arriving} />
        <View style={styles.between} />
        {notice}
        {isFull && <FloatingHint>{`Maximum ${MAX_PHOTOS_PER_ITEM} photos.`}</FloatingHint>}
        <CameraSuggestions projectId={draft.projectId} />
        <View style={styles.actions}>
          <View style={styles.between}>
            <Button label="Details" icon="edit" onPress={onDetails} />
          </View>
          <ShutterButton
            disabled={!camera || isFull}
            onPress={() => attempt(() => session.addShot(() => shutter.current!.shoot()))}
          />
          <View style={styles.between}>
            <Button label="Save" tone="main" onPress={onSave} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  frame: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  controls: { position: 'absolute', padding: 8, gap: 8 },
  end: { width: 16 },
  between: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 16,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
  },
});

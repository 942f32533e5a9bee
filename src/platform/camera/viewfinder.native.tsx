import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { cameraDenied, storageFull } from '../../domain/problem';
import { noticingFullDisk } from '../files/files.native';
import { holdCached } from '../images/picture-cache.native';
import type { ViewfinderProps } from './types';

/** A share of the greatest zoom, which is not reported: its power on iOS, its multiple on Android. */
const ZOOMS = Platform.OS === 'ios' ? [0, 0.14, 0.28] : [0, 0.25, 0.5];

export function Viewfinder(props: ViewfinderProps): ReactElement | null {
  const { ref, zoomStep, isTorchOn, onReady, onFail } = props;
  const camera = useRef<CameraView>(null);
  const [isAllowed, setIsAllowed] = useState(false);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsAllowed(true) : fail(cameraDenied())),
      (error: unknown) => fail(error),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const { uri, width, height } = await noticingFullDisk(() =>
        camera.current!.takePictureAsync({ quality: 0.9 }),
      );
      // That is how iOS reports a shot that it could not write.
      if (!uri) throw storageFull();
      const bytes = await new File(uri).bytes().finally(holdCached(uri).release);
      return { bytes, sizePx: { width, height } };
    },
  }));

  if (!isAllowed) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      ratio="4:3"
      zoom={ZOOMS[zoomStep]}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={({ message }) => onFail(new Error(message))}
    />
  );
}

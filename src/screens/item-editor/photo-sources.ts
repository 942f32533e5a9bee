import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { isProblem } from '../../domain/problem';
import type { PickedFile } from '../../platform/pickers/types';
import { useArrivals } from '../../queries/arrivals';
import { useDevice } from '../../queries/services';
import { useAttempt } from '../attempt';
import { useCamera, useDeniedCamera } from '../camera';
import type { DraftSession } from './draft-session';

interface PhotoSources {
  choose(): void;
  /** Explains a denied camera. If it failed for another reason, the system's camera is tried. */
  withoutViewfinder(error: unknown): void;
}

/** Photos from outside the app. `resumed` means that it stopped, perhaps with a picker open. */
export function usePhotoSources(session: DraftSession, resumed: boolean): PhotoSources {
  const { pickers } = useDevice();
  const systemCamera = useCamera();
  const explain = useDeniedCamera();
  const attempt = useAttempt();

  const addFrom = (pick: (limit: number) => Promise<PickedFile[]>): void =>
    void attempt(async () => {
      // Android may end the app while the picker is open. A browser must open it within the tap.
      if (Platform.OS === 'android') await session.keep();
      await session.addPhotos(await pick(session.roomForPhotos));
    });

  useEffect(() => {
    if (resumed) void attempt(async () => session.addPhotos(await pickers.recoverPhotos()));
  }, [resumed, pickers, attempt, session]);

  const { waiting, arrivals } = useArrivals();
  const takesDrops = useIsFocused() && Platform.OS === 'web';
  useEffect(() => {
    const dropped = waiting && takesDrops && arrivals.take();
    if (dropped) void attempt(() => session.addPhotos([dropped]));
  }, [waiting, takesDrops, arrivals, attempt, session]);

  return {
    choose: () => addFrom(pickers.choosePhotos),
    withoutViewfinder: (error) =>
      addFrom(isProblem(error, 'camera-denied') ? explain : systemCamera),
  };
}

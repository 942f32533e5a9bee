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
  choose(isAfter: boolean): void;
  /** Explains a denied camera. If it failed for another reason, the system's camera is tried. */
  withoutViewfinder(error: unknown, isAfter: boolean): void;
}

/** Photos from outside the app. `resumed` means that it stopped, perhaps with a picker open. */
export function usePhotoSources(session: DraftSession, resumed: boolean): PhotoSources {
  const { pickers } = useDevice();
  const systemCamera = useCamera();
  const explain = useDeniedCamera();
  const attempt = useAttempt();

  const addFrom = (pick: (limit: number) => Promise<PickedFile[]>, isAfter: boolean): void =>
    void attempt(async () => {
      // Android may end the app while the picker is open. A browser must open it within the tap.
      if (Platform.OS === 'android') await session.keep();
      await session.addPhotos(await pick(session.stage(isAfter).room), isAfter);
    });

  useEffect(() => {
    // Which picker was open is not kept, and a complete item is the likelier to get after-photos.
    const isAfter = session.getState().draft.fields.status === 'complete';
    if (resumed)
      void attempt(async () => session.addPhotos(await pickers.recoverPhotos(), isAfter));
  }, [resumed, pickers, attempt, session]);

  const { waiting, arrivals } = useArrivals();
  const takesDrops = useIsFocused() && Platform.OS === 'web';
  useEffect(() => {
    const dropped = waiting && takesDrops && arrivals.take();
    if (dropped) void attempt(() => session.addPhotos([dropped]));
  }, [waiting, takesDrops, arrivals, attempt, session]);

  return {
    choose: (isAfter) => addFrom(pickers.choosePhotos, isAfter),
    withoutViewfinder: (error, isAfter) =>
      addFrom(isProblem(error, 'camera-denied') ? explain : systemCamera, isAfter),
  };
}

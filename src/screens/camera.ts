import { isProblem } from '../domain/problem';
import type { PickedFile } from '../platform/pickers/types';
import { useDevice } from '../queries/services';
import { useDialogs } from '../ui/dialogs';

/** Takes a photo. If the camera is denied, it explains, and offers up to `limit` from the library. */
export function useCamera(): (limit: number) => Promise<PickedFile[]> {
  const { pickers } = useDevice();
  const { choose } = useDialogs();

  return async (limit) => {
    try {
      const file = await pickers.takePhoto();
      return file ? [file] : [];
    } catch (error) {
      if (!isProblem(error, 'camera-denied')) throw error;
    }

    const route = await choose(
      {
        title: 'Camera access is off',
        detail:
          'The app needs the camera to photograph defects and paper plans. Allow it in your ' +
          'device’s settings, or use a photo that you already have.',
      },
      [
        { label: 'Choose from library', value: 'library', icon: 'photos', tone: 'main' },
        !!pickers.openSystemSettings && {
          label: 'Open settings',
          value: 'settings',
          icon: 'settings',
        },
      ],
    );
    if (route === 'library') return pickers.choosePhotos(limit);
    if (route === 'settings') await pickers.openSystemSettings?.();
    return [];
  };
}

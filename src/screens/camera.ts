import { isProblem } from '../domain/problem';
import type { PickedFile } from '../platform/pickers/types';
import { useDevice } from '../queries/services';
import { useDialogs } from '../ui/dialogs';

type PickPhotos = (limit: number) => Promise<PickedFile[]>;

/** Explains why the app needs the camera, and offers up to `limit` photos from the library. */
export function useDeniedCamera(): PickPhotos {
  const { pickers } = useDevice();
  const { choose } = useDialogs();

  return async (limit) => {
    const route = await choose(
      {
        title: 'Camera access is off',
        detail:
          'The app needs the camera to photograph what you find, and paper plans. Allow it in ' +
          'your device’s settings, or use a photo that you already have.',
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

/** Takes one photo with the system's own camera. */
export function useCamera(): PickPhotos {
  const { pickers } = useDevice();
  const explain = useDeniedCamera();

  return async (limit) => {
    try {
      const file = await pickers.takePhoto();
      return file ? [file] : [];
    } catch (error) {
      if (!isProblem(error, 'camera-denied')) throw error;
      return explain(limit);
    }
  };
}

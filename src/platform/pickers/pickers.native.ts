import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { clockTimeOf } from '../../domain/dates';
import { cameraDenied, Problem } from '../../domain/problem';
import { openUri } from '../files/open-uri.native';
import { holdCached } from '../images/picture-cache.native';
import type { PickedFile, Pickers } from './types';

/** With these, both phones copy the file as it is. Any others re-encode it and can lose its date. */
const ORIGINAL: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function pickedCopy(uri: string, name: string): PickedFile {
  return { ...openUri(uri), ...holdCached(uri), name };
}

function photosOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => pickedCopy(uri, fileName ?? 'Photo'));
}

export const pickers: Pickers = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch(
      () => {
        throw new Problem(
          'bad-input',
          "This file can't be read.",
          'If it is in the cloud, download it to this phone first. Check that there is free space.',
        );
      },
    );
    return assets?.[0] ? pickedCopy(assets[0].uri, assets[0].name) : null;
  },

  async choosePhotos(limit) {
    const selection = { allowsMultipleSelection: true, orderedSelection: true };
    return photosOf(
      await launchImageLibraryAsync({ ...ORIGINAL, ...selection, selectionLimit: limit }),
    );
  },

  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) throw cameraDenied();
    const [photo] = photosOf(await launchCameraAsync(ORIGINAL));
    // iOS hands over a camera shot without its date.
    return photo ? { ...photo, shutterTime: clockTimeOf(new Date()) } : null;
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? photosOf(result) : [];
  },

  async forget() {
    for (const name of ['ImagePicker', 'DocumentPicker', 'Camera']) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },

  openSystemSettings: () => Linking.openSettings(),
};

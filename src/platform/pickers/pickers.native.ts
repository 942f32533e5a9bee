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
import { cameraDenied } from '../../domain/problem';
import { openUri } from '../files/open-uri.native';
import { removeIfThere } from '../files/remove-if-there.native';
import { holdCached } from '../images/picture-cache.native';
import { receiveFile, unreadableFile } from '../incoming/receive-file.native';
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
    // Its own copy would hold up Android's main thread, for as long as a whole backup takes.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }).catch(
      () => {
        throw unreadableFile();
      },
    );
    return assets?.[0] ? receiveFile(assets[0].uri, assets[0].name) : null;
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
    for (const name of ['ImagePicker', 'Camera']) removeIfThere(new Directory(Paths.cache, name));
  },

  openSystemSettings: () => Linking.openSettings(),
};

import { Platform } from 'react-native';
import sharp from 'sharp';
import { copyToCache, phonePickers, type Choice } from './phone-pickers';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

const CANCELLED = { canceled: true, assets: null };

const resultOf = (choices: Choice[]) => ({
  canceled: false,
  assets: choices.map((choice) => ({
    uri: copyToCache('ImagePicker', choice),
    fileName: choice.name || null,
  })),
});

const reencode = (bytes: Uint8Array) => sharp(bytes).autoOrient().jpeg().toBuffer();

export async function requestCameraPermissionsAsync() {
  const granted = phonePickers.isCameraAllowed;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

export async function launchCameraAsync() {
  if (!phonePickers.isCameraAllowed) throw new Error('User rejected permissions');
  const shot = phonePickers.camera.shift();
  if (!shot) return CANCELLED;
  // iOS encodes the shot from its pixels, so it has neither a date nor a name.
  if (Platform.OS === 'ios') return resultOf([{ name: '', bytes: await reencode(shot) }]);
  return resultOf([{ name: 'shot.jpg', bytes: shot }]);
}

export async function launchImageLibraryAsync(options) {
  const { quality = 1, allowsEditing, allowsMultipleSelection, selectionLimit } = options;
  const limit = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  const choices = phonePickers.library.shift()?.slice(0, limit);
  if (!choices) return CANCELLED;
  if (quality === 1 && !allowsEditing) return resultOf(choices);
  return resultOf(
    await Promise.all(
      choices.map(async ({ name, bytes }) => ({ name, bytes: await reencode(bytes) })),
    ),
  );
}

export async function getPendingResultAsync() {
  const choices = phonePickers.pending.splice(0);
  return Platform.OS === 'android' && choices.length > 0 ? resultOf(choices) : null;
}

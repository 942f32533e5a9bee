import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { otherApps } from './other-apps';

/** Resolves alike whether the user sends the file or dismisses the sheet. */
export async function shareAsync(url: string, { mimeType } = {}) {
  if (!url.startsWith('file:')) throw new Error('Only local file URLs are supported');
  otherApps.receive('share sheet', fileURLToPath(url), mimeType);
}

/** On iOS, receiving needs a share extension and its app group, which this app does not have. */
function needAppGroup() {
  if (Platform.OS === 'ios') throw new Error('Failed to resolve the app group id');
}

export function getSharedPayloads() {
  needAppGroup();
  return otherApps.sharedUris.map((value) => ({ value, shareType: 'file' }));
}

export function clearSharedPayloads() {
  needAppGroup();
  otherApps.sharedUris = [];
}

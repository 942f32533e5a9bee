import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { contentUriOf } from './expo-file-system';
import { phoneDisk } from './phone-disk';
import { copyToCache, phonePickers, type Choice } from './phone-pickers';

/** iOS always copies into the app's temporary folder. Android gives the provider's address. */
function addressOf({ bytes }: Choice) {
  const folder = join(phoneDisk.root, Platform.OS === 'ios' ? 'tmp/app-Inbox' : 'other app');
  const path = join(folder, randomUUID());
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, bytes);
  return Platform.OS === 'ios' ? pathToFileURL(path).href : contentUriOf(path);
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  const choice = phonePickers.files.shift();
  if (choice instanceof Error) throw choice;
  if (!choice) return { canceled: true, assets: null };
  const given = addressOf(choice);
  const uri = copyToCacheDirectory ? copyToCache('DocumentPicker', choice) : given;
  return { canceled: false, assets: [{ uri, name: choice.name, size: choice.bytes.length }] };
}

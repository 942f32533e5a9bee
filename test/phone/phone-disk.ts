import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const root = mkdtempSync(join(tmpdir(), 'phone disk '));
const isIos = Platform.OS === 'ios';

/**
 * The app's sandbox as a real folder. Set `isFull` to make every write fail as a phone's would,
 * until a large file is deleted.
 */
export const phoneDisk = {
  root,
  document: join(root, isIos ? 'Documents' : 'files'),
  cache: join(root, isIos ? 'Library/Caches' : 'cache'),
  isFull: false,
  /** As after a fresh install. */
  wipe() {
    rmSync(root, { recursive: true, force: true });
    mkdirSync(phoneDisk.document, { recursive: true });
    mkdirSync(phoneDisk.cache, { recursive: true });
    phoneDisk.isFull = false;
  },
};

phoneDisk.wipe();

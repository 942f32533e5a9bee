import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { phoneDisk } from './phone-disk';

export interface Choice {
  name: string;
  bytes: Uint8Array;
}

/** What the user will do in the system's pickers. A picker with nothing queued is cancelled. */
export const phonePickers = {
  /** One for each opening. An error is a provider that fails to hand the file over. */
  files: [] as (Choice | Error)[],
  /** One list for each opening. */
  library: [] as Choice[][],
  /** One for each opening. */
  camera: [] as Uint8Array[],
  /** What Android kept when it ended the app with a picker open. */
  pending: [] as Choice[],
  isCameraAllowed: true,
  /** The app's own viewfinder fails to start. */
  isCameraBroken: false,
  reset() {
    Object.assign(phonePickers, {
      files: [],
      library: [],
      camera: [],
      pending: [],
      isCameraBroken: false,
    });
    phonePickers.isCameraAllowed = true;
  },
};

export function copyToCache(folder: string, { name, bytes }: Choice) {
  mkdirSync(join(phoneDisk.cache, folder), { recursive: true });
  const path = join(phoneDisk.cache, folder, randomUUID() + extname(name));
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

import { waitFor } from '@testing-library/react-native';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PictureAccess } from '../support/media-contracts';
import { openNodeFile } from '../support/node-files';
import { phoneDisk } from './phone-disk';
import { copyToCache } from './phone-pickers';

const cache = join(phoneDisk.cache, 'ImageManipulator');

const access: PictureAccess = {
  fileOf: (bytes) => openNodeFile(fileURLToPath(copyToCache('Inputs', { name: '', bytes }))),
  bytesOf: async ({ uri }) => readFileSync(fileURLToPath(uri)),
};

export const phonePictures = {
  ...access,
  cached: () => (existsSync(cache) ? readdirSync(cache) : []),
  /** Runs a contract's case, which must also leave no picture in the cache. */
  async check(run: (access: PictureAccess) => Promise<void>) {
    // `act` would hold back the render that mounts the hidden page until the case had ended.
    let running: Promise<void> | undefined;
    await waitFor(() => (running ??= run(access)).catch(() => {}), { timeout: 50_000 });
    await running;
    expect(phonePictures.cached()).toEqual([]);
  },
};

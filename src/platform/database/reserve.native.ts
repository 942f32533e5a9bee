import { File, Paths } from 'expo-file-system';
import { isProblem } from '../../domain/problem';
import { dataDirectory } from '../data-directory.native';
import { NEARLY_FULL_BYTES } from '../files/files.native';
import { removeIfThere } from '../files/remove-if-there.native';
import type { Reserve } from './types';

const RESERVE_BYTES = 16 * 1024 * 1024;

/** Not in the cache, which the system empties just when the disk fills. */
const reserveFile = (): File => new File(dataDirectory(), 'reserve');

export const reserve: Reserve = {
  async keep() {
    const file = reserveFile();
    if (file.exists && file.size === RESERVE_BYTES) return;
    if (Paths.availableDiskSpace < NEARLY_FULL_BYTES) return;
    await file.write(new Uint8Array(RESERVE_BYTES));
  },

  async lendTo(deletion) {
    try {
      return await deletion();
    } catch (error) {
      if (!isProblem(error, 'storage-full')) throw error;
      removeIfThere(reserveFile());
      return deletion();
    }
  },
};

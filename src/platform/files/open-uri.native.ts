import { File, FileMode } from 'expo-file-system';
import type { OpenFile } from './types';

/** Takes a `file://` or `content://` address. Releasing it leaves the file where it is. */
export function openUri(uri: string): OpenFile {
  const file = new File(uri);
  if (!file.exists) throw new Error(`There is no file at ${uri}`);

  return {
    uri,
    sizeBytes: file.size,
    async read(offset, length) {
      // Reads that shared a handle would move each other's offset.
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {},
  };
}

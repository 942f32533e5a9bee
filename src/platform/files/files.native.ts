import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileKey } from '../../domain/file-key';
import { storageFull } from '../../domain/problem';
import { writeWhole } from '../../domain/write-whole';
import { dataDirectory } from '../data-directory.native';
import { openUri } from './open-uri.native';
import { removeIfThere } from './remove-if-there.native';
import type { FileStore, FileWriter } from './types';

/** File systems refuse writes a little before their free space reaches nothing. */
export const NEARLY_FULL_BYTES = 64 * 1024 * 1024;

/** A failed write has no error code, and on iOS its text is in the user's language. */
export async function noticingFullDisk<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES ? storageFull() : error;
  }
}

function createWriter(file: File): FileWriter {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => noticingFullDisk(() => handle.writeBytes(bytes)),
    finish: () => noticingFullDisk(() => handle.close()),
    async abort() {
      handle.close();
      removeIfThere(file);
    },
  };
}

export async function openFileStore(): Promise<FileStore> {
  const directory = new Directory(dataDirectory(), 'files');
  await noticingFullDisk(() => directory.create({ intermediates: true, idempotent: true }));
  const fileOf = (key: FileKey): File => new File(directory, key);

  const files: FileStore = {
    has: async (key) => fileOf(key).exists,
    open: async (key) => openUri(fileOf(key).uri),
    read: async (key) => fileOf(key).bytes(),
    write: async (key, bytes) =>
      writeWhole(await files.create(key), (writer) => writer.write(bytes)),
    create: (key) => noticingFullDisk(() => createWriter(fileOf(key))),
    remove: async (keys) => keys.map(fileOf).forEach(removeIfThere),
    // `list` would make a native object for each of many thousand files.
    list: async () => directory.listAsRecords().map(({ uri }) => uri.replace(/.*\//, '')),
  };
  return files;
}

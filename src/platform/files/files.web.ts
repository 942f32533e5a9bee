import { transfer } from 'comlink';
import { mediaTypeOf, type FileKey } from '../../domain/file-key';
import { storageFull } from '../../domain/problem';
import { writeWhole } from '../../domain/write-whole';
import { storageName } from '../storage-name.web';
import { filesDirectory, namesIn, removeIfThere } from './files-directory.web';
import { freeBytes } from './free-bytes.web';
import { startFilesWorkers, type Loan } from './lend-worker.web';
import { openBlob } from './open-blob.web';
import type { FileStore, FileWriter } from './types';

/** An error keeps its name, but not its class, on the way from the worker. */
export function noticeFullDisk(error: Error): never {
  throw error.name === 'QuotaExceededError' ? storageFull() : error;
}

async function createWriter(
  { worker, giveBack }: Loan,
  directory: FileSystemDirectoryHandle,
  key: FileKey,
): Promise<FileWriter> {
  let closing: Promise<void> | undefined;
  const close = (how: 'finish' | 'close'): Promise<void> =>
    (closing ??= worker[how](key).finally(giveBack));

  const writer: FileWriter = {
    async write(bytes) {
      // A worker that has ended would never answer.
      if (closing) throw new Error(`${key} is closed.`);
      // Posting a view would copy the whole buffer behind it, and moving it would empty it.
      const copy = new Uint8Array(bytes);
      await worker.append(key, transfer(copy, [copy.buffer])).catch(noticeFullDisk);
    },
    finish: () => close('finish').catch(noticeFullDisk),
    async abort() {
      await close('close').catch(() => {});
      await removeIfThere(directory, key);
    },
  };
  await worker
    .create(key)
    .catch((error: Error) => writer.abort().then(() => noticeFullDisk(error)));
  return writer;
}

export async function openFileStore(): Promise<FileStore> {
  const [directory, lendWorker] = await Promise.all([
    filesDirectory(storageName()),
    startFilesWorkers(),
  ]).catch(noticeFullDisk);
  const fileOf = async (key: FileKey): Promise<File> =>
    (await directory.getFileHandle(key)).getFile();

  return {
    has(key) {
      const { worker, giveBack } = lendWorker();
      return worker.has(key).finally(giveBack);
    },
    async open(key) {
      const file = await fileOf(key);
      return openBlob(file.slice(0, file.size, mediaTypeOf(key)));
    },
    read(key) {
      const { worker, giveBack } = lendWorker();
      return worker.read(key).finally(giveBack);
    },
    free: freeBytes,
    write: async (key, bytes) =>
      writeWhole(await createWriter(lendWorker(), directory, key), (writer) => writer.write(bytes)),
    create: (key) => createWriter(lendWorker(), directory, key),
    async remove(keys) {
      // Two removals of one file at once would refuse each other.
      await Promise.all([...new Set(keys)].map((key) => removeIfThere(directory, key)));
    },
    list: () => namesIn(directory),
  };
}

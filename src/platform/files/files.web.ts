import { transfer, wrap, type Remote } from 'comlink';
import { mediaTypeOf, type FileKey } from '../../domain/file-key';
import { storageFull } from '../../domain/problem';
import { writeWhole } from '../../domain/write-whole';
import { startWorker } from '../start-worker.web';
import { storageName } from '../storage-name.web';
import { filesDirectory, removeIfThere } from './files-directory.web';
import type { FilesWorker } from './files.worker';
import { openBlob } from './open-blob.web';
import type { FileStore, FileWriter } from './types';

/** An error keeps its name, but not its class, on the way from the worker. */
function noticeFullDisk(error: Error): never {
  throw error.name === 'QuotaExceededError' ? storageFull() : error;
}

async function startFilesWorker(): Promise<Remote<FilesWorker>> {
  const worker = startWorker('files');
  const remote = wrap<FilesWorker>(worker);
  await new Promise((resolve, reject) => {
    worker.addEventListener('error', () => reject(new Error('File storage could not start.')));
    remote.start(storageName()).then(resolve, reject);
  });
  return remote;
}

async function createWriter(worker: Remote<FilesWorker>, key: FileKey): Promise<FileWriter> {
  await worker.create(key).catch(noticeFullDisk);
  return {
    write(bytes) {
      // Posting a view would copy the whole buffer behind it, and moving it would empty it.
      const copy = new Uint8Array(bytes);
      return worker.append(key, transfer(copy, [copy.buffer])).catch(noticeFullDisk);
    },
    finish: () => worker.finish(key).catch(noticeFullDisk),
    abort: () => worker.abort(key),
  };
}

export async function openFileStore(): Promise<FileStore> {
  const [directory, worker] = await Promise.all([
    filesDirectory(storageName()),
    startFilesWorker(),
  ]).catch(noticeFullDisk);
  const fileOf = async (key: FileKey): Promise<File> =>
    (await directory.getFileHandle(key)).getFile();

  return {
    async open(key) {
      const file = await fileOf(key);
      return openBlob(file.slice(0, file.size, mediaTypeOf(key)));
    },
    read: async (key) => new Uint8Array(await (await fileOf(key)).arrayBuffer()),
    write: async (key, bytes) =>
      writeWhole(await createWriter(worker, key), (writer) => writer.write(bytes)),
    create: (key) => createWriter(worker, key),
    async remove(keys) {
      // Two removals of one file at once would refuse each other.
      await Promise.all([...new Set(keys)].map((key) => removeIfThere(directory, key)));
    },
    async list() {
      const keys: FileKey[] = [];
      for await (const key of directory.keys()) keys.push(key);
      return keys;
    },
  };
}

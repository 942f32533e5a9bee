import { expose, transfer } from 'comlink';
import type { FileKey } from '../../domain/file-key';
import { filesDirectory, unlessMissing } from './files-directory.web';
import { freeBytes } from './free-bytes.web';

/** Only a worker can write in place and flush. A page's writer fills a copy and swaps it in. */
class FilesWorker {
  private directory!: FileSystemDirectoryHandle;
  private readonly writing = new Map<
    FileKey,
    { file: FileSystemFileHandle; handle: FileSystemSyncAccessHandle }
  >();

  async start(storageName: string): Promise<void> {
    this.directory = await filesDirectory(storageName);
  }

  async has(key: FileKey): Promise<boolean> {
    return Boolean(await this.directory.getFileHandle(key).catch(unlessMissing));
  }

  /** Opening a file takes a millisecond of its thread, and a report opens thousands. */
  async read(key: FileKey): Promise<Uint8Array> {
    const file = await (await this.directory.getFileHandle(key)).getFile();
    const buffer = await file.arrayBuffer();
    return transfer(new Uint8Array(buffer), [buffer]);
  }

  async create(key: FileKey): Promise<void> {
    const file = await this.directory.getFileHandle(key, { create: true });
    const handle = await file.createSyncAccessHandle();
    // `file` must be used after that wait: if Chromium collects it meanwhile, the wait never ends.
    this.writing.set(key, { file, handle });
    handle.truncate(0);
  }

  append(key: FileKey, bytes: Uint8Array): void {
    // Chromium's private windows report a full disk as a wrong count, not as an exception.
    if (this.handleOf(key).write(bytes) !== bytes.length) {
      throw new DOMException('The file could not grow.', 'QuotaExceededError');
    }
    freeBytes(bytes);
  }

  finish(key: FileKey): void {
    try {
      this.handleOf(key).flush();
    } finally {
      this.close(key);
    }
  }

  close(key: FileKey): void {
    this.writing.get(key)?.handle.close();
    this.writing.delete(key);
  }

  private handleOf(key: FileKey): FileSystemSyncAccessHandle {
    const handle = this.writing.get(key)?.handle;
    if (!handle) throw new Error(`${key} is not being written.`);
    return handle;
  }
}

export type { FilesWorker };

expose(new FilesWorker());

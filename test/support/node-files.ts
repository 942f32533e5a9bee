import { existsSync, mkdirSync } from 'node:fs';
import { open, readFile, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { writeWhole } from '../../src/domain/write-whole';
import type { FileStore, OpenFile } from '../../src/platform/files/types';

export async function openNodeFile(path: string): Promise<OpenFile> {
  const { size } = await stat(path);
  return {
    uri: pathToFileURL(path).href,
    sizeBytes: size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const handle = await open(path);
      await handle.read(bytes, 0, bytes.length, offset).finally(() => handle.close());
      return bytes;
    },
    // As in a browser, whoever goes on using freed bytes finds them gone.
    free: (bytes) => void bytes.fill(0),
    release() {},
  };
}

export function nodeFiles(dir: string): FileStore {
  mkdirSync(dir, { recursive: true });

  const files: FileStore = {
    has: async (key) => existsSync(join(dir, key)),
    open: (key) => openNodeFile(join(dir, key)),
    read: async (key) => new Uint8Array(await readFile(join(dir, key))),
    write: async (key, bytes) =>
      writeWhole(await files.create(key), (writer) => writer.write(bytes)),
    async create(key) {
      const handle = await open(join(dir, key), 'w');
      return {
        write: (bytes) => handle.writeFile(bytes),
        finish: () => handle.close(),
        async abort() {
          await handle.close();
          await files.remove([key]);
        },
      };
    },
    async remove(keys) {
      for (const key of keys) await rm(join(dir, key), { force: true });
    },
    list: () => readdir(dir),
  };
  return files;
}

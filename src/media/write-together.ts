import type { FileKey } from '../domain/file-key';
import { readChunks } from '../domain/read-chunks';
import { writeWhole } from '../domain/write-whole';
import type { ByteSource } from '../platform/files/types';
import type { MediaTools } from './tools';

export interface NewFiles {
  writeJpeg(bytes: Uint8Array): Promise<FileKey>;
  copyPdf(source: ByteSource): Promise<FileKey>;
}

/** If the work fails, every file that it wrote is removed. It must write one file at a time. */
export async function writeTogether<Result>(
  { files, newFileKey }: MediaTools,
  work: (newFiles: NewFiles) => Promise<Result>,
): Promise<Result> {
  const written: FileKey[] = [];

  async function writeJpeg(bytes: Uint8Array): Promise<FileKey> {
    const key = newFileKey('jpg');
    await files.write(key, bytes);
    written.push(key);
    return key;
  }

  async function copyPdf(source: ByteSource): Promise<FileKey> {
    const key = newFileKey('pdf');
    await writeWhole(await files.create(key), (writer) =>
      readChunks(source, (chunk) => writer.write(chunk)),
    );
    written.push(key);
    return key;
  }

  try {
    return await work({ writeJpeg, copyPdf });
  } catch (error) {
    await files.remove(written);
    throw error;
  }
}

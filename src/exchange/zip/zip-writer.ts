import { Zip, ZipPassThrough } from 'fflate';
import { joinBytes } from '../../domain/bytes';
import type { ByteSource, FileWriter } from '../../platform/files/types';

const BATCH_BYTES = 4 * 1024 * 1024;

export interface NewEntry {
  name: string;
  open(): Promise<ByteSource & { release?(): void }>;
}

export function entryOf(name: string, text: string): NewEntry {
  const bytes = new TextEncoder().encode(text);
  const read = async (offset: number, length: number): Promise<Uint8Array> =>
    bytes.subarray(offset, offset + length);
  return { name, open: async () => ({ sizeBytes: bytes.length, read }) };
}

/**
 * Streams entries into a zip, uncompressed, since photos and PDFs would not shrink. It finishes
 * `output`, or aborts it. `onStep` is told how many entries are done, and may throw to stop.
 */
export async function writeZip(
  entries: readonly NewEntry[],
  output: FileWriter,
  onStep: (done: number) => void,
): Promise<void> {
  let chunks: Uint8Array[] = [];
  let heldBytes = 0;
  let writing = Promise.resolve();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    heldBytes += chunk.length;
  });

  /** The next batch is read while this one is written. */
  async function flush(): Promise<void> {
    await writing;
    writing = output.write(joinBytes(chunks));
    writing.catch(() => {});
    [chunks, heldBytes] = [[], 0];
  }

  try {
    for (const [index, { name, open }] of entries.entries()) {
      const source = await open();
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      try {
        for (let offset = 0; offset < source.sizeBytes; offset += BATCH_BYTES) {
          onStep(index);
          entry.push(await source.read(offset, Math.min(BATCH_BYTES, source.sizeBytes - offset)));
          if (heldBytes >= BATCH_BYTES) await flush();
        }
      } finally {
        source.release?.();
      }
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    await flush();
    await writing;
    onStep(entries.length);
    await output.finish();
  } catch (error) {
    await writing.catch(() => {});
    await output.abort();
    throw error;
  }
}

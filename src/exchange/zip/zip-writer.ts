import { Zip, ZipPassThrough } from 'fflate';
import { sourceOf } from '../../domain/bytes';
import { readChunks } from '../../domain/read-chunks';
import { writeWhole } from '../../domain/write-whole';
import type { ByteSource, FileWriter } from '../../platform/files/types';
import { inBatches } from './in-batches';

export interface NewEntry {
  name: string;
  open(): Promise<ByteSource & { release?(): void }>;
}

export function entryOf(name: string, text: string): NewEntry {
  return { name, open: async () => sourceOf(new TextEncoder().encode(text)) };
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
  const made: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    made.push(bytes);
  });

  await writeWhole(inBatches(output), async (writer) => {
    async function writeMade(): Promise<void> {
      for (const bytes of made.splice(0)) await writer.write(bytes);
    }

    for (const [index, { name, open }] of entries.entries()) {
      const source = await open();
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      await readChunks(source, (chunk) => {
        onStep(index);
        entry.push(chunk);
        return writeMade();
      }).finally(() => source.release?.());
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    await writeMade();
    onStep(entries.length);
  });
}

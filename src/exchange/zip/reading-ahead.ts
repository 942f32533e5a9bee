import type { ByteSource } from '../../platform/files/types';

const AHEAD_BYTES = 3 * 1024 * 1024;

/**
 * Serves reads that follow one another from one large read, since each read leaves garbage in a
 * browser and opens the file again on a phone. What it gives lasts only until its next read.
 */
export function readingAhead(source: ByteSource, aheadBytes = AHEAD_BYTES): ByteSource {
  let start = 0;
  let held: Uint8Array | undefined;
  return {
    sizeBytes: source.sizeBytes,
    async read(offset, length) {
      if (!held || offset < start || offset + length > start + held.length) {
        const next = await source.read(offset, Math.max(length, aheadBytes));
        if (held) source.free?.(held);
        [start, held] = [offset, next];
      }
      return held.subarray(offset - start, offset - start + length);
    },
  };
}

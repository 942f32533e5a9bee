const CHUNK_BYTES = 2 * 1024 * 1024;

interface Source {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  free?(bytes: Uint8Array): void;
}

/**
 * Hands over a source, or the part from `start` to `end`, in order. A chunk is freed once `take`
 * has settled, so whatever must outlast that needs a copy.
 */
export async function readChunks(
  source: Source,
  take: (chunk: Uint8Array, offset: number) => unknown,
  { start = 0, end = source.sizeBytes, chunkBytes = CHUNK_BYTES } = {},
): Promise<void> {
  for (let offset = start; offset < end; offset += chunkBytes) {
    const chunk = await source.read(offset, Math.min(chunkBytes, end - offset));
    await take(chunk, offset);
    source.free?.(chunk);
  }
}

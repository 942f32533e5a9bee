import type { FileKey } from '../domain/file-key';
import type { ByteSource, FileStore } from '../platform/files/types';

const CHUNK_BYTES = 1024 * 1024;

async function isSame(a: ByteSource, b: ByteSource): Promise<boolean> {
  if (a.sizeBytes !== b.sizeBytes) return false;
  for (let offset = 0; offset < a.sizeBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, a.sizeBytes - offset);
    const [ours, theirs] = [await a.read(offset, length), await b.read(offset, length)];
    for (let at = 0; at < length; at++) if (ours[at] !== theirs[at]) return false;
  }
  return true;
}

/** Which of the stored files has exactly these bytes, if any has. */
export async function findCopy(
  source: ByteSource,
  keys: readonly FileKey[],
  files: FileStore,
): Promise<FileKey | undefined> {
  for (const key of new Set(keys)) {
    // A lost file must not stand in the way of importing it again.
    const stored = await files.open(key).catch(() => undefined);
    if (stored && (await isSame(source, stored).finally(() => stored.release()))) return key;
  }
  return undefined;
}

import { freeBytes } from './free-bytes.web';
import type { OpenFile } from './types';

export function openBlob(blob: Blob): OpenFile {
  const uri = URL.createObjectURL(blob);
  return {
    uri,
    sizeBytes: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    free: freeBytes,
    release: () => URL.revokeObjectURL(uri),
  };
}

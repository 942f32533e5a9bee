const BLOCK_BYTES = 4096;
const OVERLAP_BYTES = 16;

/**
 * PDFium repairs a file that stops early, and then draws pages with parts missing. A whole file has
 * an end marker after its last object, whatever padding follows that.
 */
export function isCutShort(file: Uint8Array): boolean {
  for (let end = file.length; end > 0; end -= BLOCK_BYTES) {
    const block = file.subarray(Math.max(0, end - BLOCK_BYTES - OVERLAP_BYTES), end);
    const last = String.fromCharCode(...block)
      .match(/%%EOF|startxref|endobj|\d\sobj/g)
      ?.at(-1);
    if (last) return last.endsWith('obj');
  }
  return true;
}

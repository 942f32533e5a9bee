import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { readChunks } from '../../domain/read-chunks';
import type { ByteSource } from '../../platform/files/types';

// fflate's own reader looks for signatures, and so cuts short a photo that happens to hold one.
// This one goes by the central directory. Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const SIGNATURES = { end: 0x06054b50, locator: 0x07064b50, end64: 0x06064b50, entry: 0x02014b50 };
const [STORED, DEFLATED] = [0, 8];
const IN_ZIP64 = 0xffffffff;
/** The end record, its longest comment, and the zip64 locator before it. */
const TAIL_BYTES = 22 + 0xffff + 20;
const MAX_DIRECTORY_BYTES = 128 * 1024 * 1024;
/** Deflate can expand a thousandfold, so its input is taken in smaller pieces. */
const DEFLATED_CHUNK_BYTES = 64 * 1024;

/** The zip is not whole, or says something impossible. */
export class BadZip extends Error {}

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  packedBytes: number;
  method: number;
  isEncrypted: boolean;
  crc: number;
  headerOffset: number;
}

async function viewOf(zip: ByteSource, offset: number, length: number): Promise<DataView> {
  if (!(offset >= 0 && offset + length <= zip.sizeBytes)) throw new BadZip();
  const { buffer, byteOffset, byteLength } = await zip.read(offset, length);
  return new DataView(buffer, byteOffset, byteLength);
}

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function findDirectory(zip: ByteSource): Promise<{ offset: number; length: number }> {
  const tailBytes = Math.min(TAIL_BYTES, zip.sizeBytes);
  const tail = await viewOf(zip, zip.sizeBytes - tailBytes, tailBytes);
  let at = tailBytes - 22;
  while (at >= 0 && tail.getUint32(at, true) !== SIGNATURES.end) at--;
  if (at < 0) throw new BadZip();
  if (at < 20 || tail.getUint32(at - 20, true) !== SIGNATURES.locator) {
    return { length: tail.getUint32(at + 12, true), offset: tail.getUint32(at + 16, true) };
  }
  const end = await viewOf(zip, uint64(tail, at - 12), 56);
  if (end.getUint32(0, true) !== SIGNATURES.end64) throw new BadZip();
  return { length: uint64(end, 40), offset: uint64(end, 48) };
}

/** Sizes and offsets past 4 GB are in an extra field, in this order. */
function widen(view: DataView, start: number, end: number, values: number[]): number[] {
  for (let at = start; at + 4 <= end; at += 4 + view.getUint16(at + 2, true)) {
    if (view.getUint16(at, true) !== 1) continue;
    let next = at - 4;
    return values.map((value) => (value === IN_ZIP64 ? uint64(view, (next += 8)) : value));
  }
  return values;
}

export async function listZip(zip: ByteSource): Promise<ZipEntry[]> {
  const { offset, length } = await findDirectory(zip);
  if (length > MAX_DIRECTORY_BYTES) throw new BadZip();
  const view = await viewOf(zip, offset, length);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  try {
    for (let at = 0; at < length;) {
      if (view.getUint32(at, true) !== SIGNATURES.entry) throw new BadZip();
      const nameEnd = at + 46 + view.getUint16(at + 28, true);
      const extraEnd = nameEnd + view.getUint16(at + 30, true);
      const narrow = [24, 20, 42].map((field) => view.getUint32(at + field, true));
      const [sizeBytes, packedBytes, headerOffset] = widen(view, nameEnd, extraEnd, narrow) as [
        number,
        number,
        number,
      ];
      entries.push({
        name: decoder.decode(
          new Uint8Array(view.buffer, view.byteOffset + at + 46, nameEnd - at - 46),
        ),
        method: view.getUint16(at + 10, true),
        isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
        crc: view.getInt32(at + 16, true),
        sizeBytes,
        packedBytes,
        headerOffset,
      });
      at = extraEnd + view.getUint16(at + 32, true);
    }
  } catch {
    throw new BadZip();
  }
  return entries;
}

/**
 * Hands over an entry piece by piece, and rejects if it is not the size and CRC that it claims. A
 * piece lasts only until `take` has settled.
 */
export async function readEntry(
  zip: ByteSource,
  entry: ZipEntry,
  take: (bytes: Uint8Array) => unknown,
): Promise<void> {
  const { method, headerOffset, packedBytes } = entry;
  if (method !== STORED && method !== DEFLATED) throw new BadZip();
  const header = await viewOf(zip, headerOffset, 30);
  const start = headerOffset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const end = start + packedBytes;
  if (end > zip.sizeBytes) throw new BadZip();

  const pieces: Uint8Array[] = [];
  const inflate = method === DEFLATED && new Inflate((piece) => pieces.push(piece));
  let [crc, sizeBytes] = [0, 0];

  async function unpack(packed: Uint8Array, offset: number): Promise<void> {
    try {
      if (inflate) inflate.push(packed, offset + packed.length === end);
      else pieces.push(packed);
    } catch {
      throw new BadZip();
    }
    for (const piece of pieces.splice(0)) {
      sizeBytes += piece.length;
      if (sizeBytes > entry.sizeBytes) throw new BadZip();
      crc = CRC32.buf(piece, crc);
      await take(piece);
    }
  }

  await readChunks(zip, unpack, {
    start,
    end,
    chunkBytes: inflate ? DEFLATED_CHUNK_BYTES : undefined,
  });
  if (sizeBytes !== entry.sizeBytes || crc !== entry.crc) throw new BadZip();
}

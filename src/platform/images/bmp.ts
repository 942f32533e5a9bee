import type { Pixels } from './canvas-pictures';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 108;
const BIT_FIELDS = 3;

/** A BMP is a header and then the pixels as they are, so it is lossless and costs no encoding. */
export function bmpOf({ width, height, data }: Pixels): Blob {
  const header = new DataView(new ArrayBuffer(FILE_HEADER_BYTES + INFO_HEADER_BYTES));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, header.byteLength + data.length, true);
  header.setUint32(10, header.byteLength, true);
  header.setUint32(14, INFO_HEADER_BYTES, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true); // Negative: the top row comes first.
  header.setUint16(26, 1, true); // Colour planes
  header.setUint16(28, 32, true); // Bits in a pixel
  header.setUint32(30, BIT_FIELDS, true);
  header.setUint32(34, data.length, true);
  header.setUint32(54, 0x0000ff, true); // Red
  header.setUint32(58, 0x00ff00, true); // Green
  header.setUint32(62, 0xff0000, true); // Blue
  header.setUint32(70, 0x73524742, true); // "sRGB"
  return new Blob([header, data], { type: 'image/bmp' });
}

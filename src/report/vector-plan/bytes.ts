import { joinBytes } from '../../domain/bytes';

import { Unsafe } from './unsafe';

export function joined(parts: readonly Uint8Array[], separator: readonly number[]): Uint8Array {
  const between = Uint8Array.from(separator);
  return joinBytes(parts.flatMap((part) => [part, between]));
}

/** A content stream with a line break in place of each span. Spans may overlap. */
export function without(content: Uint8Array, spans: [number, number][]): Uint8Array {
  const kept: Uint8Array[] = [];
  let from = 0;
  for (const [start, end] of spans.sort((a, b) => a[0] - b[0])) {
    if (start > from) kept.push(content.subarray(from, start));
    from = Math.max(from, end);
  }
  return joined([...kept, content.subarray(from)], [10]);
}

/** Filters the segments that follow a two-byte signature, up to the marker of the picture data. */
function withSegments(
  image: Uint8Array,
  dataMarker: number,
  isKept: (marker: number) => boolean,
): Uint8Array {
  const kept = [image.subarray(0, 2)];
  for (let at = 2; image[at] === 0xff;) {
    const marker = image[at + 1]!;
    if (marker === dataMarker) return joinBytes([...kept, image.subarray(at)]);
    const end = at + 2 + image[at + 2]! * 256 + image[at + 3]!;
    if (isKept(marker)) kept.push(image.subarray(at, end));
    at = end;
  }
  throw new Unsafe('an unreadable image');
}

const [START_OF_SCAN, JFIF, ADOBE] = [0xda, 0xe0, 0xee];

/** Drops comments, EXIF and XMP. The JFIF and Adobe segments stay, since they decide colours. */
export function bareJpeg(jpeg: Uint8Array): Uint8Array {
  return withSegments(jpeg, START_OF_SCAN, (marker) => marker <= JFIF || marker === ADOBE);
}

const [START_OF_TILE, COMMENT] = [0x90, 0x64];
const HEADER_BOXES = ['jP  ', 'ftyp', 'rreq', 'jp2h'];

/** Keeps a JPEG 2000 file's header and picture, and drops its XML, vendor boxes and comments. */
export function bareJpeg2000(file: Uint8Array): Uint8Array {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const kept: Uint8Array[] = [];
  for (let at = 0; at + 8 <= file.length;) {
    const length = view.getUint32(at) || file.length - at;
    if (length < 8) break;
    const box = file.subarray(at, at + length);
    const type = String.fromCharCode(...box.subarray(4, 8));
    if (type === 'jp2c') {
      const picture = withSegments(box.subarray(8), START_OF_TILE, (marker) => marker !== COMMENT);
      const size = new DataView(new ArrayBuffer(4));
      size.setUint32(0, picture.length + 8);
      return joinBytes([...kept, new Uint8Array(size.buffer), box.subarray(4, 8), picture]);
    }
    if (HEADER_BOXES.includes(type)) kept.push(box);
    at += length;
  }
  throw new Unsafe('an unreadable image');
}

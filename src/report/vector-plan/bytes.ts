import { Unsafe } from './unsafe';

export function joined(parts: readonly Uint8Array[], separator: readonly number[]): Uint8Array {
  const size = parts.reduce((sum, part) => sum + part.length + separator.length, 0);
  const whole = new Uint8Array(size);
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    whole.set(separator, offset + part.length);
    offset += part.length + separator.length;
  }
  return whole;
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

const [FIRST_APP, JFIF, ADOBE, START_OF_SCAN] = [0xe0, 0xe0, 0xee, 0xda];

/** Drops comments, EXIF and XMP. The JFIF and Adobe segments stay, since they decide colours. */
export function bareJpeg(jpeg: Uint8Array): Uint8Array {
  const kept = [jpeg.subarray(0, 2)];
  for (let at = 2; jpeg[at] === 0xff;) {
    const marker = jpeg[at + 1]!;
    if (marker === START_OF_SCAN) return joined([...kept, jpeg.subarray(at)], []);
    const end = at + 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!;
    if (marker < FIRST_APP || marker === JFIF || marker === ADOBE)
      kept.push(jpeg.subarray(at, end));
    at = end;
  }
  throw new Unsafe('an unreadable JPEG');
}

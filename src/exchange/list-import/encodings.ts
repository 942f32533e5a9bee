import type { ListPreview } from '../../domain/list-import';

/** Hermes decodes Unicode and the single-byte encodings, but no older Chinese, Japanese or Korean. */
const OLD_ENCODINGS = {
  'windows-1252': 'Western',
  macintosh: 'Western, from a Mac',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-874': 'Thai',
};

const decode = (bytes: Uint8Array, encoding: string): string =>
  new TextDecoder(encoding).decode(bytes);

/** Null if the bytes are not Unicode. */
export function unicodeText(bytes: Uint8Array): string | null {
  const [first, second] = bytes;
  if (first === 0xff && second === 0xfe) return decode(bytes, 'utf-16le');
  if (first === 0xfe && second === 0xff) return decode(bytes, 'utf-16be');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Excel's plain "CSV" is in its computer's old encoding and does not say which, so the user is shown each. */
export function oldText(
  bytes: Uint8Array,
  chosen = 'windows-1252',
): { text: string; encodings: ListPreview['encodings'] } {
  const at = bytes.findIndex((byte) => byte > 0x7f);
  const isInPhrase = (byte = 0): boolean => byte === 0x20 || (byte > 0x40 && byte !== 0x7c);
  let [start, end] = [at, at];
  while (at - start < 12 && isInPhrase(bytes[start - 1])) start--;
  while (end - at < 12 && isInPhrase(bytes[end])) end++;

  const options = Object.entries(OLD_ENCODINGS).map(([id, name]) => ({
    id,
    name,
    example: decode(bytes.subarray(start, end), id).trim(),
  }));
  return { text: decode(bytes, chosen), encodings: { chosen, options } };
}

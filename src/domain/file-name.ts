import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** File systems allow 255 bytes. The rest is room for a " (2)" that a download adds. */
const MAX_STEM_BYTES = 180;
const SEPARATOR = ' - ';

/** Direction marks could make a name read as another. Joiners stay: Persian and emoji need them. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
/** What some system forbids, and `#` and `%`, which cut short or alter a file's address. */
const FORBIDDEN = /[\p{Cc}\p{Cs}<>:"/\\|?*#%\ufffe\uffff]/gu;
const WINDOWS_DEVICE = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;

const bytesIn = (text: string): number => new TextEncoder().encode(text).length;
const trimEnds = (text: string): string => text.replace(/^[. ]+|[. ]+$/g, '');

function clean(part: string): string {
  const visible = part.replace(INVISIBLE, '').replace(FORBIDDEN, ' ');
  return trimEnds(visible.normalize('NFC').replace(/\s+/g, ' '));
}

function shorten(part: string, maxBytes: number): string {
  let kept = '';
  for (const character of splitGraphemes(part)) {
    if (bytesIn(kept + character) > maxBytes) break;
    kept += character;
  }
  return trimEnds(kept);
}

/**
 * Joins the parts into a name that any system accepts, such as `Unit 3 - 2027-01-06.pdf`. Only the
 * longest parts are shortened, so a date survives beside a long project name.
 */
export function safeFileName(parts: readonly string[], extension: string): string {
  const cleaned = parts.map(clean).filter(Boolean);
  const sizes = cleaned.map(bytesIn);
  const stemBytes = (cap: number): number =>
    sizes.reduce((sum, size) => sum + Math.min(size, cap) + SEPARATOR.length, 0);

  let cap = MAX_STEM_BYTES;
  while (cap > 0 && stemBytes(cap) > MAX_STEM_BYTES) cap--;

  const shortened = cleaned.map((part) => shorten(part, cap)).filter(Boolean);
  const stem = shortened.join(SEPARATOR) || 'Untitled';
  return `${WINDOWS_DEVICE.test(stem) ? '_' : ''}${stem}.${extension}`;
}

import { ITEM_LIMITS, type ItemFields } from '../../domain/item';
import type { RemarkKind } from '../../domain/list-import';
import { countCharacters, firstCharacters } from '../../domain/text';

export type ItemText = Pick<ItemFields, keyof typeof ITEM_LIMITS>;

/** References survive a description that would fill the field by itself. */
const ROOM_FOR_LINES = 500;
/** Bounds the work on a huge cell. No real character has this many code units. */
const UNITS_PER_CHARACTER = 16;
const LABELS = { title: 'Title', locationNote: 'Location', trade: 'Trade' };

function fits(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  return text.length <= limit * UNITS_PER_CHARACTER && countCharacters(text) <= limit;
}

/** Ends at a word where there is one near the limit. */
function shorten(text: string, limit: number): string {
  if (fits(text, limit)) return text;
  const start = firstCharacters(text.slice(0, limit * 2), limit - 1);
  return `${start.replace(/[\s,;:]+\S{0,20}$/, '') || start}…`;
}

/** Its first line, or if that is too long its first sentence. */
function titleFrom(description: string): string {
  const line = description.split('\n', 1)[0]!.trim();
  if (fits(line, ITEM_LIMITS.title)) return line;
  const sentence = /^.{20,}?[.!?](?=\s)/.exec(line.slice(0, ITEM_LIMITS.title));
  return sentence?.[0] ?? shorten(line, ITEM_LIMITS.title);
}

/** Fits a row's text to an item's fields. `lines` are the labelled lines for its description. */
export function fitText(
  row: ItemText,
  lines: string[],
  remark: (kind: RemarkKind) => void,
): ItemText {
  const text = { ...row };
  if (!text.title) {
    text.title = titleFrom(row.description);
    if (text.title === row.description) text.description = '';
  }
  if (!text.title) {
    text.title = 'Untitled';
    remark('untitled');
  }

  const inFull: string[] = [];
  for (const field of ['title', 'locationNote', 'trade'] as const) {
    if (fits(text[field], ITEM_LIMITS[field])) continue;
    inFull.push(`${LABELS[field]}: ${text[field]}`);
    text[field] = shorten(text[field], ITEM_LIMITS[field]);
  }
  if (inFull.length > 0) remark('shortened');

  const join = (...parts: string[]): string => parts.filter(Boolean).join('\n\n');
  const labelled = [...lines, ...inFull].join('\n');
  const whole = join(text.description, labelled);
  if (fits(whole, ITEM_LIMITS.description)) return { ...text, description: whole };

  remark('cut');
  const room = ITEM_LIMITS.description - 2;
  const end = shorten(labelled, Math.max(ROOM_FOR_LINES, room - text.description.length));
  const start = shorten(text.description, room - countCharacters(end));
  return { ...text, description: join(start, end) };
}

import { Unsafe } from './unsafe';

/** A string is a name, and bytes are a string. A dictionary is read as a list. */
export type Operand = number | string | Uint8Array | Operand[];

const [REGULAR, SPACE, DELIMITER] = [0, 1, 2];
const KINDS = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') KINDS[character.charCodeAt(0)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[character.charCodeAt(0)] = DELIMITER;

const ESCAPES: Record<string, number> = { n: 10, r: 13, t: 9, b: 8, f: 12 };
const KEYWORDS = ['true', 'false', 'null'];

/** Steps through a content stream. libpdf keeps its own reader private. */
export class ContentReader {
  operator = '';
  operands: Operand[] = [];
  /** Where the operation starts and ends in the stream. */
  start = 0;
  end = 0;
  /** The start and end of each comment so far. */
  readonly comments: [number, number][] = [];

  constructor(private readonly bytes: Uint8Array) {}

  /** Moves to the next operation. An inline image is one `ID`, with its dictionary and data. */
  next(): boolean {
    const { bytes } = this;
    const open: Operand[][] = [];
    let list: Operand[] = (this.operands = []);
    let at = (this.start = this.end);

    while (at < bytes.length) {
      const byte = bytes[at]!;
      const kind = KINDS[byte];
      if (kind === SPACE) {
        at++;
      } else if (byte >= 0x2b && byte <= 0x39 && kind === REGULAR) {
        // Numbers are most of a drawing, so they are read without making a string.
        let value = 0;
        let divisor = 0;
        for (; KINDS[bytes[at]!] === REGULAR && bytes[at]! <= 0x39; at++) {
          const digit = bytes[at]! - 0x30;
          if (digit >= 0) {
            value = value * 10 + digit;
            divisor *= 10;
          } else if (digit === -2) {
            divisor = 1;
          }
        }
        list.push((byte === 0x2d ? -value : value) / (divisor || 1));
      } else if (kind === REGULAR || byte === 0x2f) {
        let word = String.fromCharCode(byte);
        for (at++; KINDS[bytes[at]!] === REGULAR; at++) word += String.fromCharCode(bytes[at]!);
        if (byte === 0x2f) list.push(decodeName(word));
        else if (word.length > 3 && KEYWORDS.includes(word)) list.push(word);
        else {
          this.operator = word;
          this.end = word === 'ID' ? this.endOfImage(at) : at;
          if (word === 'ID') list.push(bytes.subarray(at + 1, this.end - 2));
          return true;
        }
      } else {
        const pair = byte === bytes[at + 1];
        const character = String.fromCharCode(byte);
        if (character === '[' || (character === '<' && pair)) {
          open.push(list);
          list.push((list = []));
          at += character === '<' ? 2 : 1;
        } else if (character === ']' || character === '>') {
          list = open.pop() ?? list;
          at += character === '>' ? 2 : 1;
        } else if (character === '(') at = this.readLiteral(at, list);
        else if (character === '<') at = this.readHex(at, list);
        else if (character === '%') at = this.skipComment(at);
        else throw new Unsafe('unreadable content');
      }
    }
    if (this.operands.length > 0) throw new Unsafe('unreadable content');
    return false;
  }

  private skipComment(start: number): number {
    let at = start;
    while (at < this.bytes.length && this.bytes[at] !== 10 && this.bytes[at] !== 13) at++;
    this.comments.push([start, at]);
    return at;
  }

  private readHex(start: number, list: Operand[]): number {
    const end = this.bytes.indexOf(0x3e, start);
    if (end < 0) throw new Unsafe('unreadable content');
    const digits = String.fromCharCode(...this.bytes.subarray(start + 1, end)).replace(/\s/g, '');
    const pairs = digits.match(/..?/g) ?? [];
    list.push(Uint8Array.from(pairs, (pair) => parseInt(pair.padEnd(2, '0'), 16)));
    return end + 1;
  }

  private readLiteral(start: number, list: Operand[]): number {
    const { bytes } = this;
    const read: number[] = [];
    for (let at = start + 1, depth = 1; at < bytes.length; at++) {
      const byte = bytes[at]!;
      if (byte === 0x5c) {
        const escaped = String.fromCharCode(...bytes.subarray(at + 1, at + 4));
        const octal = /^[0-7]+/.exec(escaped)?.[0];
        read.push(octal ? parseInt(octal, 8) : (ESCAPES[escaped[0]!] ?? bytes[at + 1]!));
        at += octal?.length ?? 1;
        continue;
      }
      if (byte === 0x28) depth++;
      if (byte === 0x29 && --depth === 0) {
        list.push(Uint8Array.from(read));
        return at + 1;
      }
      read.push(byte);
    }
    throw new Unsafe('unreadable content');
  }

  /** Inline data has no length. It ends at an `EI` that is followed by a space and plain text. */
  private endOfImage(start: number): number {
    const { bytes } = this;
    const isPlain = (byte: number): boolean =>
      byte < 0x7f && (byte >= 0x20 || KINDS[byte] === SPACE);
    for (let at = bytes.indexOf(0x45, start); at >= 0; at = bytes.indexOf(0x45, at + 1)) {
      if (bytes[at + 1] !== 0x49 || KINDS[bytes[at + 2] ?? 0] !== SPACE) continue;
      if (bytes.subarray(at + 2, at + 10).every(isPlain)) return at + 2;
    }
    throw new Unsafe('unreadable content');
  }
}

function decodeName(word: string): string {
  if (!word.includes('#')) return word.slice(1);
  return decodeURIComponent(word.slice(1).replaceAll('%', '%25').replaceAll('#', '%'));
}

/** Engines limit how many arguments one call can take. */
const BLOCK_BYTES = 8192;

/** Only text crosses to and from a web view. */
export function toBase64(bytes: Uint8Array): string {
  const blocks: string[] = [];
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    const block = bytes.subarray(start, start + BLOCK_BYTES);
    blocks.push(Reflect.apply(String.fromCharCode, null, block));
  }
  return btoa(blocks.join(''));
}

export function fromBase64(text: string): Uint8Array<ArrayBuffer> {
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index);
  return bytes;
}

import { listZip, readEntry } from './zip-reader';
import { entryOf, writeZip } from './zip-writer';

// Checksumming 4 GB would take most of a minute, and the large entry is never read back.
jest.mock('fflate', () => {
  const fflate = jest.requireActual('fflate');
  class ZipPassThrough extends fflate.ZipPassThrough {
    constructor(name) {
      super(name);
      if (name === 'large') this.c = { p() {}, d: () => 0 };
    }
  }
  return { ...fflate, ZipPassThrough };
});

test('an entry that starts past 4 GB is found and read', async () => {
  const sizeBytes = 2 ** 32 + 1000;
  const zeros = new Uint8Array(4 * 1024 * 1024);
  const large = { sizeBytes, read: async (_, length) => zeros.subarray(0, length) };
  let written = 0;
  let tail: Uint8Array;
  const output = {
    async write(bytes) {
      written += bytes.length;
      tail = bytes;
    },
    finish: async () => {},
  };
  await writeZip(
    [{ name: 'large', open: async () => large }, entryOf('après.txt', 'The end')],
    output,
    () => {},
  );

  const zip = {
    sizeBytes: written,
    async read(offset, length) {
      const missing = Math.max(0, written - tail.length - offset);
      return Buffer.concat(
        [zeros.subarray(0, missing), tail.subarray(offset + missing - written + tail.length)],
        length,
      );
    },
  };
  const entries = await listZip(zip);
  expect(entries).toMatchObject([{ name: 'large', sizeBytes }, { name: 'après.txt' }]);
  const pieces = [];
  await readEntry(zip, entries[1], (piece) => pieces.push(piece));
  expect(Buffer.concat(pieces).toString()).toBe('The end');
});

import fc from 'fast-check';
import { readingAhead } from './reading-ahead';

test('any reads, in any order and past the end, give what the source holds', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ min: 1, maxLength: 60, size: 'max' }),
      fc.array(fc.tuple(fc.nat(70), fc.nat(20))),
      fc.nat(30),
      async (bytes, reads, aheadBytes) => {
        const source = {
          sizeBytes: bytes.length,
          read: async (offset, length) => bytes.slice(offset, offset + length),
          free: (freed) => void freed.fill(0),
        };
        const ahead = readingAhead(source, aheadBytes);
        for (const [offset, length] of reads) {
          expect(await ahead.read(offset, length)).toEqual(await source.read(offset, length));
        }
      },
    ),
    { seed: 5 },
  ));

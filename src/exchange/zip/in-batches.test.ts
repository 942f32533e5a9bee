import fc from 'fast-check';
import { inBatches } from './in-batches';

test('any writes arrive whole and in order, though the disk is slow and the caller reuses its bytes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array({ maxLength: 40 })),
      fc.integer({ min: 1, max: 16 }),
      async (pieces, batchBytes) => {
        const written = [];
        const output = {
          async write(bytes) {
            await new Promise(setImmediate);
            written.push(...bytes);
          },
          finish: async () => {},
        };
        const writer = inBatches(output, batchBytes);
        for (const piece of pieces) {
          const reused = piece.slice();
          await writer.write(reused);
          reused.fill(0);
        }
        await writer.finish();
        expect(written).toEqual(pieces.flatMap((piece) => [...piece]));
      },
    ),
    { seed: 5 },
  ));

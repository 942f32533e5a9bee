import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { demoPlan } from '../../scripts/demo/plan';
import { nodeFonts } from '../../test/support/node-fonts';
import {
  anItem,
  aPhoto,
  aPlan,
  aSnapshot,
  filesIn,
  plainJpeg,
  REPORT_OPTIONS,
  reportOf,
  withTiles,
} from '../../test/support/report-fixtures';
import { splitOrder } from '../domain/report-batch';
import { estimateReport } from './estimate';

const WORDS = {
  latin: 'repair the loose hinge and repaint 450mm of skirting'.split(' '),
  chinese: [...'墙面裂缝需要修补并重新刷漆厨房水槽漏水'],
};

const project = fc.record({
  count: fc.constantFrom(0, 1, 5, 14, 70, 160),
  photos: fc.constantFrom(0, 0, 1, 4),
  words: fc.constantFrom(0, 12, 150),
  script: fc.constantFrom('latin', 'latin', 'chinese'),
  planCount: fc.constantFrom(0, 1, 2),
  order: fc.constantFrom('number', 'trade'),
  limitBytes: fc.constantFrom(900_000, 18_000_000),
});

test('the estimate is within 15%, and each part fits', async () => {
  const small = await plainJpeg(80, 60);
  const stored = {
    'plan.pdf': await demoPlan(),
    'a.jpg': await plainJpeg(2400, 1700),
    'b.jpg': await plainJpeg(1600, 1200),
    'plan.jpg': small,
  };
  const plans = [
    await withTiles(
      aPlan({
        id: '0',
        source: 'pdf',
        fileKey: 'plan.pdf',
        pdfPage: 1,
        pictureKey: 'a.jpg',
        sheet: { x: 0, y: 0, width: 1191, height: 842 },
      }),
      stored,
    ),
    await withTiles(aPlan({ id: '1', pictureKey: 'b.jpg' }), stored),
  ];
  const photoOf = (number) => {
    const bytes = (stored[`photo ${number}`] ??= Buffer.concat([
      small,
      randomBytes(4000 + ((number * 7919) % 20_000)),
    ]));
    return { ...aPhoto(`photo ${number}`, 80, 60), printBytes: bytes.length };
  };
  const sheetSizes = new Map();

  const isRight = async ({ count, photos, words, script, planCount, order, limitBytes }) => {
    const items = Array.from({ length: count }, (_, index) =>
      anItem(index + 1, {
        trade: `Trade ${index % 5}`,
        description: Array.from(
          { length: words * (index % 3) },
          (_, at) => WORDS[script][(at * at + index) % WORDS[script].length],
        ).join(' '),
        photos: Array.from({ length: photos }, (_, at) => photoOf(index * 4 + at)),
        placement: planCount
          ? {
              planId: `${index % planCount}`,
              at: { x: (index * 0.618) % 1, y: (index * index * 0.0731) % 1 },
            }
          : null,
      }),
    );
    const snapshot = aSnapshot(items, plans.slice(0, planCount));
    const job = {
      files: filesIn(stored),
      fonts: nodeFonts,
      now: new Date(),
      limitBytes,
      sheetSizes,
    };
    const estimate = await estimateReport(snapshot, { ...REPORT_OPTIONS, order }, job);
    const { sizeBytes, parts } = estimate;
    const whole = await reportOf(snapshot, stored, { order });

    expect(Math.abs(sizeBytes / whole.sizeBytes - 1)).toBeLessThan(0.15);
    if (whole.sizeBytes > limitBytes)
      expect(parts.flat().sort()).toEqual(items.map(({ id }) => id).sort());
    const orders = splitOrder({}, estimate);
    for (const [index, itemIds] of parts.entries()) {
      const part = await reportOf(snapshot, stored, { order }, { part: orders[index].part });
      expect([part.itemCount, part.sizeBytes <= limitBytes]).toEqual([itemIds.length, true]);
    }
  };
  await fc.assert(fc.asyncProperty(project, isRight), {
    seed: 15,
    numRuns: 20,
    endOnFailure: true,
  });
}, 180_000);

import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { demoPlan } from '../../scripts/demo/plan';
import { aReading, aRental, aRoom } from '../../test/support/rental-fixtures';
import {
  anItem,
  aPhoto,
  aPlan,
  aSnapshot,
  plainJpeg,
  reportOf,
  withTiles,
} from '../../test/support/report-fixtures';
import { expect, test } from '../support/app';

const TEXTS = [
  'Nứt tường',
  'Pęknięcie',
  'Ρωγμή',
  'Трещина',
  '墙面裂缝',
  'ひび割れ',
  '균열',
  'รอยร้าว',
  'दरार',
  'شرخ',
  'סדק',
  '👍',
  '⌀',
  '±',
  '²',
  '½',
  '<5 mm & "rising"',
];

function expectSound(report: Uint8Array, structure: RegExp, words = TEXTS) {
  const path = test.info().outputPath('report.pdf');
  writeFileSync(path, report);
  const run = (program: string, ...words: string[]) => execFileSync(program, words).toString();

  expect(run('qpdf', '--check', path)).toContain('No syntax or stream encoding errors');
  expect(run('pdfinfo', path)).toMatch(/Tagged: +yes/);
  expect(run('pdfinfo', '-struct', path)).toMatch(structure);
  const text = run('pdftotext', path, '-');
  expect(words.filter((typed) => !text.includes(typed))).toEqual([]);
}

test('a report with everything in it is clean to qpdf, and searchable in Poppler', async () => {
  const stored = {
    'plan.jpg': await plainJpeg(1191, 842),
    photo: await plainJpeg(80, 60),
  };
  const sheet = { x: 0, y: 0, width: 1191, height: 842 };
  const plan = await withTiles(aPlan({ sheet }), stored);
  const items = TEXTS.map((text, index) =>
    anItem(index + 1, {
      title: `(${text}) \\`,
      description: text,
      photos: [aPhoto('photo', 80, 60)],
      placement: { planId: 'plan', at: { x: 0.5 + index / 2000, y: 0.5 } },
    }),
  );
  const snapshot = {
    ...aSnapshot(items, [plan]),
    company: { details: 'Example', logo: { fileKey: 'photo', widthPx: 80, heightPx: 60 } },
    signatures: [
      { id: '1', name: 'Site office', path: 'M0 0Q9 9 300 200L600 0', signedOn: '2027-01-06' },
    ],
  };
  expectSound(
    (await reportOf(snapshot, stored)).bytes,
    /H1[^]*Figure[^]*Link[^]*Table[^]*TD[^]*H3/,
  );
});

test('so is a rental record’s comparison', async () => {
  const condition = (faults) => ({
    rooms: [
      aRoom('(Hall) \\', Object.fromEntries(TEXTS.map((text) => [text, faults])), {
        photos: [aPhoto('photo', 80, 60)],
      }),
    ],
    readings: [aReading('key', 'Door keys', '2')],
  });
  const snapshot = aRental([], condition(['dirty']), condition([]));
  const { bytes } = await reportOf(snapshot, { photo: await plainJpeg(80, 60) }, { compare: true });
  expectSound(bytes, /H1[^]*H2[^]*H3[^]*Table[^]*TD[^]*Link[^]*Figure/);
});

// In the app, because Playwright's loader cannot run the lazy import that copies a plan.
test('so is one with a vector plan', async ({ app }) => {
  await app.startProject('Unit 3');
  await app.importPlan({ name: 'Floor plan.pdf', buffer: await demoPlan() });
  await app.backTo('Unit 3');
  await app.tap('Create report');
  expectSound((await app.share()).bytes, /H1[^]*H2[^]*Figure/, ['ENSUITE']);
});

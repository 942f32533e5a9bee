import fc from 'fast-check';
import { aReading, aRental, aRoom } from '../../../test/support/rental-fixtures';
import { anItem, aPhoto, plainJpeg, readReport } from '../../../test/support/report-fixtures';
import { expectTidy, SHAPES, text } from '../../../test/support/tidy-report';
import { FAULTS, MAX_PARTS, photosIn } from '../../domain/checklist';

const some = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength, size: 'max' });
const photos = some(
  fc.tuple(fc.constantFrom(...SHAPES), text(200)).map(([shape, caption]) => ({
    ...aPhoto(String(shape), ...shape, '2026-09-30T20:08:00'),
    markup: { caption, marks: [] },
  })),
  7,
);
const answer = fc.option(fc.subarray([...FAULTS]), { freq: 4 });
const visit = (rooms) =>
  fc.record({
    rooms: fc.tuple(
      ...rooms.map(({ name, parts }, at) =>
        fc.tuple(fc.infiniteStream(answer), text(500), photos).map(([answers, note, photos]) => {
          const named = ['', ...parts].map((part, index) => [
            `Q${at}x${index}Q ${part}`,
            answers.next().value,
          ]);
          return aRoom(`Room${at} ${name}`.replace(/\s+/g, ' '), Object.fromEntries(named), {
            note,
            photos,
          });
        }),
      ),
    ),
    readings: some(fc.tuple(text(50), text(40)), 12).map((pairs) =>
      pairs.map(([name, value], at) => aReading('meter', `Meter ${at} ${name}`, value)),
    ),
    readingPhotos: photos,
  });

const record = some(fc.record({ name: text(50), parts: some(text(50), MAX_PARTS - 1) }), 3).chain(
  (rooms) =>
    fc.record({
      now: visit(rooms),
      earlier: fc.option(visit(rooms), { freq: 2 }),
      titles: some(text(110), 15),
      signers: some(fc.tuple(fc.constantFrom('tenant', 'landlord', null), text(90)), 4),
      paper: fc.constantFrom('a4', 'letter'),
      photoSize: fc.constantFrom('small', 'large'),
    }),
);

test('any rental record gives a tidy report with each part and overview photo once', async () => {
  const stored = {};
  for (const shape of SHAPES) stored[shape] = await plainJpeg(...shape);

  const isTidy = async ({ now, earlier, titles, signers, ...options }) => {
    const items = titles.map((title, at) =>
      anItem(at + 1, { title: `Mark ${title}`, locationNote: now.rooms[at % 2]?.name ?? '' }),
    );
    const signatures = signers.map(([party, name]) => ({
      party,
      name: `By ${name}`,
      path: 'M0 0L600 300',
      signedOn: '2027-01-06',
    }));
    const snapshot = { ...aRental(items, now, earlier), signatures };
    const pdf = await readReport(snapshot, stored, { ...options, compare: !!earlier });

    const marks = (words) => words.match(/Q\d+x\d+Q/g) ?? [];
    expect(marks(pdf.text.split('Room by room').at(-1))).toEqual(
      now.rooms.flatMap(({ parts }) => parts.flatMap(({ name }) => marks(name))),
    );
    expect(pdf.pages.flatMap(({ images }) => images)).toHaveLength(
      [now, earlier].filter(Boolean).flatMap(photosIn).length,
    );
    expectTidy(pdf.pages, () => false);
  };

  await fc.assert(fc.asyncProperty(record, isTidy), {
    seed: 8,
    numRuns: 12,
    endOnFailure: true,
  });
});

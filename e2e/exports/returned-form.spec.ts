import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { sourceOf } from '../../src/domain/bytes';
import { readReturned } from '../../src/exchange/returned-report/read-returned';
import { glanceAt } from '../../src/exchange/returned-report/recognise';
import { readFields } from '../../src/report/form/read-fields';
import { fillWithPdfium, type Widget } from '../../test/support/fill-with-pdfium';
import { nodePdf } from '../../test/support/node-pdf';
import { anItem, aPhoto, aSnapshot, plainJpeg, reportOf } from '../../test/support/report-fixtures';
import { fillWithPdfjs, renderWithPdfjs } from '../support/pdfjs';

const NOTES = [
  'Two coats (café) \\ 5 m²',
  'Перекрашено, 已修复, تم الإصلاح, ठीक',
  'No access\nAsk at the desk',
];
const ENTRIES = {
  'Item 1: Fixed': true,
  'Item 1: Note': NOTES[0],
  'Item 2: Fixed': true,
  'Item 2: Note': NOTES[1],
  'Item 4: Note': NOTES[2],
  'Item 14: Fixed': true,
} as const;
const ANSWERS = [
  { item: { number: 1 }, isFixed: true, note: NOTES[0] },
  { item: { number: 2 }, isFixed: true, note: NOTES[1] },
  { item: { number: 4 }, isFixed: false, note: NOTES[2] },
  { item: { number: 14 }, isFixed: true, note: '' },
];
const SCALE = 2;

const FILLERS = {
  PDFium: async (bytes, entries) => (await fillWithPdfium(bytes, entries)).bytes,
  'pdf.js': fillWithPdfjs,
};

const RENDERERS = {
  async PDFium(bytes, page) {
    const document = await nodePdf().open(sourceOf(bytes));
    const size = await document.pageSize(page);
    const sizePx = {
      width: Math.round(size.width * SCALE),
      height: Math.round(size.height * SCALE),
    };
    const [jpeg] = await document.toJpegs(page, [{ sizePx, quality: 1 }]);
    return { ...sizePx, data: await sharp(jpeg).ensureAlpha().raw().toBuffer() };
  },
  'pdf.js': (bytes, page) => renderWithPdfjs(bytes, page, SCALE),
};

/** The share of a widget that is dark, `inset` points in from its edges. */
function inkIn(
  { data, width, height },
  { rect: [left, bottom, right, top] }: Widget,
  inset: number,
) {
  let [dark, all] = [0, 0];
  for (
    let y = Math.round(height - (top - inset) * SCALE);
    y < height - (bottom + inset) * SCALE;
    y++
  ) {
    for (let x = Math.round((left + inset) * SCALE); x < (right - inset) * SCALE; x++, all++) {
      if (data[4 * (y * width + x) + 1] < 150) dark++;
    }
  }
  return dark / all;
}

const read = (bytes: Uint8Array) => readReturned(sourceOf(bytes), readFields);

function saved(bytes: Uint8Array) {
  const path = test.info().outputPath('report.pdf');
  writeFileSync(path, bytes);
  return path;
}

const run = (program: string, ...words: string[]) => execFileSync(program, words).toString();

function rewritten(bytes: Uint8Array, ...options: string[]) {
  const path = test.info().outputPath('rewritten.pdf');
  run('qpdf', ...options, saved(bytes), path);
  return new Uint8Array(readFileSync(path));
}

let blank: Uint8Array;

test.beforeAll(async () => {
  const items = Array.from({ length: 14 }, (_, index) =>
    anItem(index + 1, {
      trade: 'Маляр',
      status: index === 2 ? 'complete' : 'open',
      photos: index % 4 === 3 ? [aPhoto('photo', 80, 60)] : [],
    }),
  );
  ({ bytes: blank } = await reportOf(
    aSnapshot(items),
    { photo: await plainJpeg(80, 60) },
    { trades: ['Маляр'] },
  ));
});

test('a blank form is clean to qpdf, and each field is in the structure', () => {
  const path = saved(blank);
  expect(run('qpdf', '--check', path)).toContain('No syntax or stream encoding errors');
  expect(run('pdfinfo', path)).toMatch(/Tagged: +yes[^]*Form: +AcroForm/);
  expect(run('pdfinfo', '-struct', path).match(/Form.*\n +Object \d+/g)).toHaveLength(26);
});

for (const [filler, fill] of Object.entries(FILLERS)) {
  test(`what ${filler} fills in and saves is read back, and shows in both engines`, async () => {
    const filled = await fill(blank, ENTRIES);
    expect(await glanceAt(sourceOf(filled))).toMatchObject({ isReport: true });
    expect(await read(filled)).toMatchObject({ trade: 'Маляр', askedCount: 13, answers: ANSWERS });
    expect(run('qpdf', '--check', saved(filled))).toContain('No syntax or stream encoding errors');

    const { widgets } = await fillWithPdfium(blank, {});
    const { page } = widgets[0];
    for (const [renderer, render] of Object.entries(RENDERERS)) {
      const pixels = await render(filled, page);
      // Glyphs of other scripts depend on the fonts that a viewer finds.
      const shown = widgets.filter((one) => one.page === page && one.label !== 'Item 2: Note');
      for (const widget of shown) {
        const [inside, withEdge] = [
          inkIn(pixels, widget, widget.label.endsWith('Fixed') ? 2 : 0),
          inkIn(pixels, widget, -4),
        ];
        expect([renderer, widget.label, inside > 0.002]).toEqual([
          renderer,
          widget.label,
          widget.label in ENTRIES,
        ]);
        expect(withEdge).toBeGreaterThan(0.02);
      }
    }
  });
}

test('a form can go from one viewer to the other, and have a tick taken back', async () => {
  const first = await fillWithPdfjs(blank, { ...ENTRIES, 'Item 5: Fixed': true });
  const second = await FILLERS.PDFium(first, { 'Item 5: Fixed': true });
  expect((await read(second)).answers).toMatchObject(ANSWERS);
});

test('a form that is compressed, linearised or locked against changes is still known and read', async () => {
  const filled = await FILLERS.PDFium(blank, ENTRIES);
  for (const options of [
    ['--object-streams=generate'],
    ['--object-streams=generate', '--linearize'],
    ['--encrypt', '', 'owner', '256', '--'],
  ]) {
    const bytes = rewritten(filled, ...options);
    expect(await glanceAt(sourceOf(bytes))).toMatchObject({ isReport: true });
    expect((await read(bytes)).answers).toMatchObject(ANSWERS);
  }
});

test('a flattened copy, and one with a password, are known and explained', async () => {
  const filled = await FILLERS.PDFium(blank, ENTRIES);
  const flat = rewritten(filled, '--generate-appearances', '--flatten-annotations=all');
  const locked = rewritten(filled, '--encrypt', 'user', 'owner', '256', '--');
  for (const bytes of [flat, locked]) {
    expect(await glanceAt(sourceOf(bytes))).toMatchObject({ isReport: true });
  }
  await expect(read(flat)).rejects.toThrow('no “Fixed” boxes');
  await expect(read(locked)).rejects.toThrow('needs a password');
});

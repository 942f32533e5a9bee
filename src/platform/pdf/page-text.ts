import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { point, type PlanPoint } from '../../domain/coordinates';
import { boxAround, distance, measureFrom, middleOf } from '../../domain/geometry';
import type { Glyph, Steps } from '../../domain/rooms/page';

/** Several times what the densest drawing has. */
const MAX_GLYPHS = 100_000;
const GLYPHS_PER_STEP = 500;
const SCRATCH_BYTES = 256;

export interface PageText {
  glyphs: Glyph[];
  /** The page object that draws each glyph, by the glyph's index. */
  objects: Map<number, number>;
}

/** All of a page's text, whether or not it can be seen. */
export function* readText(library: WrappedPdfiumModule, page: number): Steps<PageText> {
  const { pdfium } = library;
  const scratch = pdfium.wasmExports.malloc(SCRATCH_BYTES);
  const text = library.FPDFText_LoadPage(page);
  const float = (index: number): number => pdfium.getValue(scratch + 4 * index, 'float');
  const double = (index: number): number => pdfium.getValue(scratch + 8 * index, 'double');

  function pagePointAt(xPx: number, yPx: number): PlanPoint {
    library.FPDF_DeviceToPage(page, 0, 0, 1, 1, 0, xPx, yPx, scratch, scratch + 8);
    return point(double(0), double(1));
  }
  const topEdge = [pagePointAt(0, 0), pagePointAt(1, 0)] as const;
  /** Allows for the page's rotation and crop. */
  function shown(x: number, y: number): PlanPoint {
    const { along, aside } = measureFrom(topEdge, point(x, y));
    return point(along, -aside);
  }

  function fontOf(index: number): string {
    const length = library.FPDFText_GetFontInfo(text, index, scratch, SCRATCH_BYTES, 0);
    const name = length > 0 && length <= SCRATCH_BYTES ? pdfium.UTF8ToString(scratch) : '';
    // One font can be embedded as several subsets, each with a prefix of its own.
    return name.replace(/^[A-Z]{6}\+/, '');
  }

  function glyphAt(index: number): Glyph {
    library.FPDFText_GetCharOrigin(text, index, scratch, scratch + 8);
    const [x, y] = [double(0), double(1)];
    const at = shown(x, y);
    library.FPDFText_GetMatrix(text, index, scratch);
    const ahead = shown(x + float(0), y + float(1));
    const { aside } = measureFrom([at, ahead], shown(x + float(2), y + float(3)));
    library.FPDFText_GetLooseCharBox(text, index, scratch);
    const corners = [shown(float(0), float(1)), shown(float(2), float(3))] as const;
    const code = library.FPDFText_GetUnicode(text, index);
    const degrees = (Math.atan2(ahead.y - at.y, ahead.x - at.x) * 180) / Math.PI;
    return {
      // PDFium puts a control code in place of a hyphen that ends a line.
      text: library.FPDFText_IsHyphen(text, index)
        ? '-'
        : String.fromCodePoint(Math.min(code, 0x10ffff)),
      index,
      at,
      advance: 2 * measureFrom([at, ahead], middleOf(corners)).along,
      size: Math.abs(aside * library.FPDFText_GetFontSize(text, index)),
      degrees: (Math.round(degrees) + 360) % 360,
      font: fontOf(index),
      box: boxAround(corners),
    };
  }

  try {
    const read: PageText = { glyphs: [], objects: new Map() };
    const count = Math.min(MAX_GLYPHS, library.FPDFText_CountChars(text));
    for (let index = 0; index < count; index++) {
      if (index % GLYPHS_PER_STEP === 0) yield;
      if (library.FPDFText_IsGenerated(text, index)) continue;
      const glyph = glyphAt(index);
      const object = library.FPDFText_GetTextObject(text, index);
      const last = read.glyphs.at(-1);
      // A ligature, as in "Office", comes as several letters in one place.
      if (last && read.objects.get(last.index) === object && distance(last.at, glyph.at) === 0)
        last.text += glyph.text;
      else if (glyph.size > 0) read.glyphs.push(glyph);
      read.objects.set(index, object);
    }
    return read;
  } finally {
    library.FPDFText_ClosePage(text);
    pdfium.wasmExports.free(scratch);
  }
}

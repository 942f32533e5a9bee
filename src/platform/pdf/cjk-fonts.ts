import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

export type CjkFont = 'chinese' | 'korean';
export type ReadFont = (name: CjkFont) => Promise<Uint8Array>;

/** By the charsets of PDFium's fpdf_sysfontinfo.h. The Chinese font has Japanese kana too. */
const FONT_FOR_CHARSET: Record<number, CjkFont> = {
  128: 'chinese',
  129: 'korean',
  134: 'chinese',
  136: 'chinese',
};

/**
 * Stands in for the system's fonts, of which WebAssembly has none. PDFium cannot wait for a font,
 * so one that is not in `loaded` is only added to `wanted`.
 */
export function offerFonts(
  library: WrappedPdfiumModule,
  loaded: ReadonlyMap<CjkFont, Uint8Array>,
  wanted: Set<CjkFont>,
): void {
  const { pdfium } = library;

  /** A font's handle is its charset. */
  function mapFont(_self: number, _weight: number, _italic: number, charset: number): number {
    const name = FONT_FOR_CHARSET[charset];
    if (name && !loaded.has(name)) wanted.add(name);
    return name && loaded.has(name) ? charset : 0;
  }

  /** Table 0 is the whole file. With no buffer, PDFium is asking for the size. */
  function getFontData(
    _self: number,
    charset: number,
    table: number,
    buffer: number,
    size: number,
  ): number {
    const bytes = loaded.get(FONT_FOR_CHARSET[charset]!)!;
    if (table !== 0) return 0;
    if (buffer && size >= bytes.length) pdfium.HEAPU8.set(bytes, buffer);
    return bytes.length;
  }

  // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, GetFaceName,
  // GetFontCharset and DeleteFont. Those that are 0 are optional.
  const fields = [
    1,
    0,
    0,
    pdfium.addFunction(mapFont, 'iiiiiiii'),
    0,
    pdfium.addFunction(getFontData, 'iiiiii'),
    0,
    0,
    0,
  ];
  const address = pdfium.wasmExports.malloc(fields.length * 4);
  fields.forEach((value, index) => pdfium.setValue(address + index * 4, value, 'i32'));
  library.FPDF_SetSystemFontInfo(address);
}

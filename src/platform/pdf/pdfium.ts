import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Box, Size } from '../../domain/coordinates';
import { readChunks } from '../../domain/read-chunks';
import type { ByteSource } from '../files/types';
import type { Pixels } from '../images/canvas-pictures';
import type { JpegRequest } from '../images/types';
import { offerFonts, type CjkFont, type ReadFont } from './cjk-fonts';
import { readContents } from './contents';
import { isCutShort } from './cut-short';
import { refusal } from './refusals';
import type { PdfContents } from './types';

// Values from PDFium's fpdfview.h.
const ERROR_PASSWORD = 4;
const ERROR_SECURITY = 5;
const FORMAT_WITH_ALPHA = 4;
const DRAW_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const WHITE = 0xffffffff;

/** Each host encodes with what it has. `Picture` is what it hands on for the screen. */
export interface PixelEncoder<Picture> {
  forScreen(pixels: Pixels): Promise<Picture>;
  toJpegs(pixels: Pixels, requests: readonly JpegRequest[]): Promise<Uint8Array[]>;
}

export interface PdfiumDocument<Picture> {
  pageCount: number;
  contents(): PdfContents;
  pageSize(page: number): Size;
  draw(page: number, region: Box, sizePx: Size): Promise<Picture>;
  toJpegs(page: number, requests: readonly JpegRequest[]): Promise<Uint8Array[]>;
}

async function startPdfium(wasm: WebAssembly.Module): Promise<WrappedPdfiumModule> {
  const library = await new Promise<WrappedPdfiumModule>((resolve, reject) => {
    init({
      instantiateWasm(imports, receive) {
        WebAssembly.instantiate(wasm, imports).then(receive, reject);
        return {};
      },
    }).then(resolve, reject);
  });
  library.PDFiumExt_Init();
  return library;
}

function allocate(library: WrappedPdfiumModule, sizeBytes: number): number {
  const address = library.pdfium.wasmExports.malloc(sizeBytes);
  if (!address) throw new Error(`PDFium could not get ${sizeBytes} bytes of memory.`);
  return address;
}

async function loadDocument(library: WrappedPdfiumModule, source: ByteSource): Promise<number> {
  const { sizeBytes } = source;
  const address = allocate(library, sizeBytes);
  await readChunks(source, (chunk, offset) => library.pdfium.HEAPU8.set(chunk, address + offset));
  if (isCutShort(library.pdfium.HEAPU8.subarray(address, address + sizeBytes))) {
    throw refusal('pdf-damaged');
  }

  const document = library.FPDF_LoadMemDocument(address, sizeBytes, '');
  if (document && library.FPDF_GetPageCount(document) > 0) return document;
  const error = library.FPDF_GetLastError();
  if (error === ERROR_PASSWORD) throw refusal('pdf-password');
  throw refusal(error === ERROR_SECURITY ? 'pdf-protected' : 'pdf-damaged');
}

/**
 * WebAssembly memory never shrinks, so each document has a PDFium of its own. There is nothing to
 * close: letting go of the result frees it all.
 */
async function openDocument(
  wasm: WebAssembly.Module,
  source: ByteSource,
  fonts: ReadonlyMap<CjkFont, Uint8Array>,
) {
  const library = await startPdfium(wasm);
  const wantedFonts = new Set<CjkFont>();
  offerFonts(library, fonts, wantedFonts);
  const document = await loadDocument(library, source);
  const form = library.FPDF_GetFormType(document)
    ? library.PDFiumExt_InitFormFillEnvironment(document, library.PDFiumExt_OpenFormFillInfo())
    : 0;
  const sizeAddress = allocate(library, 8);

  // Parsing a dense drawing takes longer than drawing a part of it, so the last page stays loaded.
  let loaded: { page: number; handle: number } | undefined;

  function loadPage(page: number): number {
    if (loaded?.page === page) return loaded.handle;
    const handle = library.FPDF_LoadPage(document, page - 1);
    if (!handle) throw refusal('pdf-damaged');
    if (form) library.FORM_OnAfterLoadPage(handle, form);
    if (form && loaded) library.FORM_OnBeforeClosePage(loaded.handle, form);
    if (loaded) library.FPDF_ClosePage(loaded.handle);
    loaded = { page, handle };
    return handle;
  }

  function pageSize(page: number): Size {
    if (!library.FPDF_GetPageSizeByIndexF(document, page - 1, sizeAddress)) {
      throw refusal('pdf-damaged');
    }
    return {
      width: library.pdfium.getValue(sizeAddress, 'float'),
      height: library.pdfium.getValue(sizeAddress + 4, 'float'),
    };
  }

  function render(page: number, region: Box, { width, height }: Size): Pixels {
    const handle = loadPage(page);
    const size = pageSize(page);
    const scaleX = width / region.width;
    const scaleY = height / region.height;
    const placement = [
      Math.round(-region.x * scaleX),
      Math.round(-region.y * scaleY),
      Math.round(size.width * scaleX),
      Math.round(size.height * scaleY),
      0,
      DRAW_ANNOTATIONS | RED_FIRST,
    ] as const;

    const sizeBytes = width * height * 4;
    const address = allocate(library, sizeBytes);
    const bitmap = library.FPDFBitmap_CreateEx(
      width,
      height,
      FORMAT_WITH_ALPHA,
      address,
      width * 4,
    );
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    library.FPDF_RenderPageBitmap(bitmap, handle, ...placement);
    if (form) library.FPDF_FFLDraw(form, bitmap, handle, ...placement);
    const { buffer } = library.pdfium.HEAPU8.slice(address, address + sizeBytes);
    library.FPDFBitmap_Destroy(bitmap);
    library.pdfium.wasmExports.free(address);
    return { width, height, data: new Uint8ClampedArray(buffer) };
  }

  return {
    contents: () => readContents(library, document),
    pageCount: library.FPDF_GetPageCount(document),
    pageSize,
    render,
    wantedFonts,
  };
}

export async function openWithPdfium<Picture>(
  wasm: WebAssembly.Module,
  source: ByteSource,
  encoder: PixelEncoder<Picture>,
  readFont: ReadFont,
): Promise<PdfiumDocument<Picture>> {
  const fonts = new Map<CjkFont, Uint8Array>();
  let opening = openDocument(wasm, source, fonts);
  const { contents, pageCount, pageSize } = await opening;

  async function reopenWith(names: CjkFont[]): ReturnType<typeof openDocument> {
    for (const name of names) fonts.set(name, await readFont(name));
    return openDocument(wasm, source, fonts);
  }

  /** PDFium remembers a font that it did not get, so the document is opened again once it is here. */
  async function render(page: number, region: Box, sizePx: Size): Promise<Pixels> {
    for (;;) {
      const attempt = opening;
      const document = await attempt;
      const pixels = document.render(page, region, sizePx);
      if (document.wantedFonts.size === 0) return pixels;
      if (opening === attempt) opening = reopenWith([...document.wantedFonts]);
    }
  }

  return {
    contents,
    pageCount,
    pageSize,
    draw: async (page, region, sizePx) => encoder.forScreen(await render(page, region, sizePx)),
    async toJpegs(page, requests) {
      if (!requests[0]) return [];
      const pixels = await render(page, { x: 0, y: 0, ...pageSize(page) }, requests[0].sizePx);
      return encoder.toJpegs(pixels, requests);
    },
  };
}

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Box, Size } from '../../domain/coordinates';
import { readChunks } from '../../domain/read-chunks';
import type { Steps } from '../../domain/rooms/page';
import type { RoomMap } from '../../domain/rooms/room-map';
import type { ByteSource } from '../files/types';
import type { Pixels } from '../images/canvas-pictures';
import { offerFonts, type CjkFont } from './cjk-fonts';
import { readContents } from './contents';
import { isCutShort } from './cut-short';
import { countPicturePixels } from './page-pictures';
import { readRooms } from './page-rooms';
import { refusal } from './refusals';
import type { PdfContents } from './types';

// Values from PDFium's fpdfview.h.
const ERROR_PASSWORD = 4;
const ERROR_SECURITY = 5;
const FORMAT_WITH_ALPHA = 4;
const DRAW_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const WHITE = 0xffffffff;

/** A drawing for the screen waits about this long behind the search for rooms. */
const SLICE_MS = 20;

/** One of the equal bands of a picture, counted from 0 at the top. */
interface Strip {
  index: number;
  count: number;
}

export interface OpenDocument {
  pageCount: number;
  contents(): PdfContents;
  pageSize(page: number): Size;
  render(page: number, region: Box, sizePx: Size, strip?: Strip): Pixels;
  picturePixels(page: number): number;
  findRooms(page: number): RoomMap | null;
  /** Fonts that a page has asked for and not been given. */
  wantedFonts: Set<CjkFont>;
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
export async function openDocument(
  wasm: WebAssembly.Module,
  source: ByteSource,
  fonts: ReadonlyMap<CjkFont, Uint8Array>,
): Promise<OpenDocument> {
  const library = await startPdfium(wasm);
  const wantedFonts = new Set<CjkFont>();
  offerFonts(library, fonts, wantedFonts);
  const document = await loadDocument(library, source);
  const form = library.FPDF_GetFormType(document)
    ? library.PDFiumExt_InitFormFillEnvironment(document, library.PDFiumExt_OpenFormFillInfo())
    : 0;
  const sizeAddress = allocate(library, 8);

  // Parsing a dense drawing takes longer than drawing a part of it, so the last page stays loaded.
  let loaded: { page: number; handle: number; search?: Steps<RoomMap | null> } | undefined;

  function loadPage(page: number): number {
    if (loaded?.page === page) return loaded.handle;
    const handle = library.FPDF_LoadPage(document, page - 1);
    if (!handle) throw refusal('pdf-damaged');
    if (form) library.FORM_OnAfterLoadPage(handle, form);
    loaded?.search?.return(null);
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

  function render(
    page: number,
    region: Box,
    sizePx: Size,
    { index, count }: Strip = { index: 0, count: 1 },
  ): Pixels {
    const top = Math.round((sizePx.height * index) / count);
    const [width, height] = [sizePx.width, Math.round((sizePx.height * (index + 1)) / count) - top];
    const handle = loadPage(page);
    const size = pageSize(page);
    const scaleX = width / region.width;
    const scaleY = sizePx.height / region.height;
    const placement = [
      Math.round(-region.x * scaleX),
      Math.round(-region.y * scaleY) - top,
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

  function findRooms(page: number): RoomMap | null {
    const handle = loadPage(page);
    const search =
      loaded!.search ??
      readRooms(library, handle, pageSize(page), (...part) => render(page, ...part).data);
    loaded!.search = undefined;
    for (const end = performance.now() + SLICE_MS; performance.now() < end;) {
      const step = search.next();
      if (step.done) return step.value;
    }
    loaded!.search = search;
    return null;
  }

  return {
    findRooms,
    contents: () => readContents(library, document),
    pageCount: library.FPDF_GetPageCount(document),
    pageSize,
    render,
    picturePixels: (page) => countPicturePixels(library, loadPage(page)),
    wantedFonts,
  };
}

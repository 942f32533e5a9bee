import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { readFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import type { Box } from '../../src/domain/coordinates';

/** Boxes are in points from the page's top left corner, and hug the ink. */
export interface TextBox extends Box {
  text: string;
}

export interface ImageBox extends Box {
  widthPx: number;
  heightPx: number;
}

export interface ReadPage {
  width: number;
  height: number;
  /** With `\n` between lines. It includes the text of a vector plan. */
  text: string;
  /** Each stretch of text that was painted in one go, apart from a vector plan's. */
  texts: TextBox[];
  images: ImageBox[];
  /** Lines and shapes, apart from a vector plan's. */
  paths: Box[];
  /** With the number of the page that each leads to. */
  links: (Box & { page: number })[];
  /** The types of the page's structure elements, in reading order. */
  structure: string[];
  /** How many vector plans the page shows. */
  formCount: number;
}

export interface Pixels {
  width: number;
  height: number;
  /** Red, green, blue and alpha. */
  data: Uint8Array;
}

export interface ReadPdf {
  title: string;
  pages: ReadPage[];
  bookmarks: { title: string; page: number }[];
  /** Of all pages. */
  text: string;
  /** Pages count from 1. */
  render(pageNumber: number, pixelsPerPoint: number): Pixels;
  /** The file and every stream in it that inflates, with a character for each byte. */
  decompressed(): string;
}

const [TEXT, PATH, IMAGE, FORM] = [1, 2, 3, 5];
const WITH_ANNOTATIONS_AS_RGBA = 0x01 | 0x10;

let engine: Promise<WrappedPdfiumModule> | undefined;

async function startEngine() {
  const wasmBinary = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({ wasmBinary });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** Reads a PDF with PDFium, which shares no code with the report's writer. */
export async function readPdf(bytes: Uint8Array): Promise<ReadPdf> {
  const lib = await (engine ??= startEngine());
  const { pdfium } = lib;

  function withMemory<T>(size: number, work: (pointer: number) => T): T {
    const pointer = pdfium.wasmExports.malloc(size);
    try {
      return work(pointer);
    } finally {
      pdfium.wasmExports.free(pointer);
    }
  }

  function withDocument<T>(work: (document: number) => T): T {
    return withMemory(bytes.length, (pointer) => {
      pdfium.HEAPU8.set(bytes, pointer);
      const document = lib.FPDF_LoadMemDocument(pointer, bytes.length, '');
      if (!document) throw new Error(`PDFium error ${lib.FPDF_GetLastError()}`);
      const result = work(document);
      lib.FPDF_CloseDocument(document);
      return result;
    });
  }

  function string(fill: (pointer: number, size: number) => number, size = fill(0, 0)) {
    return withMemory(size + 2, (pointer) =>
      fill(pointer, size) > 0 ? pdfium.UTF16ToString(pointer) : '',
    );
  }

  function numbers(type: 'float' | 'i32', count: number, fill: (...pointers: number[]) => unknown) {
    return withMemory(4 * count, (first) => {
      const pointers = Array.from({ length: count }, (_, index) => first + 4 * index);
      fill(...pointers);
      return pointers.map((pointer) => pdfium.getValue(pointer, type));
    });
  }

  function readLinks(document: number, page: number) {
    return Array.from({ length: lib.FPDFPage_GetAnnotCount(page) }, (_, index) => {
      const annotation = lib.FPDFPage_GetAnnot(page, index);
      const link = lib.FPDFAnnot_GetLink(annotation);
      const [left, top, right, bottom] = numbers('float', 4, (rect) =>
        lib.FPDFLink_GetAnnotRect(link, rect),
      );
      const target = lib.FPDFDest_GetDestPageIndex(document, lib.FPDFLink_GetDest(document, link));
      lib.FPDFPage_CloseAnnot(annotation);
      const y = lib.FPDF_GetPageHeightF(page) - Math.max(top, bottom);
      return { x: left, y, width: right - left, height: Math.abs(top - bottom), page: target + 1 };
    });
  }

  function readStructure(page: number) {
    const tree = lib.FPDF_StructTree_GetForPage(page);
    const typesFrom = (element: number): string[] => [
      string((...buffer) => lib.FPDF_StructElement_GetType(element, ...buffer)),
      ...Array.from({ length: lib.FPDF_StructElement_CountChildren(element) }, (_, index) =>
        lib.FPDF_StructElement_GetChildAtIndex(element, index),
      )
        .filter(Boolean)
        .flatMap(typesFrom),
    ];
    const root = tree && lib.FPDF_StructTree_GetChildAtIndex(tree, 0);
    const types = root ? typesFrom(root) : [];
    lib.FPDF_StructTree_Close(tree);
    return types;
  }

  function readBookmarks(document: number, parent = 0): ReadPdf['bookmarks'] {
    const found = [];
    for (let at = lib.FPDFBookmark_GetFirstChild(document, parent); at;) {
      const title = string((...buffer) => lib.FPDFBookmark_GetTitle(at, ...buffer));
      const page =
        lib.FPDFDest_GetDestPageIndex(document, lib.FPDFBookmark_GetDest(document, at)) + 1;
      found.push({ title, page }, ...readBookmarks(document, at));
      at = lib.FPDFBookmark_GetNextSibling(document, at);
    }
    return found;
  }

  function readPage(document: number, index: number): ReadPage {
    const page = lib.FPDF_LoadPage(document, index);
    const textPage = lib.FPDFText_LoadPage(page);
    const count = lib.FPDFText_CountChars(textPage);
    const text = string((pointer) => lib.FPDFText_GetText(textPage, 0, count, pointer), 4 * count);
    const read: ReadPage = {
      width: lib.FPDF_GetPageWidthF(page),
      height: lib.FPDF_GetPageHeightF(page),
      // PDFium puts U+FFFE in place of a hyphen that ends a line.
      text: text.replaceAll('\r\n', '\n').replaceAll('\ufffe', '-\n'),
      texts: [],
      images: [],
      paths: [],
      links: readLinks(document, page),
      structure: readStructure(page),
      formCount: 0,
    };

    for (let at = 0; at < lib.FPDFPage_CountObjects(page); at++) {
      const object = lib.FPDFPage_GetObject(page, at);
      const type = lib.FPDFPageObj_GetType(object);
      const [left, bottom, right, top] = numbers('float', 4, (...edges) =>
        lib.FPDFPageObj_GetBounds(object, ...edges),
      );
      const box = { x: left, y: read.height - top, width: right - left, height: top - bottom };
      if (type === FORM) read.formCount++;
      if (type === PATH) read.paths.push(box);
      if (type === TEXT) {
        const own = string((...buffer) => lib.FPDFTextObj_GetText(object, textPage, ...buffer));
        if (own.trim()) read.texts.push({ text: own.trim(), ...box });
      }
      if (type === IMAGE) {
        const [widthPx, heightPx] = numbers('i32', 2, (...size) =>
          lib.FPDFImageObj_GetImagePixelSize(object, ...size),
        );
        read.images.push({ widthPx, heightPx, ...box });
      }
    }
    lib.FPDFText_ClosePage(textPage);
    lib.FPDF_ClosePage(page);
    return read;
  }

  function render(document: number, pageNumber: number, pixelsPerPoint: number): Pixels {
    const page = lib.FPDF_LoadPage(document, pageNumber - 1);
    const width = Math.round(lib.FPDF_GetPageWidthF(page) * pixelsPerPoint);
    const height = Math.round(lib.FPDF_GetPageHeightF(page) * pixelsPerPoint);
    const bitmap = lib.FPDFBitmap_Create(width, height, 1);
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
    lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS_AS_RGBA);
    const start = lib.FPDFBitmap_GetBuffer(bitmap);
    const data = pdfium.HEAPU8.slice(start, start + 4 * width * height);
    lib.FPDFBitmap_Destroy(bitmap);
    lib.FPDF_ClosePage(page);
    return { width, height, data };
  }

  const { title, pages, bookmarks } = withDocument((document) => ({
    title: string((...buffer) => lib.FPDF_GetMetaText(document, 'Title', ...buffer)),
    bookmarks: readBookmarks(document),
    pages: Array.from({ length: lib.FPDF_GetPageCount(document) }, (_, index) =>
      readPage(document, index),
    ),
  }));

  return {
    title,
    pages,
    bookmarks,
    text: pages.map((page) => page.text).join('\n'),
    render: (...request) => withDocument((document) => render(document, ...request)),
    decompressed: () => decompress(Buffer.from(bytes)),
  };
}

function decompress(file: Buffer): string {
  const text = file.toString('latin1');
  const parts = [text];
  for (const { index, 0: keyword } of text.matchAll(/(?<!end)stream\r?\n/g)) {
    try {
      parts.push(inflateSync(file.subarray(index + keyword.length)).toString('latin1'));
    } catch {
      // Not deflated, so it is already in the file's own text.
    }
  }
  return parts.join('\n');
}

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Bookmark, PdfContents } from './types';

const MAX_BOOKMARKS = 20_000;
/** Far more than a name can use. */
const MAX_TEXT_BYTES = 4096;

/** From PDFium's fpdf_doc.h. Other actions lead to pages of other files, or to no page. */
const ACTION_GO_TO = 1;

export function readContents(library: WrappedPdfiumModule, document: number): PdfContents {
  const { pdfium } = library;
  const buffer = pdfium.wasmExports.malloc(MAX_TEXT_BYTES);

  /** PDFium gives the size that the text needs, and writes it only if it fits. */
  function textOf(write: (address: number, sizeBytes: number) => number): string {
    const sizeBytes = write(buffer, MAX_TEXT_BYTES);
    return sizeBytes > 0 && sizeBytes <= MAX_TEXT_BYTES ? pdfium.UTF16ToString(buffer) : '';
  }

  function pageOf(bookmark: number): number | null {
    const action = library.FPDFBookmark_GetAction(bookmark);
    if (action && library.FPDFAction_GetType(action) !== ACTION_GO_TO) return null;
    const destination = library.FPDFBookmark_GetDest(document, bookmark);
    const index = destination ? library.FPDFDest_GetDestPageIndex(document, destination) : -1;
    return index < 0 ? null : index + 1;
  }

  const bookmarks: Bookmark[] = [];
  // In a damaged file, bookmarks can lead back to each other.
  const seen = new Set([0]);
  const ahead = [{ handle: library.FPDFBookmark_GetFirstChild(document, 0), depth: 0 }];
  while (ahead.length > 0 && bookmarks.length < MAX_BOOKMARKS) {
    const { handle, depth } = ahead.pop()!;
    if (seen.has(handle)) continue;
    seen.add(handle);
    const title = textOf((...into) => library.FPDFBookmark_GetTitle(handle, ...into));
    bookmarks.push({ title, page: pageOf(handle), depth });
    ahead.push(
      { handle: library.FPDFBookmark_GetNextSibling(document, handle), depth },
      { handle: library.FPDFBookmark_GetFirstChild(document, handle), depth: depth + 1 },
    );
  }

  const labels = Array.from({ length: library.FPDF_GetPageCount(document) }, (_, index) =>
    textOf((...into) => library.FPDF_GetPageLabel(document, index, ...into)),
  );
  pdfium.wasmExports.free(buffer);
  return { labels, bookmarks };
}

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

/** From PDFium's fpdf_edit.h. */
const OBJECT_IMAGE = 3;
/** A scan or a shaded ground comes before the lines that are drawn over it. */
const FIRST_OBJECTS = 2000;

/** How many pixels the page's own pictures have. */
export function countPicturePixels(library: WrappedPdfiumModule, page: number): number {
  const { pdfium } = library;
  const size = pdfium.wasmExports.malloc(8);
  const count = Math.min(FIRST_OBJECTS, library.FPDFPage_CountObjects(page));
  let pixels = 0;
  for (let index = 0; index < count; index++) {
    const object = library.FPDFPage_GetObject(page, index);
    const isPicture = library.FPDFPageObj_GetType(object) === OBJECT_IMAGE;
    if (isPicture && library.FPDFImageObj_GetImagePixelSize(object, size, size + 4)) {
      pixels += pdfium.getValue(size, 'i32') * pdfium.getValue(size + 4, 'i32');
    }
  }
  pdfium.wasmExports.free(size);
  return pixels;
}

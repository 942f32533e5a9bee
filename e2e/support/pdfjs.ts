import { dirname, join } from 'node:path';
import type { Entries } from '../../test/support/fill-with-pdfium';

const FONTS = join(dirname(require.resolve('pdfjs-dist/package.json')), 'standard_fonts/');

async function withDocument<Result>(bytes: Uint8Array, work: (document) => Promise<Result>) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: FONTS,
    verbosity: 0,
  });
  return work(await task.promise).finally(() => task.destroy());
}

/** Sets values as Firefox's form controls do, and saves as its Save button does. */
export function fillWithPdfjs(bytes: Uint8Array, entries: Entries): Promise<Uint8Array> {
  return withDocument(bytes, async (document) => {
    for (let number = 1; number <= document.numPages; number++) {
      for (const { id, alternativeText } of await (
        await document.getPage(number)
      ).getAnnotations()) {
        const value = entries[alternativeText];
        if (value) document.annotationStorage.setValue(id, { value });
      }
    }
    return document.saveDocument();
  });
}

export function renderWithPdfjs(bytes: Uint8Array, pageNumber: number, scale: number) {
  return withDocument(bytes, async (document) => {
    const page = await document.getPage(pageNumber);
    const viewport = page.getViewport({ scale });
    const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
    const { canvas, context } = document.canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    return { width, height, data: context.getImageData(0, 0, width, height).data };
  });
}

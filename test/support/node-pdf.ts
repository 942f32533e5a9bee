import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { Pixels } from '../../src/platform/images/canvas-pictures';
import { openWithPdfium, type PixelEncoder } from '../../src/platform/pdf/pdfium';
import { explainRefusal } from '../../src/platform/pdf/refusals';
import type { PdfEngine } from '../../src/platform/pdf/types';
import { nodeFonts } from './node-fonts';
import { holdTemporary } from './node-images';

const pictureOf = ({ data, width, height }: Pixels) =>
  sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } });

export const sharpEncoder: PixelEncoder<Uint8Array> = {
  forScreen: (pixels) => pictureOf(pixels).png().toBuffer(),
  toJpegs: (pixels, requests) =>
    Promise.all(
      requests.map(({ sizePx, quality }) =>
        pictureOf(pixels)
          .resize({ ...sizePx, fit: 'fill' })
          .jpeg({ quality: Math.round(quality * 100) })
          .toBuffer(),
      ),
    ),
};

export function compilePdfium() {
  return WebAssembly.compile(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')));
}

export function nodePdf(): PdfEngine {
  let wasm: WebAssembly.Module | undefined;
  return {
    warmUp: () => () => {},
    async open(source) {
      wasm ??= await compilePdfium();
      const document = await openWithPdfium(wasm, source, sharpEncoder, nodeFonts.read).catch(
        explainRefusal,
      );
      return {
        pageCount: document.pageCount,
        contents: async () => document.contents(),
        pageSize: (page) => Promise.resolve(page).then(document.pageSize).catch(explainRefusal),
        draw: (...request) => document.draw(...request).then(holdTemporary, explainRefusal),
        toJpegs: (...request) => document.toJpegs(...request).catch(explainRefusal),
        findRooms: (page) => document.findRooms(page).catch(explainRefusal),
        close: async () => {},
      };
    },
  };
}

'use dom';

import wasmBase64 from '@embedpdf/pdfium/pdfium.wasm';
import { fromBase64 } from '../hidden-page/base64';
import type { PageProps } from '../hidden-page/bridge';
import { useServeJobs } from '../hidden-page/serve-jobs';
import { bytesOf, encodeJpegs, encodePng } from '../images/canvas-pictures';
import { createPdfJobs } from './pdf-jobs';

/** Hermes has no WebAssembly, so on a phone PDFium runs in this page. */
export default function PdfPage(bridge: PageProps): null {
  useServeJobs(bridge, (pull) =>
    createPdfJobs(pull, WebAssembly.compile(fromBase64(wasmBase64)), {
      forScreen: (pixels) => encodePng(pixels).then(bytesOf),
      toJpegs: encodeJpegs,
    }),
  );
  return null;
}

import sharp from 'sharp';
import { toBase64 } from '../../src/platform/hidden-page/base64';
import type { PageProps } from '../../src/platform/hidden-page/bridge';
import { useServeJobs } from '../../src/platform/hidden-page/serve-jobs';
import { createPdfJobs } from '../../src/platform/pdf/pdf-jobs';
import { compilePdfium, sharpEncoder } from '../support/node-pdf';

const asJson = (value: unknown) => JSON.parse(JSON.stringify({ value })).value;

/** Expo carries every argument and result as JSON. */
const overJson = (bridge: PageProps): PageProps => ({
  nextJob: async () => asJson(await bridge.nextJob()),
  finishJob: (outcome) => bridge.finishJob(asJson(outcome)),
  readChunk: bridge.readChunk,
});

/** The page's own jobs and real PDFium, with sharp in place of a canvas. */
export function PdfPage(bridge: PageProps) {
  useServeJobs(overJson(bridge), (pull) => createPdfJobs(pull, compilePdfium(), sharpEncoder));
  return null;
}

export function FlattenPage(bridge: PageProps) {
  useServeJobs(overJson(bridge), (pull) => ({
    async toJpegOnWhite(png, { quality }) {
      const picture = sharp(await pull(png).read(0, png.sizeBytes));
      picture.flatten({ background: 'white' }).jpeg({ quality: Math.round(quality * 100) });
      return toBase64(await picture.toBuffer());
    },
  }));
  return null;
}

import type { Box, Size } from '../../domain/coordinates';
import { toBase64 } from '../hidden-page/base64';
import type { SharedSource } from '../hidden-page/bridge';
import type { PullSource } from '../hidden-page/serve-jobs';
import type { JpegRequest } from '../images/types';
import { openWithPdfium, type PdfiumDocument, type PixelEncoder } from './pdfium';

/** Every job names its file, so a page that has restarted can open it again. Pictures are base64. */
export type PdfJobs = {
  pageCount(file: SharedSource): Promise<number>;
  pageSize(file: SharedSource, page: number): Promise<Size>;
  drawPng(file: SharedSource, page: number, region: Box, sizePx: Size): Promise<string>;
  toJpegs(file: SharedSource, page: number, requests: readonly JpegRequest[]): Promise<string[]>;
  close(file: SharedSource): Promise<void>;
};

export function createPdfJobs(
  pull: PullSource,
  wasm: Promise<WebAssembly.Module>,
  encoder: PixelEncoder<Uint8Array>,
): PdfJobs {
  const documents = new Map<number, PdfiumDocument<Uint8Array>>();

  async function open(file: SharedSource): Promise<PdfiumDocument<Uint8Array>> {
    const document =
      documents.get(file.id) ?? (await openWithPdfium(await wasm, pull(file), encoder));
    documents.set(file.id, document);
    return document;
  }

  return {
    pageCount: async (file) => (await open(file)).pageCount,
    pageSize: async (file, page) => (await open(file)).pageSize(page),
    drawPng: async (file, ...request) => toBase64(await (await open(file)).draw(...request)),
    async toJpegs(file, ...request) {
      const jpegs = await (await open(file)).toJpegs(...request);
      return jpegs.map(toBase64);
    },
    async close(file) {
      documents.delete(file.id);
    },
  };
}

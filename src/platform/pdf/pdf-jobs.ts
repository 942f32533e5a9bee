import { joinBytes } from '../../domain/bytes';
import type { Box, Size } from '../../domain/coordinates';
import type { RoomMap } from '../../domain/rooms/room-map';
import type { ByteSource } from '../files/types';
import { toBase64 } from '../hidden-page/base64';
import type { SharedSource } from '../hidden-page/bridge';
import type { PullSource } from '../hidden-page/serve-jobs';
import type { JpegRequest } from '../images/types';
import type { CjkFont } from './cjk-fonts';
import { openWithPdfium, practise, type PdfiumDocument, type PixelEncoder } from './pdfium';
import type { PdfContents } from './types';

/** With the fonts that it may need. Their sizes are not known until they are read. */
export type SharedPdf = SharedSource & { fonts: Record<CjkFont, SharedSource> };

const FONT_CHUNK_BYTES = 2 * 1024 * 1024;

async function readToEnd(source: ByteSource): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  do chunks.push(await source.read(chunks.length * FONT_CHUNK_BYTES, FONT_CHUNK_BYTES));
  while (chunks.at(-1)!.length === FONT_CHUNK_BYTES);
  return joinBytes(chunks);
}

/** Every job names its file, so a page that has restarted can open it again. Pictures are base64. */
export type PdfJobs = {
  practise(): Promise<void>;
  pageCount(file: SharedPdf): Promise<number>;
  contents(file: SharedPdf): Promise<PdfContents>;
  pageSize(file: SharedPdf, page: number): Promise<Size>;
  drawPng(file: SharedPdf, page: number, region: Box, sizePx: Size): Promise<string>;
  toJpegs(file: SharedPdf, page: number, requests: readonly JpegRequest[]): Promise<string[]>;
  findRooms(file: SharedPdf, page: number): Promise<RoomMap | null>;
  close(file: SharedPdf): Promise<void>;
};

export function createPdfJobs(
  pull: PullSource,
  wasm: Promise<WebAssembly.Module>,
  encoder: PixelEncoder<Uint8Array>,
): PdfJobs {
  const documents = new Map<number, PdfiumDocument<Uint8Array>>();

  async function open(file: SharedPdf): Promise<PdfiumDocument<Uint8Array>> {
    const document =
      documents.get(file.id) ??
      (await openWithPdfium(await wasm, pull(file), encoder, (name) =>
        readToEnd(pull(file.fonts[name])),
      ));
    documents.set(file.id, document);
    return document;
  }

  return {
    practise: async () => practise(await wasm, encoder),
    pageCount: async (file) => (await open(file)).pageCount,
    contents: async (file) => (await open(file)).contents(),
    pageSize: async (file, page) => (await open(file)).pageSize(page),
    drawPng: async (file, ...request) => toBase64(await (await open(file)).draw(...request)),
    async toJpegs(file, ...request) {
      const jpegs = await (await open(file)).toJpegs(...request);
      return jpegs.map(toBase64);
    },
    findRooms: async (file, page) => (await open(file)).findRooms(page),
    async close(file) {
      documents.delete(file.id);
    },
  };
}

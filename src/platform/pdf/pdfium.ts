import type { Box, Size } from '../../domain/coordinates';
import type { RoomMap } from '../../domain/rooms/room-map';
import type { ByteSource } from '../files/types';
import type { Pixels } from '../images/canvas-pictures';
import type { JpegRequest } from '../images/types';
import type { CjkFont, ReadFont } from './cjk-fonts';
import { openDocument, type OpenDocument } from './pdfium-document';
import { practicePdf } from './practice-page';
import type { PdfContents } from './types';

/** Each host encodes with what it has. `Picture` is what it hands on for the screen. */
export interface PixelEncoder<Picture> {
  forScreen(pixels: Pixels): Promise<Picture>;
  toJpegs(pixels: Pixels, requests: readonly JpegRequest[]): Promise<Uint8Array[]>;
}

export interface PdfiumDocument<Picture> {
  pageCount: number;
  contents(): PdfContents;
  pageSize(page: number): Size;
  draw(page: number, region: Box, sizePx: Size): Promise<Picture>;
  toJpegs(page: number, requests: readonly JpegRequest[]): Promise<Uint8Array[]>;
  findRooms(page: number): Promise<RoomMap | null>;
  render(...request: Parameters<OpenDocument['render']>): Promise<Pixels>;
  picturePixels(page: number): Promise<number>;
}

export async function openWithPdfium<Picture>(
  wasm: WebAssembly.Module,
  source: ByteSource,
  encoder: PixelEncoder<Picture>,
  readFont: ReadFont,
): Promise<PdfiumDocument<Picture>> {
  const fonts = new Map<CjkFont, Uint8Array>();
  let opening = openDocument(wasm, source, fonts);
  let latest = await opening;

  async function reopenWith(names: CjkFont[]): Promise<OpenDocument> {
    for (const name of names) fonts.set(name, await readFont(name));
    latest = await openDocument(wasm, source, fonts);
    return latest;
  }

  /** PDFium remembers a font that it did not get, so the document is opened again once it is here. */
  async function withFonts<Result>(work: (document: OpenDocument) => Result): Promise<Result> {
    for (;;) {
      const attempt = opening;
      const document = await attempt;
      const result = work(document);
      if (document.wantedFonts.size === 0) return result;
      if (opening === attempt) opening = reopenWith([...document.wantedFonts]);
    }
  }

  const render: PdfiumDocument<Picture>['render'] = (...request) =>
    withFonts((document) => document.render(...request));

  return {
    findRooms: (page) => withFonts((document) => document.findRooms(page)),
    picturePixels: (page) => withFonts((document) => document.picturePixels(page)),
    render,
    contents: () => latest.contents(),
    pageCount: latest.pageCount,
    pageSize: (page) => latest.pageSize(page),
    draw: async (page, region, sizePx) => encoder.forScreen(await render(page, region, sizePx)),
    async toJpegs(page, requests) {
      if (!requests[0]) return [];
      const pixels = await render(
        page,
        { x: 0, y: 0, ...latest.pageSize(page) },
        requests[0].sizePx,
      );
      return encoder.toJpegs(pixels, requests);
    },
  };
}

export async function practise(
  wasm: WebAssembly.Module,
  encoder: PixelEncoder<unknown>,
): Promise<void> {
  const bytes = practicePdf();
  const source = { sizeBytes: bytes.length, read: async () => bytes };
  const document = await openDocument(wasm, source, new Map());
  const size = document.pageSize(1);
  await encoder.forScreen(document.render(1, { x: 0, y: 0, ...size }, size));
}

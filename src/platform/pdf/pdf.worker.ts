import wasmPath from '@embedpdf/pdfium/pdfium.wasm';
import { expose } from 'comlink';
import { joinBytes } from '../../domain/bytes';
import type { Box, Size } from '../../domain/coordinates';
import type { ByteSource } from '../files/types';
import { encodeJpegs, encodePng, type Pixels } from '../images/canvas-pictures';
import type { ReadFont } from './cjk-fonts';
import { openWithPdfium, practise, type PdfiumDocument } from './pdfium';

const SLOW_PICTURE_PIXELS = 25e6;
/** Small enough for several workers to hold a copy each. */
const SMALL_FILE_BYTES = 20e6;

const encoder = { forScreen: encodePng, toJpegs: encodeJpegs };

class PdfWorker {
  private document!: PdfiumDocument<Blob>;
  private isSmall = false;

  /** Not streamed, which would depend on a static host knowing the file's media type. */
  async compile(): Promise<WebAssembly.Module> {
    const response = await fetch(new URL(wasmPath, import.meta.url));
    return WebAssembly.compile(await response.arrayBuffer());
  }

  practise = (wasm: WebAssembly.Module): Promise<void> => practise(wasm, encoder);

  async open(
    wasm: WebAssembly.Module,
    sizeBytes: number,
    read: ByteSource['read'],
    readFont: ReadFont,
  ): Promise<number> {
    this.document = await openWithPdfium(wasm, { sizeBytes, read }, encoder, readFont);
    this.isSmall = sizeBytes < SMALL_FILE_BYTES;
    return this.document.pageCount;
  }

  /** Null if several workers would be quicker, even after each has opened the file. */
  async drawAlone(page: number, region: Box, sizePx: Size): Promise<Blob | null> {
    const { width, height } = this.document.pageSize(page);
    const share = (region.width * region.height) / (width * height);
    const isSlow =
      this.isSmall && share * (await this.document.picturePixels(page)) > SLOW_PICTURE_PIXELS;
    return isSlow ? null : this.document.draw(page, region, sizePx);
  }

  joinStrips(strips: Pixels[]): Promise<Blob> {
    const { width } = strips[0]!;
    const bytes = joinBytes(strips.map(({ data }) => new Uint8Array(data.buffer)));
    return encodePng({
      width,
      height: bytes.length / 4 / width,
      data: new Uint8ClampedArray(bytes),
    });
  }

  contents: PdfiumDocument<Blob>['contents'] = () => this.document.contents();
  pageSize: PdfiumDocument<Blob>['pageSize'] = (page) => this.document.pageSize(page);
  render: PdfiumDocument<Blob>['render'] = (...request) => this.document.render(...request);
  findRooms: PdfiumDocument<Blob>['findRooms'] = (page) => this.document.findRooms(page);
  toJpegs: PdfiumDocument<Blob>['toJpegs'] = (...request) => this.document.toJpegs(...request);
}

export type { PdfWorker };

expose(new PdfWorker());

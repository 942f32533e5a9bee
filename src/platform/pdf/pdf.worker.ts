import wasmPath from '@embedpdf/pdfium/pdfium.wasm';
import { expose } from 'comlink';
import type { ByteSource } from '../files/types';
import { encodeJpegs, encodePng } from '../images/canvas-pictures';
import type { ReadFont } from './cjk-fonts';
import { openWithPdfium, type PdfiumDocument } from './pdfium';

class PdfWorker {
  private document!: PdfiumDocument<Blob>;

  /** Not streamed, which would depend on a static host knowing the file's media type. */
  async compile(): Promise<WebAssembly.Module> {
    const response = await fetch(new URL(wasmPath, import.meta.url));
    return WebAssembly.compile(await response.arrayBuffer());
  }

  async open(
    wasm: WebAssembly.Module,
    sizeBytes: number,
    read: ByteSource['read'],
    readFont: ReadFont,
  ): Promise<number> {
    this.document = await openWithPdfium(
      wasm,
      { sizeBytes, read },
      { forScreen: encodePng, toJpegs: encodeJpegs },
      readFont,
    );
    return this.document.pageCount;
  }

  contents: PdfiumDocument<Blob>['contents'] = () => this.document.contents();
  pageSize: PdfiumDocument<Blob>['pageSize'] = (page) => this.document.pageSize(page);
  draw: PdfiumDocument<Blob>['draw'] = (...request) => this.document.draw(...request);
  toJpegs: PdfiumDocument<Blob>['toJpegs'] = (...request) => this.document.toJpegs(...request);
}

export type { PdfWorker };

expose(new PdfWorker());

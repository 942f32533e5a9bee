import { expose } from 'comlink';
import { shrinkTo, type Box, type Size } from '../../domain/coordinates';
import { drawOnWhite, encodeJpeg } from './canvas-pictures';
import type { JpegRequest, PictureFormat } from './types';

/** Only Safari decodes HEIC itself. */
async function decodeHeic(file: Blob): Promise<ImageData> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({
    buffer: new Uint8Array(await file.arrayBuffer()),
  });
  return new ImageData(data as Uint8ClampedArray<ArrayBuffer>, width, height);
}

class PictureWorker {
  private canvas!: OffscreenCanvas;

  async decode(uri: string, format: PictureFormat, longestSidePx: number): Promise<Size> {
    const file = await (await fetch(uri)).blob();
    const bitmap = await createImageBitmap(format === 'heic' ? await decodeHeic(file) : file);
    const sizePx = shrinkTo(bitmap, longestSidePx);
    this.canvas = drawOnWhite(bitmap, sizePx);
    bitmap.close();
    return sizePx;
  }

  toJpeg(request: JpegRequest, region?: Box): Promise<Uint8Array> {
    return encodeJpeg(
      region ? drawOnWhite(this.canvas, request.sizePx, region) : this.canvas,
      request,
    );
  }

  draw(region: Box, sizePx: Size): Promise<Blob> {
    const canvas = drawOnWhite(this.canvas, sizePx, region);
    return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  }
}

export type { PictureWorker };

expose(new PictureWorker());

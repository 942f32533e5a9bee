import type { Box, Size } from '../../domain/coordinates';
import type { JpegRequest } from './types';

type Picture = ImageBitmap | OffscreenCanvas;

/** Rows of red, green, blue and alpha bytes, from the top. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** Kept off the GPU, whose size limit is lower, and from which every pixel is read back anyway. */
function newCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No canvas of ${width} × ${height} pixels is available.`);
  return context;
}

function canvasOf(pixels: Pixels): OffscreenCanvas {
  const context = newCanvas(pixels);
  context.putImageData(new ImageData(pixels.data, pixels.width, pixels.height), 0, 0);
  return context.canvas;
}

export function drawOnWhite(
  picture: Picture,
  sizePx: Size,
  { x, y, width, height }: Box = { x: 0, y: 0, width: picture.width, height: picture.height },
): OffscreenCanvas {
  const context = newCanvas(sizePx);
  context.fillStyle = 'white';
  context.fillRect(0, 0, sizePx.width, sizePx.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, x, y, width, height, 0, 0, sizePx.width, sizePx.height);
  return context.canvas;
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** For a drawing this reaches the screen sooner than a JPEG, or even than uncompressed pixels. */
export function encodePng(pixels: Pixels): Promise<Blob> {
  return canvasOf(pixels).convertToBlob({ type: 'image/png' });
}

export function encodeJpeg(canvas: OffscreenCanvas, request: JpegRequest): Promise<Uint8Array> {
  const { sizePx, quality } = request;
  const fits = canvas.width === sizePx.width && canvas.height === sizePx.height;
  const sized = fits ? canvas : drawOnWhite(canvas, sizePx);
  return sized.convertToBlob({ type: 'image/jpeg', quality }).then(bytesOf);
}

export function encodeJpegs(
  pixels: Pixels,
  requests: readonly JpegRequest[],
): Promise<Uint8Array[]> {
  const canvas = canvasOf(pixels);
  return Promise.all(requests.map((request) => encodeJpeg(canvas, request)));
}

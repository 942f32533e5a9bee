import { expose } from 'comlink';
import { bytesOf } from '../images/canvas-pictures';
import type { Shot } from './types';

/** Few browsers can zoom a lens, so a zoomed shot is the middle of the frame. */
async function encodeShot(frame: VideoFrame, zoom: number): Promise<Shot> {
  const width = Math.round(frame.displayWidth / zoom);
  const height = Math.round(frame.displayHeight / zoom);
  const [x, y] = [(frame.displayWidth - width) / 2, (frame.displayHeight - height) / 2];
  const bitmap = await createImageBitmap(frame, x, y, width, height).finally(() => frame.close());
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { bytes: await bytesOf(jpeg), sizePx: { width, height } };
}

export type EncodeShot = typeof encodeShot;

expose(encodeShot);

'use dom';

import { readChunks } from '../../domain/read-chunks';
import { toBase64 } from '../hidden-page/base64';
import type { PageProps, SharedSource } from '../hidden-page/bridge';
import { useServeJobs } from '../hidden-page/serve-jobs';
import { drawOnWhite, encodeJpeg } from './canvas-pictures';
import type { JpegRequest } from './types';

export type FlattenJobs = {
  /** Gives base64. */
  toJpegOnWhite(png: SharedSource, request: JpegRequest): Promise<string>;
};

/** Lays a PNG on white, for Android, where expo-image-manipulator has no way to. */
export default function FlattenPage(bridge: PageProps): null {
  useServeJobs(bridge, (pull): FlattenJobs => ({
    async toJpegOnWhite(png, request) {
      const chunks: Blob[] = [];
      await readChunks(pull(png), (chunk) => chunks.push(new Blob([chunk as BlobPart])));
      const bitmap = await createImageBitmap(new Blob(chunks));
      const canvas = drawOnWhite(bitmap, request.sizePx);
      bitmap.close();
      return toBase64(await encodeJpeg(canvas, request));
    },
  }));
  return null;
}

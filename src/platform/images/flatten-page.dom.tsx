'use dom';

import { toBase64 } from '../hidden-page/base64';
import type { PageProps, SharedSource } from '../hidden-page/bridge';
import { useServeJobs } from '../hidden-page/serve-jobs';
import { drawOnWhite, encodeJpeg } from './canvas-pictures';
import type { JpegRequest } from './types';

const CHUNK_BYTES = 2 * 1024 * 1024;

export type FlattenJobs = {
  /** Gives base64. */
  toJpegOnWhite(png: SharedSource, request: JpegRequest): Promise<string>;
};

/** Lays a PNG on white, for Android, where expo-image-manipulator has no way to. */
export default function FlattenPage(bridge: PageProps): null {
  useServeJobs(bridge, (pull): FlattenJobs => ({
    async toJpegOnWhite(png, request) {
      const chunks: BlobPart[] = [];
      for (let offset = 0; offset < png.sizeBytes; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, png.sizeBytes - offset);
        chunks.push((await pull(png).read(offset, length)) as BlobPart);
      }
      const bitmap = await createImageBitmap(new Blob(chunks));
      const canvas = drawOnWhite(bitmap, request.sizePx);
      bitmap.close();
      return toBase64(await encodeJpeg(canvas, request));
    },
  }));
  return null;
}

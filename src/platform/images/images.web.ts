import type { ComponentType } from 'react';
import { openBlob } from '../files/open-blob.web';
import { startWorkerSession } from '../worker-session.web';
import type { PictureWorker } from './images.worker';
import type { Images } from './types';

const images: Images = {
  async decode(uri, format, longestSidePx) {
    const { call, end } = startWorkerSession<PictureWorker>('images');
    try {
      return {
        sizePx: await call((worker) => worker.decode(uri, format, longestSidePx)),
        toJpeg: (request, region) => call((worker) => worker.toJpeg(request, region)),
        draw: async (region, sizePx) =>
          openBlob(await call((worker) => worker.draw(region, sizePx))),
        close: async () => end(),
      };
    } catch (error) {
      end();
      throw error;
    }
  },
};

export function createImages(): { images: Images; Host: ComponentType } {
  return { images, Host: () => null };
}

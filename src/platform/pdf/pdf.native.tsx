import type { ComponentType } from 'react';
import type { ByteSource } from '../files/types';
import type { Fonts } from '../fonts/types';
import { fromBase64 } from '../hidden-page/base64';
import type { SharedSource } from '../hidden-page/bridge';
import { createJobQueue, type JobQueue } from '../hidden-page/job-queue';
import { createPageHost } from '../hidden-page/page-host.native';
import { cachePng } from '../images/picture-cache.native';
import type { CjkFont } from './cjk-fonts';
import type { PdfJobs } from './pdf-jobs';
import PdfPage from './pdf-page.dom';
import { explainRefusal } from './refusals';
import type { PdfEngine } from './types';

function lazySource(load: () => Promise<Uint8Array>): ByteSource {
  let loading: Promise<Uint8Array> | undefined;
  return {
    sizeBytes: 0,
    read: async (offset, length) => (await (loading ??= load())).subarray(offset, offset + length),
  };
}

export function createPdfEngine(fonts: Fonts): { engine: PdfEngine; Host: ComponentType } {
  const queue = createJobQueue<PdfJobs>();
  const run: JobQueue<PdfJobs>['run'] = (name, ...args) =>
    queue.run(name, ...args).catch(explainRefusal);

  const engine: PdfEngine = {
    warmUp() {
      // If this fails, so will `open`, which can say why.
      if (!queue.currentPage()) run('practise').catch(() => {});
      return () => {};
    },

    async open(source) {
      const shareFont = (name: CjkFont): SharedSource =>
        queue.share(lazySource(() => fonts.read(name)));
      const file = {
        ...queue.share(source),
        fonts: { chinese: shareFont('chinese'), korean: shareFont('korean') },
      };
      const unshare = (): void => [file, ...Object.values(file.fonts)].forEach(queue.unshare);
      try {
        return {
          pageCount: await run('pageCount', file),
          contents: () => run('contents', file),
          pageSize: (page) => run('pageSize', file, page),
          draw: async (...request) => cachePng(await run('drawPng', file, ...request)),
          toJpegs: async (...request) => (await run('toJpegs', file, ...request)).map(fromBase64),
          findRooms: (page) => run('findRooms', file, page),
          close: () => run('close', file).finally(unshare),
        };
      } catch (error) {
        unshare();
        throw error;
      }
    },
  };
  return { engine, Host: createPageHost(queue, PdfPage) };
}

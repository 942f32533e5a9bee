import type { ComponentType } from 'react';
import { fromBase64 } from '../hidden-page/base64';
import { createJobQueue, type JobQueue } from '../hidden-page/job-queue';
import { createPageHost } from '../hidden-page/page-host.native';
import { cachePng } from '../images/picture-cache.native';
import type { PdfJobs } from './pdf-jobs';
import PdfPage from './pdf-page.dom';
import { explainRefusal } from './refusals';
import type { PdfEngine } from './types';

export function createPdfEngine(): { engine: PdfEngine; Host: ComponentType } {
  const queue = createJobQueue<PdfJobs>();
  const run: JobQueue<PdfJobs>['run'] = (name, ...args) =>
    queue.run(name, ...args).catch(explainRefusal);

  const engine: PdfEngine = {
    async open(source) {
      const file = queue.share(source);
      try {
        return {
          pageCount: await run('pageCount', file),
          pageSize: (page) => run('pageSize', file, page),
          draw: async (...request) => cachePng(await run('drawPng', file, ...request)),
          toJpegs: async (...request) => (await run('toJpegs', file, ...request)).map(fromBase64),
          close: () => run('close', file).finally(() => queue.unshare(file)),
        };
      } catch (error) {
        queue.unshare(file);
        throw error;
      }
    },
  };
  return { engine, Host: createPageHost(queue, PdfPage) };
}

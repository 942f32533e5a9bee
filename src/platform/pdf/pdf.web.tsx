import { proxy } from 'comlink';
import type { ComponentType } from 'react';
import { openBlob } from '../files/open-blob.web';
import type { Fonts } from '../fonts/types';
import { startWorkerSession, type WorkerSession } from '../worker-session.web';
import type { CjkFont } from './cjk-fonts';
import type { PdfWorker } from './pdf.worker';
import { explainRefusal } from './refusals';
import type { PdfEngine } from './types';

export function createPdfEngine(fonts: Fonts): { engine: PdfEngine; Host: ComponentType } {
  // Passed from worker to worker, with all the optimising that the browser has done on it.
  let wasm: WebAssembly.Module | undefined;

  const engine: PdfEngine = {
    async open(source) {
      const session = startWorkerSession<PdfWorker>('pdf');
      const call: WorkerSession<PdfWorker>['call'] = (work) =>
        session.call(work).catch(explainRefusal);
      const read = proxy((offset: number, length: number) => source.read(offset, length));
      const readFont = proxy((name: CjkFont) => fonts.read(name));
      try {
        const compiled = (wasm ??= await call((worker) => worker.compile()));
        return {
          pageCount: await call((worker) =>
            worker.open(compiled, source.sizeBytes, read, readFont),
          ),
          contents: () => call((worker) => worker.contents()),
          pageSize: (page) => call((worker) => worker.pageSize(page)),
          draw: async (...request) => openBlob(await call((worker) => worker.draw(...request))),
          toJpegs: (...request) => call((worker) => worker.toJpegs(...request)),
          close: async () => session.end(),
        };
      } catch (error) {
        session.end();
        throw error;
      }
    },
  };
  return { engine, Host: () => null };
}

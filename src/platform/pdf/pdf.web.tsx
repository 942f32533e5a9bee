import { proxy } from 'comlink';
import type { ComponentType } from 'react';
import { openBlob } from '../files/open-blob.web';
import type { ByteSource } from '../files/types';
import type { Fonts } from '../fonts/types';
import { startWorkerSession, type WorkerSession } from '../worker-session.web';
import type { CjkFont } from './cjk-fonts';
import type { PdfWorker } from './pdf.worker';
import { explainRefusal } from './refusals';
import type { PdfDocument, PdfEngine } from './types';

const MAX_STRIPS = 4;

type Session = WorkerSession<PdfWorker>;

const startSession = (): Session => startWorkerSession('pdf');

export function createPdfEngine(fonts: Fonts): { engine: PdfEngine; Host: ComponentType } {
  // Passed from worker to worker, with all the optimising that the browser has done on it.
  let wasm: WebAssembly.Module | undefined;
  let spare: Session | undefined;

  function openIn(session: Session, source: ByteSource): Promise<number> {
    const read = proxy((offset: number, length: number) => source.read(offset, length));
    const readFont = proxy((name: CjkFont) => fonts.read(name));
    return session.call(async (worker) =>
      worker.open((wasm ??= await worker.compile()), source.sizeBytes, read, readFont),
    );
  }

  /** Each worker keeps the pictures that it has decoded, so the extra ones last for one drawing. */
  async function drawInStrips(
    first: Session,
    source: ByteSource,
    request: Parameters<PdfDocument['draw']>,
  ): Promise<Blob> {
    const count = Math.min(MAX_STRIPS, navigator.hardwareConcurrency);
    const extra = Array.from({ length: count - 1 }, startSession);
    const drawing = [first, ...extra].map(async (session, index) => {
      if (session !== first) await openIn(session, source);
      return session.call((worker) => worker.render(...request, { index, count }));
    });
    const strips = await Promise.all(drawing).finally(() => extra.forEach(({ end }) => end()));
    return first.call((worker) => worker.joinStrips(strips));
  }

  const engine: PdfEngine = {
    warmUp() {
      const session = (spare ??= startSession());
      function giveUp(): void {
        if (spare !== session) return;
        spare = undefined;
        session.end();
      }
      if (!wasm) {
        session
          .call(async (worker) => worker.practise((wasm = await worker.compile())))
          .catch(giveUp);
      }
      return giveUp;
    },

    async open(source) {
      const session = spare ?? startSession();
      spare = undefined;
      const call: Session['call'] = (work) => session.call(work).catch(explainRefusal);
      try {
        return {
          pageCount: await openIn(session, source).catch(explainRefusal),
          contents: () => call((worker) => worker.contents()),
          pageSize: (page) => call((worker) => worker.pageSize(page)),
          draw: (...request) =>
            call(
              async (worker) =>
                (await worker.drawAlone(...request)) ?? drawInStrips(session, source, request),
            ).then(openBlob),
          toJpegs: (...request) => call((worker) => worker.toJpegs(...request)),
          findRooms: (page) => call((worker) => worker.findRooms(page)),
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

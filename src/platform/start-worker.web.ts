/** Starts `<name>.worker.ts`, which the web build bundles on its own into `workers/<name>.js`. */
export function startWorker(name: string): Worker {
  return new Worker(new URL(`workers/${name}.js`, document.baseURI), { type: 'module', name });
}

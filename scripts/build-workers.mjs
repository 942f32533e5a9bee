import { build } from 'esbuild';
import { readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

const outdir = process.env.WORKERS_DIR ?? 'public/workers';

const entryPoints = readdirSync('src', { recursive: true })
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => ({ in: join('src', path), out: basename(path, '.worker.ts') }));

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints,
  outdir,
  bundle: true,
  splitting: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  resolveExtensions: ['.web.ts', '.ts', '.mjs', '.js', '.json'],
  loader: { '.wasm': 'file', '.ttf': 'file' },
  external: ['module', 'node:*'],
  logLevel: 'warning',
});

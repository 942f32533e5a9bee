import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { inputHash } from './input-hash.mjs';

const STAMP = '.input-hash';

function runNode(words, env) {
  const { status } = spawnSync(process.execPath, words, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) throw new Error('The web build failed. The cause is printed above.');
}

function replaceInFile(path, from, to) {
  fs.writeFileSync(path, fs.readFileSync(path, 'utf8').replaceAll(from, to));
}

/** Several static hosts leave out any folder that is named node_modules. */
function movePackageAssets(folder) {
  const [from, to] = ['assets/node_modules', 'assets/packages'];
  if (!fs.existsSync(join(folder, from))) return;
  fs.renameSync(join(folder, from), join(folder, to));
  const bundles = join(folder, '_expo/static/js/web');
  for (const name of fs.readdirSync(bundles)) replaceInFile(join(bundles, name), from, to);
}

async function build(folder) {
  runNode(
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'export',
      '-p',
      'web',
      '--output-dir',
      folder,
    ],
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      WEB_BASE_URL: '.',
    },
  );
  // Not through public/, which Expo also copies into the phone apps.
  runNode(['scripts/build-workers.mjs'], { WORKERS_DIR: join(folder, 'workers') });

  movePackageAssets(folder);
  replaceInFile(join(folder, 'index.html'), "'unsafe-eval'", "'wasm-unsafe-eval'");
  fs.rmSync(join(folder, 'metadata.json'));
  fs.copyFileSync('THIRD-PARTY-NOTICES.md', join(folder, 'THIRD-PARTY-NOTICES.txt'));
  // GitHub Pages otherwise hides _expo.
  fs.writeFileSync(join(folder, '.nojekyll'), '');

  const { buildServiceWorker } = await import('./build-service-worker.mjs');
  await buildServiceWorker(folder);
}

const hash = inputHash('.');
const stamp = join('dist', STAMP);

if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== hash) {
  console.log('Building the web app. The first time takes a minute or two.');
  // Built aside, so that a failed or interrupted build leaves the last good one in place.
  const staging = join('.cache', `web-${process.pid}`);
  try {
    await build(staging);
    fs.writeFileSync(join(staging, STAMP), hash);
    fs.rmSync('dist', { recursive: true, force: true, maxRetries: 5 });
    fs.renameSync(staging, 'dist');
  } finally {
    fs.rmSync(staging, { recursive: true, force: true });
  }
}

import { build } from 'esbuild';
import { join } from 'node:path';
import { getManifest } from 'workbox-build';

const LARGE_FONT_BYTES = 1_000_000;

const isLargeFont = ({ url, size }) => url.endsWith('.ttf') && size > LARGE_FONT_BYTES;

/** Writes a service worker that keeps every file in `folder` for use offline. */
export async function buildServiceWorker(folder) {
  const largeFonts = [];
  const { manifestEntries } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['service-worker.js'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (entries) => {
        largeFonts.push(...entries.filter(isLargeFont).map(({ url }) => url));
        return { manifest: entries.filter((entry) => !isLargeFont(entry)) };
      },
    ],
  });

  await build({
    entryPoints: ['src/platform/installation/service-worker.web.ts'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2022',
    define: {
      APP_FILES: JSON.stringify(manifestEntries),
      LARGE_FONTS: JSON.stringify(largeFonts),
    },
  });
}

import decodeHeic from 'heic-decode';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import type { HeldUri } from '../../src/platform/files/types';
import type { Images } from '../../src/platform/images/types';

export function holdTemporary(bytes: Uint8Array): HeldUri {
  const path = join(mkdtempSync(join(tmpdir(), 'picture-')), 'picture');
  writeFileSync(path, bytes);
  return {
    uri: pathToFileURL(path).href,
    release: () => rmSync(dirname(path), { recursive: true, force: true }),
  };
}

/** Upright. sharp's own build has no HEVC decoder. */
export async function loadPicture(uri: string) {
  const buffer = readFileSync(fileURLToPath(uri));
  if (buffer.toString('latin1', 4, 12) !== 'ftypheic') return sharp(buffer).autoOrient();
  const { data, width, height } = await decodeHeic({ buffer });
  return sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
}

export const nodeImages: Images = {
  async decode(uri, _format, longestSidePx) {
    const { data, info } = await (
      await loadPicture(uri)
    )
      .resize(longestSidePx, longestSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const picture = () => sharp(data, { raw: { width, height, channels } });

    return {
      sizePx: { width, height },
      toJpeg: ({ sizePx, quality }, { x: left, y: top, ...size } = { x: 0, y: 0, width, height }) =>
        picture()
          .extract({ left, top, ...size })
          .resize({ ...sizePx, fit: 'fill' })
          .jpeg({ quality: Math.round(quality * 100) })
          .toBuffer(),
      async draw(region, sizePx) {
        const [left, top] = [Math.floor(region.x), Math.floor(region.y)];
        const cut = picture().extract({
          left,
          top,
          width: Math.min(width - left, Math.ceil(region.width)),
          height: Math.min(height - top, Math.ceil(region.height)),
        });
        return holdTemporary(
          await cut
            .resize({ ...sizePx, fit: 'fill' })
            .png()
            .toBuffer(),
        );
      },
      close: async () => {},
    };
  },
};

import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { sourceOf } from '../../domain/bytes';
import type { Box, Size } from '../../domain/coordinates';
import { noticingFullDisk } from '../files/files.native';
import { fromBase64 } from '../hidden-page/base64';
import { createJobQueue } from '../hidden-page/job-queue';
import { createPageHost } from '../hidden-page/page-host.native';
import FlattenPage, { type FlattenJobs } from './flatten-page.dom';
import { clearPictureCache, holdCached } from './picture-cache.native';
import type { Images, JpegRequest } from './types';

const SCREEN_JPEG: SaveOptions = { format: SaveFormat.JPEG, compress: 0.95 };

/** Bitmaps are released by hand, because Hermes's collector does not feel their size. */
function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Android's scaling reads only four pixels for each one, so one large step would drop thin lines. */
function resize(context: ImageManipulatorContext, from: Size, to: Size): void {
  for (let step = 2; from.width > to.width * step; step *= 2) {
    context.resize({ width: Math.ceil(from.width / step), height: Math.ceil(from.height / step) });
  }
  if (from.width !== to.width || from.height !== to.height) context.resize(to);
}

/** The library crops whole pixels, and Android throws for a crop that passes the edge. */
function crop(context: ImageManipulatorContext, picture: Size, region: Box): Size {
  const originX = Math.min(picture.width - 1, Math.max(0, Math.round(region.x)));
  const originY = Math.min(picture.height - 1, Math.max(0, Math.round(region.y)));
  const right = Math.min(picture.width, Math.round(region.x + region.width));
  const bottom = Math.min(picture.height, Math.round(region.y + region.height));
  const size = { width: Math.max(1, right - originX), height: Math.max(1, bottom - originY) };
  context.crop({ originX, originY, ...size });
  return size;
}

async function save(
  picture: ImageRef,
  region: Box | null,
  sizePx: Size,
  options: SaveOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(picture);
  resize(context, region ? crop(context, picture, region) : picture, sizePx);
  const result = await render(context);
  const { uri } = await noticingFullDisk(() => result.saveAsync(options)).finally(() =>
    result.release(),
  );
  return uri;
}

async function encode(
  picture: ImageRef,
  sizePx: Size,
  options: SaveOptions,
  region: Box | null = null,
): Promise<Uint8Array> {
  const saved = holdCached(await save(picture, region, sizePx, options));
  return new File(saved.uri).bytes().finally(saved.release);
}

export function createImages(): { images: Images; Host: ComponentType } {
  clearPictureCache();
  const queue = createJobQueue<FlattenJobs>();

  async function toJpegOnWhite(picture: ImageRef, request: JpegRequest): Promise<Uint8Array> {
    const bytes = await encode(picture, request.sizePx, { format: SaveFormat.PNG });
    const png = queue.share(sourceOf(bytes));
    return queue
      .run('toJpegOnWhite', png, request)
      .then(fromBase64)
      .finally(() => queue.unshare(png));
  }

  const images: Images = {
    async decode(uri, format, longestSidePx) {
      const limits = { maxWidth: longestSidePx, maxHeight: longestSidePx };
      const picture = await render(ImageManipulator.manipulate(uri, limits));
      // In a JPEG, iOS makes transparent pixels white. Android makes them black.
      const mayTurnBlack = Platform.OS === 'android' && format !== 'jpeg' && format !== 'heic';

      return {
        sizePx: { width: picture.width, height: picture.height },
        toJpeg: (request, region) =>
          mayTurnBlack
            ? toJpegOnWhite(picture, request)
            : encode(
                picture,
                request.sizePx,
                {
                  format: SaveFormat.JPEG,
                  compress: request.quality,
                },
                region,
              ),
        async draw(region, sizePx) {
          const options = mayTurnBlack ? { format: SaveFormat.PNG } : SCREEN_JPEG;
          return holdCached(await save(picture, region, sizePx, options));
        },
        close: async () => picture.release(),
      };
    },
  };
  return { images, Host: createPageHost(queue, FlattenPage) };
}

import { shrinkTo } from '../domain/coordinates';
import type { Photo } from '../domain/photo';
import { Problem } from '../domain/problem';
import type { PhotoQuality } from '../domain/settings';
import type { PickedFile } from '../platform/pickers/types';
import { readCaptureTime } from './capture-time';
import { decodePicture, readPictureHeader } from './picture-file';
import type { MediaTools } from './tools';
import { writeTogether } from './write-together';

const MAX_PHOTO_MEGABYTES = 100;

interface Rendition {
  longestSidePx: number;
  quality: number;
}

const STORED: Record<PhotoQuality, Rendition> = {
  high: { longestSidePx: 2048, quality: 0.85 },
  standard: { longestSidePx: 1280, quality: 0.8 },
};
const PRINT: Rendition = { longestSidePx: 900, quality: 0.65 };
const THUMBNAIL: Rendition = { longestSidePx: 240, quality: 0.75 };

async function storePhoto(file: PickedFile, stored: Rendition, tools: MediaTools): Promise<Photo> {
  if (file.sizeBytes > MAX_PHOTO_MEGABYTES * 1024 * 1024) {
    throw new Problem(
      'bad-input',
      'This file is too large.',
      `Use a photo of ${MAX_PHOTO_MEGABYTES} MB or less.`,
    );
  }
  const bytes = await file.read(0, file.sizeBytes);
  const header = readPictureHeader(bytes);
  if (!header) {
    throw new Problem(
      'bad-input',
      "This file can't be used as a photo.",
      'Choose a JPG, PNG, HEIC or WebP picture.',
    );
  }
  const takenAt = readCaptureTime(bytes) ?? file.shutterTime ?? null;

  const picture = await decodePicture(file.uri, header, stored.longestSidePx, tools.images);
  try {
    return await writeTogether(tools, async ({ writeJpeg }) => {
      const encode = ({ longestSidePx, quality }: Rendition): Promise<Uint8Array> =>
        picture.toJpeg({ sizePx: shrinkTo(picture.sizePx, longestSidePx), quality });
      const print = await encode(PRINT);
      return {
        id: tools.newId(),
        fileKey: await writeJpeg(await encode(stored)),
        printKey: await writeJpeg(print),
        printBytes: print.length,
        thumbnailKey: await writeJpeg(await encode(THUMBNAIL)),
        widthPx: picture.sizePx.width,
        heightPx: picture.sizePx.height,
        takenAt,
      };
    });
  } finally {
    await picture.close();
  }
}

/** Writes the photo's three files, or none. Releases the picked file either way. */
export async function importPhoto(
  file: PickedFile,
  quality: PhotoQuality,
  tools: MediaTools,
): Promise<Photo> {
  try {
    return await storePhoto(file, STORED[quality], tools);
  } finally {
    file.release();
  }
}

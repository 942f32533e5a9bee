import { joinBytes } from '../domain/bytes';
import type { FileKey } from '../domain/file-key';
import { tileBoxes, tilesHeader } from '../domain/tiles';
import { BASE_PICTURE_PX } from './plan-sizes';
import type { MediaTools } from './tools';

const QUALITY = 0.7;

/** Cuts a plan's picture into the tiles that a report's close-ups are made of. */
export async function cutTiles(
  pictureKey: FileKey,
  { files, images, newFileKey }: MediaTools,
): Promise<FileKey> {
  const file = await files.open(pictureKey);
  const picture = await images
    .decode(file.uri, 'jpeg', BASE_PICTURE_PX)
    .finally(() => file.release());
  const tiles: Uint8Array[] = [];
  try {
    for (const box of tileBoxes(picture.sizePx)) {
      tiles.push(
        await picture.toJpeg(
          { sizePx: { width: box.width, height: box.height }, quality: QUALITY },
          box,
        ),
      );
    }
  } finally {
    await picture.close();
  }

  const key = newFileKey('tiles');
  await files.write(
    key,
    joinBytes([
      tilesHeader(
        picture.sizePx,
        tiles.map(({ length }) => length),
      ),
      ...tiles,
    ]),
  );
  return key;
}

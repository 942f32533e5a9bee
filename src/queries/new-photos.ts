import { clockTimeOf } from '../domain/dates';
import type { Photo } from '../domain/photo';
import type { Shutter } from '../platform/camera/types';
import type { PickedFile } from '../platform/pickers/types';
import type { Services } from './services';

/** A shot is a photo as soon as it is on disk. It gets its three sizes once it is saved. */
export async function keepShot(
  { store, device }: Services,
  shoot: Shutter['shoot'],
): Promise<Photo> {
  const takenAt = clockTimeOf(new Date());
  device.feel('tap');
  const { bytes, sizePx } = await shoot();
  const key = store.newFileKey('jpg');
  await device.files.write(key, bytes);
  return {
    id: store.newId(),
    fileKey: key,
    printKey: key,
    printBytes: bytes.length,
    thumbnailKey: key,
    widthPx: sizePx.width,
    heightPx: sizePx.height,
    takenAt,
  };
}

export async function makePhoto({ store, media }: Services, file: PickedFile): Promise<Photo> {
  const { importPhoto } = await import('../media/photo');
  return importPhoto(file, (await store.getSettings()).photoQuality, media);
}

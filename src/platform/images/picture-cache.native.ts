import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import { noticingFullDisk } from '../files/files.native';
import { removeIfThere } from '../files/remove-if-there.native';
import type { HeldUri } from '../files/types';

/** Where expo-image-manipulator saves. Pages of PDFs go there too, so one sweep clears both. */
const folder = (): Directory => new Directory(Paths.cache, 'ImageManipulator');

/** Pictures are left behind when the system ends the app while it shows them. */
export function clearPictureCache(): void {
  removeIfThere(folder());
}

/** The system may empty the cache at any time. */
export function holdCached(uri: string): HeldUri {
  return { uri, release: () => removeIfThere(new File(uri)) };
}

export async function cachePng(base64: string): Promise<HeldUri> {
  const file = new File(folder(), `${nanoid()}.png`);
  await noticingFullDisk(() => {
    folder().create({ idempotent: true });
    return file.write(base64, { encoding: 'base64' });
  });
  return holdCached(file.uri);
}

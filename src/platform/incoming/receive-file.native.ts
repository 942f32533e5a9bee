import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid';
import { isProblem, Problem } from '../../domain/problem';
import { noticingFullDisk } from '../files/files.native';
import { openUri } from '../files/open-uri.native';
import type { PickedFile } from '../pickers/types';

const receivedFolder = (): Directory => new Directory(Paths.cache, 'incoming');

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS puts attachments here, and spells the same folder with and without `/private`. */
function isSystemCopy(file: File): boolean {
  const plain = ({ uri }: Directory): string => uri.replace('file:///private/', 'file:///');
  return plain(file.parentDirectory) === plain(new Directory(Paths.document, 'Inbox'));
}

async function takeInto(folder: Directory, source: File): Promise<File> {
  folder.create({ intermediates: true });
  // Only a copy into a folder asks an Android provider for the file's real name.
  if (source.uri.startsWith('file:') && isSystemCopy(source)) await source.move(folder);
  else await source.copy(folder);

  const [copy] = folder.list();
  if (!(copy instanceof File)) throw new Error(`${source.uri} is not a file`);
  return copy;
}

/** Copies at once, because the other app's permission to read the file does not last. */
export async function receiveFile(uri: string): Promise<PickedFile> {
  const folder = new Directory(receivedFolder(), nanoid());
  try {
    const copy = await noticingFullDisk(() => takeInto(folder, new File(uri)));
    return { ...openUri(copy.uri), name: copy.name, release: () => removeIfThere(folder) };
  } catch (error) {
    removeIfThere(folder);
    if (isProblem(error, 'storage-full')) throw error;
    throw new Problem(
      'bad-input',
      "This file can't be read.",
      'Save it to this phone first, then choose it from inside the app.',
    );
  }
}

/** For what an earlier run was holding when it was ended. */
export function forgetReceivedFiles(): void {
  removeIfThere(receivedFolder());
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid';
import { isProblem, Problem } from '../../domain/problem';
import { noticingFullDisk } from '../files/files.native';
import { openUri } from '../files/open-uri.native';
import { removeIfThere } from '../files/remove-if-there.native';
import type { PickedFile } from '../pickers/types';

/** More than any plan or photo, whose decoders need a file of the app's own. */
const LARGEST_COPY_BYTES = 64 * 1024 * 1024;

const receivedFolder = (): Directory => new Directory(Paths.cache, 'incoming');

/** iOS puts attachments here, and spells the same folder with and without `/private`. */
function isAttachment(file: File): boolean {
  const plain = ({ uri }: Directory): string => uri.replace('file:///private/', 'file:///');
  return plain(file.parentDirectory) === plain(new Directory(Paths.document, 'Inbox'));
}

/** An Android provider may only stream a file, which can then be copied but not read in pieces. */
function canSeek(source: File): boolean {
  try {
    const handle = source.open(FileMode.ReadOnly);
    const { size } = handle;
    handle.close();
    return Boolean(size);
  } catch {
    return false;
  }
}

async function takeInto(folder: Directory, source: File, pickedName?: string): Promise<PickedFile> {
  // The iOS picker gives a copy too.
  const isSystemCopy =
    source.uri.startsWith('file:') && (pickedName !== undefined || isAttachment(source));
  if (!isSystemCopy && source.size > LARGEST_COPY_BYTES && canSeek(source)) {
    // An Android address may end in a number, not a name.
    const name = pickedName ?? (source.extension ? source.name : 'A file from another app');
    return { ...openUri(source.uri), name };
  }

  folder.create({ intermediates: true });
  // Only a copy into a folder asks an Android provider for the real name, and a slash in it fails.
  const target = pickedName === undefined ? folder : new File(folder, 'picked');
  await (isSystemCopy ? source.move(target) : source.copy(target));

  const [copy] = folder.list();
  if (!(copy instanceof File)) throw new Error(`${source.uri} is not a file`);
  const name = pickedName ?? copy.name;
  return { ...openUri(copy.uri), name, release: () => removeIfThere(folder) };
}

export function unreadableFile(): Problem {
  return new Problem(
    'bad-input',
    "This file can't be read.",
    'Save it to this phone first, then choose it from inside the app. Check that there is free space.',
  );
}

/**
 * Takes a file that another app opened in this one, or that was picked under `pickedName`. A large
 * one is read where it is, so that a restore shows its progress at once and needs no room for the zip.
 */
export async function receiveFile(uri: string, pickedName?: string): Promise<PickedFile> {
  const folder = new Directory(receivedFolder(), nanoid());
  try {
    return await noticingFullDisk(() => takeInto(folder, new File(uri), pickedName));
  } catch (error) {
    removeIfThere(folder);
    throw isProblem(error, 'storage-full') ? error : unreadableFile();
  }
}

/** For what an earlier run was holding when it was ended. */
export function forgetReceivedFiles(): void {
  removeIfThere(receivedFolder());
}

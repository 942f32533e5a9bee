import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Problem } from '../../domain/problem';
import { noticingFullDisk } from '../files/files.native';
import type { FileStore } from '../files/types';
import type { OutgoingFile, Sharing } from './types';

const copiesFolder = (): Directory => new Directory(Paths.cache, 'outgoing');

export function createSharing(files: FileStore): Sharing {
  /** Other apps see a file's own name, and a stored file is named by its key. */
  async function namedCopy({ key, name, isTemporary }: OutgoingFile): Promise<File> {
    const stored = await files.open(key);
    const folder = new Directory(copiesFolder(), key);
    // Joining would leave brackets unescaped, and Android then throws on the address.
    const copy = new File(folder.uri + encodeURIComponent(name));
    try {
      // An app that was given this copy earlier may still be reading it.
      if (copy.exists && copy.size === stored.sizeBytes) return copy;
      await noticingFullDisk(() => {
        folder.create({ intermediates: true, idempotent: true });
        // A backup can be as large as the free space, so it is not held twice.
        return new File(stored.uri)[isTemporary ? 'move' : 'copy'](copy, { overwrite: true });
      });
      return copy;
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    } finally {
      stored.release();
    }
  }

  return {
    async share(file) {
      const copy = await namedCopy(file);
      await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
    },

    async preview(file) {
      const copy = await namedCopy(file);
      const { mimeType, name: title } = file;
      if (!(await copy.canPreview({ mimeType }))) {
        throw new Problem(
          'not-found',
          'No app on this phone can show this file.',
          'Install a viewer for it, or use Share to send it elsewhere.',
        );
      }
      await copy.preview({ mimeType, title });
    },

    async forget() {
      const folder = copiesFolder();
      if (folder.exists) folder.delete();
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Handovers } from '../../domain/handovers';
import { Problem } from '../../domain/problem';
import { noticingFullDisk } from '../files/files.native';
import { removeIfThere } from '../files/remove-if-there.native';
import type { FileStore } from '../files/types';
import type { OutgoingFile, Sharing } from './types';

const copiesFolder = (): Directory => new Directory(Paths.cache, 'outgoing');
const handoverFolder = (): Directory => new Directory(Paths.cache, 'handed-over');

/** Joining would leave brackets unescaped, and Android then throws on the address. */
const fileIn = (folder: Directory, name: string): File =>
  new File(folder.uri + encodeURIComponent(name));

const openShareSheet = ({ uri }: File, { mimeType, name }: OutgoingFile): Promise<void> =>
  shareAsync(uri, { mimeType, dialogTitle: name });

export function createSharing(files: FileStore): Sharing {
  const handovers = new Handovers({
    list: async () =>
      handoverFolder().exists
        ? handoverFolder()
            .list()
            .map(({ name }) => name)
        : [],
    remove: async (name) => removeIfThere(new Directory(handoverFolder(), name)),
  });

  /** Other apps see a file's own name, and a stored file is named by its key. */
  async function namedCopy({ key, name }: OutgoingFile): Promise<File> {
    const stored = await files.open(key);
    const folder = new Directory(copiesFolder(), key);
    const copy = fileIn(folder, name);
    try {
      // An app that was given this copy earlier may still be reading it.
      if (copy.exists && copy.size === stored.sizeBytes) return copy;
      await noticingFullDisk(() => {
        folder.create({ intermediates: true, idempotent: true });
        return new File(stored.uri).copy(copy, { overwrite: true });
      });
      return copy;
    } catch (error) {
      removeIfThere(copy);
      throw error;
    } finally {
      stored.release();
    }
  }

  return {
    share: async (file) => openShareSheet(await namedCopy(file), file),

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

    forget: async () => removeIfThere(copiesFolder()),

    async handOver(file, askIfSent) {
      const { uri, sizeBytes, release } = await files.open(file.key);
      release();
      return handovers.hold(file.key, sizeBytes, async (heldName) => {
        const folder = new Directory(handoverFolder(), heldName);
        const moved = fileIn(folder, file.name);
        await noticingFullDisk(() => {
          folder.create({ intermediates: true });
          return new File(uri).move(moved);
        });
        await openShareSheet(moved, file);
        return askIfSent();
      });
    },

    clearHandedOver: (which) => handovers.clear(which),
  };
}

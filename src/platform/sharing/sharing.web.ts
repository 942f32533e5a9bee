import { Handovers } from '../../domain/handovers';
import {
  filesDirectory,
  handoverDirectory,
  namesIn,
  removeIfThere,
} from '../files/files-directory.web';
import { noticeFullDisk } from '../files/files.web';
import type { FileStore } from '../files/types';
import { storageName } from '../storage-name.web';
import type { OutgoingFile, Sharing } from './types';

/** Every browser that can run the app has this, but TypeScript's types do not. */
type MovableFile = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** Chromium refuses some types and sizes only once asked, and any share after the tap expires. */
async function offerToApps(file: File): Promise<'sent' | 'dismissed' | 'refused'> {
  if (!navigator.canShare?.({ files: [file] })) return 'refused';
  try {
    await navigator.share({ files: [file] });
    return 'sent';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'dismissed' : 'refused';
  }
}

/**
 * False if the share sheet was dismissed. Safari reads a download's address some time after the
 * click, so the caller is given it to revoke later.
 */
async function send(
  content: Blob,
  { name, mimeType }: OutgoingFile,
  keepUrl: (url: string) => void,
): Promise<boolean> {
  const file = new File([content], name, { type: mimeType });
  const outcome = await offerToApps(file);
  if (outcome === 'refused') {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = name;
    link.click();
    keepUrl(link.href);
  }
  return outcome !== 'dismissed';
}

export function createSharing(files: FileStore): Sharing {
  const sharedUrls: string[] = [];
  const handedOverUrls = new Map<string, string>();
  const handovers = new Handovers({
    list: async () => namesIn(await handoverDirectory(storageName())),
    async remove(name) {
      URL.revokeObjectURL(handedOverUrls.get(name) ?? '');
      await removeIfThere(await handoverDirectory(storageName()), name);
    },
  });

  return {
    async share(file) {
      const stored = await files.open(file.key);
      const content = await fetch(stored.uri)
        .then((response) => response.blob())
        .finally(stored.release);
      await send(content, file, (url) => sharedUrls.push(url));
    },
    preview: null,
    async forget() {
      for (const url of sharedUrls.splice(0)) URL.revokeObjectURL(url);
    },
    async handOver(file) {
      const stored = await filesDirectory(storageName());
      const handle = (await stored.getFileHandle(file.key)) as MovableFile;
      return handovers.hold(file.key, (await handle.getFile()).size, async (heldName) => {
        await handoverDirectory(storageName())
          .then((directory) => handle.move(directory, heldName))
          .catch(noticeFullDisk);
        return send(await handle.getFile(), file, (url) => handedOverUrls.set(heldName, url));
      });
    },
    clearHandedOver: (which) => handovers.clear(which),
  };
}

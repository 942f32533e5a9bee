import type { FileKey } from '../../domain/file-key';
import type { FileStore } from '../files/types';
import type { OutgoingFile, Sharing } from './types';

/** Chromium refuses some types and sizes only once asked, and any share after the tap expires. */
async function offerToApps(file: File): Promise<boolean> {
  if (!navigator.canShare?.({ files: [file] })) return false;
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export function createSharing(files: FileStore): Sharing {
  // Safari reads a download's address some time after the click, so it stays valid until `forget`.
  const downloadUrls: string[] = [];
  const temporaryKeys: FileKey[] = [];

  async function named({ key, name, mimeType }: OutgoingFile): Promise<File> {
    const stored = await files.open(key);
    try {
      return new File([await (await fetch(stored.uri)).blob()], name, { type: mimeType });
    } finally {
      stored.release();
    }
  }

  function download(file: File): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    downloadUrls.push(link.href);
  }

  return {
    async share(outgoing) {
      if (outgoing.isTemporary) temporaryKeys.push(outgoing.key);
      const file = await named(outgoing);
      if (!(await offerToApps(file))) download(file);
    },
    preview: null,
    async forget() {
      for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
      await files.remove(temporaryKeys.splice(0));
    },
  };
}

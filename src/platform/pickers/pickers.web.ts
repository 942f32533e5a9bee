import { clockTimeOf } from '../../domain/dates';
import { openBlob } from '../files/open-blob.web';
import type { PickedFile, Pickers } from './types';

function askForFiles(attributes: Record<string, string>): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari sends no event from an input that is not in the page.
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function picked(file: File): PickedFile {
  return { ...openBlob(file), name: file.name };
}

export const pickers: Pickers = {
  async pickFile() {
    const [file] = await askForFiles({});
    return file ? picked(file) : null;
  },

  async choosePhotos(limit) {
    // Windows does not count HEIC among the images.
    const accept = 'image/*,.heic,.heif';
    const files = await askForFiles(limit > 1 ? { accept, multiple: '' } : { accept });
    return files.map(picked);
  },

  async takePhoto() {
    const openedAt = Date.now();
    const [file] = await askForFiles({ accept: 'image/*', capture: 'environment' });
    if (!file) return null;
    // A desktop browser has no `capture` and offers old files, and so do some phones.
    const isNewShot = 'capture' in HTMLInputElement.prototype && file.lastModified >= openedAt;
    const shutterTime = isNewShot ? clockTimeOf(new Date(file.lastModified)) : undefined;
    return { ...picked(file), shutterTime };
  },

  recoverPhotos: async () => [],
  forget: async () => {},
  openSystemSettings: null,
};

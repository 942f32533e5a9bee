import { Problem } from '../../domain/problem';
import { openBlob } from '../files/open-blob.web';
import type { Incoming } from './types';

export const createIncoming = (): Incoming => ({
  subscribe(listener, onError) {
    const subscription = new AbortController();
    const { signal } = subscription;

    // A picture that is dragged within the page also counts as a file.
    let isOwnDrag = false;
    window.addEventListener('dragstart', (event) => (isOwnDrag = !event.defaultPrevented), {
      signal,
    });
    window.addEventListener('dragend', () => (isOwnDrag = false), { signal });

    /** Left alone, the browser would leave the app to show the file. */
    function claim(event: DragEvent): boolean {
      const hasFiles = !isOwnDrag && Boolean(event.dataTransfer?.types.includes('Files'));
      if (hasFiles) event.preventDefault();
      return hasFiles;
    }

    function drop(event: DragEvent): void {
      if (!claim(event)) return;
      for (const item of event.dataTransfer?.items ?? []) {
        const file = item.getAsFile();
        if (item.webkitGetAsEntry()?.isDirectory) {
          onError(new Problem('bad-input', 'That is a folder.', 'Drop a file from inside it.'));
        } else if (file) {
          listener({ ...openBlob(file), name: file.name });
        }
      }
    }

    window.addEventListener('dragover', claim, { signal });
    window.addEventListener('drop', drop, { signal });
    return () => subscription.abort();
  },

  listInbox: async () => [],
});

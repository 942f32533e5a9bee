import { useMemo } from 'react';
import type { ListedItem, OpenList } from '../domain/list-import';
import type { PickedFile } from '../platform/pickers/types';
import { useServices } from './services';
import { useChange } from './stored';

interface ListImport {
  /** It releases the file. */
  open(file: PickedFile): Promise<OpenList>;
  add(items: ListedItem[]): Promise<void>;
}

export function useListImport(projectId: string): ListImport {
  const { store } = useServices();
  const change = useChange();
  return useMemo(
    () => ({
      async open(file) {
        try {
          const { openList } = await import('./spreadsheet-engine');
          return await openList(file, await store.listLikenesses(projectId));
        } finally {
          file.release();
        }
      },
      add: (items) => change(() => store.addItems(projectId, items)),
    }),
    [store, change, projectId],
  );
}

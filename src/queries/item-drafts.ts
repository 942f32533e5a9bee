import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Item, ItemDraft } from '../domain/item';
import { filesOfPhoto, type Photo } from '../domain/photo';
import type { PickedFile } from '../platform/pickers/types';
import { tilesOf } from './plan-tiles';
import { useServices, type Services } from './services';
import { useChange, useDeletion, useStored } from './stored';

export interface ItemAndDraft {
  item: Item | null;
  draft: ItemDraft | null;
}

/** `reader` keeps screens apart: writing a draft refreshes no query, so each must read it anew. */
export function useItemAndDraft(itemId: string, reader: string): ItemAndDraft | undefined {
  return useStored(['item and draft', itemId, reader], async (store) => ({
    item: await store.getItem(itemId),
    draft: await store.getDraft(itemId),
  }));
}

async function makePhoto({ store, media }: Services, file: PickedFile): Promise<Photo> {
  const { importPhoto } = await import('../media/photo');
  return importPhoto(file, (await store.getSettings()).photoQuality, media);
}

export interface DraftActions {
  keep(draft: ItemDraft): Promise<void>;
  discard(itemId: string): Promise<void>;
  save(draft: ItemDraft): Promise<unknown>;
  deleteItem(itemId: string): Promise<void>;
  makePhoto(file: PickedFile): Promise<Photo>;
  /** For a photo that no draft holds. */
  dropPhoto(photo: Photo): Promise<void>;
}

export function useDraftActions(): DraftActions {
  const services = useServices();
  const change = useChange();
  const deletion = useDeletion();
  const client = useQueryClient();
  return useMemo(() => {
    const { store } = services;
    return {
      keep: (draft) => store.saveDraft(draft),
      discard: (itemId) => store.discardDraft(itemId),
      async save(draft) {
        await change(() => store.saveItem(draft));
        // In the background. If it fails, the first report that needs the tiles says why.
        if (draft.placement) tilesOf(services, client, draft.placement.planId).catch(() => {});
      },
      deleteItem: (itemId) => deletion(() => store.deleteItem(itemId)),
      makePhoto: (file) => makePhoto(services, file),
      dropPhoto: (photo) => store.discardFiles(filesOfPhoto(photo)),
    };
  }, [services, client, change, deletion]);
}

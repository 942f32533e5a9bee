import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Item, ItemDraft } from '../domain/item';
import { filesOfPhoto, type Photo } from '../domain/photo';
import type { Shutter } from '../platform/camera/types';
import type { PickedFile } from '../platform/pickers/types';
import { keepShot, makePhoto } from './new-photos';
import { tilesOf } from './plan-tiles';
import { useServices, type Services } from './services';
import { useChange, useDeletion } from './stored';

export interface ItemAndDraft {
  item: Item | null;
  draft: ItemDraft | null;
  /** The item that this one duplicates. */
  original: Item | null;
}

/** Read once for each `reader`: a form must not be pulled away when it saves or deletes. */
export function useItemAndDraft(
  itemId: string,
  reader: string,
  originalId?: string,
): ItemAndDraft | undefined {
  const { store } = useServices();
  return useQuery({
    queryKey: ['item and draft', itemId, reader],
    staleTime: 'static',
    queryFn: async () => ({
      item: await store.getItem(itemId),
      draft: await store.getDraft(itemId),
      original: originalId ? await store.getItem(originalId) : null,
    }),
  }).data;
}

export function useItemReader(): (id: string) => Promise<Item | null> {
  return useServices().store.getItem;
}

export function developShots({ darkroom }: Services, client: QueryClient): void {
  void darkroom.develop().then((changed) => changed && void client.invalidateQueries());
}

export interface DraftActions {
  keep(draft: ItemDraft): Promise<void>;
  discard(itemId: string): Promise<void>;
  save(draft: ItemDraft): Promise<unknown>;
  deleteItem(itemId: string): Promise<void>;
  makePhoto(file: PickedFile): Promise<Photo>;
  keepShot(shoot: Shutter['shoot']): Promise<Photo>;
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
        services.device.feel('tap');
        developShots(services, client);
        // In the background. If it fails, the first report that needs the tiles says why.
        if (draft.placement) tilesOf(services, client, draft.placement.planId).catch(() => {});
      },
      deleteItem: (itemId) => deletion(() => store.deleteItem(itemId)),
      makePhoto: (file) => makePhoto(services, file),
      keepShot: (shoot) => keepShot(services, shoot),
      dropPhoto: (photo) => store.discardFiles(filesOfPhoto(photo)),
    };
  }, [services, client, change, deletion]);
}

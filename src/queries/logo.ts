import type { Logo } from '../domain/company';
import type { PickedFile } from '../platform/pickers/types';
import { useServices } from './services';
import { useChange, useStored } from './stored';

export function useLogo(): Logo | null | undefined {
  return useStored(['logo'], (store) => store.getLogo());
}

/** Null removes the logo. */
export function useSetLogo(): (file: PickedFile | null) => Promise<void> {
  const { media } = useServices();
  const change = useChange();
  return (file) =>
    change(async (store) => {
      if (!file) return store.setLogo(null);
      const { importPhoto } = await import('../media/photo');
      const { fileKey, widthPx, heightPx, printKey, thumbnailKey } = await importPhoto(
        file,
        'standard',
        media,
      );
      await store.discardFiles([printKey, thumbnailKey]);
      await store.setLogo({ fileKey, widthPx, heightPx });
    });
}

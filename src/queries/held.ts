import { useCallback, useEffect, useState } from 'react';
import type { FileKey } from '../domain/file-key';
import { useDevice } from './services';

export interface Held<Value> {
  value?: Value;
  error?: unknown;
}

/** Holds what `open` gives until `open` changes or the component goes, and then releases it. */
export function useHeld<Value extends { release(): unknown }>(
  open: (unwanted: AbortSignal) => Promise<Value | undefined>,
): Held<Value> {
  const [held, setHeld] = useState<Held<Value> & { open: typeof open }>();

  useEffect(() => {
    const unwanted = new AbortController();
    const { signal } = unwanted;
    const opening = open(signal);
    opening.then(
      (value) => signal.aborted || setHeld({ open, value }),
      (error: unknown) => signal.aborted || setHeld({ open, error }),
    );
    return () => {
      unwanted.abort();
      opening.then((value) => value?.release()).catch(() => {});
    };
  }, [open]);

  return held?.open === open ? held : {};
}

export function useFileUri(key: FileKey | null | undefined): string | null {
  const { files } = useDevice();
  const open = useCallback(async () => (key ? files.open(key) : undefined), [files, key]);
  return useHeld(open).value?.uri ?? null;
}

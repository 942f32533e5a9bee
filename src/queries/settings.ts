import { useQuery } from '@tanstack/react-query';
import type { Settings } from '../domain/settings';
import { useDevice } from './services';
import { useChange, useDeletion, useStored } from './stored';

export function useSettings(): Settings | undefined {
  return useStored(['settings'], (store) => store.getSettings());
}

/** Asks the browser, once, never to evict the app's data. False if it refuses. */
export function useStorageIsKept(): boolean {
  const { installation } = useDevice();
  const queryFn = (): Promise<boolean> => installation.keepStorage();
  const options = { staleTime: 'static', gcTime: Infinity } as const;
  return useQuery({ queryKey: ['storage is kept'], queryFn, ...options }).data ?? true;
}

interface SettingsActions {
  save(changes: Partial<Settings>): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function useSettingsActions(): SettingsActions {
  const change = useChange();
  const deletion = useDeletion();
  return {
    save: (changes) => change((store) => store.saveSettings(changes)),
    deleteAllData: () => deletion((store) => store.deleteAllData()),
  };
}

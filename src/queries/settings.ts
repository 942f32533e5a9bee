import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Settings } from '../domain/settings';
import { useDevice, useServices } from './services';
import { useChange, useDeletion, useStored } from './stored';

export function useSettings(): Settings | undefined {
  return useStored(['settings'], (store) => store.getSettings());
}

const FORM_KEY = ['settings form'];

/** What the form starts from. `version` changes only when the settings are replaced under it. */
export function useSettingsForForm(): { settings: Settings | undefined; version: number } {
  const { store } = useServices();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: FORM_KEY,
    queryFn: () => store.getSettings(),
    staleTime: 'static',
  });
  return { settings: data, version: dataUpdatedAt };
}

export function useRefillSettingsForm(): () => Promise<void> {
  const { store } = useServices();
  const client = useQueryClient();
  return useCallback(
    async () => void client.setQueryData(FORM_KEY, await store.getSettings()),
    [store, client],
  );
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
  const refillForm = useRefillSettingsForm();
  return {
    save: (changes) => change((store) => store.saveSettings(changes)),
    deleteAllData: () => deletion((store) => store.deleteAllData()).then(refillForm),
  };
}

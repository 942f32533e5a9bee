import { useCallback, useState } from 'react';

export interface Selection {
  isOn: boolean;
  picked: ReadonlySet<string> | null;
  /** Null ends the selecting. */
  pick(itemIds: readonly string[] | null): void;
  toggle(itemId: string): void;
}

export function useSelection(): Selection {
  const [picked, setPicked] = useState<Selection['picked']>(null);
  return {
    isOn: picked !== null,
    picked,
    pick: useCallback((itemIds) => setPicked(itemIds && new Set(itemIds)), []),
    toggle: (itemId) =>
      setPicked((before) => {
        const after = new Set(before);
        if (!after.delete(itemId)) after.add(itemId);
        return after;
      }),
  };
}

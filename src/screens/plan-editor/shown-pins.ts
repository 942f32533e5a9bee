import { useMemo, useState } from 'react';
import type { Pin } from '../../domain/item';
import { useHiddenPins } from '../../queries/items';
import type { ListView } from '../item-list/list-view';
import type { Routes } from '../routes';

export interface ShownPins {
  pinCount: number;
  hiddenIds: ReadonlySet<string>;
  /** Those that are shown although the filter leaves them out. */
  kept: Pin[];
  /** Keeps the pin of an item that the user is working on in view, until the filter changes. */
  keep(itemId: string): void;
}

/** Undefined until it is known, so that a hidden pin never flashes by. */
export function useShownPins(
  { projectId, planId, show }: Routes['PlanEditor'],
  view: ListView | undefined,
  pins: readonly Pin[] | undefined,
): ShownPins | undefined {
  const leftOutIds = useHiddenPins(projectId, planId, view?.filter);
  const filter = JSON.stringify(view?.filter);
  const [recent, setRecent] = useState({ filter, ids: [] as string[] });
  if (recent.filter !== filter) setRecent({ filter, ids: [] });

  return useMemo(() => {
    if (!pins || !leftOutIds) return undefined;
    const ids = new Set(leftOutIds);
    const leftOut = pins.filter(({ itemId }) => ids.has(itemId));
    const isKept = ({ itemId }: Pin): boolean => itemId === show || recent.ids.includes(itemId);
    return {
      pinCount: pins.length,
      hiddenIds: new Set(leftOut.filter((pin) => !isKept(pin)).map(({ itemId }) => itemId)),
      kept: leftOut.filter(isKept),
      keep: (itemId) => setRecent((before) => ({ ...before, ids: [...before.ids, itemId] })),
    };
  }, [pins, leftOutIds, recent, show]);
}

import { useMemo } from 'react';
import type { ClaimedItem, ClaimFields } from '../domain/claim';
import { useChange, useStored } from './stored';

/** By id, in order of number. */
export function useClaimedItems(projectId: string): ReadonlyMap<string, ClaimedItem> | undefined {
  const items = useStored(['claimed items', projectId], (store) =>
    store.listClaimedItems(projectId),
  );
  return useMemo(() => items && new Map(items.map((item) => [item.id, item])), [items]);
}

interface ClaimActions {
  accept(claims: readonly ClaimFields[]): Promise<unknown>;
  /** Resolves with a function that undoes it. */
  reject(itemId: string): Promise<() => Promise<void>>;
}

export function useClaimActions(projectId: string): ClaimActions {
  const change = useChange();
  return {
    accept: (claims) => change((store) => store.acceptClaims(projectId, claims)),
    async reject(itemId) {
      const at = await change((store) => store.rejectClaims(projectId, itemId));
      return () => change((store) => store.restoreClaims(projectId, itemId, at));
    },
  };
}

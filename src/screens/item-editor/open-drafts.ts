import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { Listeners } from '../../domain/listeners';
import type { DraftSession } from './draft-session';

/** Lets a screen above Item Editor change the draft that the editor holds. */
export class OpenDrafts {
  readonly sessions = new Map<string, DraftSession>();
  readonly listeners = new Listeners();
}

export const OpenDraftsContext = createContext<OpenDrafts | null>(null);

export function useShareSession(itemId: string, session: DraftSession): void {
  const { sessions, listeners } = use(OpenDraftsContext)!;
  useEffect(() => {
    sessions.set(itemId, session);
    listeners.notify();
    return () => void sessions.delete(itemId);
  }, [itemId, session, sessions, listeners]);
}

/** Undefined until the item's editor has opened. */
export function useOpenSession(itemId: string): DraftSession | undefined {
  const { sessions, listeners } = use(OpenDraftsContext)!;
  return useSyncExternalStore(listeners.subscribe, () => sessions.get(itemId));
}

import { useMemo } from 'react';
import type { ProjectKind } from '../domain/project';
import { roomOf } from '../domain/report-choice';
import { rankSuggestions, type Suggestion, type SuggestionEdit } from '../domain/suggestions';
import { useChange, useStored } from './stored';

/** The likeliest first, for an item with this location note. */
export function useSuggestions(location: string, kind?: ProjectKind): Suggestion[] | undefined {
  const sources = useStored(['suggestions'], (store) => store.getSuggestions());
  return useMemo(
    () => sources && rankSuggestions(sources, location, kind),
    [sources, location, kind],
  );
}

/** Empty if there is none. */
export function useLastRoom(projectId: string): string {
  const note = useStored(['last location', projectId], (store) => store.latestLocation(projectId));
  return roomOf({ locationNote: note ?? '' });
}

interface SuggestionActions {
  edit(edits: SuggestionEdit[]): Promise<void>;
  reset(): Promise<void>;
}

export function useSuggestionActions(): SuggestionActions {
  const change = useChange();
  return {
    edit: (edits) => change((store) => store.editSuggestions(edits)),
    reset: () => change((store) => store.resetSuggestions()),
  };
}

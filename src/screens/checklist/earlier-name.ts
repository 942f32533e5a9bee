import { useVisits } from '../../queries/visits';

/** When the visit before this one was, for the start of a sentence. */
export function useEarlierName(projectId: string): string {
  return (useVisits(projectId)?.length ?? 0) > 2 ? 'Last visit' : 'At entry';
}

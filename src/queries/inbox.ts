import { useQuery } from '@tanstack/react-query';
import type { InboxEntry } from '../platform/incoming/types';
import { useDevice } from './services';
import { useWhileSeen } from './stored';

/** Nothing announces a file that a computer copies in, so the folder is read again and again. */
const LOOK_EVERY_MS = 3000;

export function useInbox(): InboxEntry[] {
  const { incoming } = useDevice();
  const { data } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => incoming.listInbox(),
    refetchInterval: LOOK_EVERY_MS,
    enabled: useWhileSeen(),
    throwOnError: false,
  });
  return data ?? [];
}

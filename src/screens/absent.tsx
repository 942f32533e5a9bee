import type { ReactElement } from 'react';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

interface Props {
  what: 'project' | 'plan' | 'item' | 'photo' | 'room' | 'report';
  /** Undefined while it is being read, which is too brief for a spinner. */
  found: null | undefined;
}

/** Stands in for a screen whose subject is not there: an old address can name a deleted one. */
export function Absent({ what, found }: Props): ReactElement {
  return (
    <Screen fixed title={found === null ? 'Not found' : ' '}>
      {found === null && (
        <EmptyState
          icon="search"
          title={`This ${what} is no longer here`}
          detail="It may have been deleted. Go back to see what there is."
        />
      )}
    </Screen>
  );
}

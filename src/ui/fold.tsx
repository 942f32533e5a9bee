import { useState, type ReactElement, type ReactNode } from 'react';
import type { IconName } from './icon';
import { Row } from './row';

interface Props {
  label: string;
  /** What is chosen inside, so that it need not be opened to be checked. */
  detail: string;
  icon: IconName;
  children: ReactNode;
}

/** A row that opens to show choices that are seldom changed. */
export function Fold({ children, ...row }: Props): ReactElement {
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      <Row {...row} expanded={expanded} onPress={() => setExpanded(!expanded)} />
      {expanded && children}
    </>
  );
}

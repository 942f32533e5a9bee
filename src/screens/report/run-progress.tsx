import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { Progress } from '../../ui/progress';

/** Null once no report is being made. */
export type ShowProgress = (fraction: number | null) => void;

interface Props {
  ref: Ref<ShowProgress>;
  onCancel(): void;
  /** Shown unless a report is being made. */
  children: ReactElement;
}

/** It holds the fraction itself, since drawing the whole form at each step slows the report. */
export function RunProgress({ ref, onCancel, children }: Props): ReactElement {
  const [fraction, setFraction] = useState<number | null>(null);
  useImperativeHandle(ref, () => setFraction, []);
  if (fraction === null) return children;
  return <Progress label="Making the report" fraction={fraction} onCancel={onCancel} />;
}

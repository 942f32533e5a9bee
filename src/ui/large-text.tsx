import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from './type-size';

export const MAX_SCALE_IN_BARS = 1.4;
/** A line's width, in points of text at its usual size. */
const NARROWEST_SHARED_LINE = 250;

export const MaxTextScale = createContext<number | undefined>(undefined);

/** For what cannot scroll away. Its text grows less, or it would leave no room for the content. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <MaxTextScale value={MAX_SCALE_IN_BARS}>{children}</MaxTextScale>;
}

/** Whether text is so large, for this window, that things cannot share a line. */
export function useIsCramped(): boolean {
  const scale = Math.min(useTextScale(), use(MaxTextScale) ?? Infinity);
  return useWindowDimensions().width / scale < NARROWEST_SHARED_LINE;
}

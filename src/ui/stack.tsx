import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER } from './theme';

interface Props {
  children: ReactNode;
  gap?: 0 | 2 | 4 | 8 | 12 | 16 | 24;
  /** Left to right, not top to bottom. */
  across?: boolean;
  wrap?: boolean;
  grow?: boolean;
  padded?: boolean;
}

export function Stack({ children, gap = 16, across, wrap, grow, padded }: Props): ReactElement {
  return (
    <View
      style={[
        { gap },
        across && { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1 },
        padded && { padding: GUTTER },
      ]}
    >
      {children}
    </View>
  );
}

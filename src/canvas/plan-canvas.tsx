import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { Box, Fraction, Sheet, Size } from '../domain/coordinates';
import type { Pin } from '../domain/item';
import type { HeldUri } from '../platform/files/types';

export interface PlanCanvasHandle {
  fit(): void;
  zoomBy(factor: number): void;
  centreOn(at: Fraction): void;
  centre(): Fraction;
}

export interface PlanCanvasProps {
  ref?: Ref<PlanCanvasHandle>;
  sheet: Sheet;
  pictureUri: string | null;
  drawDetail?: (region: Box, sizePx: Size) => Promise<HeldUri>;
  pins: readonly Pin[];
  highlightedItemId?: string;
  initialFocus?: Fraction;
  insets: { top: number; bottom: number; left: number; right: number };
  onTap(at: Fraction): void;
  onPinPress(itemId: string): void;
  onPinMove(itemId: string, at: Fraction): Promise<void>;
}

export function PlanCanvas(_props: PlanCanvasProps): ReactElement {
  return <View testID="plan-sheet" />;
}

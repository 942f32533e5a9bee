import { useWindowDimensions } from 'react-native';

/** A phone applies the user's text size by itself. */
export function typeSize(points: number, _maxScale?: number | null): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  uri: string | null;
  fit: 'cover' | 'contain';
}

/** Fills its parent. It never caches to disk, where a deleted photo would live on. */
export function Picture({ uri, fit }: Props): ReactElement | null {
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

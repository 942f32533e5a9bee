import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface FullPictureProps extends Pick<ImageProps, 'onDisplay' | 'onError'> {
  uri: string;
  label?: string;
}

/**
 * Fills its parent, and keeps every pixel for when it is zoomed. It is never cached, so that a
 * deleted plan or photo leaves no copy.
 */
export function FullPicture({ uri, label, ...events }: FullPictureProps): ReactElement {
  return (
    <Image
      {...events}
      source={{ uri }}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      contentFit="fill"
      allowDownscaling={false}
      cachePolicy="none"
      loading="eager"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { CORNER } from '../../ui/theme';
import { StoredPicture } from '../stored-picture';

const MOST_SHOWN = 4;

interface Props {
  photos: Photo[];
  arriving: number;
}

/** The latest photos, small, over the viewfinder. */
export function ShotStrip({ photos, arriving }: Props): ReactElement {
  const first = Math.max(0, photos.length - MOST_SHOWN);
  return (
    <View aria-live="polite" style={styles.strip}>
      {photos.slice(first).map((photo, index) => (
        <View
          key={photo.id}
          accessible
          role="img"
          aria-label={`Photo ${first + index + 1}`}
          style={styles.tile}
        >
          <StoredPicture fileKey={photo.thumbnailKey} fit="cover" />
        </View>
      ))}
      {arriving > 0 && (
        <View style={styles.tile}>
          <ActivityIndicator aria-label="Adding" color="white" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 8, marginTop: 8 },
  tile: {
    width: 56,
    height: 56,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'white',
    borderRadius: CORNER,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
});

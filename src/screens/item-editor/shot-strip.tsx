import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { CORNER } from '../../ui/theme';
import { StoredPicture } from '../stored-picture';

interface Props {
  photos: Photo[];
  arriving: number;
}

/** The item's photos so far, small, over the viewfinder. */
export function ShotStrip({ photos, arriving }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.strip}>
      {photos.map((photo, index) => (
        <View
          key={photo.id}
          accessible
          role="img"
          aria-label={`Photo ${index + 1}`}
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

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { showDay } from '../../domain/dates';
import type { Photo } from '../../domain/photo';
import { Field } from '../../ui/field';
import { Text } from '../../ui/text';
import { CORNER, GUTTER, useTheme } from '../../ui/theme';
import { PhotoTile } from '../photo-tile';

interface Props {
  photos: Photo[];
  height: number;
}

/** Whole, and side by side. They belong to a closed visit, so they cannot be changed. */
export function EarlierPhotos({ photos, height }: Props): ReactElement {
  const theme = useTheme();
  const maxWidth = useWindowDimensions().width - (photos.length > 1 ? 4 : 2) * GUTTER;
  const day = photos[0]?.visitDay;
  if (!day) return <Text colour="faint">No earlier photo</Text>;

  return (
    <Field label={`At the visit of ${showDay(day)}`}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
        {photos.map((photo, index) => {
          const aspectRatio = photo.widthPx / photo.heightPx;
          const width = Math.min(maxWidth, height * aspectRatio);
          return (
            <View key={photo.id} style={{ width }}>
              <View
                accessible
                role="img"
                aria-label={`Earlier photo ${index + 1}`}
                style={[styles.photo, { aspectRatio, backgroundColor: theme.desk }]}
              >
                <PhotoTile whole photo={photo} />
              </View>
              {!!photo.markup?.caption && <Text variant="note">{photo.markup.caption}</Text>}
            </View>
          );
        })}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8 },
  photo: { borderRadius: CORNER, overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { showDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { Field } from '../../ui/field';
import { Text } from '../../ui/text';
import { CORNER, GUTTER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoTile } from '../photo-tile';
import { useAppNavigation } from '../routes';

interface Props {
  item: Item;
  height: number;
}

/** Whole, and side by side. They belong to a closed visit, so they cannot be changed. */
export function EarlierPhotos({ item, height }: Props): ReactElement {
  const theme = useTheme();
  const navigation = useAppNavigation();
  const { id: itemId, projectId } = item;
  const photos = item.earlier?.photos ?? [];
  const maxWidth = useWindowDimensions().width - (photos.length > 1 ? 4 : 2) * GUTTER;
  const day = photos[0]?.visitDay;
  if (!day) return <Text colour="faint">No earlier photo</Text>;
  const isOneVisit = photos.every(({ visitDay }) => visitDay === day);

  return (
    <Field label={isOneVisit ? `At the visit of ${showDay(day)}` : 'At earlier visits'}>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {photos.map((photo, index) => {
          const aspectRatio = photo.widthPx / photo.heightPx;
          const width = Math.min(maxWidth, height * aspectRatio);
          return (
            <View key={photo.id} style={{ width }}>
              <Touchable
                label={`Earlier photo ${index + 1}`}
                onPress={() =>
                  navigation.navigate('EarlierPhoto', { projectId, itemId, photoId: photo.id })
                }
                style={[styles.photo, { aspectRatio, backgroundColor: theme.desk }]}
              >
                <PhotoTile whole photo={photo} />
              </Touchable>
              {!isOneVisit && (
                <Text variant="note" colour="faint">
                  {`${showDay(photo.visitDay!)}${photo.isAfter ? ', after' : ''}`}
                </Text>
              )}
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

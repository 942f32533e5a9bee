import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { moveBy } from '../../domain/order';
import { MAX_PHOTOS_PER_ITEM, type Photo } from '../../domain/photo';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Waiting } from '../../ui/progress';
import { Stack } from '../../ui/stack';
import { CORNER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoTile } from '../photo-tile';
import type { DraftSession } from './draft-session';

interface Props {
  session: DraftSession;
  onTake(): void;
  onChoose(): void;
  onView(photoId: string): void;
}

export function PhotosField({ session, onTake, onChoose, onView }: Props): ReactElement {
  const theme = useTheme();
  const { choose } = useDialogs();
  const { draft, arriving } = useSyncExternalStore(session.subscribe, session.getState);
  const room = session.roomForPhotos;

  async function showOptions(photo: Photo, index: number): Promise<void> {
    const choice = await choose<-1 | 1 | 'remove'>({ title: `Photo ${index + 1}` }, [
      index > 0 && { label: 'Move earlier', value: -1, icon: 'previous' },
      index < draft.photos.length - 1 && { label: 'Move later', value: 1, icon: 'next' },
      { label: 'Remove photo', value: 'remove', icon: 'delete', tone: 'danger' },
    ]);
    // Another photo may have arrived while the menu was open.
    const { photos } = session.getState().draft;
    if (choice === 'remove') await session.change({ photos: photos.filter((p) => p !== photo) });
    else if (choice) await session.change({ photos: moveBy(photos, index, choice) });
  }

  const tile = [styles.tile, { backgroundColor: theme.desk }];
  return (
    <Field label="Photos" hint={room === 0 ? `Maximum ${MAX_PHOTOS_PER_ITEM} photos.` : undefined}>
      {room < MAX_PHOTOS_PER_ITEM && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
        >
          {draft.photos.map((photo, index) => (
            <View key={photo.id}>
              <Touchable label={`Photo ${index + 1}`} onPress={() => onView(photo.id)} style={tile}>
                <PhotoTile photo={photo} />
              </Touchable>
              <Touchable
                label={`Options for photo ${index + 1}`}
                onPress={() => showOptions(photo, index)}
                style={styles.options}
              >
                <View style={[styles.badge, { backgroundColor: theme.surface }]}>
                  <Icon name="more" size={20} />
                </View>
              </Touchable>
            </View>
          ))}
          {Array.from({ length: arriving }, (_, index) => (
            <View key={index} style={tile}>
              <Waiting label="Adding" />
            </View>
          ))}
        </ScrollView>
      )}
      <Stack across wrap gap={8}>
        <Button grow label="Take photo" icon="camera" disabled={room === 0} onPress={onTake} />
        <Button grow label="Choose photos" icon="photos" disabled={room === 0} onPress={onChoose} />
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8, paddingBottom: 4 },
  tile: { width: 104, height: 104, borderRadius: CORNER, overflow: 'hidden' },
  options: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
  badge: { padding: 4, borderRadius: CORNER },
});

import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { moveBy } from '../../domain/order';
import { MAX_PHOTOS_PER_ITEM, type Photo } from '../../domain/photo';
import { useDialogs } from '../../ui/dialogs';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Waiting } from '../../ui/progress';
import { CORNER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoButtons } from '../photo-buttons';
import { PhotoTile } from '../photo-tile';
import type { DraftSession } from './draft-session';

interface Props {
  session: DraftSession;
  isAfter: boolean;
  onTake(): void;
  onChoose(): void;
  onView(photoId: string): void;
}

export function PhotosField({ session, isAfter, onTake, onChoose, onView }: Props): ReactElement {
  const theme = useTheme();
  const { choose } = useDialogs();
  useSyncExternalStore(session.subscribe, session.getState);
  const { photos, arriving, room } = session.stage(isAfter);
  const [name, noun] = isAfter ? ['After photo', 'after photo'] : ['Photo', 'photo'];

  async function showOptions(photo: Photo, index: number): Promise<void> {
    const choice = await choose<-1 | 1 | 'remove'>({ title: `${name} ${index + 1}` }, [
      index > 0 && { label: 'Move earlier', value: -1, icon: 'previous' },
      index < photos.length - 1 && { label: 'Move later', value: 1, icon: 'next' },
      { label: 'Remove photo', value: 'remove', icon: 'delete', tone: 'danger' },
    ]);
    // Another photo may have arrived while the menu was open.
    const now = session.stage(isAfter).photos;
    if (!choice) return;
    const changed =
      choice === 'remove' ? now.filter(({ id }) => id !== photo.id) : moveBy(now, index, choice);
    await session.change({ photos: [...session.stage(!isAfter).photos, ...changed] });
  }

  const tile = [styles.tile, { backgroundColor: theme.desk }];
  return (
    <Field
      label={`${name}s`}
      hint={room === 0 ? `Maximum ${MAX_PHOTOS_PER_ITEM} photos.` : undefined}
    >
      {room < MAX_PHOTOS_PER_ITEM && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
        >
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <Touchable
                label={`${name} ${index + 1}`}
                onPress={() => onView(photo.id)}
                style={tile}
              >
                <PhotoTile photo={photo} />
              </Touchable>
              <Touchable
                label={`Options for ${noun} ${index + 1}`}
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
      <PhotoButtons {...{ noun, onTake, onChoose }} disabled={room === 0} />
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8, paddingBottom: 4 },
  tile: { width: 104, height: 104, borderRadius: CORNER, overflow: 'hidden' },
  options: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
  badge: { padding: 4, borderRadius: CORNER },
});

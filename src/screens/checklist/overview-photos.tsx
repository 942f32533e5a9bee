import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_OVERVIEW_PHOTOS, overviewsOf, type Checklist } from '../../domain/checklist';
import type { Photo } from '../../domain/photo';
import { useOverviewIntake } from '../../queries/overview-intake';
import { useDevice } from '../../queries/services';
import { Field } from '../../ui/field';
import { Waiting } from '../../ui/progress';
import { Text } from '../../ui/text';
import { CORNER, GUTTER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAttempt } from '../attempt';
import { PhotoButtons } from '../photo-buttons';
import { PhotoTile } from '../photo-tile';
import { useAppNavigation } from '../routes';

interface Props {
  projectId: string;
  /** Left out for the meters, keys and alarms. */
  roomId?: string;
  checklist: Checklist;
  /** What to photograph, shown until there is a photo. */
  advice: string;
}

export function OverviewPhotos({ projectId, roomId, checklist, advice }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { pickers } = useDevice();
  const { arriving, addFiles } = useOverviewIntake(projectId, roomId);
  const attempt = useAttempt();
  const tile = [styles.tile, { backgroundColor: useTheme().desk }];
  const photos = overviewsOf(checklist, roomId) ?? [];
  const earlier = overviewsOf(checklist.earlier, roomId) ?? [];
  const count = photos.length + arriving;
  const space = MAX_OVERVIEW_PHOTOS - count;

  const tiles = (name: string, shown: Photo[]): ReactElement[] =>
    shown.map((photo, index) => (
      <Touchable
        key={photo.id}
        label={`${name} ${index + 1}`}
        onPress={() =>
          navigation.navigate('OverviewPhoto', { projectId, roomId, photoId: photo.id })
        }
        style={tile}
      >
        <PhotoTile small photo={photo} />
      </Touchable>
    ));

  const strip = count > 0 && (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {arriving > 0 && (
        <View style={tile}>
          <Waiting label="Adding" />
        </View>
      )}
      {tiles('Photo', photos)}
    </ScrollView>
  );

  return (
    <View style={styles.section}>
      {earlier.length > 0 ? (
        <>
          <Field label="At entry">
            <ScrollView horizontal contentContainerStyle={styles.strip}>
              {tiles('Earlier photo', earlier)}
            </ScrollView>
          </Field>
          {strip && <Field label="Now">{strip}</Field>}
        </>
      ) : (
        strip || <Text colour="faint">{advice}</Text>
      )}
      <PhotoButtons
        noun="photo"
        disabled={space <= 0}
        onTake={() => navigation.navigate('OverviewCamera', { projectId, roomId })}
        onChoose={() => void attempt(() => pickers.choosePhotos(space).then(addFiles))}
      />
      {space <= 0 && (
        <Text variant="note" colour="faint">{`Maximum ${MAX_OVERVIEW_PHOTOS} photos.`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingHorizontal: GUTTER },
  strip: { gap: 8 },
  tile: { width: 84, height: 84, borderRadius: CORNER, overflow: 'hidden' },
});

import { useState, type ReactElement } from 'react';
import { ZoomablePicture } from '../../canvas/zoomable-picture';
import { showClockTime } from '../../domain/dates';
import { markupScene, NO_MARKUP, photoSheet, type Markup } from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { useFileUri } from '../../queries/held';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Absent } from '../absent';
import { useAppNavigation } from '../routes';
import { MarkupView } from './markup-view';

function ClosedPhoto({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const uri = useFileUri(photo.fileKey);
  const [sheet] = useState(() => photoSheet(photo));
  const { marks, caption } = photo.markup ?? NO_MARKUP;
  return (
    <>
      <Stack grow>
        {uri && (
          <ZoomablePicture {...{ uri, label, sheet }} draw={() => markupScene(marks, sheet)} />
        )}
      </Stack>
      {caption !== '' && (
        <Stack padded>
          <Text centred>{caption}</Text>
        </Stack>
      )}
    </>
  );
}

interface Props {
  /** What one of them is called. */
  name: string;
  photos: Photo[];
  photoId: string;
  /** Left out for the photos of a closed visit. */
  onMark?(markup: Markup): void;
  onDelete?(): void;
}

/** A whole screen, whose route has a `photoId`. */
export function PhotoPager({ name, photos, photoId, onMark, onDelete }: Props): ReactElement {
  const navigation = useAppNavigation();
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return <Absent what="photo" found={null} />;

  const title = `${name} ${index + 1} of ${photos.length}`;
  const step = (by: number): void => navigation.setParams({ photoId: photos[index + by]?.id });

  return (
    <Screen
      fixed
      fullWidth
      title={title}
      subtitle={photo.takenAt ? `Taken ${showClockTime(photo.takenAt)}` : 'No date in the photo'}
      actions={
        photos.length > 1 && (
          <>
            <IconButton
              label="Previous photo"
              icon="previous"
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <IconButton
              label="Next photo"
              icon="next"
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          </>
        )
      }
    >
      {onMark ? (
        <MarkupView
          key={photo.id}
          photo={photo}
          label={title}
          onChange={onMark}
          onDelete={onDelete}
        />
      ) : (
        <ClosedPhoto key={photo.id} photo={photo} label={title} />
      )}
    </Screen>
  );
}

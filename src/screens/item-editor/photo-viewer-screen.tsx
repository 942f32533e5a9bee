import type { ReactElement } from 'react';
import { ZoomablePicture } from '../../canvas/zoomable-picture';
import { showClockTime } from '../../domain/dates';
import { useFileUri } from '../../queries/held';
import { useItemAndDraft } from '../../queries/item-drafts';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { itemId, photoId } = route.params;
  const stored = useItemAndDraft(itemId, route.key);
  const photos = (stored?.draft ?? stored?.item)?.photos ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const uri = useFileUri(photo?.fileKey);

  if (!photo) return <Absent what="photo" found={stored && null} />;

  const title = `Photo ${index + 1} of ${photos.length}`;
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
      {uri && (
        <ZoomablePicture
          key={photo.id}
          uri={uri}
          size={{ width: photo.widthPx, height: photo.heightPx }}
          label={title}
        />
      )}
    </Screen>
  );
}

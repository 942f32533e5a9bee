import { useSyncExternalStore, type ReactElement } from 'react';
import { showClockTime } from '../../domain/dates';
import type { Markup } from '../../domain/markup';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Absent } from '../absent';
import type { DraftSession } from '../item-editor/draft-session';
import { useOpenSession } from '../item-editor/open-drafts';
import { useAppNavigation, type ScreenProps } from '../routes';
import { MarkupView } from './markup-view';

function PhotoViewer({
  session,
  photoId,
}: {
  session: DraftSession;
  photoId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { draft } = useSyncExternalStore(session.subscribe, session.getState);
  const { photos } = session.stage(!!draft.photos.find(({ id }) => id === photoId)?.isAfter);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return <Absent what="photo" found={null} />;

  const title = `${photo.isAfter ? 'After photo' : 'Photo'} ${index + 1} of ${photos.length}`;
  const step = (by: number): void => navigation.setParams({ photoId: photos[index + by]?.id });
  const mark = (markup: Markup): void => void session.markPhoto(photoId, markup);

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
      <MarkupView key={photo.id} photo={photo} label={title} onChange={mark} />
    </Screen>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const session = useOpenSession(route.params.itemId);
  if (!session) return <Absent what="photo" found={undefined} />;
  return <PhotoViewer session={session} photoId={route.params.photoId} />;
}

import { useSyncExternalStore, type ReactElement } from 'react';
import { Absent } from '../absent';
import type { DraftSession } from '../item-editor/draft-session';
import { useOpenSession } from '../item-editor/open-drafts';
import type { ScreenProps } from '../routes';
import { PhotoPager } from './photo-pager';

function PhotoViewer({
  session,
  photoId,
}: {
  session: DraftSession;
  photoId: string;
}): ReactElement {
  const { draft } = useSyncExternalStore(session.subscribe, session.getState);
  const isAfter = !!draft.photos.find(({ id }) => id === photoId)?.isAfter;
  return (
    <PhotoPager
      name={isAfter ? 'After photo' : 'Photo'}
      photos={session.stage(isAfter).photos}
      photoId={photoId}
      onMark={(markup) => void session.markPhoto(photoId, markup)}
    />
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const session = useOpenSession(route.params.itemId);
  if (!session) return <Absent what="photo" found={undefined} />;
  return <PhotoViewer session={session} photoId={route.params.photoId} />;
}

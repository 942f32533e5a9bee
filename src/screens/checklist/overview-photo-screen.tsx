import type { ReactElement } from 'react';
import { overviewsOf } from '../../domain/checklist';
import { useChecklist, useChecklistActions } from '../../queries/checklist';
import { useDialogs } from '../../ui/dialogs';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import { PhotoPager } from '../photo-viewer/photo-pager';
import type { ScreenProps } from '../routes';

export function OverviewPhotoScreen({
  route,
  navigation,
}: ScreenProps<'OverviewPhoto'>): ReactElement {
  const { projectId, roomId, photoId } = route.params;
  const checklist = useChecklist(projectId);
  const { markPhoto, deletePhoto } = useChecklistActions(projectId);
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  if (!checklist) return <Absent what="photo" found={checklist} />;

  const earlier = overviewsOf(checklist.earlier, roomId);
  if (earlier?.some(({ id }) => id === photoId)) {
    return <PhotoPager name="Earlier photo" photos={earlier} photoId={photoId} />;
  }

  async function askToDelete(): Promise<void> {
    const question = { title: 'Delete this photo?', detail: 'This cannot be undone.' };
    if (!(await confirm({ ...question, action: 'Delete' }))) return;
    navigation.goBack();
    await deletePhoto(photoId);
  }

  return (
    <PhotoPager
      name="Photo"
      photos={overviewsOf(checklist, roomId) ?? []}
      photoId={photoId}
      onMark={(markup) => attempt(() => markPhoto(photoId, markup))}
      onDelete={() => attempt(askToDelete)}
    />
  );
}

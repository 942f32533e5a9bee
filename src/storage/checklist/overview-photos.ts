import { MAX_OVERVIEW_PHOTOS, overviewsOf } from '../../domain/checklist';
import type { Markup } from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { Problem } from '../../domain/problem';
import { markupColumn, photoRows } from '../photos';
import { found } from '../refusals';
import type { Change } from '../tables';
import { changeProject } from '../visits';
import { conditionAt } from './queries';

/** To a room, or with null to the meters, keys and alarms. */
export async function addOverviewPhoto(
  change: Change,
  projectId: string,
  roomId: string | null,
  photo: Photo,
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  const others = overviewsOf(await conditionAt(change.db, visitId), roomId);
  if (found(others, 'room').length >= MAX_OVERVIEW_PHOTOS) {
    throw new Problem('bad-input', `Maximum ${MAX_OVERVIEW_PHOTOS} photos.`);
  }
  const { sortOrder, isAfter, ...row } = photoRows({ visitId, roomId }, [photo])[0]!;
  await change.db.insertInto('overviewPhotos').values(row).execute();
}

export async function markOverviewPhoto(
  change: Change,
  projectId: string,
  id: string,
  markup: Markup,
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  await change.db
    .updateTable('overviewPhotos')
    .set({ markupJson: markupColumn(markup) })
    .where((row) => row.and({ visitId, id }))
    .execute();
}

export async function deleteOverviewPhoto(
  change: Change,
  projectId: string,
  id: string,
): Promise<void> {
  const visitId = await changeProject(change, projectId);
  await change.db
    .deleteFrom('overviewPhotos')
    .where((row) => row.and({ visitId, id }))
    .execute();
}

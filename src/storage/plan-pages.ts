import type { PagePictures, StoredPage } from '../domain/plan';
import type { Change, Db } from './tables';

/** The newest import first, in the order of its plans. */
export function listUndrawnPages(db: Db): Promise<StoredPage[]> {
  return db
    .selectFrom('planRevisions')
    .innerJoin('plans', 'plans.id', 'planId')
    .select(['fileKey', 'pdfPage'])
    .where('source', '=', 'pdf')
    .where('pictureKey', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('sortOrder')
    .$castTo<StoredPage>()
    .execute();
}

/** Null if no plan shows the page. */
export async function getPagePictures(
  db: Db,
  { fileKey, pdfPage }: StoredPage,
): Promise<PagePictures | 'undrawn' | null> {
  const rows = await db
    .selectFrom('planRevisions')
    .select(['pictureKey', 'thumbnailKey'])
    .where((row) => row.and({ fileKey, pdfPage }))
    .execute();
  if (rows.some(({ pictureKey }) => pictureKey === null)) return 'undrawn';
  return (rows[0] as PagePictures | undefined) ?? null;
}

/**
 * For every plan that shows the page and has no picture, and says whether there was one. Nothing
 * that the user made has changed, so no project is dated.
 */
export async function setPagePictures(
  { db }: Change,
  { fileKey, pdfPage }: StoredPage,
  { pictureKey, thumbnailKey }: PagePictures,
): Promise<boolean> {
  const changed = await db
    .updateTable('planRevisions')
    .set({ pictureKey, thumbnailKey })
    .where((row) => row.and({ fileKey, pdfPage }))
    .where('pictureKey', 'is', null)
    .returning('planId')
    .execute();
  return changed.length > 0;
}
